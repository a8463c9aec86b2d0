import PaletteIcon from 'lucide-react-native/icons/palette';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, GroupedList } from '@/src/components/common';
import { MenuRow } from '@/src/components/core';
import { Page } from '@/src/components/layout';
import { TAB_SWATCHES } from '@/src/constants/colors';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { colorIndexOf } from '@/src/domain/book/lookup';
import type { Tab } from '@/src/domain/book/model';
import { useBook } from '@/src/hooks/useBook';
import { TabColorSheet } from '../components/TabColorSheet';

export function TabColorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tabs } = useBook().book;
  const [opened, open] = useState<Tab | null>(null);

  function row(tab: Tab): ReactElement {
    const { name, fill } = TAB_SWATCHES[colorIndexOf(tabs, tab.id) ?? 0] ?? TAB_SWATCHES[0];
    return (
      <MenuRow
        title={tab.name}
        hint={t(tab.colorIndex === null ? 'tabs.automatic' : `tabs.colors.${name}`)}
        onPress={() => open(tab)}
      >
        <View style={[styles.swatch, { backgroundColor: fill }]} />
      </MenuRow>
    );
  }

  return (
    <Page title={t('settings.colors')}>
      {tabs.length === 0 ? (
        <EmptyState icon={PaletteIcon} title={t('tabs.none')} hint={t('tabs.noneHint')} />
      ) : (
        <GroupedList groups={[{ title: t('settings.colorsHint'), rows: tabs }]} renderRow={row} />
      )}
      {opened && <TabColorSheet tab={opened} onClose={() => open(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 56, height: SPACE.xxl, borderRadius: RADIUS.pill },
});
