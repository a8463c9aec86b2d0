import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { ServicesContext } from '@/src/contexts/services';
import type { Ports } from '@/src/ports';
import { createServices, startServices } from '@/src/services';
import { LookProvider } from './LookProvider';
import { Started } from './Started';

/** Starts reading the stored data at once, and returns the root component. */
export function createApp(ports: Ports): () => ReactElement {
  const services = createServices(ports);
  const useStarted = create(() => false);
  // Without its fonts the app is still usable, so their failure does not stop it.
  void Promise.allSettled([startServices(services), ports.surface.loadFonts()]).then(() =>
    useStarted.setState(true),
  );

  return function Aridaka(): ReactElement {
    const started = useStarted();
    useEffect(() => {
      if (started) ports.surface.hideSplash();
    }, [started]);
    return (
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="auto" />
              <LookProvider>{started && <Started />}</LookProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    );
  };
}
