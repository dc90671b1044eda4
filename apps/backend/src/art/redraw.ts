import { buffer } from "node:stream/consumers";
import { ART_LIMITS, kindOfMime, LIMITS, type Art } from "@bandstand/protocol";
import type { FastifyRequest } from "fastify";
import sharp from "sharp";
import { refuse } from "../failures";
import { receive } from "../files/receive";

const SIDE_PIXELS = { emoji: 128, sticker: 320, gif: 480 };
const DRAW_WITHIN_SEC = 30;

export type Drawn = Pick<Art, "mime" | "width" | "height"> & { data: Buffer };

const unreadable = (): never => refuse("art_unreadable", "file");

/** Makes an uploaded picture small, keeping its frames and transparency but no metadata. */
export function redrawUpload(
  request: FastifyRequest,
  kind: Art["kind"],
): Promise<Drawn> {
  return receive(
    request,
    [[ART_LIMITS.pictureBytes, "art_too_large"]],
    async (incoming) => {
      const bytes = await buffer(incoming.chunks);
      if (!["image", "gif"].includes(kindOfMime(await incoming.mime())))
        unreadable();

      const image = sharp(bytes, {
        animated: true,
        failOn: "error",
        limitInputPixels: LIMITS.imagePixels,
      });
      const { pages = 1 } = await image.metadata().catch(unreadable);
      if (pages === 1) {
        if (kind === "gif") refuse("gif_still", "file");
        image.autoOrient();
      }

      const side = SIDE_PIXELS[kind];
      const format = kind === "gif" ? "gif" : "webp";
      const { data, info } = await image
        .resize(side, side, { fit: "inside", withoutEnlargement: true })
        .toFormat(format, { effort: 2 })
        .timeout({ seconds: DRAW_WITHIN_SEC })
        .toBuffer({ resolveWithObject: true })
        .catch(unreadable);
      return {
        data,
        mime: `image/${format}`,
        width: info.width,
        height: info.pageHeight ?? info.height,
      };
    },
  );
}
