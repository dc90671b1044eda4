import {
  foldForSearch,
  type CheckedInput,
  type RouteAnswer,
} from "@bandstand/protocol";
import { sql } from "kysely";
import { z } from "zod";
import { accessServer, type Structure } from "../access";
import type { App } from "../app";
import type { Db } from "../db/database";
import { refuse } from "../failures";
import { readCursor, writeCursor } from "../http/cursors";
import { onlineIn } from "../presence/statuses";
import { loadPeople } from "./people";

const LAST_CHARACTER = "\u{10FFFF}";
/** Whether the last member was online, their sort name and their id. */
const cursorSchema = z.tuple([z.boolean(), z.string(), z.string()]);

type Query = CheckedInput<"listMembers">;

/** The sets of ids that a member must be in to match the query. */
function filtersOf(db: Db, server: Structure, { q = "", roleId }: Query) {
  const filters = [];
  const prefix = foldForSearch(q).trim().replace(/^@/, "");
  if (prefix) {
    filters.push(
      db
        .selectFrom("memberNames")
        .select("userId")
        .where("serverId", "=", server.id)
        .where("name", ">=", prefix)
        .where("name", "<", prefix + LAST_CHARACTER),
    );
  }
  if (roleId) {
    const role =
      server.roles.find(({ id }) => id === roleId) ??
      refuse("not_found", "roleId");
    if (role.kind !== "everyone") {
      filters.push(
        db
          .selectFrom("memberRoles")
          .select("userId")
          .where("roleId", "=", roleId),
      );
    }
  }
  return filters;
}

export async function listMembers(
  app: App,
  readerId: string,
  input: Query,
): Promise<RouteAnswer<"listMembers">> {
  const { serverId, limit } = input;
  const { server } = await accessServer(app, readerId, serverId);
  const online = await onlineIn(app.services.state, serverId);
  const [wasOnline = true, afterName = "", afterId = ""] =
    readCursor(cursorSchema, input.cursor) ?? [];

  const filters = filtersOf(app.db, server, input);
  const found: { userId: string; sortName: string }[] = [];
  for (const isOnline of wasOnline ? [true, false] : [false]) {
    if (found.length > limit) break;
    // Sorting by an expression makes the planner look up the few who match,
    // rather than walk the whole server in order to find them.
    const order =
      isOnline || filters.length > 0 ? sql`"sortName" || ''` : "sortName";
    const rows = await app.db
      .selectFrom("members")
      .select(["userId", "sortName"])
      .where("serverId", "=", serverId)
      .where("userId", isOnline ? "in" : "not in", [...online.keys()])
      .where((eb) => eb.and(filters.map((ids) => eb("userId", "in", ids))))
      .$if(isOnline === wasOnline && afterId !== "", (query) =>
        query.where((eb) =>
          eb(eb.refTuple(order, "userId"), ">", eb.tuple(afterName, afterId)),
        ),
      )
      .orderBy(order)
      .orderBy("userId")
      .limit(limit + 1 - found.length)
      .execute();
    found.push(...rows);
  }

  const ids = found.slice(0, limit).map(({ userId }) => userId);
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    ...(await loadPeople(app, ids, serverId)),
    statuses: Object.fromEntries(
      ids.map((id) => [id, online.get(id) ?? "offline"]),
    ),
    onlineCount: online.size,
    nextCursor: last
      ? writeCursor([online.has(last.userId), last.sortName, last.userId])
      : null,
  };
}
