import type { PlannedEvent, RsvpAnswer } from "@bandstand/protocol";
import {
  belongsTo,
  mayBelongTo,
  primaryKey,
  required,
  type Migration,
} from "../db/migrate";

export interface EventRow extends Pick<
  PlannedEvent,
  | "id"
  | "serverId"
  | "creatorId"
  | "rev"
  | "title"
  | "description"
  | "location"
  | "voiceChannelId"
  | "timeZone"
  | "repeat"
  | "reminderMinutes"
> {
  startsAt: number;
  endsAt: number;
  /** A JSON list of instants. */
  skipped: string;
  /** The start of the occurrence whose reminder is waiting. */
  remindOf: number | null;
  changedAt: number | null;
  cancelledAt: number | null;
}

declare module "../db/database" {
  interface Tables {
    events: EventRow;
    /** Those who answered, and among friends also those who have yet to. */
    eventGuests: {
      eventId: string;
      userId: string;
      answer: RsvpAnswer | null;
      answeredAt: number | null;
    };
    /** It outlives its event, so that the message can say what it held. */
    eventCards: { messageId: string; eventId: string };
  }
}

export const createEventTables: Migration = async ({ schema }) => {
  await schema
    .createTable("events")
    .addColumn("id", "text", primaryKey)
    .addColumn("serverId", "text", mayBelongTo("servers"))
    .addColumn("creatorId", "text", belongsTo("users"))
    .addColumn("rev", "bigint", required)
    .addColumn("title", "text", required)
    .addColumn("description", "text", required)
    .addColumn("location", "text")
    .addColumn("voiceChannelId", "text", (column) =>
      column.references("channels.id").onDelete("set null"),
    )
    .addColumn("startsAt", "bigint", required)
    .addColumn("endsAt", "bigint", required)
    .addColumn("timeZone", "text", required)
    .addColumn("repeat", "text")
    .addColumn("skipped", "text", required)
    .addColumn("reminderMinutes", "integer")
    .addColumn("remindOf", "bigint")
    .addColumn("changedAt", "bigint")
    .addColumn("cancelledAt", "bigint")
    .execute();
  await schema
    .createTable("eventGuests")
    .addColumn("eventId", "text", belongsTo("events"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("answer", "text")
    .addColumn("answeredAt", "bigint")
    .addPrimaryKeyConstraint("eventGuestsKey", ["eventId", "userId"])
    .execute();
  await schema
    .createTable("eventCards")
    .addColumn("messageId", "text", (column) =>
      belongsTo("messages")(column).primaryKey(),
    )
    .addColumn("eventId", "text", required)
    .execute();

  const indexes: [name: string, table: string, ...columns: string[]][] = [
    ["eventsByServer", "events", "serverId"],
    ["eventsByCreator", "events", "creatorId"],
    ["eventsByRoom", "events", "voiceChannelId"],
    ["eventGuestsByUser", "eventGuests", "userId"],
    [
      "eventGuestsByAnswer",
      "eventGuests",
      "eventId",
      "answer",
      "answeredAt",
      "userId",
    ],
  ];
  for (const [name, table, ...columns] of indexes) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
};
