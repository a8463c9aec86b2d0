// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getUptimeAsync } from 'expo-device';
import { randomUUID } from 'react-native-quick-crypto';
import { createSqlRepository } from '@/src/data/repositories/sqlRepository';
import { createDeviceBilling } from '@/src/device/billing';
import { deviceBiometrics } from '@/src/device/biometrics';
import { deviceClipboard } from '@/src/device/clipboard';
import { deviceDatabaseFile } from '@/src/device/databaseFile';
import { deviceFiles } from '@/src/device/files';
import { deviceHaptics } from '@/src/device/haptics';
import { deviceHasher } from '@/src/device/hasher';
import { deviceHomeScreen } from '@/src/device/homeScreen';
import { deviceLifecycle } from '@/src/device/lifecycle';
import { readDeviceLocale } from '@/src/device/locale';
import { watchDeviceOnline } from '@/src/device/network';
import { createDeviceSurface } from '@/src/device/surface';
import { createSwitcherCover } from '@/src/device/switcherCover';
import { deviceVault } from '@/src/device/vault';
import { AdFreeBanner } from '@/src/features/purchase';
import { createApp } from '@/src/shell';

registerRootComponent(
  createApp({
    repository: createSqlRepository(deviceDatabaseFile),
    preferenceStore: AsyncStorage,
    clock: { now: Date.now, uptime: getUptimeAsync },
    newId: () => randomUUID(),
    locale: readDeviceLocale(),
    lifecycle: deviceLifecycle,
    haptics: deviceHaptics,
    clipboard: deviceClipboard,
    surface: createDeviceSurface(),
    vault: deviceVault,
    hasher: deviceHasher,
    biometrics: deviceBiometrics,
    coverSwitcher: createSwitcherCover(),
    billing: createDeviceBilling(),
    AdBanner: AdFreeBanner,
    watchOnline: watchDeviceOnline,
    files: deviceFiles,
    homeScreen: deviceHomeScreen,
  }),
);
