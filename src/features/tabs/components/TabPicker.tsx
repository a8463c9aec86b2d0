import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePicker } from '@/src/components/common';
import { FAVORITES } from '@/src/domain/book/model';
import { useTabName } from '@/src/hooks/useTabName';
import type { TabChoice } from '../hooks/useTabChoice';

export function TabPicker({ tabs, tabId, choose }: TabChoice): ReactElement {
  const { t } = useTranslation();
  const tabName = useTabName();
  return (
    <ChoicePicker
      look="chip"
      icon={Folder}
      title={t('tabs.picker')}
      values={[null, FAVORITES, ...tabs.map((tab) => tab.id)]}
      value={tabId}
      labelOf={(id) => (id === null ? t('common.allTabs') : tabName(id))}
      onChange={choose}
    />
  );
}
