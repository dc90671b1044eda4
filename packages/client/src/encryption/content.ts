import {
  attachmentSchema,
  emoji,
  groupName,
  id,
  LIMITS,
  MAX_GROUP_SIZE,
  messageBody,
  newPollSchema,
} from "@bandstand/protocol";
import { z } from "zod";

/**
 * What each kind of envelope holds. The backend cannot check any of it, so
 * senders and readers both do.
 */
export const CONTENT = {
  message: z.object({
    body: messageBody,
    mentions: z.array(id).max(MAX_GROUP_SIZE).optional(),
    replyToId: id.optional(),
    attachments: z.array(attachmentSchema).max(LIMITS.attachmentsPerMessage),
    poll: newPollSchema.optional(),
  }),
  /** All of one person's reactions to a message. */
  reaction: z.array(emoji).max(LIMITS.reactionsPerMessage),
  /** The ids of the options that one person chose. */
  vote: z.array(z.string()),
  name: groupName,
};

export type MessageContent = z.infer<typeof CONTENT.message>;
export type ResponseKind = "reaction" | "vote";
