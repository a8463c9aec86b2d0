import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { Span, Track } from '@/src/components/reorder';
import type { Tab } from '@/src/domain/book/model';

interface StripTrack {
  track: Track;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  measure: (tabId: string, width: number) => void;
  /** Scrolls just far enough to show the tab, and a little of the next. */
  reveal: (tabId: string | null) => void;
}

const PEEK = 32;

/** Knows where each tab's chip lies in the scrolling strip. */
export function useStripTrack(tabs: readonly Tab[]): StripTrack {
  const scroller = useRef<ScrollView>(null);
  const widths = useRef(new Map<string, number>());
  const viewport = useRef<Span>({ start: 0, size: 0 });

  function spanOf(index: number): Span | undefined {
    const sizes = tabs.map((tab) => widths.current.get(tab.id) ?? 0);
    const size = sizes[index];
    return size
      ? { start: sizes.slice(0, index).reduce((sum, each) => sum + each, 0), size }
      : undefined;
  }

  const scrollTo = (x: number): void => scroller.current?.scrollTo({ x, animated: false });

  return {
    track: { count: tabs.length, spanOf, viewport: () => viewport.current, scrollTo },
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => (viewport.current.start = nativeEvent.contentOffset.x),
      onLayout: ({ nativeEvent }) => (viewport.current.size = nativeEvent.layout.width),
    },
    measure: (tabId, width) => widths.current.set(tabId, width),
    reveal(tabId) {
      const span = spanOf(tabs.findIndex((tab) => tab.id === tabId));
      const { start, size } = viewport.current;
      if (!span || size === 0) return;
      const least = span.start + span.size + PEEK - size;
      scrollTo(Math.max(0, Math.min(span.start - PEEK, Math.max(least, start))));
    },
  };
}
