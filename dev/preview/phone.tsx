import type {Root} from 'react-dom/client';
import type {Device} from '@core/device';
import {createApp} from '../../src/App';
import {readBackOffice} from './backOffice';
import {createBrowserDevice} from './device';
import {openConditions, type ConditionsStore} from './device/conditions';
import {dumpDisk, openDisk} from './device/disk';
import {Traffic} from './device/Traffic';
import './phone.css';

declare global {
  interface Window {
    /** For tests, and for someone at the browser's console. */
    phone: {
      device: Device;
      conditions: ConditionsStore;
      traffic: Traffic;
      /** Since the app last started. */
      openedLinks: string[];
      crashReports(): string[];
      rawStorage(): Promise<string>;
      loseKeychain(): void;
    };
  }
}

/** Two tabs would be two processes on one disk, so the newer one takes over. */
const claim = (phone: string) =>
  new Promise<void>(claimed => {
    navigator.locks
      .request(`phone/${phone}`, {steal: true}, () => {
        claimed();
        return new Promise(() => {});
      })
      .catch(() =>
        window.location.replace(`?${new URLSearchParams({phone, off: ''})}`),
      );
  });

export async function startPhone(name: string, root: Root) {
  await claim(name);
  // A new phone takes its time from the network.
  const {clockOffsetMs} = await readBackOffice();
  const conditions = openConditions(name, {clockOffsetMs});
  const disk = await openDisk(name);
  const openedLinks: string[] = [];
  const traffic = new Traffic();
  const device = await createBrowserDevice({
    disk,
    conditions,
    openedLinks,
    traffic,
  });

  window.phone = {
    device,
    conditions,
    traffic,
    openedLinks,
    crashReports: () =>
      disk.crashes.keys().flatMap((_, at) => disk.crashes.get(`${at}`) ?? []),
    rawStorage: () => dumpDisk(disk),
    loseKeychain: disk.keychain.clear,
  };

  const App = createApp(device);
  root.render(<App />);
}
