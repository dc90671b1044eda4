import { describeRequest, readAnswer } from "@bandstand/client";
import {
  artAsAttachment,
  attachmentSchema,
  mediaDetailsSchema,
  ROUTES,
  sealChunks,
  type Art,
  type Attachment,
  type Chunks,
  type FileCipher,
  type FilePart,
  type RouteInput,
} from "@bandstand/protocol";
import type { Profile } from "../Profile";
import { chunksOf } from "./bytes";
import type { LocalFile } from "./device";
import { download } from "./download";
import { offline } from "./offline";
import type { StagedFile } from "./StagedFile";
import { watchForStall } from "./watchForStall";

export interface Sending {
  profile: Profile;
  /** Given in direct conversations. */
  cipher: FileCipher | undefined;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** The host takes the kind from the bytes, which do not tell these. */
const UNTOLD_KINDS = ["voice", "gif", "file"] as const;

type Upload = RouteInput<"uploadFile"> & { id: string };

function post(
  { profile, signal, onProgress }: Sending,
  upload: Upload,
  part: FilePart,
  file: LocalFile,
): Promise<Attachment> {
  const { host, link, services } = profile;
  const { url } =
    part === "content"
      ? describeRequest(host, ROUTES.uploadFile, upload)
      : describeRequest(host, ROUTES.uploadPreview, { fileId: upload.id });

  return link.authorize(async (token) => {
    if (signal.aborted) offline();
    const watch = watchForStall(services.clock);
    signal.addEventListener("abort", watch.stop);
    const answer = await services.files
      .upload({
        url,
        token,
        file,
        signal: watch.signal,
        onProgress(fraction) {
          watch.moved();
          if (part === "content") onProgress?.(fraction);
        },
      })
      .catch(offline)
      .finally(watch.stop);
    return readAnswer(attachmentSchema, answer.status, answer.body);
  });
}

/** The host is told nothing but the id. Each attempt has a new key, so no nonce repeats. */
async function postSealed(
  sending: Sending,
  cipher: FileCipher,
  described: Omit<Attachment, "ownerId" | "url">,
  parts: { content: Chunks; preview?: Chunks },
): Promise<Attachment> {
  const { id } = described;
  const { scratch } = sending.profile.services.files;
  const folder = `${sending.profile.id}/${id}`;
  const key = cipher.newKey();
  const send = async (part: FilePart, plain: Chunks) => {
    const sealed = sealChunks(cipher, key, part, plain);
    const file = await scratch.write(`${folder}/${part}`, sealed);
    return post(sending, { id, as: "sealed" }, part, file);
  };
  try {
    const { ownerId, url } = await send("content", parts.content);
    if (parts.preview) await send("preview", parts.preview);
    return attachmentSchema.parse({ ...described, ownerId, url, key });
  } finally {
    await scratch.remove(folder);
  }
}

export async function uploadStaged(
  sending: Sending,
  file: StagedFile,
): Promise<Attachment> {
  const { content, preview } = await file.ready();
  const { info } = file;
  if (sending.cipher) {
    return postSealed(sending, sending.cipher, info, {
      content: chunksOf(content),
      preview: preview && chunksOf(preview),
    });
  }

  const { id, name, kind } = info;
  const as = UNTOLD_KINDS.find((each) => each === kind);
  const upload: Upload = { ...mediaDetailsSchema.parse(info), id, name, as };
  const stored = await post(sending, upload, "content", content);
  return preview ? post(sending, upload, "preview", preview) : stored;
}

/**
 * A channel's message only names its sticker or GIF. A direct one carries an
 * encrypted copy, since fetching the original would tell the host which it is.
 */
export async function uploadArt(
  sending: Sending,
  art: Art,
  copyId: string,
): Promise<Attachment> {
  const { profile, cipher } = sending;
  const attachment = artAsAttachment(art, profile.userId);
  if (!cipher) return attachment;

  const address = profile.files.sources.artAddress(art.id);
  const copy = { ...attachment, id: copyId, art: undefined };
  const content = download(profile.services, address);
  return postSealed(sending, cipher, copy, { content });
}
