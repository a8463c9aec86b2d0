import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Outline } from './shapes';

interface Props {
  width: number;
  height: number;
  outlines: readonly Outline[];
}

/** The only module that imports Skia. `Drawing` loads it when a chart first shows. */
export function SkiaCanvas({ width, height, outlines, ...canvasProps }: Props): ReactElement {
  return (
    <Canvas style={{ width, height }} {...canvasProps}>
      {outlines.map((outline, index) => (
        <Path
          key={index}
          {...outline}
          style={outline.strokeWidth ? 'stroke' : 'fill'}
          strokeJoin="round"
          strokeCap="round"
        />
      ))}
    </Canvas>
  );
}
