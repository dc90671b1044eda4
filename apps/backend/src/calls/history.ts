import type { CallInfo, PastCall } from "@bandstand/protocol";
import { accessConversation } from "../access";
import type { Tables } from "../db/database";
import type { Scope, Tx } from "../db/Tx";
import { notify } from "../push/notify";
import { toUser } from "../realtime/topics";
import { toInstant } from "../services/clock";

const PAST_CALLS_LISTED = 200;

/** Records a call in a direct conversation. Everyone has missed it until they join or decline. */
export async function startCall(
  tx: Tx,
  call: Pick<CallInfo, "id" | "roomId" | "starterId">,
): Promise<void> {
  const { db, now } = tx;
  const { rev: afterSeq } = await db
    .updateTable("conversations")
    .set({ activeAt: now })
    .where("id", "=", call.roomId)
    .returning("rev")
    .executeTakeFirstOrThrow();
  await db
    .insertInto("calls")
    .values({ ...call, afterSeq, startedAt: now, activeAt: now })
    .execute();
  const members = await db
    .selectFrom("conversationMembers")
    .select("userId")
    .where("conversationId", "=", call.roomId)
    .execute();
  const unanswered = { callId: call.id, outcome: "missed", seen: 0 } as const;
  await db
    .insertInto("callMembers")
    .values(members.map((member) => ({ ...member, ...unanswered })))
    .execute();

  const userIds = members.map(({ userId }) => userId);
  const place = { conversationId: call.roomId };
  tx.afterCommit(() =>
    notify(tx, userIds, { kind: "call", actorId: call.starterId, place }),
  );
}

/** A direct call that has not ended, as far as its record tells. That is how one outlives a restart. */
export async function findUnended(
  { db }: Scope,
  roomId: string,
  id: string,
): Promise<CallInfo | undefined> {
  const row = await db
    .selectFrom("calls")
    .select(["starterId", "startedAt", "answeredAt"])
    .where((eb) => eb.and({ id, roomId }))
    .where("endedAt", "is", null)
    .executeTakeFirst();
  if (!row) return undefined;
  const awaited = await db
    .selectFrom("callMembers")
    .select("userId")
    .where((eb) => eb.and({ callId: id, outcome: "missed" }))
    .execute();
  return {
    id,
    roomId,
    starterId: row.starterId,
    startedAt: toInstant(row.startedAt),
    answeredAt: toInstant(row.answeredAt) ?? undefined,
    path: "direct",
    ringingIds: awaited.map(({ userId }) => userId),
  };
}

export async function noteOutcome(
  { db }: Tx,
  { id: callId, answeredAt }: CallInfo,
  userId: string,
  outcome: "joined" | "declined",
): Promise<void> {
  await db
    .insertInto("callMembers")
    .values({ callId, userId, outcome, seen: 1 })
    .onConflict((conflict) =>
      conflict.columns(["callId", "userId"]).doUpdateSet({ outcome, seen: 1 }),
    )
    .execute();
  if (!answeredAt) return;
  await db
    .updateTable("calls")
    .set({ answeredAt: Date.parse(answeredAt) })
    .where("id", "=", callId)
    .execute();
}

export async function endCall(
  tx: Tx,
  callId: string,
  endedAt: number,
): Promise<void> {
  await tx.db
    .updateTable("calls")
    .set({ endedAt })
    .where("id", "=", callId)
    .execute();
  const missed = await unseen(tx).where("callId", "=", callId).execute();
  for (const { userId, roomId } of missed)
    tx.announce(toUser(userId), { type: "call.missed", roomId, seen: false });
}

function unseen({ db }: Scope) {
  return db
    .selectFrom("callMembers")
    .innerJoin("calls", "calls.id", "callId")
    .select(["userId", "roomId"])
    .distinct()
    .where("seen", "=", 0)
    .where("endedAt", "is not", null);
}

export async function roomsWithMissedCalls(
  scope: Scope,
  userId: string,
): Promise<string[]> {
  const rows = await unseen(scope).where("userId", "=", userId).execute();
  return rows.map(({ roomId }) => roomId);
}

export async function markCallsSeen(
  tx: Tx,
  userId: string,
  roomId: string,
): Promise<void> {
  await accessConversation(tx, userId, roomId);
  const ended = tx.db
    .selectFrom("calls")
    .select("id")
    .where("roomId", "=", roomId)
    .where("endedAt", "is not", null);
  await tx.db
    .updateTable("callMembers")
    .set({ seen: 1 })
    .where((eb) => eb.and({ userId, seen: 0 }))
    .where("callId", "in", ended)
    .execute();
  tx.announce(toUser(userId), { type: "call.missed", roomId, seen: true });
}

/** In one user's conversations, or on the whole host. */
export function unendedCalls(
  { db }: Scope,
  userId?: string,
): Promise<Tables["calls"][]> {
  const all = db.selectFrom("calls").selectAll().where("endedAt", "is", null);
  if (!userId) return all.execute();
  const own = db
    .selectFrom("conversationMembers")
    .select("conversationId")
    .where("userId", "=", userId);
  return all.where("roomId", "in", own).execute();
}

export async function listPastCalls(
  scope: Scope,
  userId: string,
  roomId: string,
): Promise<PastCall[]> {
  const { sinceSeq } = await accessConversation(scope, userId, roomId);
  const rows = await scope.db
    .selectFrom("calls")
    .innerJoin("callMembers", "callId", "calls.id")
    .select(["id", "starterId", "afterSeq", "outcome"])
    .select(["startedAt", "answeredAt", "endedAt"])
    .where((eb) => eb.and({ roomId, userId }))
    .where("afterSeq", ">=", sinceSeq)
    .where("endedAt", "is not", null)
    .$narrowType<{ endedAt: number }>()
    .orderBy("startedAt", "desc")
    .orderBy("id", "desc")
    .limit(PAST_CALLS_LISTED)
    .execute();
  return rows.reverse().map((row) => ({
    ...row,
    startedAt: toInstant(row.startedAt),
    answeredAt: toInstant(row.answeredAt),
    endedAt: toInstant(row.endedAt),
  }));
}
