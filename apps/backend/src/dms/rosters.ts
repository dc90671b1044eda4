import {
  applyChange,
  isSignedChange,
  type Roster,
} from "@bandstand/client/encryption";
import {
  MAX_ROSTER_CHANGES,
  type CheckedInput,
  type RosterChange,
  type RouteAnswer,
} from "@bandstand/protocol";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import {
  areFriends,
  mutualServerIds,
  requireUnblocked,
} from "../friends/queries";
import { crypto } from "../keys/crypto";
import { loadKeyList } from "../keys/lists";
import { deleteConversations } from "../messages/delete";
import { endAcquaintance } from "../presence/acquaintances";
import { toUser } from "../realtime/topics";
import { requireFresh } from "./envelopes";
import { getDm, loadRoster, pairKeyOf } from "./queries";

type Input = CheckedInput<"changeGroup">;
type Answer = RouteAnswer<"getDm">;

async function requireSigned(
  tx: Tx,
  userId: string,
  change: RosterChange,
): Promise<void> {
  if (change.authorId !== userId) refuse("forbidden");
  const keys = await loadKeyList(tx, userId);
  if (keys?.version !== change.keysVersion) refuse("keys_stale");
  if (!isSignedChange(crypto, change, keys)) refuse("keys_invalid");
}

/** A pair needs a friendship or a shared server. A group takes only friends, with keys. */
async function requireWelcome(
  tx: Tx,
  { action, authorId, userIds }: RosterChange,
): Promise<void> {
  for (const userId of userIds) {
    await requireUnblocked(tx, authorId, userId);
    const isKnown =
      (await areFriends(tx, authorId, userId)) ||
      (action === "pair" &&
        (await mutualServerIds(tx, authorId, userId)).length > 0);
    if (!isKnown) refuse("not_friends");
    if (action !== "pair" && !(await loadKeyList(tx, userId)))
      refuse("keys_missing");
  }
}

async function admit(
  { db }: Tx,
  { conversationId, afterSeq: sinceSeq }: Roster,
  userIds: string[],
): Promise<void> {
  await db
    .insertInto("conversationMembers")
    .values(userIds.map((userId) => ({ conversationId, userId, sinceSeq })))
    .execute();
}

export async function dismiss(
  tx: Tx,
  { conversationId, afterSeq: rev }: Roster,
  userId: string,
): Promise<void> {
  await tx.db
    .deleteFrom("conversationMembers")
    .where((eb) => eb.and({ conversationId, userId }))
    .execute();
  const unreads = [
    { conversationId, rev, readSeq: rev, count: 0, mentionSeqs: [] },
  ];
  tx.announce(toUser(userId), { type: "read.update", unreads });
  tx.announce(toUser(userId), { type: "dm.remove", conversationId });
  endAcquaintance(tx, userId);
}

async function storeName(
  tx: Tx,
  roster: Roster,
  { change, name }: Input,
): Promise<void> {
  if (!name) return;
  const { conversationId, authorId: senderId } = change;
  await requireFresh(tx, roster, name, {
    senderId,
    messageId: conversationId,
    kinds: ["name"],
  });
  await tx.db
    .updateTable("dms")
    .set({ name: JSON.stringify(name) })
    .where("conversationId", "=", conversationId)
    .execute();
}

function announce(tx: Tx, answer: Answer): Answer {
  tx.announce(answer.dm.memberIds.map(toUser), {
    type: "dm.update",
    ...answer,
  });
  return answer;
}

export async function createDm(
  tx: Tx,
  userId: string,
  input: Input,
): Promise<Answer> {
  const { change } = input;
  const { conversationId } = change;
  const roster = applyChange(crypto, undefined, change);
  const pairKey = roster.isGroup ? null : pairKeyOf(roster.memberIds);
  const pair = await tx.db
    .selectFrom("dms")
    .select("conversationId")
    .where("pairKey", "=", pairKey)
    .executeTakeFirst();
  if (pair) return getDm(tx, userId, pair.conversationId);

  await requireSigned(tx, userId, change);
  await requireWelcome(tx, change);
  const made = await tx.db
    .insertInto("conversations")
    .values({ id: conversationId, kind: "direct", activeAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("rev")
    .executeTakeFirst();
  // The device chose the id, so it may be taken.
  if (made?.rev !== change.afterSeq) refuse("invalid_request", "change");
  await tx.db
    .insertInto("dms")
    .values({
      conversationId,
      pairKey,
      roster: JSON.stringify([change]),
      current: JSON.stringify(roster),
    })
    .execute();
  await admit(tx, roster, roster.memberIds);
  await storeName(tx, roster, input);
  return announce(tx, await getDm(tx, userId, conversationId));
}

export async function changeGroup(
  tx: Tx,
  userId: string,
  input: Input,
): Promise<Answer> {
  const { change } = input;
  const { conversationId, action, userIds } = change;
  const { dm } = await getDm(tx, userId, conversationId);
  await requireSigned(tx, userId, change);
  const current = applyChange(
    crypto,
    await loadRoster(tx, conversationId),
    change,
  );
  if (change.afterSeq !== dm.rev) refuse("keys_stale");
  if (dm.roster.length >= MAX_ROSTER_CHANGES && action !== "remove")
    refuse("group_history_full");

  const roster = [...dm.roster, change];
  await tx.db
    .updateTable("dms")
    .set({ roster: JSON.stringify(roster), current: JSON.stringify(current) })
    .where("conversationId", "=", conversationId)
    .execute();
  if (action === "add") {
    await requireWelcome(tx, change);
    await admit(tx, current, userIds);
  }
  if (action === "remove") {
    for (const removedId of userIds) await dismiss(tx, current, removedId);
  }
  await storeName(tx, current, input);

  const remainingId = dm.memberIds.find((id) => current.memberIds.includes(id));
  if (remainingId)
    return announce(tx, await getDm(tx, remainingId, conversationId));
  await deleteConversations(tx, [conversationId]);
  return { dm: { ...dm, roster, memberIds: [] }, users: [] };
}
