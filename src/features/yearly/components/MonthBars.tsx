import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { barPath, Drawing, type Outline } from '@/src/components/charts';
import { Label, Touchable } from '@/src/components/core';
import { ZERO } from '@/src/domain/amounts/cents';
import { placeIn, type Axis } from '@/src/domain/amounts/scale';
import type { MonthTotal } from '@/src/domain/book/monthEnds';
import type { Instant } from '@/src/domain/time';
import { makeStyles, useLook } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';

/** The outermost lines lie `margin` inside the height, and the labels take `labels` under it. */
export const PLOT = { height: 172, margin: 8, labels: 36 };

const WIDEST_BAR = 36;
/** From this width, a slot has room for "Sep" and "2026". */
const ROOMY_SLOT = 36;

interface Props {
  months: readonly MonthTotal[];
  chosen: MonthTotal;
  onChoose: (month: Instant) => void;
  axis: Axis;
  /** The width of one month. */
  slot: number;
}

/** A stretch of the graph: one canvas, over a button and a label for each month. */
export function MonthBars({ months, chosen, onChoose, axis, slot }: Props): ReactElement {
  const { colors } = useLook();
  const styles = useStyles();
  const { formats } = useServices();
  const roomy = slot >= ROOMY_SLOT;

  function outlinesFor(width: number): Outline[] {
    const yOf = (amount: bigint): number =>
      PLOT.margin + (1 - placeIn(axis, amount)) * (PLOT.height - 2 * PLOT.margin);
    const barWidth = Math.min(WIDEST_BAR, Math.round(slot * 0.62));
    const lines = axis.ticks.map((tick) => ({
      path: `M0 ${Math.round(yOf(tick)) + 0.5}H${width}`,
      color: tick === ZERO ? colors.outline : colors.line,
      strokeWidth: 1,
    }));
    const bars = months.map(({ sum: { amount } }, index) => {
      const height = amount === ZERO ? 0 : Math.max(2, Math.abs(yOf(amount) - yOf(ZERO)));
      const y = yOf(ZERO) + (amount < ZERO ? 1 : -height);
      return {
        path: barPath({ x: index * slot + (slot - barWidth) / 2, y, width: barWidth, height }, 4),
        color: amount < ZERO ? colors.graphNegative : colors.graph,
      };
    });
    return [...lines, ...bars];
  }

  return (
    <View style={styles.stretch}>
      {months.map((total) => {
        const { month, sum } = total;
        const tone = total === chosen ? 'text' : 'muted';
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={total === chosen}
            aria-label={`${formats.date(month, 'month')}: ${formats.amount(sum.amount, sum.currencySymbol)}`}
            onPress={() => onChoose(month)}
            style={[styles.slot, { width: slot }, total === chosen && styles.chosen]}
          >
            <Label kind="micro" tone={tone} allowFontScaling={false}>
              {roomy ? formats.date(month, 'monthOfYear') : formats.monthInitial(month)}
            </Label>
            {dayjs(month).month() === 0 && (
              <Label kind="micro" allowFontScaling={false}>
                {dayjs(month).format(roomy ? 'YYYY' : '’YY')}
              </Label>
            )}
          </Touchable>
        );
      })}
      <View style={styles.canvas}>
        <Drawing height={PLOT.height} outlinesFor={outlinesFor} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stretch: { height: PLOT.height + PLOT.labels, flexDirection: 'row' },
  slot: { alignItems: 'center', paddingTop: PLOT.height - 2, borderRadius: 8 },
  chosen: { backgroundColor: colors.sunken },
  canvas: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
}));
