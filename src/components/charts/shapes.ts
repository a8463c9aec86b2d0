/** One filled or stroked outline, in SVG path notation and in points. */
export interface Outline {
  path: string;
  color: string;
  /** Without it, the outline is filled. */
  strokeWidth?: number;
  opacity?: number;
}

interface Box {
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

/** A wedge of a circle. `from` and `to` are turns, clockwise from the top. */
export function wedgePath(
  centre: Pick<Box, 'x' | 'y'>,
  radius: number,
  from: number,
  to: number,
): string {
  const point = (turn: number): string =>
    `${centre.x + radius * Math.sin(2 * Math.PI * turn)} ${centre.y - radius * Math.cos(2 * Math.PI * turn)}`;
  // Two arcs, because one cannot close a whole circle.
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${centre.x} ${centre.y}L${point(from)}${arc} ${point((from + to) / 2)}${arc} ${point(to)}Z`;
}
