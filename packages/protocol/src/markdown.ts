import MarkdownIt, { type StateBlock, type StateInline } from "markdown-it";
import { LIMITS } from "./limits";
import { CUSTOM_EMOJI } from "./reactions";

export type { Token } from "markdown-it";

// A handle keeps to Latin letters or to other scripts, because Chinese and
// Japanese put no space between "@ada" and the words after it.
const LATIN = String.raw`[\p{Script=Latin}\p{M}\d_]`;
const OTHER = String.raw`[\p{L}\p{M}\p{N}_]`;
const HANDLE = new RegExp(
  `@(${LATIN}+(?:[.-]${LATIN}+)*|${OTHER}+(?:-${OTHER}+)*)`,
  "uy",
);
const WITHIN_A_WORD = new RegExp(`${LATIN}|/`, "u");
const CUSTOM_EMOJI_HERE = new RegExp(CUSTOM_EMOJI.source, "y");
const SPOILER_MARK = "||";

function matchHere(
  state: StateInline,
  pattern: RegExp,
): RegExpExecArray | null {
  pattern.lastIndex = state.pos;
  return pattern.exec(state.src.slice(0, state.posMax));
}

/** `@handle` becomes a `mention` token whose content is the handle. */
function mention(state: StateInline, silent: boolean): boolean {
  if (state.src[state.pos] !== "@") return false;
  if (WITHIN_A_WORD.test(state.src[state.pos - 1] ?? "")) return false;
  const [text, handle] = matchHere(state, HANDLE) ?? [];
  if (!text || !handle) return false;

  if (!silent) {
    const token = state.push("mention", "", 0);
    token.content = handle.normalize("NFC").toLowerCase();
    token.markup = text;
  }
  state.pos += text.length;
  return true;
}

/** `<:name:id>` becomes a `custom_emoji` token: the name as content, the id as info. */
function customEmoji(state: StateInline, silent: boolean): boolean {
  if (state.src[state.pos] !== "<") return false;
  const [text, name, id] = matchHere(state, CUSTOM_EMOJI_HERE) ?? [];
  if (!text || !name || !id) return false;

  if (!silent) {
    const token = state.push("custom_emoji", "", 0);
    token.content = name;
    token.info = id;
    token.markup = text;
  }
  state.pos += text.length;
  return true;
}

/** Skips whole tokens, so that the bars of `a || b` in a code span close nothing. */
function findSpoilerEnd(state: StateInline, from: number): number | undefined {
  const { pos } = state;
  state.pos = from;
  const last = state.posMax - SPOILER_MARK.length;
  while (state.pos <= last && !state.src.startsWith(SPOILER_MARK, state.pos)) {
    state.md.inline.skipToken(state);
  }
  const end = state.pos;
  state.pos = pos;
  return end > from && end <= last ? end : undefined;
}

/** `||text||` is wrapped in `spoiler_open` and `spoiler_close`. */
function spoiler(state: StateInline, silent: boolean): boolean {
  if (!state.src.startsWith(SPOILER_MARK, state.pos)) return false;
  const start = state.pos + SPOILER_MARK.length;
  const end = findSpoilerEnd(state, start);
  if (end === undefined) return false;

  if (!silent) {
    const { posMax } = state;
    state.push("spoiler_open", "", 1);
    state.pos = start;
    state.posMax = end;
    state.md.inline.tokenize(state);
    state.posMax = posMax;
    state.push("spoiler_close", "", -1);
  }
  state.pos = end + SPOILER_MARK.length;
  return true;
}

const PLAIN_RUN = /[^\n!&*:<@[\\\]_`|~]+/y;

/** The stock rule runs past `|`, so a spoiler could not start mid-sentence. */
function plainText(state: StateInline, silent: boolean): boolean {
  const [text] = matchHere(state, PLAIN_RUN) ?? [];
  if (!text) return false;
  if (!silent) state.pending += text;
  state.pos += text.length;
  return true;
}

/** Past the depth limit a line is a paragraph. The parser's own limit would drop it. */
function tooDeep(state: StateBlock, line: number): boolean {
  if (state.level < LIMITS.markdownDepth) return false;
  state.push("paragraph_open", "p", 1);
  const inline = state.push("inline", "", 0);
  inline.content = state
    .getLines(line, line + 1, state.blkIndent, false)
    .trim();
  inline.children = [];
  state.push("paragraph_close", "p", -1);
  state.line = line + 1;
  return true;
}

/** Asked only whether a line with no `>` ends a quote. In chat it does: it is the answer to what was quoted. */
function endsQuote(
  _state: StateBlock,
  _line: number,
  _endLine: number,
  isAsked: boolean,
): boolean {
  return isAsked;
}

/** A list opens itself and its first item before any rule can step in. */
const LEVELS_PER_LIST = 2;

function isSafeLink(url: string): boolean {
  return /^(?:https?:\/\/|mailto:)/i.test(url);
}

/**
 * The one reading of message text. The app draws its tokens and the backend
 * takes mentions from them, so both agree on what is code.
 */
export const markdown = new MarkdownIt({
  html: false,
  linkify: true,
  breaks: true,
  maxNesting: LIMITS.markdownDepth + LEVELS_PER_LIST,
}).disable(["image", "code", "lheading", "reference", "table", "entity"]);

markdown.validateLink = isSafeLink;
markdown.block.ruler.before("blockquote", "too_deep", tooDeep);
markdown.block.ruler.before("paragraph", "ends_quote", endsQuote, {
  alt: ["blockquote"],
});
markdown.inline.ruler.at("text", plainText);
markdown.inline.ruler.before("emphasis", "spoiler", spoiler);
markdown.inline.ruler.before("emphasis", "mention", mention);
markdown.inline.ruler.before("autolink", "custom_emoji", customEmoji);

/** How a role is mentioned: "Trail Leads" is `@trail-leads`. */
export function roleHandle(name: string): string {
  const words = name.normalize("NFC").match(new RegExp(`${OTHER}+`, "gu"));
  return (words ?? []).join("-").toLowerCase();
}

/** The usernames, role handles and "everyone" that a body mentions outside code. */
export function findHandles(body: string): string[] {
  if (!body.includes("@")) return [];
  const handles = markdown
    .parse(body, {})
    .flatMap((block) => block.children ?? [])
    .filter((token) => token.type === "mention")
    .map((token) => token.content);
  return [...new Set(handles)];
}
