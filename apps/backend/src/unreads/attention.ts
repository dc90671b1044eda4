import type { AttentionLevel, CheckedInput } from "@bandstand/protocol";
import { accessServer, demand, enterChannel } from "../access";
import type { Scope, Tx } from "../db/Tx";
import { toUser } from "../realtime/topics";

export async function loadAttention(
  { db }: Scope,
  userId: string,
): Promise<Record<string, AttentionLevel>> {
  const rows = await db
    .selectFrom("attention")
    .select(["targetId", "level"])
    .where("userId", "=", userId)
    .execute();
  return Object.fromEntries(
    rows.map(({ targetId, level }) => [targetId, level]),
  );
}

export async function announceAttention(tx: Tx, userId: string): Promise<void> {
  const attention = await loadAttention(tx, userId);
  tx.announce(toUser(userId), { type: "attention.update", attention });
}

export async function setAttention(
  tx: Tx,
  userId: string,
  { serverId, channelId, level }: CheckedInput<"setAttention">,
): Promise<void> {
  const access = await accessServer(tx, userId, serverId);
  if (channelId) demand(tx, enterChannel(access, channelId));

  const key = { userId, targetId: channelId ?? serverId };
  await tx.db
    .deleteFrom("attention")
    .where((eb) => eb.and(key))
    .execute();
  if (level)
    await tx.db
      .insertInto("attention")
      .values({ ...key, serverId, level })
      .execute();
  await announceAttention(tx, userId);
}
