import { describeRequest, readAnswer } from "@bandstand/client";
import {
  artAsAttachment,
  attachmentSchema,
  KIB,
  mediaDetailsSchema,
  MIB,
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
import { chunksOf, zeros } from "./bytes";
import type { LocalFile } from "./device";
import { download } from "./download";
import { offline } from "./offline";
import type { Parts, StagedFile } from "./StagedFile";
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

type Described = Omit<Attachment, "ownerId" | "url">;

/** The host is told nothing but the id. */
async function postSealed(
  sending: Sending,
  described: Described,
  { content, preview }: Parts,
): Promise<Attachment> {
  const upload: Upload = { id: described.id, as: "sealed" };
  const { ownerId, url } = await post(sending, upload, "content", content);
  if (preview) await post(sending, upload, "preview", preview);
  return attachmentSchema.parse({ ...described, ownerId, url });
}

/** For what is not kept encrypted. Each attempt has a new key, so no nonce repeats. */
async function sealAndPost(
  sending: Sending,
  cipher: FileCipher,
  described: Described,
  { content, preview }: { content: Chunks; preview?: Chunks },
): Promise<Attachment> {
  const { scratch } = sending.profile.services.files;
  const folder = `${sending.profile.id}/${described.id}`;
  const key = cipher.newKey();
  const seal = (part: FilePart, plain: Chunks) =>
    scratch.write(`${folder}/${part}`, sealChunks(cipher, key, part, plain));
  try {
    const parts = {
      content: await seal("content", content),
      preview: preview && (await seal("preview", preview)),
    };
    return await postSealed(sending, { ...described, key }, parts);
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
  if (info.key) return postSealed(sending, info, { content, preview });
  if (sending.cipher) {
    return sealAndPost(sending, sending.cipher, info, {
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

/** Every starter sticker and GIF fits in the first step. */
function paddedSize(bytes: number): number {
  const step = bytes > MIB ? MIB : 128 * KIB;
  return Math.ceil(bytes / step) * step;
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

  const { services, files } = profile;
  const address = files.sources.artAddress(art.id);
  // Neither a request for it now, nor its exact size, may give it away.
  const shown = await services.files.shownPicture(address);
  const picture =
    shown?.size === art.bytes ? chunksOf(shown) : download(services, address);
  const bytes = paddedSize(art.bytes);
  async function* padded() {
    yield* picture;
    yield* zeros(bytes - art.bytes);
  }
  const copy = { ...attachment, id: copyId, bytes, art: undefined };
  return sealAndPost(sending, cipher, copy, { content: padded() });
}
