import { TAB_COLOR_COUNT } from '@/src/constants/limits';
import { Refusal } from '../refusal';
import { FAVORITES, type Book, type Item, type Tab } from './model';
import type { Settings } from './settings';

export function recordById<T extends { id: string }>(records: readonly T[], id: string): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new Refusal('gone');
  return record;
}

export function liveItems(book: Book): Item[] {
  return book.items.filter((item) => item.deletedAt === null);
}

/** Most recently deleted first. */
export function trashedItems(book: Book): Item[] {
  return book.items
    .filter((item) => item.deletedAt !== null)
    .sort((a, b) => Number(b.deletedAt) - Number(a.deletedAt) || a.position - b.position);
}

/** The items of a tab, or of favourites, in no particular order. */
export function itemsOfTab(book: Book, tabId: string): Item[] {
  return liveItems(book).filter((item) =>
    tabId === FAVORITES ? item.favoriteMark > 0 : item.tabId === tabId,
  );
}

/** The flag that says whether an item counts in the total of this tab. */
export function countedFlag(
  tabId: string,
  settings: Settings,
): 'includeInTotal' | 'favIncludeInTotal' {
  return tabId === FAVORITES && !settings.linkSelect ? 'favIncludeInTotal' : 'includeInTotal';
}

export function hasTab(book: Book, tabId: string | null): tabId is string {
  return tabId === FAVORITES || book.tabs.some((tab) => tab.id === tabId);
}

/** The tab to show: the wanted one while it exists, else the first. Null before there is any. */
export function tabToShow(book: Book, wantedId: string | null): string | null {
  return hasTab(book, wantedId) ? wantedId : (book.tabs[0]?.id ?? null);
}

/** Null for favourites, which has no colour. */
export function colorIndexOf(tabs: readonly Tab[], tabId: string | null): number | null {
  const place = tabs.findIndex((tab) => tab.id === tabId);
  return place < 0 ? null : (tabs[place]?.colorIndex ?? place % TAB_COLOR_COUNT);
}

export function tabNameIn(
  tabs: readonly Tab[],
  tabId: string | null,
  favoritesName: string,
): string {
  return tabId === FAVORITES ? favoritesName : (tabs.find((tab) => tab.id === tabId)?.name ?? '');
}
