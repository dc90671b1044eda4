import { emoji as reaction } from "@bandstand/protocol";
import { expect, it } from "vitest";
import { searchEmoji } from "./catalogue";
import { emojiOfGroup } from "./unicodeEmoji";

const sections = [0, 1, 3, 4, 5, 6, 7, 8, 9].map((group) => ({
  emoji: emojiOfGroup(group, 3),
}));

it.each([
  ["tent", "⛺"],
  [":tada:", "🎉"],
  ["+1", "👍🏽"],
  ["Thumbs U", "👍🏽"],
  ["pinata", "🪅"],
])("%j finds %s first", (query, text) => {
  expect(searchEmoji(sections, query)[0].text).toBe(text);
});

it("offers only what the host takes as a reaction, spelt as the host spells it", () => {
  const texts = sections.flatMap(({ emoji }) => emoji.map(({ text }) => text));
  expect(texts.length).toBeGreaterThan(1800);
  expect(
    texts.filter((text) => reaction.safeParse(text).data !== text),
  ).toEqual([]);
});
