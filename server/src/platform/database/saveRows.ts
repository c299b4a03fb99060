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

type Row = Record<string, unknown>;

const columnsOf = (rows: Row[]) =>
  Object.keys(Object.assign({}, ...rows)).map(property => {
    const name = property.replace(/[A-Z]/g, '_$&').toLowerCase();
    const hasBytes = rows.some(row => row[property] instanceof Buffer);
    return {property, name, key: hasBytes ? `slice of ${name}` : name};
  });

/**
 * One statement for any number of rows, so that it can be prepared. They travel as
 * JSON, but for their bytes, which hex would double: those are slices of one value.
 */
function insert(
  table: string,
  columns: ReturnType<typeof columnsOf>,
  rows: Row[],
) {
  const blank: Record<string, unknown> = Object.fromEntries(
    columns.map(({key}) => [key, undefined]),
  );
  const slices: Buffer[] = [];
  let end = 0;
  function slice(bytes: Buffer) {
    slices.push(bytes);
    end += bytes.length;
    return [end - bytes.length + 1, bytes.length];
  }
  const items = rows.map(row => {
    const item = {...blank};
    for (const {property, key} of columns) {
      const value = row[property] ?? undefined;
      item[key] = value instanceof Buffer ? slice(value) : value;
    }
    return item;
  });
  const names = columns.map(({name}) => name);
  const values = columns.map(({name, key}) =>
    key === name
      ? `given.${name}`
      : `substr(slices, (item['${key}'][0])::int, (item['${key}'][1])::int)`,
  );
  return sql`
    insert into ${sql.table(table)} (${sql.raw(names.join())})
    select ${sql.raw(values.join())}
    from (select ${Buffer.concat(slices)}::bytea as slices) bytes,
      jsonb_array_elements(${JSON.stringify(items)}) item,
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
  const columns = columnsOf(rows);
  const added = rows.filter(row => !locked.has(row.id));
  const changed = rows.filter(row => locked.has(row.id));
  if (added.length > 0) {
    tx.send(sql`${insert(table, columns, added)} ${PREPARED}`);
  }
  if (changed.length > 0) {
    const updates = columns
      .filter(({name}) => name !== 'id')
      .map(({name}) => `${name} = excluded.${name}`);
    tx.send(sql`${insert(table, columns, changed)}
      on conflict (id) do update set ${sql.raw(updates.join())} ${PREPARED}`);
  }
}
