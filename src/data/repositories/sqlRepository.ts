import { createQueue } from '@/src/domain/queue';
import type { Repository } from '@/src/ports/repository';
import type { DatabaseFile, SqlConnection } from '@/src/ports/database';
import { inTransaction, selectJson } from '../database/connection';
import { migrate } from '../database/migrations';
import { selectBook } from './bookQueries';
import { selectAllEntries, selectEntryLines, selectTimelines } from './historyQueries';
import { writeArchive, writePatch } from './writes';

const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY';

export function createSqlRepository(file: DatabaseFile): Repository {
  // Overlapping transactions on one connection would commit each other's work.
  const queue = createQueue();
  let connection: SqlConnection | null = null;

  function read<T>(task: (db: SqlConnection) => Promise<T>): Promise<T> {
    return queue(() => {
      if (!connection) throw new Error('The database is not open');
      return task(connection);
    });
  }

  function write<T>(task: (db: SqlConnection) => Promise<T>): Promise<T> {
    return read((db) => inTransaction(db, () => task(db)));
  }

  async function close(): Promise<void> {
    const closing = connection;
    connection = null;
    await closing?.closeAsync();
  }

  const setAside = (): Promise<void> => close().then(() => file.setAside());

  async function open(): Promise<{ created: boolean }> {
    await close();
    const db = await file.connect();
    try {
      await db.execAsync(PRAGMAS);
      const version = await migrate(db);
      connection = db;
      return { created: version === 0 };
    } catch (error) {
      await db.closeAsync();
      throw error;
    }
  }

  return {
    open: () => queue(open),
    load: (monthEnd) => read((db) => selectBook(db, monthEnd)),
    commit: (patch, monthEnd) => write((db) => writePatch(db, patch, monthEnd)),
    listEntries: (query) => read((db) => selectEntryLines(db, query)),
    timelines: (itemIds) => read((db) => selectTimelines(db, itemIds)),
    countEntries: () => read((db) => selectJson(db, '(SELECT count(*) FROM entries)')),
    readArchive: () =>
      read(async (db) => ({
        ...(await selectBook(db, Number.MAX_SAFE_INTEGER)),
        history: await selectAllEntries(db),
      })),
    replaceAll(archive, onProgress) {
      const replace = (): Promise<void> => read((db) => writeArchive(db, archive, onProgress));
      return replace().catch(async (error: unknown) => {
        // A file can open and still be damaged further in, where no transaction can mend it.
        if (!String(error).includes('disk image is malformed')) throw error;
        await queue(() => setAside().then(open));
        return replace();
      });
    },
    setAside: () => queue(setAside),
  };
}
