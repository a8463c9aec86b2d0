import type { RowGroup } from '@/src/components/common';
import { liveItems } from '@/src/domain/book/lookup';
import type { EntryLine, Item } from '@/src/domain/book/model';
import { runsOf } from '@/src/domain/runs';
import { dayEnd } from '@/src/domain/time';
import { useBook } from '@/src/hooks/useBook';
import { useEntryPages } from '@/src/hooks/useEntryPages';
import { useServices } from '@/src/hooks/useServices';

export interface LoggedEntry {
  entry: EntryLine;
  item: Item;
}

/** Pairs entries with their items. An entry of any other item is left out. */
export function withItems(entries: readonly EntryLine[], items: readonly Item[]): LoggedEntry[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  return entries.flatMap((entry) => {
    const item = byId.get(entry.itemId);
    return item ? [{ entry, item }] : [];
  });
}

interface UpdateLog {
  empty: boolean;
  days: RowGroup<LoggedEntry>[];
  loadMore: () => void;
}

export function useLog(): UpdateLog {
  const { formats } = useServices();
  const { book } = useBook();
  const { entries = [], loadMore } = useEntryPages();
  const items = liveItems(book);
  const days = runsOf(withItems(entries, items), ({ entry }) => dayEnd(entry.recordedAt));
  return {
    empty: items.length === 0,
    days: days.map(({ key, rows }) => ({ title: formats.date(key, 'fullDay'), rows })),
    loadMore,
  };
}
