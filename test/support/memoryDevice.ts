import type {Device} from '@core/device';
import {nodeCiphers} from '../app/device/nodeCiphers';
import type {TestPhone} from './TestPhone';

/** What outlives the app's process. */
export const emptyDisk = () => ({
  stores: new Map<string, Map<string, Uint8Array>>(),
  folders: new Map<string, Map<string, Uint8Array>>(),
  preferences: new Map<string, string>(),
  keychain: new Map<string, string>(),
});

const within = (maps: Map<string, Map<string, Uint8Array>>, name: string) =>
  maps.get(name) ?? maps.set(name, new Map()).get(name)!;

/** One run of the app on a test phone. Once it is dead, nothing that it does takes effect. */
export function memoryDevice(phone: TestPhone, run: {isDead: boolean}): Device {
  const {disk} = phone;
  const erase = (change: () => void) => {
    if (!run.isDead) {
      phone.beforeWrite();
    }
    if (!run.isDead) {
      change();
    }
  };
  const write = (change: () => void) =>
    erase(() => {
      if (phone.isDiskFull) {
        throw new Error('No space left on device');
      }
      change();
    });
  const listen = <Value>(event: string, listener: (value: Value) => void) => {
    const whileAlive = (value: Value) => run.isDead || listener(value);
    phone.events.on(event, whileAlive);
    return () => phone.events.off(event, whileAlive);
  };

  const device: Omit<Device, 'camera' | 'links' | 'views'> & {
    camera: Partial<Device['camera']>;
  } = {
    appVersion: 'test',
    locale: 'en',
    ciphers: phone.ciphers ?? nodeCiphers,
    stores: {
      async open(id) {
        const store = within(disk.stores, id);
        return {
          get: key => store.get(key),
          keys: () => [...store.keys()],
          set: (key, value) => write(() => store.set(key, value)),
          remove: key => erase(() => store.delete(key)),
        };
      },
      destroy: async id => erase(() => disk.stores.delete(id)),
    },
    preferences: {
      get: async key => disk.preferences.get(key),
      set: async (key, value) => write(() => disk.preferences.set(key, value)),
    },
    keychain: {
      async get(service) {
        if (phone.isKeychainBroken) {
          throw new Error('The keystore is not ready');
        }
        return disk.keychain.get(service);
      },
      set: async (service, secret) =>
        write(() => disk.keychain.set(service, secret)),
      remove: async service => erase(() => disk.keychain.delete(service)),
    },
    files: {
      list: async folder => [...(disk.folders.get(folder)?.keys() ?? [])],
      read: async (folder, name) => disk.folders.get(folder)?.get(name),
      write: async (folder, name, bytes) =>
        write(() => within(disk.folders, folder).set(name, bytes)),
      remove: async (folder, name) =>
        erase(() => disk.folders.get(folder)?.delete(name)),
      removeFolder: async folder => erase(() => disk.folders.delete(folder)),
    },
    network: {
      serverUrl: phone.server.url,
      send: request =>
        run.isDead
          ? Promise.reject(new Error('The app is dead'))
          : phone.send(request),
    },
    connectivity: {
      watch(onChange) {
        onChange(phone.isOnline);
        return listen('signal', onChange);
      },
    },
    lifecycle: {watch: onChange => listen('foreground', onChange)},
    clock: {
      now: () => phone.now(),
      after: (delayMs, fire) =>
        phone.addTimer(delayMs, () => run.isDead || fire()),
    },
    crashes: {report: code => run.isDead || phone.crashReports.push(code)},
    camera: {sweep: async () => erase(() => disk.folders.delete('camera'))},
    location: {
      permission: async () => phone.locationPermission,
      requestPermission: async () => phone.locationPermission,
      currentFix: async () => phone.fix,
      track: async (_notice, onFix) => listen('fix', onFix),
      batteryPercent: async () => 80,
    },
  };
  // With no screens, nothing takes a photo, opens a link or draws a view.
  return device as Device;
}
