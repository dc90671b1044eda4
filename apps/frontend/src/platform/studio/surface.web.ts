import type { Size } from "../../stores/files/device";

export type Surface = OffscreenCanvasRenderingContext2D;

export function newSurface({ width, height }: Size, alpha = true): Surface {
  const surface = new OffscreenCanvas(width, height).getContext("2d", {
    alpha,
  });
  if (!surface) throw new Error("The browser gave no canvas to draw on.");
  return surface;
}
