import { createCssVariablesTheme, createHighlighterCoreSync } from "shiki/core";
import { createJavaScriptRegexEngine } from "shiki/engine/javascript";
import type { Tone } from "../../ui";
import type { Grammar } from "./grammars";

/** A longer line stays plain, so that minified code cannot stall the list. */
const MOST_LINE_CHARACTERS = 500;

// This theme names kinds of token and not colours, so each of our themes paints its own.
const KINDS = createCssVariablesTheme({ name: "kinds", variablePrefix: "--" });
const TONES: Record<string, Tone> = {
  "var(--token-keyword)": "danger",
  "var(--token-string)": "success",
  "var(--token-string-expression)": "success",
  "var(--token-constant)": "warning",
  "var(--token-function)": "info",
  "var(--token-parameter)": "accent",
  "var(--token-comment)": "muted",
  "var(--token-punctuation)": "secondary",
  "var(--token-inserted)": "success",
  "var(--token-deleted)": "danger",
  "var(--token-changed)": "warning",
};

const highlighter = createHighlighterCoreSync({
  themes: [KINDS],
  langs: [],
  engine: createJavaScriptRegexEngine({ forgiving: true }),
});

export interface Piece {
  text: string;
  tone?: Tone;
}

export async function highlight(
  code: string,
  { names: [lang], load }: Grammar,
): Promise<Piece[]> {
  await highlighter.loadLanguage(load);
  return highlighter
    .codeToTokensBase(code, {
      lang,
      theme: "kinds",
      tokenizeMaxLineLength: MOST_LINE_CHARACTERS,
    })
    .flatMap((line, index) => [
      ...(index > 0 ? [{ text: "\n" }] : []),
      ...line.map(({ content, color = "" }) => ({
        text: content,
        tone: TONES[color],
      })),
    ]);
}
