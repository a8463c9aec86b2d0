import type { ReactElement } from 'react';
import { barPath, Drawing, type Outline } from '@/src/components/charts';
import { ZERO, type Cents } from '@/src/domain/amounts/cents';
import { placeIn, type Extent } from '@/src/domain/amounts/scale';
import { useLook } from '@/src/hooks/useLook';

const HEIGHT = 5;

/** An amount against the largest of its tab. A negative one runs left from zero. */
export function InlineBar({ amount, extent }: { amount: Cents; extent: Extent }): ReactElement {
  const { colors } = useLook();
  const zero = placeIn(extent, ZERO);
  const tip = placeIn(extent, amount);

  function outlinesFor(width: number): Outline[] {
    const bar = (from: number, length: number, color: string): Outline => ({
      path: barPath({ x: from * width, y: 0, width: length * width, height: HEIGHT }, HEIGHT),
      color,
    });
    return [
      bar(0, 1, colors.sunken),
      bar(
        Math.min(zero, tip),
        Math.abs(tip - zero),
        tip < zero ? colors.graphNegative : colors.graph,
      ),
    ];
  }

  return <Drawing height={HEIGHT} outlinesFor={outlinesFor} />;
}
