import { allows } from "@bandstand/protocol";
import { accessServer, refuseIfTimedOut, type ServerAccess } from "../access";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { findEventRow, guestsOf } from "./queries";
import type { EventRow } from "./tables";

interface EventAccess {
  row: EventRow;
  /** Absent for an event among friends. */
  inServer?: ServerAccess;
}

/** A server's event is for its members; any other, for those who are invited. */
export async function accessEvent(
  scope: Scope,
  userId: string,
  eventId: string,
): Promise<EventAccess> {
  const row = (await findEventRow(scope, eventId)) ?? refuse("not_found");
  if (row.serverId)
    return { row, inServer: await accessServer(scope, userId, row.serverId) };
  const guest = await guestsOf(scope, eventId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return guest ? { row } : refuse("not_found");
}

/** For its creator, or a manager of its server, until it is cancelled. */
export async function accessEventToChange(
  scope: Scope,
  userId: string,
  eventId: string,
): Promise<EventAccess> {
  const access = await accessEvent(scope, userId, eventId);
  const { row, inServer } = access;
  const manages = inServer && allows(inServer.permissions, "manageChannels");
  if (row.creatorId !== userId && !manages) refuse("forbidden");
  refuseIfTimedOut(scope, inServer?.member);
  if (row.cancelledAt !== null) refuse("event_cancelled");
  return access;
}
