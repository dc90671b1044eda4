import { primaryKey, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** Names no user. A picture is swept, with its file, once nothing shows it. */
    pictures: { id: string; createdAt: number };
  }
}

export const createPictureTables: Migration = async ({ schema }) => {
  await schema
    .createTable("pictures")
    .addColumn("id", "text", primaryKey)
    .addColumn("createdAt", "bigint", required)
    .execute();
};
