import { THREAD_ACTIVE_MS, type Thread } from "@bandstand/protocol";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { sql } from "kysely";
import type { Tables } from "../db/database";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { toInstant } from "../services/clock";

const MAX_ACTIVE_THREADS = 500;

type ThreadRow = Selectable<Tables["threads"]> & {
  serverId: string;
  channelId: string;
  messageCount: number;
  activeAt: number;
};

/** Threads with their conversations. Filtering by `channelId` and ordering by `activeAt` is indexed. */
export function selectThreads({
  db,
}: Scope): SelectQueryBuilder<Tables, "conversations" | "threads", ThreadRow> {
  return db
    .selectFrom("conversations")
    .innerJoin("threads", "threads.id", "conversations.id")
    .selectAll("threads")
    .select(["serverId", "channelId", "messageCount", "activeAt"])
    .where("kind", "=", sql.lit("thread"))
    .$narrowType<{ serverId: string; channelId: string }>();
}

export function describeThread({ activeAt, ...row }: ThreadRow): Thread {
  return {
    ...row,
    tags: JSON.parse(row.tags) as string[],
    lastActivityAt: toInstant(activeAt),
    createdAt: toInstant(row.createdAt),
  };
}

/** The caller has checked access. */
export async function loadThread(
  scope: Scope,
  threadId: string,
): Promise<Thread> {
  const row = await selectThreads(scope)
    .where("threads.id", "=", threadId)
    .executeTakeFirst();
  return describeThread(row ?? refuse("not_found"));
}

export async function loadActiveThreads(
  scope: Scope,
  channelIds: readonly string[],
): Promise<Thread[]> {
  const rows = await selectThreads(scope)
    .where("channelId", "in", channelIds)
    .where("activeAt", ">", scope.now - THREAD_ACTIVE_MS)
    .orderBy("activeAt", "desc")
    .limit(MAX_ACTIVE_THREADS)
    .execute();
  return rows.map(describeThread);
}
