export const GAP_PT = 8;
const MIN_TILE_PT = { width: 150, height: 120 };
/** A face does well in anything near this shape. */
const EASY_RATIO = 1.2;
const WIDEST_RATIO = 16 / 9;

export interface Size {
  width: number;
  height: number;
}

const share = (length: number, parts: number): number =>
  Math.floor((length - GAP_PT * (parts - 1)) / parts);

/** The biggest tiles that fill the stage. Rather than shrink past reading, a crowd scrolls. */
export function tileSizeFor(count: number, stage: Size): Size {
  const mostColumns = Math.floor(
    (stage.width + GAP_PT) / (MIN_TILE_PT.width + GAP_PT),
  );
  const worth = ({ width, height }: Size): number =>
    Math.min(width / EASY_RATIO, height);

  let best = { width: stage.width, height: share(stage.height, count) };
  for (let columns = 2; columns <= Math.min(count, mostColumns); columns++) {
    const size = {
      width: share(stage.width, columns),
      height: share(stage.height, Math.ceil(count / columns)),
    };
    if (worth(size) > worth(best) || best.height < MIN_TILE_PT.height)
      best = size;
  }
  const height = Math.max(best.height, MIN_TILE_PT.height);
  return {
    width: Math.min(best.width, Math.floor(height * WIDEST_RATIO)),
    height: Math.min(height, Math.floor(best.width * WIDEST_RATIO)),
  };
}
