import { serverIdsOf } from "../access";
import type { Scope, Tx } from "../db/Tx";

declare module "../hooks" {
  interface HookTypes {
    /** Which of these people show someone their status without sharing a server or conversation. */
    acquaintances: (
      scope: Scope,
      userId: string,
      among: string[],
    ) => Promise<string[]>;
    acquaintanceEnded: (userId: string) => Promise<void>;
  }
}

/** Call when someone loses a tie to others, so that statuses stop flowing between strangers. */
export function endAcquaintance(tx: Tx, userId: string): void {
  for (const hook of tx.hooks.get("acquaintanceEnded"))
    tx.afterCommit(() => hook(userId));
}

/** Everyone who is in an open direct conversation with someone. */
export async function directContacts(
  { db }: Scope,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("conversationMembers as own")
    .innerJoin("conversations", "conversations.id", "own.conversationId")
    .innerJoin(
      "conversationMembers as other",
      "other.conversationId",
      "own.conversationId",
    )
    .select("other.userId")
    .distinct()
    .where("own.userId", "=", userId)
    .where("closed", "=", 0)
    .execute();
  return rows.map((row) => row.userId);
}

/** Those of these people whose status someone may know. */
export async function acquaintancesAmong(
  scope: Scope,
  userId: string,
  among: string[],
): Promise<string[]> {
  if (among.length === 0) return [];
  const fellows = await scope.db
    .selectFrom("members as other")
    .select("other.userId")
    .distinct()
    .where("other.userId", "in", among)
    .where((eb) =>
      eb.exists(
        serverIdsOf(scope.db, userId).where(
          "own.serverId",
          "=",
          eb.ref("other.serverId"),
        ),
      ),
    )
    .execute();
  const known = new Set([userId, ...fellows.map((row) => row.userId)]);
  for (const find of [directContacts, ...scope.hooks.get("acquaintances")]) {
    const rest = among.filter((id) => !known.has(id));
    if (rest.length === 0) break;
    for (const id of await find(scope, userId, rest)) known.add(id);
  }
  return among.filter((id) => known.has(id));
}
