import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { markItem } from '@/src/domain/actions/items';
import { FAVORITES, type Book, type Item } from '@/src/domain/book/model';
import { listedItems } from '@/src/domain/book/order';
import { noonOf, type Instant } from '@/src/domain/time';
import { useAction } from '@/src/hooks/useAction';
import { useBook } from '@/src/hooks/useBook';
import { useLatest } from '@/src/hooks/useLatest';
import { useOpenTabId } from '@/src/hooks/useOpenTabId';
import { useServices } from '@/src/hooks/useServices';

export type OpenSheet = { kind: 'item' | 'mark' | 'tab' | 'more'; id: string | null } | null;

export interface RowEvents {
  edit: (item: Item) => void;
  openActions: (item: Item) => void;
  toggleMark: (item: Item) => void;
  chooseMark: (item: Item) => void;
  goToTab: (item: Item) => void;
}

export interface Balances {
  book: Book;
  /** Noon today, which unlike the time itself does not redraw every row on a save. */
  today: Instant;
  tabId: string | null;
  items: Item[];
  rowEvents: RowEvents;
  sheet: OpenSheet;
  openSheet: (sheet: OpenSheet) => void;
  openTab: (tabId: string) => void;
  openFavorites: () => void;
  addItem: () => void;
}

export function useBalances(): Balances {
  const navigation = useNavigation();
  const { preferences } = useServices();
  const { book, now } = useBook();
  const act = useAction();
  const tabId = useOpenTabId();
  const latestTabId = useLatest(tabId);
  const [sheet, openSheet] = useState<OpenSheet>(null);
  const openTab = (openTabId: string): void => void preferences.set({ openTabId });

  const rowEvents: RowEvents = {
    edit: ({ id }) => navigation.navigate('ItemEdit', { tabId: latestTabId(), itemId: id }),
    openActions: ({ id }) => openSheet({ kind: 'item', id }),
    toggleMark: ({ id, favoriteMark }) => act(markItem, id, favoriteMark > 0 ? 0 : 1),
    chooseMark: ({ id }) => openSheet({ kind: 'mark', id }),
    goToTab: (item) => openTab(item.tabId),
  };

  return {
    book,
    today: noonOf(now),
    tabId,
    items: tabId === null ? [] : listedItems(book, tabId),
    rowEvents,
    sheet,
    openSheet,
    openTab,
    openFavorites: () => openTab(FAVORITES),
    addItem: () => navigation.navigate('ItemEdit', { tabId: latestTabId() }),
  };
}
