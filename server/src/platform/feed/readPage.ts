import {sql} from 'kysely';
import type {AnyRecord} from '@vereda/domain/sync/entities';
import {toInstant} from '@vereda/domain/time/units';
import {MAX_PAGE_SIZE, type Change, type Page} from '@vereda/domain/wire/sync';
import type {Database, Tables} from '../database/connect';
import {anyOf} from '../database/rows';
import type {Services} from '../subject';
import type {Viewer} from '../viewer';
import {readCursor, writeCursor} from './cursor';
import {streamsOf} from './streams';

type Row = Tables['feed'] & {place: number};

async function readRows(
  db: Database,
  viewer: Viewer,
  streams: string[],
  positions: number[],
  limit: number,
) {
  // A record that left one of a supervisor's agents may have gone to another.
  const {rows} = await sql<Row>`
    select place.ordinality - 1 as place, entry.entity, entry.entity_id, entry.seq,
      case when entry.state = 'withdrawn' then coalesce((
        select state from feed
        where entity_id = entry.entity_id and entity = entry.entity
          and stream = ${anyOf(streams)} and state = 'shared'
        limit 1
      ), entry.state) else entry.state end as state
    from unnest(${streams}::uuid[], ${positions}::bigint[]) with ordinality place (stream, seq),
      lateral (
        select * from feed
        where stream = place.stream and seq > place.seq
          and (state <> 'private' or stream = ${viewer.id})
        order by seq limit ${limit}
      ) entry
    order by place.ordinality, entry.seq
    limit ${limit}
  `.execute(db);
  return rows;
}

async function toChanges(
  services: Services,
  viewer: Viewer,
  rows: Row[],
): Promise<Change[]> {
  const distinct = [
    ...new Map(rows.map(row => [row.entity + row.entityId, row])).values(),
  ];
  const held = distinct.filter(
    ({state}) => state === 'shared' || state === 'private',
  );
  const records = new Map<string, AnyRecord>();
  await Promise.all(
    [...new Set(held.map(row => row.entity))].map(async entity => {
      const ids = held
        .filter(row => row.entity === entity)
        .map(row => row.entityId);
      for (const record of (await services.entities[entity]?.load(
        services,
        ids,
        viewer,
      )) ?? []) {
        records.set(entity + record.id, record);
      }
    }),
  );
  return distinct.map(({entity, entityId, state}) => {
    const data = records.get(entity + entityId);
    return data
      ? {entity, entityId, op: 'upsert', data}
      : {
          entity,
          entityId,
          op: 'delete',
          erased: state === 'erased' || undefined,
        };
  });
}

/** What changed for a viewer since a cursor, or all that they hold without one. */
export async function readPage(
  services: Services,
  viewer: Viewer,
  {since, limit = MAX_PAGE_SIZE}: {since?: string; limit?: number},
): Promise<Page> {
  const {db, clock} = services;
  const streams = streamsOf(viewer);
  const {positions, reset} = await readCursor(db, streams, since);
  const resumed = reset ? undefined : since;
  const rows = await readRows(db, viewer, streams, positions, limit);
  for (const {place, seq} of rows) {
    positions[place] = seq;
  }
  const [changes, cursor] = await Promise.all([
    toChanges(services, viewer, rows),
    resumed && rows.length === 0
      ? resumed
      : writeCursor(db, streams, positions),
  ]);
  return {
    // An empty cursor is a phone that starts over. It would send back what it took for lost.
    changes: changes.filter(({op}) => op === 'upsert' || since !== undefined),
    cursor,
    more: rows.length === limit,
    serverTime: toInstant(clock.now()),
    reset,
  };
}
