import { useTranslation } from 'react-i18next';
import { reorderItem } from '@/src/domain/actions/items';
import type { Item } from '@/src/domain/book/model';
import { useAction } from '@/src/hooks/useAction';
import { useSetting } from '@/src/hooks/useBook';
import { useServices } from '@/src/hooks/useServices';

/** Moves an item within its list. In a sorted list it first asks to switch to manual order. */
export function useItemReorder(tabId: string): (item: Item, to: number) => Promise<void> {
  const { t } = useTranslation();
  const { notices } = useServices();
  const act = useAction();
  const isManual = useSetting('sortMode') === 'manual';
  return async (item, to) => {
    const allowed =
      isManual ||
      (await notices.ask({
        title: t('main.manualOrder.title'),
        message: t('main.manualOrder.message'),
        confirmLabel: t('main.manualOrder.confirm'),
      }));
    if (allowed) await act(reorderItem, tabId, item.id, to);
  };
}
