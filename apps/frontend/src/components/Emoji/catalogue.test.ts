import { emoji as reaction } from "@bandstand/protocol";
import { expect, it } from "vitest";
import { LANGUAGES } from "../../i18n/languages";
import { searchEmoji } from "./catalogue";
import { loadLocalNames } from "./localNames";
import { emojiOfGroup } from "./unicodeEmoji";

const GROUPS = [0, 1, 3, 4, 5, 6, 7, 8, 9];

async function sectionsIn(language) {
  const names = await loadLocalNames(language);
  return GROUPS.map((group) => ({
    emoji: emojiOfGroup(group, 3, names),
  }));
}
const sections = await sectionsIn("en");

it.each([
  ["tent", "⛺"],
  [":tada:", "🎉"],
  ["+1", "👍🏽"],
  ["Thumbs U", "👍🏽"],
  ["pinata", "🪅"],
])("%j finds %s first", (query, text) => {
  expect(searchEmoji(sections, query)[0].text).toBe(text);
});

it.each([
  ["de", "Zelt", "⛺"],
  ["de", "tent", "⛺"],
  ["fr", "glacon", "🧊"],
  ["ru", "палатка", "⛺"],
  ["ja", "テント", "⛺"],
  ["zh-Hans", "日葵", "🌻"],
  ["ar", "خيمة", "⛺"],
  ["ar", "عراق", "🇮🇶"],
  ["ar", "قلب احمر", "❤️"],
  ["id", "tenda", "⛺"],
  ["id", "jerman", "🇩🇪"],
  ["tr", "çadır", "⛺"],
  ["tr", "CADIR", "⛺"],
  ["tr", "ırak", "🇮🇶"],
])("in %s, %j finds %s first", async (language, query, text) => {
  expect(searchEmoji(await sectionsIn(language), query)[0].text).toBe(text);
});

it.each(LANGUAGES.map(({ code }) => code).filter((code) => code !== "en"))(
  "%s has its own name for nearly every emoji",
  async (language) => {
    const nameOf = await loadLocalNames(language);
    const unnamed = GROUPS.flatMap((group) => emojiOfGroup(group, 0, nameOf))
      .map(({ text }) => text)
      .filter((text) => !nameOf(text));
    expect(["#️⃣", "*️⃣", "🔟"]).toEqual(expect.arrayContaining(unnamed));
  },
);

it("offers only what the host takes as a reaction, spelt as the host spells it", () => {
  const texts = sections.flatMap(({ emoji }) => emoji.map(({ text }) => text));
  expect(texts.length).toBeGreaterThan(1800);
  expect(
    texts.filter((text) => reaction.safeParse(text).data !== text),
  ).toEqual([]);
});
