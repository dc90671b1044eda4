import { z } from "zod";
import { messageListSchema } from "./messages";
import { route } from "./route";
import { inServer } from "./servers";
import { foldForSearch } from "./text";
import { id } from "./values";

export const MAX_QUERY_LENGTH = 200;

export const searchRoutes = {
  searchMessages: route({
    method: "GET",
    path: "/servers/:serverId/search",
    summary: "Messages that hold every word of a query, newest first",
    input: inServer.extend({
      /** May be empty when an author is given. */
      q: z.string().max(MAX_QUERY_LENGTH).default(""),
      /** Takes in the channel's threads. */
      channelId: id.optional(),
      authorId: id.optional(),
      cursor: z.string().max(200).optional(),
    }),
    answer: messageListSchema.extend({ nextCursor: z.string().nullable() }),
  }),
};

// These put no spaces between words; Korean puts none before a word's endings.
const UNSPACED_SCRIPTS = [
  "Han",
  "Hiragana",
  "Katakana",
  "Hangul",
  "Thai",
  "Lao",
  "Khmer",
  "Myanmar",
];
const UNSPACED_LETTER = `[${UNSPACED_SCRIPTS.map((name) => String.raw`\p{Script=${name}}`).join("")}ー]`;
const LETTER = String.raw`[\p{L}\p{N}\p{M}]`;
export const SPACED_LETTER = `(?!${UNSPACED_LETTER})${LETTER}`;
const WORD = new RegExp(
  String.raw`((?:(?=${UNSPACED_LETTER})${LETTER})+)|(?:${SPACED_LETTER})+|\p{Extended_Pictographic}`,
  "gu",
);
const VARIATION_SELECTORS = /\uFE0E|\uFE0F/g;
const BEYOND_ASCII = /[\u0080-\uFFFF]/;

interface Word {
  text: string;
  /** Given when it is a run of an unspaced script. */
  characters?: string[];
}

function wordsOf(text: string): Word[] {
  const folded = foldForSearch(text).replace(VARIATION_SELECTORS, "");
  return Array.from(folded.matchAll(WORD), ([word, run]) => ({
    text: word,
    characters: run ? Array.from(run) : undefined,
  }));
}

/** A word is one token. An unspaced run is its overlapping pairs, so that any part of it can be found. */
function phraseOf({ text, characters = [] }: Word): string[] {
  if (characters.length < 2) return [text];
  return characters
    .slice(1)
    .map((_, at) => characters.slice(at, at + 2).join(""));
}

/** What a text is indexed under. */
export function searchTokens(text: string): string[] {
  if (!BEYOND_ASCII.test(text))
    return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  return wordsOf(text).flatMap((word) => [
    ...phraseOf(word),
    ...(word.characters ?? []),
  ]);
}

/** A query as phrases, all of which must be found. A phrase is tokens in a row. */
export function searchPhrases(query: string): string[][] {
  return wordsOf(query).map(phraseOf);
}
