import { expect, test } from "vitest";
import { rankerOf } from "./rank";

const place = (name, context, urgency = 0) => ({ name, context, urgency });
const rank = rankerOf([
  place("general", "Hiking Crew"),
  place("general", "Night Jam", 1),
  place("old-gear", "Hiking Crew", 2),
  place("gear-swap", "Hiking Crew"),
  place("Café", "Night Jam"),
]);
const found = (query) =>
  rank(query).map(({ name, context }) => `${name} in ${context}`);

test("with nothing typed, the most urgent places come first", () => {
  expect(found("").slice(0, 2)).toEqual([
    "old-gear in Hiking Crew",
    "general in Night Jam",
  ]);
});

test("the start of a name beats its middle, however urgent", () => {
  expect(found("gear")).toEqual([
    "gear-swap in Hiking Crew",
    "old-gear in Hiking Crew",
  ]);
});

test("a word of the server's name tells namesakes apart", () => {
  expect(found("#gen hik")).toEqual(["general in Hiking Crew"]);
});

test("case, accents and left-out letters do not matter", () => {
  expect(found("CAFE")).toEqual(["Café in Night Jam"]);
  expect(found("gswp")).toEqual(["gear-swap in Hiking Crew"]);
  expect(found("zebra")).toEqual([]);
});
