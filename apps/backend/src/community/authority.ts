import {
  permissionsOf,
  rankOf,
  type Member,
  type Permission,
  type RoleHolder,
} from "@bandstand/protocol";
import {
  accessChannel,
  accessServer,
  loadMembers,
  refuseIfTimedOut,
  type ChannelAccess,
  type ServerAccess,
} from "../access";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";

/** Access for changing a server. A timeout suspends it, whatever one's roles. */
export async function governServer(
  scope: Scope,
  userId: string,
  serverId: string,
  needs?: Permission,
): Promise<ServerAccess> {
  const access = await accessServer(scope, userId, serverId, needs);
  refuseIfTimedOut(scope, access.member);
  return access;
}

export async function governChannel(
  scope: Scope,
  userId: string,
  channelId: string,
  needs: Permission,
): Promise<ChannelAccess> {
  const access = await accessChannel(scope, userId, channelId, needs);
  refuseIfTimedOut(scope, access.member);
  return access;
}

export async function serverIdOf(
  { db }: Scope,
  table: "roles" | "categories",
  id: string,
): Promise<string> {
  const row = await db
    .selectFrom(table)
    .select("serverId")
    .where("id", "=", id)
    .executeTakeFirst();
  return row?.serverId ?? refuse("not_found");
}

/** Picks from a server's own things, and so refuses another server's id. */
export function pick<T extends { id: string }>(
  own: readonly T[],
  id: string,
): T {
  return own.find((item) => item.id === id) ?? refuse("not_found");
}

export async function pickMember(
  scope: Scope,
  { server }: ServerAccess,
  userId: string,
): Promise<Member> {
  const [member] = await loadMembers(scope, server.id, [userId]);
  return member ?? refuse("not_found");
}

export function requireRankAbove(actor: ServerAccess, position: number): void {
  if (rankOf(actor.server, actor.member) <= position) refuse("outranked");
}

export function requireOutranks(actor: ServerAccess, other: RoleHolder): void {
  requireRankAbove(actor, rankOf(actor.server, other));
}

export function requireHeld(held: number, bits: number): void {
  if (bits & ~held) refuse("permission_not_held");
}

/** Refuses a change of roles that gains, in any channel, what the actor lacks there. */
export function requireGainsHeld(
  { server, member }: ServerAccess,
  before: RoleHolder,
  roleIds: readonly string[],
): void {
  const after = { ...before, roleIds };
  for (const { overrides } of server.channels.values()) {
    requireHeld(
      permissionsOf(server, member, overrides),
      permissionsOf(server, after, overrides) &
        ~permissionsOf(server, before, overrides),
    );
  }
}
