import type { Cents } from './cents';

/** The range that a graph spans. It always holds zero. */
export interface Extent {
  low: Cents;
  high: Cents;
}

export function extentOf(amounts: readonly Cents[]): Extent {
  return {
    low: amounts.reduce((low, amount) => (amount < low ? amount : low), 0n),
    high: amounts.reduce((high, amount) => (amount > high ? amount : high), 0n),
  };
}

/** Where an amount lies in an extent, from 0 to 1. It is for drawing, and is not exact. */
export function placeIn({ low, high }: Extent, amount: Cents): number {
  return high === low ? 0 : Number(amount - low) / Number(high - low);
}

/** An extent widened to round figures, with the amounts to label from lowest to highest. */
export interface Axis extends Extent {
  ticks: Cents[];
}

/** The least of 1, 2, 5, 10, 20… whole units that covers the span in four steps. */
function roundStep(span: Cents): Cents {
  for (let power = 100n; ; power *= 10n) {
    const step = [power, 2n * power, 5n * power].find((each) => 4n * each >= span);
    if (step !== undefined) return step;
  }
}

export function axisOf(extent: Extent): Axis {
  const step = roundStep(extent.high - extent.low);
  const stepsTo = (size: Cents): bigint => (size + step - 1n) / step;
  const below = stepsTo(-extent.low);
  const above = extent.high === extent.low ? 1n : stepsTo(extent.high);
  return {
    low: -below * step,
    high: above * step,
    ticks: Array.from({ length: Number(below + above) + 1 }, (_, n) => (BigInt(n) - below) * step),
  };
}
