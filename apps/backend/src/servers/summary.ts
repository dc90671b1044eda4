import type { Server } from "@bandstand/protocol";
import type { Selectable } from "kysely";
import { byId } from "../collections";
import type { Tables } from "../db/database";
import { prepared, type WithIds } from "../db/prepared";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { toInstant } from "../services/clock";

export function describeServer(row: Selectable<Tables["servers"]>): Server {
  return {
    id: row.id,
    name: row.name,
    description: row.description,
    iconUrl: row.iconUrl,
    ownerId: row.ownerId,
    isPublic: row.isPublic === 1,
    category: row.category,
    joinsPaused: row.joinsPaused === 1,
    memberCount: row.memberCount,
    rev: row.rev,
    createdAt: toInstant(row.createdAt),
  };
}

const readServers = prepared((db, { ids }: WithIds) =>
  db
    .selectFrom("servers")
    .selectAll()
    .where("id", "in", ids)
    .where("isDeleted", "=", 0),
);

export async function loadServers(
  scope: Scope,
  ids: readonly string[],
): Promise<Server[]> {
  const rows = byId(await readServers(scope, { ids }));
  return ids.flatMap((id) => rows.get(id) ?? []).map(describeServer);
}

export async function loadServer(
  scope: Scope,
  serverId: string,
): Promise<Server> {
  const [server] = await loadServers(scope, [serverId]);
  return server ?? refuse("not_found");
}
