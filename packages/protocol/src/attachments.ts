import { z } from "zod";
import { KIB } from "./limits";
import { shorten, tidyText } from "./text";
import { id } from "./values";

export const FILE_LIMITS = {
  nameLength: 200,
  previewBytes: 512 * KIB,
  voiceNoteSec: 300,
  addressesPerRequest: 100,
} as const;

export const attachmentKind = z.enum([
  "image",
  "video",
  "file",
  "voice",
  "gif",
  "sticker",
]);
export type AttachmentKind = z.infer<typeof attachmentKind>;

export const OPAQUE_MIME = "application/octet-stream";

/**
 * The types that are shown in place. None can run a script, so only these are
 * ever served, or made into a blob, under their own name.
 */
const KINDS_BY_MIME = new Map<string, AttachmentKind>([
  ["image/jpeg", "image"],
  ["image/png", "image"],
  ["image/apng", "image"],
  ["image/webp", "image"],
  ["image/avif", "image"],
  ["image/gif", "gif"],
  ["video/mp4", "video"],
  ["video/x-m4v", "video"],
  ["video/quicktime", "video"],
  ["video/webm", "video"],
  ["audio/mp4", "file"],
  ["audio/x-m4a", "file"],
]);

export function kindOfMime(mime: string): AttachmentKind {
  return KINDS_BY_MIME.get(mime) ?? "file";
}

export function harmlessMime(mime: string): string {
  return KINDS_BY_MIME.has(mime) ? mime : OPAQUE_MIME;
}

// A right-to-left override would let "gpj.exe" read as "exe.jpg".
const HIDDEN_MARKS = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
const EXTENSION = /\.[a-z\d]{1,10}$/i;
const UNITS_PER_NAME = 4 * FILE_LIMITS.nameLength;

export function splitFileName(name: string): [stem: string, extension: string] {
  const extension = EXTENSION.exec(name)?.[0] ?? "";
  return [name.slice(0, name.length - extension.length), extension];
}

/** A name that is one line, is no path, and keeps its extension when cut. */
export function tidyFileName(name: string): string {
  const plain = tidyText(name.normalize("NFC").replace(HIDDEN_MARKS, ""));
  if (/^\.*$/.test(plain)) return "file";

  const [stem, extension] = splitFileName(plain.replace(/[/\\]/g, "_"));
  const room = FILE_LIMITS.nameLength - extension.length;
  const bounded =
    stem.length > UNITS_PER_NAME
      ? tidyText(stem.slice(0, UNITS_PER_NAME))
      : stem;
  return shorten(bounded, room) + extension;
}

export const fileName = z.string().overwrite(tidyFileName);

const pixels = z.coerce.number<number>().int().min(1).max(1_000_000);

/** What a reader needs to lay a file out before any of it has arrived. */
export const mediaDetailsSchema = z
  .object({
    /** Upright, as it is shown. */
    width: pixels,
    height: pixels,
    durationSec: z.coerce.number<number>().min(0).max(1_000_000),
    /** A ThumbHash, in base64. */
    placeholder: z.string().regex(/^[A-Za-z\d+/]{8,64}={0,2}$/),
    /** A voice note's loudness from start to end, one hex digit to a bar. */
    waveform: z.string().regex(/^[\da-f]{1,128}$/),
  })
  .partial();
export type MediaDetails = z.infer<typeof mediaDetailsSchema>;

export const attachmentSchema = mediaDetailsSchema.extend({
  id,
  ownerId: id,
  kind: attachmentKind,
  name: fileName,
  /** Opens with the bearer token. */
  url: z.string(),
  bytes: z.int(),
  mime: z.string(),
  /** A small still picture of it is stored too. */
  hasPreview: z.literal(true).optional(),
  /** It is a sticker or GIF from a library, and not an upload. */
  art: z.literal(true).optional(),
  /** Its owner has deleted it, and nothing else about it is kept. */
  removed: z.literal(true).optional(),
  /** Opens an encrypted file. It travels only inside an envelope. */
  key: z.string().max(200).optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
