import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SumBlock } from '@/src/components/common';
import { Label, Touchable } from '@/src/components/core';
import { TAB_SWATCHES } from '@/src/constants/colors';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { bareText } from '@/src/domain/amounts/display';
import { sumOf } from '@/src/domain/amounts/sum';
import type { Item } from '@/src/domain/book/model';
import { useCopy } from '@/src/hooks/useCopy';

const [SWATCH] = TAB_SWATCHES;

export function CombinedSum({ items }: { items: readonly Item[] }): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy();
  const sum = sumOf(items);
  return (
    <Touchable aria-live="polite" style={styles.card} onPress={() => copy(bareText(sum.amount))}>
      <Label kind="label" style={styles.label}>
        {items.length === 0 ? t('combine.none') : t('combine.picked', { count: items.length })}
      </Label>
      <SumBlock testID="combine-sum" sum={sum} swatch={SWATCH} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: SWATCH.fill,
  },
  label: { color: SWATCH.muted },
});
