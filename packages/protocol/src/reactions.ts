import { z } from "zod";
import { orElse } from "./errors";
import { countCharacters } from "./text";
import { id } from "./values";

/** How text and reactions refer to a server's own emoji: `<:name:id>`. */
export const CUSTOM_EMOJI = /<:(?<name>\w{2,32}):(?<id>[0-9a-f-]{36})>/;

const PICTURE = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;

function isOneEmoji(text: string): boolean {
  if (CUSTOM_EMOJI.exec(text)?.[0] === text) return true;
  return PICTURE.test(text) && countCharacters(text, 1) === 1;
}

const NEEDS_SELECTOR =
  /(?!\p{Emoji_Presentation})\p{Extended_Pictographic}(?!\p{Emoji_Modifier})|[#*\d](?=\u20E3)/gu;

/**
 * Keyboards disagree on when to add U+FE0F. This puts it exactly where Unicode
 * does, so that one emoji has one spelling and is drawn in colour.
 */
export function qualifyEmoji(text: string): string {
  return text.replace(/\uFE0E|\uFE0F/g, "").replace(NEEDS_SELECTOR, "$&\uFE0F");
}

export const emoji = z
  .string()
  .max(80, orElse("emoji_invalid"))
  .overwrite(qualifyEmoji)
  .refine(isOneEmoji, orElse("emoji_invalid"));

export const reactionSchema = z.object({
  emoji: z.string(),
  count: z.int(),
  /** The first twenty people; over HTTP, the reader too. */
  userIds: z.array(id),
});
export type Reaction = z.infer<typeof reactionSchema>;

export const reactionCommands = [
  z.object({ type: z.literal("reaction.add"), messageId: id, emoji }),
  z.object({ type: z.literal("reaction.remove"), messageId: id, emoji }),
] as const;

export const reactionEvents = [
  z.object({
    type: z.literal("reaction.update"),
    conversationId: id,
    messageId: id,
    reactions: z.array(reactionSchema),
    userId: id,
    emoji: z.string(),
    added: z.boolean(),
    prevRev: z.int(),
    rev: z.int(),
  }),
] as const;
