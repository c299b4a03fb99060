import {sql, type Insertable} from 'kysely';
import type {Database, Tables} from './connect';

/** For `where(column, '=', anyOf(ids))`, which unlike `in` takes an empty list. */
export const anyOf = (ids: Iterable<string>) =>
  sql<string>`any(${[...new Set(ids)]}::uuid[])`;

export const byId = <Row extends {id: string}>(rows: Row[]) =>
  new Map(rows.map(row => [row.id, row]));

type TableWithId = {
  [Name in keyof Tables]: Tables[Name] extends {id: string} ? Name : never;
}[keyof Tables];

/**
 * Writes whole rows as a set. Only those in `locked` are overwritten: any other
 * that exists by now fails the transaction, which then runs again and sees it.
 */
export async function saveRows<Table extends TableWithId>(
  db: Database,
  table: Table,
  rows: (Insertable<Tables[Table]> & {id: string})[],
  locked: {has(id: string): boolean},
) {
  const added = rows.filter(row => !locked.has(row.id));
  const changed = rows.filter(row => locked.has(row.id));
  if (added.length > 0) {
    await db.insertInto(table).values(added).execute();
  }
  if (changed.length > 0) {
    const columns = [
      ...new Set(changed.flatMap(row => Object.keys(row))),
    ].filter(column => column !== 'id');
    await db
      .insertInto(table)
      .values(changed)
      .onConflict(conflict =>
        conflict
          .expression(sql`id`)
          .doUpdateSet(
            Object.fromEntries(
              columns.map(column => [column, sql.ref(`excluded.${column}`)]),
            ) as never,
          ),
      )
      .execute();
  }
}
