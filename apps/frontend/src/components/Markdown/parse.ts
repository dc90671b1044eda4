import { markdown, type Token } from "@bandstand/protocol/markdown";

const MOST_BODIES_REMEMBERED = 1000;

export interface Emphasis {
  bold?: boolean;
  italic?: boolean;
  strike?: boolean;
}

export type Span =
  | ({ kind: "text" | "code"; text: string } & Emphasis)
  | ({ kind: "mention"; text: string; handle: string } & Emphasis)
  | { kind: "emoji"; text: string; name: string }
  | { kind: "link"; url: string; isMasked: boolean; spans: Span[] }
  | { kind: "spoiler"; spans: Span[] };

export type Block =
  | { kind: "paragraph"; spans: Span[] }
  | { kind: "heading"; level: number; spans: Span[] }
  | { kind: "code"; language: string; text: string }
  | { kind: "quote"; blocks: Block[] }
  | { kind: "list"; start: number | undefined; items: Block[][] }
  | { kind: "rule" };

/** Gives the next token, or nothing at the end. Nested readers share one. */
type Next = () => Token | undefined;

function reader(tokens: Token[]): Next {
  let index = 0;
  return () => tokens[index++];
}

/** Emphasis is counted and not nested, since the parser puts no limit on its depth. */
function readSpans(next: Next, open = { strong: 0, em: 0, s: 0 }): Span[] {
  const spans: Span[] = [];
  for (let token = next(); token; token = next()) {
    const { type, tag, content, markup } = token;
    const emphasis = {
      ...(open.strong > 0 && { bold: true }),
      ...(open.em > 0 && { italic: true }),
      ...(open.s > 0 && { strike: true }),
    };
    if (tag === "strong" || tag === "em" || tag === "s") {
      open[tag] += token.nesting;
    } else if (token.nesting === -1) {
      break;
    } else if (type === "link_open") {
      spans.push({
        kind: "link",
        url: String(token.attrGet("href")),
        isMasked: token.info !== "auto",
        spans: readSpans(next, open),
      });
    } else if (type === "spoiler_open") {
      spans.push({ kind: "spoiler", spans: readSpans(next, open) });
    } else if (type === "mention") {
      spans.push({ kind: type, text: markup, handle: content, ...emphasis });
    } else if (type === "custom_emoji") {
      spans.push({ kind: "emoji", text: markup, name: content });
    } else if (type === "code_inline") {
      spans.push({ kind: "code", text: content, ...emphasis });
    } else if (content || tag === "br") {
      spans.push({ kind: "text", text: content || "\n", ...emphasis });
    }
  }
  return spans;
}

/** Reads the inside of a paragraph or heading, and its closing token. */
function readLine(next: Next): Span[] {
  const spans = readSpans(reader(next()?.children ?? []));
  next();
  return spans;
}

function readBlock(token: Token, next: Next): Block {
  switch (token.type) {
    case "paragraph_open":
      return { kind: "paragraph", spans: readLine(next) };
    case "heading_open":
      return {
        kind: "heading",
        level: token.markup.length,
        spans: readLine(next),
      };
    case "fence":
      return {
        kind: "code",
        language: token.info.trim(),
        text: token.content.replace(/\n$/, ""),
      };
    case "blockquote_open":
      return { kind: "quote", blocks: readBlocks(next) };
    case "bullet_list_open":
    case "ordered_list_open": {
      const items = [];
      while (next()?.type === "list_item_open") items.push(readBlocks(next));
      const start =
        token.tag === "ol" ? Number(token.attrGet("start") ?? 1) : undefined;
      return { kind: "list", start, items };
    }
    default:
      return { kind: "rule" };
  }
}

function readBlocks(next: Next): Block[] {
  const blocks = [];
  for (let token = next(); token && token.nesting >= 0; token = next()) {
    blocks.push(readBlock(token, next));
  }
  return blocks;
}

const remembered = new Map<string, Block[]>();

/** A body as a tree to draw. Rows come and go as the list scrolls, so trees are kept. */
export function parseBody(body: string): Block[] {
  const known = remembered.get(body);
  if (known) return known;
  if (remembered.size >= MOST_BODIES_REMEMBERED) remembered.clear();
  const blocks = readBlocks(reader(markdown.parse(body, {})));
  remembered.set(body, blocks);
  return blocks;
}
