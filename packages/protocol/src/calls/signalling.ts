import { z } from "zod";
import { id } from "../values";
import { CALL_LIMITS, inRoom } from "./calls";
import { candidateSchema, descriptionSchema, type Description } from "./webrtc";

/** Every connection that sends has one line for each, in this order, so a track's `mid` is its label. */
export const SOURCES = [
  "microphone",
  "camera",
  "screen",
  "screenAudio",
] as const;
export type Source = (typeof SOURCES)[number];

export const midOf = (source: Source): string =>
  String(SOURCES.indexOf(source));

export const sourceAt = (mid: string | null | undefined): Source | undefined =>
  SOURCES.find((source) => midOf(source) === mid);

export const isPicture = (source: Source): boolean =>
  source === "camera" || source === "screen";

export const trackKindOf = (source: Source): "video" | "audio" =>
  isPicture(source) ? "video" : "audio";

/** Any other line would carry media that no mark or permission governs. */
export function hasUsualLines({ sdp }: Description): boolean {
  const usual = SOURCES.map(
    (each) => `m=${trackKindOf(each)},a=mid:${midOf(each)}`,
  );
  return sdp.match(/^(?:m=|a=mid:)\S*/gm)?.join() === usual.join();
}

/** Counts the connections that two seats have tried, so that a late signal cannot reach a newer one. */
const attempt = z.int().nonnegative();

const signalSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("description"),
    attempt,
    description: descriptionSchema,
    /** In a direct conversation, the sender's device signs the description, DTLS fingerprint and all. */
    proof: z
      .object({ deviceId: z.string().max(64), signature: z.string().max(128) })
      .optional(),
  }),
  z.object({
    kind: z.literal("candidate"),
    attempt,
    candidate: candidateSchema,
  }),
  /** Asks the side that makes offers for a new one. */
  z.object({ kind: z.literal("redial"), attempt }),
]);
export type Signal = z.infer<typeof signalSchema>;

const feedSchema = z.object({ seatId: id, source: z.enum(SOURCES) });
/** One track of one participant. */
export type Feed = z.infer<typeof feedSchema>;

export const feedKey = ({ seatId, source }: Feed): string =>
  `${seatId}/${source}`;

export const signallingCommands = [
  /** To another seat of a mesh. */
  inRoom.extend({
    type: z.literal("call.signal"),
    to: id,
    signal: signalSchema,
  }),

  // To Janus, by way of the backend.
  inRoom.extend({
    type: z.literal("call.publish"),
    offer: descriptionSchema.refine(hasUsualLines),
  }),
  inRoom.extend({
    type: z.literal("call.subscribe"),
    /** All that is wanted, not only what is new. */
    feeds: z
      .array(feedSchema)
      .max(
        CALL_LIMITS.peopleThroughJanus + 2 * CALL_LIMITS.picturesThroughJanus,
      ),
  }),
  inRoom.extend({ type: z.literal("call.receive"), answer: descriptionSchema }),
] as const;

export const signallingEvents = [
  z.object({
    type: z.literal("call.signal"),
    seatId: id,
    from: id,
    signal: signalSchema,
  }),
  z.object({
    type: z.literal("call.published"),
    seatId: id,
    answer: descriptionSchema,
  }),
  /** Janus offers what was subscribed to. It is answered with `call.receive`. */
  z.object({
    type: z.literal("call.feeds"),
    seatId: id,
    offer: descriptionSchema,
    feeds: z.array(feedSchema.extend({ mid: z.string() })),
  }),
] as const;
