import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { BackHandler } from 'react-native';
import { FONT_FILES } from '@/src/constants/fonts';
import type { Surface } from '@/src/ports/surface';

export function createDeviceSurface(): Surface {
  void preventAutoHideAsync();
  return {
    loadFonts: () => loadAsync(FONT_FILES),
    hideSplash: hide,
    // Skia is linked into the app.
    loadSkia: () => Promise.resolve(),
    // An active gesture handler already cancels scrolling and taps.
    claimTouch: () => () => undefined,
    leaveApp: () => BackHandler.exitApp(),
    onBack(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
