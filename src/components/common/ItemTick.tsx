import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Book, Item } from '@/src/domain/book/model';
import { listedItems } from '@/src/domain/book/order';
import { useServices } from '@/src/hooks/useServices';
import { Figure, TickRow, toneOfAmount } from '../core';
import type { RowGroup } from './GroupedList';

/** The items of one tab or, given null, of each, for a `GroupedList`. */
export function itemGroups(book: Book, tabId: string | null = null): RowGroup<Item>[] {
  if (tabId !== null) return [{ rows: listedItems(book, tabId) }];
  return book.tabs.map((tab) => ({ title: tab.name, rows: listedItems(book, tab.id) }));
}

interface Props {
  item: Item;
  checked: boolean;
  onToggle: (itemId: string) => void;
}

export function ItemTick({ item, checked, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  return (
    <TickRow
      role="checkbox"
      title={item.name}
      hint={item.includeInTotal ? undefined : t('common.leftOut')}
      checked={checked}
      onPress={() => onToggle(item.id)}
      figure={
        <Figure
          tone={toneOfAmount(item.amount)}
          text={formats.amount(item.amount, item.currencySymbol)}
        />
      }
    />
  );
}
