import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SumBlock } from '@/src/components/common';
import { Card, Label } from '@/src/components/core';
import { useServices } from '@/src/hooks/useServices';
import { MonthGraph, type MonthChoice } from './MonthGraph';

/** The chosen month's total and changes, above the graph. */
export function MonthCard(choice: MonthChoice): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const { months, chosen } = choice;
  // A change that does not apply keeps its line, so that the bars stay under the finger.
  const facts = (['onMonth', 'onYear'] as const).map((name) => ({
    name: t(`yearly.${name}`),
    figures: [chosen[name] === null ? '—' : formats.change(chosen[name])],
  }));
  return (
    <Card>
      <View accessible aria-live="polite">
        <Label kind="label" tone="muted">
          {t(chosen === months.at(-1) ? 'yearly.soFar' : 'yearly.monthEnd', {
            month: formats.date(chosen.month, 'month'),
          })}
        </Label>
        <SumBlock testID="month-total" sum={chosen.sum} facts={facts} />
      </View>
      <MonthGraph {...choice} />
    </Card>
  );
}
