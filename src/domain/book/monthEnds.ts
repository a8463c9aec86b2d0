import dayjs from 'dayjs';
import type { Cents } from '../amounts/cents';
import { sumOf, type Sum, type Valued } from '../amounts/sum';
import type { Instant } from '../time';
import type { Timeline } from './model';
import type { Settings } from './settings';

export interface MonthTotal {
  /** The month's first instant. */
  month: Instant;
  sum: Sum;
  /** Against the month before, and the same month a year before. Null if nothing had a balance. */
  onMonth: Cents | null;
  onYear: Cents | null;
}

type ItemTimeline = Timeline & Pick<Valued, 'currencySymbol'>;

/** The first instant of each month from that of `from` to that of `now`. */
function monthStarts(from: Instant, now: Instant): Instant[] {
  const starts = [];
  for (let month = dayjs(from).startOf('month'); !month.isAfter(now);) {
    starts.push(month.valueOf());
    month = month.add(1, 'month').startOf('month');
  }
  return starts;
}

/** For each month, how much each symbol's balances moved in it. */
function movesByMonth(
  timelines: readonly ItemTimeline[],
  starts: readonly Instant[],
): Map<string, Cents>[] {
  const moves = starts.map(() => new Map<string, Cents>());
  for (const { times, amounts, currencySymbol } of timelines) {
    let month = 0;
    times.forEach((time, index) => {
      // The current month has no end, so it also takes what a wrong clock left in the future.
      while (time >= (starts[month + 1] ?? Infinity)) month += 1;
      const move = BigInt((amounts[index] ?? 0) - (index > 0 ? (amounts[index - 1] ?? 0) : 0));
      moves[month]?.set(currencySymbol, (moves[month]?.get(currencySymbol) ?? 0n) + move);
    });
  }
  return moves;
}

/** The month-end totals of a period, oldest first. The last is today's total. */
export function monthTotals(
  timelines: readonly ItemTimeline[],
  period: Settings['historyPeriodMonths'],
  now: Instant,
): MonthTotal[] {
  const periodStart =
    period === 'auto'
      ? now
      : dayjs(now)
          .subtract(period - 1, 'month')
          .valueOf();
  const earliest = timelines.reduce((at, { times }) => Math.min(at, times[0] ?? at), periodStart);
  const starts = monthStarts(earliest, now);

  const balances = new Map<string, Cents>();
  const sums = movesByMonth(timelines, starts).map((moves) => {
    for (const [symbol, move] of moves) balances.set(symbol, (balances.get(symbol) ?? 0n) + move);
    const parts = Array.from(balances, ([currencySymbol, amount]) => ({ currencySymbol, amount }));
    return parts.length === 0 ? null : sumOf(parts);
  });

  return starts
    .map((month, index) => {
      const sum = sums[index] ?? sumOf([]);
      const since = (earlier?: Sum | null): Cents | null =>
        earlier ? sum.amount - earlier.amount : null;
      return { month, sum, onMonth: since(sums[index - 1]), onYear: since(sums[index - 12]) };
    })
    .slice(period === 'auto' ? 0 : -period);
}
