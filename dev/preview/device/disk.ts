import {deleteDB, openDB, type DBSchema, type IDBPDatabase} from 'idb';

interface Tables extends DBSchema {
  values: {key: string[]; value: {path: string[]; bytes: Uint8Array}};
  files: {key: string[]; value: {path: string[]; bytes: Uint8Array}};
  progress: {key: 'lastBatch'; value: number};
}

/** A part of localStorage: small, but written before the call returns. */
export interface Shelf {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
}

/** One phone's storage. */
export interface Disk {
  database: IDBPDatabase<Tables>;
  journal: Shelf;
  keychain: Shelf;
  preferences: Shelf;
  crashes: Shelf;
}

const diskName = (phone: string) => `phone/${encodeURIComponent(phone)}/`;

function openShelf(prefix: string): Shelf {
  const shelf: Shelf = {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    clear: () => shelf.keys().forEach(shelf.remove),
  };
  return shelf;
}

export async function openDisk(phone: string): Promise<Disk> {
  const name = diskName(phone);
  return {
    database: await openDB<Tables>(name, 1, {
      upgrade(database) {
        database.createObjectStore('values', {keyPath: 'path'});
        database.createObjectStore('files', {keyPath: 'path'});
        database.createObjectStore('progress');
      },
    }),
    journal: openShelf(`${name}journal/`),
    keychain: openShelf(`${name}keychain/`),
    preferences: openShelf(`${name}preferences/`),
    crashes: openShelf(`${name}crashes/`),
  };
}

/** Waits until the phone is switched off. */
export async function eraseDisk(phone: string) {
  await deleteDB(diskName(phone));
  openShelf(diskName(phone)).clear();
}

/** Every path that starts with this one. IndexedDB sorts arrays after strings. */
export const under = (...path: string[]) =>
  IDBKeyRange.bound(path, [...path, []]);

/** Every name and byte on the disk, read as UTF-8. */
export async function dumpDisk({database, ...shelves}: Disk): Promise<string> {
  const decoder = new TextDecoder();
  const rows = [
    ...(await database.getAll('values')),
    ...(await database.getAll('files')),
  ];
  return [
    ...rows.map(
      ({path, bytes}) => `${path.join('/')}=${decoder.decode(bytes)}`,
    ),
    ...Object.entries(shelves).flatMap(([name, shelf]) =>
      shelf.keys().map(key => `${name}/${key}=${shelf.get(key)}`),
    ),
  ].join('\n');
}
