import { follows } from "@bandstand/client/encryption";
import type { CheckedInput, KeyList } from "@bandstand/protocol";
import { announceAccount } from "../accounts/users";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toUser } from "../realtime/topics";
import { crypto } from "./crypto";

declare module "../hooks" {
  interface HookTypes {
    /** Someone has a new key list. Gives the topics that should hear of it. */
    keysChanged: (tx: Tx, userId: string) => Promise<string[]>;
  }
}

/** One version of someone's key list, or else their latest. */
export async function loadKeyList(
  { db }: Scope,
  userId: string,
  version?: number,
): Promise<KeyList | undefined> {
  const row = await db
    .selectFrom("keyLists")
    .select("list")
    .where((eb) => eb.and({ userId, version }))
    .orderBy("version", "desc")
    .limit(1)
    .executeTakeFirst();
  return row && (JSON.parse(row.list) as KeyList);
}

/** People with no keys yet are left out. */
export async function keyVersionsOf(
  { db }: Scope,
  userIds: readonly string[],
): Promise<Map<string, number>> {
  if (userIds.length === 0) return new Map();
  const rows = await db
    .selectFrom("keyLists")
    .select(({ fn }) => ["userId", fn.max("version").as("version")])
    .where("userId", "in", userIds)
    .groupBy("userId")
    .execute();
  return new Map(rows.map(({ userId, version }) => [userId, version]));
}

export async function lookUpKeys(
  { db }: Scope,
  callerId: string,
  { known }: CheckedInput<"lookUpKeys">,
): Promise<KeyList[]> {
  const rows = await db
    .selectFrom("keyLists")
    .select("list")
    .where((eb) =>
      eb.or(
        known.map(({ userId, version }) =>
          eb("userId", "=", userId).and("version", ">", version),
        ),
      ),
    )
    .orderBy("version")
    .execute();
  return rows
    .map((row) => JSON.parse(row.list) as KeyList)
    .map((list) =>
      list.userId === callerId ? list : { ...list, secrets: undefined },
    );
}

/** Checked here too, since one bad link would cut the user off from everyone. */
export async function appendKeyList(
  tx: Tx,
  userId: string,
  list: KeyList,
): Promise<void> {
  const { version, identityKey } = list;
  const before = await loadKeyList(tx, userId);
  if (list.userId !== userId) refuse("forbidden");
  if (version !== (before?.version ?? 0) + 1) refuse("keys_stale");
  if (!follows(crypto, list, before)) refuse("keys_invalid");

  await tx.db
    .insertInto("keyLists")
    .values({ userId, version, list: JSON.stringify(list) })
    .execute();
  if (identityKey !== before?.identityKey) {
    await tx.db
      .updateTable("users")
      .set({ identityPublicKey: identityKey })
      .where("id", "=", userId)
      .execute();
    await announceAccount(tx, userId);
  }

  const audience = [toUser(userId)];
  for (const hook of tx.hooks.get("keysChanged")) {
    audience.push(...(await hook(tx, userId)));
  }
  tx.announce(audience, { type: "keys.update", userId, version });
}
