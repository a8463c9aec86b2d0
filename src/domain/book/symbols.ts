import { LIMITS } from '@/src/constants/limits';
import { symbolKey } from '../amounts/sum';
import { Refusal } from '../refusal';
import { itemsOfTab, liveItems } from './lookup';
import type { Book, Item } from './model';
import type { Settings } from './settings';

const COMMON_SYMBOLS = ['¥', '$', '€', '£'];

export function presetsOf(
  settings: Pick<Settings, 'currencyPresets'>,
  regionSymbol: string,
): string[] {
  return (
    settings.currencyPresets ??
    [...new Set([symbolKey(regionSymbol), ...COMMON_SYMBOLS])].filter((symbol) => symbol !== '')
  );
}

export function withPreset(presets: string[], symbol: string): string[] {
  if (symbol === '' || presets.some((preset) => symbolKey(preset) === symbolKey(symbol)))
    return presets;
  if (presets.length >= LIMITS.presets) throw new Refusal('presetLimit');
  return [...presets, symbol];
}

function mostUsedSymbol(items: readonly Item[]): string | undefined {
  const uses = new Map<string, number>();
  for (const { currencySymbol } of items)
    uses.set(currencySymbol, (uses.get(currencySymbol) ?? 0) + 1);
  return [...uses].sort(([, a], [, b]) => b - a)[0]?.[0];
}

export function symbolForNewItem(book: Book, tabId: string | null, regionSymbol: string): string {
  return (
    mostUsedSymbol(tabId === null ? [] : itemsOfTab(book, tabId)) ??
    mostUsedSymbol(liveItems(book)) ??
    symbolKey(regionSymbol)
  );
}
