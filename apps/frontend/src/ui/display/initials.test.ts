import { expect, test } from "vitest";
import { initialsOf } from "./initials";

test.each([
  [" hiking crew north ", "HC"],
  ["Ada (demo)", "A"],
  ["Rock & Roll", "RR"],
  ["🎺 Élan", "🎺É"],
  ["???", "?"],
])("the initials of %j are %s", (name, initials) => {
  expect(initialsOf(name, 2)).toBe(initials);
});
