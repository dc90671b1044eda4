import { expect, it } from "vitest";
import { findCompletion } from "./completion";
import { liveStyles } from "./liveStyles";

it.each([
  ["hi @", "@"],
  ["hi @ad", "@ad"],
  ["こんにちは@ad", "@ad"],
  ["nice :+1", ":+1"],
  ["kamp :çadır", ":çadır"],
  [":خيمة", ":خيمة"],
  ["注意:ねこ", undefined],
  ["ada@exam", undefined],
  ["https://a.test/@ad", undefined],
  ["at 10:30", undefined],
  ["ha :D", undefined],
  ["`@ev", undefined],
  ["```\n@ev", undefined],
  ["@ada ", undefined],
])("at the end of %j, the word to complete is %j", (text, word) => {
  const found = findCompletion(text, { start: text.length, end: text.length });
  expect(found && text.slice(found.start, found.end)).toBe(word);
});

it("styles a draft's markup, but not inside code, addresses or names", () => {
  const text = "> **a** _b_ `*c*` snake_case_name https://a.test/_d_ @ada_b";
  const styled = liveStyles(text)
    .filter(({ type }) => type !== "syntax")
    .map(({ type, start, length }) => [
      type,
      text.slice(start, start + length),
    ]);
  expect(styled).toEqual([
    ["bold", "a"],
    ["italic", "b"],
    ["code", "*c*"],
    ["link", "https://a.test/_d_"],
    ["mention-user", "@ada_b"],
  ]);
});
