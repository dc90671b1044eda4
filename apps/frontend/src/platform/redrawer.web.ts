import type { Redraw, Size } from "../stores/files/device";
import { drawWithin } from "./drawWithin.web";

export type Job = Redraw & { image: ImageBitmap };
export type Redrawn = Size & { blob: Blob };

addEventListener("message", ({ data: job }: MessageEvent<Job>) => {
  const { canvas } = drawWithin(job.image, job.longSide);
  const { width, height } = canvas;
  canvas
    .convertToBlob({
      type: job.keepAlpha ? "image/webp" : "image/jpeg",
      quality: job.quality,
    })
    .then((blob) => postMessage({ blob, width, height } satisfies Redrawn))
    .catch(reportError);
});
