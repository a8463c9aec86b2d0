import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { LONG_PRESS_MS } from '@/src/constants/tokens';

/** Where a row lies along the scrolling content. */
export interface Span {
  start: number;
  size: number;
}

/** A scrolling run of rows, as a drag needs to know it. */
export interface Track {
  count: number;
  spanOf: (index: number) => Span | undefined;
  viewport: () => Span;
  scrollTo: (offset: number) => void;
}

export interface Drag {
  from: number;
  to: number;
  size: number;
}

export interface DragListener {
  track: Track;
  onLift: (drag: Drag) => void;
  /** Given where the lifted row is in the viewport. */
  onMove: (position: number) => void;
  onRetarget: (drag: Drag) => void;
  onDrop: (drag: Drag) => void;
}

const EDGE = 56;
const FASTEST_SCROLL = 18;

/** The row at a point of the viewport, or the nearest one. */
export function indexAt(track: Track, point: number): number {
  const place = point + track.viewport().start;
  let index = 0;
  while (index < track.count - 1 && place >= (track.spanOf(index + 1)?.start ?? Infinity))
    index += 1;
  return index;
}

export function spanAt(track: Track, point: number): Span | undefined {
  const span = track.spanOf(indexAt(track, point));
  const within = span ? point + track.viewport().start - span.start : -1;
  return span && within >= 0 && within <= span.size ? span : undefined;
}

function scrollSpeed(point: number, viewportSize: number): number {
  const depth = Math.min(0, point - EDGE) + Math.max(0, point - (viewportSize - EDGE));
  return Math.max(-1, Math.min(1, depth / EDGE)) * FASTEST_SCROLL;
}

/** One long-press drag for a whole list, so that rows cost nothing until one is lifted. */
export function dragGesture(axis: 'x' | 'y', listener: () => DragListener): PanGesture {
  let held: { drag: Drag; grip: number; origin: number; point: number } | null = null;

  function follow(): void {
    if (!held) return;
    const { track, onMove, onRetarget } = listener();
    const to = indexAt(track, held.point);
    onMove(held.point - held.grip);
    if (to === held.drag.to) return;
    held.drag = { ...held.drag, to };
    onRetarget(held.drag);
  }

  function scrollAtEdges(): void {
    if (!held) return;
    const { track } = listener();
    const { start, size } = track.viewport();
    const speed = scrollSpeed(held.point, size);
    // A row lifted near an edge scrolls nothing until it is moved towards that edge.
    if (speed * (held.point - held.origin) > 0) {
      track.scrollTo(Math.max(0, start + speed));
      follow();
    }
    requestAnimationFrame(scrollAtEdges);
  }

  const handlers = {
    lift(event: Record<'x' | 'y', number>): void {
      const { track, onLift } = listener();
      const point = event[axis];
      const span = spanAt(track, point);
      if (!span) return;
      const from = indexAt(track, point);
      const grip = point + track.viewport().start - span.start;
      held = { drag: { from, to: from, size: span.size }, grip, origin: point, point };
      follow();
      onLift(held.drag);
      scrollAtEdges();
    },
    move(event: Record<'x' | 'y', number>): void {
      if (held) held.point = event[axis];
      follow();
    },
    drop(_: unknown, completed: boolean): void {
      if (held) listener().onDrop(completed ? held.drag : { ...held.drag, to: held.drag.from });
      held = null;
    },
  };

  return Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(handlers.lift)
    .onUpdate(handlers.move)
    .onEnd(handlers.drop);
}
