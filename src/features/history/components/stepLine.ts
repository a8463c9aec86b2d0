import type { Timeline } from '@/src/domain/book/model';
import type { Instant } from '@/src/domain/time';

const MARGIN = 8;
/** The latest balance keeps this much of the width, even if it was saved a moment ago. */
const TAIL = 16;

export function rangeOf(values: readonly number[]): [number, number] {
  return [
    values.reduce((a, b) => Math.min(a, b), values[0] ?? 0),
    values.reduce((a, b) => Math.max(a, b), values[0] ?? 0),
  ];
}

/** A path that holds each balance until the next. Steps within one point of width are merged. */
export function stepLine(
  { times, amounts }: Timeline,
  end: Instant,
  { width, height }: { width: number; height: number },
): string {
  const [low, high] = rangeOf(amounts);
  const start = times[0] ?? end;
  const yOf = (amount: number): number =>
    high === low ? height / 2 : MARGIN + ((high - amount) / (high - low)) * (height - 2 * MARGIN);

  const columns = new Map<number, number[]>();
  times.forEach((time, index) => {
    const x =
      index === 0
        ? 0
        : TAIL + Math.round(((time - start) / (end - start || 1)) * (width - 2 * TAIL));
    if (!columns.has(x)) columns.set(x, []);
    columns.get(x)?.push(yOf(amounts[index] ?? 0));
  });
  const steps = Array.from(columns, ([x, ys]) => `H${x}V${[...rangeOf(ys), ys.at(-1)].join('V')}`);
  return `M0 ${yOf(amounts[0] ?? 0)}${steps.join('')}H${width}`;
}
