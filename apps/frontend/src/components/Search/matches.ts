import {
  foldForSearch,
  searchPhrases,
  SPACED_LETTER,
} from "@bandstand/protocol";

export interface Run {
  text: string;
  matched: boolean;
}

const LETTER_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu;
const IN_A_SPACED_WORD = new RegExp(SPACED_LETTER, "u");

/** What the host looks for when it is given this query. */
export function termsOf(query: string): string[] {
  return searchPhrases(query).flat();
}

function isWordEdge(text: string, at: number): boolean {
  return ![text[at - 1], text[at]].every((c = "") => IN_A_SPACED_WORD.test(c));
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
      const end = at + term.length;
      if (isWordEdge(folded, at) && isWordEdge(folded, end))
        covered.fill(1, at, end);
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
