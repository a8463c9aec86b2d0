import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/src/constants/tokens';
import { ZERO, type Cents } from '@/src/domain/amounts/cents';
import type { AmountEntry } from '@/src/hooks/useAmountEntry';
import { useServices } from '@/src/hooks/useServices';
import { Figure, Label, Tag, toneOfChange } from '../core';

interface Props {
  entry: AmountEntry;
  previous: Cents | null;
}

/** What Save would store, beside the previous amount and the change; or why it cannot. */
export function AmountResult({ entry: { cents, problem }, previous }: Props): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const compared = cents !== null && previous !== null && cents !== previous;
  return (
    <View aria-live="polite" style={styles.line}>
      {cents === null ? (
        <Label kind="caption" tone={problem?.isError ? 'danger' : 'muted'}>
          {problem?.text}
        </Label>
      ) : (
        <View style={styles.part}>
          <Label tone="muted">=</Label>
          <Figure testID="amount-result" align="left" text={formats.amount(cents)} />
          {compared && cents * previous < ZERO && (
            <Tag
              tone="warning"
              text={t(cents < ZERO ? 'amount.nowNegative' : 'amount.nowPositive')}
            />
          )}
        </View>
      )}
      {previous !== null && (
        <View style={styles.part}>
          <Label kind="caption" tone="muted">
            {t('amount.previous', { amount: formats.amount(previous) })}
          </Label>
          {compared && (
            <Label kind="label" tone={toneOfChange(cents - previous)}>
              {formats.change(cents - previous)}
            </Label>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  part: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
