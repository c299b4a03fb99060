import type {Application} from '@vereda/domain/records/application';
import {Refusal} from '@vereda/domain/wire/errors';
import {anyOf, byId} from '../platform/database/rows';
import {saveRows} from '../platform/database/saveRows';
import type {Transaction} from '../platform/transaction';
import type {Captured} from './capture';

async function readStored(
  tx: Transaction,
  sent: Application[],
  storedIds: string[],
) {
  const ids = sent.flatMap(({attachments}) => attachments.map(({id}) => id));
  if (ids.length === 0 && storedIds.length === 0) {
    return [];
  }
  return tx.db
    .selectFrom('attachments')
    .selectAll()
    .where(eb =>
      eb('applicationId', '=', anyOf(storedIds)).or('id', '=', anyOf(ids)),
    )
    .execute();
}

/** Keeps the rows of expected attachments in step with a batch of applications. */
export async function openAttachmentList(
  tx: Transaction,
  sent: Application[],
  storedIds: string[],
) {
  const stored = await readStored(tx, sent, storedIds);
  const storedById = byId(stored);
  const owners = new Map(
    stored.map(({id, applicationId}) => [id, applicationId]),
  );

  return {
    claim({row, attachments}: Captured): Refusal | undefined {
      const isTaken = attachments.some(
        ({id}) => (owners.get(id) ?? row.id) !== row.id,
      );
      if (isTaken || byId(attachments).size < attachments.length) {
        return new Refusal(
          'invalid_request',
          'attachments: An id is already in use',
        );
      }
      attachments.forEach(({id}) => owners.set(id, row.id));
    },

    hasAllOf: ({attachments}: Captured) =>
      attachments.every(({id}) => {
        const attachment = storedById.get(id);
        return attachment && attachment.received === attachment.bytes;
      }),

    save(captured: Captured[]) {
      const listed = captured.flatMap(({row, attachments}) =>
        attachments.map(({id, kind, bytes}) => ({
          id,
          applicationId: row.id,
          kind,
          bytes,
          received: 0,
        })),
      );
      const kept = byId(listed);
      const saved = byId(captured.map(({row}) => row));
      const dropped = stored.filter(
        ({id, applicationId}) => saved.has(applicationId) && !kept.has(id),
      );
      if (dropped.length > 0) {
        tx.send(
          tx.db
            .deleteFrom('attachments')
            .where('id', '=', anyOf(dropped.map(({id}) => id))),
        );
      }
      saveRows(
        tx,
        'attachments',
        listed.filter(({id}) => !storedById.has(id)),
        storedById,
      );
    },
  };
}
