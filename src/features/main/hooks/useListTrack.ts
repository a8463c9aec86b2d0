import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { Track } from '@/src/components/reorder';

export function useListTrack<Row>(list: RefObject<FlashListRef<Row> | null>): Omit<Track, 'count'> {
  return {
    spanOf(index) {
      const layout = list.current?.getLayout(index);
      return (
        layout && {
          start: layout.y + (list.current?.getFirstItemOffset() ?? 0),
          size: layout.height,
        }
      );
    },
    viewport: () => ({
      start: list.current?.getAbsoluteLastScrollOffset() ?? 0,
      size: list.current?.getWindowSize().height ?? 0,
    }),
    scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
  };
}
