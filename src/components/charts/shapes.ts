/** One filled or stroked outline, in SVG path notation and in points. */
export interface Outline {
  path: string;
  color: string;
  /** Without it, the outline is filled. */
  strokeWidth?: number;
  opacity?: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function barPath({ x, y, width, height }: Box, radius: number): string {
  const r = Math.min(radius, width / 2, height / 2);
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  return (
    `M${x + r} ${y}H${x + width - r}${corner(1, 1)}V${y + height - r}${corner(-1, 1)}` +
    `H${x + r}${corner(-1, -1)}V${y + r}${corner(1, -1)}Z`
  );
}
