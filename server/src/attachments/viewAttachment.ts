import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import {anyOf} from '../platform/database/rows';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {readFile} from './files';

export async function viewAttachment(
  tx: Transaction,
  viewer: Viewer,
  id: string,
) {
  const found = await tx.db
    .selectFrom('attachments')
    .innerJoin('applications', 'applications.id', 'attachments.applicationId')
    .innerJoin('applicants', 'applicants.id', 'applications.applicantId')
    .select(['applicantId', 'wrappedKey'])
    .where('attachments.id', '=', id)
    .whereRef('received', '=', 'bytes')
    .where('agentId', '=', anyOf(viewer.agentIds))
    .where(eb => eb('status', '<>', 'draft').or('agentId', '=', viewer.id))
    .executeTakeFirst();
  if (!found?.wrappedKey) {
    throw new Refusal('not_found');
  }
  await audit(tx, viewer.id, 'attachmentViewed', id);
  return readFile(
    tx,
    tx.keyring.unwrap(found.wrappedKey, found.applicantId),
    id,
  );
}
