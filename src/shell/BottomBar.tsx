import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label, Touchable } from '@/src/components/core';
import { COLUMN_WIDTH, RADIUS, SPACE } from '@/src/constants/tokens';
import type { BarRoutes } from '@/src/contexts/routes';
import { useSetting } from '@/src/hooks/useBook';
import { makeStyles } from '@/src/hooks/useLook';

const ICONS = {
  Balances: Wallet,
  Yearly: ChartColumn,
  Pie: ChartPie,
  Log: ScrollText,
  Settings: SettingsIcon,
};

export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showIcons = useSetting('showMenuIcons');
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof BarRoutes;
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={selected}
              testID={name === 'Settings' ? 'open-settings' : undefined}
              onPress={() => navigation.navigate(name)}
              style={[styles.button, selected && !showIcons && styles.selected]}
            >
              {showIcons && (
                <View style={[styles.pill, selected && styles.selected]}>
                  <Glyph icon={ICONS[name]} tone={tone} />
                </View>
              )}
              <Label kind="micro" tone={tone} maxFontSizeMultiplier={1}>
                {t(`shell.bar.${name}`)}
              </Label>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  row: { width: '100%', maxWidth: COLUMN_WIDTH, flexDirection: 'row', padding: SPACE.xs },
  button: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.field,
  },
  pill: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.field },
  selected: { backgroundColor: colors.accentSoft },
}));
