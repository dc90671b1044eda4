import { foldForSearch, qualifyEmoji } from "@bandstand/protocol";
import data from "emojibase-data/en/data.json";
import shortcodes from "emojibase-data/en/shortcodes/github.json";
import type { EmojiChoice } from "./catalogue";
import type { LocalNames } from "./localNames";

/** Newer emoji are empty boxes on phones that are a few years old. */
const NEWEST_VERSION = 15;

/** One of Unicode's groups, in a skin tone from 1 to 5, or 0 for none. This file is large: load it lazily. */
export function emojiOfGroup(
  group: number,
  tone: number,
  localNames: LocalNames,
): EmojiChoice[] {
  return data
    .filter((entry) => entry.group === group && entry.version <= NEWEST_VERSION)
    .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
    .map((entry) => {
      const { hexcode, label, tags = [], skins } = entry;
      const names = [shortcodes[hexcode] ?? []].flat();
      const local = localNames(entry.emoji);
      const toned = skins?.find(
        (skin) => skin.tone === tone && skin.version <= NEWEST_VERSION,
      );
      return {
        text: qualifyEmoji((toned ?? entry).emoji),
        label: local?.label ?? label,
        shortcode: names.at(-1) ?? label.toLowerCase().replace(/\W+/g, "_"),
        keywords: foldForSearch(
          [label, ...tags, ...names, ...(local?.tags ?? [])].join(" "),
        ),
      };
    });
}
