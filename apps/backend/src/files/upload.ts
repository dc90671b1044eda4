import {
  FILE_LIMITS,
  foldForSearch,
  kindOfMime,
  mediaDetailsSchema,
  OPAQUE_MIME,
  sealedSize,
  tidyFileName,
  unsealedSize,
  type Attachment,
  type CheckedInput,
  type MediaDetails,
} from "@bandstand/protocol";
import sharp from "sharp";
import { v7 as newId } from "uuid";
import type { App } from "../app";
import { toFlag } from "../db/database";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import type { RouteCall } from "../http/Router";
import { eraseLooseBlobsSoon, storeBlob } from "./blobs";
import { accessOwnFile, deleteFile, describeFile, findFile } from "./files";
import { receive, type Ceilings, type Incoming } from "./receive";
import { announceStorage, entitlementsOf, storageOf } from "./storage";
import type { FileRow } from "./tables";

type Nature = Pick<FileRow, "kind" | "mime" | "name"> & {
  details: MediaDetails;
};

const OPAQUE: Nature = {
  kind: "file",
  mime: OPAQUE_MIME,
  name: "file",
  details: {},
};
const MP4 = /^(audio|video)\/(mp4|x-m4a|3gpp)$/;

/** Reads the header alone. A picture whose size is not there is laid out by default. */
function sizeOf(head: Buffer): Promise<MediaDetails> {
  return sharp(head, { failOn: "none", limitInputPixels: false })
    .metadata()
    .then(({ autoOrient }) => mediaDetailsSchema.parse(autoOrient))
    .catch(() => ({}));
}

/** The bytes say what a file is. Its sender may only narrow that down. */
async function natureOf(
  incoming: Incoming,
  {
    id,
    as,
    name = tidyFileName(incoming.name),
    ...details
  }: CheckedInput<"uploadFile">,
): Promise<Nature> {
  if (as === "sealed") return OPAQUE;
  const mime = await incoming.mime();
  if (as === "voice" && MP4.test(mime)) {
    return { kind: as, mime: "audio/mp4", name, details };
  }
  const kind = kindOfMime(mime);
  if (as === "file" || kind === "file")
    return { kind: "file", mime, name, details: {} };
  if (kind === "video") return { kind, mime, name, details };

  const size = details.width ? {} : await sizeOf(incoming.head());
  return {
    kind: as === "gif" ? as : kind,
    mime,
    name,
    details: { ...details, ...size },
  };
}

/** An upload whose answer was lost is made again, and must not count twice. */
async function dropEarlierAttempt(
  tx: Tx,
  userId: string,
  fileId: string,
): Promise<void> {
  const row = await findFile(tx, fileId);
  if (!row) return;
  if (row.ownerId !== userId || row.messageId) refuse("file_already_sent");
  await deleteFile(tx, row);
}

async function ceilingsFor(
  app: App,
  userId: string,
  isSealed: boolean,
): Promise<Ceilings> {
  const { uploadBytes } = await entitlementsOf(app, userId);
  const { usedBytes, quotaBytes } = await storageOf(app, userId);
  const onTheWire = (bytes: number) => (isSealed ? sealedSize(bytes) : bytes);
  return [
    [onTheWire(uploadBytes), "file_too_large"],
    [onTheWire(quotaBytes - usedBytes), "quota_exceeded"],
  ];
}

export async function uploadFile(
  app: App,
  { userId, input, request }: RouteCall<"uploadFile">,
): Promise<Attachment> {
  const { id = newId() } = input;
  const isSealed = input.as === "sealed";
  if (input.id) await app.write((tx) => dropEarlierAttempt(tx, userId, id));

  return receive(
    request,
    await ceilingsFor(app, userId, isSealed),
    (incoming) =>
      storeBlob(app, incoming.chunks, async (blob) => {
        const { details, ...nature } = await natureOf(incoming, input);
        const row: FileRow = {
          ...nature,
          id,
          ownerId: userId,
          messageId: null,
          sealed: toFlag(isSealed),
          foldedName: foldForSearch(nature.name),
          bytes: isSealed ? unsealedSize(blob.bytes) : blob.bytes,
          details: JSON.stringify(details),
          hasPreview: 0,
          createdAt: app.clock.now(),
        };
        await app.write(async (tx) => {
          if (await findFile(tx, id)) refuse("upload_interrupted");
          await tx.db.insertInto("files").values(row).execute();
          await blob.giveTo(tx, {
            fileId: id,
            part: "content",
            mime: row.mime,
          });
          // Uploads that race all had room when they began. Here they take turns.
          const { usedBytes, quotaBytes } = await announceStorage(tx, userId);
          if (usedBytes > quotaBytes) refuse("quota_exceeded", "file");
        });
        return describeFile(row);
      }),
  );
}

export async function uploadPreview(
  app: App,
  { userId, input: { fileId }, request }: RouteCall<"uploadPreview">,
): Promise<Attachment> {
  const { sealed } = await accessOwnFile(app, userId, fileId);
  const most = sealedSize(FILE_LIMITS.previewBytes);

  return receive(request, [[most, "preview_invalid"]], (incoming) =>
    storeBlob(app, incoming.chunks, async (blob) => {
      const mime = sealed ? OPAQUE_MIME : await incoming.mime();
      if (!sealed && kindOfMime(mime) !== "image")
        refuse("preview_invalid", "file");

      return app.write(async (tx) => {
        const row = await accessOwnFile(tx, userId, fileId);
        if (row.messageId) refuse("file_already_sent");
        await tx.db
          .updateTable("blobs")
          .set({ fileId: null })
          .where("fileId", "=", fileId)
          .where("part", "=", "preview")
          .execute();
        if (row.hasPreview) await eraseLooseBlobsSoon(tx);
        await blob.giveTo(tx, { fileId, part: "preview", mime });
        await tx.db
          .updateTable("files")
          .set({ hasPreview: 1 })
          .where("id", "=", fileId)
          .execute();
        return describeFile({ ...row, hasPreview: 1 });
      });
    }),
  );
}
