import { expect, it } from "vitest";
import { customEmojiToNames, namesToEmoji } from "./typedNames";

const BOOT = "<:boot:0198c5f2-7a51-7000-8000-000000000000>";
const choice = (shortcode: string, text: string) => ({
  shortcode,
  text,
  label: shortcode,
});
const known = [
  { emoji: [choice("boot", BOOT)] },
  { emoji: [choice("boot", "👢"), choice("tada", "🎉"), choice("x", "❌")] },
];

it.each([
  ["on :boot:, at last :TADA::tada:", `on ${BOOT}, at last 🎉🎉`],
  ["やった:tada:", "やった🎉"],
  ["`:x:` :x:", "`:x:` ❌"],
])("sends %j as %j", (typed, body) => {
  expect(namesToEmoji(typed, known)).toBe(body);
});

it.each([
  ":nothing:",
  "root:x:0",
  "std::x::y",
  "https://a.test/:x:/r",
  "```\n:tada:\n```",
  BOOT,
])("leaves %j as it was typed", (typed) => {
  expect(namesToEmoji(typed, known)).toBe(typed);
});

it("names a custom emoji only where the name leads back to it", () => {
  expect(customEmojiToNames(`on ${BOOT} 🎉`, known)).toBe("on :boot: 🎉");
  for (const body of [`on${BOOT}`, BOOT.replace("0198", "0199")])
    expect(customEmojiToNames(body, known)).toBe(body);
});
