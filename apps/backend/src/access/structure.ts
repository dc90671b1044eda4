import type { Category, Channel, Role } from "@bandstand/protocol";
import { groupBy } from "../collections";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { RevCache } from "./RevCache";

const CACHED_SERVERS = 2000;

/** All that decides who may do what in a server, hidden channels included. It is shared: never change it. */
export interface Structure {
  readonly id: string;
  readonly name: string;
  readonly ownerId: string;
  readonly rev: number;
  /** Highest first. */
  readonly roles: readonly Role[];
  readonly categories: readonly Category[];
  /** By id, in their order. */
  readonly channels: ReadonlyMap<string, Channel>;
  readonly blockedWords: readonly string[];
}

export const structures = new RevCache<Structure>(CACHED_SERVERS);

async function readChannels(
  { db }: Scope,
  serverId: string,
): Promise<Map<string, Channel>> {
  const channels = await db
    .selectFrom("channels")
    .select(["id", "serverId", "type", "name", "topic"])
    .select(["categoryId", "position", "slowModeSec"])
    .where("serverId", "=", serverId)
    .orderBy("position")
    .orderBy("id")
    .execute();
  const rows = await db
    .selectFrom("overrides")
    .selectAll()
    .where(
      "channelId",
      "in",
      channels.map(({ id }) => id),
    )
    .execute();

  const byChannel = groupBy(rows, (row) => row.channelId);
  return new Map(
    channels.map((channel) => {
      const own = byChannel.get(channel.id) ?? [];
      const overrides = own.map(({ roleId, allow, deny }) => ({
        roleId,
        allow,
        deny,
      }));
      return [channel.id, { ...channel, overrides }];
    }),
  );
}

/** Checks nobody's access: for work that no user asked for, or that is authorised already. */
export async function loadStructure(
  scope: Scope,
  serverId: string,
): Promise<Structure> {
  const { db } = scope;
  const server = await db
    .selectFrom("servers")
    .select(["id", "name", "ownerId", "rev"])
    .where("id", "=", serverId)
    .where("isDeleted", "=", 0)
    .executeTakeFirst();
  if (!server) refuse("not_found");
  const cached = structures.get(serverId, server.rev);
  if (cached) return cached;

  const roles = await db
    .selectFrom("roles")
    .selectAll()
    .where("serverId", "=", serverId)
    .orderBy("position", "desc")
    .execute();
  const categories = await db
    .selectFrom("categories")
    .selectAll()
    .where("serverId", "=", serverId)
    .orderBy("position")
    .execute();
  const blocked = await db
    .selectFrom("blockedWords")
    .select("word")
    .where("serverId", "=", serverId)
    .execute();
  return structures.keep(scope, serverId, server.rev, {
    ...server,
    roles,
    categories,
    channels: await readChannels(scope, serverId),
    blockedWords: blocked.map(({ word }) => word),
  });
}
