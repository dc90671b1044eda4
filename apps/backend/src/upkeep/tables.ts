import { sql } from "kysely";
import { required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** Each time that the host went back to a backup. */
    restores: { restoredAt: number; backupAt: number };
    /** One row: the number of the last commit that was announced between nodes. */
    busTurn: { turn: number };
  }
}

export const createUpkeepTables: Migration = async (db) => {
  await db.schema
    .createTable("restores")
    .addColumn("restoredAt", "bigint", required)
    .addColumn("backupAt", "bigint", required)
    .execute();
  await db.schema
    .createTable("busTurn")
    .addColumn("turn", "bigint", required)
    .execute();
  await sql`insert into "busTurn" values (0)`.execute(db);
};
