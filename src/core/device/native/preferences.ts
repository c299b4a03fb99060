import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Preferences} from '../storage';

export function createPreferences(): Preferences {
  const storage = createAsyncStorage('preferences');
  return {
    get: async key => (await storage.getItem(key)) ?? undefined,
    set: (key, value) => storage.setItem(key, value),
  };
}
