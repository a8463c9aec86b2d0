import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/src/components/core';
import { BarPage } from '@/src/components/layout';
import { TAB_SWATCHES, TAB_TINT_ALPHA } from '@/src/constants/colors';
import { colorIndexOf } from '@/src/domain/book/lookup';
import { AdSlot } from '@/src/features/purchase';
import { TabStrip } from '@/src/features/tabs';
import { TotalCard } from '@/src/features/total';
import type { Balances } from '../hooks/useBalances';
import { BalanceList } from './BalanceList';
import { BalancesSheets } from './BalancesSheets';

export function BalancesView(balances: Balances): ReactElement {
  const { t } = useTranslation();
  const { book, today, tabId, items, rowEvents, sheet, openSheet, addItem } = balances;
  const swatch = TAB_SWATCHES[colorIndexOf(book.tabs, tabId) ?? -1];
  return (
    <BarPage
      title={t('main.title')}
      tint={swatch && swatch.fill + TAB_TINT_ALPHA}
      actions={
        <>
          <RoundButton look="primary" icon={Plus} label={t('main.new')} onPress={addItem} />
          <RoundButton icon={Star} label={t('main.jump')} onPress={balances.openFavorites} />
          <RoundButton
            icon={Ellipsis}
            label={t('main.more')}
            onPress={() => openSheet({ kind: 'more', id: tabId })}
          />
        </>
      }
    >
      <TabStrip
        tabs={book.tabs}
        openTabId={tabId}
        onOpen={balances.openTab}
        onEdit={(id) => openSheet({ kind: 'tab', id })}
      />
      <TotalCard openTabId={tabId} />
      <BalanceList
        tabId={tabId ?? ''}
        items={items}
        settings={book.settings}
        today={today}
        on={rowEvents}
        onAdd={addItem}
      />
      <AdSlot />
      <BalancesSheets book={book} tabId={tabId ?? ''} sheet={sheet} openSheet={openSheet} />
    </BarPage>
  );
}
