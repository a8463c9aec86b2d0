import { useTranslation } from 'react-i18next';
import type { SumFact } from '@/src/components/common';
import { cycleTotalMode } from '@/src/domain/actions/settings';
import { isMixed, type Sum } from '@/src/domain/amounts/sum';
import { colorIndexOf } from '@/src/domain/book/lookup';
import { canCompare, summarizeTotal, type TotalSummary } from '@/src/domain/book/totals';
import { lastMonthEnd } from '@/src/domain/time';
import { useAction } from '@/src/hooks/useAction';
import { useBook } from '@/src/hooks/useBook';
import { useServices } from '@/src/hooks/useServices';
import { useShownAmounts, type ShownAmounts } from '@/src/hooks/useShownAmounts';
import { useTabName } from '@/src/hooks/useTabName';

interface Total {
  label: string;
  sum: Sum;
  write: ShownAmounts['amount'];
  /** The small print: only what applies. */
  facts: SumFact[];
  colorIndex: number | null;
  hidden: boolean;
  toggleHidden: () => void;
  /** Says why not, if there are too few tabs for the modes. */
  mayChangeMode: () => boolean;
  cycle: () => void;
}

const MODE_NAMES = [
  'first',
  'second',
  'sum',
  'difference',
  'counted',
  'leftOut',
  'everything',
  'net',
] as const;

export function useTotalLabel(): (summary: TotalSummary) => string {
  const { t } = useTranslation();
  const tabName = useTabName();
  return ({ mode, firstTabId, secondTabId }) =>
    firstTabId === null
      ? t('total.plain')
      : t(`total.mode.${MODE_NAMES[mode]}`, {
          first: tabName(firstTabId),
          second: tabName(secondTabId),
        });
}

export function useTotal(openTabId: string | null): Total {
  const { t } = useTranslation();
  const { formats, notices, preferences } = useServices();
  const { book, now } = useBook();
  const act = useAction();
  const shown = useShownAmounts();
  const labelOf = useTotalLabel();
  const summary = summarizeTotal(book, openTabId);
  const { sum, change, grandTotal, leftOut } = summary;

  const fact = (name: string, part: Sum): SumFact => ({
    name: isMixed(part) ? t('total.mixedFact', { name }) : name,
    figures: [shown.amount(part.amount, part.currencySymbol)],
  });
  const facts = [
    change !== null && {
      name: t('total.sinceMonthEnd', { day: formats.date(lastMonthEnd(now), 'dayOfYear') }),
      figures: [shown.change(change)],
    },
    grandTotal !== null && fact(t('common.allTabs'), grandTotal),
    leftOut !== null && fact(t('common.leftOut'), leftOut),
  ].filter((applying) => applying !== false);

  function mayChangeMode(): boolean {
    if (!canCompare(book)) notices.tell(t('total.needsSecondTab'));
    return canCompare(book);
  }

  return {
    label: labelOf(summary),
    sum,
    write: shown.amount,
    facts,
    colorIndex: colorIndexOf(book.tabs, openTabId),
    hidden: shown.hidden,
    toggleHidden: () => preferences.set({ amountsHidden: !shown.hidden }),
    mayChangeMode,
    cycle: () => mayChangeMode() && act(cycleTotalMode),
  };
}
