import { capacityOf, type CheckedCommand } from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import type { App } from "../app";
import { refuse } from "../failures";
import type { Peer } from "../realtime/Peer";
import { toInstant } from "../services/clock";
import { findUnended, noteOutcome, startCall } from "./history";
import { pathFor, showsAddressToStrangers, type RoomAccess } from "./rights";
import {
  seatOf,
  setMedia,
  stopRinging,
  unseat,
  type Room,
  type Seat,
} from "./room";

export interface Arrival extends CheckedCommand<"call.join"> {
  peer: Peer;
  access: RoomAccess;
}

export async function openRoom(
  app: App,
  { peer, access: { venue }, roomId, callId }: Arrival,
): Promise<Room> {
  const fresh = { id: newId(), roomId, starterId: peer.userId };
  if (venue) {
    const call = {
      ...fresh,
      serverId: venue.id,
      startedAt: toInstant(app.now),
      path: pathFor(app.settings, venue),
      ringingIds: [],
    };
    return { call, seats: [], parted: [] };
  }

  if (!callId) await app.write((tx) => startCall(tx, fresh));
  const call =
    (await findUnended(app, roomId, callId ?? fresh.id)) ??
    refuse("call_ended");
  const togetherAt = call.answeredAt ? app.now : undefined;
  return { call, seats: [], parted: [], togetherAt };
}

function checkWelcome(room: Room, arrival: Arrival, held?: Seat): void {
  const { call, seats } = room;
  const { callId = call.id, formerSeatId, allowsDirect, access } = arrival;
  if (!call.serverId && callId !== call.id) refuse("call_ended");
  // A device that comes back by itself never takes over from another that the user chose.
  if (held && formerSeatId && held.deviceId !== arrival.peer.deviceId)
    refuse("call_moved");
  if (!held && seats.length >= capacityOf(call.path)) refuse("room_full");
  if (showsAddressToStrangers(room, access) && !allowsDirect)
    refuse("direct_unconfirmed");
}

/** Gives the user's one seat in the room to this socket. */
export async function takeSeat(
  app: App,
  room: Room,
  arrival: Arrival,
): Promise<Seat> {
  const { call } = room;
  const { peer, access, media, allowsDirect, formerSeatId } = arrival;
  const { userId, deviceId } = peer;
  const held = seatOf(room, userId);
  checkWelcome(room, arrival, held);

  // A mesh's connections outlive a socket. Those to Janus do not.
  const kept = call.path !== "janus" && held?.seatId === formerSeatId && held;
  if (held && !kept) unseat(room, held, "moved");
  const seat: Seat = {
    ...media,
    ...access.rights,
    userId,
    seatId: kept ? kept.seatId : newId(),
    away: false,
    publishing: false,
    peerId: peer.id,
    deviceId,
    heardAt: app.now,
    allowsDirect,
  };
  setMedia(seat, media);
  if (kept) Object.assign(kept, seat);
  else room.seats.push(seat);

  if (!call.serverId && !held) {
    stopRinging(room, userId);
    if (room.seats.length > 1) call.answeredAt ??= toInstant(app.now);
    await app.write((tx) => noteOutcome(tx, call, userId, "joined"));
  }
  return seat;
}
