import { LIMITS, MIB } from "@bandstand/protocol";
import type { FastifyRequest } from "fastify";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
import { refuse } from "../failures";

const MAX_PICTURE_BYTES = 25 * MIB;
const SIDE_PIXELS = 512;
/** Leaves out SVG, which is a program rather than a picture. */
const READABLE = ["jpg", "png", "apng", "webp", "gif", "avif", "tif"];

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const declaredBytes = Number(request.headers["content-length"]);
  if (declaredBytes > MAX_PICTURE_BYTES + LIMITS.requestBytes) {
    refuse("picture_too_large", "file");
  }
  const malformed = (): never => refuse("invalid_request", "file");
  const options = {
    limits: { fileSize: MAX_PICTURE_BYTES },
    throwFileSizeLimit: false,
  };
  const part = (await request.file(options).catch(malformed)) ?? malformed();
  const bytes = await part.toBuffer().catch(malformed);
  return part.file.truncated ? refuse("picture_too_large", "file") : bytes;
}

/** Turns a picture upright and crops it square. None of its metadata is kept. */
export async function toSquareWebp(bytes: Buffer): Promise<Buffer> {
  const unreadable = (): never => refuse("picture_unreadable", "file");
  const type = await fileTypeFromBuffer(bytes).catch(unreadable);
  if (!READABLE.includes(type?.ext ?? "")) unreadable();

  // Reading the size decodes nothing, so a huge picture is refused at once.
  const image = sharp(bytes, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > LIMITS.imagePixels) refuse("picture_too_large", "file");

  const side = Math.min(SIDE_PIXELS, width, height);
  return image
    .autoOrient()
    .resize(side, side)
    .webp()
    .toBuffer()
    .catch(unreadable);
}
