import {sql} from 'kysely';
import {connectionFor} from '@vereda/domain/coreBanking/connection';
import {byId} from '../platform/database/rows';
import {anyOfUnseen, PREPARED} from '../platform/database/statements';
import type {Transaction} from '../platform/transaction';

interface Arrival {
  id: string;
  productId: string;
  replaces?: string | null;
}

export async function readLines(tx: Transaction, arrivals: Arrival[]) {
  const rows = await tx.db
    .selectFrom(['products', 'coreConnections as line'])
    .select([
      'record as product',
      'line.id',
      'settings',
      sql<boolean | null>`(
        select min(due_at) from core_cases
        where connection_id = line.id and not is_follow_up and lease is null
      ) <= ${tx.now}`.as('hasWaiting'),
    ])
    .where(
      'products.id',
      '=',
      anyOfUnseen(arrivals.map(({productId}) => productId)),
    )
    .modifyEnd(PREPARED)
    .execute();
  return {
    products: byId(rows.map(({product}) => product)),
    lines: Array.from(byId(rows).values(), ({id, settings, hasWaiting}) => ({
      id,
      jobsLeft: hasWaiting ? 0 : settings.concurrency,
      joining: [] as string[],
    })),
  };
}

/**
 * Starts newly captured applications towards the core. Those that may find their
 * connection free get a job. The rest join its line, where a job would only have
 * put them: each case that ends wakes the next, and the sweep restarts a stalled line.
 */
export function lineUp(
  tx: Transaction,
  {products, lines}: Awaited<ReturnType<typeof readLines>>,
  arrivals: Arrival[],
) {
  for (const {id, productId, replaces} of arrivals) {
    const product = products.get(productId);
    const line = product && connectionFor(product, lines);
    // A copy may fail before it reaches the core, and would then wake nobody.
    if (!line || replaces || line.jobsLeft-- > 0) {
      tx.enqueue('qualify', {applicationId: id});
    } else {
      line.joining.push(id);
    }
  }

  for (const {id, joining} of lines.filter(line => line.joining.length > 0)) {
    tx.send(sql`
      insert into core_cases (application_id, connection_id, due_at)
      select unnest(${joining}::uuid[]), ${id}, ${tx.now} ${PREPARED}`);
  }
}
