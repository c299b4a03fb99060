import type {Applicant} from '@vereda/domain/records/applicant';
import type {Appointment} from '@vereda/domain/records/appointment';
import type {Point} from '@vereda/domain/records/values';
import {inStartOrder} from '@vereda/domain/routes/schedule';
import {dayOf, instantAt, timeOf} from '@vereda/domain/time/calendar';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {visitEnd} from '@vereda/domain/visits/overlap';
import {isClosed} from '@vereda/domain/visits/steps';
import type {VisitDetails} from '@features/visits';

const USUAL_DURATION_MIN = 30;
const FIRST_VISIT_AT = '08:00';
const SLOT_MS = USUAL_DURATION_MIN * MINUTE_MS;

/** A visit as its form holds it, on the institution's calendar and clock. */
export interface VisitDraft {
  productId?: string;
  day: string;
  time: string;
  durationMin: number;
  address: string;
  point?: Point;
}

const toSlot = (ms: number) => Math.ceil(ms / SLOT_MS) * SLOT_MS;

/** Proposes the day's first half hour that is still ahead and free. */
export function newDraft(
  day: string,
  booked: readonly Appointment[],
  nowMs: number,
  timeZone: string,
): VisitDraft {
  const from =
    day === dayOf(nowMs, timeZone)
      ? nowMs
      : Date.parse(instantAt(day, FIRST_VISIT_AT, timeZone));
  let free = toSlot(from);
  for (const visit of inStartOrder(
    booked.filter(each => !isClosed(each.status)),
  )) {
    if (Date.parse(visit.start) < free + SLOT_MS) {
      free = Math.max(free, toSlot(visitEnd(visit)));
    }
  }
  const time = timeOf(dayOf(free, timeZone) === day ? free : from, timeZone);
  return {day, time, durationMin: USUAL_DURATION_MIN, address: ''};
}

export const draftOf = (visit: Appointment, timeZone: string): VisitDraft => ({
  productId: visit.productId,
  day: dayOf(visit.start, timeZone),
  time: timeOf(visit.start, timeZone),
  durationMin: visit.durationMin,
  address: visit.address ?? '',
  point: {lat: visit.lat, lng: visit.lng},
});

export const startOf = ({day, time}: VisitDraft, timeZone: string) =>
  instantAt(day, time, timeZone);

export const detailsOf = (
  draft: VisitDraft,
  timeZone: string,
): VisitDetails | undefined =>
  draft.point && {
    ...draft.point,
    productId: draft.productId,
    start: startOf(draft, timeZone),
    durationMin: draft.durationMin,
    address: draft.address.trim() || undefined,
  };

/** Only what the user changed, so that saving keeps whatever synced in meanwhile. */
export function changesBetween(
  opened: VisitDraft,
  edited: VisitDraft,
  timeZone: string,
): Partial<VisitDetails> {
  const before: Record<string, unknown> = {...detailsOf(opened, timeZone)};
  const changed = Object.entries({...detailsOf(edited, timeZone)}).filter(
    ([key, value]) => value !== before[key],
  );
  return Object.fromEntries(changed);
}

/** Where a person was last visited, or else what their record says. */
export function placeOf(applicant: Applicant, visits: readonly Appointment[]) {
  const last = inStartOrder(
    visits.filter(({applicantId}) => applicantId === applicant.id),
  ).pop();
  const {lat, lng} = last ?? applicant;
  return {
    address: last?.address ?? applicant.address,
    point: lat === undefined || lng === undefined ? undefined : {lat, lng},
  };
}
