import type { Flag } from "../db/database";
import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    calendarEntries: {
      userId: string;
      /** Unique among one user's, so that nobody's id can reach another's entry. */
      id: string;
      title: string;
      startsAt: number;
      endsAt: number;
      allDay: Flag;
    };
    calendarFeeds: {
      userId: string;
      tokenHash: string;
      /** So that its owner can copy the address again. */
      encryptedToken: string;
    };
  }
}

export const createCalendarTables: Migration = async ({ schema }) => {
  await schema
    .createTable("calendarEntries")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("id", "text", required)
    .addColumn("title", "text", required)
    .addColumn("startsAt", "bigint", required)
    .addColumn("endsAt", "bigint", required)
    .addColumn("allDay", "integer", required)
    .addPrimaryKeyConstraint("calendarEntriesKey", ["userId", "id"])
    .execute();
  await schema
    .createTable("calendarFeeds")
    .addColumn("userId", "text", (column) =>
      belongsTo("users")(column).primaryKey(),
    )
    .addColumn("tokenHash", "text", (column) => column.notNull().unique())
    .addColumn("encryptedToken", "text", required)
    .execute();
};
