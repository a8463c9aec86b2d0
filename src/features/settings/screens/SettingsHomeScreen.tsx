import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarPage, PageBody, TitledCard } from '@/src/components/layout';
import { BackupCard } from '@/src/features/backup';
import { HomeScreenCard } from '@/src/features/home-screen';
import { LockCard } from '@/src/features/lock';
import { RemoveAdsRow } from '@/src/features/purchase';
import { DisplayCard } from '../components/DisplayCard';
import { EnteringCard } from '../components/EnteringCard';
import { FavoritesCard } from '../components/FavoritesCard';
import { ListCard } from '../components/ListCard';

export function SettingsHomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <BarPage title={t('settings.title')}>
      <PageBody>
        <TitledCard>
          <RemoveAdsRow />
        </TitledCard>
        <LockCard />
        <BackupCard />
        <ListCard />
        <DisplayCard />
        <EnteringCard />
        <FavoritesCard />
        <HomeScreenCard />
      </PageBody>
    </BarPage>
  );
}
