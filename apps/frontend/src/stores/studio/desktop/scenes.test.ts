import fc from "fast-check";
import { expect, test } from "vitest";
import { moved, resized, shifted, WHOLE } from "./scenes";

test("no dragging takes a source out of the picture, or shrinks it to nothing", () => {
  const by = fc.double({ min: -2, max: 2, noNaN: true });
  const corner = fc.record({ isLeft: fc.boolean(), isTop: fc.boolean() });
  const drags = fc.array(fc.tuple(fc.option(corner), by, by));
  const staysInside = (steps) => {
    let rect = WHOLE;
    for (const [held, dx, dy] of steps) {
      rect = held ? resized(rect, held, dx, dy) : moved(rect, dx, dy);
      const { x, y, width, height } = rect;
      expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(
        -1e-9,
      );
      expect(Math.min(width, height)).toBeGreaterThan(0.039);
    }
  };
  fc.assert(fc.property(drags, staysInside), { seed: 1 });
});

test("an item shifts by a place, and stops at either end", () => {
  const items = [..."abc"].map((id) => ({ id }));
  const order = (id, places) =>
    shifted(items, id, places)
      .map((item) => item.id)
      .join("");
  expect([
    order("a", 1),
    order("c", -1),
    order("a", -1),
    order("c", 1),
  ]).toEqual(["bac", "acb", "abc", "abc"]);
});
