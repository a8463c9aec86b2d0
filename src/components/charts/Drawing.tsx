import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import type { Surface } from '@/src/ports/surface';
import type { Outline } from './shapes';
import type { SkiaCanvas } from './SkiaCanvas';

const useSkia = create<{ Canvas: typeof SkiaCanvas | null }>(() => ({ Canvas: null }));

async function loadCanvas(surface: Surface): Promise<void> {
  await surface.loadSkia();
  useSkia.setState({ Canvas: (await import('./SkiaCanvas')).SkiaCanvas });
}

interface Props {
  height: number;
  outlinesFor: (width: number) => readonly Outline[];
  /** It stands in a list row, so many show at once. */
  inRow?: boolean;
}

/** A Skia picture as wide as its parent. Its figures must also be given as text. */
export function Drawing({ height, outlinesFor, inRow }: Props): ReactElement {
  const { surface } = useServices().ports;
  const { Canvas } = useSkia();
  const [width, setWidth] = useState(0);

  useEffect(() => {
    // If Skia does not load the figures still show, and the next chart tries again.
    if (!Canvas) loadCanvas(surface).catch(() => undefined);
  }, [Canvas, surface]);

  return (
    <View
      aria-hidden
      style={[styles.drawing, { height }]}
      // A screen out of view measures 0, and should find its picture still drawn on return.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(Math.floor(layout.width))
      }
    >
      {Canvas && width > 0 && (
        <Canvas
          width={width}
          height={height}
          outlines={outlinesFor(width)}
          {...(inRow && surface.rowCanvasProps)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'none' },
});
