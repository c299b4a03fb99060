import {AppState} from 'react-native';
import type {Lifecycle} from '../system';

export const lifecycle: Lifecycle = {
  watch(onChange) {
    // iOS can end an app that is only "inactive", so that counts as leaving.
    const subscription = AppState.addEventListener('change', state =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  },
};
