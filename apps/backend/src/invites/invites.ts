import { randomInt } from "node:crypto";
import {
  allows,
  type CheckedInput,
  type Invite,
  type RouteAnswer,
  type ServerDetail,
} from "@bandstand/protocol";
import { accessServer, demand, findServerAccess } from "../access";
import { loadUsers } from "../accounts/users";
import type { Tables } from "../db/database";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { addMember } from "../members/membership";
import { loadPeople } from "../members/people";
import { loadServerDetail } from "../servers/detail";
import { loadServer } from "../servers/summary";
import { toInstant } from "../services/clock";

/** Leaves out 0, 1, i, l and o, which people mistake for one another. */
const ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz";
const CODE_LENGTH = 10;
const MAX_LISTED = 1000;

type InviteRow = Tables["invites"];

function newCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join("");
}

function describeInvite(row: InviteRow): Invite {
  return {
    ...row,
    expiresAt: toInstant(row.expiresAt),
    createdAt: toInstant(row.createdAt),
  };
}

async function findInvite({ db }: Scope, code: string): Promise<InviteRow> {
  const invite = await db
    .selectFrom("invites")
    .selectAll()
    .where("code", "=", code)
    .executeTakeFirst();
  return invite ?? refuse("invite_unknown");
}

export function checkStillWorks({ now }: Scope, invite: InviteRow): void {
  if ((invite.expiresAt ?? Infinity) <= now) refuse("invite_expired");
  if (invite.uses >= (invite.maxUses ?? Infinity)) refuse("invite_used_up");
}

export async function createInvite(
  tx: Tx,
  creatorId: string,
  { serverId, expiresInSec, maxUses }: CheckedInput<"createInvite">,
): Promise<Invite> {
  await accessServer(tx, creatorId, serverId);
  const invite = {
    code: newCode(),
    serverId,
    creatorId,
    uses: 0,
    maxUses,
    expiresAt: expiresInSec === null ? null : tx.now + expiresInSec * 1000,
    createdAt: tx.now,
  };
  await tx.db.insertInto("invites").values(invite).execute();
  return describeInvite(invite);
}

export async function listInvites(
  scope: Scope,
  userId: string,
  serverId: string,
): Promise<RouteAnswer<"listInvites">> {
  const { permissions } = await accessServer(scope, userId, serverId);
  const rows = await scope.db
    .selectFrom("invites")
    .selectAll()
    .where("serverId", "=", serverId)
    .where((eb) => eb("expiresAt", "is", null).or("expiresAt", ">", scope.now))
    .where((eb) => eb("maxUses", "is", null).or("maxUses", ">", eb.ref("uses")))
    .$if(!allows(permissions, "manageChannels"), (query) =>
      query.where("creatorId", "=", userId),
    )
    .orderBy("createdAt", "desc")
    .limit(MAX_LISTED)
    .execute();
  const creatorIds = rows.map((row) => row.creatorId);
  return {
    invites: rows.map(describeInvite),
    ...(await loadPeople(scope, creatorIds, serverId)),
  };
}

export async function previewInvite(
  scope: Scope,
  code: string,
): Promise<RouteAnswer<"previewInvite">> {
  const invite = await findInvite(scope, code);
  checkStillWorks(scope, invite);
  const { id, name, description, iconUrl, memberCount } = await loadServer(
    scope,
    invite.serverId,
  );
  const [inviter = refuse("invite_unknown")] = await loadUsers(scope, [
    invite.creatorId,
  ]);
  return { server: { id, name, description, iconUrl, memberCount }, inviter };
}

export async function acceptInvite(
  tx: Tx,
  userId: string,
  code: string,
): Promise<ServerDetail> {
  const invite = await findInvite(tx, code);
  if (!(await findServerAccess(tx, userId, invite.serverId))) {
    // Counted first, so that of two people who race for the last use, one is refused.
    const { uses } = await tx.db
      .updateTable("invites")
      .set((eb) => ({ uses: eb("uses", "+", 1) }))
      .where("code", "=", code)
      .returning("uses")
      .executeTakeFirstOrThrow();
    checkStillWorks(tx, { ...invite, uses: uses - 1 });
    await addMember(tx, invite.serverId, userId);
  }
  return loadServerDetail(tx, userId, invite.serverId);
}

export async function revokeInvite(
  tx: Tx,
  userId: string,
  code: string,
): Promise<void> {
  const invite = await findInvite(tx, code);
  const access = await accessServer(tx, userId, invite.serverId);
  if (invite.creatorId !== userId) demand(tx, access, "manageChannels");
  await tx.db.deleteFrom("invites").where("code", "=", code).execute();
}
