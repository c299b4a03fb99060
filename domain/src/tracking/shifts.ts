import type {Institution} from '../records/institution';
import type {Shift} from '../records/shift';
import {addDays, dayOf, instantAt, type Span} from '../time/calendar';

type Hours = Pick<Institution, 'timeZone' | 'shiftCutoff'>;

const NOON = '12:00';
const MIDNIGHT = '00:00';

/** The next cut-off. A shift begun after an evening's cut-off ends at midnight, not a day later. */
export function cutoffAfter(startedAt: string, {timeZone, shiftCutoff}: Hours) {
  const day = dayOf(startedAt, timeZone);
  const sameDay = instantAt(day, shiftCutoff, timeZone);
  const nextDayAt = shiftCutoff < NOON ? shiftCutoff : MIDNIGHT;
  return startedAt < sameDay
    ? sameDay
    : instantAt(addDays(day, 1), nextDayAt, timeZone);
}

/** From "Start route" to "End day" or the cut-off, whichever is first. */
export function shiftSpan(
  {startedAt, endedAt}: Pick<Shift, 'startedAt' | 'endedAt'>,
  hours: Hours,
): Span {
  const cutoff = cutoffAfter(startedAt, hours);
  return {from: startedAt, to: endedAt && endedAt < cutoff ? endedAt : cutoff};
}

export const isRunning = (shift: Shift, hours: Hours, nowMs: number) =>
  !shift.endedAt && nowMs < Date.parse(cutoffAfter(shift.startedAt, hours));
