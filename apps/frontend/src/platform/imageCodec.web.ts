import { rgbaToThumbHash } from "thumbhash";
import type { Codecs } from "../stores/files/device";
import { blobOf } from "./blobFile.web";
import { decodeImage } from "./decodeImage.web";
import { drawWithin } from "./drawWithin.web";
import { redraw } from "./redraw.web";

const HASHED_SIDE = 64;

export const imageCodec: Pick<Codecs, "redrawImage" | "hashImage"> = {
  async redrawImage(file, mime, how) {
    return redraw(await decodeImage(blobOf(file), mime), how);
  },

  async hashImage(file) {
    const image = await createImageBitmap(blobOf(file));
    const context = drawWithin(image, HASHED_SIDE);
    image.close();
    const { width, height } = context.canvas;
    const { data } = context.getImageData(0, 0, width, height);
    return btoa(String.fromCharCode(...rgbaToThumbHash(width, height, data)));
  },
};
