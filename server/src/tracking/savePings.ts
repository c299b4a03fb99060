import type {Institution} from '@vereda/domain/records/institution';
import type {LocationPing} from '@vereda/domain/records/shift';
import {correctStamps} from '@vereda/domain/sync/stamps';
import {dayOf, isWithin, spanOf} from '@vereda/domain/time/calendar';
import type {sendPings} from '@vereda/domain/tracking/wire';
import type {InputOf} from '@vereda/domain/wire/endpoint';
import {Refusal} from '@vereda/domain/wire/errors';
import {readInstitution} from '../institution/settings';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {insertPings} from './pings';
import {readShiftsDuring} from './read';
import {keptSince} from './remove';
import {saveShift} from './saveShift';
import {addToTotals} from './totals';
import {findTrail, lockTrail, startTrail} from './trails';

/** More than a phone can make. A late ping has its whole day totalled again. */
const MAX_PINGS_IN_A_DAY = 10_000;

const CAUSES = {
  old: 'Pings older than the retention period are not kept.',
  offShift:
    'Pings outside every shift are not kept. Send the shift, {id, agentId, startedAt}, in "shifts" or through /sync.',
  fullDay: `A day holds ${MAX_PINGS_IN_A_DAY} pings at most.`,
};

/** The shifts around the pings, and for each ping why it is not kept, if it is not. */
async function screen(
  tx: Transaction,
  agentId: string,
  pings: LocationPing[],
  institution: Institution,
) {
  const oldest = keptSince(tx.now, institution);
  const recent = pings.filter(({at}) => at >= oldest);
  const [from = tx.now] = recent.map(({at}) => at).sort();
  const since = {from, to: tx.now};
  const [shifts, fullDays] = await Promise.all([
    readShiftsDuring(tx, [agentId], since, institution),
    tx.db
      .selectFrom('pingDays')
      .select('day')
      .where('agentId', '=', agentId)
      .where('day', '>=', dayOf(from, institution.timeZone))
      .where('pings', '>=', MAX_PINGS_IN_A_DAY)
      .execute(),
  ]);
  const full = fullDays.map(({day}) =>
    spanOf(day, 'day', institution.timeZone),
  );
  const causes = pings.map(({at}) => {
    if (at < oldest) {
      return CAUSES.old;
    }
    if (!shifts.some(({span}) => isWithin(at, span))) {
      return CAUSES.offShift;
    }
    return full.some(span => isWithin(at, span)) ? CAUSES.fullDay : undefined;
  });
  return {shifts, causes};
}

export async function savePings(
  tx: Transaction,
  viewer: Viewer,
  {pings, sentAt = tx.now, ...sent}: InputOf<typeof sendPings>['body'],
) {
  const [isActive, institution] = await Promise.all([
    lockTrail(tx, viewer.id),
    readInstitution(tx),
  ]);
  if (!isActive) {
    throw new Refusal('user_deactivated');
  }
  const clocks = {serverMs: Date.parse(tx.now), phoneMs: Date.parse(sentAt)};
  for (const shift of sent.shifts ?? []) {
    await saveShift(tx, viewer, correctStamps(shift, clocks));
  }
  const corrected = pings.map(ping => correctStamps(ping, clocks));
  const [{shifts, causes}, trail = startTrail(tx, viewer.id)] =
    await Promise.all([
      screen(tx, viewer.id, corrected, institution),
      findTrail(tx, viewer.id),
    ]);
  const kept = corrected.filter((_, place) => !causes[place]);
  const added = await insertPings(tx, trail, kept);
  await addToTotals(tx, trail, added, shifts, institution);
  return {
    stored: added.length,
    discarded: pings.length - kept.length,
    message: [...new Set(causes.filter(Boolean))].join(' ') || undefined,
  };
}
