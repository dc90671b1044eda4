import { z } from "zod";
import { descriptionSchema } from "../calls/webrtc";
import { orElse } from "../errors";
import { noAnswer, noInput, route } from "../route";
import { line } from "../text";
import { id, instant } from "../values";
import { ingestForm } from "./ingest";
import { linkedAccountSchema } from "./linked";

export const STREAM_LIMITS = {
  /** YouTube's limit, which is the lowest. */
  titleLength: 100,
  destinations: 5,
  /** For the first picture to reach the host. */
  connectMs: 30_000,
  /** A shorter outage heals by itself. */
  outageMs: 15_000,
} as const;

const streamPlatform = z.enum(["twitch", "youtube", "rtmp"]);
export type StreamPlatform = z.infer<typeof streamPlatform>;

/** Tells the accounts that can be streamed to from those of work tools. */
export function isForStreaming<Account extends { provider: string }>(
  account: Account,
): account is Account & { provider: StreamPlatform } {
  return streamPlatform.safeParse(account.provider).success;
}

const orientation = z.enum(["portrait", "landscape"]);
export type Orientation = z.infer<typeof orientation>;

export const STREAM_SIZES = {
  landscape: { width: 1280, height: 720 },
  portrait: { width: 720, height: 1280 },
} as const;

export const streamSetupSchema = z.object({
  accountIds: z
    .array(id)
    .min(1, orElse("destination_count"))
    .max(STREAM_LIMITS.destinations, orElse("destination_count")),
  title: line(
    { min: 1, max: STREAM_LIMITS.titleLength },
    "stream_title_length",
  ),
  overlay: z.boolean().default(true),
  overlayChat: z.boolean().default(false),
  orientation: orientation.default("landscape"),
  /** A text channel that gets the stream's card. */
  announceIn: id.nullable().default(null),
  /** What viewers read while the cover is up, in the streamer's language. */
  coverText: line({ min: 1, max: 60 }, "invalid_request").default(
    "Be right back",
  ),
});
export type StreamSetup = z.output<typeof streamSetupSchema>;

const streamState = z.enum(["idle", "connecting", "live", "ended", "error"]);
/** An error code. Nothing that a platform says is passed on, since it may repeat the key. */
const problem = z.string().nullable();
/** Null where no platform reports it. */
const viewers = z.int().nullable();

const destinationSchema = z.object({
  accountId: id,
  platform: streamPlatform,
  name: z.string(),
  health: z.enum(["off", "connecting", "good", "slow", "retrying", "failed"]),
  problem,
  /** Why its chat has stopped, while the video goes on. */
  chatProblem: problem,
  kbps: z.int(),
  viewers,
  watchUrl: z.string().nullable(),
});
export type StreamDestination = z.infer<typeof destinationSchema>;

const shownToAll = z.object({
  id,
  userId: id,
  title: z.string(),
  state: streamState,
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  viewers,
});

/** A stream as its streamer sees it. Someone with none is `idle`. */
const liveStreamSchema = shownToAll.extend({
  problem,
  orientation,
  destinations: z.array(destinationSchema),
  /** Under its card, once that has been posted. */
  threadId: id.nullable(),
  /** Why the card could not be posted. */
  announceProblem: problem,
});
export type LiveStream = z.infer<typeof liveStreamSchema>;

/** A stream as friends and channels see it. */
export const streamCardSchema = shownToAll.extend({
  links: z.array(z.object({ platform: streamPlatform, url: z.string() })),
});
export type StreamCard = z.infer<typeof streamCardSchema>;

/** The part of `ready` about streams. It is absent while nobody on the host is streaming. */
export const streamsSnapshotSchema = z.object({
  own: liveStreamSchema.optional(),
  friends: z.array(streamCardSchema),
});

const chatLineSchema = z.object({
  id: z.string(),
  platform: streamPlatform,
  authorId: z.string(),
  author: z.string(),
  text: z.string(),
});
export type StreamChatLine = z.infer<typeof chatLineSchema>;

export const streamRoutes = {
  saveIngest: route({
    method: "POST",
    path: "/linked-accounts/ingests",
    summary: "Link an RTMP or RTMPS address and its key, or replace one",
    input: ingestForm.safeExtend({ accountId: id.optional() }),
    answer: linkedAccountSchema,
  }),
  getStreamSupport: route({
    method: "GET",
    path: "/streams/support",
    summary: "Whether the host has what streaming needs",
    input: noInput,
    answer: z.object({ hasFfmpeg: z.boolean() }),
  }),
  startStream: route({
    method: "POST",
    path: "/streams",
    summary: "Start the caller's one stream, which then awaits `stream.offer`",
    input: streamSetupSchema,
    answer: liveStreamSchema,
  }),
  stopStream: route({
    method: "DELETE",
    path: "/streams/:streamId",
    summary: "End the caller's stream, from any of their devices",
    input: z.object({ streamId: id }),
    answer: noAnswer,
  }),
};

const handshake = { offerId: id, sdp: descriptionSchema.shape.sdp };

export const streamCommands = [
  /** Each offer replaces the connection before it. It needs no candidates. */
  z.object({ type: z.literal("stream.offer"), ...handshake }),
  z.object({ type: z.literal("stream.cover"), isUp: z.boolean() }),
  /** Leaves `error`, sending from this device; or else retries the destinations that failed. */
  z.object({ type: z.literal("stream.reconnect") }),
] as const;

export const streamEvents = [
  z.object({ type: z.literal("stream.update"), stream: liveStreamSchema }),
  z.object({ type: z.literal("stream.answer"), ...handshake }),
  /** The very picture that is laid over the video, as a PNG in base64. */
  z.object({ type: z.literal("stream.overlay"), png: z.string() }),
  z.object({
    type: z.literal("stream.chat"),
    /** Some may have been sent before. */
    lines: z.array(chatLineSchema),
    /** The ids of lines, or of authors, that a moderator has removed. */
    removed: z.array(z.string()),
  }),
  /** `stream` is null once they are no longer live. */
  z.object({
    type: z.literal("friend.live"),
    userId: id,
    stream: streamCardSchema.nullable(),
  }),
] as const;

/** Adds the lines that are new, takes out the removed, and keeps the latest. */
export function mergeChat<Line extends { id: string; authorId: string }>(
  held: readonly Line[],
  { lines, removed }: { lines: readonly Line[]; removed: readonly string[] },
  keep: number,
): Line[] {
  const byId = new Map([...held, ...lines].map((one) => [one.id, one]));
  return [...byId.values()]
    .filter(
      (one) => !removed.includes(one.id) && !removed.includes(one.authorId),
    )
    .slice(-keep);
}
