import type { TextRange } from "./Editor";

const LONGEST_WORD = 40;
// An emoji needs two letters, so that ":)" and ":D" are left in peace. Beyond ASCII it
// also needs a space before it, since Japanese and Chinese put none after a colon.
const BEING_TYPED =
  /(?:^|[^\w/@:])(@[\p{L}\p{M}\p{N}_.-]*|:[a-z+-][\w+-]+|(?<!\S):\p{L}[\p{L}\p{M}_]+)$/iu;

/** A mention or an emoji's name that is being typed. */
export interface Completion extends TextRange {
  trigger: string;
  query: string;
}

export function findCompletion(
  text: string,
  { start, end }: TextRange,
): Completion | undefined {
  if (start !== end) return undefined;
  const before = text.slice(0, end);
  const word = BEING_TYPED.exec(before.slice(-LONGEST_WORD))?.[1];
  if (!word) return undefined;
  const isInCode = before.split("`").length % 2 === 0;
  if (isInCode) return undefined;
  return {
    trigger: word.charAt(0),
    query: word.slice(1),
    start: before.length - word.length,
    end,
  };
}
