import { expect, it } from "vitest";
import { grammarFor } from "./grammars";
import { highlight } from "./highlight";

it.each([
  "JS",
  "bash",
  "c++",
  "c#",
  "css",
  "diff",
  "go",
  "java",
  "json",
  "kt",
  "py",
  "rs",
  "sql",
  "swift",
  "toml",
  "yml",
])("colours %s without changing a character", async (language) => {
  const code = '+1\n\n  a = "b" /* c */';
  const pieces = await highlight(code, grammarFor(language));
  expect(pieces.map(({ text }) => text).join("")).toBe(code);
  expect(pieces.some(({ tone }) => tone)).toBe(true);
});
