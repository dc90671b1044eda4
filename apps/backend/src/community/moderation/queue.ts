import type {
  CheckedInput,
  Message,
  MessageReport,
  RouteAnswer,
} from "@bandstand/protocol";
import { z } from "zod";
import { accessServer, viewableChannels } from "../../access";
import type { Scope } from "../../db/Tx";
import { readCursor, writeCursor } from "../../http/cursors";
import { loadPeople } from "../../members/people";
import { describeMessages, loadMessageRows } from "../../messages/describe";
import { PAGE_SIZE, toPage } from "../pages";

const COMPLAINTS_SHOWN = 5;
const cursorSchema = z.tuple([z.number(), z.string()]);

async function loadComplaints(
  { db }: Scope,
  message: Message,
): Promise<MessageReport["complaints"]> {
  const rows = await db
    .selectFrom("reports")
    .select(["reporterId", "kind", "note", "body"])
    .where("messageId", "=", message.id)
    .orderBy("createdAt")
    .limit(COMPLAINTS_SHOWN)
    .execute();
  return rows.map(({ body, ...complaint }) => ({
    ...complaint,
    earlierBody: body === message.body ? undefined : body,
  }));
}

export async function listReports(
  scope: Scope,
  userId: string,
  { serverId, cursor }: CheckedInput<"listReports">,
): Promise<RouteAnswer<"listReports">> {
  const reader = await accessServer(scope, userId, serverId, "kick");
  const channelIds = viewableChannels(reader).map(({ id }) => id);
  const reported = scope.db
    .selectFrom("reports")
    .select(({ fn }) => [
      "messageId",
      fn.min<number>("createdAt").as("firstAt"),
      fn.countAll<number>().as("count"),
    ])
    .where("channelId", "in", channelIds)
    // A moderator does not learn who reported them. The owner has nobody above.
    .$if(userId !== reader.server.ownerId, (query) =>
      query.where("authorId", "!=", userId),
    )
    .groupBy("messageId");
  const queue = scope.db.selectFrom(reported.as("queue"));

  const after = readCursor(cursorSchema, cursor) ?? [0, ""];
  const fetched = await queue
    .selectAll()
    .where((eb) =>
      eb(eb.refTuple("firstAt", "messageId"), ">", eb.tuple(...after)),
    )
    .orderBy("firstAt")
    .orderBy("messageId")
    .limit(PAGE_SIZE + 1)
    .execute();
  const { total } = await queue
    .select(({ fn }) => fn.countAll<number>().as("total"))
    .executeTakeFirstOrThrow();
  const { rows, nextCursor } = toPage(fetched, (row) =>
    writeCursor([row.firstAt, row.messageId]),
  );

  const counts = new Map(rows.map((row) => [row.messageId, row.count]));
  const stored = await loadMessageRows(scope, [...counts.keys()]);
  const reports: MessageReport[] = [];
  for (const message of await describeMessages(scope, stored, userId)) {
    const complaints = await loadComplaints(scope, message);
    reports.push({ message, complaints, count: counts.get(message.id) ?? 0 });
  }
  const userIds = reports.flatMap(({ message, complaints }) => [
    message.authorId,
    ...complaints.map(({ reporterId }) => reporterId),
  ]);
  const people = await loadPeople(scope, userIds, serverId);
  return { reports, total, nextCursor, ...people };
}
