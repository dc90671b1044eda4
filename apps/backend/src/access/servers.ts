import {
  allows,
  permissionsOf,
  type Channel,
  type Member,
  type Permission,
} from "@bandstand/protocol";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { loadMembers, loadMemberships } from "./members";
import { RevCache } from "./RevCache";
import { loadStructure, structures, type Structure } from "./structure";
import { toChannel, toServer } from "./topics";

const CACHED_MEMBERS = 50_000;
const LOST_IN_TIMEOUT: Permission[] = ["send", "pin", "speak", "stream"];

export interface ServerAccess {
  server: Structure;
  member: Member;
  permissions: number;
  audience: string;
}

/** Its permissions and audience are the channel's. */
export interface ChannelAccess extends ServerAccess {
  channel: Channel;
}

export interface ServerRevs {
  serverId: string;
  serverRev: number;
  memberRev: number;
}

const REVS = [
  "servers.id as serverId",
  "servers.rev as serverRev",
  "memberRev",
] as const;
const members = new RevCache<Member>(CACHED_MEMBERS);

async function accessAs(
  scope: Scope,
  member: Member,
  serverRev: number,
): Promise<ServerAccess> {
  const { serverId } = member;
  const server =
    structures.get(serverId, serverRev) ??
    (await loadStructure(scope, serverId));
  const permissions = permissionsOf(server, member);
  return { server, member, permissions, audience: toServer(serverId) };
}

/** Costs no query while the server's revisions stand still. */
export async function accessAt(
  scope: Scope,
  userId: string,
  { serverId, serverRev, memberRev }: ServerRevs,
): Promise<ServerAccess | undefined> {
  // Both only rise, so their sum moves when either does.
  const rev = serverRev + memberRev;
  const key = serverId + userId;
  let member = members.get(key, rev);
  if (!member) {
    [member] = await loadMembers(scope, serverId, [userId]);
    if (!member) return undefined;
    members.keep(scope, key, rev, member);
  }
  return accessAs(scope, member, serverRev);
}

/** Gives nothing for a channel that is hidden from the member, or is another server's. */
export function enterChannel(
  { server, member }: ServerAccess,
  channelId: string,
): ChannelAccess | undefined {
  const channel = server.channels.get(channelId);
  if (!channel) return undefined;
  const permissions = permissionsOf(server, member, channel.overrides);
  if (!allows(permissions, "view")) return undefined;
  const audience = toChannel(server, channel);
  return { server, member, channel, permissions, audience };
}

export function refuseIfTimedOut(
  { now }: Scope,
  member: Member | undefined,
): void {
  if (member?.timeoutUntil && Date.parse(member.timeoutUntil) > now)
    refuse("timed_out");
}

/** What one cannot see is `not_found`, whether or not it exists; what one sees but may not do is `forbidden`. */
export function demand<Access extends { permissions: number; member?: Member }>(
  scope: Scope,
  access: Access | undefined,
  needs?: Permission,
): Access {
  if (!access) refuse("not_found");
  if (!needs) return access;
  if (!allows(access.permissions, needs)) refuse("forbidden");
  if (LOST_IN_TIMEOUT.includes(needs)) refuseIfTimedOut(scope, access.member);
  return access;
}

export async function findServerAccess(
  scope: Scope,
  userId: string,
  serverId: string,
): Promise<ServerAccess | undefined> {
  const revs = await scope.db
    .selectFrom("servers")
    .select(REVS)
    .where("id", "=", serverId)
    .where("isDeleted", "=", 0)
    .executeTakeFirst();
  return revs && accessAt(scope, userId, revs);
}

export async function accessServer(
  scope: Scope,
  userId: string,
  serverId: string,
  needs?: Permission,
): Promise<ServerAccess> {
  return demand(scope, await findServerAccess(scope, userId, serverId), needs);
}

export async function accessChannel(
  scope: Scope,
  userId: string,
  channelId: string,
  needs?: Permission,
): Promise<ChannelAccess> {
  const revs = await scope.db
    .selectFrom("channels")
    .innerJoin("servers", "servers.id", "channels.serverId")
    .select(REVS)
    .where("channels.id", "=", channelId)
    .executeTakeFirst();
  const access = revs && (await accessAt(scope, userId, revs));
  return demand(scope, access && enterChannel(access, channelId), needs);
}

/** Every server that someone is in, in the order they joined. */
export async function accessAllServers(
  scope: Scope,
  userId: string,
): Promise<ServerAccess[]> {
  const all: ServerAccess[] = [];
  for (const { member, serverRev } of await loadMemberships(scope, userId))
    all.push(await accessAs(scope, member, serverRev));
  return all;
}
