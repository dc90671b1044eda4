import type { Tx } from "../../db/Tx";
import { scheduleJob } from "../../jobs/schedule";
import { deleteMessages } from "../../messages/delete";

const MESSAGES_PER_STEP = 200;

interface Sweep {
  serverId: string;
  userId: string;
  from: number;
  to: number;
}

declare module "../../jobs/schedule" {
  interface Jobs {
    "moderation.sweep": Sweep;
  }
}

/** Deletes what someone sent in a span of time. A flood goes in steps, so that other writes get their turn. */
export async function sweepMessages(tx: Tx, sweep: Sweep): Promise<void> {
  const { serverId, userId, from, to } = sweep;
  const active = tx.db
    .selectFrom("channels")
    .innerJoin("conversations", "conversations.channelId", "channels.id")
    .select("conversations.id")
    .where("channels.serverId", "=", serverId)
    .where("activeAt", ">=", from);
  const rows = await tx.db
    .selectFrom("messages")
    .select("id")
    .where("conversationId", "in", active)
    .where("authorId", "=", userId)
    .where("deletedAt", "is", null)
    .where((eb) => eb.between("createdAt", from, to))
    .limit(MESSAGES_PER_STEP)
    .execute();
  await deleteMessages(
    tx,
    rows.map(({ id }) => id),
  );
  if (rows.length === MESSAGES_PER_STEP) {
    await scheduleJob(tx, "moderation.sweep", sweep);
  }
}
