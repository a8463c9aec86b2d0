import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spokenActions } from '@/src/components/common';
import { Label, Touchable } from '@/src/components/core';
import { PILL, RADIUS, TARGET } from '@/src/constants/tokens';
import type { Tab } from '@/src/domain/book/model';
import { makeStyles } from '@/src/hooks/useLook';
import { useSwatch } from '@/src/hooks/useSwatch';

export interface TabChipEvents {
  open: (tabId: string) => void;
  edit: (tabId: string) => void;
  step: (tab: Tab, by: number) => void;
  measure: (tabId: string, width: number) => void;
}

interface Props {
  tab: Tab;
  colorIndex: number | null;
  selected: boolean;
  on: TabChipEvents;
}

export const TabChip = memo(function TabChip({
  tab,
  colorIndex,
  selected,
  on,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useTabChipStyles();
  const swatch = useSwatch(colorIndex);
  return (
    <Touchable
      testID="tab"
      role="tab"
      aria-selected={selected}
      onPress={() => on.open(tab.id)}
      onLayout={({ nativeEvent }) => on.measure(tab.id, nativeEvent.layout.width)}
      style={styles.target}
      {...spokenActions(
        [t('main.editTab'), () => on.edit(tab.id)],
        [t('main.moveEarlier'), () => on.step(tab, -1)],
        [t('main.moveLater'), () => on.step(tab, 1)],
      )}
    >
      <View style={[styles.pill, selected && { backgroundColor: swatch.fill }]}>
        <View style={[styles.dot, { backgroundColor: selected ? swatch.text : swatch.fill }]} />
        <Label
          kind="label"
          numberOfLines={1}
          style={[styles.name, selected && { color: swatch.text }]}
        >
          {tab.name}
        </Label>
      </View>
    </Touchable>
  );
});

export const useTabChipStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, justifyContent: 'center', paddingRight: 6 },
  pill: {
    ...PILL,
    maxWidth: 184,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
}));
