import type { Book, Entry, Item, ItemFields, Standing, Tab } from './model';
import type { Settings } from './settings';

/** One user action, stored in one transaction. A listed record is added or replaced by its id. */
export interface Patch {
  tabs?: Tab[];
  removedTabIds?: string[];
  /** A new item comes with its first entry. */
  items?: ItemFields[];
  /** Their entries go with them. */
  removedItemIds?: string[];
  entries?: Entry[];
  removedEntries?: Entry[];
  settings?: Partial<Settings>;
}

export function itemsWithChangedHistory({ entries = [], removedEntries = [] }: Patch): string[] {
  return [...new Set([...entries, ...removedEntries].map((entry) => entry.itemId))];
}

/** Keeps the order of `records`, and the identity of all that did not change. */
export function mergeById<T extends { id: string }>(
  records: T[],
  changes: readonly (Partial<T> & { id: string })[] = [],
  removedIds: readonly string[] = [],
): T[] {
  if (changes.length + removedIds.length === 0) return records;
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const change of changes) byId.set(change.id, { ...byId.get(change.id), ...change } as T);
  for (const id of removedIds) byId.delete(id);
  return [...byId.values()];
}

export function applyPatch(book: Book, patch: Patch, standings: readonly Standing[]): Book {
  const tabs = mergeById(book.tabs, patch.tabs, patch.removedTabIds);
  return {
    tabs: tabs === book.tabs ? tabs : tabs.sort((a, b) => a.position - b.position),
    items: mergeById<Item>(
      book.items,
      [...(patch.items ?? []), ...standings],
      patch.removedItemIds,
    ),
    settings: patch.settings ? { ...book.settings, ...patch.settings } : book.settings,
  };
}
