import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '@/src/constants/tokens';
import type { Cents } from '@/src/domain/amounts/cents';
import { isMixed, type Sum, type Valued } from '@/src/domain/amounts/sum';
import { useServices } from '@/src/hooks/useServices';
import { Figure, Label, toneOfAmount, toneOfChange, Split } from '../core';

interface Props {
  title: string;
  value: Valued | Sum;
  /** Small print under the title. Empty ones are left out. */
  notes?: readonly string[];
  change?: Cents | null;
  /** Stands under the amount, where there is no change. */
  aside?: ReactNode;
}

/** The content of a list row: words at the start, an amount at the end, and small print for both. */
export function AmountLines({
  title,
  value,
  notes = [],
  change = null,
  aside,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const mixed = 'subtotals' in value && isMixed(value);
  const note = [...notes, mixed && t('common.mixed')].filter(Boolean).join(' · ');
  const end =
    change === null ? (
      aside
    ) : (
      <Figure kind="caption" tone={toneOfChange(change)} text={formats.change(change)} />
    );

  return (
    <View style={styles.lines}>
      <Split
        end={
          <Figure
            tone={toneOfAmount(value.amount)}
            text={formats.amount(value.amount, value.currencySymbol)}
          />
        }
      >
        <Label>{title}</Label>
      </Split>
      {Boolean(note || end) && (
        <Split end={end}>
          <Label kind="caption" tone="muted">
            {note}
          </Label>
        </Split>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    minHeight: TARGET,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    userSelect: 'none',
  },
});
