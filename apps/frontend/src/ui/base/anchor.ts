/** A point or a control in the window, which a popover opens beside. */
export interface Anchor {
  x: number;
  y: number;
  width?: number;
  height?: number;
}

/** May return a promise; its failure is shown as a toast. */
export type PressHandler = (anchor: Anchor) => unknown;

interface Size {
  width: number;
  height: number;
}

const GAP_PT = 6;
export const WINDOW_MARGIN_PT = 8;

const keepWithin = (start: number, length: number, room: number): number =>
  Math.max(WINDOW_MARGIN_PT, Math.min(start, room - length - WINDOW_MARGIN_PT));

/** Below the anchor where that fits, otherwise above, and always on screen. */
export function placeBeside(
  { x, y, width = 0, height = 0 }: Anchor,
  box: Size,
  window: Size,
): { left: number; top: number } {
  const below = y + height + GAP_PT;
  const fitsBelow = below + box.height + WINDOW_MARGIN_PT <= window.height;
  const fitsAfter = x + box.width + WINDOW_MARGIN_PT <= window.width;
  return {
    left: keepWithin(
      fitsAfter ? x : x + width - box.width,
      box.width,
      window.width,
    ),
    top: keepWithin(
      fitsBelow ? below : y - GAP_PT - box.height,
      box.height,
      window.height,
    ),
  };
}
