import {sql} from 'kysely';
import {newKey} from '../platform/sealing/seal';
import type {Reader} from '../platform/transaction';
import {sealedPing} from './pings';

const SET_ASIDE = `
  alter table pings rename to open_pings;
  alter index pings_pkey rename to open_pings_pkey;

  create table trails (
    id uuid primary key,
    wrapped_key bytea not null,
    latest_ping_id uuid,
    sealed_tally bytea
  );
  create table pings (
    id uuid primary key,
    agent_id uuid not null,
    at timestamptz not null,
    sealed bytea not null
  );
`;

const CLEAR_AWAY = `
  update trails set latest_ping_id = open_pings.id
  from agent_positions join open_pings using (agent_id, at, lat, lng, accuracy_m)
  where agent_id = trails.id;

  drop table open_pings, agent_positions;
  create index on pings (agent_id, at);
  alter table ping_days drop column implausible;
`;

async function sealTrail({db, keyring}: Reader, agentId: string) {
  const key = newKey();
  const {rows} = await sql<{
    id: string;
    ping: Parameters<typeof sealedPing.seal>[2];
  }>`
    select id, json_strip_nulls(json_build_object(
      'lat', lat, 'lng', lng, 'accuracyM', accuracy_m, 'battery', battery, 'mocked', mocked
    )) as ping
    from open_pings where agent_id = ${agentId}
  `.execute(db);
  await sql`
    with trail as (
      insert into trails values (${agentId}, ${keyring.wrap(key, agentId)})
    )
    insert into pings
    select id, agent_id, at, sealed from open_pings join unnest(
      ${rows.map(({id}) => id)}::uuid[],
      ${rows.map(({id, ping}) => sealedPing.seal(key, id, ping))}::bytea[]
    ) as made (id, sealed) using (id)
    where agent_id = ${agentId}
  `.execute(db);
}

/** A migration. It copies to a new table, since a dropped column stays in the table's pages. */
export async function sealOpenPings(reader: Reader) {
  await sql.raw(SET_ASIDE).execute(reader.db);
  const {rows} = await sql<{agentId: string}>`
    select distinct agent_id from open_pings
  `.execute(reader.db);
  for (const {agentId} of rows) {
    await sealTrail(reader, agentId);
  }
  await sql.raw(CLEAR_AWAY).execute(reader.db);
}
