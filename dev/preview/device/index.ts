import {TextInput} from 'react-native';
import type {Device} from '@core/device';
import {version} from '../../../package.json';
import {StreetMap} from '../map/StreetMap';
import {createCamera} from './camera';
import {ciphers} from './ciphers';
import {createClock} from './clock';
import {watchCondition, type ConditionsStore} from './conditions';
import type {Disk} from './disk';
import {createLinks} from './links';
import {createLocation} from './location';
import {createNetwork} from './network';
import {SafeArea} from './SafeArea';
import {SignaturePad} from './SignaturePad';
import {createStorage} from './storage';
import type {Traffic} from './Traffic';

interface Parts {
  disk: Disk;
  conditions: ConditionsStore;
  openedLinks: string[];
  traffic: Traffic;
}

export async function createBrowserDevice({
  disk,
  conditions,
  openedLinks,
  traffic,
}: Parts): Promise<Device> {
  const clock = createClock(conditions);
  const connectivity = watchCondition(
    conditions,
    ['online', 'offline'],
    ({hasSignal}) => hasSignal && navigator.onLine,
  );
  const network = createNetwork(connectivity, disk);
  return {
    appVersion: version,
    locale: navigator.language,
    ...(await createStorage(disk, conditions)),
    ciphers,
    network: {
      ...network,
      send: request => traffic.carry(() => network.send(request)),
    },
    connectivity,
    clock,
    lifecycle: watchCondition(
      conditions,
      ['visibilitychange'],
      ({isInForeground}) => isInForeground && !document.hidden,
    ),
    links: createLinks(conditions, openedLinks),
    crashes: {
      report(code, thrown) {
        disk.crashes.set(String(disk.crashes.keys().length), code);
        // As if uncaught, so that it fails a browser test.
        if (thrown) {
          window.reportError(thrown);
        }
      },
    },
    location: createLocation(conditions, clock),
    camera: createCamera(conditions),
    views: {SafeArea, SignaturePad, Map: StreetMap, SheetTextInput: TextInput},
  };
}
