import { useTranslation } from 'react-i18next';
import { BackupProblem } from '@/src/domain/backup/problem';
import { useServices } from '@/src/hooks/useServices';
import { useTask } from '@/src/hooks/useTask';

export function useMakeBackup(): { making: boolean; make: () => void } {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { busy, run } = useTask((error) =>
    t(error instanceof BackupProblem ? 'backup.cause.tooLarge' : 'backup.failed'),
  );
  return { making: busy, make: () => run(backup.make) };
}
