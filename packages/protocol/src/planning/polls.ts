import { z } from "zod";
import { orElse, type ErrorCode } from "../errors";
import { Refusal } from "../refusal";
import { line } from "../text";
import { id, instant } from "../values";
import { PLANNING_LIMITS } from "./limits";
import { plannedInstant } from "./period";

const { min, max } = PLANNING_LIMITS.options;

/** It travels as the body of the poll's message, so it is searched and quoted like any other. */
export const pollQuestion = line(
  PLANNING_LIMITS.questionLength,
  "poll_question_length",
);

export const newPollSchema = z.object({
  options: z
    .array(line(PLANNING_LIMITS.optionLength, "poll_option_length"))
    .min(min, orElse("poll_option_count"))
    .max(max, orElse("poll_option_count"))
    .refine(
      (texts) =>
        new Set(texts.map((text) => text.toLowerCase())).size === texts.length,
      orElse("poll_option_repeated"),
    ),
  multi: z.boolean().default(false),
  closesAt: plannedInstant.optional(),
});
export type NewPoll = z.infer<typeof newPollSchema>;

export const pollSchema = z.object({
  id,
  messageId: id,
  options: z.array(
    z.object({ id: z.string(), text: z.string(), votes: z.int() }),
  ),
  multi: z.boolean(),
  closesAt: instant.optional(),
  closed: z.boolean(),
  voters: z.int(),
  /** The options that the reader chose. Absent where the same bytes go to everyone. */
  mine: z.array(z.string()).optional(),
});
export type Poll = z.infer<typeof pollSchema>;

/** One way of voting, and how many people voted that way. */
export interface Ballots {
  optionIds: string[];
  count: number;
}

/** A poll before its first vote. */
export function blankPoll(
  messageId: string,
  { options, multi, closesAt }: NewPoll,
): Poll {
  return {
    id: messageId,
    messageId,
    options: options.map((text, index) => ({
      id: String(index),
      text,
      votes: 0,
    })),
    multi,
    closesAt,
    closed: false,
    voters: 0,
  };
}

function faultIn(poll: Poll, optionIds: string[]): ErrorCode | undefined {
  const isOffered = (chosen: string) =>
    poll.options.some((option) => option.id === chosen);
  if (!optionIds.every(isOffered)) return "poll_option_unknown";
  if (!poll.multi && optionIds.length > 1) return "poll_single_choice";
  return undefined;
}

/** Counts from nothing, leaving out ballots that are empty or break the poll's rules. */
export function countVotes(poll: Poll, ballots: Ballots[]): Poll {
  const valid = ballots.filter(
    ({ optionIds }) => optionIds.length > 0 && !faultIn(poll, optionIds),
  );
  const total = (some: Ballots[]) =>
    some.reduce((sum, { count }) => sum + count, 0);
  return {
    ...poll,
    voters: total(valid),
    options: poll.options.map((option) => ({
      ...option,
      votes: total(
        valid.filter(({ optionIds }) => optionIds.includes(option.id)),
      ),
    })),
  };
}

export function hasClosed(
  { closesAt }: Pick<NewPoll, "closesAt">,
  now: number,
): boolean {
  return closesAt !== undefined && Date.parse(closesAt) <= now;
}

export function checkNewPoll(poll: NewPoll, now: number): void {
  if (hasClosed(poll, now))
    throw new Refusal("poll_closes_in_past", { field: "closesAt" });
}

export function checkVote(poll: Poll, optionIds: string[], now: number): void {
  const fault = hasClosed(poll, now) ? "poll_closed" : faultIn(poll, optionIds);
  if (fault) throw new Refusal(fault);
}

export const pollCommands = [
  /** Replaces the user's vote. No options takes it back. */
  z.object({
    type: z.literal("poll.vote"),
    messageId: id,
    optionIds: z.array(z.string()).max(max),
  }),
] as const;

export const pollEvents = [
  /** All the votes since the last one. Each of their voters first gets a copy with `mine`. */
  z.object({
    type: z.literal("poll.update"),
    conversationId: id,
    messageId: id,
    poll: pollSchema,
    prevRev: z.int(),
    rev: z.int(),
  }),
] as const;
