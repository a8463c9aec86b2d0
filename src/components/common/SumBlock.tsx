import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Swatch } from '@/src/constants/colors';
import { SPACE } from '@/src/constants/tokens';
import { isMixed, type Sum } from '@/src/domain/amounts/sum';
import { useServices } from '@/src/hooks/useServices';
import { useSwatch } from '@/src/hooks/useSwatch';
import type { Formats } from '@/src/services/formats';
import { Figure, Label } from '../core';

export interface SumFact {
  name: string;
  figures: string[];
}

interface Props {
  sum: Sum;
  /** Small print after the subtotals. */
  facts?: readonly SumFact[];
  swatch?: Swatch;
  write?: Formats['amount'];
  testID?: string;
}

/** A sum in large figures. Over several symbols it says so, and gives a subtotal for each. */
export function SumBlock({ sum, facts = [], swatch, write, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const plain = useSwatch(null);
  const { text, muted } = swatch ?? plain;
  const [figure = '', ...subtotals] = [sum, ...sum.subtotals].map((part) =>
    (write ?? formats.amount)(part.amount, part.currencySymbol),
  );
  const mixed = isMixed(sum) ? [{ name: t('common.mixed'), figures: subtotals }] : [];

  return (
    <>
      <Figure testID={testID} kind="total" align="left" text={figure} style={{ color: text }} />
      <View style={styles.facts}>
        {[...mixed, ...facts].map(({ name, figures }) => (
          <View key={name} style={styles.fact}>
            <Label kind="caption" style={{ color: muted }}>
              {name}
            </Label>
            {figures.map((each, index) => (
              <Label key={index} kind="label" style={{ color: text }}>
                {index < figures.length - 1 ? `${each}  ·` : each}
              </Label>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  fact: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
