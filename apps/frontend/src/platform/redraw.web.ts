import type { Picture, Redraw } from "../stores/files/device";
import { offline } from "../stores/files/offline";
import { BlobFile } from "./blobFile.web";
import type { Job, Redrawn } from "./redrawer.web";

/**
 * Uses up the image. In a worker, since scaling a photo would stall the page,
 * where Chromium also encodes JPEG only in idle moments.
 */
export async function redraw(
  image: ImageBitmap,
  how: Redraw,
): Promise<Picture> {
  const worker = new Worker(new URL("./redrawer.web", window.location.href));
  const outcome = await new Promise<Event>((resolve) => {
    worker.onmessage = worker.onerror = resolve;
    worker.postMessage({ ...how, image } satisfies Job, [image]);
  }).finally(() => worker.terminate());

  if (outcome instanceof ErrorEvent) throw new Error(outcome.message);
  // A script that could not be fetched gives a plain event.
  if (!(outcome instanceof MessageEvent)) return offline();
  const { blob, ...size } = outcome.data as Redrawn;
  return { file: new BlobFile(blob), ...size };
}
