import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ID = 'app.aridaka';
/** Both stores need a higher one with each upload. */
const BUILD = 1;
const FACE_ID = {
  en: 'Face ID unlocks Aridaka, and lets you reset a forgotten passcode.',
  ja: 'Aridakaのロック解除と、忘れたパスコードの再設定にFace IDを使います。',
};

function icon(
  file: string,
  backgroundColor: string,
): { ios: string; android: Record<string, string> } {
  const foregroundImage = `./assets/icons/${file}-foreground.png`;
  const monochromeImage = './assets/icons/monochrome.png';
  return {
    ios: `./assets/icons/${file}.png`,
    android: { foregroundImage, monochromeImage, backgroundColor },
  };
}

const PINE = icon('pine', '#1D6049');

/** Apple's codes for why the app and its libraries use each kind of call. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  SystemBootTime: ['35F9.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Aridaka',
  slug: 'aridaka',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: PINE.ios,
  locales: {
    en: { ios: { NSFaceIDUsageDescription: FACE_ID.en } },
    ja: { ios: { NSFaceIDUsageDescription: FACE_ID.ja } },
  },
  ios: {
    bundleIdentifier: ID,
    buildNumber: String(BUILD),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([kind, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${kind}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: ID,
    versionCode: BUILD,
    adaptiveIcon: PINE.android,
    // Android's own backup would bring the database back without its lock.
    allowBackup: false,
    // Expo's template and libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  extra: { adFreeProductId: `${ID}.adfree` },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: PINE.android.foregroundImage,
        imageWidth: 240,
        backgroundColor: PINE.android.backgroundColor,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID.en }],
    [
      'expo-alternate-app-icons',
      [
        { name: 'Paper', ...icon('paper', '#F0ECE4') },
        { name: 'Night', ...icon('night', '#14141A') },
        { name: 'Sunrise', ...icon('sunrise', '#C8503C') },
      ],
    ],
    'react-native-quick-crypto',
    './plugins/withoutWidgetExtras',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${ID}.widgets`,
        groupIdentifier: `group.${ID}`,
        widgets: [
          {
            name: 'Balances',
            displayName: 'Aridaka',
            description: 'Up to three balances of your choice.',
            supportedFamilies: ['systemSmall', 'systemMedium'],
          },
        ],
      },
    ],
  ],
};

export default config;
