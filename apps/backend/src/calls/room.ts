import {
  CALL_LIMITS,
  type Call,
  type CallInfo,
  type CallMedia,
  type Participant,
  type Parting,
} from "@bandstand/protocol";

/** With the round that notices, a silent seat is gone within half a minute. */
const SEAT_LIFE_MS = 20_000;

export interface Seat extends Participant {
  peerId: string;
  deviceId: string;
  heardAt: number;
  allowsDirect: boolean;
}

/** A call as the nodes of a host share it. */
export interface Room {
  call: CallInfo;
  seats: Seat[];
  /** When a direct call last had two people in it. */
  togetherAt?: number;
  /** Those whom the change in hand has taken out, and who have yet to be told. */
  parted: { seat: Seat; reason: Parting }[];
}

export function describeSeat(seat: Seat): Participant {
  const { peerId, deviceId, heardAt, allowsDirect, ...participant } = seat;
  return participant;
}

export function describeCall({ call, seats }: Room): Call {
  return { ...call, participants: seats.map(describeSeat) };
}

export function seatOf({ seats }: Room, userId: string): Seat | undefined {
  return seats.find((seat) => seat.userId === userId);
}

/** Nothing is marked as on without the right to it, and receivers play only what is marked. */
export function setMedia(seat: Seat, media: CallMedia): void {
  seat.audio = media.audio && seat.maySpeak;
  seat.video = media.video && seat.mayStream;
  seat.screen = media.screen && seat.mayStream;
  seat.deafened = media.deafened;
}

export function unseat(room: Room, seat: Seat, reason: Parting): void {
  room.seats = room.seats.filter((other) => other !== seat);
  room.parted.push({ seat, reason });
}

export function unseatAll(room: Room, reason: Parting): void {
  for (const seat of room.seats) unseat(room, seat, reason);
}

export function stopRinging({ call }: Room, userId: string): void {
  call.ringingIds = call.ringingIds.filter((id) => id !== userId);
}

/** Applies what follows from the time, and from who is left. */
export function settle(room: Room, now: number): void {
  const { call } = room;
  for (const seat of room.seats) {
    if (now - seat.heardAt >= SEAT_LIFE_MS) unseat(room, seat, "lost");
  }
  if (call.serverId) return;

  if (now - Date.parse(call.startedAt) >= CALL_LIMITS.ringMs)
    call.ringingIds = [];
  if (room.seats.length > 1) room.togetherAt = now;
  if (call.ringingIds.length > 0) return;
  if (room.togetherAt === undefined) unseatAll(room, "unanswered");
  else if (now - room.togetherAt >= CALL_LIMITS.reconnectMs)
    unseatAll(room, "ended");
}
