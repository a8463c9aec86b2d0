import { LIMITS } from '@/src/constants/limits';
import { itemsOfTab, recordById } from '../book/lookup';
import type { Book, Tab } from '../book/model';
import { positionAt, renumbered, withMove } from '../book/order';
import type { Patch } from '../book/patch';
import { Refusal } from '../refusal';
import { copyOfItem } from './copies';
import type { Moment } from './moment';

export function hasRoomForTab(book: Book): boolean {
  return book.tabs.length < LIMITS.tabs;
}

export function newTab({ book, now, newId }: Moment, name: string): Tab {
  if (!hasRoomForTab(book)) throw new Refusal('tabLimit');
  const position = positionAt('bottom', book.tabs, 'position');
  return { id: newId(), name, colorIndex: null, position, createdAt: now };
}

export function addTab(moment: Moment, name: string): Patch {
  return { tabs: [newTab(moment, name)] };
}

export function editTab(
  { book }: Moment,
  tabId: string,
  change: Partial<Pick<Tab, 'name' | 'colorIndex'>>,
): Patch {
  return { tabs: [{ ...recordById(book.tabs, tabId), ...change }] };
}

export function reorderTab({ book }: Moment, tabId: string, to: number): Patch {
  const from = book.tabs.indexOf(recordById(book.tabs, tabId));
  return { tabs: renumbered(withMove(book.tabs, from, to), 'position') };
}

/** The copy goes last, so that no other tab's automatic colour changes. */
export function duplicateTab(moment: Moment, tabId: string, suffix: string): Patch {
  const original = recordById(moment.book.tabs, tabId);
  const stem = Array.from(original.name)
    .slice(0, LIMITS.tabName - suffix.length)
    .join('');
  const tab = { ...newTab(moment, stem + suffix), colorIndex: original.colorIndex };
  const copies = itemsOfTab(moment.book, tabId).map((item) =>
    copyOfItem(moment, { ...item, tabId: tab.id }),
  );
  return {
    tabs: [tab],
    items: copies.map((copy) => copy.item),
    entries: copies.map((copy) => copy.entry),
  };
}

export function deleteTab({ book, now }: Moment, tabId: string): Patch {
  const { id } = recordById(book.tabs, tabId);
  return {
    removedTabIds: [id],
    items: itemsOfTab(book, id).map((item) => ({ ...item, deletedAt: now })),
  };
}
