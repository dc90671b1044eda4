import { z } from "zod";
import { streamsSnapshotSchema } from "./live/streams";
import { orElse } from "./errors";
import { memberSchema } from "./members";
import { statusSchema } from "./presence";
import { refusalSchema } from "./refusal";
import { serverSchema } from "./servers";
import { attentionSchema, unreadSchema } from "./unreads";
import { accountSchema } from "./users";
import { instant } from "./values";

export const API_PREFIX = "/api";
export const SOCKET_PATH = `${API_PREFIX}/socket`;

/** Goes up when an app must change to keep working. Adding fields, routes and events does not count. */
export const PROTOCOL_VERSION = 1;
const OLDEST_PROTOCOL_SERVED = 1;

export const CLOSE_CODES = {
  /** The token is expired or unknown, or its session has ended. */
  unauthorized: 4001,
  /** No `auth` came in time. */
  authTimeout: 4002,
  /** The client fell too far behind, and catches up when it returns. */
  tooSlow: 4003,
} as const;

/** Any command may carry one, and is then answered by `done` or `error` with the same. */
export const ackSchema = z.int().nonnegative();

export const connectionCommands = [
  z.object({
    type: z.literal("auth"),
    token: z.string().max(500),
    protocol: z
      .int()
      .min(OLDEST_PROTOCOL_SERVED, orElse("app_too_old"))
      .optional(),
    /** Given here, so that an invisible user never shows for a moment. */
    status: statusSchema.default("online"),
  }),
  /** Browsers hide WebSocket pings, so a client checks the line with its own. */
  z.object({ type: z.literal("ping") }),
] as const;

export const connectionEvents = [
  /** Always first. Events that follow may repeat what it already holds. */
  z.object({
    type: z.literal("ready"),
    user: accountSchema,
    servers: z.array(serverSchema),
    memberships: z.array(memberSchema),
    /** Only conversations with something unread. */
    unreads: z.array(unreadSchema),
    attention: attentionSchema,
    streams: streamsSnapshotSchema.optional(),
    /** When this changes, what a device has stored may be ahead of the host. */
    lastRestore: z
      .object({ restoredAt: instant, backupAt: instant })
      .optional(),
  }),
  z.object({ type: z.literal("pong") }),
  /** Follows the events that the command caused. */
  z.object({ type: z.literal("done"), ack: ackSchema }),
  refusalSchema.extend({
    type: z.literal("error"),
    /** The id of the message that the command was about. */
    ref: z.string().optional(),
    ack: ackSchema.optional(),
  }),
] as const;
