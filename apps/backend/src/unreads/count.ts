import {
  LIMITS,
  THREAD_ACTIVE_MS,
  type Member,
  type Unread,
} from "@bandstand/protocol";
import { sql } from "kysely";
import {
  accessAllServers,
  viewableChannels,
  type ServerAccess,
} from "../access";
import { unique } from "../collections";
import type { Scope } from "../db/Tx";

/** The `targetId`s that mean this member: themselves, their roles, and everyone in the server. */
export function targetsOf({ userId, roleIds, serverId }: Member): string[] {
  return [userId, serverId, ...roleIds];
}

/**
 * How many mention rows are sure to hold this many messages, one of which can
 * name a reader in several ways. `distinct` would read them all instead.
 */
export function rowsFor(
  messages: number,
  memberships: readonly Member[],
): number {
  return (
    messages *
    Math.max(1, ...memberships.map((member) => targetsOf(member).length))
  );
}

/** The conversations that can be unread in some channels: their own, and their active threads. */
export async function conversationsOf(
  { db, now }: Scope,
  channelIds: readonly string[],
): Promise<string[]> {
  const threads = await db
    .selectFrom("conversations")
    .select("id")
    .where("kind", "=", sql.lit("thread"))
    .where("channelId", "in", channelIds)
    .where("activeAt", ">", now - THREAD_ACTIVE_MS)
    .execute();
  return [...channelIds, ...threads.map(({ id }) => id)];
}

export function viewableIds(joined: readonly ServerAccess[]): string[] {
  return joined.flatMap(viewableChannels).map(({ id }) => id);
}

function countMessages(
  { db }: Scope,
  userId: string,
  conversationIds: readonly string[],
) {
  const positions = db
    .selectFrom("conversations as c")
    .leftJoin("reads as r", (join) =>
      join.onRef("r.conversationId", "=", "c.id").on("r.userId", "=", userId),
    )
    .leftJoin("conversationMembers as m", (join) =>
      join.onRef("m.conversationId", "=", "c.id").on("m.userId", "=", userId),
    )
    .select(["c.id", "c.kind", "c.serverId", "c.channelId", "c.rev"])
    .select((eb) => {
      const read = eb.fn.coalesce("r.seq", eb.lit(0));
      return eb
        .case()
        .when("m.sinceSeq", ">", read)
        .then(eb.ref("m.sinceSeq").$notNull())
        .else(read)
        .end()
        .as("readSeq");
    })
    .where("c.id", "in", conversationIds);

  return db
    .selectFrom(positions.as("p"))
    .selectAll("p")
    .select((eb) => {
      const unread = eb
        .selectFrom("messages")
        .select("seq")
        .whereRef("conversationId", "=", "p.id")
        .whereRef("seq", ">", "p.readSeq")
        .where("deletedAt", "is", null)
        .where("authorId", "!=", userId)
        .limit(eb.lit(LIMITS.unreadCount));
      return sql<number>`(select count(*) from ${unread} as unread)`.as(
        "count",
      );
    })
    .execute();
}

async function addMentionSeqs(
  { db }: Scope,
  userId: string,
  memberships: readonly Member[],
  unreads: Unread[],
): Promise<void> {
  // What `targetsOf` gives, for whichever server each conversation is in.
  const targets = sql<string>`(
    select ${userId} union all select c."serverId" union all
    select "roleId" from "memberRoles" as held where held."serverId" = c."serverId" and held."userId" = ${userId}
  )`;
  const rows = await db
    .selectFrom("conversations as c")
    .leftJoin("reads as r", (join) =>
      join.onRef("r.conversationId", "=", "c.id").on("r.userId", "=", userId),
    )
    .select((eb) => {
      const newest = eb
        .selectFrom("mentions")
        .select("mentions.seq")
        .whereRef("mentions.conversationId", "=", "c.id")
        .where("targetId", "in", targets)
        .where("mentions.seq", ">", eb.fn.coalesce("r.seq", eb.lit(0)))
        .where("authorId", "!=", userId)
        .orderBy("mentions.seq", "desc")
        .limit(rowsFor(LIMITS.unreadCount, memberships));
      const seqs = sql<
        string | null
      >`(select string_agg(cast(seq as text), ',') from ${newest} as newest)`;
      return ["c.id", seqs.as("seqs")];
    })
    .where(
      "c.id",
      "in",
      unreads.map((unread) => unread.conversationId),
    )
    .execute();

  const found = new Map(
    rows.map(({ id, seqs }) => [id, seqs?.split(",").map(Number)]),
  );
  for (const unread of unreads) {
    unread.mentionSeqs = unique(found.get(unread.conversationId) ?? [])
      .sort((a, b) => a - b)
      .slice(-LIMITS.unreadCount);
  }
}

/** Counts conversations that the reader can view. `memberships` are theirs in the servers concerned. */
export async function countUnreads(
  scope: Scope,
  userId: string,
  memberships: readonly Member[],
  conversationIds: readonly string[],
): Promise<Unread[]> {
  const rows = await countMessages(scope, userId, unique(conversationIds));
  const unreads = rows.map((row): Unread => ({
    conversationId: row.id,
    serverId: row.serverId ?? undefined,
    channelId: row.kind === "thread" ? (row.channelId ?? undefined) : undefined,
    readSeq: row.readSeq,
    count: row.count,
    mentionSeqs: [],
    rev: row.rev,
  }));
  const inServers = unreads.filter(({ count, serverId }) => count && serverId);
  if (inServers.length > 0)
    await addMentionSeqs(scope, userId, memberships, inServers);
  return unreads;
}

/** Every conversation in which someone has something to read. */
export async function countAllUnreads(
  scope: Scope,
  userId: string,
): Promise<Unread[]> {
  const joined = await accessAllServers(scope, userId);
  const direct = await scope.db
    .selectFrom("conversationMembers")
    .select("conversationId")
    .where("userId", "=", userId)
    .execute();
  const ids = await conversationsOf(scope, viewableIds(joined));
  const unreads = await countUnreads(
    scope,
    userId,
    joined.map(({ member }) => member),
    ids.concat(direct.map((row) => row.conversationId)),
  );
  return unreads.filter(({ count }) => count > 0);
}
