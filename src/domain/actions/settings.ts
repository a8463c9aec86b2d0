import { LIMITS } from '@/src/constants/limits';
import type { Patch } from '../book/patch';
import { TOTAL_MODES, type Settings } from '../book/settings';
import { presetsOf, withPreset } from '../book/symbols';
import { widgetItems } from '../book/widget';
import { Refusal } from '../refusal';
import type { Moment } from './moment';

export function changeSettings(_: Moment, settings: Partial<Settings>): Patch {
  return { settings };
}

export function addPreset({ book }: Moment, symbol: string, regionSymbol: string): Patch {
  const currencyPresets = withPreset(presetsOf(book.settings, regionSymbol), symbol);
  return { settings: { currencyPresets } };
}

export function removePreset({ book }: Moment, symbol: string, regionSymbol: string): Patch {
  const presets = presetsOf(book.settings, regionSymbol);
  return { settings: { currencyPresets: presets.filter((preset) => preset !== symbol) } };
}

export function cycleTotalMode({ book }: Moment): Patch {
  return { settings: { totalMode: TOTAL_MODES[book.settings.totalMode + 1] ?? 0 } };
}

export function toggleWidgetItem({ book }: Moment, itemId: string): Patch {
  const ids = widgetItems(book).map(({ id }) => id);
  const widgetItemIds = ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId];
  if (widgetItemIds.length > LIMITS.widgetItems) throw new Refusal('widgetLimit');
  return { settings: { widgetItemIds } };
}
