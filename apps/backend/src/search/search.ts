import {
  searchPhrases,
  type CheckedInput,
  type RouteAnswer,
} from "@bandstand/protocol";
import { z } from "zod";
import { accessServer, demand, enterChannel } from "../access";
import type { App } from "../app";
import { readCursor, writeCursor } from "../http/cursors";
import { loadMessageRows, toMessageList } from "../messages/describe";

const HITS_PER_PAGE = 25;
const cursorSchema = z.tuple([z.int()]);

export async function searchMessages(
  app: App,
  userId: string,
  { serverId, q, channelId, authorId, cursor }: CheckedInput<"searchMessages">,
): Promise<RouteAnswer<"searchMessages">> {
  const access = await accessServer(app, userId, serverId);
  if (channelId) demand(app, enterChannel(access, channelId));

  const query = {
    serverId,
    channelId,
    authorId,
    hiddenChannelIds: [...access.server.channels.keys()].filter(
      (id) => !enterChannel(access, id),
    ),
    phrases: searchPhrases(q),
    before: readCursor(cursorSchema, cursor)?.[0],
    limit: HITS_PER_PAGE + 1,
  };
  const asksNothing = query.phrases.length === 0 && !authorId;
  const hits = asksNothing
    ? []
    : await app.services.searchIndex.find(query, app.db);

  const page = hits.slice(0, HITS_PER_PAGE);
  const last = hits.length > page.length ? page.at(-1) : undefined;
  const rows = await loadMessageRows(
    app,
    page.map((hit) => hit.messageId),
  );
  const homes = await app.db
    .selectFrom("conversations")
    .select(["id", "channelId"])
    .where(
      "id",
      "in",
      rows.map((row) => row.conversationId),
    )
    .execute();

  // The index only suggests. What the reader may see is decided from the database.
  const open = homes.filter((home) =>
    enterChannel(access, home.channelId ?? ""),
  );
  const shown = rows.filter(
    (row) =>
      row.deletedAt === null &&
      open.some(({ id }) => id === row.conversationId),
  );
  return {
    ...(await toMessageList(app, shown, userId)),
    nextCursor: last ? writeCursor([last.position]) : null,
  };
}
