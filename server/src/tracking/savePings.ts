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
import {lockTrail, retotal} from './totals';

/** More than a phone can make. Every ping has its whole day totalled again. */
const MAX_PINGS_IN_A_DAY = 10_000;

const CAUSES = {
  old: 'Pings older than the retention period are not kept.',
  offShift:
    'Pings outside every shift are not kept. Send the shift, {id, agentId, startedAt}, in "shifts" or through /sync.',
  fullDay: `A day holds ${MAX_PINGS_IN_A_DAY} pings at most.`,
};

/** For each ping, why it is not kept, if it is not. */
async function causesToDiscard(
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
  return pings.map(({at}) => {
    if (at < oldest) {
      return CAUSES.old;
    }
    if (!shifts.some(({span}) => isWithin(at, span))) {
      return CAUSES.offShift;
    }
    return full.some(span => isWithin(at, span)) ? CAUSES.fullDay : undefined;
  });
}

export async function savePings(
  tx: Transaction,
  viewer: Viewer,
  {pings, shifts = [], sentAt = tx.now}: InputOf<typeof sendPings>['body'],
) {
  if (!(await lockTrail(tx, viewer.id))) {
    throw new Refusal('user_deactivated');
  }
  const clocks = {serverMs: Date.parse(tx.now), phoneMs: Date.parse(sentAt)};
  for (const shift of shifts) {
    await saveShift(tx, viewer, correctStamps(shift, clocks));
  }
  const institution = await readInstitution(tx);
  const corrected = pings.map(ping => correctStamps(ping, clocks));
  const causes = await causesToDiscard(tx, viewer.id, corrected, institution);
  const kept = corrected.filter((_, place) => !causes[place]);
  const added = await insertPings(tx, viewer.id, kept);
  await retotal(tx, viewer.id, added, institution);
  return {
    stored: added.length,
    discarded: pings.length - kept.length,
    message: [...new Set(causes.filter(Boolean))].join(' ') || undefined,
  };
}
