import { z } from "zod";
import { messageSchema } from "../messages";
import { noAnswer, noInput, route } from "../route";
import { id } from "../values";

export const PUSH_KINDS = [
  "mention",
  "dm",
  "call",
  "friendRequest",
  "live",
  "event",
] as const;
export type PushKind = (typeof PUSH_KINDS)[number];

export const placeSchema = messageSchema.pick({
  conversationId: true,
  serverId: true,
  channelId: true,
});

const pushSchema = z.object({
  /** The same on every way by which it reaches a device. */
  id,
  kind: z.enum(PUSH_KINDS),
  /** A newer push on the same topic takes the place of an older one. */
  topic: z.string(),
  /** In the reader's language. */
  title: z.string(),
  body: z.string(),
  place: placeSchema.extend({ messageId: id.optional() }).optional(),
  eventId: id.optional(),
});
export type Push = z.infer<typeof pushSchema>;

/** A push, tagged with the device's own name for the account that it is for. */
export const taggedPushSchema = pushSchema.extend({ accountId: id });
export type TaggedPush = z.infer<typeof taggedPushSchema>;

/** One for each kind, and one for quoting the message in a mention. */
export const PUSH_SWITCHES = [...PUSH_KINDS, "preview"] as const;
export type PushSwitch = (typeof PUSH_SWITCHES)[number];
const switchesSchema = z.record(z.enum(PUSH_SWITCHES), z.boolean());

/** A browser's Web Push subscription. */
const relayAddressSchema = z.object({
  endpoint: z.url({ protocol: /^https?$/ }).max(2000),
  keys: z.object({
    p256dh: z.base64url().length(87),
    auth: z.base64url().length(22),
  }),
});
export type RelayAddress = z.infer<typeof relayAddressSchema>;

export const pushRoutes = {
  getPushSettings: route({
    method: "GET",
    path: "/me/push",
    summary: "What notifies the caller",
    input: noInput,
    answer: z.object({
      switches: switchesSchema,
      /** The host's VAPID key, if its operator has turned Web Push on. */
      relayKey: z.string().nullable(),
    }),
  }),
  setPushSwitch: route({
    method: "PUT",
    path: "/me/push/switches/:name",
    summary:
      "Turn a kind of notification on or off, for all the caller's devices",
    input: z.object({ name: z.enum(PUSH_SWITCHES), on: z.boolean() }),
    answer: noAnswer,
  }),
  subscribeToPush: route({
    method: "PUT",
    path: "/me/push/subscription",
    summary: "Send this session's notifications by Web Push too, until it ends",
    input: relayAddressSchema.extend({ accountId: id }),
    answer: noAnswer,
  }),
};

export const pushEvents = [
  z.object({ type: z.literal("push"), push: pushSchema }),
] as const;
