import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** A note is its server's. Purging a user takes their name off their versions. */
    noteVersions: {
      serverId: string;
      version: number;
      updatedBy: string | null;
      updatedAt: number;
      body: string;
    };
  }
}

export const createNoteTables: Migration = async ({ schema }) => {
  await schema
    .createTable("noteVersions")
    .addColumn("serverId", "text", belongsTo("servers"))
    .addColumn("version", "bigint", required)
    .addColumn("updatedBy", "text", (column) =>
      column.references("users.id").onDelete("set null"),
    )
    .addColumn("updatedAt", "bigint", required)
    .addColumn("body", "text", required)
    .addPrimaryKeyConstraint("noteVersionsKey", ["serverId", "version"])
    .execute();
  await schema
    .createIndex("noteVersionsByUser")
    .on("noteVersions")
    .column("updatedBy")
    .execute();
};
