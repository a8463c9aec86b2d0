import { useRef, useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useLatest } from '@/src/hooks/useLatest';
import { useServices } from '@/src/hooks/useServices';
import type { Unsubscribe } from '@/src/ports/system';
import { dragGesture, type Drag, type DragListener, type Track } from './dragGesture';

interface Options<Row> {
  axis: 'x' | 'y';
  rows: readonly Row[];
  track: Omit<Track, 'count'>;
  /** The row stays where it was dropped until this settles. */
  onReorder: (row: Row, to: number) => Promise<unknown>;
  /** The width of a strip at the left where a long press means something else. */
  leftMargin?: number;
}

interface Reorder<Row> {
  gesture: PanGesture;
  lifted: Row | undefined;
  liftedPosition: SharedValue<number>;
  /** How far a row stands from its place to make room. Null while nothing is lifted. */
  shiftOf: (index: number) => number | null;
}

export function useReorder<Row>({
  axis,
  rows,
  track,
  onReorder,
  leftMargin = 0,
}: Options<Row>): Reorder<Row> {
  const { haptics, surface } = useServices().ports;
  const [held, setHeld] = useState<{ drag: Drag; rows: readonly Row[] } | null>(null);
  const liftedPosition = useSharedValue(0);
  const release = useRef<Unsubscribe>(undefined);

  const listener = useLatest<DragListener>({
    track: { ...track, count: rows.length },
    onLift(drag) {
      release.current = surface.claimTouch();
      haptics.play('lift');
      setHeld({ drag, rows });
    },
    onMove: (position) => liftedPosition.set(position),
    onRetarget(drag) {
      haptics.play('key');
      setHeld({ drag, rows });
    },
    async onDrop({ from, to }) {
      release.current?.();
      const row = rows[from];
      if (row !== undefined && from !== to) await onReorder(row, to);
      setHeld(null);
    },
  });
  const [gesture] = useState(() => dragGesture(axis, listener).hitSlop({ left: -leftMargin }));
  // Once the rows have their new order, the drag's shifts would move them a second time.
  const drag = held?.rows === rows ? held.drag : null;

  function shiftOf(index: number): number | null {
    if (!drag) return null;
    if (index > drag.from && index <= drag.to) return -drag.size;
    return index < drag.from && index >= drag.to ? drag.size : 0;
  }

  return { gesture, lifted: drag ? rows[drag.from] : undefined, liftedPosition, shiftOf };
}
