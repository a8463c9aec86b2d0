import type { Cents } from './cents';

export interface Valued {
  amount: Cents;
  currencySymbol: string;
}

/** A total. Over several symbols it carries none, and `subtotals` has one part for each. */
export interface Sum extends Valued {
  subtotals: Valued[];
}

/** `￥` and `¥` are one symbol. */
export function symbolKey(symbol: string): string {
  return symbol.normalize('NFKC');
}

/** Every total in the app comes from here. It converts no currency. */
export function sumOf(values: readonly Valued[]): Sum {
  const bySymbol = new Map<string, Cents>();
  let total = 0n;
  for (const { amount, currencySymbol } of values) {
    const key = bySymbol.has(currencySymbol) ? currencySymbol : symbolKey(currencySymbol);
    bySymbol.set(key, (bySymbol.get(key) ?? 0n) + amount);
    total += amount;
  }
  const symbols = [...bySymbol.keys()].filter((symbol) => symbol !== '');
  if (symbols.length <= 1)
    return { amount: total, currencySymbol: symbols[0] ?? '', subtotals: [] };
  const subtotals = Array.from(bySymbol, ([currencySymbol, amount]) => ({
    amount,
    currencySymbol,
  }));
  return { amount: total, currencySymbol: '', subtotals };
}

export function isMixed(sum: Sum): boolean {
  return sum.subtotals.length > 0;
}
