import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoItems } from '@/src/components/common';
import { BarPage } from '@/src/components/layout';
import { PieView } from '../components/PieView';
import { usePie } from '../hooks/usePie';

export function PieScreen(): ReactElement {
  const { t } = useTranslation();
  const pie = usePie();
  return (
    <BarPage title={t('pie.title')}>
      {pie.empty ? (
        <NoItems icon={ChartPie} title={t('pie.empty')} hint={t('pie.emptyHint')} />
      ) : (
        <PieView {...pie} />
      )}
    </BarPage>
  );
}
