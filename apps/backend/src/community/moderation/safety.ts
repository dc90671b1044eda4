import type { CheckedInput, RouteAnswer } from "@bandstand/protocol";
import { accessServer } from "../../access";
import { unique } from "../../collections";
import { toFlag } from "../../db/database";
import type { Scope, Tx } from "../../db/Tx";
import { restructure } from "../../servers/restructure";
import { record } from "../audit/record";
import { governServer } from "../authority";

export async function setJoinsPaused(
  tx: Tx,
  userId: string,
  { serverId, paused }: CheckedInput<"setJoinsPaused">,
): Promise<void> {
  const actor = await governServer(tx, userId, serverId, "kick");
  await tx.db
    .updateTable("servers")
    .set({ joinsPaused: toFlag(paused) })
    .where("id", "=", serverId)
    .execute();
  await record(tx, actor, paused ? "joinsPaused" : "joinsResumed");
  await restructure(tx, serverId);
}

export async function listBlockedWords(
  scope: Scope,
  userId: string,
  { serverId }: CheckedInput<"listBlockedWords">,
): Promise<RouteAnswer<"listBlockedWords">> {
  const { server } = await accessServer(scope, userId, serverId, "kick");
  return { words: server.blockedWords.toSorted() };
}

export async function setBlockedWords(
  tx: Tx,
  userId: string,
  { serverId, words }: CheckedInput<"setBlockedWords">,
): Promise<void> {
  const actor = await governServer(tx, userId, serverId, "kick");
  const rows = unique(words.map((word) => word.toLowerCase())).map((word) => ({
    serverId,
    word,
  }));
  await tx.db
    .deleteFrom("blockedWords")
    .where("serverId", "=", serverId)
    .execute();
  if (rows.length > 0) {
    await tx.db.insertInto("blockedWords").values(rows).execute();
  }
  await record(tx, actor, "blockedWordsSet");
  await restructure(tx, serverId);
}
