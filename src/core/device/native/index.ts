import {Platform} from 'react-native';
import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {getVersion} from 'react-native-device-info';
import QuickCrypto from 'react-native-quick-crypto';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Device} from '..';
import {createCamera} from './camera';
import {createCiphers} from './ciphers';
import {clock} from './clock';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashes';
import {encodings} from './encodings';
import {createFiles} from './files';
import {GoogleMap} from './GoogleMap';
import {createKeychain} from './keychain';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {createLocation} from './location';
import {createNetwork} from './network';
import {createPreferences} from './preferences';
import {SignaturePad} from './SignaturePad';
import {createStores} from './stores';

interface Build {
  serverUrl: string;
  hasMapsKey: boolean;
}

export function createNativeDevice({serverUrl, hasMapsKey}: Build): Device {
  const crashes = createCrashReporter();
  const ciphers = createCiphers(QuickCrypto, QuickCrypto.Buffer, encodings);
  const preferences = createPreferences();

  return {
    appVersion: getVersion(),
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    stores: createStores(),
    preferences,
    keychain: createKeychain(preferences, crashes),
    ciphers,
    files: createFiles(ciphers),
    network: createNetwork(serverUrl, Platform.OS),
    connectivity: createConnectivity(serverUrl),
    clock,
    lifecycle,
    links,
    crashes,
    location: createLocation(),
    camera: createCamera(ciphers, crashes),
    views: {
      SafeArea: SafeAreaProvider,
      SignaturePad,
      // A Google map with no key crashes the app.
      Map: hasMapsKey ? GoogleMap : undefined,
      SheetTextInput: BottomSheetTextInput,
    },
  };
}
