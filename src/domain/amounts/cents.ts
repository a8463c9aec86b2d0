import { MAX_CENTS } from '@/src/constants/limits';

/** Hundredths of a currency unit. An amount never passes through a binary fraction. */
export type Cents = bigint;

/** For components and hooks, which React Compiler skips if they hold a bigint literal. */
export const ZERO: Cents = 0n;

export function magnitude(value: bigint): bigint {
  return value < 0n ? -value : value;
}

export function fitsAnItem(cents: Cents): boolean {
  return magnitude(cents) <= MAX_CENTS;
}

/** Rounds half away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const size = (2n * magnitude(dividend) + magnitude(divisor)) / (2n * magnitude(divisor));
  return dividend < 0n !== divisor < 0n ? -size : size;
}

export function compareCents(a: Cents, b: Cents): number {
  return Number(a > b) - Number(a < b);
}
