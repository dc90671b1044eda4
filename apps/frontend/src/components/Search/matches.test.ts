import { expect, test } from "vitest";
import { splitByMatches, termsOf } from "./matches";

const marked = (text, query) =>
  splitByMatches(text, termsOf(query))
    .map((run) => (run.matched ? `[${run.text}]` : run.text))
    .join("");

test.each([
  ["Meet at the Café Noir", "cafe", "Meet at the [Café] Noir"],
  ["Cafe\u0301 first", "CAFÉ", "[Cafe\u0301] first"],
  ["the ﬁrst ﬁre", "fire", "the ﬁrst [ﬁre]"],
  ["artists start art", "art", "artists start [art]"],
  ["boots, map and boots", '"map" boots', "[boots], [map] and [boots]"],
  ["明日は東京で会議です", "東京", "明日は[東京]で会議です"],
  ["我们周末去爬山", "山", "我们周末去爬[山]"],
  ["👨‍👩‍👧‍👦 picnic", "picnic", "👨‍👩‍👧‍👦 [picnic]"],
  ["a.*b", ".*", "a.*b"],
])("in %s, a search for %s marks %s", (text, query, expected) => {
  expect(marked(text, query)).toBe(expected);
});
