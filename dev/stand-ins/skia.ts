import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

export function loadSkiaWasm(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasm).uri });
}
