// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'react-native-quick-crypto';
import { createSqlRepository } from '@/src/data/repositories/sqlRepository';
import { deviceClipboard } from '@/src/device/clipboard';
import { deviceDatabaseFile } from '@/src/device/databaseFile';
import { deviceHaptics } from '@/src/device/haptics';
import { deviceLifecycle } from '@/src/device/lifecycle';
import { readDeviceLocale } from '@/src/device/locale';
import { createDeviceSurface } from '@/src/device/surface';
import { createApp } from '@/src/shell';

registerRootComponent(
  createApp({
    repository: createSqlRepository(deviceDatabaseFile),
    preferenceStore: AsyncStorage,
    clock: Date,
    newId: () => randomUUID(),
    locale: readDeviceLocale(),
    lifecycle: deviceLifecycle,
    haptics: deviceHaptics,
    clipboard: deviceClipboard,
    surface: createDeviceSurface(),
  }),
);
