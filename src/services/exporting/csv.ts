import dayjs from 'dayjs';
import { bareText } from '@/src/domain/amounts/display';
import type { Entry } from '@/src/domain/book/model';
import type { StatementLine } from '@/src/domain/book/statement';
import type { Wording } from './wording';

const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet runs a cell that starts so, and a Japanese one the full-width forms too. */
const FORMULA = /^[=+\-@＝＋－＠]/;

function textCell(text: string): string {
  return `"${text.replace(FORMULA, "'$&").replaceAll('"', '""')}"`;
}

type Balance = Pick<Entry, 'itemId' | 'amount' | 'comment' | 'recordedAt'>;

/** A row for each line's balance or, given the history, for each of their entries by date. */
export function csvText(
  lines: readonly StatementLine[],
  history: readonly Entry[] | null,
  { t, tabName }: Wording,
): string {
  const items = new Map(
    lines.map(({ id, tabId, name, currencySymbol, counted }) => [
      id,
      {
        names: [tabName(tabId), name, currencySymbol].map(textCell).join(),
        counted: counted ? 'TRUE' : 'FALSE',
      },
    ]),
  );
  const balances: Balance[] = history
    ? [...history].sort((a, b) => a.recordedAt - b.recordedAt)
    : lines.map((line) => ({ ...line, itemId: line.id, recordedAt: line.updatedAt }));
  const rows = balances.flatMap(({ itemId, amount, comment, recordedAt }) => {
    const item = items.get(itemId);
    if (!item) return [];
    const date = dayjs(recordedAt).format('YYYY-MM-DD HH:mm:ss');
    return `${item.names},${bareText(amount)},${item.counted},${textCell(comment)},${date}\r\n`;
  });
  const columns = [
    'tab',
    'name',
    'symbol',
    'amount',
    'counted',
    'comment',
    history ? 'date' : 'updated',
  ] as const;
  return `${BYTE_ORDER_MARK}${columns.map((name) => t(`exporting.column.${name}`)).join()}\r\n${rows.join('')}`;
}
