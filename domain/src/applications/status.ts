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
  NEXT_STATUSES[status].length === 0;

/** Whether the server has taken the application, whatever came after. */
export const isAccepted = (status: ApplicationStatus) =>
  status !== 'draft' && status !== 'queued';

export const awaitsDecision = (status: ApplicationStatus) =>
  status === 'submitted' || status === 'qualifying';

export const isDecided = (status: ApplicationStatus) =>
  status === 'referred' || isFinal(status);

export const canRetry = ({
  status,
  replacedBy,
  erased,
}: Pick<Application, 'status' | 'replacedBy' | 'erased'>) =>
  status === 'error' && !replacedBy && !erased;
