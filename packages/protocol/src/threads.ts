import { z } from "zod";
import { LIMITS } from "./limits";
import { route } from "./route";
import { line } from "./text";
import { id, instant } from "./values";

/** A thread is listed under its channel, and counts as unread, this long after its last message. */
export const THREAD_ACTIVE_MS = 7 * 24 * 60 * 60 * 1000;

export const title = line(LIMITS.titleLength, "title_length");

/** A conversation inside a channel, under that channel's permissions. */
export const threadSchema = z.object({
  id,
  serverId: id,
  channelId: id,
  /** Null for a forum post, whose body is its own first message. */
  parentMessageId: id.nullable(),
  authorId: id,
  /** Empty when the thread goes by its parent message, which can be deleted. */
  title: z.string(),
  tags: z.array(z.string()),
  messageCount: z.int(),
  lastActivityAt: instant,
  createdAt: instant,
});
export type Thread = z.infer<typeof threadSchema>;

export const threadRoutes = {
  openThread: route({
    method: "POST",
    path: "/messages/:messageId/thread",
    summary: "Start a message's thread, or get the one that it has",
    input: z.object({ messageId: id, title: title.optional() }),
    answer: threadSchema,
  }),
  getThread: route({
    method: "GET",
    path: "/threads/:threadId",
    summary: "One thread or forum post",
    input: z.object({ threadId: id }),
    answer: threadSchema,
  }),
};

export const threadEvents = [
  /** It was started or changed, or gained or lost a message. */
  z.object({ type: z.literal("thread.update"), thread: threadSchema }),
] as const;
