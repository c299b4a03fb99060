import {canRetry} from '@vereda/domain/applications/status';
import {Refusal} from '@vereda/domain/wire/errors';
import {lockApplication, retryApplication} from '../applications/progress';
import {loadApplications} from '../applications/read';
import {audit} from '../platform/audit';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';

export async function retryForAgent(
  tx: Transaction,
  viewer: Viewer,
  id: string,
) {
  const stored = await lockApplication(tx, id);
  if (
    !stored ||
    stored.status === 'draft' ||
    !viewer.agentIds.includes(stored.agentId)
  ) {
    throw new Refusal('not_found');
  }
  if (!stored.key) {
    throw new Refusal('erased');
  }
  const replacedBy = stored.replacedBy ?? undefined;
  if (!canRetry({status: stored.status, replacedBy})) {
    throw new Refusal(replacedBy ? 'already_replaced' : 'wrong_state');
  }
  await retryApplication(tx, stored, stored.attempt + 1);
  await audit(tx, viewer.id, 'applicationRetried', id);
  const [retried] = await loadApplications(tx, [id], viewer);
  if (!retried) {
    throw new Refusal('not_found');
  }
  return retried;
}
