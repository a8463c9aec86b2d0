import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FAVORITES } from '@/src/domain/book/model';
import { useServices } from './useServices';

export function useTabName(): (tabId: string | null) => string {
  const { t } = useTranslation();
  const tabs = useStore(useServices().book.state, ({ book }) => book.tabs);
  return (tabId) =>
    tabId === FAVORITES
      ? t('common.favorites')
      : (tabs.find((tab) => tab.id === tabId)?.name ?? '');
}
