import {
  PLANNING_LIMITS,
  RSVP_ANSWERS,
  type CheckedInput,
  type PlannedEvent,
} from "@bandstand/protocol";
import { occurrencesOf, type Schedule } from "@bandstand/protocol/schedule";
import { v7 as newId } from "uuid";
import { accessServer } from "../access";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toInstant } from "../services/clock";
import { accessEventToChange } from "./access";
import { renewAnswer, setInvitees, storeAnswer } from "./guests";
import { planReminder, tell } from "./news";
import {
  describeEvent,
  describeEvents,
  findEventRow,
  guestIdsOf,
  scheduleOf,
  upcomingEvents,
} from "./queries";
import { audienceOf, reviseEvent } from "./revise";
import { toColumns, type EventColumns } from "./rules";

/** A mended description is not worth a notification. */
const WORTH_TELLING: (keyof EventColumns)[] = [
  "title",
  "startsAt",
  "endsAt",
  "repeat",
  "location",
  "voiceChannelId",
];

function takesPlaceAt(schedule: Schedule, startsAt: string): boolean {
  const at = Date.parse(startsAt);
  return occurrencesOf({ ...schedule, skipped: [] }, at, at + 1).some(
    ({ start }) => start === at,
  );
}

async function refuseIfTooMany(
  tx: Tx,
  creatorId: string,
  serverId: string | null,
): Promise<void> {
  const upcoming = await upcomingEvents(tx)
    .select("id")
    .where((eb) =>
      serverId
        ? eb("serverId", "=", serverId)
        : eb("serverId", "is", null).and("creatorId", "=", creatorId),
    )
    .execute();
  if (upcoming.length > PLANNING_LIMITS.upcomingEvents) refuse("event_limit");
}

export async function createEvent(
  tx: Tx,
  creatorId: string,
  { id = newId(), serverId, ...fields }: CheckedInput<"createEvent">,
): Promise<PlannedEvent> {
  const inServer = serverId
    ? await accessServer(tx, creatorId, serverId, "send")
    : undefined;
  const made = await findEventRow(tx, id);
  if (made) {
    if (made.creatorId !== creatorId || made.serverId !== serverId)
      refuse("event_id_taken");
    return describeEvent(tx, made);
  }

  await tx.db
    .insertInto("events")
    .values({
      ...toColumns(tx, inServer, fields),
      id,
      serverId,
      creatorId,
      rev: 0,
      skipped: "[]",
    })
    .execute();
  await refuseIfTooMany(tx, creatorId, serverId);
  await storeAnswer(tx, id, creatorId, "going");
  const invited = serverId
    ? []
    : await setInvitees(tx, { id, creatorId }, fields.inviteeIds);
  const event = await reviseEvent(tx, id);
  tell(tx, invited, event, { wording: "eventInvited", actorId: creatorId });
  await planReminder(tx, event);
  return event;
}

export async function editEvent(
  tx: Tx,
  userId: string,
  { eventId, ...changes }: CheckedInput<"editEvent">,
): Promise<PlannedEvent> {
  const { row, inServer } = await accessEventToChange(tx, userId, eventId);
  const before = await describeEvent(tx, row);
  const fields = { ...before, ...changes };
  const columns = toColumns(tx, inServer, fields, row);
  const isNews = WORTH_TELLING.some((name) => columns[name] !== row[name]);
  const schedule = scheduleOf({ ...row, ...columns });
  const skipped = before.skipped.filter(
    (start) => schedule.repeat && takesPlaceAt(schedule, start),
  );

  if (isNews) await renewAnswer(tx, eventId, userId);
  const invited = inServer ? [] : await setInvitees(tx, row, fields.inviteeIds);
  const event = await reviseEvent(tx, eventId, {
    ...columns,
    skipped: JSON.stringify(skipped),
    changedAt: isNews ? tx.now : row.changedAt,
  });
  await refuseIfTooMany(tx, row.creatorId, row.serverId);
  tell(tx, invited, event, { wording: "eventInvited", actorId: userId });
  if (isNews) {
    const answered = await guestIdsOf(tx, eventId, RSVP_ANSWERS);
    tell(tx, answered, event, { wording: "eventChanged", actorId: userId });
  }
  await planReminder(tx, event);
  return event;
}

export async function cancelEvent(
  tx: Tx,
  userId: string,
  { eventId, startsAt }: CheckedInput<"cancelEvent">,
): Promise<PlannedEvent> {
  const { row } = await accessEventToChange(tx, userId, eventId);
  const schedule = scheduleOf(row);
  const date = startsAt && toInstant(Date.parse(startsAt));
  if (date) {
    if (schedule.skipped.includes(date)) return describeEvent(tx, row);
    if (!row.repeat || !takesPlaceAt(schedule, date))
      refuse("event_date_unknown", "startsAt");
    if (schedule.skipped.length >= PLANNING_LIMITS.skippedDates)
      refuse("event_skip_limit");
  }

  const event = await reviseEvent(
    tx,
    eventId,
    date
      ? { skipped: JSON.stringify([...schedule.skipped, date].sort()) }
      : { cancelledAt: tx.now },
  );
  tell(tx, await guestIdsOf(tx, eventId, RSVP_ANSWERS), event, {
    wording: "eventCancelled",
    actorId: userId,
    startsAt: date ? Date.parse(date) : undefined,
  });
  await planReminder(tx, event);
  return event;
}

/** Their rows go with the user's. This tells those who have them on screen. */
export async function announceEventsGone(
  tx: Tx,
  creatorId: string,
): Promise<void> {
  const rows = await tx.db
    .selectFrom("events")
    .selectAll()
    .where("creatorId", "=", creatorId)
    .execute();
  for (const event of await describeEvents(tx, rows)) {
    tx.announce(audienceOf(event), { type: "event.remove", eventId: event.id });
  }
}
