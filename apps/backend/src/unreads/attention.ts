import type { AttentionLevel, CheckedInput } from "@bandstand/protocol";
import { accessServer, demand, enterChannel } from "../access";
import { prepared, type OfUser } from "../db/prepared";
import type { Scope, Tx } from "../db/Tx";
import { toUser } from "../realtime/topics";

const readLevels = prepared((db, { userId }: OfUser) =>
  db
    .selectFrom("attention")
    .select(["targetId", "level"])
    .where("userId", "=", userId),
);

export async function loadAttention(
  scope: Scope,
  userId: string,
): Promise<Record<string, AttentionLevel>> {
  const rows = await readLevels(scope, { userId });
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
