import { z } from "zod";
import {
  attachmentKind,
  attachmentSchema,
  FILE_LIMITS,
  fileName,
  mediaDetailsSchema,
} from "../attachments";
import { bytesAnswer, noAnswer, noInput, route } from "../route";
import { id, instant, queryInteger } from "../values";

const oneFile = z.object({ fileId: id });

/** A file's own bytes, or the small picture that stands for it. */
const filePart = z.enum(["content", "preview"]);
export type FilePart = z.infer<typeof filePart>;

const storageSchema = z.object({ usedBytes: z.int(), quotaBytes: z.int() });
export type StorageUse = z.infer<typeof storageSchema>;

const ownFileSchema = attachmentSchema.extend({
  createdAt: instant,
  /** Encrypted: its true name and type are in its message's envelope. */
  sealed: z.boolean(),
  /** Absent until it has been sent. */
  location: z
    .object({
      messageId: id,
      conversationId: id,
      serverId: id.optional(),
      channelId: id.optional(),
      /** The names are left out once the owner can no longer view the place. */
      serverName: z.string().optional(),
      channelName: z.string().optional(),
      reachable: z.boolean(),
    })
    .optional(),
});
export type OwnFile = z.infer<typeof ownFileSchema>;

export const FILE_ORDERS = ["newest", "oldest", "largest", "name"] as const;
export type FileOrder = (typeof FILE_ORDERS)[number];

export const fileRoutes = {
  uploadFile: route({
    method: "POST",
    path: "/files",
    summary: "Store a file, to be attached to a message within a day",
    upload: true,
    input: mediaDetailsSchema.extend({
      /** Uploading under the same id again replaces a file that is not sent yet. */
      id: id.optional(),
      /** By default, the name in the multipart body. */
      name: fileName.optional(),
      /** What its type cannot tell, such as that it is a voice note, or encrypted. */
      as: z.enum(["voice", "gif", "file", "sealed"]).optional(),
    }),
    answer: attachmentSchema,
  }),
  uploadPreview: route({
    method: "POST",
    path: "/files/:fileId/preview",
    summary: "Store the small picture of a file that is not sent yet",
    upload: true,
    input: oneFile,
    answer: attachmentSchema,
  }),
  getFile: route({
    method: "GET",
    path: "/files/:fileId",
    summary: "A file's bytes, whole or by range, for those who can view it",
    input: oneFile.extend({ part: filePart.default("content") }),
    answer: bytesAnswer,
  }),
  signFiles: route({
    method: "POST",
    path: "/files/passes",
    summary: "Short-lived passes for tags that cannot send a bearer token",
    input: z.object({
      fileIds: z.array(id).max(FILE_LIMITS.addressesPerRequest),
    }),
    answer: z.object({
      passes: z.record(id, z.string()),
      /** Counted from now, since a device's clock may be wrong. */
      validForMs: z.int(),
    }),
  }),
  getSignedFile: route({
    method: "GET",
    path: "/files/:fileId/signed",
    summary: "A file's bytes, if the holder of the pass can still view it",
    openTo: "anyone",
    input: oneFile.extend({
      pass: z.string().max(300),
      part: filePart.default("content"),
    }),
    answer: bytesAnswer,
  }),
  listFiles: route({
    method: "GET",
    path: "/files",
    summary: "A page of what the caller has uploaded",
    input: z.object({
      order: z.enum(FILE_ORDERS).default("newest"),
      kind: z.enum([...attachmentKind.options, "sealed"]).optional(),
      /** Part of a name. */
      q: z.string().max(FILE_LIMITS.nameLength).optional(),
      cursor: z.string().max(4000).optional(),
      limit: queryInteger.min(1).max(200).default(100),
    }),
    answer: z.object({
      files: z.array(ownFileSchema),
      nextCursor: z.string().nullable(),
    }),
  }),
  deleteFile: route({
    method: "DELETE",
    path: "/files/:fileId",
    summary: "Delete an upload; its message keeps a note in its place",
    input: oneFile,
    answer: noAnswer,
  }),
  getStorage: route({
    method: "GET",
    path: "/me/storage",
    summary: "How much of the caller's quota is used",
    input: noInput,
    answer: storageSchema,
  }),
};

export const fileEvents = [
  /** To the user's own devices. */
  storageSchema.extend({ type: z.literal("storage.update") }),
] as const;
