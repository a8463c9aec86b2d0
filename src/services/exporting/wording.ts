import type { TFunction } from 'i18next';
import { MINUS } from '@/src/domain/amounts/display';
import { isMixed, type Sum, type Valued } from '@/src/domain/amounts/sum';
import { tabNameIn } from '@/src/domain/book/lookup';
import type { Book } from '@/src/domain/book/model';
import type { Formats } from '../formats';

/** How text that leaves the app writes things. Its minus is the keyboard's. */
export interface Wording {
  t: TFunction;
  formats: Formats;
  money(value: Valued): string;
  /** The subtotals of a mixed sum, or an empty text. */
  mixedNote(sum: Sum): string;
  tabName(tabId: string): string;
}

export function wordingFor({ tabs }: Book, t: TFunction, formats: Formats): Wording {
  const money = ({ amount, currencySymbol }: Valued): string =>
    formats.amount(amount, currencySymbol).replaceAll(MINUS, '-');
  return {
    t,
    formats,
    money,
    mixedNote: (sum) =>
      isMixed(sum) ? `${t('common.mixed')}: ${sum.subtotals.map(money).join(' / ')}` : '',
    tabName: (tabId) => tabNameIn(tabs, tabId, t('common.favorites')),
  };
}
