import { setAlternateAppIcon, type AlternateAppIcons } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { requireAndroidWidget } from '@/modules/balances-widget';
import type { HomeScreen } from '@/src/ports/homeScreen';
import { iosWidget } from './iosWidget';

export const deviceHomeScreen: HomeScreen = {
  showInWidgets: async (content) =>
    Platform.OS === 'ios'
      ? iosWidget.updateSnapshot(content)
      : requireAndroidWidget().show(JSON.stringify(content)),
  async setIcon(name) {
    await setAlternateAppIcon(name as AlternateAppIcons | null);
  },
  iconChangeClosesApp: Platform.OS === 'android',
};
