import type { CheckedInput } from "@bandstand/protocol";
import type { ServerAccess } from "../access";
import { toFlag } from "../db/database";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { updateMember } from "../members/membership";
import { requirePicture } from "../pictures/pictures";
import { eraseServer } from "../servers/erase";
import { restructure } from "../servers/restructure";
import { loadServer } from "../servers/summary";
import { record } from "./audit/record";
import { governServer, pickMember } from "./authority";
import { setTimeoutEnd } from "./moderation/timeouts";

async function asOwner(
  tx: Tx,
  userId: string,
  serverId: string,
): Promise<ServerAccess> {
  const actor = await governServer(tx, userId, serverId);
  return actor.server.ownerId === userId ? actor : refuse("forbidden");
}

export async function updateServer(
  tx: Tx,
  userId: string,
  { serverId, ...changes }: CheckedInput<"updateServer">,
): Promise<void> {
  const actor = await governServer(tx, userId, serverId, "manageChannels");
  await requirePicture(tx, changes.iconUrl, "iconUrl");
  const before = await loadServer(tx, serverId);
  const after = { ...before, ...changes };
  const { name, iconUrl, description, category, isPublic } = after;
  await tx.db
    .updateTable("servers")
    .set({ name, iconUrl, description, category, isPublic: toFlag(isPublic) })
    .where("id", "=", serverId)
    .execute();

  const profile = ["name", "iconUrl", "description", "category"] as const;
  if (profile.some((field) => after[field] !== before[field])) {
    const formerName = name === before.name ? undefined : before.name;
    await record(tx, actor, "serverUpdated", { formerName });
  }
  if (isPublic !== before.isPublic) {
    await record(tx, actor, isPublic ? "serverListed" : "serverUnlisted");
  }
  await restructure(tx, serverId);
}

export async function transferServer(
  tx: Tx,
  ownerId: string,
  { serverId, userId }: CheckedInput<"transferServer">,
): Promise<void> {
  const actor = await asOwner(tx, ownerId, serverId);
  const heir = await pickMember(tx, actor, userId);
  if (userId === ownerId) return;

  const crown = actor.server.roles
    .filter(({ kind }) => kind === "owner")
    .map(({ id }) => id);
  await tx.db
    .updateTable("servers")
    .set({ ownerId: userId })
    .where("id", "=", serverId)
    .execute();
  await updateMember(tx, serverId, ownerId, {
    roleIds: actor.member.roleIds.filter((id) => !crown.includes(id)),
  });
  await updateMember(tx, serverId, userId, {
    roleIds: [...heir.roleIds, ...crown],
  });
  // Nobody would outrank them to lift it.
  if (heir.timeoutUntil) await setTimeoutEnd(tx, heir, null);
  await record(tx, actor, "serverTransferred", { targetId: userId });
}

export async function deleteServer(
  tx: Tx,
  userId: string,
  { serverId }: CheckedInput<"deleteServer">,
): Promise<void> {
  await asOwner(tx, userId, serverId);
  await eraseServer(tx, serverId);
}
