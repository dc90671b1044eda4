import {
  fitWithin,
  square,
  type Picture,
  type Redraw,
  type Size,
} from "../stores/files/device";
import { BlobFile } from "./blobFile.web";

type Source = CanvasImageSource & Size;

export function drawWithin(
  source: Source,
  longSide: number,
): OffscreenCanvasRenderingContext2D {
  const { width, height } = fitWithin(source, square(longSide));
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error("The browser gave no canvas to draw on.");

  context.imageSmoothingQuality = "high";
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export async function redraw(source: Source, how: Redraw): Promise<Picture> {
  const { canvas } = drawWithin(source, how.longSide);
  const blob = await canvas.convertToBlob({
    type: how.keepAlpha ? "image/webp" : "image/jpeg",
    quality: how.quality,
  });
  const { width, height } = canvas;
  return { file: new BlobFile(blob), width, height };
}
