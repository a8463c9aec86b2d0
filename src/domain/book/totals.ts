import type { Cents } from '../amounts/cents';
import { sumOf, type Sum } from '../amounts/sum';
import { countedFlag, hasTab, itemsOfTab, liveItems } from './lookup';
import type { Book, Item } from './model';
import type { TotalMode } from './settings';

export interface TotalSummary {
  /** With fewer than two tabs this is 0, whatever the setting. */
  mode: TotalMode;
  firstTabId: string | null;
  secondTabId: string | null;
  sum: Sum;
  /** Since last month's end, over the items that had a balance then. Null if none had. */
  change: Cents | null;
  /** Null where it would only repeat `sum`. */
  grandTotal: Sum | null;
  leftOut: Sum | null;
}

interface Split {
  counted: Item[];
  leftOut: Item[];
}

interface Terms {
  added: Item[];
  subtracted?: Item[];
  leftOut?: Item[];
}

function split(items: Item[], flag: 'includeInTotal' | 'favIncludeInTotal'): Split {
  return {
    counted: items.filter((item) => item[flag]),
    leftOut: items.filter((item) => !item[flag]),
  };
}

function splitTab(book: Book, tabId: string | null): Split {
  return tabId === null
    ? split(liveItems(book), 'includeInTotal')
    : split(itemsOfTab(book, tabId), countedFlag(tabId, book.settings));
}

/** The items that count in a tab's total or, given null, in the grand total. */
export function countedItems(book: Book, tabId: string | null): Item[] {
  return splitTab(book, tabId).counted;
}

export function canCompare(book: Book): boolean {
  return book.tabs.length >= 2;
}

function union(a: Item[], b: Item[]): Item[] {
  return [...new Set([...a, ...b])];
}

function termsOf(mode: TotalMode, first: Split, second: Split, all: Split): Terms {
  switch (mode) {
    case 0:
      return { added: first.counted, leftOut: first.leftOut };
    case 1:
      return { added: second.counted, leftOut: second.leftOut };
    case 2: {
      const added = new Set(union(first.counted, second.counted));
      const leftOut = union(first.leftOut, second.leftOut).filter((item) => !added.has(item));
      return { added: [...added], leftOut };
    }
    case 3:
      return { added: first.counted, subtracted: second.counted };
    case 4:
      return { added: all.counted, leftOut: all.leftOut };
    case 5:
      return { added: all.leftOut };
    case 6:
      return { added: union(all.counted, all.leftOut) };
    case 7:
      return { added: all.counted, subtracted: all.leftOut };
  }
}

function negated(item: Item): Item {
  const { amount, monthEndAmount } = item;
  return {
    ...item,
    amount: -amount,
    monthEndAmount: monthEndAmount === null ? null : -monthEndAmount,
  };
}

function changeSinceMonthEnd(items: readonly Item[]): Cents | null {
  return items.reduce<Cents | null>(
    (change, { amount, monthEndAmount }) =>
      monthEndAmount === null ? change : (change ?? 0n) + amount - monthEndAmount,
    null,
  );
}

function comparedTabs(book: Book, openTabId: string | null): [string | null, string | null] {
  if (!canCompare(book)) return [openTabId, null];
  const [firstPin, secondPin] = book.settings.compareTabIds;
  const first = hasTab(book, firstPin) ? firstPin : openTabId;
  if (hasTab(book, secondPin) && secondPin !== first) return [first, secondPin];
  return [first, book.tabs.find((tab) => tab.id !== first)?.id ?? null];
}

/** All that the total card shows. */
export function summarizeTotal(
  book: Book,
  openTabId: string | null,
  wantedMode: TotalMode = book.settings.totalMode,
): TotalSummary {
  const mode = canCompare(book) ? wantedMode : 0;
  const [firstTabId, secondTabId] = comparedTabs(book, openTabId);
  const all = splitTab(book, null);
  const {
    added,
    subtracted = [],
    leftOut = [],
  } = termsOf(mode, splitTab(book, firstTabId), splitTab(book, secondTabId), all);
  const signed = [...added, ...subtracted.map(negated)];
  const isGrandTotal = mode === 4 || book.tabs.every((tab) => tab.id === firstTabId);
  return {
    mode,
    firstTabId,
    secondTabId,
    sum: sumOf(signed),
    change: changeSinceMonthEnd(signed),
    grandTotal: isGrandTotal ? null : sumOf(all.counted),
    leftOut: leftOut.length === 0 ? null : sumOf(leftOut),
  };
}
