import {distanceM} from '../geo/distance';
import type {Fix} from '../records/values';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time/units';

export const PING_EVERY_MS = 2 * MINUTE_MS;
const PING_EVERY_M = 100;
export const FRESH_FIX_MS = 2 * MINUTE_MS;

/** A silence longer than this is a gap in the trail. */
export const GAP_MS = 10 * MINUTE_MS;

/** Fixes come some seconds apart, and waiting for the next would let the pin go stale. */
const PING_LEEWAY_MS = 10 * SECOND_MS;

const PRECISE_M = 100;
const USELESS_M = 500;
const TOP_SPEED_KMH = 160;

export const msBetween = (from: Fix, to: Fix) =>
  Date.parse(to.at) - Date.parse(from.at);

export const isGap = (from: Fix, to: Fix) => msBetween(from, to) > GAP_MS;

export const kmh = (metres: number, ms: number) =>
  metres / 1000 / (ms / HOUR_MS);

export const isFresh = (fix: Fix, nowMs: number) =>
  Math.abs(nowMs - Date.parse(fix.at)) <= FRESH_FIX_MS;

export const isPrecise = (fix: Fix) => fix.accuracyM <= PRECISE_M;

/** Whether a fix could be true on its own. A receiver with no position reports 0, 0. */
export const isSound = (fix: Fix) =>
  !fix.mocked && fix.accuracyM <= USELESS_M && (fix.lat !== 0 || fix.lng !== 0);

/** Whether anyone could travel by land from one fix to a later one in time. */
export function isReachable(from: Fix, to: Fix) {
  const metres = distanceM(from, to) - from.accuracyM - to.accuracyM;
  return metres <= 0 || kmh(metres, msBetween(from, to)) <= TOP_SPEED_KMH;
}

/** A vague fix wanders by itself, so it counts as movement only beyond its accuracy. */
export const isPingDue = (last: Fix | undefined, fix: Fix) =>
  !last ||
  Math.abs(msBetween(last, fix)) >= PING_EVERY_MS - PING_LEEWAY_MS ||
  distanceM(last, fix) >= Math.max(PING_EVERY_M, fix.accuracyM);
