import type {Application, ApplicationStatus} from '../records/application';

const NEXT_STATUSES: Record<ApplicationStatus, ApplicationStatus[]> = {
  draft: ['queued'],
  queued: ['submitted'],
  submitted: ['qualifying', 'error'],
  qualifying: ['approved', 'declined', 'referred', 'error'],
  referred: ['approved', 'declined'],
  error: ['queued'],
  approved: [],
  declined: [],
};

export const canMove = (from: ApplicationStatus, to: ApplicationStatus) =>
  NEXT_STATUSES[from].includes(to);

export const isFinal = (status: ApplicationStatus) =>
  status === 'approved' || status === 'declined';

/** Whether the server has taken the application, whatever came after. */
export const isAccepted = (status: ApplicationStatus) =>
  status !== 'draft' && status !== 'queued';

export const awaitsDecision = (status: ApplicationStatus) =>
  status === 'submitted' || status === 'qualifying';

export const isDecided = (status: ApplicationStatus) =>
  status === 'referred' || isFinal(status);

/** A copy that the server stopped, since the core had booked its original after all. */
export const wasNeedless = ({failure}: Application) =>
  failure?.code === 'original_has_account';

export const canRetry = ({
  status,
  replacedBy,
  erased,
}: Pick<Application, 'status' | 'replacedBy' | 'erased'>) =>
  status === 'error' && !replacedBy && !erased;
