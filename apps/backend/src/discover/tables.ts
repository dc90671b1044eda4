import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** One row for each public server. */
    listings: {
      serverId: string;
      /** Its name and description, without case or accents. */
      searchText: string;
    };
  }
}

export const createDiscoverTables: Migration = ({ schema }) =>
  schema
    .createTable("listings")
    .addColumn("serverId", "text", (column) =>
      belongsTo("servers")(column).primaryKey(),
    )
    .addColumn("searchText", "text", required)
    .execute();
