import type { i18n } from 'i18next';
import { createI18n } from '@/src/i18n';
import type { Ports } from '@/src/ports';
import { createBackupService, type BackupService } from './backup';
import { createBookService, type BookService } from './book';
import { createExportingService, type ExportingService } from './exporting';
import { createFormats, type Formats } from './formats';
import { createHistoryService, type HistoryService } from './history';
import { createLockService, type LockService } from './lock';
import { createNoticesService, type NoticesService } from './notices';
import { createPreferencesService, type PreferencesService } from './preferences';
import { createPurchaseService, type PurchaseService } from './purchase';
import { keepWidgetsCurrent } from './widget';

export interface Services {
  ports: Ports;
  i18n: i18n;
  formats: Formats;
  book: BookService;
  history: HistoryService;
  preferences: PreferencesService;
  notices: NoticesService;
  lock: LockService;
  purchase: PurchaseService;
  backup: BackupService;
  exporting: ExportingService;
}

export function createServices(ports: Ports): Services {
  const i18n = createI18n(ports.locale.languageTags);
  const formats = createFormats(ports.locale, i18n);
  const book = createBookService(ports);
  const preferences = createPreferencesService(ports.preferenceStore);
  const notices = createNoticesService();
  const lock = createLockService(ports, preferences, notices, i18n);
  keepWidgetsCurrent(ports.homeScreen, book, i18n.t, formats);
  return {
    ports,
    i18n,
    formats,
    book,
    history: createHistoryService(ports.repository, book),
    preferences,
    notices,
    lock,
    purchase: createPurchaseService(ports, book, lock),
    backup: createBackupService(ports, book, preferences, lock),
    exporting: createExportingService(ports, book, lock, i18n, formats),
  };
}

/** Reads all that the first screen needs. It never rejects. */
export async function startServices({
  ports,
  book,
  preferences,
  lock,
  purchase,
}: Services): Promise<void> {
  const [{ created }, { absent }] = await Promise.all([book.open(), preferences.load()]);
  await lock.start(created && absent);
  purchase.start();
  ports.files.clearTemporary().catch(() => undefined);
}
