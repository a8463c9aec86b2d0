import type { Archive, Standing } from '@/src/domain/book/model';
import { itemsWithChangedHistory, type Patch } from '@/src/domain/book/patch';
import type { Instant } from '@/src/domain/time';
import type { SqlConnection } from '@/src/ports/database';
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

export async function writeArchive(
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
