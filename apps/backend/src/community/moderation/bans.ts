import type { CheckedInput, RouteAnswer } from "@bandstand/protocol";
import { z } from "zod";
import { accessServer, PLAIN_MEMBER } from "../../access";
import type { Scope, Tx } from "../../db/Tx";
import { refuse } from "../../failures";
import { readCursor, writeCursor } from "../../http/cursors";
import { removeMember } from "../../members/membership";
import { loadPeople } from "../../members/people";
import { toInstant } from "../../services/clock";
import { record } from "../audit/record";
import { governServer, pickMember, requireOutranks } from "../authority";
import { PAGE_SIZE, toPage } from "../pages";
import { sweepMessages } from "./sweep";

const cursorSchema = z.tuple([z.number(), z.string()]);

export async function kickMember(
  tx: Tx,
  actorId: string,
  { serverId, userId, reason }: CheckedInput<"kickMember">,
): Promise<void> {
  const actor = await governServer(tx, actorId, serverId, "kick");
  requireOutranks(actor, await pickMember(tx, actor, userId));
  await removeMember(tx, serverId, userId);
  await record(tx, actor, "memberKicked", { targetId: userId, reason });
}

export async function banMember(
  tx: Tx,
  moderatorId: string,
  { serverId, userId, reason, removeSec }: CheckedInput<"banMember">,
): Promise<void> {
  const actor = await governServer(tx, moderatorId, serverId, "kick");
  const { users, members } = await loadPeople(tx, [userId], serverId);
  if (users.length === 0) refuse("not_found");
  requireOutranks(actor, members[0] ?? PLAIN_MEMBER);

  await tx.db
    .insertInto("bans")
    .values({ serverId, userId, reason, moderatorId, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await removeMember(tx, serverId, userId);
  // Or they would come back under another name, by their own invite.
  await tx.db
    .deleteFrom("invites")
    .where((eb) => eb.and({ serverId, creatorId: userId }))
    .execute();
  if (removeSec > 0) {
    const from = tx.now - removeSec * 1000;
    await sweepMessages(tx, { serverId, userId, from, to: tx.now });
  }
  await record(tx, actor, "memberBanned", {
    targetId: userId,
    reason,
    seconds: removeSec,
  });
}

export async function unbanMember(
  tx: Tx,
  actorId: string,
  { serverId, userId }: CheckedInput<"unbanMember">,
): Promise<void> {
  const actor = await governServer(tx, actorId, serverId, "kick");
  const { numDeletedRows } = await tx.db
    .deleteFrom("bans")
    .where((eb) => eb.and({ serverId, userId }))
    .executeTakeFirst();
  if (numDeletedRows === 0n) refuse("not_found");
  await record(tx, actor, "memberUnbanned", { targetId: userId });
}

export async function listBans(
  scope: Scope,
  actorId: string,
  { serverId, q = "", cursor }: CheckedInput<"listBans">,
): Promise<RouteAnswer<"listBans">> {
  await accessServer(scope, actorId, serverId, "kick");
  const start = q.trim().replace(/^@/, "").toLowerCase();
  const after = readCursor(cursorSchema, cursor);
  let query = scope.db
    .selectFrom("bans")
    .innerJoin("users", "users.id", "bans.userId")
    .select(["userId", "reason", "bans.createdAt"])
    .where("serverId", "=", serverId)
    .where((eb) => eb.between("username", start, `${start}\uffff`))
    .orderBy("bans.createdAt", "desc")
    .orderBy("userId", "desc")
    .limit(PAGE_SIZE + 1);
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple("bans.createdAt", "userId"), "<", eb.tuple(...after)),
    );
  }
  const { rows, nextCursor } = toPage(await query.execute(), (row) =>
    writeCursor([row.createdAt, row.userId]),
  );
  const userIds = rows.map(({ userId }) => userId);
  return {
    bans: rows.map((row) => ({ ...row, createdAt: toInstant(row.createdAt) })),
    nextCursor,
    ...(await loadPeople(scope, userIds)),
  };
}
