import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    dms: {
      conversationId: string;
      /** Both ids in order, so that two people have one conversation. Null for a group. */
      pairKey: string | null;
      /** JSON: the signed changes. */
      roster: string;
      /** JSON: the `Roster` that they add up to. */
      current: string;
      /** JSON: the envelope of the group's name. */
      name: string | null;
    };
    /** Messages that someone chose to reveal. The envelope and key prove who sent each. */
    reportedMessages: {
      reportId: string;
      messageId: string;
      reporterId: string;
      authorId: string;
      reason: string;
      envelope: string;
      key: string;
      reportedAt: number;
    };
  }
}

export const createDmTables: Migration = async ({ schema }) => {
  await schema
    .createTable("dms")
    .addColumn("conversationId", "text", belongsTo("conversations"))
    .addColumn("pairKey", "text", (column) => column.unique())
    .addColumn("current", "text", required)
    .addColumn("name", "text")
    .addColumn("roster", "text", required)
    .addPrimaryKeyConstraint("dmsKey", ["conversationId"])
    .execute();
  await schema
    .createTable("reportedMessages")
    .addColumn("reportId", "text", required)
    .addColumn("messageId", "text", required)
    .addColumn("reporterId", "text", belongsTo("users"))
    .addColumn("authorId", "text", belongsTo("users"))
    .addColumn("reason", "text", required)
    .addColumn("envelope", "text", required)
    .addColumn("key", "text", required)
    .addColumn("reportedAt", "bigint", required)
    .addPrimaryKeyConstraint("reportedMessagesKey", ["reportId", "messageId"])
    .execute();
};
