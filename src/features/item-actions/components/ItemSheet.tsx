import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/src/components/common';
import { MenuRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { OrderRow } from '@/src/components/reorder';
import type { Item } from '@/src/domain/book/model';
import { useTabName } from '@/src/hooks/useTabName';
import { useItemActions } from '../hooks/useItemActions';
import { useItemReorder } from '../hooks/useItemReorder';

interface Props {
  item: Item;
  /** The tab where the item is shown, which may be favourites. */
  tabId: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function ItemSheet({ item, tabId, onClose, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const tabName = useTabName();
  const actions = useItemActions(item, tabId);
  const reorder = useItemReorder(tabId);
  const [moving, setMoving] = useState(false);
  const canMove = actions.tabIds.length > 1;

  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };

  if (moving) {
    return (
      <ChoiceSheet
        title={t('item.move')}
        values={actions.tabIds}
        value={item.tabId}
        labelOf={tabName}
        onChange={actions.moveTo}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={item.name} onClose={onClose}>
      <MenuRow icon={Copy} title={t('item.duplicate')} onPress={closing(actions.duplicate)} />
      <MenuRow
        icon={FolderInput}
        title={t('item.move')}
        hint={canMove ? undefined : t('item.noOtherTab')}
        disabled={!canMove}
        onPress={() => setMoving(true)}
      />
      <MenuRow
        icon={CircleCheck}
        title={t('item.select')}
        hint={t(actions.counted ? 'item.leaveOut' : 'item.count')}
        onPress={closing(actions.select)}
      />
      <MenuRow icon={History} title={t('item.history')} onPress={closing(actions.openHistory)} />
      <OrderRow
        axis="y"
        place={actions.place}
        count={actions.count}
        onMove={(to) => reorder(item, to)}
      />
      <MenuRow
        danger
        icon={Trash}
        title={t('common.delete')}
        onPress={closing(async () => (await actions.trash()) && onDeleted?.())}
      />
    </Sheet>
  );
}
