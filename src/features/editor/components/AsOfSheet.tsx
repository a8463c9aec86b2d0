import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DaySheet } from '@/src/components/common';
import { ChoiceChips, Label, LinkRow, TickRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { SPACE } from '@/src/constants/tokens';
import { dayEnd, pastMonthEnds, type Instant } from '@/src/domain/time';
import { useServices } from '@/src/hooks/useServices';

export interface AsOf {
  asOf: Instant | null;
  onChange: (day: Instant | null) => void;
}

/** Now, a picked day, or one of a year's month ends, with which a new user fills in the past. */
export function AsOfSheet({
  asOf,
  onChange,
  onClose,
}: AsOf & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formats, ports } = useServices();
  const [now] = useState(() => ports.clock.now());
  const [picking, setPicking] = useState(false);
  const [lastEnd = now, ...earlierEnds] = pastMonthEnds(now, 12);

  function choose(day: Instant): void {
    onClose();
    onChange(dayEnd(day) < now ? day : null);
  }

  if (picking)
    return (
      <DaySheet title={t('editor.asOf')} value={asOf ?? now} onPick={choose} onClose={onClose} />
    );
  return (
    <Sheet title={t('editor.asOf')} onClose={onClose}>
      <TickRow title={t('editor.now')} checked={asOf === null} onPress={() => choose(now)} />
      <TickRow
        title={t('editor.lastMonthEnd')}
        hint={formats.date(lastEnd)}
        checked={asOf === lastEnd}
        onPress={() => choose(lastEnd)}
      />
      <View style={styles.earlier}>
        <Label>{t('editor.earlierMonthEnd')}</Label>
        <ChoiceChips
          title={t('editor.earlierMonthEnd')}
          values={earlierEnds}
          value={asOf ?? now}
          labelOf={(day) => formats.date(day, 'dayOfYear')}
          onChange={choose}
        />
      </View>
      <LinkRow title={t('editor.pickDate')} onPress={() => setPicking(true)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  earlier: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
