import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';
import { APP_ICONS, type AppIconName } from '@/src/constants/appIcons';
import type { HomeScreen, WidgetContent } from '@/src/ports/homeScreen';

export const widgetSnapshot = createStore<WidgetContent>(() => ({ lines: [], emptyText: '' }));

/** The panel shows the widget's snapshot, and the browser's tab shows the icon. */
export const browserHomeScreen: HomeScreen = {
  showInWidgets: async (content) => widgetSnapshot.setState(content),
  async setIcon(name) {
    const href = Asset.fromModule(APP_ICONS[(name ?? 'default') as AppIconName]).uri;
    document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href }));
  },
  iconChangeClosesApp: false,
};
