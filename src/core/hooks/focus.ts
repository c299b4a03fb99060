import {useCallback, useContext, useEffect, useSyncExternalStore} from 'react';
import {NavigationContext} from '@react-navigation/native';
import type {Stop} from '../device/system';

/** Like the navigator's own hook, but true outside any screen, as in a sheet. */
export function useIsInView() {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        screen?.addListener('focus', onChange),
        screen?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}

/** Keeps something going while its screen is in view. Coming and going cost no render. */
export function useEffectInView(start: () => Stop | undefined) {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    let stop = screen?.isFocused() === false ? undefined : start();
    const leave = () => {
      stop?.();
      stop = undefined;
    };
    const stops = [
      screen?.addListener('focus', () => (stop ??= start())),
      screen?.addListener('blur', leave),
      leave,
    ];
    return () => stops.forEach(each => each?.());
  }, [screen, start]);
}

/** Follows a store only while its screen is in view, so covered screens cost a save nothing. */
export function useWhileInView<Value>(
  store: {subscribe(listener: () => void): () => void},
  read: () => Value,
) {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        screen?.addListener('focus', onChange),
        store.subscribe(() => screen?.isFocused() !== false && onChange()),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [screen, store],
  );
  return useSyncExternalStore(subscribe, read);
}
