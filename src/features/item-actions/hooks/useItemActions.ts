import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { duplicateItem, moveItem, toggleCounted } from '@/src/domain/actions/items';
import { restoreItem, trashItem } from '@/src/domain/actions/trash';
import { countedFlag } from '@/src/domain/book/lookup';
import type { Item } from '@/src/domain/book/model';
import { listedItems } from '@/src/domain/book/order';
import { useAction } from '@/src/hooks/useAction';
import { useBook } from '@/src/hooks/useBook';
import { useServices } from '@/src/hooks/useServices';
import { useTabName } from '@/src/hooks/useTabName';

interface ItemActions {
  counted: boolean;
  tabIds: string[];
  /** Where the item stands in the list, and how long that is. */
  place: number;
  count: number;
  duplicate: () => void;
  moveTo: (tabId: string) => void;
  select: () => void;
  openHistory: () => void;
  /** Resolves to whether the item was deleted. */
  trash: () => Promise<boolean>;
}

export function useItemActions(item: Item, shownInTabId: string): ItemActions {
  const { t } = useTranslation();
  const { notices } = useServices();
  const { book } = useBook();
  const navigation = useNavigation();
  const act = useAction();
  const tabName = useTabName();
  const listed = listedItems(book, shownInTabId);

  return {
    counted: item[countedFlag(shownInTabId, book.settings)],
    tabIds: book.tabs.map((tab) => tab.id),
    place: listed.indexOf(item),
    count: listed.length,
    duplicate: () => act(duplicateItem, item.id),
    async moveTo(tabId) {
      if (tabId !== item.tabId && (await act(moveItem, item.id, tabId))) {
        notices.tell(t('item.moved', { tab: tabName(tabId) }));
      }
    },
    select: () => act(toggleCounted, item.id, shownInTabId),
    openHistory: () => navigation.navigate('ItemHistory', { itemId: item.id }),
    async trash() {
      if (!(await act(trashItem, item.id))) return false;
      notices.tell(t('item.trashed'), {
        label: t('common.undo'),
        run: () => act(restoreItem, item.id, t('item.refugeTabName')),
      });
      return true;
    },
  };
}
