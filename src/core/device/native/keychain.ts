import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain, Preferences} from '../storage';
import type {CrashReporter} from '../system';
import {hasEverOpenedStore} from './stores';

const ACCOUNT = 'vereda';
const INSTALL_MARKER = 'keychain.installed';

// Android's keystore fails now and then for no lasting reason.
const READ_TRIES = 3;

async function read(
  service: string,
  triesLeft = READ_TRIES,
): Promise<string | undefined> {
  try {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : undefined;
  } catch (error) {
    if (triesLeft === 1) {
      throw error;
    }
    return read(service, triesLeft - 1);
  }
}

/** On iOS, secrets outlive the app that they belonged to. */
async function forgetEarlierInstall(preferences: Preferences) {
  if (await preferences.get(INSTALL_MARKER)) {
    return;
  }
  if (!(await hasEverOpenedStore())) {
    for (const service of await getAllGenericPasswordServices()) {
      await resetGenericPassword({service});
    }
  }
  await preferences.set(INSTALL_MARKER, 'yes');
}

export function createKeychain(
  preferences: Preferences,
  crashes: CrashReporter,
): Keychain {
  const ready = forgetEarlierInstall(preferences).catch(() =>
    crashes.report('install_check_failed'),
  );

  return {
    async get(service) {
      await ready;
      return read(service);
    },

    async set(service, secret) {
      await ready;
      // Pings and sync go on in a locked pocket, so reading must never prompt.
      await setGenericPassword(ACCOUNT, secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if ((await read(service)) !== secret) {
        throw new Error('The keychain did not keep a secret');
      }
    },

    async remove(service) {
      await ready;
      await resetGenericPassword({service});
    },
  };
}
