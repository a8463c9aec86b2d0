import { TAB_SWATCHES, type Swatch } from '@/src/constants/colors';
import { useLook } from './useLook';

/** A tab's colours. Without an index, as for favourites, they are those of a plain card. */
export function useSwatch(colorIndex: number | null): Swatch {
  const { colors } = useLook();
  return (
    TAB_SWATCHES[colorIndex ?? -1] ?? {
      fill: colors.surface,
      text: colors.text,
      muted: colors.muted,
    }
  );
}
