import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    suspensions: { userId: string; createdAt: number };
  }
}

export const createAdminTables: Migration = ({ schema }) =>
  schema
    .createTable("suspensions")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("suspensionsKey", ["userId"])
    .execute();
