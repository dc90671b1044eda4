import {
  API_PREFIX,
  type Attachment,
  type MediaDetails,
} from "@bandstand/protocol";
import { unique } from "../collections";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { changeMessage } from "../messages/change";
import { eraseLooseBlobsSoon } from "./blobs";
import { announceStorage } from "./storage";
import type { FileRow } from "./tables";

/** How long an upload may wait for its message. */
const UNSENT_LIFE_MS = 24 * 60 * 60 * 1000;

export function describeFile(row: FileRow): Attachment {
  const { id, ownerId, kind, name, mime, bytes } = row;
  return {
    ...(JSON.parse(row.details) as MediaDetails),
    id,
    ownerId,
    kind,
    name,
    mime,
    bytes,
    url: `${API_PREFIX}/files/${id}`,
    hasPreview: row.hasPreview ? true : undefined,
  };
}

export function findFile(
  { db }: Scope,
  fileId: string,
): Promise<FileRow | undefined> {
  return db
    .selectFrom("files")
    .selectAll()
    .where("id", "=", fileId)
    .executeTakeFirst();
}

export async function accessOwnFile(
  scope: Scope,
  userId: string,
  fileId: string,
): Promise<FileRow> {
  const row = await findFile(scope, fileId);
  return row?.ownerId === userId ? row : refuse("not_found");
}

/** Follows any deletion of files: frees their bytes, and tells their owners. */
export async function settleDeleted(
  tx: Tx,
  deleted: { ownerId: string }[],
): Promise<void> {
  if (deleted.length > 0) await eraseLooseBlobsSoon(tx);
  for (const ownerId of unique(deleted.map((row) => row.ownerId))) {
    await announceStorage(tx, ownerId);
  }
}

export async function deleteFile(tx: Tx, row: FileRow): Promise<void> {
  await tx.db.deleteFrom("files").where("id", "=", row.id).execute();
  await settleDeleted(tx, [row]);
  if (row.messageId) await changeMessage(tx, row.messageId);
}

export async function deleteAbandonedFiles(tx: Tx): Promise<void> {
  const deleted = await tx.db
    .deleteFrom("files")
    .where("messageId", "is", null)
    .where("createdAt", "<=", tx.now - UNSENT_LIFE_MS)
    .returning("ownerId")
    .execute();
  await settleDeleted(tx, deleted);
}
