import { fitWithin, square } from "../stores/files/device";

export function drawWithin(
  image: ImageBitmap,
  longSide: number,
): OffscreenCanvasRenderingContext2D {
  const { width, height } = fitWithin(image, square(longSide));
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error("The browser gave no canvas to draw on.");

  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);
  return context;
}
