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
import type {Services} from '../platform/subject';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {saveProduct} from '../templates/products';
import {createAdapter} from './adapters';
import {CoreError, type AdapterPorts} from './adapters/adapter';
import {openJournal} from './journal';

export async function loadConnections({db}: Reader): Promise<Connection[]> {
  const rows = await db
    .selectFrom('coreConnections')
    .select(['id', 'settings'])
    .orderBy(sql`settings ->> 'name'`)
    .execute();
  return rows.map(({id, settings}) => ({...settings, id}));
}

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

/** Refused while the connection may be the only way to learn of an account. */
export async function deleteConnection(
  tx: Transaction,
  viewer: Viewer,
  id: string,
) {
  if (!(await storedConnection(tx, id).forUpdate().executeTakeFirst())) {
    return;
  }
  const dependant = await tx.db
    .selectFrom('coreCases')
    .innerJoin('applications', 'applications.id', 'applicationId')
    .select('id')
    .where('connectionId', '=', id)
    .where('status', 'in', ['submitted', 'qualifying', 'referred', 'error'])
    .where('sealedForm', 'is not', null)
    .where(
      sql<boolean>`not exists (
        select from applications copy
        where copy.id = applications.replaced_by and copy.status in ('approved', 'declined')
      )`,
    )
    .unionAll(
      tx.db
        .selectFrom('products')
        .select('id')
        .where(sql`record ->> 'connectionId'`, '=', id),
    )
    .limit(1)
    .executeTakeFirst();
  if (dependant) {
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

export async function openAdapter(
  services: Services,
  connectionId: string,
  applicationId: string,
  fetch: AdapterPorts['fetch'],
) {
  const {db, keyring, clock} = services;
  const {settings, wrappedSecret} = await storedConnection(
    services,
    connectionId,
  ).executeTakeFirstOrThrow();
  return createAdapter(
    settings,
    keyring.unwrap(wrappedSecret, connectionId).toString(),
    {fetch, clock, journal: openJournal(db, connectionId, applicationId)},
  );
}
