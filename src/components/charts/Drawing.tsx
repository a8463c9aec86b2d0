import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import { useWidth } from '@/src/hooks/useWidth';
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
}

/** A Skia picture as wide as its parent. Its figures must also be given as text. */
export function Drawing({ height, outlinesFor }: Props): ReactElement {
  const { surface } = useServices().ports;
  const { Canvas } = useSkia();
  const [width, measuring] = useWidth();

  useEffect(() => {
    // If Skia does not load the figures still show, and the next chart tries again.
    if (!Canvas) loadCanvas(surface).catch(() => undefined);
  }, [Canvas, surface]);

  return (
    <View aria-hidden style={[styles.drawing, { height }]} {...measuring}>
      {Canvas && width > 0 && (
        <Canvas width={width} height={height} outlines={outlinesFor(width)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'none' },
});
