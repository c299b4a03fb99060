import {useCallback, useEffect, useReducer, useRef, useState} from 'react';
import {SECOND_MS} from '@vereda/domain/time/units';
import {useDevice} from '../device/context';
import type {Credentials} from '../session/Credentials';
import {useEffectInView} from './focus';
import {useWorkspace} from './session';

const JUST_OPENED_MS = 2 * SECOND_MS;

/** Repeats on the device's clock while the screen is in view. */
export function useEvery(intervalMs: number | undefined, run: () => void) {
  const {clock} = useDevice();
  const latestRun = useRef(run);
  useEffect(() => {
    latestRun.current = run;
  });
  useEffectInView(
    useCallback(() => {
      if (!intervalMs) {
        return undefined;
      }
      const tick = () => {
        stop = clock.after(intervalMs, tick);
        latestRun.current();
      };
      let stop = clock.after(intervalMs, tick);
      return () => stop();
    }, [clock, intervalMs]),
  );
}

/** The corrected time in epoch milliseconds, refreshed at an interval and on coming into view. */
export function useNow(intervalMs: number) {
  const {clock} = useWorkspace();
  const [now, setNow] = useState(() => clock.now());
  const mountedAt = useRef(now);
  useEvery(intervalMs, () => setNow(clock.now()));
  useEffectInView(
    useCallback(() => {
      // A screen that has only just opened would otherwise render twice.
      if (Math.abs(clock.now() - mountedAt.current) > JUST_OPENED_MS) {
        setNow(clock.now());
      }
      return undefined;
    }, [clock]),
  );
  return now;
}

/** Counts down to the next try of a password or PIN. */
export function useWaitMs({waitMs}: Credentials) {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEvery(waitMs > 0 ? SECOND_MS : undefined, tick);
  return waitMs;
}
