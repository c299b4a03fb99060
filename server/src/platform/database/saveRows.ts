import {sql, type Insertable, type Selectable} from 'kysely';
import type {Transaction} from '../transaction';
import type {Tables} from './connect';
import {PREPARED} from './statements';

type TableWithId = {
  [Name in keyof Tables]: Tables[Name] extends {id: string} ? Name : never;
}[keyof Tables];

/** The columns that an insert takes, with their values as they are read. */
export type NewRow<Table extends TableWithId> = {
  [Column in keyof Insertable<Tables[Table]>]: Selectable<
    Tables[Table]
  >[Column & keyof Selectable<Tables[Table]>];
} & {id: string};

const snakeCase = (name: string) => name.replace(/[A-Z]/g, '_$&').toLowerCase();

/**
 * One statement for any number of rows, so that it can be prepared. They travel as
 * JSON, but for their bytes, which hex would double: those are slices of one value.
 */
function insert(
  table: string,
  columns: string[],
  rows: Record<string, unknown>[],
) {
  const names = columns.map(snakeCase);
  const sliced = new Set<string>();
  const slices: Buffer[] = [];
  let position = 1;
  const records = rows.map(row => {
    const record: Record<string, unknown> = {};
    names.forEach((name, index) => {
      const value = row[columns[index]!];
      if (value instanceof Buffer) {
        record[`@${name}`] = [position, value.length];
        position += value.length;
        sliced.add(name);
        slices.push(value);
      } else {
        record[name] = value ?? undefined;
      }
    });
    return record;
  });
  const values = names.map(name =>
    sliced.has(name)
      ? `substr(slices, (item['@${name}'][0])::int, (item['@${name}'][1])::int)`
      : `given.${name}`,
  );
  return sql`
    insert into ${sql.table(table)} (${sql.raw(names.join())})
    select ${sql.raw(values.join())}
    from (select ${Buffer.concat(slices)}::bytea as slices) bytes,
      jsonb_array_elements(${JSON.stringify(records)}) item,
      jsonb_populate_record(null::${sql.table(table)}, item) given`;
}

/**
 * Writes whole rows as a set. Only those in `locked` are overwritten: any other
 * that exists by now fails the transaction, which then runs again and sees it.
 */
export function saveRows<Table extends TableWithId>(
  tx: Transaction,
  table: Table,
  rows: NewRow<Table>[],
  locked: {has(id: string): boolean},
) {
  const columns = Object.keys(Object.assign({}, ...rows));
  const added = rows.filter(row => !locked.has(row.id));
  const changed = rows.filter(row => locked.has(row.id));
  if (added.length > 0) {
    tx.send(sql`${insert(table, columns, added)} ${PREPARED}`);
  }
  if (changed.length > 0) {
    const updates = columns
      .filter(column => column !== 'id')
      .map(column => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
    tx.send(sql`${insert(table, columns, changed)}
      on conflict (id) do update set ${sql.join(updates)} ${PREPARED}`);
  }
}
