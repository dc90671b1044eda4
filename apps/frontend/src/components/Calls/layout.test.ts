import fc from "fast-check";
import { expect, test } from "vitest";
import { tileSizeFor } from "./layout";

const PHONE = { width: 374, height: 620 };

test("two people stack on a phone, and stand side by side on a PC", () => {
  expect(tileSizeFor(2, PHONE)).toEqual({ width: 374, height: 306 });
  expect(tileSizeFor(2, { width: 928, height: 300 })).toEqual({
    width: 460,
    height: 300,
  });
});

test("four fill a phone in two columns, and a crowd scrolls in them", () => {
  expect(tileSizeFor(4, PHONE)).toEqual({ width: 183, height: 306 });
  expect(tileSizeFor(50, PHONE)).toEqual({ width: 183, height: 120 });
});

test("a tile is never wider than the stage, nor too small to read", () => {
  const side = fc.integer({ min: 200, max: 3000 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 120 }),
      side,
      side,
      (count, width, height) => {
        const tile = tileSizeFor(count, { width, height });
        expect(tile.width).toBeLessThanOrEqual(width);
        expect(Math.min(tile.width, tile.height)).toBeGreaterThanOrEqual(120);
      },
    ),
    { seed: 6 },
  );
});
