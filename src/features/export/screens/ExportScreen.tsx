import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoItems } from '@/src/components/common';
import { Page } from '@/src/components/layout';
import { liveItems } from '@/src/domain/book/lookup';
import { useBook } from '@/src/hooks/useBook';
import { ExportForm } from '../components/ExportForm';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const empty = liveItems(useBook().book).length === 0;
  return (
    <Page title={t('exporting.title')}>
      {empty ? (
        <NoItems icon={Share} title={t('exporting.empty')} hint={t('exporting.emptyHint')} />
      ) : (
        <ExportForm />
      )}
    </Page>
  );
}
