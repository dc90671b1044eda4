export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

const EDGE_PT = 56;
const TOP_SPEED_PT_PER_MS = 0.8;

export function contains(frame: Frame, { x, y }: Point): boolean {
  return (
    x >= frame.x &&
    x <= frame.x + frame.width &&
    y >= frame.y &&
    y <= frame.y + frame.height
  );
}

/** How many of `count` ordered things pass a test that only a first stretch of them passes. */
export function countWhile(
  count: number,
  passes: (index: number) => boolean,
): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Points a millisecond to scroll: none in the middle of a span, and most at its ends. */
export function edgeSpeed(at: number, start: number, length: number): number {
  const pull = (distance: number) =>
    Math.min(1, Math.max(0, 1 - distance / EDGE_PT)) ** 2;
  return (pull(start + length - at) - pull(at - start)) * TOP_SPEED_PT_PER_MS;
}
