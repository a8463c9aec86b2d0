import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { purgeItem, restoreItem } from '@/src/domain/actions/trash';
import type { Item } from '@/src/domain/book/model';
import { useAction } from '@/src/hooks/useAction';
import { useServices } from '@/src/hooks/useServices';
import { useTabName } from '@/src/hooks/useTabName';

export function TrashSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { notices } = useServices();
  const act = useAction();
  const tabName = useTabName();

  async function restore(): Promise<void> {
    onClose();
    const patch = await act(restoreItem, item.id, t('item.refugeTabName'));
    if (patch)
      notices.tell(t('trash.restored', { tab: patch.tabs?.[0]?.name ?? tabName(item.tabId) }));
  }

  async function purge(): Promise<void> {
    onClose();
    const confirmed = await notices.ask({
      title: t('trash.purgeTitle', { name: item.name }),
      message: t('trash.purgeMessage'),
      confirmLabel: t('trash.purge'),
      danger: true,
    });
    if (confirmed) await act(purgeItem, item.id);
  }

  return (
    <Sheet title={item.name} onClose={onClose}>
      <MenuRow icon={ArchiveRestore} title={t('trash.restore')} onPress={restore} />
      <MenuRow danger icon={Trash} title={t('trash.purge')} onPress={purge} />
    </Sheet>
  );
}
