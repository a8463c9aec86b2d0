import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextDialog } from '@/src/components/common';
import { RoundButton } from '@/src/components/core';
import { addTab, hasRoomForTab } from '@/src/domain/actions/tabs';
import { useServices } from '@/src/hooks/useServices';

export function AddTabButton(): ReactElement {
  const { t } = useTranslation();
  const { book, notices, preferences } = useServices();
  const [naming, setNaming] = useState(false);

  function start(): void {
    if (hasRoomForTab(book.state.getState().book)) setNaming(true);
    else notices.tell(t('common.refusal.tabLimit'));
  }

  async function add(name: string): Promise<void> {
    const { tabs } = await book.run(addTab, name);
    preferences.set({ openTabId: tabs?.[0]?.id });
  }

  return (
    <>
      <RoundButton testID="tab-add" look="bare" icon={Plus} label={t('tabs.add')} onPress={start} />
      {naming && (
        <TextDialog
          title={t('tabs.newTitle')}
          label={t('tabs.name')}
          rule="tabName"
          onSave={add}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
