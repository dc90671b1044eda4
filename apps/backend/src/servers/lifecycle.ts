import {
  ALL_PERMISSIONS,
  DEFAULT_PERMISSIONS,
  LIMITS,
  OWNER_ROLE_NAME,
  type CheckedInput,
  type ServerDetail,
} from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import { accessServer, findServerAccess } from "../access";
import { toFlag } from "../db/database";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { addMember, removeMember } from "../members/membership";
import { requirePicture } from "../pictures/pictures";
import { insertChannel } from "./channels";
import { loadServerDetail } from "./detail";
import { loadServer } from "./summary";

const EVERYONE_ROLE = {
  kind: "everyone",
  name: "@everyone",
  color: "",
  position: 0,
  permissions: DEFAULT_PERMISSIONS,
} as const;

/** It sits above the place of every role that can be added. */
const OWNER_ROLE = {
  kind: "owner",
  name: OWNER_ROLE_NAME,
  color: "",
  position: LIMITS.rolesPerServer,
  permissions: ALL_PERMISSIONS,
} as const;

export async function createServer(
  tx: Tx,
  ownerId: string,
  { name, isPublic, iconUrl }: CheckedInput<"createServer">,
): Promise<ServerDetail> {
  await requirePicture(tx, iconUrl, "iconUrl");
  const serverId = newId();
  const ownerRoleId = newId();
  await tx.db
    .insertInto("servers")
    .values({
      id: serverId,
      name,
      iconUrl,
      ownerId,
      isPublic: toFlag(isPublic),
      createdAt: tx.now,
    })
    .execute();
  await tx.db
    .insertInto("roles")
    .values([
      { id: newId(), serverId, ...EVERYONE_ROLE },
      { id: ownerRoleId, serverId, ...OWNER_ROLE },
    ])
    .execute();
  await insertChannel(tx, {
    serverId,
    type: "text",
    name: "general",
    position: 0,
  });
  await addMember(tx, serverId, ownerId, [ownerRoleId]);
  return loadServerDetail(tx, ownerId, serverId);
}

export async function joinPublicServer(
  tx: Tx,
  userId: string,
  serverId: string,
): Promise<ServerDetail> {
  if (!(await findServerAccess(tx, userId, serverId))) {
    if (!(await loadServer(tx, serverId)).isPublic) refuse("not_found");
    await addMember(tx, serverId, userId);
  }
  return loadServerDetail(tx, userId, serverId);
}

export async function leaveServer(
  tx: Tx,
  userId: string,
  serverId: string,
): Promise<void> {
  const { server } = await accessServer(tx, userId, serverId);
  if (server.ownerId === userId) refuse("owner_cannot_leave");
  await removeMember(tx, serverId, userId);
}
