import { mayDeleteOthersMessages, type Message } from "@bandstand/protocol";
import {
  accessMessageOrTombstone,
  loadPlace,
  refuseIfTimedOut,
  type MessageAccess,
} from "../access";
import { groupBy } from "../collections";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { scheduleJob } from "../jobs/schedule";
import { loadMessageRows, toMessage } from "./describe";
import { removeMentions } from "./mentions";
import { partsOf } from "./parts";
import type { MessageRow } from "./tables";

declare module "../hooks" {
  interface HookTypes {
    /** Gets the tombstones. It does not run when a whole conversation goes. */
    messagesDeleted: (tx: Tx, messages: Message[]) => void | Promise<void>;
    /** A moderator, whose access this is, is about to delete someone else's message. */
    messageModerated: (tx: Tx, access: MessageAccess) => void | Promise<void>;
  }
}

declare module "../jobs/schedule" {
  interface Jobs {
    /** Several go one after another, since jobs side by side would share one long commit. */
    "conversation.erase": { id: string | string[] };
  }
}

const ERASED_AT_ONCE = 500;
/** A job may take thousands of steps, and chat waits for each. */
const MESSAGES_PER_STEP = 100;

const NO_CONTENT = {
  body: "",
  replyToId: null,
  extra: null,
  parts: null,
  pinnedAt: null,
  editedAt: null,
};

async function removeParts(
  tx: Tx,
  rows: Pick<MessageRow, "id" | "parts">[],
): Promise<void> {
  for (const part of tx.hooks.get("messagePart")) {
    const ids = rows
      .filter((row) => partsOf(row).includes(part.name))
      .map(({ id }) => id);
    if (ids.length > 0) await part.remove?.(tx, ids);
  }
}

/** Leaves tombstones and announces them. It checks nobody's access. Give it a few hundred at a time. */
export async function deleteMessages(
  tx: Tx,
  messageIds: readonly string[],
): Promise<void> {
  const rows = await loadMessageRows(tx, messageIds);
  const live = rows.filter((row) => row.deletedAt === null);
  await removeParts(tx, live);
  await removeMentions(tx, messageIds);

  const tombstones: Message[] = [];
  for (const [conversationId, own] of groupBy(
    live,
    (row) => row.conversationId,
  )) {
    const { conversation, audience } = await loadPlace(tx, conversationId);
    const moved = await tx.db
      .updateTable("conversations")
      .set((eb) => ({
        rev: eb("rev", "+", own.length),
        messageCount: eb("messageCount", "-", own.length),
      }))
      .where("id", "=", conversationId)
      .returning("rev")
      .executeTakeFirstOrThrow();

    let rev = moved.rev - own.length;
    for (const row of own) {
      const emptied = { ...NO_CONTENT, rev: ++rev, deletedAt: tx.now };
      await tx.db
        .updateTable("messages")
        .set(emptied)
        .where("id", "=", row.id)
        .execute();
      const message = toMessage({ ...row, ...emptied }, conversation);
      tx.announce(audience, {
        type: "message.update",
        message,
        prevRev: rev - 1,
      });
      tombstones.push(message);
    }
  }
  for (const hook of tx.hooks.get("messagesDeleted"))
    await hook(tx, tombstones);
}

export async function deleteMessageAs(
  tx: Tx,
  userId: string,
  messageId: string,
): Promise<void> {
  const access = await accessMessageOrTombstone(tx, userId, messageId);
  const isOwn = access.row.authorId === userId;
  // A direct conversation has no moderators.
  if (!isOwn && !(access.server && mayDeleteOthersMessages(access.permissions)))
    refuse("forbidden");
  if (!isOwn) refuseIfTimedOut(tx, access.member);
  if (access.row.deletedAt !== null) return;

  if (!isOwn)
    for (const hook of tx.hooks.get("messageModerated")) await hook(tx, access);
  await deleteMessages(tx, [messageId]);
}

function someReadersOf({ db }: Tx, ids: string[]) {
  return db
    .selectFrom("reads")
    .select("userId")
    .where("conversationId", "in", ids)
    .limit(ERASED_AT_ONCE);
}

/** The small conversations have few messages between them, and few people's read positions. */
async function partBySize(
  tx: Tx,
  ids: readonly string[],
): Promise<Record<"small" | "large", string[]>> {
  const sizes = await tx.db
    .selectFrom("conversations")
    .select(["id", "rev"])
    .where("id", "in", ids)
    .orderBy("rev")
    .execute();
  const all = sizes.map(({ id }) => id);
  // A conversation has no more messages than its `rev`.
  let rows = 0;
  const { length } = sizes.filter(({ rev }) => (rows += rev) <= ERASED_AT_ONCE);
  const readers = await someReadersOf(tx, all.slice(0, length)).execute();
  const fitting = readers.length < ERASED_AT_ONCE ? length : 0;
  return { small: all.slice(0, fitting), large: all.slice(fitting) };
}

/**
 * Removes conversations and their messages outright. The caller announces it.
 * What is too much to erase at once is put out of reach now, and left to a job.
 */
export async function deleteConversations(
  tx: Tx,
  ids: readonly string[],
): Promise<void> {
  const { db } = tx;
  const { small, large } = await partBySize(tx, ids);

  await removeParts(
    tx,
    await db
      .selectFrom("messages")
      .select(["id", "parts"])
      .where("conversationId", "in", small)
      .execute(),
  );
  await db.deleteFrom("conversations").where("id", "in", small).execute();

  await db
    .deleteFrom("conversationMembers")
    .where("conversationId", "in", large)
    .execute();
  await db
    .updateTable("conversations")
    .set({ kind: "deleted", serverId: null, channelId: null })
    .where("id", "in", large)
    .execute();
  if (large.length > 0)
    await scheduleJob(tx, "conversation.erase", { id: large });
}

/** Gives whether any is left. */
export async function eraseSomeOf(tx: Tx, id: string): Promise<boolean> {
  const { db } = tx;
  const rows = await db
    .selectFrom("messages")
    .select(["id", "parts"])
    .where("conversationId", "=", id)
    .limit(MESSAGES_PER_STEP)
    .execute();
  await removeParts(tx, rows);
  await db
    .deleteFrom("messages")
    .where(
      "id",
      "in",
      rows.map((row) => row.id),
    )
    .execute();
  if (rows.length === MESSAGES_PER_STEP) return true;

  const { numDeletedRows } = await db
    .deleteFrom("reads")
    .where("conversationId", "=", id)
    .where("userId", "in", someReadersOf(tx, [id]))
    .executeTakeFirst();
  if (numDeletedRows >= ERASED_AT_ONCE) return true;
  await db.deleteFrom("conversations").where("id", "=", id).execute();
  return false;
}
