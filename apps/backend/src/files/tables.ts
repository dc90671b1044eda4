import type { AttachmentKind, FilePart } from "@bandstand/protocol";
import type { ColumnDefinitionBuilder, Generated } from "kysely";
import type { Flag } from "../db/database";
import {
  belongsTo,
  mayBelongTo,
  primaryKey,
  required,
  startsAs,
  type Migration,
} from "../db/migrate";

export interface FileRow {
  id: string;
  ownerId: string;
  /** Null until it is sent. */
  messageId: string | null;
  kind: AttachmentKind;
  sealed: Flag;
  name: string;
  /** The name as it is searched and sorted. */
  foldedName: string;
  mime: string;
  /** What it takes of the quota, which leaves out what encryption adds. */
  bytes: number;
  /** JSON: its `MediaDetails`. */
  details: string;
  hasPreview: Flag;
  createdAt: number;
}

declare module "../db/database" {
  interface Tables {
    files: FileRow;
    /** An upload or a piece of art. Once that is gone, the message says "removed". */
    attachments: { messageId: string; position: number; itemId: string };
    /** Everything in the file store. One that has lost its file or art is erased. */
    blobs: {
      id: string;
      fileId: string | null;
      artId: string | null;
      part: Generated<FilePart>;
      mime: Generated<string>;
      bytes: Generated<number>;
      /** Keeps one that is still arriving from being erased. */
      heldUntil: number;
    };
  }
}

const outlives = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.references(`${table}.id`).onDelete("set null");

const INDEXES = [
  ["filesByDate", "files", ["ownerId", "createdAt", "id"]],
  ["filesBySize", "files", ["ownerId", "bytes", "id"]],
  ["filesByName", "files", ["ownerId", "foldedName", "id"]],
  ["filesByMessage", "files", ["messageId", "createdAt"]],
  ["blobsByFile", "blobs", ["fileId", "artId"]],
  ["blobsByArt", "blobs", ["artId", "fileId"]],
] as const;

export const createFileTables: Migration = async ({ schema }) => {
  await schema
    .createTable("files")
    .addColumn("id", "text", primaryKey)
    .addColumn("ownerId", "text", belongsTo("users"))
    .addColumn("messageId", "text", mayBelongTo("messages"))
    .addColumn("kind", "text", required)
    .addColumn("sealed", "integer", required)
    .addColumn("name", "text", required)
    .addColumn("foldedName", "text", required)
    .addColumn("mime", "text", required)
    .addColumn("bytes", "bigint", required)
    .addColumn("details", "text", required)
    .addColumn("hasPreview", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createTable("attachments")
    .addColumn("messageId", "text", belongsTo("messages"))
    .addColumn("position", "integer", required)
    .addColumn("itemId", "text", required)
    .addPrimaryKeyConstraint("attachmentsKey", ["messageId", "position"])
    .execute();
  await schema
    .createTable("blobs")
    .addColumn("id", "text", primaryKey)
    .addColumn("fileId", "text", outlives("files"))
    .addColumn("artId", "text", outlives("art"))
    .addColumn("part", "text", startsAs("content"))
    .addColumn("mime", "text", startsAs(""))
    .addColumn("bytes", "bigint", startsAs(0))
    .addColumn("heldUntil", "bigint", required)
    .execute();
  for (const [name, table, columns] of INDEXES) {
    await schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
};
