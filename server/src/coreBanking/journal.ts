import {sql} from 'kysely';
import type {Database} from '../platform/database/connect';
import type {Journal, JournalEntry} from './adapters/adapter';

/** Each statement commits by itself, so that it outlives a killed worker. */
export function openJournal(
  db: Database,
  connectionId: string,
  applicationId: string | null,
): Journal {
  const named = (name: string) =>
    sql<boolean>`connection_id = ${connectionId} and name = ${name}`;
  const holding = ({spentKeys}: JournalEntry) =>
    sql<boolean>`entry @> ${{spentKeys}}`;

  return {
    async open(name) {
      const entry = {spentKeys: 0};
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
    async save(name, seen, entry) {
      await db
        .updateTable('coreJournal')
        .set({entry})
        .where(named(name))
        .where(holding(seen))
        .execute();
    },
    async close(name, seen) {
      await db
        .deleteFrom('coreJournal')
        .where(named(name))
        .where(holding(seen))
        .execute();
    },
  };
}
