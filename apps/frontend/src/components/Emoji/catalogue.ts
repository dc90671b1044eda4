import { foldForSearch } from "@bandstand/protocol";
import type { Glyph } from "../../ui";

export interface EmojiChoice {
  /** As it goes into a message or a reaction. */
  text: string;
  label: string;
  /** What is typed between colons. */
  shortcode: string;
  /** Other words that find it, folded for search. */
  keywords?: string;
}

export interface EmojiSection {
  id: string;
  title: string;
  icon: Glyph;
  emoji: EmojiChoice[];
}

/** These are written without spaces, so a word can start anywhere. */
const UNSPACED = /[\u3040-\u30ff\u4e00-\u9fff]/;

/** Turkish's dotless i has a plain capital, and Arabic joins its article to a word. */
const loosely = (words: string): string =>
  words.replaceAll("ı", "i").replaceAll(" ال", " ");

function wordsOf(text: string): string {
  return loosely(` ${foldForSearch(text).replace(/[_:]/g, " ").trim()}`);
}

/** Best first: the very name, names that start that way, a whole word of a name, then the start of any word. */
export function searchEmoji(
  sections: Pick<EmojiSection, "emoji">[],
  query: string,
): EmojiChoice[] {
  const wanted = wordsOf(query);
  const anywhere = UNSPACED.test(wanted) ? wanted.trim() : wanted;
  const ranks: EmojiChoice[][] = [[], [], [], []];
  for (const choice of sections.flatMap(({ emoji }) => emoji)) {
    const names = [choice.shortcode, choice.label].map(wordsOf);
    const words = `${names.join("")} `;
    const rank = [
      names.includes(wanted),
      names.some((name) => name.startsWith(wanted)),
      words.includes(`${wanted} `),
      loosely(words + (choice.keywords ?? "")).includes(anywhere),
    ].indexOf(true);
    ranks[rank]?.push(choice);
  }
  return ranks.flat();
}
