import {
  OPENING_SEQ,
  type CheckedInput,
  type RouteAnswer,
} from "@bandstand/protocol";
import { z } from "zod";
import { groupBy } from "../collections";
import { contains } from "../db/contains";
import type { Scope } from "../db/Tx";
import { readCursor, writeCursor } from "../http/cursors";
import { loadPeople } from "../members/people";
import { describeMessages } from "../messages/describe";
import type { MessageRow } from "../messages/tables";
import { describeThread, selectThreads } from "../threads/queries";
import { accessForum } from "./access";

/** Tags are counted over this many of the most recently active posts. */
const POSTS_COUNTED = 1000;
const TAGS_LISTED = 24;

const SORTED_BY = { activity: "activeAt", newest: "createdAt" } as const;
/** The last post's time and id. */
const cursorSchema = z.tuple([z.int(), z.string()]);

/** The first messages of these posts, tombstones included. */
export function loadOpenings(
  { db }: Scope,
  threadIds: string[],
): Promise<MessageRow[]> {
  return db
    .selectFrom("messages")
    .selectAll()
    .where("conversationId", "in", threadIds)
    .where("seq", "=", OPENING_SEQ)
    .execute();
}

export async function listPosts(
  scope: Scope,
  userId: string,
  { channelId, tag, order, cursor, limit }: CheckedInput<"listPosts">,
): Promise<RouteAnswer<"listPosts">> {
  const { server } = await accessForum(scope, userId, channelId);
  const time = SORTED_BY[order];
  const before = readCursor(cursorSchema, cursor);
  let query = selectThreads(scope)
    .where("channelId", "=", channelId)
    .orderBy(time, "desc")
    .orderBy("threads.id", "desc")
    .limit(limit + 1);
  if (tag) query = query.where(contains("tags", JSON.stringify(tag)));
  if (before) {
    query = query.where((eb) =>
      eb(eb.refTuple(time, "threads.id"), "<", eb.tuple(...before)),
    );
  }

  const rows = await query.execute();
  const page = rows.slice(0, limit);
  const last = rows.length > limit ? page.at(-1) : undefined;
  const threadIds = page.map(({ id }) => id);
  const openings = await describeMessages(
    scope,
    await loadOpenings(scope, threadIds),
    userId,
  );
  const posts = page.map((row) => ({
    ...describeThread(row),
    opening:
      openings.find(
        ({ conversationId, deleted }) => conversationId === row.id && !deleted,
      ) ?? null,
  }));
  const userIds = posts.flatMap(({ authorId, opening }) => [
    authorId,
    ...(opening?.mentions ?? []),
  ]);
  return {
    ...(await loadPeople(scope, userIds, server.id)),
    posts,
    nextCursor: last ? writeCursor([last[time], last.id]) : null,
  };
}

export async function listPostTags(
  scope: Scope,
  userId: string,
  channelId: string,
): Promise<RouteAnswer<"listPostTags">> {
  await accessForum(scope, userId, channelId);
  const rows = await selectThreads(scope)
    .clearSelect()
    .select("tags")
    .where("channelId", "=", channelId)
    .orderBy("activeAt", "desc")
    .limit(POSTS_COUNTED)
    .execute();
  const used = rows.flatMap(({ tags }) => JSON.parse(tags) as string[]).sort();
  const commonestFirst = [...groupBy(used, (tag) => tag).values()].sort(
    (a, b) => b.length - a.length,
  );
  return { tags: commonestFirst.slice(0, TAGS_LISTED).map(([tag]) => tag) };
}
