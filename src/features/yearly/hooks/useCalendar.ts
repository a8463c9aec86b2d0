import dayjs from 'dayjs';
import { useState } from 'react';
import type { DayState } from '@/src/components/common';
import { itemsOfTab } from '@/src/domain/book/lookup';
import { noonOf, type Instant } from '@/src/domain/time';
import { withItems, type LoggedEntry } from '@/src/features/log';
import { useBook } from '@/src/hooks/useBook';
import { useHistoryRead } from '@/src/hooks/useHistoryRead';

export interface EntryCalendar {
  month: Instant;
  /** The month is known to have no entry. */
  quiet: boolean;
  /** The day that the entries are narrowed to. */
  day: Instant | null;
  entries: LoggedEntry[];
  stateOf: (day: Instant) => DayState;
  toggleDay: (day: Instant) => void;
}

/** One tab's entries in one month. Without a tab it reads nothing. */
export function useCalendar(tabId: string | null, month: Instant): EntryCalendar {
  const { book, now } = useBook();
  const [wantedDay, setDay] = useState<Instant | null>(null);
  const end = dayjs(month).endOf('month').valueOf();
  const read = useHistoryRead(`entries of ${tabId} in ${month}`, async (history) =>
    tabId === null ? [] : history.listEntries({ from: month, to: end < now ? end : undefined }),
  );
  const entries = tabId === null ? [] : withItems(read ?? [], itemsOfTab(book, tabId));
  const days = entries.map(({ entry }) => noonOf(entry.recordedAt));
  const day = days.find((each) => each === wantedDay) ?? null;

  return {
    month,
    quiet: read !== undefined && entries.length === 0,
    day,
    entries: entries.filter((_, index) => day === null || days[index] === day),
    stateOf(each) {
      if (each === day) return 'chosen';
      return days.includes(each) ? 'marked' : 'quiet';
    },
    toggleDay: (each) => setDay(each === day ? null : each),
  };
}
