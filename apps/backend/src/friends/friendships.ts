import {
  MAX_FRIENDS,
  type FriendshipState,
  type RouteAnswer,
  type User,
} from "@bandstand/protocol";
import { loadUsers } from "../accounts/users";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { endAcquaintance } from "../presence/acquaintances";
import { toUser } from "../realtime/topics";
import { friendshipsOf, requireUnblocked, standingOf } from "./queries";

declare module "../hooks" {
  interface HookTypes {
    /** How `userId` stands with `otherId` has changed. It runs for each side that did. */
    friendshipChanged: (
      tx: Tx,
      userId: string,
      otherId: string,
      state: FriendshipState | null,
    ) => Promise<void>;
  }
}

export async function requireUser(scope: Scope, userId: string): Promise<User> {
  const [user] = await loadUsers(scope, [userId]);
  return user ?? refuse("not_found");
}

async function setStanding(
  tx: Tx,
  userId: string,
  otherId: string,
  state: FriendshipState | null,
): Promise<void> {
  const user = await requireUser(tx, otherId);
  await tx.db
    .deleteFrom("friendships")
    .where((eb) => eb.and({ userId, otherId }))
    .execute();
  if (state) {
    await tx.db
      .insertInto("friendships")
      .values({ userId, otherId, state })
      .execute();
  }
  tx.announce(toUser(userId), { type: "friendship.update", user, state });
  if (state === null || state === "blocked") endAcquaintance(tx, userId);
  for (const hook of tx.hooks.get("friendshipChanged")) {
    await hook(tx, userId, otherId, state);
  }
}

/** Requests that others sent do not count, or strangers could use up someone's room. */
async function requireRoom(tx: Tx, userId: string): Promise<void> {
  const own = (await friendshipsOf(tx, userId)).filter(
    ({ state }) => state === "accepted" || state === "pending_out",
  );
  if (own.length >= MAX_FRIENDS) refuse("friend_limit");
}

export async function acceptFriend(
  tx: Tx,
  userId: string,
  otherId: string,
): Promise<void> {
  const state = await standingOf(tx, userId, otherId);
  if (state === "accepted") return;
  if (state !== "pending_in") refuse("not_found");
  await requireRoom(tx, userId);
  await setStanding(tx, userId, otherId, "accepted");
  await setStanding(tx, otherId, userId, "accepted");
}

export async function requestFriend(
  tx: Tx,
  userId: string,
  username: string,
): Promise<RouteAnswer<"requestFriend">> {
  const named = await tx.db
    .selectFrom("users")
    .select("id")
    .where("username", "=", username)
    .executeTakeFirst();
  if (!named) refuse("user_unknown", "username");
  if (named.id === userId) refuse("that_is_you", "username");
  await requireUnblocked(tx, userId, named.id);

  const user = await requireUser(tx, named.id);
  const state = await standingOf(tx, userId, user.id);
  if (state === "accepted") refuse("already_friends", "username");
  if (state === "pending_in") {
    await acceptFriend(tx, userId, user.id);
    return { user, state: "accepted" };
  }
  if (!state) {
    await requireRoom(tx, userId);
    await setStanding(tx, userId, user.id, "pending_out");
    await setStanding(tx, user.id, userId, "pending_in");
  }
  return { user, state: "pending_out" };
}

export async function removeFriend(
  tx: Tx,
  userId: string,
  otherId: string,
): Promise<void> {
  const state = await standingOf(tx, userId, otherId);
  if (!state || state === "blocked") return;
  await setStanding(tx, userId, otherId, null);
  await setStanding(tx, otherId, userId, null);
}

export async function setBlocked(
  tx: Tx,
  userId: string,
  otherId: string,
  blocked: boolean,
): Promise<void> {
  if (otherId === userId) refuse("that_is_you");
  const wasBlocked = (await standingOf(tx, userId, otherId)) === "blocked";
  if (blocked === wasBlocked) return;
  await removeFriend(tx, userId, otherId);
  await setStanding(tx, userId, otherId, blocked ? "blocked" : null);
}
