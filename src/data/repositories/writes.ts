import type { Archive, Standing } from '@/src/domain/book/model';
import { itemsWithChangedHistory, type Patch } from '@/src/domain/book/patch';
import type { Instant } from '@/src/domain/time';
import type { SqlConnection } from '@/src/ports/database';
import { inTransaction } from '../database/connection';
import { deleteByIds, ENTRIES, ITEMS, TABS, upsert } from '../database/tables';
import { refreshStandings } from './bookQueries';

const ENTRIES_PER_STATEMENT = 2500;

export async function writePatch(
  db: SqlConnection,
  patch: Patch,
  monthEnd: Instant,
): Promise<Standing[]> {
  await upsert(db, TABS, patch.tabs);
  await upsert(db, ITEMS, patch.items);
  await upsert(db, ENTRIES, patch.entries);
  await deleteByIds(
    db,
    ENTRIES,
    patch.removedEntries?.map((entry) => entry.id),
  );
  await deleteByIds(db, ITEMS, patch.removedItemIds);
  await deleteByIds(db, TABS, patch.removedTabIds);
  if (patch.settings) {
    await db.runAsync(
      'REPLACE INTO settings SELECT key, $settings -> fullkey FROM json_each($settings)',
      { $settings: JSON.stringify(patch.settings) },
    );
  }
  return refreshStandings(db, itemsWithChangedHistory(patch), monthEnd);
}

async function refill(
  db: SqlConnection,
  { history, ...rest }: Archive,
  onProgress?: (share: number) => void,
): Promise<void> {
  await db.execAsync(
    'DELETE FROM entries; DELETE FROM items; DELETE FROM tabs; DELETE FROM settings',
  );
  await writePatch(db, rest, 0);
  for (let done = 0; done < history.length; done += ENTRIES_PER_STATEMENT) {
    onProgress?.(done / history.length);
    await upsert(db, ENTRIES, history.slice(done, done + ENTRIES_PER_STATEMENT));
  }
  await refreshStandings(
    db,
    rest.items.map((item) => item.id),
    Number.MAX_SAFE_INTEGER,
  );
}

/** With foreign keys off, SQLite empties a table whole and not row by row. They are checked at the end. */
export async function writeArchive(
  db: SqlConnection,
  archive: Archive,
  onProgress?: (share: number) => void,
): Promise<void> {
  await db.execAsync('PRAGMA foreign_keys = OFF');
  await inTransaction(db, async () => {
    await refill(db, archive, onProgress);
    const strays = await db.getAllAsync('PRAGMA foreign_key_check', {});
    if (strays.length > 0) throw new Error('An entry names a missing item');
  }).finally(() => db.execAsync('PRAGMA foreign_keys = ON'));
}
