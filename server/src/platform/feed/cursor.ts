import {hash} from 'node:crypto';
import {sql} from 'kysely';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Page} from '@vereda/domain/wire/sync';
import type {Database} from '../database/connect';
import {ADMINISTRATORS} from './streams';

// Three digests (of the streams, their first two tokens, all tokens), then a position per stream.
const CURSOR = /^[\w-]{8}(\.[\w-]{8}){2}(\.\d{1,15}){2,}$/;
const OWN_STREAMS = 2;

const digest = (parts: unknown[]) =>
  hash('sha256', parts.join(), 'base64url').slice(0, 8);

async function digestsAt(db: Database, streams: string[], positions: number[]) {
  const {rows} = await sql<{token: number | null}>`
    select (
      select token from feed_steps
      where stream = place.stream and seq >= place.seq and place.seq > 0
      order by seq limit 1
    ) as token
    from unnest(${streams}::uuid[], ${positions}::bigint[]) with ordinality place (stream, seq)
    order by ordinality
  `.execute(db);
  const tokens = rows.map(row => row.token);
  return [
    digest(streams),
    digest(tokens.slice(0, OWN_STREAMS)),
    digest(tokens),
  ];
}

export const writeCursor = async (
  db: Database,
  streams: string[],
  positions: number[],
) => [...(await digestsAt(db, streams, positions)), ...positions].join('.');

/** Where a cursor stands in each stream: at the start, when it no longer fits. */
export async function readCursor(
  db: Database,
  streams: string[],
  cursor: string | undefined,
): Promise<{positions: number[]; reset?: Page['reset']}> {
  const start = streams.map(() => 0);
  if (!cursor) {
    return {positions: start};
  }
  if (!CURSOR.test(cursor)) {
    throw new Refusal(
      'invalid_request',
      'since: Not a cursor from this server',
    );
  }
  const [scope, ownHistory, history, ...numbers] = cursor.split('.');
  const positions = streams.map((_, index) => Number(numbers[index] ?? 0));
  const [scopeNow, ownHistoryNow, historyNow] = await digestsAt(
    db,
    streams,
    positions,
  );
  if (scope === scopeNow && history === historyNow) {
    return {positions};
  }
  // A new administrator no longer reads their own stream, so it cannot be compared.
  const isOwnHistoryKept =
    ownHistory === ownHistoryNow || streams.includes(ADMINISTRATORS);
  const isOnlyNewScope = scope !== scopeNow && isOwnHistoryKept;
  return {positions: start, reset: isOnlyNewScope ? 'scope' : 'restored'};
}
