import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackRoutes } from '@/src/contexts/routes';
import { ZERO, type Cents } from '@/src/domain/amounts/cents';
import { latestAfterEdit } from '@/src/domain/book/entries';
import type { EntryLine, Item } from '@/src/domain/book/model';
import type { Instant } from '@/src/domain/time';
import { useAmountEntry, type AmountEntry } from '@/src/hooks/useAmountEntry';
import { useBook } from '@/src/hooks/useBook';
import { useHistoryRead } from '@/src/hooks/useHistoryRead';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useSaving } from '@/src/hooks/useSaving';
import { useServices } from '@/src/hooks/useServices';

export interface EntrySubject {
  item: Item;
  entry: EntryLine;
  newestTwo: EntryLine[];
}

export function useEntrySubject({
  itemId,
  entryId,
  recordedAt,
}: StackRoutes['EntryEdit']): EntrySubject | undefined {
  const item = useBook().book.items.find(({ id }) => id === itemId);
  const [atThatTime, newestTwo = []] =
    useHistoryRead(`entry ${entryId}`, (history) =>
      Promise.all([
        history.listEntries({ itemId, from: recordedAt, to: recordedAt }),
        history.listEntries({ itemId, limit: 2 }),
      ]),
    ) ?? [];
  const entry = atThatTime?.find(({ id }) => id === entryId);
  return item && entry && { item, entry, newestTwo };
}

interface EntryForm {
  amount: AmountEntry;
  recordedAt: Instant;
  /** Keeps the time between 1970 and now. */
  setRecordedAt: (at: Instant) => void;
  /** What the item will show, if the edit makes another entry its latest. */
  consequence: string | undefined;
  failure: string | null;
  save: () => void;
  /** Null for an item's only entry. */
  remove: (() => void) | null;
}

export function useEntryForm({ item, entry, newestTwo }: EntrySubject): EntryForm {
  const { t } = useTranslation();
  const { formats, history, notices, ports } = useServices();
  const amount = useAmountEntry(entry.amount);
  const [recordedAt, setRecordedAt] = useState(entry.recordedAt);
  const { leave } = useLeaveGuard(amount.changed || recordedAt !== entry.recordedAt);
  const { failure, save } = useSaving();
  const edited = { ...entry, recordedAt, amount: amount.cents ?? entry.amount };
  const newLatest = latestAfterEdit(newestTwo, edited);
  const [latest, secondLatest] = newestTwo;
  const money = (cents: Cents): string =>
    formats.amount(cents, item.currencySymbol).replace(' ', '\u00a0');

  async function remove(): Promise<void> {
    const confirmed = await notices.ask({
      title: t('history.deleteTitle'),
      message: t(
        latest?.id === entry.id ? 'history.deleteLatestMessage' : 'history.deleteMessage',
        {
          amount: money(entry.amount),
          day: formats.date(entry.recordedAt),
          name: item.name,
          then: money(secondLatest?.amount ?? ZERO),
        },
      ),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) save(() => history.deleteEntry(entry), leave);
  }

  return {
    amount,
    recordedAt,
    setRecordedAt(at) {
      if (at > ports.clock.now()) notices.tell(t('history.notLaterThanNow'));
      setRecordedAt(Math.max(0, Math.min(at, ports.clock.now())));
    },
    consequence:
      newLatest && t('history.willShow', { name: item.name, amount: money(newLatest.amount) }),
    failure,
    save: () => amount.cents !== null && save(() => history.changeEntry(edited), leave),
    remove: secondLatest ? remove : null,
  };
}
