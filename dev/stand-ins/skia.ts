import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import type { Surface } from 'canvaskit-wasm';
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/**
 * Loads Skia, and has it draw without WebGL. A browser allows 16 WebGL contexts, which is fewer
 * than a list has rows, and a machine without a GPU may have none.
 */
export async function loadSkiaWasm(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasm).uri });
  CanvasKit.MakeWebGLCanvasSurface = (canvas: HTMLCanvasElement): Surface | null => {
    canvas.getContext('2d');
    return CanvasKit.MakeSWCanvasSurface(canvas);
  };
}
