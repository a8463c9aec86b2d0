import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { tabNameIn } from '@/src/domain/book/lookup';
import { useServices } from './useServices';

export function useTabName(): (tabId: string | null) => string {
  const { t } = useTranslation();
  const tabs = useStore(useServices().book.state, ({ book }) => book.tabs);
  return (tabId) => tabNameIn(tabs, tabId, t('common.favorites'));
}
