import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import {audit} from '../audit';
import type {Services, WrappedColumn} from '../subject';
import type {Reader, Transaction} from '../transaction';
import {MASTER_ID_BYTES} from './keyring';
import {requireAllSealWith} from './runningKeys';

const BATCH_SIZE = 500;
const PAUSE_MS = 200;

const keyIdIn = (column: string) =>
  sql`substring(${sql.ref(column)} for ${sql.lit(MASTER_ID_BYTES)})`;

/** Passes over rows that a server has locked, so that it never joins a deadlock. */
async function moveBatch(
  {db, keyring}: Transaction,
  {table, column}: WrappedColumn,
  afterId?: string,
) {
  const {rows} = await sql<{id: string; wrapped: Buffer}>`
    select id, ${sql.ref(column)} as wrapped from ${sql.table(table)}
    where ${keyIdIn(column)} <> ${keyring.currentId}
      ${afterId ? sql`and id > ${afterId}` : sql``}
    order by id limit ${BATCH_SIZE}
    for no key update skip locked
  `.execute(db);
  const ids = rows.map(({id}) => id);
  const values = rows.map(({id, wrapped}) =>
    keyring.wrap(keyring.unwrap(wrapped, id), id),
  );
  await sql`
    update ${sql.table(table)}
    set ${sql.ref(column)} = (${values}::bytea[])[array_position(${ids}, id)]
    where id = any(${ids})
  `.execute(db);
  return ids;
}

async function hasOldRows(
  {db, keyring}: Reader,
  {table, column}: WrappedColumn,
) {
  const {rows} = await sql`
    select from ${sql.table(table)}
    where ${keyIdIn(column)} <> ${keyring.currentId} limit 1
  `.execute(db);
  return rows.length > 0;
}

/**
 * Makes the column refuse what a retired key wraps, as a server that was cut off during
 * the rotation would send. It also holds off the table's writers until the commit.
 */
async function fence(
  {db, keyring}: Transaction,
  {table, column}: WrappedColumn,
) {
  const name = sql.id(`${table}_${column}_fence`);
  const keyId = keyIdIn(`new.${column}`);
  await sql`
    create or replace function ${name}() returns trigger language plpgsql as $$
      begin
        if not exists (select from master_keys where id = ${keyId}) then
          raise exception 'this master key has been retired';
        end if;
        return new;
      end $$;
    create or replace trigger ${name} before insert or update on ${sql.table(table)}
      for each row when (${keyId} <> decode(${sql.lit(keyring.currentId.toString('hex'))}, 'hex'))
      execute function ${name}();
  `.execute(db);
}

/** Gives false while a row still needs the old key. */
const retireOldKey = ({write, settings}: Services, columns: WrappedColumn[]) =>
  write(async tx => {
    await sql`lock table master_keys in exclusive mode`.execute(tx.db);
    await requireAllSealWith(tx.db, settings.masterKey);
    for (const column of columns) {
      await fence(tx, column);
      if (await hasOldRows(tx, column)) {
        return false;
      }
    }
    const {numDeletedRows} = await tx.db
      .deleteFrom('masterKeys')
      .where('id', '<>', tx.keyring.currentId)
      .executeTakeFirst();
    if (numDeletedRows > 0) {
      await audit(tx, null, 'masterKeyRotated');
    }
    return true;
  });

/** Each value names the key that wraps it, so the rows themselves record the progress. */
export async function rotateMasterKey(
  services: Services,
  onProgress: (count: number) => void,
) {
  const {subjects, write} = services;
  const columns: WrappedColumn[] = [
    ...subjects.flatMap(subject => subject.wrappedColumns ?? []),
    {table: 'serverKeys', column: 'wrappedKey'},
  ];

  let count = 0;
  async function sweep(column: WrappedColumn) {
    let ids: string[] = [];
    do {
      const afterId = ids.at(-1);
      ids = await write(tx => moveBatch(tx, column, afterId));
      if (ids.length > 0) {
        onProgress((count += ids.length));
      }
    } while (ids.length === BATCH_SIZE);
  }

  do {
    for (const column of columns) {
      while (await hasOldRows(services, column)) {
        await sweep(column);
        await sleep(PAUSE_MS);
      }
    }
  } while (!(await retireOldKey(services, columns)));
}
