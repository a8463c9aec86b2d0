import { useState } from 'react';
import { hasTab } from '@/src/domain/book/lookup';
import type { Book, Tab } from '@/src/domain/book/model';

export interface TabChoice {
  tabs: Tab[];
  /** Null for all tabs, which is also what a deleted tab falls back to. */
  tabId: string | null;
  choose: (tabId: string | null) => void;
}

/** The tab that a chart looks at. */
export function useTabChoice(book: Book): TabChoice {
  const [wantedId, choose] = useState<string | null>(null);
  return { tabs: book.tabs, tabId: hasTab(book, wantedId) ? wantedId : null, choose };
}
