import {sql} from 'kysely';
import type {LocationPing} from '@vereda/domain/records/shift';
import type {Span} from '@vereda/domain/time/calendar';
import {anyOf} from '../platform/database/rows';
import {newKey, sealedJson} from '../platform/sealing/seal';
import type {Reader} from '../platform/transaction';

export const sealedPing =
  sealedJson<Omit<LocationPing, 'id' | 'agentId' | 'at'>>('ping');

async function findKey({db, keyring}: Reader, agentId: string) {
  const trail = await db
    .selectFrom('trails')
    .select('wrappedKey')
    .where('id', '=', agentId)
    .executeTakeFirst();
  return trail && keyring.unwrap(trail.wrappedKey, agentId);
}

async function startTrail({db, keyring}: Reader, agentId: string) {
  const key = newKey();
  await db
    .insertInto('trails')
    .values({id: agentId, wrappedKey: keyring.wrap(key, agentId)})
    .execute();
  return key;
}

/** Gives the times of those that were new. The trail must be locked. */
export async function insertPings(
  tx: Reader,
  agentId: string,
  pings: LocationPing[],
) {
  const key = (await findKey(tx, agentId)) ?? (await startTrail(tx, agentId));
  const sealed = pings.map(({id, lat, lng, accuracyM, battery, mocked}) =>
    sealedPing.seal(key, id, {lat, lng, accuracyM, battery, mocked}),
  );
  const {rows} = await sql<{at: string}>`
    insert into pings (agent_id, id, at, sealed)
    select ${agentId}, * from unnest(
      ${pings.map(({id}) => id)}::uuid[],
      ${pings.map(({at}) => at)}::timestamptz[],
      ${sealed}::bytea[]
    )
    on conflict (id) do nothing
    returning at
  `.execute(tx.db);
  return rows;
}

/** In order of time. Checks no scope. */
export async function readPings(
  reader: Reader,
  agentId: string,
  {from, to}: Span,
) {
  const [key, rows] = await Promise.all([
    findKey(reader, agentId),
    reader.db
      .selectFrom('pings')
      .select(['id', 'at', 'sealed'])
      .where('agentId', '=', agentId)
      .where('at', '>=', from)
      .where('at', '<', to)
      .orderBy('at')
      .orderBy('id')
      .execute(),
  ]);
  return key
    ? rows.map(({id, at, sealed}) => ({
        id,
        at,
        ...sealedPing.open(key, id, sealed),
      }))
    : [];
}

/** The latest plausible ping of each agent who has one. Checks no scope. */
export async function readLatestPings(
  {db, keyring}: Reader,
  agentIds: string[],
) {
  const rows = await db
    .selectFrom('trails')
    .innerJoin('pings', 'pings.id', 'trails.latestPingId')
    .selectAll('pings')
    .select('wrappedKey')
    .where('trails.id', '=', anyOf(agentIds))
    .whereRef('agentId', '=', 'trails.id')
    .execute();
  return new Map(
    rows.map(({id, agentId, at, sealed, wrappedKey}) => [
      agentId,
      {at, ...sealedPing.open(keyring.unwrap(wrappedKey, agentId), id, sealed)},
    ]),
  );
}
