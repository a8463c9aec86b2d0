import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/src/constants/tokens';
import { weeksOf, type Instant } from '@/src/domain/time';
import { makeStyles } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';
import { Label, Touchable } from '../core';

/** A closed day cannot be picked, and a quiet one is only there to be read. */
export type DayState = 'closed' | 'quiet' | 'open' | 'marked' | 'chosen';

interface Props {
  month: Instant;
  /** Days are given as their noon. */
  stateOf: (day: Instant) => DayState;
  onPress: (day: Instant) => void;
}

export function MonthGrid({ month, stateOf, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { formats, ports } = useServices();
  const weeks = weeksOf(month, ports.locale.firstWeekday);

  function cell(day: Instant | null, column: number): ReactElement {
    if (day === null) return <View key={column} style={styles.cell} />;
    const state = stateOf(day);
    const number = (
      <Label
        kind="label"
        tone={state === 'quiet' ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={state === 'chosen' && styles.chosenText}
      >
        {dayjs(day).date()}
      </Label>
    );
    if (state === 'quiet') {
      return (
        <View key={column} aria-hidden style={styles.cell}>
          {number}
        </View>
      );
    }
    return (
      <Touchable
        key={column}
        role="radio"
        aria-checked={state === 'chosen'}
        aria-label={formats.date(day)}
        disabled={state === 'closed'}
        onPress={() => onPress(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.disc,
            state === 'marked' && styles.marked,
            state === 'chosen' && styles.chosen,
          ]}
        >
          {number}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={formats.date(month, 'month')}>
      <View aria-hidden style={styles.week}>
        {weeks[1]?.map((day) => (
          <Label key={day} kind="caption" tone="muted" style={styles.weekday}>
            {formats.date(Number(day), 'weekday')}
          </Label>
        ))}
      </View>
      {weeks.map((days, week) => (
        <View key={week} style={styles.week}>
          {days.map(cell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACE.xs, textAlign: 'center' },
  cell: { flex: 1, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  marked: { borderWidth: 1.5, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  chosen: { backgroundColor: colors.mint },
  chosenText: { color: colors.onMint },
}));
