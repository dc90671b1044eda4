import {
  allows,
  mayReadAuditLog,
  permissionsOf,
  type AuditEntry,
  type CheckedInput,
  type Override,
  type RouteAnswer,
} from "@bandstand/protocol";
import { accessServer, enterChannel, type ServerAccess } from "../../access";
import type { Tables } from "../../db/database";
import type { Scope } from "../../db/Tx";
import { refuse } from "../../failures";
import { loadPeople } from "../../members/people";
import { toInstant } from "../../services/clock";
import { PAGE_SIZE, toPage } from "../pages";

type Row = Tables["auditEntries"];

function maySee(reader: ServerAccess, row: Row): boolean {
  if (row.channelId === null) return true;
  if (row.lastOverrides === null) return !!enterChannel(reader, row.channelId);
  const overrides = JSON.parse(row.lastOverrides) as Override[];
  return allows(permissionsOf(reader.server, reader.member, overrides), "view");
}

function describeEntry(reader: ServerAccess, row: Row): AuditEntry {
  const { id, action, actorId, targetId } = row;
  const outline = { id, action, actorId, createdAt: toInstant(row.createdAt) };
  if (!maySee(reader, row)) {
    return { ...outline, hidden: true, targetId: null, details: {} };
  }
  const details = JSON.parse(row.details) as AuditEntry["details"];
  return { ...outline, hidden: false, targetId, details };
}

export async function listAuditLog(
  scope: Scope,
  userId: string,
  { serverId, actorId, cursor }: CheckedInput<"listAuditLog">,
): Promise<RouteAnswer<"listAuditLog">> {
  const reader = await accessServer(scope, userId, serverId);
  if (!mayReadAuditLog(reader.permissions)) refuse("forbidden");

  let query = scope.db
    .selectFrom("auditEntries")
    .selectAll()
    .where("serverId", "=", serverId)
    .orderBy("id", "desc")
    .limit(PAGE_SIZE + 1);
  if (actorId) query = query.where("actorId", "=", actorId);
  if (cursor) query = query.where("id", "<", cursor);
  const { rows, nextCursor } = toPage(await query.execute(), ({ id }) => id);

  const entries = rows.map((row) => describeEntry(reader, row));
  const userIds = entries
    .flatMap((entry) => [entry.actorId, entry.targetId])
    .filter((id) => id !== null);
  return {
    entries,
    nextCursor,
    ...(await loadPeople(scope, userIds, serverId)),
  };
}
