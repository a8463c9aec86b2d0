import { presetsOf } from '@/src/domain/book/symbols';
import { useSetting } from './useBook';
import { useServices } from './useServices';

export function usePresets(): string[] {
  const currencyPresets = useSetting('currencyPresets');
  return presetsOf({ currencyPresets }, useServices().ports.locale.currencySymbol);
}
