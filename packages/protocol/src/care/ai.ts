import { z } from "zod";
import { inConversation, oneMessage } from "../messages";
import { route } from "../route";
import { locale } from "../users";
import { id } from "../values";
import { placeSchema } from "./push";

/** The most that an operator may let their AI service take. */
export const LONGEST_AI_WAIT_SEC = 170;
const answerWithinMs = (LONGEST_AI_WAIT_SEC + 10) * 1000;

const summarySchema = z.object({
  /** Plain text, each with the messages that it rests on. */
  points: z.array(
    z.object({
      text: z.string(),
      sources: z.array(placeSchema.extend({ id, authorName: z.string() })),
    }),
  ),
  messageCount: z.int(),
  /** There were too many, so only the newest were read. */
  isPartial: z.boolean(),
});
export type AiSummary = z.infer<typeof summarySchema>;
export type AiSource = AiSummary["points"][number]["sources"][number];

export const aiRoutes = {
  translateMessage: route({
    method: "POST",
    path: "/messages/:messageId/translation",
    summary: "Translate a server's message, for the caller alone",
    input: oneMessage.extend({ locale }),
    answer: z.object({ text: z.string() }),
    answerWithinMs,
  }),
  summarise: route({
    method: "POST",
    path: "/conversations/:conversationId/summary",
    summary: "Summarise a channel or thread after a seq, for the caller alone",
    input: inConversation.extend({
      afterSeq: z.int().nonnegative().default(0),
      locale,
    }),
    answer: summarySchema,
    answerWithinMs,
  }),
};
