import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {NavigationContext} from '@react-navigation/native';
import type {Stop} from '../device/system';
import type {Session} from '../session/Session';

/** Given to the screens that the lock hides, and not to the lock's own. */
export const LockContext = createContext<Session['state'] | undefined>(
  undefined,
);

export function useOnLock(run: () => void) {
  const lock = useContext(LockContext);
  const onLock = useEffectEvent(run);
  useEffect(
    () => lock?.subscribe(({phase}) => phase === 'locked' && onLock()),
    [lock],
  );
}

/** A screen is in view unless another one, or the lock, covers it. */
function useView() {
  const screen = useContext(NavigationContext);
  const lock = useContext(LockContext);
  return useMemo(
    () => ({
      isInView: () =>
        screen?.isFocused() !== false && lock?.getState().phase !== 'locked',
      watch(onChange: () => void) {
        const stops = [
          screen?.addListener('focus', onChange),
          screen?.addListener('blur', onChange),
          lock?.subscribe(onChange),
        ];
        return () => stops.forEach(stop => stop?.());
      },
    }),
    [screen, lock],
  );
}

export function useIsInView() {
  const {watch, isInView} = useView();
  return useSyncExternalStore(watch, isInView);
}

/** Keeps something going while its screen is in view. Coming and going cost no render. */
export function useEffectInView(start: () => Stop | undefined) {
  const {watch, isInView} = useView();
  useEffect(() => {
    let stop: Stop | undefined;
    function follow() {
      if (isInView()) {
        stop ??= start();
      } else {
        stop?.();
        stop = undefined;
      }
    }
    follow();
    const stopWatching = watch(follow);
    return () => {
      stopWatching();
      stop?.();
    };
  }, [watch, isInView, start]);
}

/** Follows a store only while its screen is in view, so covered screens cost a save nothing. */
export function useWhileInView<Value>(
  store: {subscribe(listener: () => void): () => void},
  read: () => Value,
) {
  const {watch, isInView} = useView();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const tell = () => isInView() && onChange();
      const stops = [watch(tell), store.subscribe(tell)];
      return () => stops.forEach(stop => stop());
    },
    [watch, isInView, store],
  );
  return useSyncExternalStore(subscribe, read);
}
