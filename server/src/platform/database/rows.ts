import {sql} from 'kysely';

/** For `where(column, '=', anyOf(ids))`, which unlike `in` takes an empty list. */
export const anyOf = (ids: Iterable<string>) =>
  sql<string>`any(${[...new Set(ids)]}::uuid[])`;

export const byId = <Row extends {id: string}>(rows: Row[]) =>
  new Map(rows.map(row => [row.id, row]));
