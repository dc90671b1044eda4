import type { Message } from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import { findMessageRow, loadPlace, type Place } from "../access";
import { groupBy } from "../collections";
import { prepared } from "../db/prepared";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import type { Peer } from "../realtime/Peer";
import { toSocket } from "../realtime/topics";
import { describeMessage, toMessage } from "./describe";
import { insertMessages } from "./insert";
import { storeMentions } from "./mentions";
import { toJsonColumn } from "./parts";
import type { MessageRow } from "./tables";

declare module "../hooks" {
  interface HookTypes {
    /** Runs for every batch that is sent, so it must make no query for messages that do not concern it. */
    messagesAdded: (tx: Tx, messages: Message[]) => void | Promise<void>;
  }
}

interface Content {
  authorId: string;
  body: string;
  replyToId?: string | null;
  /** Further fields of the message, such as `mentions` or `sealed`, kept in its row. */
  extra?: Partial<Message>;
  /** The names of the `MessagePart`s that it carries. */
  parts?: string[];
  /** Stores those parts, once the row exists and before it is announced. */
  attach?: (messageId: string) => Promise<unknown>;
}

export interface Draft extends Content {
  id: string;
  place: Place;
}

const advance = prepared(
  (db, { ids, count, now }: { ids: string[]; count: number; now: number }) =>
    db
      .updateTable("conversations")
      .set((eb) => ({
        rev: eb("rev", "+", count),
        messageCount: eb("messageCount", "+", count),
        activeAt: now,
      }))
      .where("id", "in", ids)
      .returning(["id", "rev"]),
);

/** Moves each conversation's `rev` past its new messages, and gives the `rev` that it had. */
async function reserveSeqs(
  tx: Tx,
  drafts: Draft[],
): Promise<Map<string, number>> {
  const byConversation = groupBy(drafts, ({ place }) => place.conversation.id);
  const revs = new Map<string, number>();
  for (const [count, alike] of groupBy(
    byConversation,
    ([, own]) => own.length,
  )) {
    const ids = alike.map(([id]) => id);
    const moved = await advance(tx, { ids, count, now: tx.now });
    for (const { id, rev } of moved) revs.set(id, rev - count);
  }
  return revs;
}

function toRow(draft: Draft, seq: number, now: number): MessageRow {
  return {
    id: draft.id,
    conversationId: draft.place.conversation.id,
    authorId: draft.authorId,
    seq,
    rev: seq,
    body: draft.body,
    replyToId: draft.replyToId ?? null,
    extra: toJsonColumn(draft.extra),
    parts: toJsonColumn(draft.parts),
    pinnedAt: null,
    createdAt: now,
    editedAt: null,
    deletedAt: null,
  };
}

/** Stores and announces messages that are already authorised, in a few statements however many they are. */
export async function appendMessages(
  tx: Tx,
  drafts: Draft[],
): Promise<Message[]> {
  if (drafts.length === 0) return [];
  const revs = await reserveSeqs(tx, drafts);
  const entries = drafts.map((draft) => {
    const conversationId = draft.place.conversation.id;
    const seq = (revs.get(conversationId) ?? refuse("not_found")) + 1;
    revs.set(conversationId, seq);
    return { draft, row: toRow(draft, seq, tx.now) };
  });
  await insertMessages(
    tx,
    entries.map(({ row }) => row),
  );

  const messages: Message[] = [];
  for (const { draft, row } of entries) {
    const { conversation, audience } = draft.place;
    if (draft.attach) await draft.attach(row.id);
    const message = row.parts
      ? await describeMessage(tx, row, conversation)
      : toMessage(row, conversation);
    if (message.mentions.length > 0) await storeMentions(tx, message);
    tx.announce(audience, {
      type: "message.new",
      message,
      prevRev: row.rev - 1,
    });
    messages.push(message);
  }
  for (const hook of tx.hooks.get("messagesAdded")) await hook(tx, messages);
  return messages;
}

/** Stores and announces one message. It checks nothing: to post as a user, see `postMessage`. */
export async function appendMessage(
  tx: Tx,
  {
    id = newId(),
    conversationId,
    ...content
  }: Content & { id?: string; conversationId: string },
): Promise<Message> {
  const place = await loadPlace(tx, conversationId);
  const [message] = await appendMessages(tx, [{ id, place, ...content }]);
  return message ?? refuse("not_found");
}

/**
 * If a message with this id is stored, confirms it again to this socket alone
 * and gives true. Someone else's id, or another conversation's, is refused.
 */
export async function confirmRepeat(
  tx: Tx,
  peer: Peer,
  { conversation }: Place,
  messageId: string,
): Promise<boolean> {
  const row = await findMessageRow(tx, messageId);
  if (!row) return false;
  if (row.authorId !== peer.userId || row.conversationId !== conversation.id)
    refuse("message_id_taken");
  const message = await describeMessage(tx, row, conversation, peer.userId);
  tx.announce(toSocket(peer.id), {
    type: "message.new",
    message,
    prevRev: row.rev - 1,
  });
  return true;
}
