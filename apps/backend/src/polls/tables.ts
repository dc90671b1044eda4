import type { Flag } from "../db/database";
import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    polls: {
      /** Its message's. */
      id: string;
      /** The poll in JSON, with its totals as last counted. */
      counted: string;
      countedAt: number;
      /** A count is waiting in the job queue. */
      isBehind: Flag;
    };
    pollVotes: {
      pollId: string;
      userId: string;
      /** A sorted JSON list, so that equal votes are equal text. */
      optionIds: string;
      isCounted: Flag;
    };
  }
}

export const createPollTables: Migration = async ({ schema }) => {
  await schema
    .createTable("polls")
    .addColumn("id", "text", (column) =>
      belongsTo("messages")(column).primaryKey(),
    )
    .addColumn("counted", "text", required)
    .addColumn("countedAt", "bigint", required)
    .addColumn("isBehind", "integer", required)
    .execute();
  await schema
    .createTable("pollVotes")
    .addColumn("pollId", "text", belongsTo("polls"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("optionIds", "text", required)
    .addColumn("isCounted", "integer", required)
    .addPrimaryKeyConstraint("pollVotesKey", ["pollId", "userId"])
    .execute();
  await schema
    .createIndex("pollVotesByUser")
    .on("pollVotes")
    .column("userId")
    .execute();
};
