import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** A thread outlives its author, for the sake of the replies. A purge blanks its title and tags. */
    threads: {
      /** Also its conversation's id. */
      id: string;
      parentMessageId: string | null;
      authorId: string;
      title: string;
      /** A JSON list. */
      tags: string;
      createdAt: number;
    };
  }
}

export const createThreadTables: Migration = async ({ schema }) => {
  await schema
    .createTable("threads")
    .addColumn("id", "text", (column) =>
      belongsTo("conversations")(column).primaryKey(),
    )
    .addColumn("parentMessageId", "text", (column) => column.unique())
    .addColumn("authorId", "text", required)
    .addColumn("title", "text", required)
    .addColumn("tags", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
};
