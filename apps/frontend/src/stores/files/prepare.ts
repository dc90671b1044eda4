import {
  isRefusal,
  splitFileName,
  type AttachmentKind,
  type Chunks,
  type MediaDetails,
} from "@bandstand/protocol";
import type { Codecs, LocalFile, PickedFile, Progress } from "./device";
import { edited, type Survey } from "./scrub/edits";
import { survey } from "./scrub/survey";
import { typeOf, type FileType } from "./typeOf";

const PHOTO = { longSide: 2560, quality: 0.82 };
const PREVIEW = { longSide: 800, quality: 0.7 };
const VIDEO_LONG_SIDE = 1280;

/** Every platform shows these, so the original may go when it is the smaller. */
const COMMON_TYPES = [
  "image/jpeg",
  "image/png",
  "image/webp",
  "video/mp4",
  "video/x-m4v",
  "video/quicktime",
];
const PHOTOS = /^image\/(jpeg|hei[cf])/;
const GRAPHICS = /^image\/(a?png|webp|gif|avif|bmp)$/;
const NAMED_AS_IMAGE = /\.(jpe?g|png|gif|webp|hei[cf]|avif)$/i;
const SAME_EXTENSIONS: Record<string, string> = { jpeg: "jpg", apng: "png" };

/** Why something that was picked as a picture or a video goes as a plain file. */
type Fallback = "image" | "video";

interface Choice extends MediaDetails {
  kind: AttachmentKind;
  file: LocalFile;
  preview?: LocalFile;
  fallback?: Fallback;
}

export interface Prepared extends Omit<Choice, "file"> {
  name: string;
  mime: string;
  /** Absent when the picked file goes as it is. */
  content?: Chunks;
}

interface Work extends Progress {
  codecs: Codecs;
  /** Collects what the codecs make, for the caller to release. */
  made: LocalFile[];
}

function smallerOf(original: LocalFile, mime: string, copy: LocalFile) {
  const mayKeep = COMMON_TYPES.includes(mime) && original.size <= copy.size;
  return mayKeep ? original : copy;
}

async function chooseImage(
  original: LocalFile,
  mime: string,
  { animated, turned }: Survey,
  { codecs, made }: Work,
): Promise<Choice> {
  const keepAlpha = !PHOTOS.test(mime);
  const redraw = async (file: LocalFile, how: typeof PHOTO) => {
    const type = await typeOf(file);
    const picture = await codecs.redrawImage(file, type.mime, {
      ...how,
      keepAlpha,
    });
    made.push(picture.file);
    return picture;
  };
  const { file: copy, width, height } = await redraw(original, PHOTO);
  const { file: preview } = await redraw(copy, PREVIEW);
  const still = turned ? copy : smallerOf(original, mime, copy);
  return {
    kind: animated ? "gif" : "image",
    file: animated ? original : still,
    preview,
    placeholder: await codecs.hashImage(preview),
    width,
    height,
  };
}

async function chooseVideo(
  original: LocalFile,
  mime: string,
  { codecs, made, ...progress }: Work,
): Promise<Choice> {
  const { poster, durationSec } = await codecs.inspectVideo(original, {
    ...PREVIEW,
    keepAlpha: false,
  });
  made.push(poster.file);
  const copy = await codecs
    .compressVideo(original, VIDEO_LONG_SIDE, progress)
    .catch((error: unknown) => {
      // It has just been decoded, so it is sound: only this device's encoder is not.
      if (COMMON_TYPES.includes(mime)) return original;
      throw error;
    });
  if (copy !== original) made.push(copy);
  return {
    kind: "video",
    file: smallerOf(original, mime, copy),
    preview: poster.file,
    placeholder: await codecs.hashImage(poster.file),
    width: poster.width,
    height: poster.height,
    durationSec,
  };
}

async function choose({ name, file }: PickedFile, work: Work): Promise<Choice> {
  const plain = (fallback?: Fallback): Choice => ({
    kind: "file",
    file,
    fallback,
  });
  const asPlain = (fallback: Fallback) => (error: unknown) => {
    // A decoder that could not be fetched says nothing about the file.
    if (isRefusal(error, "offline")) throw error;
    return plain(fallback);
  };
  const { mime } = await typeOf(file);
  if (PHOTOS.test(mime) || GRAPHICS.test(mime)) {
    const found = await survey(file, mime);
    return chooseImage(file, mime, found, work).catch(asPlain("image"));
  }
  if (mime.startsWith("video/")) {
    return chooseVideo(file, mime, work).catch(asPlain("video"));
  }
  const seemsImage = mime.startsWith("image/") || NAMED_AS_IMAGE.test(name);
  return plain(seemsImage ? "image" : undefined);
}

/** A picture's or a video's extension must agree with its bytes. */
function nameAs(name: string, { ext }: FileType): string {
  const usual = (text: string) => SAME_EXTENSIONS[text] ?? text;
  const [stem, extension] = splitFileName(name);
  const agrees = usual(extension.slice(1).toLowerCase()) === usual(ext);
  return agrees ? name : `${stem}.${usual(ext)}`;
}

/** Turns what was picked into what is sent: small, upright, and without its location. */
export async function prepare(
  picked: PickedFile,
  work: Work,
): Promise<Prepared> {
  const { file, ...choice } = await choose(picked, work);
  const type = await typeOf(file);
  const { edits } = await survey(file, type.mime);
  return {
    ...choice,
    name: choice.kind === "file" ? picked.name : nameAs(picked.name, type),
    mime: type.mime,
    content:
      file === picked.file && edits.length === 0
        ? undefined
        : edited(file, edits),
  };
}
