import { countedFlag, itemsOfTab, recordById } from '../book/lookup';
import { FAVORITES, type Book, type Item } from '../book/model';
import { listedItems, positionAt, positionField, renumbered, withMove } from '../book/order';
import type { Patch } from '../book/patch';
import { copyOfItem } from './copies';
import type { Moment } from './moment';

export function atFootOfTab(book: Book, item: Item, tabId: string): Item {
  return { ...item, tabId, position: positionAt('bottom', itemsOfTab(book, tabId), 'position') };
}

export function moveItem({ book }: Moment, itemId: string, tabId: string): Patch {
  const tab = recordById(book.tabs, tabId);
  return { items: [atFootOfTab(book, recordById(book.items, itemId), tab.id)] };
}

export function duplicateItem(moment: Moment, itemId: string): Patch {
  const original = recordById(moment.book.items, itemId);
  const { item, entry } = copyOfItem(moment, original);
  const ordered = listedItems(moment.book, original.tabId, 'manual');
  // No place has the position -1, so the copy is always among the renumbered.
  ordered.splice(ordered.indexOf(original) + 1, 0, { ...item, position: -1 });
  return { items: renumbered(ordered, 'position'), entries: [entry] };
}

/** Counts an item in the total of the tab where it is shown, or leaves it out. */
export function toggleCounted({ book }: Moment, itemId: string, shownInTabId: string): Patch {
  const item = recordById(book.items, itemId);
  const flag = countedFlag(shownInTabId, book.settings);
  return { items: [{ ...item, [flag]: !item[flag] }] };
}

/** The order on screen, with this one move, becomes the manual order. */
export function reorderItem({ book }: Moment, tabId: string, itemId: string, to: number): Patch {
  const shown = listedItems(book, tabId);
  const from = shown.indexOf(recordById(shown, itemId));
  return {
    items: renumbered(withMove(shown, from, to), positionField(tabId)),
    settings: { sortMode: 'manual' },
  };
}

/** A mark of 0 takes the item out of favourites. A new favourite goes last, and is counted. */
export function markItem({ book }: Moment, itemId: string, favoriteMark: number): Patch {
  const item = recordById(book.items, itemId);
  if (item.favoriteMark > 0) return { items: [{ ...item, favoriteMark }] };
  const favoritePosition = positionAt('bottom', itemsOfTab(book, FAVORITES), 'favoritePosition');
  return { items: [{ ...item, favoriteMark, favoritePosition, favIncludeInTotal: true }] };
}
