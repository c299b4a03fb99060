import {DocumentDirectoryPath, exists} from '@dr.pogodin/react-native-fs';
import {createMMKV, deleteMMKV, type MMKV} from 'react-native-mmkv';
import type {KeyValueStore, SecureStores} from '../storage';
import {makePrivateFolder} from './files';

// MMKV's default folder, the only one that `deleteMMKV` looks in.
const FOLDER = `${DocumentDirectoryPath}/mmkv`;

// MMKV silently cuts a long key, and takes an empty one to mean plaintext.
const AES_256_KEY = /^[ -~]{32}$/;

// A store's only value is overwritten in place, which a crash can tear. With a
// second one always there, MMKV appends instead.
const BALLAST = '~ballast';

export const hasEverOpenedStore = () => exists(FOLDER);

function asStore(mmkv: MMKV): KeyValueStore {
  return {
    get(key) {
      const buffer = mmkv.getBuffer(key);
      return buffer && new Uint8Array(buffer);
    },
    set: (key, value) => mmkv.set(key, new Uint8Array(value).buffer),
    remove: key => mmkv.remove(key),
    keys: () => mmkv.getAllKeys().filter(key => key !== BALLAST),
  };
}

export function createStores(): SecureStores {
  const opened = new Map<string, {mmkv: MMKV; encryptionKey: string}>();

  return {
    async open(id, encryptionKey) {
      if (!AES_256_KEY.test(encryptionKey)) {
        throw new Error("A store's key must be 32 ASCII characters");
      }
      await makePrivateFolder(FOLDER);

      // MMKV would go on with the earlier key, and lose it all at the next launch.
      const earlier = opened.get(id);
      if (earlier && earlier.encryptionKey !== encryptionKey) {
        throw new Error('The store is already open under another key');
      }
      const mmkv =
        earlier?.mmkv ??
        createMMKV({
          id,
          encryptionKey,
          encryptionType: 'AES-256',
          recoveryStrategy: 'recover-on-error',
        });
      opened.set(id, {mmkv, encryptionKey});

      if (!mmkv.isEncrypted) {
        throw new Error('The store opened without encryption');
      }
      if (!mmkv.contains(BALLAST)) {
        mmkv.set(BALLAST, true);
      }
      return asStore(mmkv);
    },

    async destroy(id) {
      // Deleting frees an instance that the library's own listeners still call.
      const store = opened.get(id);
      if (store) {
        store.mmkv.clearAll();
      } else {
        deleteMMKV(id);
      }
    },
  };
}
