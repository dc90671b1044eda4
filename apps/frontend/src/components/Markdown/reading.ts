import { countCharacters } from "@bandstand/protocol";
import type { Block, Span } from "./parse";

const MOST_LARGE_EMOJI = 12;

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
const EMOJI_PART =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|[#*\d]\uFE0F?\u20E3|[\u{E0020}-\u{E007F}]|\u200D|\uFE0F/gu;

/** Keeps a name's own direction from reordering the words around it. */
export function isolate(name: string): string {
  return `\u2068${name}\u2069`;
}

/** The direction of the author's own words. Mentions and code have no say in it. */
export function directionOf(spans: Span[]): "ltr" | "rtl" | undefined {
  for (const span of spans) {
    const inner = "spans" in span && directionOf(span.spans);
    if (inner) return inner;
    const letter = span.kind === "text" && LETTER.exec(span.text)?.[0];
    if (letter) return RIGHT_TO_LEFT.test(letter) ? "rtl" : "ltr";
  }
  return undefined;
}

export function isOnlyEmoji([block, ...others]: Block[]): boolean {
  if (block?.kind !== "paragraph" || others.length > 0) return false;
  let count = 0;
  for (const span of block.spans) {
    if (span.kind === "emoji") {
      count++;
    } else if (
      span.kind === "text" &&
      !span.text.replace(EMOJI_PART, "").trim()
    ) {
      count += countCharacters(span.text.replace(/\s/g, ""), MOST_LARGE_EMOJI);
    } else {
      return false;
    }
  }
  return count <= MOST_LARGE_EMOJI;
}

interface Wording {
  /** Stands in for what a spoiler hides. */
  spoiler: string;
  nameOf: (handle: string) => string | undefined;
}

/** A body on one line, without its markup. */
export function plainTextOf(blocks: Block[], wording: Wording): string {
  const ofSpan = (span: Span): string => {
    if (span.kind === "spoiler") return wording.spoiler;
    if (span.kind === "link") return span.spans.map(ofSpan).join("");
    if (span.kind === "emoji") return `:${span.name}:`;
    const name = span.kind === "mention" && wording.nameOf(span.handle);
    return name ? isolate(`@${name}`) : span.text;
  };
  const ofBlock = (block: Block): string => {
    if (block.kind === "rule") return "";
    if (block.kind === "code") return block.text;
    if (block.kind === "quote") return block.blocks.map(ofBlock).join(" ");
    if (block.kind === "list") return block.items.flat().map(ofBlock).join(" ");
    return block.spans.map(ofSpan).join("");
  };
  return blocks.map(ofBlock).join(" ").replace(/\s+/g, " ").trim();
}

/** Invisible, and make the line that they start run their way. */
export const DIRECTION_MARKS = { ltr: "\u200E", rtl: "\u200F" };
