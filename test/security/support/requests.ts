import {randomUUID} from 'node:crypto';
import {closeDeletionRequest} from '@vereda/domain/privacy/wire';

export const aRequest = (user, subjectType, subject, changes = {}) => ({
  id: randomUUID(),
  userId: user.id,
  subjectType,
  subjectId: subject.id,
  status: 'open',
  createdAt: new Date().toISOString(),
  ...changes,
});

export const close = (admin, {id}, body: object = {status: 'done'}) =>
  admin.call(closeDeletionRequest, {params: {id}, body});

export async function erase(admin, subjectType, subject) {
  const request = aRequest(admin, subjectType, subject);
  return close(admin, await admin.save('deletionRequest', request));
}
