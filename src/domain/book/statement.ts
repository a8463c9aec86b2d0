import { sumOf, type Sum } from '../amounts/sum';
import { countedFlag } from './lookup';
import type { Book, Item } from './model';
import { listedItems } from './order';
import { countedItems } from './totals';

export type StatementLine = Item & { counted: boolean };

export interface TabStatement {
  tabId: string;
  /** In the order shown. */
  lines: StatementLine[];
  total: Sum;
}

export function statementOfTab(book: Book, tabId: string): TabStatement {
  const flag = countedFlag(tabId, book.settings);
  return {
    tabId,
    lines: listedItems(book, tabId).map((item) => ({ ...item, counted: item[flag] })),
    total: sumOf(countedItems(book, tabId)),
  };
}

/** What an export covers: one tab or, given null, each. */
export function statementsOf(book: Book, tabId: string | null): TabStatement[] {
  const ids = tabId === null ? book.tabs.map((tab) => tab.id) : [tabId];
  return ids.map((id) => statementOfTab(book, id));
}
