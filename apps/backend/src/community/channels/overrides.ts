import {
  mergeOverrides,
  overrideFor,
  PERMISSIONS,
  type Channel,
  type CheckedInput,
  type Override,
} from "@bandstand/protocol";
import { canView, PLAIN_MEMBER, type ServerAccess } from "../../access";
import type { Tx } from "../../db/Tx";
import { refuse } from "../../failures";
import { restructure } from "../../servers/restructure";
import { record } from "../audit/record";
import {
  governChannel,
  pick,
  requireHeld,
  requireRankAbove,
} from "../authority";

const { view } = PERMISSIONS;

/** The overrides of a new channel that only these roles can view. */
export function privateTo(
  { server, permissions }: ServerAccess,
  roleIds: string[],
): Override[] {
  requireHeld(permissions, view);
  for (const id of roleIds) {
    if (pick(server.roles, id).kind !== "custom") refuse("role_fixed");
  }
  return server.roles.flatMap(({ id: roleId, kind }) => {
    if (kind === "everyone") return { roleId, allow: 0, deny: view };
    return roleIds.includes(roleId) ? { roleId, allow: view, deny: 0 } : [];
  });
}

/** Stores a channel's overrides, unless they would hide it from the actor. */
export async function storeOverrides(
  { db }: Tx,
  { server, member }: ServerAccess,
  channel: Channel,
): Promise<void> {
  if (!canView(server, member, channel)) refuse("self_lockout");
  const channelId = channel.id;
  const rows = channel.overrides.map((override) => ({
    ...override,
    channelId,
  }));
  await db.deleteFrom("overrides").where("channelId", "=", channelId).execute();
  if (rows.length > 0) await db.insertInto("overrides").values(rows).execute();
}

export async function setOverrides(
  tx: Tx,
  userId: string,
  { channelId, overrides }: CheckedInput<"setOverrides">,
): Promise<void> {
  const actor = await governChannel(tx, userId, channelId, "manageRoles");
  const { server, channel } = actor;
  const changed = {
    ...channel,
    overrides: mergeOverrides(channel.overrides, overrides),
  };
  const turnsPrivate =
    canView(server, PLAIN_MEMBER, channel) &&
    !canView(server, PLAIN_MEMBER, changed);

  for (const { roleId, allow, deny } of overrides) {
    const role = pick(server.roles, roleId);
    const before = overrideFor(channel.overrides, roleId);
    const touched = (allow ^ before.allow) | (deny ^ before.deny);
    if (touched === 0) continue;

    // Whoever closes a channel may leave any role in it, or only the owner could close one.
    const onlyStays =
      turnsPrivate && allow === (before.allow | view) && deny === before.deny;
    if (!onlyStays) requireRankAbove(actor, role.position);
    if (role.kind === "owner") refuse("role_fixed");
    requireHeld(actor.permissions, touched);
    await record(tx, actor, "overrideSet", {
      role: role.name,
      granted: allow,
      withheld: deny,
    });
  }
  await storeOverrides(tx, actor, changed);
  await restructure(tx, server.id);
}
