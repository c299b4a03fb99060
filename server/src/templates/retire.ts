import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import {EVERYONE} from '../platform/feed/streams';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {lockTemplate, toTemplate} from './store';

/** The version stays on phones, since open drafts and past applications use it. */
export async function retire(tx: Transaction, viewer: Viewer, id: string) {
  const stored = await lockTemplate(tx, id);
  if (!stored) {
    throw new Refusal('not_found');
  }
  if (stored.status === 'draft') {
    throw new Refusal(
      'wrong_state',
      'Only a published version can be retired.',
    );
  }
  if (stored.status === 'retired') {
    return toTemplate(stored);
  }
  const change = {status: 'retired', updatedAt: tx.now} as const;
  await tx.db
    .updateTable('formTemplates')
    .set(change)
    .where('id', '=', id)
    .execute();
  await audit(tx, viewer.id, 'templateRetired', id);
  tx.feed.publish(EVERYONE, 'formTemplate', id);
  return toTemplate({...stored, ...change});
}
