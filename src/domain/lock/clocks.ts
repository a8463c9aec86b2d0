import type { Instant } from '../time';

const BLOCK_MS = 30_000;

/** The user can set the clock, and the uptime stands still in deep sleep, so both are read. */
export interface Reading {
  clock: Instant;
  uptime: number;
}

/** A period ends when either reading says that it has passed, or has run backwards. */
export function isWithin(period: number, start: Reading | null, now: Reading): boolean {
  return (
    start !== null &&
    [now.clock - start.clock, now.uptime - start.uptime].every((gone) => gone >= 0 && gone < period)
  );
}

/** What is left of a block. A clock that was set back does not lengthen it. */
export function blockLeft(start: Reading | null, now: Reading): number {
  if (start === null) return 0;
  const restarted = now.uptime < start.uptime;
  const awake = restarted ? now.uptime : now.uptime - start.uptime;
  return Math.max(0, BLOCK_MS - Math.max(awake, now.clock - start.clock));
}
