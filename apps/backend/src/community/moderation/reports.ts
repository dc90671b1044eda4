import { allows, type CheckedInput, type Message } from "@bandstand/protocol";
import { accessMessage, loadStructure, toServer } from "../../access";
import { groupBy } from "../../collections";
import type { Tx } from "../../db/Tx";
import { refuse } from "../../failures";
import { toUser, type Audience } from "../../realtime/topics";
import { record } from "../audit/record";
import { governServer } from "../authority";

async function toModerators(tx: Tx, serverId: string): Promise<Audience> {
  const { roles, ownerId } = await loadStructure(tx, serverId);
  const moderating = roles.filter((role) => allows(role.permissions, "kick"));
  if (moderating.some(({ kind }) => kind === "everyone")) {
    return toServer(serverId);
  }
  const roleIds = moderating.map(({ id }) => id);
  const holders = await tx.db
    .selectFrom("memberRoles")
    .select("userId")
    .where("roleId", "in", roleIds)
    .execute();
  return [ownerId, ...holders.map(({ userId }) => userId)].map(toUser);
}

async function announceQueue(tx: Tx, serverId: string): Promise<void> {
  const moderators = await toModerators(tx, serverId);
  tx.announce(moderators, { type: "reports.update", serverId });
}

/** Gives whether any were open. */
async function closeReports(
  tx: Tx,
  serverId: string,
  messageIds: string[],
): Promise<boolean> {
  const { numDeletedRows } = await tx.db
    .deleteFrom("reports")
    .where("messageId", "in", messageIds)
    .executeTakeFirst();
  if (numDeletedRows > 0n) await announceQueue(tx, serverId);
  return numDeletedRows > 0n;
}

export async function reportMessage(
  tx: Tx,
  reporterId: string,
  { messageId, kind, note }: CheckedInput<"reportMessage">,
): Promise<void> {
  const { channel, row } = await accessMessage(tx, reporterId, messageId);
  // A direct conversation has no moderators.
  if (!channel) refuse("forbidden");
  if (row.authorId === reporterId) refuse("report_own_message");
  await tx.db
    .insertInto("reports")
    .values({
      messageId,
      reporterId,
      channelId: channel.id,
      authorId: row.authorId,
      kind,
      note,
      body: row.body,
      createdAt: tx.now,
    })
    .onConflict((conflict) =>
      conflict.columns(["messageId", "reporterId"]).doUpdateSet({ kind, note }),
    )
    .execute();
  await announceQueue(tx, channel.serverId);
}

export async function dismissReports(
  tx: Tx,
  userId: string,
  { messageId }: CheckedInput<"dismissReports">,
): Promise<void> {
  const access = await accessMessage(tx, userId, messageId);
  if (!access.server) refuse("forbidden");
  const { server, row } = access;
  await governServer(tx, userId, server.id, "kick");
  if (row.authorId === userId && userId !== server.ownerId) refuse("forbidden");
  if (await closeReports(tx, server.id, [messageId])) {
    await record(tx, access, "reportDismissed", { targetId: row.authorId });
  }
}

/** A deleted message's text must not live on in the queue. */
export async function forgetReports(tx: Tx, deleted: Message[]): Promise<void> {
  for (const [serverId, messages] of groupBy(deleted, (m) => m.serverId)) {
    const ids = messages.map(({ id }) => id);
    if (serverId) await closeReports(tx, serverId, ids);
  }
}
