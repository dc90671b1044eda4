import type { Category, Channel, Override, Role } from "@bandstand/protocol";
import type { Generated } from "kysely";
import type { Flag } from "../db/database";
import {
  belongsTo,
  primaryKey,
  required,
  startsAs,
  type Migration,
} from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** An owner cannot be purged until the server is handed over or deleted. */
    servers: {
      id: string;
      name: string;
      description: Generated<string>;
      iconUrl: string | null;
      ownerId: string;
      isPublic: Flag;
      category: string | null;
      joinsPaused: Generated<Flag>;
      memberCount: Generated<number>;
      rev: Generated<number>;
      /** Moves when a member changes or goes, which outdates the cached ones. */
      memberRev: Generated<number>;
      createdAt: number;
      /** It is out of everyone's reach, and stays only until its members' rows are erased. */
      isDeleted: Generated<Flag>;
    };
    roles: Role;
    categories: Category;
    channels: Omit<Channel, "overrides">;
    overrides: Override & { channelId: string };
    blockedWords: { serverId: string; word: string };
  }
}

export const createServerTables: Migration = async ({ schema }) => {
  await schema
    .createTable("servers")
    .addColumn("id", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("description", "text", startsAs(""))
    .addColumn("iconUrl", "text")
    .addColumn("ownerId", "text", (column) =>
      column.notNull().references("users.id"),
    )
    .addColumn("isPublic", "integer", required)
    .addColumn("category", "text")
    .addColumn("joinsPaused", "integer", startsAs(0))
    .addColumn("memberCount", "integer", startsAs(0))
    .addColumn("rev", "integer", startsAs(1))
    .addColumn("memberRev", "integer", startsAs(0))
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("serversByOwner")
    .on("servers")
    .column("ownerId")
    .execute();
  await schema
    .createIndex("serversByIcon")
    .on("servers")
    .column("iconUrl")
    .execute();

  await schema
    .createTable("roles")
    .addColumn("id", "text", primaryKey)
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("kind", "text", required)
    .addColumn("name", "text", required)
    .addColumn("color", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("permissions", "integer", required)
    .execute();
  await schema
    .createTable("categories")
    .addColumn("id", "text", primaryKey)
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("name", "text", required)
    .addColumn("position", "integer", required)
    .execute();
  await schema
    .createTable("channels")
    .addColumn("id", "text", primaryKey)
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("type", "text", required)
    .addColumn("name", "text", required)
    .addColumn("topic", "text", required)
    .addColumn("categoryId", "text", (column) =>
      column.references("categories.id").onDelete("set null"),
    )
    .addColumn("position", "integer", required)
    .addColumn("slowModeSec", "integer", required)
    .execute();
  for (const table of ["roles", "categories", "channels"]) {
    await schema
      .createIndex(`${table}ByServer`)
      .on(table)
      .column("serverId")
      .execute();
  }
  await schema
    .createIndex("channelsByCategory")
    .on("channels")
    .column("categoryId")
    .execute();

  await schema
    .createTable("overrides")
    .addColumn("channelId", "text", belongsTo("channels"))
    .addColumn("roleId", "text", belongsTo("roles"))
    .addColumn("allow", "integer", required)
    .addColumn("deny", "integer", required)
    .addPrimaryKeyConstraint("overridesKey", ["channelId", "roleId"])
    .execute();
  await schema
    .createIndex("overridesByRole")
    .on("overrides")
    .column("roleId")
    .execute();

  await schema
    .createTable("blockedWords")
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("word", "text", required)
    .addPrimaryKeyConstraint("blockedWordsKey", ["serverId", "word"])
    .execute();
};

export const addDeletedServers: Migration = ({ schema }) =>
  schema
    .alterTable("servers")
    .addColumn("isDeleted", "integer", startsAs(0))
    .execute();
