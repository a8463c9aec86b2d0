import { useState } from 'react';
import { itemGroups, type RowGroup } from '@/src/components/common';
import { sharesOf, type Shares } from '@/src/domain/amounts/shares';
import { sumOf, type Sum } from '@/src/domain/amounts/sum';
import { countedFlag, liveItems } from '@/src/domain/book/lookup';
import type { Item } from '@/src/domain/book/model';
import { useTabChoice, type TabChoice } from '@/src/features/tabs';
import { useBook } from '@/src/hooks/useBook';
import { useToggledIds } from '@/src/hooks/useToggledIds';

export const GROUPINGS = ['item', 'tab'] as const;
type Grouping = (typeof GROUPINGS)[number];

/** An item, or the ticked items of a tab. */
export type PiePart = Sum & { name: string; items: Item[] };

export interface Pie extends Shares<PiePart> {
  empty: boolean;
  tab: TabChoice;
  /** Null where there is only one tab to look at. */
  grouping: Grouping | null;
  setGrouping: (grouping: Grouping) => void;
  groups: RowGroup<Item>[];
  isTicked: (item: Item) => boolean;
  toggle: (itemId: string) => void;
}

const partOf = (name: string, items: Item[]): PiePart => ({ ...sumOf(items), name, items });

export function usePie(): Pie {
  const { book } = useBook();
  const tab = useTabChoice(book);
  const [wanted, setGrouping] = useState<Grouping>('item');
  const toggled = useToggledIds();
  const grouping = tab.tabId === null && book.tabs.length > 1 ? wanted : null;
  const groups = itemGroups(book, tab.tabId);
  const flag = countedFlag(tab.tabId ?? '', book.settings);
  const isTicked = (item: Item): boolean => item[flag] !== toggled.ids.has(item.id);
  const parts = groups.flatMap(({ title = '', rows }) =>
    grouping === 'tab'
      ? [partOf(title, rows.filter(isTicked))]
      : rows.filter(isTicked).map((item) => partOf(item.name, [item])),
  );

  return {
    ...sharesOf(parts),
    empty: liveItems(book).length === 0,
    tab,
    grouping,
    setGrouping,
    groups,
    isTicked,
    toggle: toggled.toggle,
  };
}
