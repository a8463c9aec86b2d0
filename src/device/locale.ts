import { getCalendars, getLocales } from 'expo-localization';
import { LIMITS } from '@/src/constants/limits';
import type { DeviceLocale } from '@/src/ports/system';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencySymbol, currencyCode }, ...others] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTags: [languageTag, ...others.map((other) => other.languageTag)],
    currencySymbol:
      [currencySymbol, currencyCode].find((name) => name && name.length <= LIMITS.symbol) ?? '',
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
