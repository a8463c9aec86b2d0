import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import type { i18n } from 'i18next';
import type { Cents } from '@/src/domain/amounts/cents';
import {
  amountText,
  changeText,
  numberStyleOf,
  shortText,
  type NumberStyle,
} from '@/src/domain/amounts/display';
import type { Instant } from '@/src/domain/time';
import type { DeviceLocale } from '@/src/ports/system';

type DatePattern = 'day' | 'dayOfYear' | 'fullDay' | 'weekday' | 'month' | 'monthOfYear' | 'year';

/** Amounts and dates as this device writes them. Day.js keeps every year Gregorian. */
export interface Formats {
  numbers: NumberStyle;
  amount(cents: Cents, symbol?: string): string;
  change(cents: Cents): string;
  /** For the round figures of an axis. */
  short(cents: Cents): string;
  date(at: Instant, pattern?: DatePattern): string;
  /** A month in the least room: its first letter, or its number. */
  monthInitial(at: Instant): string;
  /** As short as `now` allows: "Today", "Mar 5" or "Mar 5, 2024". */
  nearDate(at: Instant, now: Instant): string;
  time(at: Instant): string;
}

export function createFormats(locale: DeviceLocale, { t, language }: i18n): Formats {
  const numbers = numberStyleOf(locale.languageTags[0]);
  const patterns = t('common.pattern', { returnObjects: true });
  const largeUnits = t('common.largeUnits', { returnObjects: true });
  const write = (at: Instant, pattern: keyof typeof patterns = 'day'): string =>
    dayjs(at).locale(language).format(patterns[pattern]);

  return {
    numbers,
    amount: (cents, symbol = '') => amountText(cents, symbol, numbers),
    change: (cents) => changeText(cents, numbers),
    short: (cents) => shortText(cents, largeUnits, numbers),
    date: write,
    monthInitial: (at) => /\d+|./.exec(write(at, 'monthOfYear'))?.[0] ?? '',
    nearDate(at, now) {
      const today = dayjs(now);
      if (today.isSame(at, 'day')) return t('common.today');
      if (today.subtract(1, 'day').isSame(at, 'day')) return t('common.yesterday');
      return write(at, today.isSame(at, 'year') ? 'dayOfYear' : 'day');
    },
    time: (at) => write(at, locale.uses24HourClock ? 'time24' : 'time12'),
  };
}
