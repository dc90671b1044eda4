import { ManualClock } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { Pacer } from "./Pacer";

/** Ten seconds of a camera whose frames come up to 6 ms early or late. */
function film(framesPerSec: number, phaseMs: number) {
  const clock = new ManualClock(0);
  const stamps = [];
  const pacer = new Pacer(clock, (ms) => stamps.push(ms));
  let waited = 0;
  for (let frame = 0; frame < 10 * framesPerSec; frame++) {
    const at = phaseMs + (1000 * frame) / framesPerSec + 6 * Math.sin(frame);
    clock.after(at, () => {
      const before = stamps.length;
      pacer.hurry();
      if (stamps.length === before && at > 1000) waited++;
    });
  }
  clock.advance(10_000);
  const steps = stamps.slice(1).map((ms, at) => Math.round(ms - stamps[at]));
  return { frames: stamps.length, steps: [...new Set(steps)], waited };
}

test.each([0, 8, 17, 25, 33])(
  "after a second, a camera's frames are drawn as they come, %i ms off the grid",
  (phaseMs) => expect(film(30, phaseMs).waited).toBe(0),
);

test.each([0, 15, 30, 60])(
  "the program keeps 30 even frames a second from a source with %i",
  (framesPerSec) => {
    const { frames, steps } = film(framesPerSec, 10);
    expect(steps).toEqual([33]);
    expect(Math.abs(frames - 300)).toBeLessThanOrEqual(1);
  },
);
