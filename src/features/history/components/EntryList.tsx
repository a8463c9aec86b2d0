import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/src/components/common';
import { SmallPrint } from '@/src/components/core';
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
    <GroupedList
      groups={[{ rows: entries }]}
      onEndReached={loadMore}
      head={
        <>
          <BalanceCard item={item} now={now} />
          <SmallPrint text={t('history.hint')} />
        </>
      }
      renderRow={(entry) => (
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
      )}
    />
  );
}
