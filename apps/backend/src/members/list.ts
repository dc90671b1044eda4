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

/** Members with a name that starts so, each under the first such name. */
function namedLike(db: Db, serverId: string, prefix: string) {
  return db
    .selectFrom("memberNames as n")
    .select(["n.userId", "n.name as sortName"])
    .where("n.serverId", "=", serverId)
    .where("n.name", ">=", prefix)
    .where("n.name", "<", prefix + LAST_CHARACTER)
    .where("n.name", "=", (eb) =>
      eb
        .selectFrom("memberNames as other")
        .select(({ fn }) => fn.min<string>("other.name").as("first"))
        .whereRef("other.userId", "=", "n.userId")
        .where("other.serverId", "=", serverId)
        .where("other.name", ">=", prefix),
    )
    .as("listed");
}

/** Where few are wanted, hiding the server's index makes the planner look them up instead of walking it. */
function allOf(db: Db, serverId: string, fewAreWanted: boolean) {
  return db
    .selectFrom("members")
    .select(["userId", "sortName"])
    .where(fewAreWanted ? sql`"serverId" || ''` : "serverId", "=", serverId)
    .as("listed");
}

function matching(
  db: Db,
  server: Structure,
  { q = "", roleId }: Query,
  onlyOnline: boolean,
) {
  const role = server.roles.find(({ id }) => id === roleId);
  if (roleId && !role) refuse("not_found", "roleId");
  const holders =
    role && role.kind !== "everyone"
      ? db
          .selectFrom("memberRoles")
          .select("userId")
          .where("roleId", "=", role.id)
      : undefined;

  const prefix = foldForSearch(q).trim().replace(/^@/, "");
  const query = db
    .selectFrom(
      prefix
        ? namedLike(db, server.id, prefix)
        : allOf(db, server.id, onlyOnline || holders !== undefined),
    )
    .select(["userId", "sortName"])
    .orderBy("sortName")
    .orderBy("userId");
  return holders ? query.where("userId", "in", holders) : query;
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

  const found: { userId: string; sortName: string }[] = [];
  for (const isOnline of wasOnline ? [true, false] : [false]) {
    if (found.length > limit) break;
    const rows = await matching(app.db, server, input, isOnline)
      .where("userId", isOnline ? "in" : "not in", [...online.keys()])
      .$if(isOnline === wasOnline && afterId !== "", (query) =>
        query.where((eb) =>
          eb(
            eb.refTuple("sortName", "userId"),
            ">",
            eb.tuple(afterName, afterId),
          ),
        ),
      )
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
