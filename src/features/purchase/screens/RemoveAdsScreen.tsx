import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout } from '@/src/components/core';
import { Page, PageBody, PageFoot } from '@/src/components/layout';
import { OfferCard, ThanksCard } from '../components/PurchaseCards';
import { usePurchase } from '../hooks/usePurchase';

export function RemoveAdsScreen(): ReactElement {
  const { t } = useTranslation();
  const { offer, busy, owned, canBuy, message, buy, restore, retry } = usePurchase();
  const mainButton =
    offer?.kind === 'failed' ? (
      <Button label={t('common.retry')} onPress={retry} />
    ) : (
      <Button
        testID="buy"
        label={t(busy === 'purchase' ? 'purchase.busy.purchase' : 'purchase.buy')}
        disabled={!canBuy}
        onPress={buy}
      />
    );
  return (
    <Page title={t('purchase.title')}>
      <PageBody>{owned ? <ThanksCard /> : <OfferCard offer={offer} />}</PageBody>
      <PageFoot>
        {message && <Callout {...message} />}
        {!owned && mainButton}
        <Button
          look="plain"
          label={t(busy === 'restore' ? 'purchase.busy.restore' : 'purchase.restore')}
          disabled={busy !== null}
          onPress={restore}
        />
      </PageFoot>
    </Page>
  );
}
