import {useEffect, useEffectEvent, useState} from 'react';
import {useDevice} from '../device/context';
import {useIsInView} from './focus';
import {useWorkspace} from './session';

/** Repeats on the device's clock while the screen is in view. */
export function useEvery(intervalMs: number | undefined, run: () => void) {
  const {clock} = useDevice();
  const isInView = useIsInView();
  const onTick = useEffectEvent(run);
  useEffect(() => {
    if (!intervalMs || !isInView) {
      return;
    }
    const tick = () => {
      stop = clock.after(intervalMs, tick);
      onTick();
    };
    let stop = clock.after(intervalMs, tick);
    return () => stop();
  }, [clock, intervalMs, isInView]);
}

/** The corrected time in epoch milliseconds, refreshed at an interval and on coming into view. */
export function useNow(intervalMs: number) {
  const {clock} = useWorkspace();
  const isInView = useIsInView();
  const [now, setNow] = useState(() => clock.now());
  useEvery(intervalMs, () => setNow(clock.now()));
  useEffect(() => setNow(clock.now()), [clock, isInView]);
  return now;
}
