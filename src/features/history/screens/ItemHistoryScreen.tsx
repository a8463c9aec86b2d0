import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/src/components/layout';
import type { RouteProps } from '@/src/contexts/routes';
import { useBook } from '@/src/hooks/useBook';
import { EntryList } from '../components/EntryList';

export function ItemHistoryScreen({ route }: RouteProps<'ItemHistory'>): ReactElement {
  const { t } = useTranslation();
  const { book, now } = useBook();
  const item = book.items.find(({ id }) => id === route.params.itemId);
  return <Page title={t('history.title')}>{item && <EntryList item={item} now={now} />}</Page>;
}
