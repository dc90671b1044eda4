import type { PastCall } from "@bandstand/protocol";
import type { Flag } from "../db/database";
import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** Calls in direct conversations. Voice rooms leave no record. */
    calls: {
      id: string;
      roomId: string;
      starterId: string;
      afterSeq: number;
      startedAt: number;
      answeredAt: number | null;
      /** When it was last known to be going on. */
      activeAt: number;
      endedAt: number | null;
    };
    callMembers: {
      callId: string;
      userId: string;
      outcome: PastCall["outcome"];
      seen: Flag;
    };
    /** Members whom a moderator has muted. Leaving the server does not lift it. */
    silences: { serverId: string; userId: string };
  }
}

export const createCallTables: Migration = async ({ schema }) => {
  await schema
    .createTable("calls")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("roomId", "text", belongsTo("conversations"))
    .addColumn("starterId", "text", belongsTo("users"))
    .addColumn("afterSeq", "integer", required)
    .addColumn("startedAt", "bigint", required)
    .addColumn("answeredAt", "bigint")
    .addColumn("activeAt", "bigint", required)
    .addColumn("endedAt", "bigint")
    .execute();
  await schema
    .createTable("callMembers")
    .addColumn("callId", "text", belongsTo("calls"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("outcome", "text", required)
    .addColumn("seen", "integer", required)
    .addPrimaryKeyConstraint("callMembersKey", ["callId", "userId"])
    .execute();
  await schema
    .createTable("silences")
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("userId", "text", belongsTo("users"))
    .addPrimaryKeyConstraint("silencesKey", ["serverId", "userId"])
    .execute();

  const indexes = [
    ["callsByRoom", "calls", "roomId", "startedAt"],
    ["callsByStarter", "calls", "starterId"],
    ["callsByEnd", "calls", "endedAt"],
    ["callMembersByUser", "callMembers", "userId", "seen"],
    ["silencesByUser", "silences", "userId"],
  ] as const;
  for (const [name, table, ...columns] of indexes) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
};
