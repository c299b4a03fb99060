import type {Camera, Location} from './sensors';
import type {
  Ciphers,
  Files,
  Keychain,
  Preferences,
  SecureStores,
} from './storage';
import type {
  Clock,
  Connectivity,
  CrashReporter,
  Lifecycle,
  Links,
  Network,
} from './system';
import type {Views} from './views';

/** Everything that the app needs from a phone. An entry point hands it in. */
export interface Device {
  appVersion: string;
  /** The phone's own language, such as "es-CO". */
  locale: string;
  stores: SecureStores;
  preferences: Preferences;
  keychain: Keychain;
  ciphers: Ciphers;
  files: Files;
  network: Network;
  connectivity: Connectivity;
  clock: Clock;
  lifecycle: Lifecycle;
  links: Links;
  crashes: CrashReporter;
  location: Location;
  camera: Camera;
  views: Views;
}
