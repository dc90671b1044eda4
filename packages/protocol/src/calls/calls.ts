import { z } from "zod";
import { noAnswer, noInput, route } from "../route";
import { id, instant } from "../values";
import { iceServerSchema } from "./webrtc";

export const CALL_LIMITS = {
  peopleInMesh: 10,
  peopleThroughJanus: 100,
  /** Cameras and screens that one person receives from Janus at once. */
  picturesThroughJanus: 16,
  ringMs: 45_000,
  /** How long a device that was cut off keeps trying, and is waited for. */
  reconnectMs: 60_000,
} as const;

/** How media travels: straight between devices, through the TURN relay, or through Janus. */
const callPathSchema = z.enum(["direct", "relay", "janus"]);
export type CallPath = z.infer<typeof callPathSchema>;

export function capacityOf(path: CallPath): number {
  return CALL_LIMITS[path === "janus" ? "peopleThroughJanus" : "peopleInMesh"];
}

const callMediaSchema = z.object({
  audio: z.boolean(),
  video: z.boolean(),
  screen: z.boolean(),
  deafened: z.boolean(),
});
export type CallMedia = z.infer<typeof callMediaSchema>;

const participantSchema = callMediaSchema.extend({
  userId: id,
  /** Names this stay in the call. With a new one, every connection starts afresh. */
  seatId: id,
  maySpeak: z.boolean(),
  mayStream: z.boolean(),
  /** Muted by a moderator. */
  silenced: z.boolean(),
  /** Their socket has closed, and they may come back. */
  away: z.boolean(),
  /** Janus has their media, so others can ask for it. */
  publishing: z.boolean(),
});
export type Participant = z.infer<typeof participantSchema>;

const callInfoSchema = z.object({
  id,
  /** A voice channel or a direct conversation. */
  roomId: id,
  serverId: id.optional(),
  starterId: id,
  startedAt: instant,
  /** In a direct conversation, when a second person came. */
  answeredAt: instant.optional(),
  path: callPathSchema,
  ringingIds: z.array(id),
});
export type CallInfo = z.infer<typeof callInfoSchema>;

const callSchema = callInfoSchema.extend({
  participants: z.array(participantSchema),
});
export type Call = z.infer<typeof callSchema>;

const pastCallSchema = z.object({
  id,
  starterId: id,
  /** Its row goes below the message with this `seq`. */
  afterSeq: z.int(),
  startedAt: instant,
  answeredAt: instant.nullable(),
  endedAt: instant,
  /** The reader's own part in it. */
  outcome: z.enum(["joined", "declined", "missed"]),
});
export type PastCall = z.infer<typeof pastCallSchema>;

const partingSchema = z.enum([
  "left",
  "ended",
  "unanswered",
  "lost",
  "moved",
  "disconnected",
  "shutOut",
  "wentPublic",
]);
/** Why someone is no longer in a call. */
export type Parting = z.infer<typeof partingSchema>;

export const inRoom = z.object({ roomId: id });

export const roomRoutes = {
  listDirectCalls: route({
    method: "GET",
    path: "/calls",
    summary: "Calls going on in the user's direct conversations",
    input: noInput,
    answer: z.object({
      calls: z.array(callSchema),
      /** Conversations with a missed call that has not been seen. */
      missedIn: z.array(id),
    }),
  }),
  listServerCalls: route({
    method: "GET",
    path: "/servers/:serverId/calls",
    summary: "Who is in a server's voice rooms",
    input: z.object({ serverId: id }),
    answer: z.object({
      calls: z.array(callSchema),
      /** Of a room that opens now. */
      path: callPathSchema,
    }),
  }),
  listPastCalls: route({
    method: "GET",
    path: "/rooms/:roomId/calls",
    summary: "The latest calls of a direct conversation, oldest first",
    input: inRoom,
    answer: z.object({ calls: z.array(pastCallSchema) }),
  }),
  markCallsSeen: route({
    method: "POST",
    path: "/rooms/:roomId/calls/seen",
    summary: "Clear a conversation's missed-call mark",
    input: inRoom,
    answer: noAnswer,
  }),
  setSilenced: route({
    method: "PUT",
    path: "/servers/:serverId/members/:userId/silence",
    summary: "Mute or unmute a member in all of a server's voice rooms",
    input: z.object({ serverId: id, userId: id, silenced: z.boolean() }),
    answer: noAnswer,
  }),
  disconnectParticipant: route({
    method: "DELETE",
    path: "/rooms/:roomId/participants/:userId",
    summary: "Take a member out of a voice room",
    input: inRoom.extend({ userId: id }),
    answer: noAnswer,
  }),
};

export const roomCommands = [
  /** Opens the room's call if there is none, which in a direct conversation rings the others. */
  inRoom.extend({
    type: z.literal("call.join"),
    media: callMediaSchema,
    /** In a direct conversation, joins only this call, and so never starts one. */
    callId: id.optional(),
    /** The seat that this device had before it was cut off. */
    formerSeatId: id.optional(),
    /** The user accepts that strangers may learn their network address. */
    allowsDirect: z.boolean().default(false),
  }),
  inRoom.extend({ type: z.literal("call.media"), media: callMediaSchema }),
  inRoom.extend({ type: z.literal("call.leave") }),
  inRoom.extend({ type: z.literal("call.decline"), callId: id }),
] as const;

const ownSeat = { seatId: id, iceServers: z.array(iceServerSchema) };

export const roomEvents = [
  z.object({
    type: z.literal("call.update"),
    call: callInfoSchema,
    changed: z.array(participantSchema),
    /** Of seats. */
    leftIds: z.array(id),
    /** How many are in it now. A reader who counts otherwise has missed something. */
    size: z.int(),
  }),
  inRoom.extend({ type: z.literal("call.end"), serverId: id.optional() }),
  inRoom.extend({ type: z.literal("call.missed"), seen: z.boolean() }),

  // The rest go only to the socket that holds the seat.
  z.object({ type: z.literal("call.seated"), call: callSchema, ...ownSeat }),
  /** Comes every few seconds. A seat that stops answering with `call.media` is lost. */
  z.object({ type: z.literal("call.roll"), ...ownSeat }),
  z.object({
    type: z.literal("call.unseated"),
    seatId: id,
    reason: partingSchema,
  }),
] as const;
