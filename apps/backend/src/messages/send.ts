import { Refusal, type Message } from "@bandstand/protocol";
import {
  accessConversation,
  approachConversations,
  demand,
  findMessageRow,
  type ConversationAccess,
} from "../access";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import type { CommandCall } from "../realtime/Commands";
import { appendMessages, confirmRepeat, type Draft } from "./append";
import { loadMessageRows } from "./describe";
import { isSlowed, refuseBlockedWords, takeSlowModeTurn } from "./house-rules";
import { findMentions } from "./mentions";
import type { SendCommand } from "./parts";

type Send = CommandCall<"message.send">;

/** A quote shows its text to every reader, so it comes only from here, or from a thread's own channel. */
async function checkReply(
  tx: Tx,
  { conversation }: ConversationAccess,
  replyToId: string,
): Promise<void> {
  const from = (await findMessageRow(tx, replyToId))?.conversationId;
  if (from !== conversation.id && from !== conversation.channelId)
    refuse("not_found", "replyToId");
}

/** Applies every rule of sending. It writes nothing unless they all pass. */
async function draftFor(
  tx: Tx,
  access: ConversationAccess,
  command: SendCommand,
): Promise<Draft> {
  // A direct conversation takes nothing that the backend could read.
  if (!access.server) refuse("forbidden");
  const { type } = access.channel;
  const holdsOnlyThreads = type === "forum" || type === "board";
  if (holdsOnlyThreads && access.conversation.kind === "channel")
    refuse("forbidden");
  demand(tx, access, "send");

  const { id, body, replyToId } = command;
  const parts = tx.hooks
    .get("messagePart")
    .filter((part) => part.carriedBy?.(command));
  if (!body && parts.length === 0) refuse("message_empty", "body");
  refuseBlockedWords(access.server, body);
  if (replyToId) await checkReply(tx, access, replyToId);
  if (isSlowed(access))
    await takeSlowModeTurn(tx, access, access.conversation.id);

  const authorId = access.member.userId;
  const draft: Draft = { id, place: access, authorId, body, replyToId };
  const mentions = await findMentions(tx, access, body);
  if (mentions.length > 0) draft.extra = { mentions };
  if (parts.length > 0) {
    draft.parts = parts.map((part) => part.name);
    draft.attach = async () => {
      for (const part of parts)
        await part.attach?.(tx, command, access, authorId);
    };
  }
  return draft;
}

/** Handles all the `message.send`s of a turn, and gives those that it refused. */
export async function sendMessages(
  tx: Tx,
  sends: Send[],
): Promise<Map<Send, Refusal>> {
  const enter = await approachConversations(
    tx,
    sends.map(({ input }) => input.conversationId),
  );
  const stored = await loadMessageRows(
    tx,
    sends.map(({ input }) => input.id),
  );
  const seen = new Set(stored.map(({ id }) => id));
  const refused = new Map<Send, Refusal>();
  const drafts: Draft[] = [];

  for (const send of sends) {
    const { input, userId, peer } = send;
    const isRepeat = seen.has(input.id);
    // It may repeat or quote one of the drafts, which must then be stored first.
    if (isRepeat || (input.replyToId && seen.has(input.replyToId))) {
      await appendMessages(tx, drafts.splice(0));
    }
    try {
      const access = demand(tx, await enter(userId, input.conversationId));
      if (isRepeat && (await confirmRepeat(tx, peer, access, input.id)))
        continue;
      drafts.push(await draftFor(tx, access, input));
      seen.add(input.id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.set(send, error);
    }
  }
  await appendMessages(tx, drafts);
  return refused;
}

/** Sends one message as a user, under all the rules of `message.send`, as part of a larger action. */
export async function postMessage(
  tx: Tx,
  userId: string,
  input: Omit<SendCommand, "type">,
): Promise<Message> {
  const access = await accessConversation(tx, userId, input.conversationId);
  if (await findMessageRow(tx, input.id)) refuse("message_id_taken");
  const draft = await draftFor(tx, access, { ...input, type: "message.send" });
  const [message] = await appendMessages(tx, [draft]);
  return message ?? refuse("not_found");
}
