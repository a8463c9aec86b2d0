import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, NoItems } from '@/src/components/common';
import { BarPage } from '@/src/components/layout';
import { LogRow } from '../components/LogRow';
import { useLog } from '../hooks/useLog';

export function UpdateLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { empty, days, loadMore } = useLog();
  return (
    <BarPage title={t('log.title')}>
      {empty ? (
        <NoItems icon={ScrollText} title={t('log.empty')} hint={t('log.emptyHint')} />
      ) : (
        <GroupedList
          groups={days}
          renderRow={(row) => <LogRow place="log" {...row} />}
          onEndReached={loadMore}
        />
      )}
    </BarPage>
  );
}
