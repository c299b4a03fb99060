import {useRef, useState} from 'react';

/** Ignores further presses until the promise that a press returned settles. */
export function useGuardedPress(onPress: (() => unknown) | undefined) {
  const inFlight = useRef(false);
  const [running, setRunning] = useState(false);

  function press() {
    if (inFlight.current) {
      return;
    }
    const result = onPress?.();
    if (result instanceof Promise) {
      inFlight.current = true;
      setRunning(true);
      void result.finally(() => {
        inFlight.current = false;
        setRunning(false);
      });
    }
  }

  return {press, running};
}
