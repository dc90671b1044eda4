import type { BoardColumn, CardFace } from "@bandstand/protocol";
import { belongsTo, primaryKey, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** A board has no row until its first change. */
    boards: { channelId: string; rev: number };
    boardColumns: BoardColumn & { channelId: string; position: number };
    /** Cards are the server's, with no author. Purging a user unassigns them. */
    boardCards: CardFace & {
      channelId: string;
      columnId: string;
      /** Orders a column. It leaves gaps, so that a move writes one row. */
      sortKey: number;
    };
  }
}

export const createBoardTables: Migration = async ({ schema }) => {
  await schema
    .createTable("boards")
    .addColumn("channelId", "text", (column) =>
      belongsTo("channels")(column).primaryKey(),
    )
    .addColumn("rev", "bigint", required)
    .execute();

  await schema
    .createTable("boardColumns")
    .addColumn("id", "text", primaryKey)
    .addColumn("channelId", "text", belongsTo("channels"))
    .addColumn("position", "integer", required)
    .addColumn("name", "text", required)
    .execute();
  await schema
    .createIndex("boardColumnsByChannel")
    .on("boardColumns")
    .column("channelId")
    .execute();

  await schema
    .createTable("boardCards")
    .addColumn("id", "text", primaryKey)
    .addColumn("channelId", "text", belongsTo("channels"))
    .addColumn("columnId", "text", belongsTo("boardColumns"))
    .addColumn("sortKey", "bigint", required)
    .addColumn("assigneeId", "text", (column) =>
      column.references("users.id").onDelete("set null"),
    )
    .addColumn("title", "text", required)
    .addColumn("description", "text", required)
    .execute();
  const indexes = {
    boardCardsByChannel: ["channelId"],
    boardCardsInOrder: ["columnId", "sortKey", "id"],
    boardCardsByAssignee: ["assigneeId"],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on("boardCards").columns(columns).execute();
  }
};
