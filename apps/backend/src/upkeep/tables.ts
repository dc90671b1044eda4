import { required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** Each time that the host went back to a backup. */
    restores: { restoredAt: number; backupAt: number };
  }
}

export const createUpkeepTables: Migration = ({ schema }) =>
  schema
    .createTable("restores")
    .addColumn("restoredAt", "bigint", required)
    .addColumn("backupAt", "bigint", required)
    .execute();
