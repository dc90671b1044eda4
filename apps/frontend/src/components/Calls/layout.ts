export const GAP_PT = 8;
const MIN_TILE_PT = { width: 140, height: 120 };
/** Upright or on its side, no tile is longer than a screen. */
const WIDEST_RATIO = 16 / 9;

export interface Size {
  width: number;
  height: number;
}

const share = (length: number, parts: number): number =>
  Math.floor((length - GAP_PT * (parts - 1)) / parts);

const trim = ({ width, height }: Size): Size => ({
  width: Math.min(width, Math.floor(height * WIDEST_RATIO)),
  height: Math.min(height, Math.floor(width * WIDEST_RATIO)),
});

/** The biggest tiles that fill the stage. Rather than shrink past reading, a crowd scrolls. */
export function tileSizeFor(count: number, stage: Size): Size {
  const mostColumns = Math.floor(
    (stage.width + GAP_PT) / (MIN_TILE_PT.width + GAP_PT),
  );
  const sizeAt = (columns: number): Size => ({
    width: share(stage.width, columns),
    height: share(stage.height, Math.ceil(count / columns)),
  });
  const length = Math.max(1, Math.min(count, mostColumns));
  const [best] = Array.from({ length }, (_, index) => sizeAt(index + 1))
    .filter(({ height }) => height >= MIN_TILE_PT.height)
    .map(trim)
    .sort((a, b) => b.width * b.height - a.width * a.height);
  return best ?? trim({ ...sizeAt(length), height: MIN_TILE_PT.height });
}
