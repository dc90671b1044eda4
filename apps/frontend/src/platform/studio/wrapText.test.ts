import { expect, test } from "vitest";
import { wrapText } from "./wrapText.web";

test.each([
  ["between words", "back in five", ["back in", "five"]],
  ["where it was typed", "a\n\nb", ["a", "", "b"]],
  ["inside a word too long for a line", "Llanfairpwll", ["Llanfair", "pwll"]],
  ["never inside an emoji", "👩‍🎤👩‍🎤", ["👩‍🎤", "👩‍🎤"]],
])("text breaks %s", (_, text, lines) => {
  expect(wrapText(text, (line) => line.length <= 8)).toEqual(lines);
});
