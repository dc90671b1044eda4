import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  fitWithin,
  square,
  type Codecs,
  type Picture,
  type Redraw,
} from "../stores/files/device";
import { temporaryFile } from "./localFile";

/** Android caches on disk what it hashes, so it is shown no more than a hash holds. */
const HASHED: Redraw = { longSide: 12, keepAlpha: true, quality: 1 };

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** The manipulator turns a picture upright as it loads it, and saves no metadata. */
export async function redraw(source: Source, how: Redraw): Promise<Picture> {
  const context = ImageManipulator.manipulate(source);
  try {
    const whole = await context.renderAsync();
    const size = fitWithin(whole, square(how.longSide));
    const fitted =
      size.width === whole.width
        ? whole
        : await context.resize(size).renderAsync();
    const { uri, width, height } = await fitted.saveAsync({
      format: how.keepAlpha ? SaveFormat.WEBP : SaveFormat.JPEG,
      compress: how.quality,
    });
    // Ten photos' pixels would fill the memory before they were collected.
    for (const image of new Set([whole, fitted])) image.release();
    return { file: temporaryFile(uri), width, height };
  } finally {
    context.release();
  }
}

export const imageCodec: Pick<Codecs, "redrawImage" | "hashImage"> = {
  redrawImage: (file, _mime, how) => redraw(file.uri, how),
  async hashImage({ uri }) {
    const { file } = await redraw(uri, HASHED);
    return Image.generateThumbhashAsync(file.uri).finally(file.release);
  },
};
