import { z } from "zod";
import { EVERYONE, messageListSchema, type Message } from "./messages";
import type { RoleHolder } from "./permissions";
import { noAnswer, route } from "./route";
import { inServer } from "./servers";
import { id } from "./values";

/** What someone has yet to read in one conversation. Their own messages never count. */
export const unreadSchema = z.object({
  conversationId: id,
  serverId: id.optional(),
  /** For a thread, the channel that holds it. */
  channelId: id.optional(),
  readSeq: z.int(),
  /** Live messages past `readSeq`, counted up to a hundred. */
  count: z.int(),
  /** Which of them mention the reader: the newest hundred, in order. */
  mentionSeqs: z.array(z.int()),
  /** The conversation's `rev` when these were counted. */
  rev: z.int(),
});
export type Unread = z.infer<typeof unreadSchema>;

export function mentionsReader(
  message: Pick<Message, "mentions">,
  reader: RoleHolder,
): boolean {
  return message.mentions.some(
    (target) =>
      target === EVERYONE ||
      target === reader.userId ||
      reader.roleIds.includes(target),
  );
}

const attentionLevel = z.enum(["all", "mentions", "nothing"]);
export type AttentionLevel = z.infer<typeof attentionLevel>;

/** By server or channel id. A channel follows its server, and a server starts at `all`. */
export const attentionSchema = z.record(id, attentionLevel);

export const unreadRoutes = {
  setAttention: route({
    method: "PUT",
    path: "/servers/:serverId/attention",
    summary:
      "Choose what a server or channel raises badges for; null clears it",
    input: inServer.extend({
      channelId: id.optional(),
      level: attentionLevel.nullable(),
    }),
    answer: noAnswer,
  }),
  listMentions: route({
    method: "GET",
    path: "/me/mentions",
    summary: "Messages that mention the caller, newest first",
    input: z.object({ cursor: z.string().max(200).optional() }),
    answer: messageListSchema.extend({ nextCursor: z.string().nullable() }),
  }),
};

export const unreadCommands = [
  /** Only moves forward, unless it is `back` to mark something unread. */
  z.object({
    type: z.literal("read.set"),
    conversationId: id,
    seq: z.int().nonnegative(),
    back: z.boolean().optional(),
  }),
  /** Reads a whole server, or a channel with its threads. */
  z.object({
    type: z.literal("read.all"),
    serverId: id,
    channelId: id.optional(),
  }),
  /** Asks for a server's badges again, after what the reader can see has changed. */
  z.object({ type: z.literal("read.recount"), serverId: id }),
] as const;

export const unreadEvents = [
  z.object({
    type: z.literal("read.update"),
    unreads: z.array(unreadSchema),
    /** Nothing else in this server is unread. */
    wholeServerId: id.optional(),
  }),
  z.object({ type: z.literal("attention.update"), attention: attentionSchema }),
] as const;
