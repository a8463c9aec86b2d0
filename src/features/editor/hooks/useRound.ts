import { useState } from 'react';
import type { StackRoutes } from '@/src/contexts/routes';
import type { Item } from '@/src/domain/book/model';
import { listedItems } from '@/src/domain/book/order';
import type { Instant } from '@/src/domain/time';
import { useBook } from '@/src/hooks/useBook';

/** The way through a tab's items, in the order that they had when the editor opened. */
export interface Round {
  tabId: string | null;
  /** Undefined when an item is being added. */
  item: Item | undefined;
  place: number;
  length: number;
  /** The user has come here from the item before. */
  underWay: boolean;
  /** Null at the last item. */
  next: (() => void) | null;
  asOf: Instant | null;
  setAsOf: (day: Instant | null) => void;
}

export function useRound({ tabId, itemId }: StackRoutes['ItemEdit']): Round {
  const { book } = useBook();
  const [ids] = useState(() =>
    tabId && itemId ? listedItems(book, tabId).map(({ id }) => id) : [],
  );
  const [currentId, setCurrentId] = useState(itemId);
  const [asOf, setAsOf] = useState<Instant | null>(null);
  const place = ids.findIndex((id) => id === currentId);
  const nextId = ids[place + 1];
  return {
    tabId,
    item: book.items.find(({ id }) => id === currentId),
    place,
    length: ids.length,
    underWay: currentId !== itemId,
    next: nextId === undefined ? null : () => setCurrentId(nextId),
    asOf,
    setAsOf,
  };
}
