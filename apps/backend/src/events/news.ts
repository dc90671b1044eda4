import type { PlannedEvent } from "@bandstand/protocol";
import { nextOccurrence, shownOccurrence } from "@bandstand/protocol/schedule";
import type { Tx } from "../db/Tx";
import { cancelJob, scheduleJob, type Jobs } from "../jobs/schedule";
import { notify, type Occasion } from "../push/notify";
import { describeEvent, findEventRow, guestIdsOf } from "./queries";

const MINUTE_MS = 60_000;

declare module "../jobs/schedule" {
  interface Jobs {
    "event.remind": { eventId: string; start: number };
  }
}

/** Without a wording, this is the reminder. */
export function tell(
  tx: Tx,
  userIds: string[],
  event: PlannedEvent,
  { startsAt, ...how }: Pick<Occasion, "wording" | "actorId" | "startsAt">,
): void {
  const occasion: Occasion = {
    ...how,
    kind: "event",
    eventId: event.id,
    values: { title: event.title },
    startsAt: startsAt ?? shownOccurrence(event, tx.now).start,
  };
  tx.afterCommit(() => notify(tx, userIds, occasion));
}

/** Leaves one job, for the first occurrence whose reminder is still to come. */
export async function planReminder(tx: Tx, event: PlannedEvent): Promise<void> {
  const { id: eventId, reminderMinutes, cancelledAt } = event;
  const leadMs = (reminderMinutes ?? 0) * MINUTE_MS;
  const lengthMs = Date.parse(event.endsAt) - Date.parse(event.startsAt);
  const isWanted = reminderMinutes !== null && !cancelledAt;
  const start = isWanted
    ? nextOccurrence(event, tx.now + leadMs + lengthMs)?.start
    : undefined;

  await tx.db
    .updateTable("events")
    .set({ remindOf: start ?? null })
    .where("id", "=", eventId)
    .execute();
  if (start === undefined) await cancelJob(tx, "event.remind", eventId);
  else
    await scheduleJob(
      tx,
      "event.remind",
      { eventId, start },
      { key: eventId, at: start - leadMs },
    );
}

export async function remind(
  tx: Tx,
  { eventId, start }: Jobs["event.remind"],
): Promise<void> {
  const row = await findEventRow(tx, eventId);
  // The event was moved as the job began, or the job is running a second time.
  if (row?.remindOf !== start) return;
  const event = await describeEvent(tx, row);
  const endedWhileDown = start + row.endsAt - row.startsAt <= tx.now;
  if (!endedWhileDown) {
    const expected = await guestIdsOf(tx, eventId, ["going", "maybe"]);
    tell(tx, expected, event, { startsAt: start });
  }
  await planReminder(tx, event);
}
