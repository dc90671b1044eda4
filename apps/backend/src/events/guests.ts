import {
  isUpcoming,
  type CheckedInput,
  type RouteAnswer,
  type Rsvp,
  type RsvpAnswer,
} from "@bandstand/protocol";
import { unique } from "../collections";
import { PAGE_SIZE, toPage } from "../community/pages";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { friendIdsOf } from "../friends/queries";
import { loadPeople } from "../members/people";
import { toUser } from "../realtime/topics";
import { toInstant } from "../services/clock";
import { accessEvent } from "./access";
import { guestIdsOf, guestsOf, scheduleOf } from "./queries";
import { reviseEvent } from "./revise";
import type { EventRow } from "./tables";

export async function storeAnswer(
  tx: Tx,
  eventId: string,
  userId: string,
  answer: RsvpAnswer,
): Promise<Rsvp> {
  const given = { answer, answeredAt: tx.now };
  await tx.db
    .insertInto("eventGuests")
    .values({ eventId, userId, ...given })
    .onConflict((conflict) =>
      conflict.columns(["eventId", "userId"]).doUpdateSet(given),
    )
    .execute();
  const rsvp = { eventId, userId, answer, answeredAt: toInstant(tx.now) };
  tx.announce(toUser(userId), { type: "rsvp.update", rsvp });
  return rsvp;
}

/** So that an event is not marked as changed for the one who changed it. */
export async function renewAnswer(
  tx: Tx,
  eventId: string,
  userId: string,
): Promise<void> {
  const guest = await guestsOf(tx, eventId)
    .select("answer")
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (guest?.answer) await storeAnswer(tx, eventId, userId, guest.answer);
}

export async function answerEvent(
  tx: Tx,
  userId: string,
  { eventId, answer }: CheckedInput<"answerEvent">,
): Promise<Rsvp> {
  const { row } = await accessEvent(tx, userId, eventId);
  if (row.cancelledAt !== null) refuse("event_cancelled");
  if (!isUpcoming(scheduleOf(row), tx.now)) refuse("event_over");
  const rsvp = await storeAnswer(tx, eventId, userId, answer);
  await reviseEvent(tx, eventId);
  return rsvp;
}

async function removeGuest(
  tx: Tx,
  eventId: string,
  userId: string,
): Promise<void> {
  await tx.db
    .deleteFrom("eventGuests")
    .where((eb) => eb.and({ eventId, userId }))
    .execute();
  tx.announce(toUser(userId), { type: "event.remove", eventId });
}

/** Makes these the invited friends, and gives those of them who are new. */
export async function setInvitees(
  tx: Tx,
  { id: eventId, creatorId }: Pick<EventRow, "id" | "creatorId">,
  inviteeIds: string[],
): Promise<string[]> {
  const before = await guestIdsOf(tx, eventId);
  const added = unique(inviteeIds).filter((id) => !before.includes(id));
  const friendIds = await friendIdsOf(tx, creatorId);
  for (const userId of added) {
    if (!friendIds.includes(userId)) refuse("invitee_not_friend", "inviteeIds");
    await tx.db.insertInto("eventGuests").values({ eventId, userId }).execute();
  }
  for (const userId of before) {
    if (userId !== creatorId && !inviteeIds.includes(userId))
      await removeGuest(tx, eventId, userId);
  }
  return added;
}

/** Takes someone off the events that match, with any answers that they gave. */
export async function withdrawGuest(
  tx: Tx,
  userId: string,
  matches: (event: Pick<EventRow, "serverId" | "creatorId">) => boolean,
): Promise<void> {
  const events = await tx.db
    .selectFrom("eventGuests")
    .innerJoin("events", "events.id", "eventId")
    .select(["id", "serverId", "creatorId"])
    .where("userId", "=", userId)
    .execute();
  for (const { id } of events.filter(matches)) {
    await removeGuest(tx, id, userId);
    await reviseEvent(tx, id);
  }
}

export async function listRsvps(
  scope: Scope,
  userId: string,
  { eventId, answer, cursor = "" }: CheckedInput<"listRsvps">,
): Promise<RouteAnswer<"listRsvps">> {
  const { row } = await accessEvent(scope, userId, eventId);
  const fetched = await guestsOf(scope, eventId)
    .where("answer", "=", answer)
    .where("userId", ">", cursor)
    .orderBy("userId")
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, nextCursor } = toPage(
    fetched.map((guest) => guest.userId),
    (id) => id,
  );
  return { ...(await loadPeople(scope, rows, row.serverId)), nextCursor };
}
