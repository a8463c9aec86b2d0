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
