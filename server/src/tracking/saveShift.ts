import type {Shift} from '@vereda/domain/records/shift';
import {isWithin} from '@vereda/domain/time/calendar';
import {cutoffAfter} from '@vereda/domain/tracking/shifts';
import {Refusal} from '@vereda/domain/wire/errors';
import {readInstitution} from '../institution/settings';
import {anyOf, byId} from '../platform/database/rows';
import {saveRows} from '../platform/database/saveRows';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {loadShifts, readShiftsDuring} from './read';
import {retotal} from './totals';
import {findTrail, forgetTally, lockTrail} from './trails';

/** A second phone may have gone on pinging until it heard that the day was over. */
async function dropPingsAfter(
  tx: Transaction,
  {agentId, startedAt}: Shift,
  endedAt: string,
) {
  const institution = await readInstitution(tx);
  const rest = {from: endedAt, to: cutoffAfter(startedAt, institution)};
  const others = await readShiftsDuring(tx, [agentId], rest, institution);
  const later = await tx.db
    .selectFrom('pings')
    .select(['id', 'at'])
    .where('agentId', '=', agentId)
    .where(eb => eb.between('at', rest.from, rest.to))
    .execute();
  const outside = later.filter(
    ({at}) => !others.some(({span}) => isWithin(at, span)),
  );
  await tx.db
    .deleteFrom('pings')
    .where('id', '=', anyOf(outside.map(({id}) => id)))
    .execute();
  const trail = await findTrail(tx, agentId);
  if (trail) {
    await retotal(tx, trail, outside, institution);
  }
}

/** A shift's start never moves, and once ended it stays so, in whatever order its edits come. */
export async function saveShift(tx: Transaction, viewer: Viewer, sent: Shift) {
  const isActive = await lockTrail(tx, viewer.id);
  const stored = byId(await loadShifts(tx, [sent.id]));
  const before = stored.get(sent.id);
  if (!isActive || (before && before.agentId !== viewer.id)) {
    return new Refusal('forbidden');
  }
  tx.feed.publish(viewer.id, 'shift', sent.id);
  if (before && (before.endedAt || !sent.endedAt)) {
    return;
  }

  const {startedAt} = before ?? sent;
  // A clock that was corrected during the shift can put its end before its start.
  const endedAt =
    sent.endedAt && sent.endedAt < startedAt ? startedAt : sent.endedAt;
  const row = {
    id: sent.id,
    agentId: viewer.id,
    startedAt,
    endedAt: endedAt ?? null,
    updatedAt: sent.updatedAt ?? tx.now,
    edit: sent.edit ?? null,
  };
  saveRows(tx, 'shifts', [row], stored);
  forgetTally(tx, viewer.id);
  if (before && endedAt) {
    await dropPingsAfter(tx, before, endedAt);
  }
}
