export type LiveStyle =
  | "bold"
  | "italic"
  | "strikethrough"
  | "code"
  | "link"
  | "mention-user"
  | "syntax";

interface StyledRange {
  type: LiveStyle;
  start: number;
  length: number;
}

/**
 * How to style a draft as it is typed, in order and without overlaps. Phones run
 * this on their UI thread at each key press, where the full parser cannot go.
 */
export function liveStyles(text: string): StyledRange[] {
  "worklet";
  const pattern =
    /(```)[^]+?```|(`)[^`\n]+`|(\*\*|~~|\|\|)\S.*?\3|(\*)[^\s*][^*\n]*\*|\b(_)[^_\n]+_\b|https?:\/\/\S+|\B@\w+(?:[.-]\w+)*|^(?:>+|#{1,6}) /gm;
  const marked: Record<string, LiveStyle> = {
    "**": "bold",
    "~~": "strikethrough",
    "*": "italic",
    _: "italic",
  };
  const unmarked: Record<string, LiveStyle> = {
    h: "link",
    "@": "mention-user",
  };

  const ranges: StyledRange[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const start = match.index;
    const { length } = match[0];
    const mark = match.slice(1).find(Boolean);
    if (mark) {
      const edge = mark.length;
      ranges.push(
        { type: "syntax", start, length: edge },
        {
          type: marked[mark] ?? "code",
          start: start + edge,
          length: length - 2 * edge,
        },
        { type: "syntax", start: start + length - edge, length: edge },
      );
    } else {
      ranges.push({
        type: unmarked[text.charAt(start)] ?? "syntax",
        start,
        length,
      });
    }
  }
  return ranges;
}
