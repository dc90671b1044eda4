import { expect, test } from "vitest";
import { compare } from "./compare";

const numbered = (word: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${word}${index}`).join("\n");

test("a change is shown with two lines on either side", () => {
  const before = numbered("l", 20);
  expect(compare(before, before.replace("l10", "ten"))).toEqual([
    { kind: "same", text: "…\nl8\nl9" },
    { kind: "removed", text: "l10" },
    { kind: "added", text: "ten" },
    { kind: "same", text: "l11\nl12\n…" },
  ]);
});

test("a line added at the end leaves the one before it unchanged", () => {
  expect(compare("boots", "boots\nmap")).toEqual([
    { kind: "same", text: "boots" },
    { kind: "added", text: "map" },
  ]);
  expect(compare("", "boots")).toEqual([{ kind: "added", text: "boots" }]);
});

test("two long texts with nothing in common are one removal and one addition", () => {
  const [before, after] = [numbered("a", 14_000), numbered("b", 14_000)];
  expect(compare(before, after)).toEqual([
    { kind: "removed", text: before },
    { kind: "added", text: after },
  ]);
});
