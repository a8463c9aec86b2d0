import type { SqlConnection, SqlParams } from '@/src/ports/database';

export async function inTransaction<T>(db: SqlConnection, task: () => Promise<T>): Promise<T> {
  let result!: T;
  await db.withTransactionAsync(async () => {
    result = await task();
  });
  return result;
}

/**
 * Evaluates an SQL expression that gives JSON. Rows cross to and from SQLite as one JSON text,
 * which is several times faster than one by one.
 */
export async function selectJson<T>(
  db: SqlConnection,
  expression: string,
  params: SqlParams = {},
): Promise<T> {
  const [row] = await db.getAllAsync<{ json: string }>(`SELECT ${expression} AS json`, params);
  return JSON.parse(String(row?.json)) as T;
}
