import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph, TickRow, Touchable } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { TAB_SWATCHES } from '@/src/constants/colors';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { editTab } from '@/src/domain/actions/tabs';
import type { Tab } from '@/src/domain/book/model';
import { useAction } from '@/src/hooks/useAction';

export function TabColorSheet({ tab, onClose }: { tab: Tab; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const act = useAction();

  function pick(colorIndex: number | null): void {
    onClose();
    void act(editTab, tab.id, { colorIndex });
  }

  return (
    <Sheet title={tab.name} onClose={onClose}>
      <View role="radiogroup" aria-label={t('tabs.recolor')}>
        <View style={styles.swatches}>
          {TAB_SWATCHES.map(({ name, fill, text }, index) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`tabs.colors.${name}`)}
              aria-checked={index === tab.colorIndex}
              onPress={() => pick(index)}
              style={[styles.swatch, { backgroundColor: fill }]}
            >
              {index === tab.colorIndex && <Glyph icon={Check} color={text} />}
            </Touchable>
          ))}
        </View>
        <TickRow
          title={t('tabs.automatic')}
          hint={t('tabs.automaticHint')}
          checked={tab.colorIndex === null}
          onPress={() => pick(null)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  swatch: {
    flexGrow: 1,
    width: '17%',
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
