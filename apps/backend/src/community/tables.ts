import type { AuditEntry, REPORT_KINDS } from "@bandstand/protocol";
import {
  belongsTo,
  mayBelongTo,
  primaryKey,
  required,
  type Migration,
} from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** Purging a user removes the entries about them, and their name from those by them. */
    auditEntries: Pick<AuditEntry, "id" | "action" | "actorId" | "targetId"> & {
      serverId: string;
      /** Outlives the channel. */
      channelId: string | null;
      /** JSON: once the channel is deleted, the overrides that it last had. */
      lastOverrides: string | null;
      /** JSON. */
      details: string;
      createdAt: number;
    };
    reports: {
      messageId: string;
      reporterId: string;
      channelId: string;
      authorId: string;
      kind: (typeof REPORT_KINDS)[number];
      note: string;
      /** What the message said, which an edit must not hide. */
      body: string;
      createdAt: number;
    };
    /** Outlives a membership, so that leaving and joining again lifts nothing. */
    timeouts: { serverId: string; userId: string; endsAt: number };
  }
}

const INDEXES = [
  ["auditInOrder", "auditEntries", ["serverId", "id"]],
  ["auditByActor", "auditEntries", ["actorId"]],
  ["auditByTarget", "auditEntries", ["targetId"]],
  ["reportsByChannel", "reports", ["channelId"]],
  ["reportsByReporter", "reports", ["reporterId"]],
  ["bansInOrder", "bans", ["serverId", "createdAt", "userId"]],
] as const;

export const createCommunityTables: Migration = async ({ schema }) => {
  await schema
    .createTable("auditEntries")
    .addColumn("id", "text", primaryKey)
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("action", "text", required)
    .addColumn("actorId", "text", (column) =>
      column.references("users.id").onDelete("set null"),
    )
    .addColumn("targetId", "text", mayBelongTo("users"))
    .addColumn("channelId", "text")
    .addColumn("lastOverrides", "text")
    .addColumn("details", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createTable("reports")
    .addColumn("messageId", "text", belongsTo("messages"))
    .addColumn("reporterId", "text", belongsTo("users"))
    .addColumn("channelId", "text", required)
    .addColumn("authorId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("note", "text", required)
    .addColumn("body", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("reportsKey", ["messageId", "reporterId"])
    .execute();
  await schema
    .createTable("timeouts")
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("endsAt", "bigint", required)
    .addPrimaryKeyConstraint("timeoutsKey", ["serverId", "userId"])
    .execute();
  for (const [name, table, columns] of INDEXES) {
    await schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
};
