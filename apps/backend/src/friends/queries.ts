import type { Friendship, FriendshipState } from "@bandstand/protocol";
import { serverIdsOf } from "../access";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";

export function friendshipsOf(
  { db }: Scope,
  userId: string,
): Promise<Friendship[]> {
  return db
    .selectFrom("friendships")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
}

export async function standingOf(
  { db }: Scope,
  userId: string,
  otherId: string,
): Promise<FriendshipState | undefined> {
  const row = await db
    .selectFrom("friendships")
    .select("state")
    .where((eb) => eb.and({ userId, otherId }))
    .executeTakeFirst();
  return row?.state;
}

export async function friendIdsOf(
  scope: Scope,
  userId: string,
): Promise<string[]> {
  const all = await friendshipsOf(scope, userId);
  return all.filter(({ state }) => state === "accepted").map((f) => f.otherId);
}

export async function areFriends(
  scope: Scope,
  userId: string,
  otherId: string,
): Promise<boolean> {
  return (await standingOf(scope, userId, otherId)) === "accepted";
}

export async function hasBlocked(
  scope: Scope,
  userId: string,
  otherId: string,
): Promise<boolean> {
  return (await standingOf(scope, userId, otherId)) === "blocked";
}

/** Refuses a message, a call or a request if either of the two has blocked the other. */
export async function requireUnblocked(
  scope: Scope,
  userId: string,
  otherId: string,
): Promise<void> {
  if (await hasBlocked(scope, userId, otherId)) refuse("unblock_first");
  if (await hasBlocked(scope, otherId, userId)) refuse("unreachable");
}

export async function mutualServerIds(
  { db }: Scope,
  userId: string,
  otherId: string,
): Promise<string[]> {
  const rows = await serverIdsOf(db, userId)
    .innerJoin("members as theirs", "theirs.serverId", "own.serverId")
    .where("theirs.userId", "=", otherId)
    .execute();
  return rows.map(({ serverId }) => serverId);
}
