import type { Roster } from "@bandstand/client/encryption";
import type {
  DmConversation,
  RosterChange,
  RouteAnswer,
} from "@bandstand/protocol";
import { loadUsers } from "../accounts/users";
import { groupBy, unique } from "../collections";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { keyVersionsOf } from "../keys/lists";
import { toInstant } from "../services/clock";

export function pairKeyOf(userIds: readonly string[]): string {
  return userIds.toSorted().join();
}

/** Refuses a conversation that is not direct. It checks nobody's access. */
export async function loadRoster(
  { db }: Scope,
  conversationId: string,
): Promise<Roster> {
  const row = await db
    .selectFrom("dms")
    .select("current")
    .where("conversationId", "=", conversationId)
    .executeTakeFirst();
  return JSON.parse((row ?? refuse("not_found")).current) as Roster;
}

/** Those on the roster whose accounts still exist. */
export async function memberIdsOf(
  { db }: Scope,
  conversationId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("conversationMembers")
    .select("userId")
    .where("conversationId", "=", conversationId)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** The direct conversations that someone is in: all of them, or just one. */
export async function listDms(
  scope: Scope,
  userId: string,
  conversationId?: string,
): Promise<RouteAnswer<"listDms">> {
  const { db } = scope;
  const theirs = db
    .selectFrom("conversationMembers")
    .select("conversationId")
    .where((eb) => eb.and({ userId, conversationId }));
  const rows = await db
    .selectFrom("dms")
    .innerJoin("conversations", "conversations.id", "dms.conversationId")
    .select(["id", "current", "roster", "name", "rev", "activeAt"])
    .where("id", "in", theirs)
    .execute();
  const members = await db
    .selectFrom("conversationMembers")
    .select(["conversationId", "userId"])
    .where("conversationId", "in", theirs)
    .execute();

  const userIds = unique(members.map((member) => member.userId));
  const versions = await keyVersionsOf(scope, userIds);
  const present = groupBy(members, (member) => member.conversationId);
  const dms = rows.map(({ id, rev, ...row }): DmConversation => {
    const current = JSON.parse(row.current) as Roster;
    const memberIds = current.memberIds.filter((memberId) =>
      present.get(id)?.some((member) => member.userId === memberId),
    );
    return {
      id,
      rev,
      memberIds,
      isGroup: current.isGroup,
      roster: JSON.parse(row.roster) as RosterChange[],
      name: JSON.parse(row.name ?? "null") as DmConversation["name"],
      keyVersions: Object.fromEntries(
        memberIds.map((memberId) => [memberId, versions.get(memberId) ?? 0]),
      ),
      activeAt: toInstant(row.activeAt),
    };
  });
  return { dms, users: await loadUsers(scope, userIds) };
}

export async function getDm(
  scope: Scope,
  userId: string,
  conversationId: string,
): Promise<RouteAnswer<"getDm">> {
  const { dms, users } = await listDms(scope, userId, conversationId);
  return { dm: dms[0] ?? refuse("not_found"), users };
}
