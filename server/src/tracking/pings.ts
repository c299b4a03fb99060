import {sql} from 'kysely';
import type {LocationPing} from '@vereda/domain/records/shift';
import type {Span} from '@vereda/domain/time/calendar';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import {PREPARED} from '../platform/database/statements';
import {sealedJson} from '../platform/sealing/seal';
import type {Reader, Transaction} from '../platform/transaction';
import {findTrail, type Trail} from './trails';

export type Ping = Omit<LocationPing, 'agentId'>;

export const sealedPing = sealedJson<Omit<Ping, 'id' | 'at'>>('ping');

type SealedPing = Omit<Tables['pings'], 'agentId'>;

const openPing = (key: Buffer, {id, at, sealed}: SealedPing): Ping => ({
  id,
  at,
  ...sealedPing.open(key, id, sealed),
});

/** Gives those that were new, in order of time. The trail must be locked. */
export async function insertPings(
  tx: Transaction,
  {id: agentId, key}: Trail,
  pings: Ping[],
) {
  const sealed = pings.map(({id, lat, lng, accuracyM, battery, mocked}) =>
    sealedPing.seal(key, id, {lat, lng, accuracyM, battery, mocked}),
  );
  const {rows} = await sql<SealedPing>`
    with added as (
      insert into pings (agent_id, id, at, sealed)
      select ${agentId}, * from unnest(
        ${pings.map(({id}) => id)}::uuid[],
        ${pings.map(({at}) => at)}::timestamptz[],
        ${sealed}::bytea[]
      )
      on conflict (id) do nothing
      returning id, at, sealed
    )
    select id, at, sealed from added order by at, id ${PREPARED}`.execute(
    tx.db,
  );
  return rows.map(row => openPing(key, row));
}

/** In order of time. Checks no scope. */
export async function readPings(
  reader: Reader,
  agentId: string,
  {from, to}: Span,
) {
  const [trail, rows] = await Promise.all([
    findTrail(reader, agentId),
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
  return trail ? rows.map(row => openPing(trail.key, row)) : [];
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
