import {
  mayRenameOthers,
  type CheckedInput,
  type RouteAnswer,
} from "@bandstand/protocol";
import { accessServer } from "../../access";
import type { Scope, Tx } from "../../db/Tx";
import { refuse } from "../../failures";
import { updateMember } from "../../members/membership";
import { refuseBlockedWords } from "../../messages/house-rules";
import { record } from "../audit/record";
import {
  governServer,
  pick,
  pickMember,
  requireGainsHeld,
  requireHeld,
  requireOutranks,
  requireRankAbove,
} from "../authority";

export async function setMemberRole(
  tx: Tx,
  actorId: string,
  { serverId, userId, roleId, held }: CheckedInput<"setMemberRole">,
): Promise<void> {
  const actor = await governServer(tx, actorId, serverId, "manageRoles");
  const target = await pickMember(tx, actor, userId);
  const role = pick(actor.server.roles, roleId);
  if (userId !== actorId) requireOutranks(actor, target);
  requireRankAbove(actor, role.position);
  if (role.kind !== "custom") refuse("role_fixed");
  if (target.roleIds.includes(roleId) === held) return;

  const roleIds = held
    ? [...target.roleIds, roleId]
    : target.roleIds.filter((id) => id !== roleId);
  if (held) requireHeld(actor.permissions, role.permissions);
  requireGainsHeld(actor, target, roleIds);

  await updateMember(tx, serverId, userId, { roleIds });
  await record(tx, actor, held ? "roleGiven" : "roleTaken", {
    targetId: userId,
    role: role.name,
  });
}

export async function setNickname(
  tx: Tx,
  actorId: string,
  { serverId, userId, nickname }: CheckedInput<"setNickname">,
): Promise<void> {
  const actor = await governServer(tx, actorId, serverId);
  if (userId !== actorId) {
    if (!mayRenameOthers(actor.permissions)) refuse("forbidden");
    const target = await pickMember(tx, actor, userId);
    requireOutranks(actor, target);
    await record(tx, actor, "nicknameSet", {
      targetId: userId,
      formerName: target.nickname ?? undefined,
    });
  }
  refuseBlockedWords(actor.server, nickname, "nickname");
  await updateMember(tx, serverId, userId, { nickname: nickname || null });
}

export async function countRoleMembers(
  scope: Scope,
  userId: string,
  { serverId }: CheckedInput<"countRoleMembers">,
): Promise<RouteAnswer<"countRoleMembers">> {
  await accessServer(scope, userId, serverId, "manageRoles");
  const rows = await scope.db
    .selectFrom("memberRoles")
    .select(({ fn }) => ["roleId", fn.countAll<number>().as("count")])
    .where("serverId", "=", serverId)
    .groupBy("roleId")
    .execute();
  return {
    counts: Object.fromEntries(rows.map((row) => [row.roleId, row.count])),
  };
}
