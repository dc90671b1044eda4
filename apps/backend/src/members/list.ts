import {
  foldForSearch,
  type CheckedInput,
  type RouteAnswer,
} from "@bandstand/protocol";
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

function matching(db: Db, server: Structure, { q = "", roleId }: Query) {
  let query = db
    .selectFrom("members")
    .select(["userId", "sortName"])
    .where("serverId", "=", server.id)
    .orderBy("sortName")
    .orderBy("userId");

  const prefix = foldForSearch(q).trim().replace(/^@/, "");
  if (prefix) {
    const named = db
      .selectFrom("memberNames")
      .select("userId")
      .where("serverId", "=", server.id)
      .where("name", ">=", prefix)
      .where("name", "<", prefix + LAST_CHARACTER);
    query = query.where("userId", "in", named);
  }
  if (roleId) {
    const role =
      server.roles.find(({ id }) => id === roleId) ??
      refuse("not_found", "roleId");
    const holders = db
      .selectFrom("memberRoles")
      .select("userId")
      .where("roleId", "=", roleId);
    if (role.kind !== "everyone") query = query.where("userId", "in", holders);
  }
  return query;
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
    const rows = await matching(app.db, server, input)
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
