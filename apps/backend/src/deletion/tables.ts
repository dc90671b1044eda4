import { belongsTo, primaryKey, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /**
     * A keyed hash of each deleted account's id, which names nobody. It outlives
     * the purge, so that a device that was away for months still clears itself.
     */
    deletions: { mark: string };
    /** Purged people whose public keys a group still needs, to verify its roster. */
    formerSigners: { userId: string };
  }
}

export const createDeletionTables: Migration = async ({ schema }) => {
  await schema
    .createTable("deletions")
    .addColumn("mark", "text", primaryKey)
    .execute();
  await schema
    .createTable("formerSigners")
    .addColumn("userId", "text", belongsTo("users"))
    .addPrimaryKeyConstraint("formerSignersKey", ["userId"])
    .execute();
};
