import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSlice, Label } from '@/src/components/core';
import { SPACE } from '@/src/constants/tokens';
import type { Item } from '@/src/domain/book/model';
import type { Instant } from '@/src/domain/time';
import { useEntryPages } from '@/src/hooks/useEntryPages';
import { BalanceCard } from './BalanceCard';
import { HistoryRow } from './HistoryRow';

export function EntryList({ item, now }: { item: Item; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries = [], loadMore } = useEntryPages(item.id);
  const [heldId, setHeldId] = useState<string | null>(null);
  return (
    <FlashList
      data={entries}
      onEndReached={loadMore}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.head}>
          <BalanceCard item={item} now={now} />
          <Label kind="caption" tone="muted" style={styles.hint}>
            {t('history.hint')}
          </Label>
        </View>
      }
      renderItem={({ item: entry, index }) => (
        <CardSlice first={index === 0} last={index === entries.length - 1}>
          <HistoryRow
            entry={entry}
            symbol={item.currencySymbol}
            future={entry.recordedAt > now}
            held={entry.id === heldId}
            onHold={() => setHeldId(entry.id)}
            onPress={() =>
              navigation.navigate('EntryEdit', {
                itemId: item.id,
                entryId: entry.id,
                recordedAt: entry.recordedAt,
              })
            }
          />
        </CardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  head: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  hint: { paddingHorizontal: SPACE.xs },
});
