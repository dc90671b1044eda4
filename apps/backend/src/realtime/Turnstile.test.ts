import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";
import { Turnstile } from "./Turnstile";

test("a storm is let in by order of arrival, with turns between for other work", async () => {
  const turnstile = new Turnstile();
  const arrivals = Array.from({ length: 100 }, (_, index) => index);
  const admitted = [];
  const storm = arrivals.map(async (index) => {
    await turnstile.pass();
    admitted.push(index);
  });
  await storm[0];
  await nextTurn();
  expect(admitted.length).toBeLessThanOrEqual(16);
  await Promise.all(storm);
  expect(admitted).toEqual(arrivals);
});
