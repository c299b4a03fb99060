import {MINUTE_MS} from '../time/units';

export const FRESHNESSES = ['live', 'stale', 'offline'] as const;
export type Freshness = (typeof FRESHNESSES)[number];

const LIVE_UNDER_MS = 2 * MINUTE_MS;
const STALE_UP_TO_MS = 15 * MINUTE_MS;

export function freshnessOf(at: string, nowMs: number): Freshness {
  const ageMs = nowMs - Date.parse(at);
  if (ageMs < LIVE_UNDER_MS) {
    return 'live';
  }
  return ageMs <= STALE_UP_TO_MS ? 'stale' : 'offline';
}

export const isRecent = (at: string | undefined, nowMs: number) =>
  at !== undefined && freshnessOf(at, nowMs) !== 'offline';
