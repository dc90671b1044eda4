import { expect, test } from "vitest";
import { isKeyframe, ReplayRing } from "./ReplayRing";

/** Thirty frames a second with a keyframe in each, joined ten frames in. */
function after(seconds: number) {
  const ring = new ReplayRing(30);
  for (let frame = 10; frame <= seconds * 30; frame++) {
    const timestamp = frame / 30;
    ring.add({ track: "audio", packet: { timestamp, type: "key" } });
    ring.add({
      track: "video",
      packet: { timestamp, type: frame % 30 ? "delta" : "key" },
    });
  }
  return ring.pieces;
}

test.each([
  [12, 1],
  [31, 1],
  [600, 570],
  [600.9, 570],
])("after %d s it holds everything from the keyframe at %d s", (now, start) => {
  const pieces = after(now);
  expect(isKeyframe(pieces[0])).toBe(true);
  expect(pieces[0].packet.timestamp).toBe(start);
  expect(pieces).toHaveLength(2 * Math.round((now - start) * 30) + 1);
});

test("it holds nothing before its first keyframe", () => {
  expect(after(0.9)).toEqual([]);
});
