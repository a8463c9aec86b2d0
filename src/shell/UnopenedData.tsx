import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/common';
import { Button } from '@/src/components/core';
import { Frame, PageBody, PageFoot } from '@/src/components/layout';
import { RestoreDialogs, useRestore } from '@/src/features/backup';
import { useServices } from '@/src/hooks/useServices';

/** The screen for a database that cannot be opened, or that a later release wrote. */
export function UnopenedData({ newer }: { newer: boolean }): ReactElement {
  const { t } = useTranslation();
  const { book, notices } = useServices();
  const restore = useRestore();
  const cause = newer ? 'newer' : 'damaged';

  async function retry(): Promise<void> {
    await book.open();
    if (book.state.getState().status !== 'ready') notices.tell(t('shell.stillUnopened'));
  }

  return (
    <Frame>
      <PageBody>
        <EmptyState
          icon={DatabaseZap}
          title={t(`shell.${cause}.title`)}
          hint={t(`shell.${cause}.hint`)}
        />
      </PageBody>
      <PageFoot>
        <Button label={t('common.retry')} onPress={retry} />
        <Button
          testID="restore-backup"
          look="plain"
          label={t('backup.restore')}
          onPress={restore.start}
        />
      </PageFoot>
      <RestoreDialogs {...restore} />
    </Frame>
  );
}
