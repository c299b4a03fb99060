import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {Database} from '../platform/database/connect';
import type {Journal, JournalEntry} from './adapters/adapter';

/** Each statement commits by itself: a key must be stored before it is sent. */
export function openJournal(
  db: Database,
  connectionId: string,
  applicationId: string | null,
): Journal {
  const named = (name: string) =>
    sql<boolean>`connection_id = ${connectionId} and name = ${name}`;
  const holding = ({idempotencyKey}: JournalEntry) =>
    sql<boolean>`entry ->> 'idempotencyKey' = ${idempotencyKey}`;

  return {
    async find(name) {
      const row = await db
        .selectFrom('coreJournal')
        .select('entry')
        .where(named(name))
        .executeTakeFirst();
      return row?.entry;
    },
    async open(name) {
      const entry = {idempotencyKey: randomUUID()};
      const row = await db
        .insertInto('coreJournal')
        .values({connectionId, name, applicationId, entry})
        .onConflict(conflict =>
          conflict
            .columns(['connectionId', 'name'])
            .doUpdateSet({applicationId}),
        )
        .returning('entry')
        .executeTakeFirstOrThrow();
      return row.entry;
    },
    async save(name, entry) {
      await db
        .updateTable('coreJournal')
        .set({entry})
        .where(named(name))
        .where(holding(entry))
        .execute();
    },
    async close(name, entry) {
      await db
        .deleteFrom('coreJournal')
        .where(named(name))
        .where(holding(entry))
        .execute();
    },
  };
}
