import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Label } from '@/src/components/core';
import { SPACE } from '@/src/constants/tokens';
import { axisOf, extentOf } from '@/src/domain/amounts/scale';
import type { MonthTotal } from '@/src/domain/book/monthEnds';
import type { Instant } from '@/src/domain/time';
import { useServices } from '@/src/hooks/useServices';
import { useWidth } from '@/src/hooks/useWidth';
import { MonthBars, PLOT } from './MonthBars';

export interface MonthChoice {
  months: readonly MonthTotal[];
  chosen: MonthTotal;
  onChoose: (month: Instant) => void;
}

const NARROWEST_SLOT = 24;
/** One canvas for a long period would be wider than a phone's graphics can hold. */
const MONTHS_PER_CANVAS = 24;

/** Bars on a labelled axis. The list is inverted, so that it opens on the latest months. */
export function MonthGraph({ months, chosen, onChoose }: MonthChoice): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const [room, measuring] = useWidth();
  const axis = axisOf(extentOf(months.map(({ sum }) => sum.amount)));
  const slot = room / Math.min(months.length, Math.floor(room / NARROWEST_SLOT));
  const stretches = Array.from(
    { length: Math.ceil(months.length / MONTHS_PER_CANVAS) },
    (_, back) =>
      months.slice(0, months.length - back * MONTHS_PER_CANVAS).slice(-MONTHS_PER_CANVAS),
  );

  return (
    <View style={styles.graph}>
      <View aria-hidden style={styles.axis}>
        {axis.ticks.map((tick) => (
          <Label key={tick} kind="micro" tone="muted" allowFontScaling={false} style={styles.tick}>
            {formats.short(tick)}
          </Label>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('yearly.graph')} style={styles.plot} {...measuring}>
        <FlatList
          horizontal
          inverted
          data={room > 0 ? stretches : []}
          getItemLayout={(_, index) => ({
            index,
            offset: index * MONTHS_PER_CANVAS * slot,
            length: (stretches[index]?.length ?? 0) * slot,
          })}
          initialNumToRender={1}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <MonthBars months={item} chosen={chosen} onChoose={onChoose} axis={axis} slot={slot} />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { height: PLOT.height + PLOT.labels, flexDirection: 'row', gap: SPACE.xs },
  axis: { height: PLOT.height, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  tick: { lineHeight: 2 * PLOT.margin, textAlign: 'right' },
  plot: { flex: 1 },
});
