import type { PlannedEvent, RsvpAnswer } from "@bandstand/protocol";
import type { Schedule } from "@bandstand/protocol/schedule";
import type { SelectQueryBuilder } from "kysely";
import { groupBy } from "../collections";
import type { Tables } from "../db/database";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { toInstant } from "../services/clock";
import type { EventRow } from "./tables";

const NAMED_AS_GOING = 3;

export function findEventRow(
  { db }: Scope,
  eventId: string,
): Promise<EventRow | undefined> {
  return db
    .selectFrom("events")
    .selectAll()
    .where("id", "=", eventId)
    .executeTakeFirst();
}

export function upcomingEvents({
  db,
  now,
}: Scope): SelectQueryBuilder<Tables, "events", object> {
  return db
    .selectFrom("events")
    .where("cancelledAt", "is", null)
    .where((eb) => eb("repeat", "is not", null).or("endsAt", ">", now));
}

export function guestsOf(
  { db }: Scope,
  eventId: string,
): SelectQueryBuilder<Tables, "eventGuests", { userId: string }> {
  return db
    .selectFrom("eventGuests")
    .select("userId")
    .where("eventId", "=", eventId);
}

/** Every guest, or those who gave one of these answers. */
export async function guestIdsOf(
  scope: Scope,
  eventId: string,
  answers?: readonly RsvpAnswer[],
): Promise<string[]> {
  const all = guestsOf(scope, eventId);
  const rows = await (
    answers ? all.where("answer", "in", answers) : all
  ).execute();
  return rows.map(({ userId }) => userId);
}

export function scheduleOf(
  row: EventRow,
): Schedule & Pick<PlannedEvent, "cancelledAt"> {
  return {
    startsAt: toInstant(row.startsAt),
    endsAt: toInstant(row.endsAt),
    timeZone: row.timeZone,
    repeat: row.repeat,
    skipped: JSON.parse(row.skipped) as string[],
    cancelledAt: toInstant(row.cancelledAt),
  };
}

/** Each guest that an event names, with how many gave the same answer. */
function namedGuests({ db }: Scope, rows: EventRow[]) {
  const ranked = db
    .selectFrom("eventGuests")
    .select(({ fn }) => [
      "eventId",
      "userId",
      "answer",
      fn
        .countAll<number>()
        .over((all) => all.partitionBy(["eventId", "answer"]))
        .as("alike"),
      fn
        .agg<number>("row_number")
        .over((all) =>
          all
            .partitionBy(["eventId", "answer"])
            .orderBy("answeredAt")
            .orderBy("userId"),
        )
        .as("turn"),
    ])
    .where(
      "eventId",
      "in",
      rows.map(({ id }) => id),
    );
  return db
    .selectFrom(ranked.as("guest"))
    .innerJoin("events", "events.id", "guest.eventId")
    .selectAll("guest")
    .where((eb) => eb("turn", "<=", NAMED_AS_GOING).or("serverId", "is", null))
    .orderBy("turn")
    .orderBy("userId")
    .execute();
}

export async function describeEvents(
  scope: Scope,
  rows: EventRow[],
): Promise<PlannedEvent[]> {
  if (rows.length === 0) return [];
  const byEvent = groupBy(
    await namedGuests(scope, rows),
    (guest) => guest.eventId,
  );
  return rows.map((row) => {
    const { remindOf, ...shown } = row;
    const guests = [...(byEvent.get(row.id) ?? [])];
    const who = (answer: RsvpAnswer) =>
      guests.filter((guest) => guest.answer === answer);
    const count = (answer: RsvpAnswer) => who(answer)[0]?.alike ?? 0;
    const invitees = row.serverId
      ? []
      : guests.filter(({ userId }) => userId !== row.creatorId);
    return {
      ...shown,
      ...scheduleOf(row),
      changedAt: toInstant(row.changedAt),
      counts: { going: count("going"), maybe: count("maybe"), no: count("no") },
      goingIds: who("going")
        .slice(0, NAMED_AS_GOING)
        .map(({ userId }) => userId),
      inviteeIds: invitees.map(({ userId }) => userId),
    };
  });
}

export async function describeEvent(
  scope: Scope,
  row: EventRow,
): Promise<PlannedEvent> {
  const [event] = await describeEvents(scope, [row]);
  return event ?? refuse("not_found");
}
