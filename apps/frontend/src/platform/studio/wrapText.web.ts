const WORDS = new Intl.Segmenter(undefined, { granularity: "word" });
const CHARACTERS = new Intl.Segmenter();

const split = (text: string, by: Intl.Segmenter): string[] =>
  Array.from(by.segment(text), ({ segment }) => segment);

/** Breaks text into lines that fit: between words where it can, and else between characters. */
export function wrapText(
  text: string,
  fits: (line: string) => boolean,
): string[] {
  return text.split("\n").flatMap((paragraph) => {
    const pieces = split(paragraph, WORDS).flatMap((word) =>
      fits(word) ? [word] : split(word, CHARACTERS),
    );
    const lines: string[] = [];
    let line = "";
    for (const piece of pieces) {
      if (line && !fits((line + piece).trimEnd())) {
        lines.push(line.trimEnd());
        line = "";
      }
      line += piece;
    }
    return [...lines, line.trimEnd()];
  });
}
