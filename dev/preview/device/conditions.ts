import type {Point} from '@vereda/domain/records/values';
import {createStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Permission} from '@core/device/sensors';
import {TOWN} from '../../town';

/** What the world around one phone is like. The panel and the tests set it. */
export interface Conditions {
  hasSignal: boolean;
  position: Point;
  /** Where the app last asked the maps app for directions to. */
  destination?: Point;
  gps: 'good' | 'weak' | 'mocked' | 'silent';
  /** "unasked" is granted as soon as the app asks; "denied" is refused again. */
  locationPermission: Permission | 'unasked';
  isCameraAllowed: boolean;
  isInForeground: boolean;
  isDiskFull: boolean;
  /** How far the phone's clock is from the real time. */
  clockOffsetMs: number;
}

export type ConditionsStore = StoreApi<Conditions>;

const USUAL: Conditions = {
  hasSignal: true,
  position: TOWN.center,
  gps: 'good',
  locationPermission: 'granted',
  isCameraAllowed: true,
  isInForeground: true,
  isDiskFull: false,
  clockOffsetMs: 0,
};

/**
 * Conditions live as long as the browser tab. A phone's frame and the panel each
 * open them, and session storage keeps the two in step.
 */
export function openConditions(
  phone: string,
  initial?: Partial<Conditions>,
): ConditionsStore {
  const name = `conditions/${phone}`;
  const conditions = createStore(
    persist(() => ({...USUAL, ...initial}), {
      name,
      storage: createJSONStorage(() => sessionStorage),
    }),
  );
  window.addEventListener('storage', ({key}) => {
    if (key === name) {
      void conditions.persist.rehydrate();
    }
  });
  return conditions;
}

/** Follows a yes or no that depends on the conditions and on the browser's events. */
export const watchCondition = (
  conditions: ConditionsStore,
  events: string[],
  holds: (conditions: Conditions) => boolean,
) => ({
  watch(onChange: (value: boolean) => void) {
    let last: boolean | undefined;
    function check() {
      const value = holds(conditions.getState());
      if (value !== last) {
        last = value;
        onChange(value);
      }
    }
    const unsubscribe = conditions.subscribe(check);
    events.forEach(event => window.addEventListener(event, check));
    check();
    return () => {
      unsubscribe();
      events.forEach(event => window.removeEventListener(event, check));
    };
  },
});
