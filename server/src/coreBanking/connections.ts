import {
  connectionFor,
  connectionSettingsSchema,
  keepsSecret,
  type Connection,
  type ConnectionInput,
} from '@vereda/domain/coreBanking/connection';
import {Refusal} from '@vereda/domain/wire/errors';
import {sql} from 'kysely';
import {audit} from '../platform/audit';
import type {Tables} from '../platform/database/connect';
import {PREPARED} from '../platform/database/statements';
import type {Services} from '../platform/subject';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {saveProduct} from '../templates/products';
import {createAdapter} from './adapters';
import {CoreError, type AdapterPorts} from './adapters/adapter';
import {openJournal} from './journal';

export type StoredConnection = Tables['coreConnections'];

export const loadConnections = ({db}: Reader): Promise<StoredConnection[]> =>
  db
    .selectFrom('coreConnections')
    .select(['id', 'settings', 'wrappedSecret'])
    .orderBy(sql`settings ->> 'name'`)
    .modifyEnd(PREPARED)
    .execute();

const storedConnection = ({db}: Reader, id: string) =>
  db.selectFrom('coreConnections').selectAll().where('id', '=', id);

async function secretFor(reader: Reader, id: string, input: ConnectionInput) {
  if (!URL.canParse(input.baseUrl)) {
    throw new Refusal('invalid_request', 'baseUrl: Not a valid address');
  }
  if (input.secret) {
    return input.secret;
  }
  const stored = await storedConnection(reader, id).executeTakeFirst();
  if (!stored || !keepsSecret(stored.settings, input)) {
    throw new Refusal(
      'invalid_request',
      'secret: Needed for a new connection, address or kind',
    );
  }
  return reader.keyring.unwrap(stored.wrappedSecret, id).toString();
}

/** Products that name no connection would otherwise lose theirs to a second one. */
async function keepProductsOnOnlyConnection(
  tx: Transaction,
  viewer: Viewer,
  addedId: string,
) {
  const only = connectionFor({}, await loadConnections(tx));
  if (!only || only.id === addedId) {
    return;
  }
  const rows = await tx.db
    .selectFrom('products')
    .select('record')
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const {record} of rows.filter(row => !row.record.connectionId)) {
    await saveProduct(tx, viewer, {...record, connectionId: only.id});
  }
}

export async function storeConnection(
  tx: Transaction,
  viewer: Viewer,
  id: string,
  input: ConnectionInput,
): Promise<Connection> {
  const secret = await secretFor(tx, id, input);
  await keepProductsOnOnlyConnection(tx, viewer, id);
  const row = {
    settings: connectionSettingsSchema.parse(input),
    wrappedSecret: tx.keyring.wrap(Buffer.from(secret), id),
  };
  await tx.db
    .insertInto('coreConnections')
    .values({id, ...row})
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await audit(tx, viewer.id, 'connectionChanged', id);
  return {...row.settings, id};
}

/** The ids of applications that are still open, and of their originals. */
export const UNDECIDED = sql<string>`(
  with recursive undecided as (
    select id, replaces from applications
    where status in ('submitted', 'qualifying', 'referred', 'error')
      and replaced_by is null and sealed_form is not null
      and failure is distinct from 'original_has_account'
    union
    select original.id, original.replaces
    from undecided join applications original on original.id = undecided.replaces
  )
  select id from undecided
)`;

async function isInUse({db}: Reader, id: string) {
  const {rows} = await sql`
    select from core_cases where connection_id = ${id} and application_id in ${UNDECIDED}
    union all
    select from products where record ->> 'connectionId' = ${id}
    limit 1
  `.execute(db);
  return rows.length > 0;
}

export async function deleteConnection(
  tx: Transaction,
  viewer: Viewer,
  id: string,
) {
  if (!(await storedConnection(tx, id).forUpdate().executeTakeFirst())) {
    return;
  }
  if (await isInUse(tx, id)) {
    throw new Refusal(
      'in_use',
      'A product or an undecided application still uses this connection.',
    );
  }
  await tx.db.deleteFrom('coreConnections').where('id', '=', id).execute();
  await audit(tx, viewer.id, 'connectionRemoved', id);
}

export async function tryConnection(
  services: Services,
  id: string,
  input: ConnectionInput,
) {
  const adapter = createAdapter(input, await secretFor(services, id, input), {
    ...services,
    journal: openJournal(services.db, id, null),
  });
  try {
    return {ok: true as const, products: await adapter.products()};
  } catch (error) {
    if (error instanceof CoreError) {
      return {ok: false as const, code: error.code, detail: error.message};
    }
    throw error;
  }
}

export const openAdapter = (
  {db, keyring, clock}: Services,
  {id, settings, wrappedSecret}: StoredConnection,
  applicationId: string,
  fetch: AdapterPorts['fetch'],
) =>
  createAdapter(settings, keyring.unwrap(wrappedSecret, id).toString(), {
    fetch,
    clock,
    journal: openJournal(db, id, applicationId),
  });
