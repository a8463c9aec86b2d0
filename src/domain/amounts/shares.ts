import { compareCents } from './cents';
import { sumOf, type Valued } from './sum';

export interface Slice<Part> {
  /** More than one for the slice that gathers the thin ones. */
  parts: Part[];
  /** Tenths of a percent. Those of a pie add up to 1000. */
  permille: number;
}

export interface Shares<Part> {
  /** Largest first, with the gathered slice last. */
  slices: Slice<Part>[];
  negative: Part[];
}

/** A part of less than one in this many is too thin to see. */
const THINNEST = 100n;

/** Cuts a pie of the positive parts. Those of zero are in neither list. */
export function sharesOf<Part extends Valued>(parts: readonly Part[]): Shares<Part> {
  const ranked = [...parts].sort((a, b) => compareCents(b.amount, a.amount));
  const positive = ranked.filter(({ amount }) => amount > 0n);
  const whole = sumOf(positive).amount;
  const wide = positive.filter(({ amount }) => amount * THINNEST >= whole);
  const cuts = [...wide.map((part) => [part]), positive.slice(wide.length)]
    .filter((cut) => cut.length > 0)
    .map((cut) => {
      const scaled = sumOf(cut).amount * 1000n;
      return { parts: cut, floor: Number(scaled / whole), rest: scaled % whole };
    });

  // What rounding down left over goes to the slices that lost most by it.
  const spare = cuts.reduce((left, { floor }) => left - floor, 1000);
  const raised = [...cuts].sort((a, b) => compareCents(b.rest, a.rest)).slice(0, spare);
  return {
    slices: cuts.map((cut) => ({
      parts: cut.parts,
      permille: cut.floor + Number(raised.includes(cut)),
    })),
    negative: ranked.filter(({ amount }) => amount < 0n).reverse(),
  };
}
