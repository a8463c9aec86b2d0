import { BackupProblem, MAX_BACKUP_BYTES } from '@/src/domain/backup/problem';
import type { BackupContent } from '@/src/domain/backup/shape';
import { datedName } from '@/src/domain/time';
import type { Ports } from '@/src/ports';
import type { PickedFile } from '@/src/ports/files';
import type { BookService } from './book';
import type { LockService } from './lock';
import type { PreferencesService } from './preferences';

export type RecordCounts = Record<'tabs' | 'items' | 'history', number>;

export interface BackupService {
  /** Zips one snapshot of all data, and hands it to the share sheet. */
  make(): Promise<void>;
  /** Null if the user picks none, or a picker is already open. */
  pick(): Promise<PickedFile | null>;
  /** Null if the data here cannot be read. */
  countPresent(): Promise<RecordCounts | null>;
  /** Checks a file whole, and changes nothing. */
  read(file: PickedFile): Promise<BackupContent>;
  restore(content: BackupContent, onProgress?: (share: number) => void): Promise<void>;
}

/** Launch does not need the format, or the zip library that comes with it. */
const loadFormat = (): Promise<typeof import('@/src/domain/backup')> =>
  import('@/src/domain/backup');

export function createBackupService(
  { repository, files, clock, newId }: Ports,
  book: BookService,
  preferences: PreferencesService,
  { errand }: LockService,
): BackupService {
  let picking = false;
  return {
    async make() {
      const now = clock.now();
      const name = datedName('backup', now);
      const { packBackup } = await loadFormat();
      const zip = await packBackup(await repository.readArchive(), `${name}.json`, now);
      await errand(() => files.share(`${name}.zip`, 'application/zip', zip));
      await preferences.set({ lastBackupAt: now });
    },
    async pick() {
      if (picking) return null;
      picking = true;
      return errand(() => files.pick()).finally(() => (picking = false));
    },
    async countPresent() {
      const {
        status,
        book: { tabs, items },
      } = book.state.getState();
      const history = status === 'ready' ? await repository.countEntries().catch(() => null) : null;
      return history === null ? null : { tabs: tabs.length, items: items.length, history };
    },
    async read(file) {
      if (file.size > MAX_BACKUP_BYTES) throw new BackupProblem('tooLarge');
      return (await loadFormat()).unpackBackup(await file.read(), newId);
    },
    restore: (content, onProgress) =>
      book.replace(
        ({ settings }) => ({ ...content, settings: { ...settings, ...content.settings } }),
        onProgress,
      ),
  };
}
