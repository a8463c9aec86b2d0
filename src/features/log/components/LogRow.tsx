import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountLines } from '@/src/components/common';
import { Tag, Touchable } from '@/src/components/core';
import { differenceOf } from '@/src/domain/book/entries';
import { useServices } from '@/src/hooks/useServices';
import { useTabName } from '@/src/hooks/useTabName';
import type { LoggedEntry } from '../hooks/useLog';

interface Props extends LoggedEntry {
  /** The log has the date in its headings, and the calendar has the tab in its picker. */
  place: 'log' | 'calendar';
}

/** An entry among those of other items. It leads to its item's history. */
export function LogRow({ entry, item, place }: Props): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const navigation = useNavigation();
  const tabName = useTabName();
  const context =
    place === 'log'
      ? [formats.time(entry.recordedAt), tabName(item.tabId)]
      : [formats.date(entry.recordedAt)];
  return (
    <Touchable
      testID={`${place}-entry`}
      onPress={() => navigation.navigate('ItemHistory', { itemId: item.id })}
    >
      <AmountLines
        title={item.name}
        value={{ amount: entry.amount, currencySymbol: item.currencySymbol }}
        notes={[...context, entry.comment]}
        change={differenceOf(entry)}
        aside={<Tag tone="accent" text={t('log.added')} />}
      />
    </Touchable>
  );
}
