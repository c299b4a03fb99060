import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import type {Entity} from '@vereda/domain/sync/entities';
import type {Database} from '../database/connect';
import {anyOf} from '../database/rows';
import {PREPARED} from '../database/statements';
import type {FeedState} from '../tables';

interface Entry {
  stream: string;
  entity: Entity;
  id: string;
  state: FeedState;
}

/** Gathers what a transaction changed, and for whom. */
export class FeedWriter {
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly db: Database) {}

  /** Sends a record down a stream. A user's stream reaches their supervisors too. */
  publish(
    stream: string,
    entity: Entity,
    id: string,
    state: FeedState = 'shared',
  ) {
    this.entries.set(stream + entity + id, {stream, entity, id, state});
  }

  withdraw(stream: string, entity: Entity, id: string) {
    this.publish(stream, entity, id, 'withdrawn');
  }

  /** Sends locked records again, or takes them back, wherever they are held. */
  async tellHolders(
    entity: Entity,
    ids: string[],
    newState?: 'withdrawn' | 'erased',
  ) {
    if (ids.length === 0) {
      return;
    }
    const holders = await this.db
      .selectFrom('feed')
      .select(['stream', 'entityId', 'state'])
      .where('entityId', '=', anyOf(ids))
      .where('entity', '=', entity)
      .where('state', 'in', ['shared', 'private'])
      .execute();
    for (const {stream, entityId, state} of holders) {
      this.publish(stream, entity, entityId, newState ?? state);
    }
  }

  get hasEntries() {
    return this.entries.size > 0;
  }

  /**
   * A stream's counter stays locked until the commit, so its numbers follow commit
   * order. Counters are locked last and in a fixed order, or writers would deadlock.
   * Each step's random token lets a cursor notice a restored backup.
   */
  toStatement(now: string) {
    return sql`
      with entries as (
        select * from rows from (
          json_to_recordset(${JSON.stringify([...this.entries.values()])})
            as (stream uuid, entity text, id uuid, state text)
        ) with ordinality
      ), heads as (
        insert into feed_heads
        select stream, count(*) from entries group by stream order by stream
        on conflict (stream) do update set seq = feed_heads.seq + excluded.seq
        returning stream, seq
      ), steps as (
        insert into feed_steps
        select stream, seq, ${randomInt(2 ** 47)}, ${now} from heads
      )
      insert into feed (entity_id, stream, entity, state, seq)
      select id, stream, entity, state,
        seq + 1 - row_number() over (partition by stream order by ordinality desc)
      from entries join heads using (stream)
      on conflict (entity_id, stream, entity)
        do update set seq = excluded.seq, state = excluded.state
      ${PREPARED}`;
  }
}
