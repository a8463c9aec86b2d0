import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/src/components/layout';
import type { RouteProps } from '@/src/contexts/routes';
import { EntryEditor } from '../components/EntryEditor';
import { useEntrySubject } from '../hooks/useEntryForm';

export function EntryEditScreen({ route }: RouteProps<'EntryEdit'>): ReactElement {
  const { t } = useTranslation();
  const subject = useEntrySubject(route.params);
  return <Page title={t('history.editTitle')}>{subject && <EntryEditor subject={subject} />}</Page>;
}
