import Color from "color";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { IDENTITY_COLORS } from "../display/initials";
import { PALETTES } from "./palettes";
import { deriveColors, paletteFor } from "./theme";

const LEVELS = ["page", "surface", "raised", "card", "floating"];

function laidOn(ground, wash) {
  const top = Color(wash);
  return Color(ground).mix(top.alpha(1), top.alpha()).hex();
}

function pairsBelow(ratio, inks, grounds) {
  return inks.flatMap((ink) =>
    grounds
      .filter((ground) => Color(ink).contrast(Color(ground)) < ratio)
      .map((ground) => `${ink} on ${ground}`),
  );
}

test("there are twelve themes, each with its own id", () => {
  expect(new Set(PALETTES.map(({ id }) => id)).size).toBe(12);
});

test("no choice, or an unknown one, follows the system", () => {
  expect(paletteFor(null, true).dark).toBe(true);
  expect(paletteFor("from-a-newer-version", false).dark).toBe(false);
  expect(paletteFor("velvet", false).id).toBe("velvet");
});

describe.each(PALETTES)("$name meets WCAG AA", (palette) => {
  const { colors, intents, readable } = deriveColors(palette);
  const levels = LEVELS.map((level) => colors[level]);
  const under = (wash) => levels.map((level) => laidOn(level, wash));
  const grounds = [
    ...levels,
    ...[
      colors.hover,
      colors.pressed,
      colors.selected,
      colors.field,
      colors.input,
    ].flatMap(under),
  ];
  const words = [colors.text, colors.secondary, colors.muted, colors.accent];
  const kinds = Object.values(intents);

  test("for text on every level, at rest, pressed and selected", () => {
    expect(
      pairsBelow(4.5, [...words, ...kinds.map(({ text }) => text)], grounds),
    ).toEqual([]);
  });

  test("for labels on filled and tinted controls", () => {
    for (const { fill, on, tint, text } of kinds) {
      expect(pairsBelow(4.5, [on], [fill])).toEqual([]);
      expect(pairsBelow(4.5, [text, ...words], under(tint))).toEqual([]);
    }
  });

  test("for the edges and fills of controls", () => {
    expect(
      pairsBelow(3, [colors.outline, ...kinds.map(({ fill }) => fill)], levels),
    ).toEqual([]);
  });

  test("for initials", () => {
    expect(pairsBelow(4.5, [colors.onMedia], IDENTITY_COLORS)).toEqual([]);
  });

  test("for any colour that a role is given", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 0xffffff }), (rgb) => {
        expect(pairsBelow(4.5, [readable(Color(rgb).hex())], grounds)).toEqual(
          [],
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
