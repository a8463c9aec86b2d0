import type { Entry, ItemFields, Tab } from '@/src/domain/book/model';
import type { SqlConnection } from '@/src/ports/database';

interface Table<T> {
  name: string;
  columns: readonly (keyof T & string)[];
}

export const TABS: Table<Tab> = {
  name: 'tabs',
  columns: ['id', 'name', 'colorIndex', 'position', 'createdAt'],
};

export const ITEMS: Table<ItemFields> = {
  name: 'items',
  columns: [
    'id',
    'tabId',
    'name',
    'currencySymbol',
    'comment',
    'includeInTotal',
    'favoriteMark',
    'favIncludeInTotal',
    'position',
    'favoritePosition',
    'updatedAt',
    'deletedAt',
  ],
};

export const ENTRIES: Table<Entry> = {
  name: 'entries',
  columns: ['id', 'itemId', 'amount', 'comment', 'recordedAt', 'kind'],
};

/** A record as SQLite holds it: cents and flags are integers. */
export type Stored<T> = {
  [K in keyof T]: T[K] extends infer V ? (V extends bigint | boolean ? number : V) : never;
};

/** An SQL expression for a JSON array with one object for each row that `source` gives. */
export function jsonRows(columns: readonly string[], source: string): string {
  const pairs = columns.map((column) => `'${column}', ${column}`).join(', ');
  return `(SELECT json_group_array(json_object(${pairs})) FROM (${source}))`;
}

/** Adds or replaces records by id, in one statement. */
export async function upsert<T>(
  db: SqlConnection,
  { name, columns }: Table<T>,
  records: readonly T[] = [],
): Promise<void> {
  if (records.length === 0) return;
  // One amount's cents fit a safe integer.
  const rows = records.map((record) =>
    columns.map((column) =>
      typeof record[column] === 'bigint' ? Number(record[column]) : record[column],
    ),
  );
  const changes = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  await db.runAsync(
    `INSERT INTO ${name} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
     FROM json_each($rows) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${changes.join(', ')}`,
    { $rows: JSON.stringify(rows) },
  );
}

export async function deleteByIds<T>(
  db: SqlConnection,
  { name }: Table<T>,
  ids: readonly string[] = [],
): Promise<void> {
  if (ids.length === 0) return;
  await db.runAsync(`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each($ids))`, {
    $ids: JSON.stringify(ids),
  });
}
