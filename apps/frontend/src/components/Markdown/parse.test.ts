import { describe, expect, it } from "vitest";
import { parseBody } from "./parse";
import { directionOf, isOnlyEmoji, plainTextOf } from "./reading";

const plain = (body) =>
  plainTextOf(parseBody(body), {
    spoiler: "[hidden]",
    nameOf: () => undefined,
  });
const depthOf = (value) =>
  typeof value === "object"
    ? 1 + Math.max(0, ...Object.values(value).map(depthOf))
    : 0;

describe("a body's tree", () => {
  it("carries emphasis into links and spoilers, and tells masked links from bare ones", () => {
    expect(
      parseBody("**[map](https://a.test) ||_x_||** https://b.test")[0].spans,
    ).toMatchObject([
      { kind: "link", isMasked: true, spans: [{ text: "map", bold: true }] },
      { text: " " },
      { kind: "spoiler", spans: [{ text: "x", bold: true, italic: true }] },
      { text: " " },
      { kind: "link", isMasked: false, url: "https://b.test" },
    ]);
  });

  it("keeps a list's first number, and what follows a nested list", () => {
    expect(parseBody("3. a\n   - b\n4. c\n\nd")).toMatchObject([
      {
        kind: "list",
        start: 3,
        items: [[{}, { kind: "list", start: undefined }], [{}]],
      },
      { kind: "paragraph" },
    ]);
  });

  it.each([
    ["quotes", `${">".repeat(3000)} deep`],
    ["lists", `${"- ".repeat(1500)}deep`],
    ["lists in a quote", `> ${"- ".repeat(1500)}deep`],
    ["emphasis", `${"*".repeat(1500)}deep${"*".repeat(1500)}`],
    ["brackets", `${"[".repeat(1500)}deep${"]".repeat(1500)}`],
  ])(
    "stays shallow, and loses no words, in %s nested past the limit",
    (_, body) => {
      expect(plain(`${body}\n\nafter`)).toMatch(/deep.* after$/);
      expect(depthOf(parseBody(body))).toBeLessThan(50);
    },
  );
});

it("a plain reading drops markup and hides spoilers wherever they are", () => {
  expect(
    plain("# Go\n> **now** ||or never||\n\n- [a ||b||](https://a.test)"),
  ).toBe("Go now [hidden] a [hidden]");
});

it.each([
  ["@ada مرحبا", "rtl"],
  ["`code` שלום", "rtl"],
  ["5 **hello** مرحبا", "ltr"],
  ["@ada 5", undefined],
])("%j runs %s", (body, direction) => {
  expect(directionOf(parseBody(body)[0].spans)).toBe(direction);
});

it.each([
  ["👨‍👩‍👧‍👦 👍🏽 🇳🇿 1️⃣", true],
  ["<:boot:0198c5f2-7a51-7000-8000-000000000000>", true],
  ["42", false],
  ["ok 👍", false],
  ["👍".repeat(13), false],
])("%j is enlarged: %s", (body, isEnlarged) => {
  expect(isOnlyEmoji(parseBody(body))).toBe(isEnlarged);
});
