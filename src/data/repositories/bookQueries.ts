import type { Book, Item, Standing, Tab } from '@/src/domain/book/model';
import { DEFAULT_SETTINGS, type Settings } from '@/src/domain/book/settings';
import type { Instant } from '@/src/domain/time';
import type { SqlConnection } from '@/src/ports/database';
import { selectJson } from '../database/connection';
import { ITEMS, jsonRows, TABS, type Stored } from '../database/tables';

const OF_ITEM = 'FROM entries WHERE itemId = items.id';
export const NEWEST_FIRST = 'ORDER BY recordedAt DESC, seq DESC';

/** Only an item updated this month needs a look-up. */
const MONTH_END_AMOUNT = `iif(items.recordedAt <= $monthEnd, items.amount,
  (SELECT amount ${OF_ITEM} AND recordedAt <= $monthEnd ${NEWEST_FIRST} LIMIT 1)) AS monthEndAmount`;

export function centsOrNull(stored: number | null): bigint | null {
  return stored === null ? null : BigInt(stored);
}

function standingOf(row: Stored<Standing>): Standing {
  return {
    id: row.id,
    amount: BigInt(row.amount),
    recordedAt: row.recordedAt,
    previousAmount: centsOrNull(row.previousAmount),
    monthEndAmount: centsOrNull(row.monthEndAmount),
  };
}

export async function selectBook(db: SqlConnection, monthEnd: Instant): Promise<Book> {
  const itemColumns = [
    ...ITEMS.columns,
    'amount',
    'recordedAt',
    'previousAmount',
    'monthEndAmount',
  ];
  const [tabs, items, settings] = await selectJson<[Tab[], Stored<Item>[], Partial<Settings>]>(
    db,
    `format('[%s,%s,%s]',
       ${jsonRows(TABS.columns, 'SELECT * FROM tabs ORDER BY position, rowid')},
       ${jsonRows(itemColumns, `SELECT *, ${MONTH_END_AMOUNT} FROM items ORDER BY rowid`)},
       (SELECT json_group_object(key, json(value)) FROM settings))`,
    { $monthEnd: monthEnd },
  );
  return {
    tabs,
    items: items.map((row) => ({
      ...row,
      ...standingOf(row),
      includeInTotal: row.includeInTotal === 1,
      favIncludeInTotal: row.favIncludeInTotal === 1,
    })),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

/** Copies each item's newest entries onto its row. It fails for an item left with no entry. */
export async function refreshStandings(
  db: SqlConnection,
  itemIds: readonly string[],
  monthEnd: Instant,
): Promise<Standing[]> {
  if (itemIds.length === 0) return [];
  const rows = await db.getAllAsync<Stored<Standing>>(
    `UPDATE items SET
       (amount, recordedAt) = (SELECT amount, recordedAt ${OF_ITEM} ${NEWEST_FIRST} LIMIT 1),
       previousAmount = (SELECT amount ${OF_ITEM} ${NEWEST_FIRST} LIMIT 1 OFFSET 1)
     WHERE id IN (SELECT value FROM json_each($ids))
     RETURNING id, amount, recordedAt, previousAmount, ${MONTH_END_AMOUNT}`,
    { $ids: JSON.stringify(itemIds), $monthEnd: monthEnd },
  );
  return rows.map(standingOf);
}
