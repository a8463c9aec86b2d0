import { compareCents } from '../amounts/cents';
import { itemsOfTab } from './lookup';
import { FAVORITES, type Book, type Item } from './model';
import type { SortMode } from './settings';

type Comparison = (a: Item, b: Item) => number;

let collator: Intl.Collator | undefined;

/** The collator ties hiragana with katakana, so code points settle those. */
function compareKana(a: string, b: string): number {
  collator ??= new Intl.Collator('ja', { numeric: true });
  return collator.compare(a, b) || Number(a > b) - Number(a < b);
}

const COMPARISONS: Record<SortMode, Comparison> = {
  manual: () => 0,
  kana: (a, b) => compareKana(a.name, b.name),
  kanaDesc: (a, b) => compareKana(b.name, a.name),
  amountAsc: (a, b) => compareCents(a.amount, b.amount),
  amountDesc: (a, b) => compareCents(b.amount, a.amount),
  comment: (a, b) => Number(!a.comment) - Number(!b.comment) || compareKana(a.comment, b.comment),
  updated: (a, b) => b.updatedAt - a.updatedAt,
};

/** Favourites keep a manual order of their own. */
export function positionField(tabId: string): 'position' | 'favoritePosition' {
  return tabId === FAVORITES ? 'favoritePosition' : 'position';
}

/** A tab's items in the order shown. */
export function listedItems(
  book: Book,
  tabId: string,
  mode: SortMode = book.settings.sortMode,
): Item[] {
  const place = positionField(tabId);
  const compare = COMPARISONS[mode];
  return itemsOfTab(book, tabId).sort((a, b) => compare(a, b) || a[place] - b[place]);
}

export function withMove<T>(list: readonly T[], from: number, to: number): T[] {
  const moved = [...list];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/** The records whose position must change for them to stand in the order given. */
export function renumbered<K extends string, T extends Record<K, number>>(
  ordered: readonly T[],
  field: K,
): T[] {
  return ordered.flatMap((record, index) =>
    record[field] === index ? [] : [{ ...record, [field]: index }],
  );
}

/** A position before or after all the others. */
export function positionAt<K extends string>(
  end: 'top' | 'bottom',
  others: readonly Record<K, number>[],
  field: K,
): number {
  const step = end === 'top' ? -1 : 1;
  const outermost = end === 'top' ? Math.min : Math.max;
  return others.reduce((position, other) => outermost(position, other[field] + step), 0);
}
