import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSetting } from '@/src/hooks/useBook';
import { useServices } from '@/src/hooks/useServices';
import { isWaiting, type PurchaseOutcome, type PurchaseState } from '@/src/services/purchase';

interface PurchaseView extends Pick<PurchaseState, 'offer' | 'busy'> {
  owned: boolean;
  canBuy: boolean;
  message: { text: string; tone: 'accent' | 'warning' | 'danger' } | null;
  buy: () => void;
  restore: () => void;
  retry: () => void;
}

export function usePurchase(): PurchaseView {
  const { t } = useTranslation();
  const { purchase } = useServices();
  const { offer, busy, outcome } = useStore(purchase.state);
  const owned = useSetting('adsRemoved');
  useLayoutEffect(() => void purchase.refresh(), [purchase]);

  function messageOf(news: PurchaseOutcome | null): PurchaseView['message'] {
    if (!news || (news.kind === 'owned' && !owned)) return null;
    if (news.kind === 'failed') {
      const lines = [t(`purchase.trouble.${news.trouble}`), news.message];
      return { tone: 'danger', text: lines.filter(Boolean).join('\n') };
    }
    const calm = news.kind === 'owned' || news.kind === 'cancelled';
    return { tone: calm ? 'accent' : 'warning', text: t(`purchase.outcome.${news.kind}`) };
  }

  return {
    offer,
    busy,
    owned,
    canBuy: offer?.kind === 'onSale' && !busy && !isWaiting(outcome),
    message: messageOf(outcome ?? (offer?.kind === 'failed' && !owned ? offer : null)),
    buy: () => purchase.request('purchase'),
    restore: () => purchase.request('restore'),
    retry: purchase.refresh,
  };
}
