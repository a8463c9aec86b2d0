import { hasTab, recordById, trashedItems } from '../book/lookup';
import type { Patch } from '../book/patch';
import { atFootOfTab } from './items';
import type { Moment } from './moment';
import { hasRoomForTab, newTab } from './tabs';

export function trashItem({ book, now }: Moment, itemId: string): Patch {
  return { items: [{ ...recordById(book.items, itemId), deletedAt: now }] };
}

/** If its tab is gone the item goes to the refuge tab or, with no room for that, to the first. */
export function restoreItem(moment: Moment, itemId: string, refugeName: string): Patch {
  const { book } = moment;
  const item = { ...recordById(book.items, itemId), deletedAt: null };
  if (hasTab(book, item.tabId)) return { items: [item] };
  const home =
    book.tabs.find((tab) => tab.name === refugeName) ??
    (hasRoomForTab(book) ? undefined : book.tabs[0]) ??
    newTab(moment, refugeName);
  return { tabs: [home], items: [atFootOfTab(book, item, home.id)] };
}

export function purgeItem({ book }: Moment, itemId: string): Patch {
  return { removedItemIds: [recordById(trashedItems(book), itemId).id] };
}
