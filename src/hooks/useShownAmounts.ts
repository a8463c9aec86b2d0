import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Formats } from '@/src/services/formats';
import { useServices } from './useServices';

export type ShownAmounts = Pick<Formats, 'amount' | 'change'> & { hidden: boolean };

/** Amounts for Main, where the eye button can hide them. */
export function useShownAmounts(): ShownAmounts {
  const { t } = useTranslation();
  const { formats, preferences } = useServices();
  const hidden = useStore(preferences.state, (state) => state.amountsHidden);
  const mask = (): string => t('main.hiddenAmount');
  return hidden ? { hidden, amount: mask, change: mask } : { ...formats, hidden };
}
