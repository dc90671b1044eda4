import type { AttentionLevel } from "@bandstand/protocol";
import { belongsTo, required, type Migration } from "../db/migrate";
import { ofMember } from "../members/tables";

declare module "../db/database" {
  interface Tables {
    reads: { userId: string; conversationId: string; seq: number };
    attention: {
      serverId: string;
      userId: string;
      /** The server, or one of its channels. */
      targetId: string;
      level: AttentionLevel;
    };
  }
}

export const createUnreadTables: Migration = async ({ schema }) => {
  await schema
    .createTable("reads")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("conversationId", "text", belongsTo("conversations"))
    .addColumn("seq", "bigint", required)
    .addPrimaryKeyConstraint("readsKey", ["userId", "conversationId"])
    .execute();
  await schema
    .createIndex("readsByConversation")
    .on("reads")
    .column("conversationId")
    .execute();

  await ofMember(schema.createTable("attention"))
    .addColumn("targetId", "text", required)
    .addColumn("level", "text", required)
    .addPrimaryKeyConstraint("attentionKey", ["userId", "targetId"])
    .execute();
};
