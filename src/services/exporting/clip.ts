import type { TabStatement } from '@/src/domain/book/statement';
import type { Wording } from './wording';

export function clipText({ lines, total }: TabStatement, { t, money, mixedNote }: Wording): string {
  const line = (name: string, figure: string, note: string): string =>
    `${name}: ${figure}${note && ` (${note})`}`;
  return [
    ...lines.map((item) =>
      line(item.name, money(item), item.counted ? '' : t('exporting.leftOut')),
    ),
    line(t('total.plain'), money(total), mixedNote(total)),
  ].join('\n');
}
