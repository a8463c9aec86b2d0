import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Drawing, type Outline } from '@/src/components/charts';
import { Card, Figure, Label, toneOfAmount } from '@/src/components/core';
import { SPACE } from '@/src/constants/tokens';
import type { Item, Timeline } from '@/src/domain/book/model';
import type { Instant } from '@/src/domain/time';
import { useHistoryRead } from '@/src/hooks/useHistoryRead';
import { useLook } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';
import { rangeOf, stepLine } from './stepLine';

const HEIGHT = 96;

/** An item's balance, above a small graph of how it got there. */
export function BalanceCard({ item, now }: { item: Item; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { formats } = useServices();
  const read = useHistoryRead(`timeline of ${item.id}`, (history) => history.timelines([item.id]));
  const timeline: Timeline = read?.[0] ?? {
    times: [item.recordedAt],
    amounts: [Number(item.amount)],
  };
  const [low, high] = rangeOf(timeline.amounts).map((cents) => formats.amount(BigInt(cents)));
  const end = Math.max(now, item.recordedAt);
  const words = { from: formats.date(timeline.times[0] ?? end), to: formats.date(end), low, high };

  function outlinesFor(width: number): Outline[] {
    const line = stepLine(timeline, end, { width, height: HEIGHT });
    return [
      { path: `${line}V${HEIGHT}H0Z`, color: colors.graph, opacity: 0.16 },
      { path: line, color: colors.graph, strokeWidth: 2 },
    ];
  }

  const ends = (start: string, finish: string): ReactElement => (
    <View style={styles.ends}>
      <Label kind="caption" tone="muted">
        {start}
      </Label>
      <Label kind="caption" tone="muted">
        {finish}
      </Label>
    </View>
  );

  return (
    <Card>
      <View>
        <Label kind="label" tone="muted">
          {item.name}
        </Label>
        <Figure
          kind="total"
          align="left"
          tone={toneOfAmount(item.amount)}
          text={formats.amount(item.amount, item.currencySymbol)}
        />
      </View>
      <View accessible role="img" aria-label={t('history.graph', words)} style={styles.graph}>
        {ends(`${t('history.low')} ${low}`, `${t('history.high')} ${high}`)}
        <Drawing height={HEIGHT} outlinesFor={outlinesFor} />
        {ends(words.from, words.to)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  graph: { gap: SPACE.xs },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
