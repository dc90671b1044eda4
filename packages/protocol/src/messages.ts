import { z } from "zod";
import { attachmentSchema } from "./attachments";
import { sealedSchema } from "./envelopes";
import { orElse } from "./errors";
import { LIMITS } from "./limits";
import { streamCardSchema } from "./live/streams";
import { peopleSchema } from "./members";
import { newPollSchema, pollSchema } from "./planning/polls";
import { emoji, reactionSchema } from "./reactions";
import { noAnswer, route } from "./route";
import { fitsIn, tidyText } from "./text";
import { id, instant, queryInteger } from "./values";
import { workCardSchema } from "./work/items";

/** Stands in `Message.mentions`, beside user and role ids. */
export const EVERYONE = "everyone";

const MAX_BYTES_PER_UNIT = 3;

function fitsInBytes(text: string, max: number): boolean {
  return (
    text.length * MAX_BYTES_PER_UNIT <= max ||
    new TextEncoder().encode(text).length <= max
  );
}

/** May be empty here: a message with an attachment needs no text. */
export const messageBody = z
  .string()
  .overwrite(tidyText)
  .refine(
    (text) => fitsIn(text, LIMITS.messageLength),
    orElse("message_too_long"),
  )
  .refine(
    (text) => fitsInBytes(text, LIMITS.messageBytes),
    orElse("message_too_large"),
  );

export const messageSchema = z.object({
  id,
  /** A channel, a thread or a direct conversation. */
  conversationId: id,
  /** Absent in direct conversations. */
  serverId: id.optional(),
  /** In a thread, the channel that holds it. */
  channelId: id.optional(),
  authorId: id,
  /** The only order: the conversation's `rev` when it was stored. */
  seq: z.int(),
  /** The conversation's `rev` at its last change. */
  rev: z.int(),
  body: z.string(),
  /** In a direct conversation, this holds all of the content. */
  sealed: sealedSchema.optional(),
  replyToId: id.optional(),
  /** The thread that grew from it. */
  threadId: id.optional(),
  threadSize: z.int().optional(),
  pinned: z.boolean(),
  mentions: z.array(z.string()),
  /** Its question is the body. */
  poll: pollSchema.optional(),
  /** The event that it shows as a card. */
  eventId: id.optional(),
  attachments: z.array(attachmentSchema),
  reactions: z.array(reactionSchema),
  /** The live stream that it announces. */
  stream: streamCardSchema.optional(),
  /** The pull request, issue or task that it follows. */
  work: workCardSchema.optional(),
  createdAt: instant,
  editedAt: instant.optional(),
  /** A tombstone, which keeps no content. History pages leave these out. */
  deleted: z.literal(true).optional(),
});
export type Message = z.infer<typeof messageSchema>;

/** Messages with all that drawing them needs: their people, and what they reply to. */
export const messageListSchema = peopleSchema.extend({
  messages: z.array(messageSchema),
  quoted: z.array(messageSchema),
});
export type MessageList = z.infer<typeof messageListSchema>;

const messagePageSchema = messageListSchema.extend({
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
  /** The conversation's `rev`, read no later than the rows. */
  rev: z.int(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const inConversation = z.object({ conversationId: id });
export const oneMessage = z.object({ messageId: id });

export const messageRoutes = {
  listMessages: route({
    method: "GET",
    path: "/conversations/:conversationId/messages",
    summary:
      "A page of history, oldest first; the newest page without a cursor",
    input: inConversation.extend({
      before: id.optional(),
      after: id.optional(),
      around: id.optional(),
      aroundSeq: queryInteger.optional(),
      limit: queryInteger.min(1).max(LIMITS.messagesPerPage).default(50),
    }),
    answer: messagePageSchema,
  }),
  listChanges: route({
    method: "GET",
    path: "/conversations/:conversationId/changes",
    summary: "Every message made, changed or deleted after a rev, as it is now",
    input: inConversation.extend({ sinceRev: queryInteger }),
    answer: messageListSchema.extend({
      rev: z.int(),
      /** Too much changed, or that rev is unknown: start again from a page. */
      reset: z.boolean(),
    }),
  }),
  getMessage: route({
    method: "GET",
    path: "/messages/:messageId",
    summary: "One message, or its tombstone",
    input: oneMessage,
    answer: messageSchema,
  }),
  deleteMessage: route({
    method: "DELETE",
    path: "/messages/:messageId",
    summary: "Delete a message, as its author or a moderator",
    input: oneMessage,
    answer: noAnswer,
  }),
  listReactors: route({
    method: "GET",
    path: "/messages/:messageId/reactors",
    summary: "The first hundred people who gave one reaction",
    input: oneMessage.extend({ emoji }),
    answer: peopleSchema,
  }),
  setPinned: route({
    method: "PUT",
    path: "/messages/:messageId/pin",
    summary: "Pin or unpin a message",
    input: oneMessage.extend({ pinned: z.boolean() }),
    answer: noAnswer,
  }),
  listPins: route({
    method: "GET",
    path: "/conversations/:conversationId/pins",
    summary: "Pinned messages, newest first",
    input: inConversation,
    answer: messageListSchema,
  }),
};

export const messageCommands = [
  /** Sending the same id again stores nothing, and is confirmed to the sender alone. */
  z.object({
    type: z.literal("message.send"),
    id,
    conversationId: id,
    body: messageBody,
    replyToId: id.nullish(),
    attachmentIds: z.array(id).max(LIMITS.attachmentsPerMessage).optional(),
    poll: newPollSchema.optional(),
    eventId: id.optional(),
  }),
  z.object({ type: z.literal("message.edit"), id, body: messageBody }),
] as const;

/** A reader whose copy is not at `prevRev` has missed a change, or has seen this one. */
const change = { message: messageSchema, prevRev: z.int() };

export const messageEvents = [
  z.object({ type: z.literal("message.new"), ...change }),
  z.object({ type: z.literal("message.update"), ...change }),
] as const;
