import { SCHEMES } from '@/src/constants/colors';
import { PAPER } from '@/src/constants/tokens';
import type { Sum } from '@/src/domain/amounts/sum';
import type { StatementLine, TabStatement } from '@/src/domain/book/statement';
import type { Instant } from '@/src/domain/time';
import type { Wording } from './wording';

const { text, muted, line, accent } = SCHEMES.light;

const STYLE = `
  @page { size: A4; margin: ${PAPER.margin}pt; }
  body { margin: 0; color: ${text}; font: 10pt/1.4 -apple-system, Roboto, "Hiragino Sans", sans-serif; }
  h1 { margin: 0; font-size: 20pt; }
  p { margin: 0; color: ${muted}; }
  table { width: 100%; margin-top: 18pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 0; text-align: left; vertical-align: baseline; overflow-wrap: anywhere; }
  td { border-top: 0.5pt solid ${line}; white-space: pre-wrap; }
  th { color: ${muted}; font-size: 8.5pt; font-weight: normal; }
  th:first-child { width: 100%; color: ${accent}; font-size: 13pt; font-weight: bold; }
  td + td, th + th { padding-left: 18pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  th:last-child { min-width: 84pt; }
  small { display: block; color: ${muted}; font-size: 8.5pt; font-weight: normal; }
  .total { break-before: avoid; font-weight: bold; }
  .total td { border-top: 1pt solid ${text}; }`;

function escaped(words: string): string {
  return words.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function cell(words: string, note = ''): string {
  return `<td>${escaped(words)}<small>${escaped(note)}</small></td>`;
}

/** The page that the PDF is printed from. A table's head repeats on each sheet that it reaches. */
export function statementHtml(
  statements: readonly TabStatement[],
  grandTotal: Sum,
  now: Instant,
  { t, formats, money, mixedNote, tabName }: Wording,
): string {
  const row = (item: StatementLine): string =>
    `<tr>${cell(item.name, item.comment)}${cell('', formats.date(item.updatedAt))}${cell(money(item), item.counted ? '' : t('common.leftOut'))}</tr>`;
  const totalRow = (name: string, sum: Sum): string =>
    `<tr class="total">${cell(name, mixedNote(sum))}${cell('')}${cell(money(sum))}</tr>`;
  const tables = statements.map(({ tabId, lines, total }) => {
    const heads = [tabName(tabId), t('exporting.column.updated'), t('exporting.column.amount')];
    const head = `<thead><tr>${heads.map((words) => `<th>${escaped(words)}</th>`).join('')}</tr></thead>`;
    return `<table>${head}${lines.map(row).join('')}${totalRow(t('total.plain'), total)}</table>`;
  });
  if (tables.length > 1)
    tables.push(`<table>${totalRow(t('total.mode.counted'), grandTotal)}</table>`);

  return `<!doctype html>
<html lang="${t('exporting.language')}">
<head><meta charset="utf-8"><title>${t('exporting.statement')}</title><style>${STYLE}</style></head>
<body>
<h1>${t('exporting.statement')}</h1>
<p>${t('common.appName')} · ${formats.date(now)} ${formats.time(now)}</p>
${tables.join('\n')}
</body>
</html>`;
}
