import {CLOSED_STATUSES} from '@vereda/domain/visits/steps';
import {Refusal} from '@vereda/domain/wire/errors';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';

export async function countOpenVisits({db}: Reader, agentIds: string[]) {
  const {count} = await db
    .selectFrom('appointments')
    .select(db.fn.countAll<number>().as('count'))
    .where('agentId', '=', anyOf(agentIds))
    .where('status', 'not in', CLOSED_STATUSES)
    .where('sealedDetails', 'is not', null)
    .executeTakeFirstOrThrow();
  return count;
}

/** Supervisors see only the agents of their teams, so nobody could reassign anyone else's visits. */
export async function refuseOpenVisits(reader: Reader, agentIds: string[]) {
  if ((await countOpenVisits(reader, agentIds)) > 0) {
    throw new Refusal('open_visits');
  }
}
