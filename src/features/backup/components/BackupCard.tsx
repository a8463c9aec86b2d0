import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MenuRow } from '@/src/components/core';
import { TitledCard } from '@/src/components/layout';
import { useServices } from '@/src/hooks/useServices';
import { useMakeBackup } from '../hooks/useMakeBackup';
import { useRestore } from '../hooks/useRestore';
import { RestoreDialogs } from './RestoreDialogs';

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const { formats, preferences } = useServices();
  const at = useStore(preferences.state, (state) => state.lastBackupAt);
  const { making, make } = useMakeBackup();
  const restore = useRestore();
  const last =
    at === null
      ? t('backup.never')
      : t('backup.last', { day: formats.date(at), time: formats.time(at) });
  return (
    <>
      <TitledCard title={t('backup.title')} note={t('backup.note')}>
        <MenuRow
          testID="make-backup"
          icon={Upload}
          title={t('backup.make')}
          hint={making ? t('backup.making') : last}
          disabled={making}
          onPress={make}
        />
        <MenuRow
          testID="restore-backup"
          icon={Download}
          title={t('backup.restore')}
          hint={t('backup.restoreHint')}
          disabled={making}
          onPress={restore.start}
        />
      </TitledCard>
      <RestoreDialogs {...restore} />
    </>
  );
}
