import Copy from 'lucide-react-native/icons/copy';
import PaletteIcon from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextDialog } from '@/src/components/common';
import { MenuRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { OrderRow } from '@/src/components/reorder';
import { deleteTab, duplicateTab, editTab, reorderTab } from '@/src/domain/actions/tabs';
import { itemsOfTab } from '@/src/domain/book/lookup';
import type { Tab } from '@/src/domain/book/model';
import { useAction } from '@/src/hooks/useAction';
import { useBook } from '@/src/hooks/useBook';
import { useServices } from '@/src/hooks/useServices';
import { TabColorSheet } from './TabColorSheet';

export function TabSheet({ tab, onClose }: { tab: Tab; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { book } = useBook();
  const act = useAction();
  const [step, setStep] = useState<'menu' | 'rename' | 'recolor'>('menu');

  async function duplicate(): Promise<void> {
    onClose();
    const patch = await act(duplicateTab, tab.id, t('tabs.copySuffix'));
    if (patch) services.preferences.set({ openTabId: patch.tabs?.[0]?.id });
  }

  async function remove(): Promise<void> {
    onClose();
    const count = itemsOfTab(book, tab.id).length;
    const confirmed = await services.notices.ask({
      title: t('tabs.deleteTitle', { name: tab.name }),
      message: count === 0 ? t('tabs.deleteEmpty') : t('tabs.deleteItems', { count }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) await act(deleteTab, tab.id);
  }

  if (step === 'recolor') return <TabColorSheet tab={tab} onClose={onClose} />;
  if (step === 'rename') {
    return (
      <TextDialog
        title={t('tabs.rename')}
        label={t('tabs.name')}
        rule="tabName"
        initial={tab.name}
        onSave={(name) => services.book.run(editTab, tab.id, { name })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={tab.name} onClose={onClose}>
      <MenuRow icon={Pencil} title={t('tabs.rename')} onPress={() => setStep('rename')} />
      <MenuRow icon={PaletteIcon} title={t('tabs.recolor')} onPress={() => setStep('recolor')} />
      <MenuRow icon={Copy} title={t('tabs.duplicate')} onPress={duplicate} />
      <OrderRow
        axis="x"
        place={book.tabs.indexOf(tab)}
        count={book.tabs.length}
        onMove={(to) => act(reorderTab, tab.id, to)}
      />
      <MenuRow danger icon={Trash} title={t('common.delete')} onPress={remove} />
    </Sheet>
  );
}
