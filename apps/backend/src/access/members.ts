import type { Member } from "@bandstand/protocol";
import { groupBy } from "../collections";
import type { Scope } from "../db/Tx";
import { toInstant } from "../services/clock";

/** Those of these people who are in the server. */
export async function loadMembers(
  { db }: Scope,
  serverId: string,
  userIds: readonly string[],
): Promise<Member[]> {
  const rows = await db
    .selectFrom("members as m")
    .leftJoin("memberRoles as r", (join) =>
      join
        .onRef("r.serverId", "=", "m.serverId")
        .onRef("r.userId", "=", "m.userId"),
    )
    .select(["m.userId", "nickname", "timeoutUntil", "joinedAt", "roleId"])
    .where("m.serverId", "=", serverId)
    .where("m.userId", "in", userIds)
    .execute();
  return Array.from(
    groupBy(rows, (row) => row.userId),
    ([userId, held]) => ({
      serverId,
      userId,
      roleIds: held.flatMap(({ roleId }) => roleId ?? []).sort(),
      nickname: held[0].nickname,
      timeoutUntil: toInstant(held[0].timeoutUntil),
      joinedAt: toInstant(held[0].joinedAt),
    }),
  );
}
