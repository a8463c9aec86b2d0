import { NewerDataError } from '@/src/ports/repository';
import type { SqlConnection } from '@/src/ports/database';

/** Migration n takes the database to version n. A released one is never edited: add the next. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE tabs (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     colorIndex INTEGER,
     position INTEGER NOT NULL,
     createdAt INTEGER NOT NULL
   ) STRICT;

   -- tabId has no foreign key, because a trashed item keeps the id of a deleted tab.
   -- The last three columns repeat the newest two entries, so that launch need not read them.
   CREATE TABLE items (
     id TEXT PRIMARY KEY,
     tabId TEXT NOT NULL,
     name TEXT NOT NULL,
     currencySymbol TEXT NOT NULL,
     comment TEXT NOT NULL,
     includeInTotal INTEGER NOT NULL,
     favoriteMark INTEGER NOT NULL,
     favIncludeInTotal INTEGER NOT NULL,
     position INTEGER NOT NULL,
     favoritePosition INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     deletedAt INTEGER,
     amount INTEGER NOT NULL DEFAULT 0,
     recordedAt INTEGER NOT NULL DEFAULT 0,
     previousAmount INTEGER
   ) STRICT;

   -- seq is the order of writing, which settles entries at the same instant.
   CREATE TABLE entries (
     seq INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     itemId TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
     amount INTEGER NOT NULL,
     comment TEXT NOT NULL,
     recordedAt INTEGER NOT NULL,
     kind TEXT NOT NULL CHECK (kind = 'add' OR kind = 'update')
   ) STRICT;
   CREATE INDEX entriesByItem ON entries (itemId, recordedAt, seq, amount);
   CREATE INDEX entriesByTime ON entries (recordedAt);

   CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;`,
];

/** Brings the database up to date in one transaction, and returns the version that it had. */
export async function migrate(db: SqlConnection): Promise<number> {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', {});
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDataError();
  if (version < MIGRATIONS.length) {
    const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
    await db.withTransactionAsync(() => db.execAsync(steps.join('\n')));
  }
  return version;
}
