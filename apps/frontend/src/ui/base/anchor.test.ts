import { expect, test } from "vitest";
import { placeBeside } from "./anchor";

const WINDOW = { width: 1000, height: 600 };
const BOX = { width: 200, height: 400 };

test("a popover opens below its control", () => {
  expect(
    placeBeside({ x: 50, y: 20, width: 44, height: 44 }, BOX, WINDOW),
  ).toEqual({ left: 50, top: 70 });
});

test("in the far corner it opens above, and ends where the control does", () => {
  expect(
    placeBeside({ x: 900, y: 540, width: 44, height: 44 }, BOX, WINDOW),
  ).toEqual({ left: 744, top: 134 });
});

test("with room on neither side it still stays on screen", () => {
  expect(placeBeside({ x: 1000, y: 300 }, BOX, WINDOW)).toEqual({
    left: 792,
    top: 8,
  });
});
