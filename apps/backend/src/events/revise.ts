import type { PlannedEvent } from "@bandstand/protocol";
import { toServer } from "../access/topics";
import type { Tx } from "../db/Tx";
import { toUser, type Audience } from "../realtime/topics";
import { describeEvent } from "./queries";
import type { EventRow } from "./tables";

export function audienceOf({
  serverId,
  creatorId,
  inviteeIds,
}: PlannedEvent): Audience {
  return serverId ? toServer(serverId) : [creatorId, ...inviteeIds].map(toUser);
}

/** Stores any changes, and announces the event as it now is. */
export async function reviseEvent(
  tx: Tx,
  eventId: string,
  changes: Partial<EventRow> = {},
): Promise<PlannedEvent> {
  const row = await tx.db
    .updateTable("events")
    .set((eb) => ({ ...changes, rev: eb("rev", "+", 1) }))
    .where("id", "=", eventId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const event = await describeEvent(tx, row);
  tx.announce(audienceOf(event), { type: "event.update", event });
  return event;
}
