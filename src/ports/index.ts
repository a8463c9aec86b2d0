import type { AdBanner, Billing } from './billing';
import type { Files } from './files';
import type { HomeScreen } from './homeScreen';
import type { Biometrics, Hasher, SwitcherCover, Vault } from './lock';
import type { Repository } from './repository';
import type { Surface } from './surface';
import type {
  Clipboard,
  Clock,
  DeviceLocale,
  Haptics,
  KeyValueStore,
  Lifecycle,
  OnlineWatch,
} from './system';

/** All that an entry point hands to the app. */
export interface Ports {
  repository: Repository;
  preferenceStore: KeyValueStore;
  clock: Clock;
  newId: () => string;
  locale: DeviceLocale;
  lifecycle: Lifecycle;
  haptics: Haptics;
  clipboard: Clipboard;
  surface: Surface;
  vault: Vault;
  hasher: Hasher;
  biometrics: Biometrics;
  coverSwitcher: SwitcherCover;
  billing: Billing;
  AdBanner: AdBanner;
  watchOnline: OnlineWatch;
  files: Files;
  homeScreen: HomeScreen;
}
