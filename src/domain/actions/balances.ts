import type { Cents } from '../amounts/cents';
import { hasTab, recordById } from '../book/lookup';
import { FAVORITES, type Entry, type ItemFields } from '../book/model';
import { positionAt } from '../book/order';
import type { Patch } from '../book/patch';
import { noonOf, type Instant } from '../time';
import type { Moment } from './moment';
import { newTab } from './tabs';

/** What the item editor saves. */
export interface BalanceInput {
  name: string;
  amount: Cents;
  currencySymbol: string;
  comment: string;
  /** Any instant of the earlier day that the balance is for, or null for now. */
  asOf: Instant | null;
}

/** An item added to favourites goes to the first tab, and one added before any tab makes it. */
export function addItem(
  moment: Moment,
  tabId: string | null,
  input: BalanceInput,
  firstTabName: string,
): Patch {
  const { book, now, newId } = moment;
  const { amount, asOf, ...texts } = input;
  const end = book.settings.newRowPosition;
  const home =
    tabId !== FAVORITES && hasTab(book, tabId)
      ? recordById(book.tabs, tabId)
      : (book.tabs[0] ?? newTab(moment, firstTabName));
  const item: ItemFields = {
    ...texts,
    id: newId(),
    tabId: home.id,
    includeInTotal: true,
    favoriteMark: tabId === FAVORITES ? 1 : 0,
    favIncludeInTotal: true,
    position: positionAt(
      end,
      book.items.filter((other) => other.tabId === home.id),
      'position',
    ),
    favoritePosition: positionAt(end, book.items, 'favoritePosition'),
    updatedAt: now,
    deletedAt: null,
  };
  const recordedAt = asOf === null ? now : noonOf(asOf);
  return {
    tabs: book.tabs.length === 0 ? [home] : [],
    items: [item],
    entries: [
      { id: newId(), itemId: item.id, amount, comment: item.comment, recordedAt, kind: 'add' },
    ],
  };
}

/**
 * Overwrites a balance. `standing` is the item's latest entry up to the end of the day that the
 * balance is for. The new entry never goes before it, and an unchanged amount writes none.
 */
export function updateItem(
  { book, now, newId }: Moment,
  itemId: string,
  input: BalanceInput,
  standing: Pick<Entry, 'amount' | 'recordedAt'> | undefined,
): Patch {
  const { amount, asOf, ...texts } = input;
  const items = [{ ...recordById(book.items, itemId), ...texts, updatedAt: now }];
  if (standing?.amount === amount) return { items };
  // Noon stays on the same day when the phone travels to another zone.
  const wanted = asOf === null ? now : noonOf(asOf);
  const recordedAt = Math.max(wanted, standing?.recordedAt ?? wanted);
  return {
    items,
    entries: [{ id: newId(), itemId, amount, comment: texts.comment, recordedAt, kind: 'update' }],
  };
}
