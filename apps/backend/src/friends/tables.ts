import type { Friendship } from "@bandstand/protocol";
import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** A friendship or a request has a row for each side; a block has one. */
    friendships: Friendship;
  }
}

export const createFriendTables: Migration = async ({ schema }) => {
  await schema
    .createTable("friendships")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("otherId", "text", belongsTo("users"))
    .addColumn("state", "text", required)
    .addPrimaryKeyConstraint("friendshipsKey", ["userId", "otherId"])
    .execute();
  await schema
    .createIndex("friendshipsByOther")
    .on("friendships")
    .column("otherId")
    .execute();
};
