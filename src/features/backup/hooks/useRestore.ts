import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupProblem } from '@/src/domain/backup/problem';
import type { BackupContent } from '@/src/domain/backup/shape';
import { useServices } from '@/src/hooks/useServices';
import type { RecordCounts } from '@/src/services/backup';

export interface RestoreProposal {
  content: BackupContent;
  /** What it would replace. Null if that cannot be opened. */
  present: RecordCounts | null;
}

type Step =
  | { name: 'checking' }
  | ({ name: 'asking' } & RestoreProposal)
  | { name: 'restoring'; share: number };

export interface Restore {
  step: Step | null;
  start: () => void;
  cancel: () => void;
  confirm: (content: BackupContent) => void;
}

/** Pick a file, check it, ask, replace. */
export function useRestore(): Restore {
  const { t } = useTranslation();
  const { backup, notices } = useServices();
  const [step, setStep] = useState<Step | null>(null);

  function fail(title: string, cause?: string): void {
    setStep(null);
    void notices.ask({
      title,
      message: [cause, t('backup.unchanged')].filter(Boolean).join('\n\n'),
    });
  }

  function refuse(error: unknown): void {
    const { reason, place } =
      error instanceof BackupProblem ? error : new BackupProblem('unopenable');
    fail(t('backup.unreadable'), t(`backup.cause.${reason}`, { place }));
  }

  async function propose(): Promise<void> {
    const file = await backup.pick();
    if (!file) return;
    setStep({ name: 'checking' });
    const present = await backup.countPresent();
    setStep({ name: 'asking', present, content: await backup.read(file) });
  }

  async function replace(content: BackupContent): Promise<void> {
    const show = (share: number): void => setStep({ name: 'restoring', share });
    show(0);
    await backup.restore(content, show);
    setStep(null);
    notices.tell(t('backup.restored'));
  }

  return {
    step,
    start: () => propose().catch(refuse),
    cancel: () => setStep(null),
    confirm: (content) => replace(content).catch(() => fail(t('backup.notRestored'))),
  };
}
