import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** Every version is kept, as JSON: old ones verify old messages. */
    keyLists: { userId: string; version: number; list: string };
    /** The devices of each user's latest list. */
    linkedDevices: {
      userId: string;
      keyId: string;
      /** The session that last proved to hold the keys. It may have ended since. */
      sessionId: string | null;
      name: string;
      lastSeenAt: number;
    };
  }
}

export const createKeyTables: Migration = async ({ schema }) => {
  await schema
    .createTable("keyLists")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("version", "integer", required)
    .addColumn("list", "text", required)
    .addPrimaryKeyConstraint("keyListsKey", ["userId", "version"])
    .execute();
  await schema
    .createTable("linkedDevices")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("keyId", "text", required)
    .addColumn("sessionId", "text")
    .addColumn("name", "text", required)
    .addColumn("lastSeenAt", "bigint", required)
    .addPrimaryKeyConstraint("linkedDevicesKey", ["userId", "keyId"])
    .execute();
};
