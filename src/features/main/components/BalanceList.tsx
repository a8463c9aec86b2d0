import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { EmptyState, LIST_SETTINGS } from '@/src/components/common';
import { CardSlice } from '@/src/components/core';
import { LiftedRow, ReorderSlot, useReorder } from '@/src/components/reorder';
import { SPACE, TARGET } from '@/src/constants/tokens';
import { extentOf } from '@/src/domain/amounts/scale';
import { countedFlag } from '@/src/domain/book/lookup';
import { FAVORITES, type Item } from '@/src/domain/book/model';
import type { Settings } from '@/src/domain/book/settings';
import type { Instant } from '@/src/domain/time';
import { useItemReorder } from '@/src/features/item-actions';
import type { RowEvents } from '../hooks/useBalances';
import { useListTrack } from '../hooks/useListTrack';
import { ItemRow } from './ItemRow';
import { NewItemRow } from './NewItemRow';

interface Props {
  tabId: string;
  items: Item[];
  settings: Settings;
  today: Instant;
  on: RowEvents;
  onAdd: () => void;
}

export function BalanceList({ tabId, items, settings, today, on, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  const { gesture, lifted, liftedPosition, shiftOf } = useReorder({
    axis: 'y',
    rows: items,
    track: useListTrack(list),
    onReorder: useItemReorder(tabId),
    leftMargin: SPACE.lg + TARGET,
  });
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [tabId]);

  const inFavorites = tabId === FAVORITES;
  const flag = countedFlag(tabId, settings);
  const extent = settings.inlineGraph ? extentOf(items.map((item) => item.amount)) : null;
  const row = (item: Item): ReactElement => (
    <ItemRow
      item={item}
      counted={item[flag]}
      inFavorites={inFavorites}
      today={today}
      extent={extent}
      on={on}
    />
  );
  const newRow = <NewItemRow onPress={onAdd} />;
  const newRowOnTop = settings.newRowPosition === 'top';

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.window}>
        <FlashList
          ref={list}
          data={items}
          {...LIST_SETTINGS}
          renderItem={({ item, index }) => (
            <ReorderSlot axis="y" shift={shiftOf(index)} vacant={item === lifted}>
              <CardSlice first={index === 0} last={index === items.length - 1}>
                {row(item)}
              </CardSlice>
            </ReorderSlot>
          )}
          ListHeaderComponent={newRowOnTop ? <View style={styles.head}>{newRow}</View> : null}
          ListFooterComponent={<View style={styles.foot}>{!newRowOnTop && newRow}</View>}
          ListEmptyComponent={
            inFavorites ? (
              <EmptyState
                icon={Star}
                title={t('main.emptyFavorites')}
                hint={t('main.emptyFavoritesHint')}
              />
            ) : (
              <EmptyState icon={Wallet} title={t('main.empty')} hint={t('main.emptyHint')} />
            )
          }
        />
        {lifted && (
          <LiftedRow axis="y" position={liftedPosition}>
            <CardSlice first last style={styles.lifted}>
              {row(lifted)}
            </CardSlice>
          </LiftedRow>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, marginTop: SPACE.sm, overflow: 'hidden' },
  head: { paddingBottom: SPACE.sm },
  foot: { paddingVertical: SPACE.sm },
  lifted: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
});
