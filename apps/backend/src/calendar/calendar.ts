import {
  checkPeriod,
  MS_PER_DAY,
  PLANNING_LIMITS,
  type Calendar,
  type CalendarEntry,
  type CheckedInput,
} from "@bandstand/protocol";
import { toFlag, type Tables } from "../db/database";
import type { Scope, Tx } from "../db/Tx";
import { describeEvents } from "../events/queries";
import { refuse } from "../failures";
import { toUser } from "../realtime/topics";
import { toInstant } from "../services/clock";

function toEntry(row: Tables["calendarEntries"]): CalendarEntry {
  return {
    ...row,
    startsAt: toInstant(row.startsAt),
    endsAt: toInstant(row.endsAt),
    allDay: row.allDay === 1,
  };
}

function entriesOf({ db }: Scope, userId: string) {
  return db.selectFrom("calendarEntries").where("userId", "=", userId);
}

export async function loadCalendar(
  scope: Scope,
  userId: string,
): Promise<Calendar> {
  const entries = await entriesOf(scope, userId).selectAll().execute();
  const rows = await scope.db
    .selectFrom("eventGuests")
    .innerJoin("events", "events.id", "eventId")
    .selectAll("events")
    .select(["answer", "answeredAt"])
    .where("userId", "=", userId)
    .orderBy((eb) => eb("repeat", "is", null).or("cancelledAt", "is not", null))
    .orderBy("endsAt", "desc")
    .limit(PLANNING_LIMITS.calendarEvents)
    .execute();
  return {
    entries: entries.map(toEntry),
    events: await describeEvents(
      scope,
      rows.map(({ answer, answeredAt, ...event }) => event),
    ),
    rsvps: rows.flatMap(({ id: eventId, answer, answeredAt }) =>
      answer && answeredAt !== null
        ? { eventId, userId, answer, answeredAt: toInstant(answeredAt) }
        : [],
    ),
  };
}

export async function saveEntry(
  tx: Tx,
  userId: string,
  input: CheckedInput<"saveCalendarEntry">,
): Promise<CalendarEntry> {
  checkPeriod(input);
  const { entryId: id, title, allDay } = input;
  const step = allDay ? MS_PER_DAY : 1;
  const fields = {
    title,
    allDay: toFlag(allDay),
    startsAt: Math.floor(Date.parse(input.startsAt) / step) * step,
    endsAt: Math.ceil(Date.parse(input.endsAt) / step) * step,
  };
  await tx.db
    .insertInto("calendarEntries")
    .values({ userId, id, ...fields })
    .onConflict((conflict) =>
      conflict.columns(["userId", "id"]).doUpdateSet(fields),
    )
    .execute();
  const { count } = await entriesOf(tx, userId)
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  if (count > PLANNING_LIMITS.entries) refuse("entry_limit");

  const entry = toEntry({ userId, id, ...fields });
  tx.announce(toUser(userId), { type: "entry.update", entry });
  return entry;
}

export async function deleteEntry(
  tx: Tx,
  userId: string,
  { entryId }: CheckedInput<"deleteCalendarEntry">,
): Promise<void> {
  await tx.db
    .deleteFrom("calendarEntries")
    .where((eb) => eb.and({ userId, id: entryId }))
    .execute();
  tx.announce(toUser(userId), { type: "entry.remove", entryId });
}
