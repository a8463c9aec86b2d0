import { useState } from 'react';
import { sumOf, symbolKey } from '@/src/domain/amounts/sum';
import { liveItems } from '@/src/domain/book/lookup';
import type { Book, Item, Timeline } from '@/src/domain/book/model';
import { monthTotals, type MonthTotal } from '@/src/domain/book/monthEnds';
import { countedItems } from '@/src/domain/book/totals';
import type { Instant } from '@/src/domain/time';
import { useTabChoice, type TabChoice } from '@/src/features/tabs';
import { useBook } from '@/src/hooks/useBook';
import { useHistoryRead } from '@/src/hooks/useHistoryRead';

export interface Yearly {
  empty: boolean;
  noneCounted: boolean;
  tab: TabChoice;
  /** Empty unless the symbols are mixed. */
  symbols: string[];
  symbol: string | null;
  chooseSymbol: (symbol: string | null) => void;
  /** Oldest first. */
  months: MonthTotal[];
  /** Undefined until the history is read. */
  chosen: MonthTotal | undefined;
  chooseMonth: (month: Instant) => void;
}

/** Every item's timeline is read at once, so that another tab or symbol shows without a wait. */
function useMonthTotals(book: Book, items: readonly Item[], now: Instant): MonthTotal[] {
  const timelines = useHistoryRead('all timelines', async (history) => {
    const ids = liveItems(book).map((item) => item.id);
    const read = await history.timelines(ids);
    return new Map<string, Timeline | undefined>(ids.map((id, index) => [id, read[index]]));
  });
  if (!timelines) return [];
  const ofItems = items.flatMap(({ id, currencySymbol }) => {
    const timeline = timelines.get(id);
    return timeline ? [{ ...timeline, currencySymbol }] : [];
  });
  return monthTotals(ofItems, book.settings.historyPeriodMonths, now);
}

export function useYearly(): Yearly {
  const { book, now } = useBook();
  const tab = useTabChoice(book);
  const [wantedSymbol, chooseSymbol] = useState<string | null>(null);
  const [wantedMonth, chooseMonth] = useState<Instant | null>(null);
  const counted = countedItems(book, tab.tabId);
  const symbols = sumOf(counted).subtotals.map((part) => part.currencySymbol);
  const symbol = symbols.find((each) => each === wantedSymbol) ?? null;
  const months = useMonthTotals(
    book,
    counted.filter((item) => symbol === null || symbolKey(item.currencySymbol) === symbol),
    now,
  );
  return {
    empty: liveItems(book).length === 0,
    noneCounted: counted.length === 0,
    tab,
    symbols,
    symbol,
    chooseSymbol,
    months,
    chosen: months.find(({ month }) => month === wantedMonth) ?? months.at(-1),
    chooseMonth,
  };
}
