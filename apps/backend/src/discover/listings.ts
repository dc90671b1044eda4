import {
  foldForSearch,
  type CheckedInput,
  type RouteAnswer,
} from "@bandstand/protocol";
import { z } from "zod";
import type { App } from "../app";
import { contains } from "../db/contains";
import type { Tx } from "../db/Tx";
import { readCursor, writeCursor } from "../http/cursors";
import { onlineIn } from "../presence/statuses";

/** The last server's member count and id. */
const cursorSchema = z.tuple([z.int(), z.string()]);

export async function refreshListing(
  { db }: Tx,
  serverId: string,
): Promise<void> {
  const { name, description, isPublic } = await db
    .selectFrom("servers")
    .select(["name", "description", "isPublic"])
    .where("id", "=", serverId)
    .executeTakeFirstOrThrow();
  await db.deleteFrom("listings").where("serverId", "=", serverId).execute();
  if (!isPublic) return;
  const searchText = foldForSearch(`${name}\n${description}`);
  await db.insertInto("listings").values({ serverId, searchText }).execute();
}

export async function discoverServers(
  { db, services }: App,
  { q = "", category, cursor, limit }: CheckedInput<"discoverServers">,
): Promise<RouteAnswer<"discoverServers">> {
  const after = readCursor(cursorSchema, cursor);
  let query = db
    .selectFrom("listings")
    .innerJoin("servers", "servers.id", "listings.serverId")
    .select(["id", "name", "description", "iconUrl", "category"])
    .select(["joinsPaused", "memberCount"])
    .orderBy("memberCount", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1);
  for (const word of foldForSearch(q).match(/\S+/g) ?? []) {
    query = query.where(contains("searchText", word));
  }
  if (category) query = query.where("category", "=", category);
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple("memberCount", "id"), "<", eb.tuple(...after)),
    );
  }

  const rows = await query.execute();
  const page = rows.slice(0, limit);
  const last = rows.length > limit ? page.at(-1) : undefined;
  return {
    servers: await Promise.all(
      page.map(async (row) => ({
        ...row,
        joinsPaused: row.joinsPaused === 1,
        onlineCount: (await onlineIn(services.state, row.id)).size,
      })),
    ),
    nextCursor: last ? writeCursor([last.memberCount, last.id]) : null,
  };
}
