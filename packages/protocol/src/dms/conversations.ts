import { z } from "zod";
import {
  envelopeOrNull,
  envelopeSchema,
  MAX_GROUP_SIZE,
  smallEnvelopeSchema,
} from "../envelopes";
import { bytes32, deviceKeyId, signature } from "./keys";
import { orElse } from "../errors";
import { LIMITS } from "../limits";
import { noAnswer, noInput, route } from "../route";
import { line, paragraph } from "../text";
import { userSchema } from "../users";
import { id, instant } from "../values";

export const MAX_ROSTER_CHANGES = 1000;
export const MAX_REPORTED_MESSAGES = 20;

/** An empty name goes back to the members' names. */
export const groupName = line(
  { min: 0, max: LIMITS.titleLength.max },
  "title_length",
);
export const reportReason = paragraph(
  { min: 0, max: 1000 },
  "report_reason_length",
);

/** One signed step in the history of who is in a conversation. */
const rosterChangeSchema = z.object({
  conversationId: id,
  /** The hash of the change before. */
  previous: bytes32.nullable(),
  /** A conversation starts with `pair` or `group`. Leaving is removing oneself. */
  action: z.enum(["pair", "group", "add", "remove", "rename"]),
  userIds: z.array(id).max(MAX_GROUP_SIZE, orElse("group_full")),
  /** It governs the messages whose `seq` is higher. */
  afterSeq: z.int().nonnegative(),
  authorId: id,
  authorDeviceId: deviceKeyId,
  keysVersion: z.int().positive(),
  signature,
});
export type RosterChange = z.infer<typeof rosterChangeSchema>;

export const dmSchema = z.object({
  id,
  isGroup: z.boolean(),
  /** A device believes these only as far as the roster bears them out. */
  memberIds: z.array(id),
  roster: z.array(rosterChangeSchema),
  /** The version of each member's key list. */
  keyVersions: z.record(id, z.int()),
  name: envelopeOrNull,
  rev: z.int(),
  /** When it last had a message, or else when it was made. */
  activeAt: instant,
});
export type DmConversation = z.infer<typeof dmSchema>;

const withPeople = { dm: dmSchema, users: z.array(userSchema) };

const changeInput = z.object({
  change: rosterChangeSchema,
  /** The group's name, sealed for its members after the change. */
  name: smallEnvelopeSchema.optional(),
});

export const conversationRoutes = {
  listDms: route({
    method: "GET",
    path: "/dms",
    summary: "The caller's direct conversations",
    input: noInput,
    answer: z.object({ dms: z.array(dmSchema), users: withPeople.users }),
  }),
  getDm: route({
    method: "GET",
    path: "/dms/:conversationId",
    summary: "One direct conversation",
    input: z.object({ conversationId: id }),
    answer: z.object(withPeople),
  }),
  createDm: route({
    method: "POST",
    path: "/dms",
    summary: "Start a group or a pair; a pair that exists is given instead",
    input: changeInput,
    answer: z.object(withPeople),
  }),
  changeGroup: route({
    method: "POST",
    path: "/dms/roster",
    summary: "Add or remove people, leave, or rename a group",
    input: changeInput,
    answer: z.object(withPeople),
  }),
  reportDm: route({
    method: "POST",
    path: "/dms/reports",
    summary: "Reveal chosen messages to the operator, and nothing else",
    input: z.object({
      reason: reportReason,
      messages: z
        .array(z.object({ envelope: envelopeSchema, key: bytes32 }))
        .min(1)
        .max(MAX_REPORTED_MESSAGES),
    }),
    answer: noAnswer,
  }),
};

/** Each is refused with `keys_stale` unless it is sealed for today's roster and devices. */
export const dmCommands = [
  z.object({
    type: z.literal("dm.send"),
    id,
    envelope: envelopeSchema,
    attachmentIds: z.array(id).max(LIMITS.attachmentsPerMessage).default([]),
  }),
  z.object({ type: z.literal("dm.edit"), id, envelope: envelopeSchema }),
  /** Replaces the sender's reactions to a message, or their vote in it. */
  z.object({
    type: z.literal("dm.respond"),
    messageId: id,
    envelope: smallEnvelopeSchema,
  }),
] as const;

export const conversationEvents = [
  z.object({ type: z.literal("dm.update"), ...withPeople }),
  /** The receiver left, or was removed. */
  z.object({ type: z.literal("dm.remove"), conversationId: id }),
] as const;
