import { z } from "zod";
import { route } from "../route";
import { permissionSet } from "../servers";
import { id, instant } from "../values";
import { pageOfServer, pageWithPeople } from "./moderation";

const auditAction = z.enum([
  "serverUpdated",
  "serverListed",
  "serverUnlisted",
  "serverTransferred",
  "joinsPaused",
  "joinsResumed",
  "blockedWordsSet",
  "channelCreated",
  "channelRenamed",
  "topicSet",
  "slowModeSet",
  "slowModeEnded",
  "channelMoved",
  "channelDeleted",
  "overrideSet",
  "categoryCreated",
  "categoryRenamed",
  "categoryMoved",
  "categoryDeleted",
  "roleCreated",
  "roleUpdated",
  "roleMoved",
  "roleDeleted",
  "roleGiven",
  "roleTaken",
  "nicknameSet",
  "memberKicked",
  "memberBanned",
  "memberUnbanned",
  "timeoutSet",
  "timeoutEnded",
  "voiceMuted",
  "voiceUnmuted",
  "voiceDisconnected",
  "messageDeleted",
  "reportDismissed",
]);

/** Names are as they were at the time. No message's text is ever kept. */
const auditDetails = z
  .object({
    /** Of the channel or category. */
    name: z.string(),
    formerName: z.string(),
    role: z.string(),
    reason: z.string(),
    seconds: z.int(),
    granted: permissionSet,
    withheld: permissionSet,
  })
  .partial();

const auditEntrySchema = z.object({
  id,
  action: auditAction,
  /** Null once that account has been purged. */
  actorId: id.nullable(),
  /** The member who was acted on. */
  targetId: id.nullable(),
  /** It happened in a channel that the reader cannot view, so it has no target or details. */
  hidden: z.boolean(),
  details: auditDetails,
  createdAt: instant,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditRoutes = {
  listAuditLog: route({
    method: "GET",
    path: "/servers/:serverId/audit-log",
    summary: "Who did what, newest first",
    input: pageOfServer.extend({ actorId: id.optional() }),
    answer: pageWithPeople.extend({ entries: z.array(auditEntrySchema) }),
  }),
};
