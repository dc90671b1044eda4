import { LIMITS, type Member, type Rate } from "@bandstand/protocol";
import {
  accessServer,
  loadMembers,
  serverIdsOf,
  topicsOfMember,
  toServer,
} from "../access";
import { unique } from "../collections";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toUser } from "../realtime/topics";
import { restructure } from "../servers/restructure";
import { describeServer } from "../servers/summary";
import { fileNames } from "./names";

/** Every member hears of a join, so nobody may come and go without end. */
export const JOINS: Rate = {
  count: 30,
  periodMs: 60_000,
  burst: LIMITS.serversPerUser,
};

declare module "../hooks" {
  interface HookTypes {
    memberAdded: (tx: Tx, member: Member) => void | Promise<void>;
    /** Their roles, nickname or timeout changed. */
    memberChanged: (tx: Tx, member: Member) => void | Promise<void>;
    memberRemoved: (
      tx: Tx,
      serverId: string,
      userId: string,
    ) => void | Promise<void>;
  }
}

type MemberKey = Pick<Member, "serverId" | "userId">;

async function checkMayJoin({ db }: Tx, key: MemberKey): Promise<void> {
  const ban = await db
    .selectFrom("bans")
    .select("userId")
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (ban) refuse("banned");
  const joined = await serverIdsOf(db, key.userId).execute();
  if (joined.length >= LIMITS.serversPerUser) refuse("server_limit");
}

async function setRoles(
  { db }: Tx,
  key: MemberKey,
  roleIds: readonly string[],
): Promise<void> {
  await db
    .deleteFrom("memberRoles")
    .where((eb) => eb.and(key))
    .execute();
  if (roleIds.length === 0) return;
  const rows = unique(roleIds).map((roleId) => ({ ...key, roleId }));
  await db.insertInto("memberRoles").values(rows).execute();
}

/** Lets in someone who is not a member, unless they are banned, joins are paused or they are at their limit. */
export async function addMember(
  tx: Tx,
  serverId: string,
  userId: string,
  roleIds: readonly string[] = [],
): Promise<Member> {
  const key = { serverId, userId };
  await checkMayJoin(tx, key);
  const row = await tx.db
    .updateTable("servers")
    .set((eb) => ({ memberCount: eb("memberCount", "+", 1) }))
    .where("id", "=", serverId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.joinsPaused) refuse("joins_paused");

  await tx.db
    .insertInto("members")
    .values({ ...key, sortName: "", joinedAt: tx.now })
    .execute();
  await setRoles(tx, key, roleIds);
  await fileNames(tx, userId, serverId);

  const { server, member, audience } = await accessServer(tx, userId, serverId);
  tx.announce(audience, {
    type: "member.update",
    member,
    memberCount: row.memberCount,
  });
  tx.subscribe(toUser(userId), topicsOfMember(server, member));
  tx.announce(toUser(userId), {
    type: "server.add",
    server: describeServer(row),
    me: member,
  });
  for (const hook of tx.hooks.get("memberAdded")) await hook(tx, member);
  return member;
}

/** Outdates the cached members, and gives how many there are now. */
async function moveMemberRev(
  { db }: Tx,
  serverId: string,
  departed: number,
): Promise<number> {
  const { memberCount } = await db
    .updateTable("servers")
    .set((eb) => ({
      memberRev: eb("memberRev", "+", 1),
      memberCount: eb("memberCount", "-", departed),
    }))
    .where("id", "=", serverId)
    .returning("memberCount")
    .executeTakeFirstOrThrow();
  return memberCount;
}

interface MemberChanges {
  nickname?: string | null;
  timeoutUntil?: number | null;
  /** Replaces their roles. The caller has checked that these are this server's. */
  roleIds?: readonly string[];
}

/** Changes a member and announces it. New roles restructure the server for them. */
export async function updateMember(
  tx: Tx,
  serverId: string,
  userId: string,
  { nickname, timeoutUntil, roleIds }: MemberChanges,
): Promise<Member> {
  const key = { serverId, userId };
  await accessServer(tx, userId, serverId);
  if (nickname !== undefined || timeoutUntil !== undefined) {
    await tx.db
      .updateTable("members")
      .set({ nickname, timeoutUntil })
      .where((eb) => eb.and(key))
      .execute();
    await fileNames(tx, userId, serverId);
  }
  if (roleIds) await setRoles(tx, key, roleIds);

  const memberCount = await moveMemberRev(tx, serverId, 0);
  const [member = refuse("not_found")] = await loadMembers(tx, serverId, [
    userId,
  ]);
  tx.announce(toServer(serverId), {
    type: "member.update",
    member,
    memberCount,
  });
  if (roleIds) await restructure(tx, serverId, [userId]);
  for (const hook of tx.hooks.get("memberChanged")) await hook(tx, member);
  return member;
}

/** Does nothing if they are not a member. */
export async function removeMember(
  tx: Tx,
  serverId: string,
  userId: string,
): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom("members")
    .where((eb) => eb.and({ serverId, userId }))
    .executeTakeFirst();
  if (numDeletedRows === 0n) return;

  const memberCount = await moveMemberRev(tx, serverId, 1);
  tx.unsubscribe(toUser(userId), toServer(serverId));
  tx.announce(toUser(userId), { type: "server.remove", serverId });
  tx.announce(toServer(serverId), {
    type: "member.remove",
    serverId,
    userId,
    memberCount,
  });
  for (const hook of tx.hooks.get("memberRemoved"))
    await hook(tx, serverId, userId);
}
