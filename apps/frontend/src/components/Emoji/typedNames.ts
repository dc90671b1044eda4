import { CUSTOM_EMOJI } from "@bandstand/protocol";
import type { EmojiSection } from "./catalogue";

export type KnownEmoji = Pick<EmojiSection, "emoji">[];

// Times, addresses and `std::x::y` have a letter, a digit or a colon beside theirs.
const NAMES = /(?<![\w:/])(?::[\w+-]+:)+(?![\w:])/g;
const NAME = /:([\w+-]+):/g;
const CUSTOM = new RegExp(CUSTOM_EMOJI.source, "g");

function outsideCode(text: string, change: (prose: string) => string): string {
  return text
    .split("`")
    .map((part, index) => (index % 2 ? part : change(part)))
    .join("`");
}

const allOf = (known: KnownEmoji) => known.flatMap(({ emoji }) => emoji);

export const hasEmojiName = (typed: string): boolean =>
  typed.search(NAMES) >= 0;

/** Turns each `:name:` that was typed into its emoji, as a message holds it. */
export function namesToEmoji(typed: string, known: KnownEmoji): string {
  const lookUp = (whole: string, name: string) =>
    allOf(known).find(({ shortcode }) => shortcode === name.toLowerCase())
      ?.text ?? whole;
  return outsideCode(typed, (prose) =>
    prose.replace(NAMES, (names) => names.replace(NAME, lookUp)),
  );
}

/** A field cannot draw a custom emoji, so it shows `:name:`. A body that would not turn back keeps its ids. */
export function customEmojiToNames(body: string, known: KnownEmoji): string {
  const named = body.replace(CUSTOM, ":$1:");
  return namesToEmoji(named, known) === body ? named : body;
}
