import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** Each message keeps a summary of these, so a purge calls `removeReactionsOf` first. */
    reactions: {
      messageId: string;
      emoji: string;
      userId: string;
      /** The conversation's `rev` when it was given, which orders the people. */
      rev: number;
    };
  }
}

export const createReactionTables: Migration = async ({ schema }) => {
  await schema
    .createTable("reactions")
    .addColumn("messageId", "text", belongsTo("messages"))
    .addColumn("emoji", "text", required)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("rev", "bigint", required)
    .addPrimaryKeyConstraint("reactionsKey", ["userId", "messageId", "emoji"])
    .execute();
  await schema
    .createIndex("reactionsInOrder")
    .on("reactions")
    .columns(["messageId", "emoji", "rev"])
    .execute();
};
