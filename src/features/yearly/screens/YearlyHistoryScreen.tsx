import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoItems } from '@/src/components/common';
import { BarPage } from '@/src/components/layout';
import { YearlyView } from '../components/YearlyView';
import { useYearly } from '../hooks/useYearly';

export function YearlyHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const yearly = useYearly();
  return (
    <BarPage title={t('yearly.title')}>
      {yearly.empty ? (
        <NoItems icon={ChartColumn} title={t('yearly.empty')} hint={t('yearly.emptyHint')} />
      ) : (
        yearly.chosen && <YearlyView {...yearly} chosen={yearly.chosen} />
      )}
    </BarPage>
  );
}
