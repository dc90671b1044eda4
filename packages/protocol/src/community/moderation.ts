import { z } from "zod";
import { orElse } from "../errors";
import { peopleSchema } from "../members";
import { messageSchema, oneMessage } from "../messages";
import { noAnswer, route } from "../route";
import { inServer } from "../servers";
import { line, paragraph } from "../text";
import { id, instant } from "../values";
import { COMMUNITY_LIMITS } from "./limits";
import { oneMember } from "./roles";

const reason = paragraph(COMMUNITY_LIMITS.reasonLength, "reason_length");

const kickForm = z.object({ reason: reason.default("") });

const banForm = kickForm.extend({
  /** Also deletes what they sent in this many seconds before the ban. */
  removeSec: z.int().min(0).max(COMMUNITY_LIMITS.banRemovalSec).default(0),
});

export const timeoutForm = kickForm.extend({
  /** Zero ends a timeout. */
  seconds: z.int().min(0).max(COMMUNITY_LIMITS.timeoutSec),
});

export const blockedWordList = z
  .array(line(COMMUNITY_LIMITS.blockedWordLength, "blocked_word_length"))
  .max(COMMUNITY_LIMITS.blockedWords, orElse("blocked_word_limit"));

export const REPORT_KINDS = ["spam", "harassment", "unsafe", "other"] as const;

export const reportForm = z.object({
  kind: z.enum(REPORT_KINDS),
  note: reason.default(""),
});

const banSchema = z.object({
  userId: id,
  reason: z.string(),
  createdAt: instant,
});
export type Ban = z.infer<typeof banSchema>;

/** One reported message in the moderators' queue. */
const reportSchema = z.object({
  message: messageSchema,
  count: z.int(),
  /** The first few. */
  complaints: z.array(
    z.object({
      reporterId: id,
      kind: reportForm.shape.kind,
      note: z.string(),
      /** What it said when reported, if it has been edited since. */
      earlierBody: z.string().optional(),
    }),
  ),
});
export type MessageReport = z.infer<typeof reportSchema>;

export const pageOfServer = inServer.extend({
  cursor: z.string().max(200).optional(),
});
export const pageWithPeople = peopleSchema.extend({
  nextCursor: z.string().nullable(),
});

export const moderationRoutes = {
  kickMember: route({
    method: "POST",
    path: "/servers/:serverId/members/:userId/kick",
    summary: "Remove a member, who may join again",
    input: oneMember.extend(kickForm.shape),
    answer: noAnswer,
  }),
  timeOutMember: route({
    method: "PUT",
    path: "/servers/:serverId/members/:userId/timeout",
    summary: "Stop a member from posting for a while",
    input: oneMember.extend(timeoutForm.shape),
    answer: noAnswer,
  }),
  banMember: route({
    method: "PUT",
    path: "/servers/:serverId/bans/:userId",
    summary: "Keep someone out, whether or not they have already left",
    input: oneMember.extend(banForm.shape),
    answer: noAnswer,
  }),
  unbanMember: route({
    method: "DELETE",
    path: "/servers/:serverId/bans/:userId",
    summary: "Let someone join again",
    input: oneMember,
    answer: noAnswer,
  }),
  listBans: route({
    method: "GET",
    path: "/servers/:serverId/bans",
    summary: "Who is banned, newest first",
    input: pageOfServer.extend({
      /** The start of a username. */
      q: z.string().max(100).optional(),
    }),
    answer: pageWithPeople.extend({ bans: z.array(banSchema) }),
  }),
  setJoinsPaused: route({
    method: "PUT",
    path: "/servers/:serverId/joins",
    summary: "Stop or resume taking new members",
    input: inServer.extend({ paused: z.boolean() }),
    answer: noAnswer,
  }),
  listBlockedWords: route({
    method: "GET",
    path: "/servers/:serverId/blocked-words",
    summary: "The words that members cannot post",
    input: inServer,
    answer: z.object({ words: z.array(z.string()) }),
  }),
  setBlockedWords: route({
    method: "PUT",
    path: "/servers/:serverId/blocked-words",
    summary: "Replace the words that members cannot post",
    input: inServer.extend({ words: blockedWordList }),
    answer: noAnswer,
  }),
  reportMessage: route({
    method: "POST",
    path: "/messages/:messageId/reports",
    summary: "Put a server's message in its moderators' queue",
    input: oneMessage.extend(reportForm.shape),
    answer: noAnswer,
  }),
  dismissReports: route({
    method: "DELETE",
    path: "/messages/:messageId/reports",
    summary: "Take a message out of the queue, leaving it in its channel",
    input: oneMessage,
    answer: noAnswer,
  }),
  listReports: route({
    method: "GET",
    path: "/servers/:serverId/reports",
    summary: "Reported messages that the caller can view, oldest first",
    input: pageOfServer,
    answer: pageWithPeople.extend({
      reports: z.array(reportSchema),
      total: z.int(),
    }),
  }),
};

export const moderationEvents = [
  /** To the server's moderators: fetch the queue again. */
  z.object({ type: z.literal("reports.update"), serverId: id }),
] as const;
