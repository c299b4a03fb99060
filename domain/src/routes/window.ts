import {MINUTE_MS} from '../time/units';
import {GRACE_MIN} from '../visits/steps';
import type {RouteStop} from './wire';

/** The earliest and the latest time at which a visit may begin. */
export interface TimeWindow {
  opens: number;
  closes: number;
}

/**
 * In epoch milliseconds. A confirmed visit is a promise. A scheduled one may
 * move `flexMin` either way, and never has less grace than a confirmed one.
 */
export function visitWindow(
  {start, status}: Pick<RouteStop, 'start' | 'status'>,
  flexMin: number,
): TimeWindow {
  const startMs = Date.parse(start);
  const moveMin = status === 'confirmed' ? 0 : flexMin;
  return {
    opens: startMs - moveMin * MINUTE_MS,
    closes: startMs + Math.max(moveMin, GRACE_MIN) * MINUTE_MS,
  };
}
