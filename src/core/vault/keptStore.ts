import {createStore} from 'zustand/vanilla';
import type {Slot} from './Vault';

/** A value that screens can follow and that outlasts a restart. A write reaches the vault first. */
export function keptStore<Value>(slot: Slot<Value>) {
  const {getState, setState, subscribe} = createStore(() => slot.get());
  return {
    get: getState,
    subscribe,
    set(value: Value | undefined) {
      if (value === undefined) {
        slot.remove();
      } else {
        slot.set(value);
      }
      setState(value, true);
    },
  };
}

export type KeptStore<Value> = ReturnType<typeof keptStore<Value>>;
