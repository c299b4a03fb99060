import type {SelectQueryBuilder} from 'kysely';
import type {Entity} from '@vereda/domain/sync/entities';
import type {Database, Tables} from '../database/connect';
import type {Transaction, Write} from '../transaction';

const WITHDRAWN_AT_ONCE = 1000;

const selectHeld = (db: Database, entity: Entity) =>
  db
    .selectFrom('feed')
    .select(['feed.entityId', 'feed.stream'])
    .where('feed.entity', '=', entity)
    .where('feed.state', '=', 'shared');

/** Takes off phones the records that `narrow` keeps, in short transactions. */
export async function withdrawAll<Joined extends keyof Tables>(
  write: Write,
  entity: Entity,
  narrow: (
    held: ReturnType<typeof selectHeld>,
  ) => SelectQueryBuilder<Tables, Joined, {entityId: string; stream: string}>,
) {
  async function withdrawSome({db, feed}: Transaction) {
    const rows = await narrow(selectHeld(db, entity))
      .limit(WITHDRAWN_AT_ONCE)
      .execute();
    rows.forEach(({stream, entityId}) =>
      feed.withdraw(stream, entity, entityId),
    );
    return rows.length === WITHDRAWN_AT_ONCE;
  }
  while (await write(withdrawSome)) {}
}
