import {
  foldForSearch,
  type CheckedInput,
  type OwnFile,
  type RouteAnswer,
} from "@bandstand/protocol";
import { z } from "zod";
import { approachConversations } from "../access";
import type { Scope } from "../db/Tx";
import { readCursor, writeCursor } from "../http/cursors";
import { toInstant } from "../services/clock";
import { contains } from "./contains";
import { describeFile } from "./files";

const ORDERS = {
  newest: ["files.createdAt", "desc"],
  oldest: ["files.createdAt", "asc"],
  largest: ["files.bytes", "desc"],
  name: ["files.foldedName", "asc"],
} as const;

const placeSchema = z.tuple([z.union([z.string(), z.number()]), z.string()]);

function readPage(
  { db }: Scope,
  userId: string,
  { order, kind, q, cursor, limit }: CheckedInput<"listFiles">,
) {
  const [column, direction] = ORDERS[order];
  const after = readCursor(placeSchema, cursor);
  let query = db
    .selectFrom("files")
    .leftJoin("messages", "messages.id", "files.messageId")
    .selectAll("files")
    .select((eb) => ["messages.conversationId", eb.ref(column).as("place")])
    .where("ownerId", "=", userId)
    .orderBy(column, direction)
    .orderBy("files.id", direction)
    .limit(limit + 1);
  if (kind === "sealed") query = query.where("sealed", "=", 1);
  else if (kind) query = query.where("sealed", "=", 0).where("kind", "=", kind);
  if (q) {
    query = query
      .where("sealed", "=", 0)
      .where(contains("foldedName", foldForSearch(q.trim())));
  }
  if (after) {
    query = query.where((eb) =>
      eb(
        eb.refTuple(column, "files.id"),
        direction === "asc" ? ">" : "<",
        eb.tuple(...after),
      ),
    );
  }
  return query.execute();
}

export async function listFiles(
  scope: Scope,
  userId: string,
  input: CheckedInput<"listFiles">,
): Promise<RouteAnswer<"listFiles">> {
  const rows = await readPage(scope, userId, input);
  const page = rows.slice(0, input.limit);
  const conversationIds = page.flatMap((row) => row.conversationId ?? []);
  const enter =
    conversationIds.length > 0
      ? await approachConversations(scope, conversationIds)
      : undefined;

  async function locate(
    messageId: string,
    conversationId: string,
  ): Promise<OwnFile["location"]> {
    const access = await enter?.(userId, conversationId);
    const isThread = access?.conversation.kind === "thread";
    return {
      messageId,
      conversationId,
      reachable: access !== undefined,
      serverId: access?.server?.id,
      serverName: access?.server?.name,
      channelId: isThread ? access.channel?.id : undefined,
      channelName: access?.channel?.name,
    };
  }

  const files: OwnFile[] = [];
  for (const row of page) {
    const { messageId, conversationId } = row;
    files.push({
      ...describeFile(row),
      createdAt: toInstant(row.createdAt),
      sealed: row.sealed === 1,
      location:
        messageId && conversationId
          ? await locate(messageId, conversationId)
          : undefined,
    });
  }
  const last = rows.length > page.length ? page.at(-1) : undefined;
  return {
    files,
    nextCursor: last ? writeCursor([last.place, last.id]) : null,
  };
}
