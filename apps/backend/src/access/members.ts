import type { Member } from "@bandstand/protocol";
import type { InferResult, SelectQueryBuilder } from "kysely";
import { groupBy } from "../collections";
import type { Db, Tables } from "../db/database";
import { prepared, type OfUser, type WithIds } from "../db/prepared";
import type { Scope } from "../db/Tx";
import { toInstant } from "../services/clock";

type MemberRow = InferResult<ReturnType<typeof selectMembers>>[number];

/** A row for each role that a member holds, or one with no role. */
function selectMembers(db: Db) {
  return db
    .selectFrom("members as m")
    .leftJoin("memberRoles as r", (join) =>
      join
        .onRef("r.serverId", "=", "m.serverId")
        .onRef("r.userId", "=", "m.userId"),
    )
    .select([
      "m.serverId",
      "m.userId",
      "nickname",
      "timeoutUntil",
      "joinedAt",
      "roleId",
    ]);
}

const readMembers = prepared(
  (db, { serverId, ids }: WithIds & { serverId: string }) =>
    selectMembers(db)
      .where("m.serverId", "=", serverId)
      .where("m.userId", "in", ids),
);

const readMemberships = prepared((db, { userId }: OfUser) =>
  selectMembers(db)
    .innerJoin("servers", "servers.id", "m.serverId")
    .select("servers.rev")
    .where("m.userId", "=", userId)
    .where("isDeleted", "=", 0)
    .orderBy("joinedAt")
    .orderBy("m.serverId"),
);

function toMember(rows: [MemberRow, ...MemberRow[]]): Member {
  const [{ serverId, userId, nickname, timeoutUntil, joinedAt }] = rows;
  return {
    serverId,
    userId,
    roleIds: rows.flatMap(({ roleId }) => roleId ?? []).sort(),
    nickname,
    timeoutUntil: toInstant(timeoutUntil),
    joinedAt: toInstant(joinedAt),
  };
}

/** Those of these people who are in the server. */
export async function loadMembers(
  scope: Scope,
  serverId: string,
  userIds: readonly string[],
): Promise<Member[]> {
  const rows = await readMembers(scope, { serverId, ids: userIds });
  return Array.from(groupBy(rows, (row) => row.userId).values(), toMember);
}

/** Someone's place in each of their servers, in the order they joined. */
export async function loadMemberships(
  scope: Scope,
  userId: string,
): Promise<{ member: Member; serverRev: number }[]> {
  const rows = await readMemberships(scope, { userId });
  return Array.from(groupBy(rows, (row) => row.serverId).values(), (held) => ({
    member: toMember(held),
    serverRev: held[0].rev,
  }));
}

/** A query for the ids of someone's servers. `members` alone may still list a deleted one. */
export function serverIdsOf(
  db: Db,
  userId: string,
): SelectQueryBuilder<
  Tables & { own: Tables["members"] },
  "own" | "servers",
  { serverId: string }
> {
  return db
    .selectFrom("members as own")
    .innerJoin("servers", "servers.id", "own.serverId")
    .select("own.serverId")
    .where("own.userId", "=", userId)
    .where("isDeleted", "=", 0);
}
