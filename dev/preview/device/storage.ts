import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import type {Device} from '@core/device';
import type {
  Files,
  Keychain,
  KeyValueStore,
  SecureStores,
} from '@core/device/storage';
import type {ConditionsStore} from './conditions';
import {under, type Disk, type Shelf} from './disk';
import {openJournal} from './journal';

/**
 * Unlike MMKV, these stores encrypt nothing, so that a look at the disk shows
 * what the app's own sealing hides.
 */
async function createStores(
  disk: Disk,
  needSpace: () => void,
): Promise<SecureStores> {
  const write = await openJournal(disk);
  const opened = new Map<string, Map<string, Uint8Array>>();

  async function open(id: string, key: string): Promise<KeyValueStore> {
    const keyMark = bytesToHex(sha256(utf8ToBytes(key))).slice(0, 8);
    // Lets the journal start its transaction first, so that this read sees it.
    await Promise.resolve();
    const rows = await disk.database.getAll('values', under(id, keyMark));
    const values = new Map(
      rows.map(({path, bytes}) => [String(path.at(-1)), bytes]),
    );
    let mayHideAnother = values.size === 0;
    opened.set(id, values);

    return {
      get: name => values.get(name)?.slice(),
      keys: () => [...values.keys()],
      set(name, value) {
        needSpace();
        if (mayHideAnother) {
          write({path: [id]});
          mayHideAnother = false;
        }
        const bytes = value.slice();
        values.set(name, bytes);
        write({path: [id, keyMark, name], bytes});
      },
      remove(name) {
        values.delete(name);
        write({path: [id, keyMark, name]});
      },
    };
  }

  // As on a phone, a process keeps each store that it has opened, and its key.
  const handles = new Map<
    string,
    {key: string; store: Promise<KeyValueStore>}
  >();
  return {
    async open(id, key) {
      const handle = handles.get(id) ?? {key, store: open(id, key)};
      if (handle.key !== key) {
        throw new Error('The store is open under another key');
      }
      handles.set(id, handle);
      return handle.store;
    },
    async destroy(id) {
      opened.get(id)?.clear();
      write({path: [id]});
    },
  };
}

const createFiles = ({database}: Disk, needSpace: () => void): Files => ({
  async write(folder, name, bytes) {
    needSpace();
    await database.put('files', {path: [folder, name], bytes: bytes.slice()});
  },
  read: async (folder, name) =>
    (await database.get('files', [folder, name]))?.bytes,
  list: async folder =>
    (await database.getAllKeys('files', under(folder))).map(path =>
      String(path.at(-1)),
    ),
  remove: (folder, name) => database.delete('files', [folder, name]),
  removeFolder: folder => database.delete('files', under(folder)),
});

const asPromises = (shelf: Shelf): Keychain => ({
  get: async key => shelf.get(key),
  set: async (key, value) => shelf.set(key, value),
  remove: async key => shelf.remove(key),
});

export async function createStorage(
  disk: Disk,
  conditions: ConditionsStore,
): Promise<Pick<Device, 'stores' | 'files' | 'keychain' | 'preferences'>> {
  function needSpace() {
    if (conditions.getState().isDiskFull) {
      throw new Error('No space left on device');
    }
  }
  return {
    stores: await createStores(disk, needSpace),
    files: createFiles(disk, needSpace),
    keychain: asPromises(disk.keychain),
    preferences: asPromises(disk.preferences),
  };
}
