import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarPage, PageBody } from '@/src/components/layout';
import { EnteringCard } from '../components/EnteringCard';

export function SettingsHomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <BarPage title={t('settings.title')}>
      <PageBody>
        <EnteringCard />
      </PageBody>
    </BarPage>
  );
}
