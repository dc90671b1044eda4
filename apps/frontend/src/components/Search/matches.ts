import { foldForSearch } from "@bandstand/protocol";

export interface Run {
  text: string;
  matched: boolean;
}

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const LETTER_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu;
/** In these scripts a search matches from the start of a word. */
const SPACED_LETTER =
  /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{Script=Arabic}\d]/u;

/** The words of a query, without case or accents. */
export function termsOf(query: string): string[] {
  return foldForSearch(query).match(WORD) ?? [];
}

function startsWord(text: string, at: number): boolean {
  return ![text[at - 1], text[at]].every((c = "") => SPACED_LETTER.test(c));
}

/** Cuts text where terms begin and end. The runs keep its own case and accents. */
export function splitByMatches(text: string, terms: readonly string[]): Run[] {
  const letters = (text.match(LETTER_WITH_MARKS) ?? []).map((letter) => ({
    letter,
    folded: foldForSearch(letter),
  }));
  const folded = letters.map((entry) => entry.folded).join("");

  const covered = new Uint8Array(folded.length);
  for (const term of terms) {
    let at = folded.indexOf(term);
    for (; at >= 0; at = folded.indexOf(term, at + 1)) {
      if (startsWord(folded, at)) covered.fill(1, at, at + term.length);
    }
  }

  const runs: Run[] = [];
  let offset = 0;
  for (const entry of letters) {
    const matched = covered[offset] === 1;
    const last = runs.at(-1);
    if (last?.matched === matched) last.text += entry.letter;
    else runs.push({ text: entry.letter, matched });
    offset += entry.folded.length;
  }
  return runs;
}
