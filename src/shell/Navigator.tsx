import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FaultBoundary } from '@/src/components/common';
import type { BarRoutes, StackRoutes } from '@/src/contexts/routes';
import { CombineScreen } from '@/src/features/combine';
import { ItemEditScreen } from '@/src/features/editor';
import { ExportScreen } from '@/src/features/export';
import { HelpScreen } from '@/src/features/help';
import { EntryEditScreen, ItemHistoryScreen } from '@/src/features/history';
import { WidgetsScreen } from '@/src/features/home-screen';
import { PasscodeScreen } from '@/src/features/lock';
import { UpdateLogScreen } from '@/src/features/log';
import { BalancesScreen } from '@/src/features/main';
import { PieScreen } from '@/src/features/pie';
import { RemoveAdsScreen } from '@/src/features/purchase';
import { PresetsScreen, SettingsHomeScreen } from '@/src/features/settings';
import { TabColorsScreen } from '@/src/features/tabs';
import { TrashScreen } from '@/src/features/trash';
import { YearlyHistoryScreen } from '@/src/features/yearly';
import { useLook } from '@/src/hooks/useLook';
import { BottomBar } from './BottomBar';

const Bar = createBottomTabNavigator<BarRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();
const NO_HEADER = { headerShown: false };

interface Guarded {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

function guarded({ children, navigation }: Guarded): ReactElement {
  return (
    <FaultBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </FaultBoundary>
  );
}

function BarScreens(): ReactElement {
  return (
    <Bar.Navigator
      screenOptions={NO_HEADER}
      screenLayout={guarded}
      tabBar={(props) => <BottomBar {...props} />}
    >
      <Bar.Screen name="Balances" getComponent={() => BalancesScreen} />
      <Bar.Screen name="Yearly" getComponent={() => YearlyHistoryScreen} />
      <Bar.Screen name="Pie" getComponent={() => PieScreen} />
      <Bar.Screen name="Log" getComponent={() => UpdateLogScreen} />
      <Bar.Screen name="Settings" getComponent={() => SettingsHomeScreen} />
    </Bar.Navigator>
  );
}

/** With `getComponent`, a screen's code does not run until it is first opened. */
export function Navigator(): ReactElement {
  const { background } = useLook().colors;
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guarded}>
        <Stack.Screen name="Bar" component={BarScreens} />
        <Stack.Screen name="ItemEdit" getComponent={() => ItemEditScreen} />
        <Stack.Screen name="ItemHistory" getComponent={() => ItemHistoryScreen} />
        <Stack.Screen name="EntryEdit" getComponent={() => EntryEditScreen} />
        <Stack.Screen name="Presets" getComponent={() => PresetsScreen} />
        <Stack.Screen name="TabColors" getComponent={() => TabColorsScreen} />
        <Stack.Screen name="Combine" getComponent={() => CombineScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="Trash" getComponent={() => TrashScreen} />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        <Stack.Screen name="Passcode" getComponent={() => PasscodeScreen} />
        <Stack.Screen name="RemoveAds" getComponent={() => RemoveAdsScreen} />
        <Stack.Screen name="Widgets" getComponent={() => WidgetsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
