import type {DeletionSubject} from '@vereda/domain/records/deletionRequest';
import type {Workspace} from '@core/session/workspace';

/** Gives the subject's open request, making one only if this phone holds none. */
export const requestDeletion = (
  {records, user, clock, newId}: Workspace,
  {subjectType, subjectId}: DeletionSubject,
) =>
  records
    .all('deletionRequest')
    .find(held => held.subjectId === subjectId && held.status === 'open') ??
  records.save('deletionRequest', {
    id: newId(),
    userId: user().id,
    subjectType,
    subjectId,
    applicantId: subjectType === 'applicant' ? subjectId : undefined,
    status: 'open',
    createdAt: clock.stamp(),
  });
