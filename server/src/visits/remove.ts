import {DAYS_ON_PHONE} from '@vereda/domain/sync/entities';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import {CLOSED_STATUSES} from '@vereda/domain/visits/steps';
import {anyOf} from '../platform/database/rows';
import {withdrawAll} from '../platform/feed/withdrawAll';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';

/** Keeps all that metrics count, the status of a visit that was still open included. */
export async function eraseVisits(tx: Transaction, applicantIds: string[]) {
  const erased = await tx.db
    .updateTable('appointments')
    .set({sealedDetails: null, sealedFix: null, checkInDistanceM: null})
    .where('applicantId', '=', anyOf(applicantIds))
    .returning('id')
    .execute();
  await tx.feed.tellHolders(
    'appointment',
    erased.map(({id}) => id),
    'erased',
  );
}

export async function eraseCheckInFixes(tx: Transaction, agentId: string) {
  const erased = await tx.db
    .updateTable('appointments')
    .set({sealedFix: null})
    .where('agentId', '=', agentId)
    .where('sealedFix', 'is not', null)
    .returning('id')
    .execute();
  await tx.feed.tellHolders(
    'appointment',
    erased.map(({id}) => id),
  );
}

export function withdrawFinishedVisits({write, clock}: Services) {
  const longAgo = toInstant(clock.now() - DAYS_ON_PHONE * DAY_MS);
  return withdrawAll(write, 'appointment', held =>
    held
      .innerJoin('appointments', 'appointments.id', 'feed.entityId')
      .where('status', 'in', CLOSED_STATUSES)
      .where('start', '<', longAgo)
      .where('updatedAt', '<', longAgo),
  );
}
