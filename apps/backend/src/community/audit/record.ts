import type { AuditEntry, Channel } from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import type { MessageAccess, ServerAccess } from "../../access";
import type { Tx } from "../../db/Tx";

/** With a channel, the entry names it, and is only for those who can view it. */
type Actor = Pick<ServerAccess, "member"> & { channel?: Channel };

export async function record(
  { db, now }: Tx,
  { member, channel }: Actor,
  action: AuditEntry["action"],
  { targetId, ...details }: AuditEntry["details"] & { targetId?: string } = {},
): Promise<void> {
  await db
    .insertInto("auditEntries")
    .values({
      id: newId(),
      serverId: member.serverId,
      action,
      actorId: member.userId,
      targetId,
      channelId: channel?.id,
      details: JSON.stringify({ name: channel?.name, ...details }),
      createdAt: now,
    })
    .execute();
}

export async function recordDeletion(
  tx: Tx,
  access: MessageAccess,
): Promise<void> {
  if (!access.server) return;
  await record(tx, access, "messageDeleted", { targetId: access.row.authorId });
}

/** Keeps a channel's entries as private, once it is gone, as it was. */
export async function sealEntriesOf(
  { db }: Tx,
  channel: Channel,
): Promise<void> {
  await db
    .updateTable("auditEntries")
    .set({ lastOverrides: JSON.stringify(channel.overrides) })
    .where("serverId", "=", channel.serverId)
    .where("channelId", "=", channel.id)
    .execute();
}
