import { LIMITS } from "@bandstand/protocol";
import { sql } from "kysely";
import type { Tables } from "../db/database";
import { prepared, type OfUser, type WithIds } from "../db/prepared";

/** A reader, and some conversations. */
type Reading = OfUser & WithIds;

/** Takes the ids of channels. */
export const threadsActiveIn = prepared(
  (db, { ids, since }: WithIds & { since: number }) =>
    db
      .selectFrom("conversations")
      .select("id")
      .where("kind", "=", sql.lit("thread"))
      .where("channelId", "in", ids)
      .where("activeAt", ">", since),
);

export const directConversationsOf = prepared((db, { userId }: OfUser) =>
  db
    .selectFrom("conversationMembers")
    .select("conversationId")
    .where("userId", "=", userId),
);

export const countMessages = prepared((db, { userId, ids }: Reading) => {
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
    .where("c.id", "in", ids);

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
    });
});

export const newestMentions = prepared(
  (db, { userId, ids, most }: Reading & { most: number }) => {
    // What `targetsOf` gives, for whichever server each conversation is in.
    const targets = sql<string>`(
    select ${userId} union all select c."serverId" union all
    select "roleId" from "memberRoles" as held where held."serverId" = c."serverId" and held."userId" = ${userId}
  )`;
    return db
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
          .limit(most);
        const seqs = sql<
          string | null
        >`(select string_agg(cast(seq as text), ',') from ${newest} as newest)`;
        return ["c.id", seqs.as("seqs")];
      })
      .where("c.id", "in", ids);
  },
);

export const movePosition = prepared(
  (
    db,
    {
      userId,
      conversationId,
      seq,
      ifBefore,
    }: Tables["reads"] & { ifBefore: number },
  ) =>
    db
      .insertInto("reads")
      .values({ userId, conversationId, seq })
      .onConflict((conflict) =>
        conflict
          .columns(["userId", "conversationId"])
          .doUpdateSet({ seq })
          .where("reads.seq", "<", ifBefore),
      ),
);
