import {
  artSchema,
  attachmentSchema,
  id,
  instant,
  newPollSchema,
  refusalSchema,
} from "@bandstand/protocol";
import { z } from "zod";

/** A message that the host has not confirmed. */
export const unsentSchema = z.object({
  /** The id that it keeps once sent, which makes sending it twice harmless. */
  id,
  conversationId: id,
  serverId: id.optional(),
  body: z.string(),
  replyToId: id.optional(),
  /** The staged files that it carries. */
  fileIds: z.array(id).default([]),
  /** A sticker or a library GIF. */
  art: artSchema.optional(),
  poll: newPollSchema.optional(),
  /** Those of its files that the host has. A courier is given it only once it has all. */
  attachments: z.array(attachmentSchema).default([]),
  createdAt: instant,
  /** Its place in the queue. The device's clock can go backwards; this cannot. */
  order: z.int(),
  /** Why it failed. While this is absent, it is pending. */
  failure: refusalSchema.optional(),
});
export type Unsent = z.infer<typeof unsentSchema>;

/** What the user composes. */
export type Composition = Omit<
  Unsent,
  | "id"
  | "conversationId"
  | "serverId"
  | "createdAt"
  | "order"
  | "failure"
  | "fileIds"
  | "attachments"
> & { fileIds?: string[] };
