import type { Entry, EntryLine, Timeline } from '@/src/domain/book/model';
import type { EntryQuery } from '@/src/ports/repository';
import type { SqlConnection, SqlParams } from '@/src/ports/database';
import { selectJson } from '../database/connection';
import { ENTRIES, jsonRows, type Stored } from '../database/tables';
import { centsOrNull, NEWEST_FIRST } from './bookQueries';

const CONDITIONS = [
  ['itemId', 'line.itemId = $itemId'],
  ['from', 'line.recordedAt >= $from'],
  ['to', 'line.recordedAt <= $to'],
  [
    'afterId',
    '(line.recordedAt, line.seq) < (SELECT recordedAt, seq FROM entries WHERE id = $afterId)',
  ],
] as const;

export async function selectEntryLines(db: SqlConnection, query: EntryQuery): Promise<EntryLine[]> {
  const params: SqlParams = { $limit: query.limit ?? -1 };
  const conditions = ['items.deletedAt IS NULL'];
  for (const [name, condition] of CONDITIONS) {
    const value = query[name];
    if (value === undefined) continue;
    params[`$${name}`] = value;
    conditions.push(condition);
  }
  // CROSS JOIN makes SQLite walk the entries' index in order, and stop at the limit.
  const source = `
    SELECT line.*,
      (SELECT amount FROM entries
       WHERE itemId = line.itemId AND (recordedAt, seq) < (line.recordedAt, line.seq)
       ${NEWEST_FIRST} LIMIT 1) AS previousAmount
    FROM entries AS line CROSS JOIN items ON items.id = line.itemId
    WHERE ${conditions.join(' AND ')}
    ORDER BY line.recordedAt DESC, line.seq DESC LIMIT $limit`;
  const columns = [...ENTRIES.columns, 'previousAmount', 'seq'];
  const rows = await selectJson<Stored<EntryLine>[]>(db, jsonRows(columns, source), params);
  return rows.map((row) => ({
    ...row,
    amount: BigInt(row.amount),
    previousAmount: centsOrNull(row.previousAmount),
  }));
}

export function selectTimelines(
  db: SqlConnection,
  itemIds: readonly string[],
): Promise<Timeline[]> {
  return selectJson(
    db,
    `(SELECT format('[%s]', group_concat((
        SELECT json_object('times', json_group_array(recordedAt), 'amounts', json_group_array(amount))
        FROM (SELECT recordedAt, amount FROM entries WHERE itemId = ids.value ORDER BY recordedAt, seq)
      ))) FROM json_each($ids) AS ids)`,
    { $ids: JSON.stringify(itemIds) },
  );
}

export async function selectAllEntries(db: SqlConnection): Promise<Entry[]> {
  const source = 'SELECT * FROM entries ORDER BY seq';
  const rows = await selectJson<Stored<Entry>[]>(db, jsonRows(ENTRIES.columns, source));
  return rows.map((row) => ({ ...row, amount: BigInt(row.amount) }));
}
