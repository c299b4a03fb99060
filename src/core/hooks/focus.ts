import {useCallback, useContext, useSyncExternalStore} from 'react';
import {NavigationContext} from '@react-navigation/native';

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
