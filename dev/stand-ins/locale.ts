import { readDeviceLocale } from '@/src/device/locale';
import type { DeviceLocale } from '@/src/ports/system';

const REGION_SYMBOLS: Record<string, string> = {
  JP: '¥',
  US: '$',
  CA: '$',
  AU: '$',
  GB: '£',
  IN: '₹',
  DE: '€',
  FR: '€',
  ES: '€',
  IT: '€',
  NL: '€',
};

/** A browser tells its languages, but not the region's currency or clock. */
export function readBrowserLocale(): DeviceLocale {
  const locale = readDeviceLocale();
  const [tag] = locale.languageTags;
  const region = new Intl.Locale(tag).maximize().region ?? '';
  return {
    ...locale,
    currencySymbol: REGION_SYMBOLS[region] ?? '',
    uses24HourClock: !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12,
    firstWeekday: ['JP', 'US', 'CA', 'IN'].includes(region) ? 0 : 1,
  };
}
