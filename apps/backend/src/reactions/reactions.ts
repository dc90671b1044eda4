import { LIMITS, type CheckedInput, type People } from "@bandstand/protocol";
import {
  accessMessage,
  findMessageRow,
  loadPlace,
  refuseIfTimedOut,
  type MessageAccess,
} from "../access";
import { groupBy } from "../collections";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { loadPeople } from "../members/people";
import { reviseMessage } from "../messages/change";
import { extraOf, type MessagePart } from "../messages/parts";

const LISTED_REACTORS = 100;

declare module "../hooks" {
  interface HookTypes {
    /** A message is about to get an emoji that it does not have yet. Refuse to prevent it. */
    reactionStarting: (
      tx: Tx,
      access: MessageAccess,
      emoji: string,
    ) => Promise<void>;
  }
}

interface Given {
  messageId: string;
  emoji: string;
  userId: string;
}

/** The summary in a message's row names only the first people. This adds the reader, if they came later. */
export const reactionsPart: MessagePart = {
  name: "reactions",
  async load({ db }, messages, readerId) {
    const crowded = messages.filter(({ reactions }) =>
      reactions.some(({ count, userIds }) => count > userIds.length),
    );
    if (!readerId || crowded.length === 0) return new Map();
    const rows = await db
      .selectFrom("reactions")
      .select(["messageId", "emoji"])
      .where("userId", "=", readerId)
      .where(
        "messageId",
        "in",
        crowded.map(({ id }) => id),
      )
      .execute();
    const own = groupBy(rows, (row) => row.messageId);
    return new Map(
      crowded.map((message) => {
        const reactions = message.reactions.map((reaction) => {
          const gave = own
            .get(message.id)
            ?.some(({ emoji }) => emoji === reaction.emoji);
          if (!gave || reaction.userIds.includes(readerId)) return reaction;
          return { ...reaction, userIds: [...reaction.userIds, readerId] };
        });
        return [message.id, { reactions }];
      }),
    );
  },
  remove: ({ db }, ids) =>
    db.deleteFrom("reactions").where("messageId", "in", ids).execute(),
};

async function firstReactors(
  { db }: Scope,
  messageId: string,
  emoji: string,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom("reactions")
    .select("userId")
    .where((eb) => eb.and({ messageId, emoji }))
    .orderBy("rev")
    .limit(limit)
    .execute();
  return rows.map(({ userId }) => userId);
}

async function record(
  tx: Tx,
  {
    row,
    conversation,
    audience,
  }: Pick<MessageAccess, "row" | "conversation" | "audience">,
  given: Given,
  added: boolean,
): Promise<void> {
  const change = added
    ? tx.db
        .insertInto("reactions")
        .values({ ...given, rev: conversation.rev })
        .onConflict((conflict) => conflict.doNothing())
        .returning("rev")
    : tx.db
        .deleteFrom("reactions")
        .where((eb) => eb.and(given))
        .returning("rev");
  if (!(await change.executeTakeFirst())) return;

  const { emoji } = given;
  const summary = new Map(
    extraOf(row).reactions?.map((reaction) => [reaction.emoji, reaction]),
  );
  summary.set(emoji, {
    emoji,
    count: (summary.get(emoji)?.count ?? 0) + (added ? 1 : -1),
    userIds: await firstReactors(tx, row.id, emoji, LIMITS.namedReactors),
  });
  const reactions = [...summary.values()].filter(({ count }) => count > 0);
  const { rev } = await reviseMessage(tx, row, {
    extra: { reactions },
    addPart: reactionsPart.name,
  });
  tx.announce(audience, {
    type: "reaction.update",
    conversationId: conversation.id,
    ...given,
    reactions,
    added,
    prevRev: rev - 1,
    rev,
  });
}

/** Whoever can view a message may react, so that a channel of announcements can be answered. */
export async function react(
  tx: Tx,
  given: Given,
  added: boolean,
): Promise<void> {
  const access = await accessMessage(tx, given.userId, given.messageId);
  // In a direct conversation, reactions are encrypted.
  if (!access.server) refuse("forbidden");
  if (added) refuseIfTimedOut(tx, access.member);

  const { reactions = [] } = extraOf(access.row);
  if (added && !reactions.some(({ emoji }) => emoji === given.emoji)) {
    if (reactions.length >= LIMITS.reactionsPerMessage)
      refuse("reaction_limit");
    for (const hook of tx.hooks.get("reactionStarting"))
      await hook(tx, access, given.emoji);
  }
  await record(tx, access, given, added);
}

/** Takes back some of a user's reactions, for a purge. Gives how many; repeat until that is none. */
export async function removeReactionsOf(
  tx: Tx,
  userId: string,
  limit: number,
): Promise<number> {
  const all = await tx.db
    .selectFrom("reactions")
    .select(["messageId", "emoji", "userId"])
    .where("userId", "=", userId)
    .limit(limit)
    .execute();
  for (const given of all) {
    const row =
      (await findMessageRow(tx, given.messageId)) ?? refuse("not_found");
    await record(
      tx,
      { row, ...(await loadPlace(tx, row.conversationId)) },
      given,
      false,
    );
  }
  return all.length;
}

export async function listReactors(
  scope: Scope,
  userId: string,
  { messageId, emoji }: CheckedInput<"listReactors">,
): Promise<People> {
  const { conversation } = await accessMessage(scope, userId, messageId);
  const ids = await firstReactors(scope, messageId, emoji, LISTED_REACTORS);
  return loadPeople(scope, ids, conversation.serverId);
}
