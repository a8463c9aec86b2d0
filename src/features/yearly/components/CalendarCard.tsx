import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthGrid } from '@/src/components/common';
import { Card, Label, SmallPrint } from '@/src/components/core';
import { SPACE } from '@/src/constants/tokens';
import { useServices } from '@/src/hooks/useServices';
import type { EntryCalendar } from '../hooks/useCalendar';

export function CalendarCard({ month, quiet, stateOf, toggleDay }: EntryCalendar): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  return (
    <Card style={styles.card}>
      <Label role="heading" aria-level={2} kind="heading" style={styles.words}>
        {formats.date(month, 'month')}
      </Label>
      <MonthGrid month={month} stateOf={stateOf} onPress={toggleDay} />
      {quiet && (
        <Label kind="caption" tone="muted" style={styles.words}>
          {t('yearly.noEntries')}
        </Label>
      )}
    </Card>
  );
}

export function CalendarHint(): ReactElement {
  return <SmallPrint text={useTranslation().t('yearly.calendarHint')} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.xs },
  words: { paddingHorizontal: SPACE.md },
});
