import type { RouteAnswer } from "@bandstand/protocol";
import { z } from "zod";
import { accessAllServers } from "../access";
import { byId, unique } from "../collections";
import type { Scope } from "../db/Tx";
import { readCursor, writeCursor } from "../http/cursors";
import { loadMessageRows, toMessageList } from "../messages/describe";
import { rowsFor, targetsOf, viewableIds } from "./count";

const MENTIONS_PER_PAGE = 30;
/** The last message's time and id. */
const cursorSchema = z.tuple([z.int(), z.string()]);

export async function listMentions(
  scope: Scope,
  userId: string,
  cursor?: string,
): Promise<RouteAnswer<"listMentions">> {
  const [beforeTime, beforeId] = readCursor(cursorSchema, cursor) ?? [
    Number.MAX_SAFE_INTEGER,
    "",
  ];
  const joined = await accessAllServers(scope, userId);
  const memberships = joined.map(({ member }) => member);
  const mentions = await scope.db
    .selectFrom("mentions")
    .select(["createdAt", "messageId as id"])
    .where("targetId", "in", unique(memberships.flatMap(targetsOf)))
    .where((eb) =>
      eb(
        eb.refTuple("createdAt", "messageId"),
        "<",
        eb.tuple(beforeTime, beforeId),
      ),
    )
    .where("authorId", "!=", userId)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("conversations as c")
          .innerJoin("members as m", "m.serverId", "c.serverId")
          .select("c.id")
          .whereRef("c.id", "=", "mentions.conversationId")
          .where("c.channelId", "in", viewableIds(joined))
          .where("m.userId", "=", userId)
          .whereRef("m.joinedAt", "<=", "mentions.createdAt"),
      ),
    )
    .orderBy("createdAt", "desc")
    .orderBy("messageId", "desc")
    .limit(rowsFor(MENTIONS_PER_PAGE + 1, memberships))
    .execute();

  const found = [...byId(mentions).values()];
  const page = found.slice(0, MENTIONS_PER_PAGE);
  const last = found.length > page.length ? page.at(-1) : undefined;
  const rows = await loadMessageRows(
    scope,
    page.map(({ id }) => id),
  );
  return {
    ...(await toMessageList(scope, rows, userId)),
    nextCursor: last ? writeCursor([last.createdAt, last.id]) : null,
  };
}
