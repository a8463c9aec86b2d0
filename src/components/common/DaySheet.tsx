import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '@/src/constants/tokens';
import { dayEnd, type Instant } from '@/src/domain/time';
import { useServices } from '@/src/hooks/useServices';
import { Label, RoundButton } from '../core';
import { Sheet } from '../layout';
import { MonthGrid, type DayState } from './MonthGrid';

const STEPS = [
  { name: 'previousYear', icon: ChevronsLeft, months: -12 },
  { name: 'previousMonth', icon: ChevronLeft, months: -1 },
  { name: 'nextMonth', icon: ChevronRight, months: 1 },
  { name: 'nextYear', icon: ChevronsRight, months: 12 },
] as const;

interface Props {
  title: string;
  value: Instant;
  /** Given the noon of the day picked. */
  onPick: (day: Instant) => void;
  onClose: () => void;
}

/** Picks a day from 1970 to today. */
export function DaySheet({ title, value, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formats, ports } = useServices();
  const [now] = useState(() => ports.clock.now());
  const [month, setMonth] = useState(Math.min(value, now));
  const earliest = dayjs('1970-01-15').valueOf();

  function stateOf(day: Instant): DayState {
    if (day > dayEnd(now)) return 'closed';
    return dayjs(day).isSame(value, 'day') ? 'chosen' : 'open';
  }

  const steps = STEPS.map(({ name, icon, months }) => {
    const target = Math.max(earliest, Math.min(now, dayjs(month).add(months, 'month').valueOf()));
    return (
      <RoundButton
        key={name}
        look="bare"
        icon={icon}
        label={t(`common.picker.${name}`)}
        disabled={dayjs(target).isSame(month, 'month')}
        onPress={() => setMonth(target)}
      />
    );
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.steps}>
        {steps.slice(0, 2)}
        <Label kind="strong" aria-live="polite" style={styles.month}>
          {formats.date(month, 'month')}
        </Label>
        {steps.slice(2)}
      </View>
      <View style={styles.grid}>
        <MonthGrid month={month} stateOf={stateOf} onPress={onPick} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  month: { flex: 1, textAlign: 'center' },
  // Room for six weeks, so that the arrows stay put from month to month.
  grid: { minHeight: 6 * TARGET + SPACE.xl, paddingHorizontal: 6 },
});
