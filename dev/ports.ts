import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceClipboard } from '@/src/device/clipboard';
import { deviceLifecycle } from '@/src/device/lifecycle';
import { watchDeviceOnline } from '@/src/device/network';
import type { Ports } from '@/src/ports';
import { createBrowserBilling } from './stand-ins/billing';
import { browserFiles } from './stand-ins/files';
import { browserHomeScreen } from './stand-ins/homeScreen';
import { readBrowserLocale } from './stand-ins/locale';
import { browserHasher, browserVault, scriptedBiometrics } from './stand-ins/lock';
import { createStorage } from './stand-ins/storage';
import { createBrowserSurface } from './stand-ins/surface';
import { SwitchedBanner } from './stand-ins/SwitchedBanner';
import { switches } from './switches';

/** The phone's own adapters where a browser can run them, and stand-ins for the rest. */
export function createBrowserPorts(): Ports {
  return {
    repository: createStorage(switches.getState()),
    preferenceStore: AsyncStorage,
    clock: {
      now: () => Date.now(),
      uptime: async () => performance.timeOrigin + performance.now(),
    },
    newId: () => crypto.randomUUID(),
    locale: readBrowserLocale(),
    lifecycle: deviceLifecycle,
    haptics: { play: () => undefined },
    clipboard: deviceClipboard,
    surface: createBrowserSurface(),
    vault: browserVault,
    hasher: browserHasher,
    biometrics: scriptedBiometrics,
    coverSwitcher: async () => undefined,
    billing: createBrowserBilling(),
    AdBanner: SwitchedBanner,
    watchOnline: watchDeviceOnline,
    files: browserFiles,
    homeScreen: browserHomeScreen,
  };
}
