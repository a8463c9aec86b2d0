import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Aridaka',
  slug: 'aridaka',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/pine.png',
  ios: { bundleIdentifier: 'app.aridaka', supportsTablet: true },
  android: { package: 'app.aridaka', allowBackup: false },
  extra: { adFreeProductId: 'app.aridaka.adfree' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      { image: './assets/icons/pine.png', imageWidth: 200, backgroundColor: '#1D6049' },
    ],
  ],
};

export default config;
