import {DEFAULT_SPEED_KMH} from '../routes/travel';
import {HOUR_MS} from '../time/units';
import {kmh} from './fixes';

/** The default speed weighs as much as this many hours of the agent's own trips. */
const DEFAULT_WEIGHT_H = 0.5;
const SLOWEST_KMH = 2;
const FASTEST_KMH = 60;

/** Trips from one stay to the next: their straight-line length and their time, summed. */
export interface Trips {
  tripM: number;
  tripMs: number;
}

/** Straight-line km/h. It starts at the default and moves towards the agent's own. */
export function learnSpeed({tripM, tripMs}: Trips) {
  const speed = kmh(
    tripM + DEFAULT_SPEED_KMH * DEFAULT_WEIGHT_H * 1000,
    tripMs + DEFAULT_WEIGHT_H * HOUR_MS,
  );
  const bounded = Math.min(FASTEST_KMH, Math.max(SLOWEST_KMH, speed));
  return Math.round(bounded * 10) / 10;
}
