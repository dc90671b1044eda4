import { LIMITS, type CheckedInput, type Role } from "@bandstand/protocol";
import { roleHandle } from "@bandstand/protocol/markdown";
import { v7 as newId } from "uuid";
import { PLAIN_MEMBER, type Structure } from "../../access";
import type { Tx } from "../../db/Tx";
import { refuse } from "../../failures";
import { restructure } from "../../servers/restructure";
import { record } from "../audit/record";
import {
  governServer,
  pick,
  requireGainsHeld,
  requireHeld,
  requireRankAbove,
  serverIdOf,
} from "../authority";
import { placeAfter, renumber } from "../order";

/** Highest first. */
function customRoles({ roles }: Structure): Role[] {
  return roles.filter(({ kind }) => kind === "custom");
}

function rerank(tx: Tx, highestFirst: Role[]): Promise<void> {
  return renumber(tx, "roles", highestFirst.toReversed());
}

/** Two roles that are mentioned alike could not be told apart. */
function requireOwnName({ roles }: Structure, { id, name }: Role): void {
  const keyOf = (text: string) => roleHandle(text) || text;
  if (
    roles.some((role) => role.id !== id && keyOf(role.name) === keyOf(name))
  ) {
    refuse("role_name_taken", "name");
  }
}

async function governRole(tx: Tx, userId: string, roleId: string) {
  const serverId = await serverIdOf(tx, "roles", roleId);
  const actor = await governServer(tx, userId, serverId, "manageRoles");
  const role = pick(actor.server.roles, roleId);
  requireRankAbove(actor, role.position);
  return { actor, role, server: actor.server };
}

export async function createRole(
  tx: Tx,
  userId: string,
  fields: CheckedInput<"createRole">,
): Promise<Role> {
  const actor = await governServer(tx, userId, fields.serverId, "manageRoles");
  const { server } = actor;
  const role: Role = { ...fields, id: newId(), kind: "custom", position: 1 };
  requireRankAbove(actor, 0);
  requireHeld(actor.permissions, role.permissions);
  requireOwnName(server, role);
  if (server.roles.length >= LIMITS.rolesPerServer) refuse("role_limit");

  await tx.db.insertInto("roles").values(role).execute();
  await rerank(tx, [...customRoles(server), role]);
  await record(tx, actor, "roleCreated", {
    role: role.name,
    granted: role.permissions,
  });
  await restructure(tx, server.id);
  return role;
}

export async function updateRole(
  tx: Tx,
  userId: string,
  { roleId, ...changes }: CheckedInput<"updateRole">,
): Promise<void> {
  const { actor, role, server } = await governRole(tx, userId, roleId);
  const { name, color, permissions } = { ...role, ...changes };
  const touched = permissions ^ role.permissions;
  const restyled = name !== role.name || color !== role.color;
  if (!touched && !restyled) return;

  if (role.kind === "everyone" && restyled) refuse("role_fixed");
  if (role.kind === "owner" && touched) refuse("role_fixed");
  requireHeld(actor.permissions, touched);
  requireOwnName(server, { ...role, name });

  await tx.db
    .updateTable("roles")
    .set({ name, color, permissions })
    .where("id", "=", roleId)
    .execute();
  await record(tx, actor, "roleUpdated", {
    role: name,
    formerName: name === role.name ? undefined : role.name,
    granted: touched & permissions,
    withheld: touched & role.permissions,
  });
  await restructure(tx, server.id);
}

export async function moveRole(
  tx: Tx,
  userId: string,
  { roleId, afterId }: CheckedInput<"moveRole">,
): Promise<void> {
  const { actor, role, server } = await governRole(tx, userId, roleId);
  if (role.kind !== "custom") refuse("role_fixed");
  const order = placeAfter(customRoles(server), role, afterId);
  requireRankAbove(actor, order.length - order.indexOf(role));

  await rerank(tx, order);
  await record(tx, actor, "roleMoved", { role: role.name });
  await restructure(tx, server.id);
}

export async function deleteRole(
  tx: Tx,
  userId: string,
  { roleId }: CheckedInput<"deleteRole">,
): Promise<void> {
  const { actor, role, server } = await governRole(tx, userId, roleId);
  if (role.kind !== "custom") refuse("role_fixed");
  // Its denies go with it, for the actor as for anyone who holds only this role.
  const kept = actor.member.roleIds.filter((id) => id !== roleId);
  requireGainsHeld(actor, actor.member, kept);
  requireGainsHeld(actor, { ...PLAIN_MEMBER, roleIds: [roleId] }, []);

  await tx.db.deleteFrom("roles").where("id", "=", roleId).execute();
  await rerank(
    tx,
    customRoles(server).filter((other) => other !== role),
  );
  await record(tx, actor, "roleDeleted", { role: role.name });
  await restructure(tx, server.id);
}
