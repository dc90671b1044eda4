import { expect, test } from "vitest";
import { cropToPgm } from "./frames";
import { Overlay } from "./Overlay";
import { tameOffer, withPublicIp } from "./sdp";
import { Soundtrack } from "./Soundtrack";

test("a frame of odd size is cut to its middle, with each row's colours side by side", () => {
  const brightness = Array.from({ length: 21 }, (_, index) => index);
  const colours = [100, 200].flatMap((from) =>
    Array.from({ length: 8 }, (_, index) => from + index),
  );
  const frame = {
    width: 7,
    height: 3,
    data: Uint8Array.from([...brightness, ...colours]),
  };
  expect(cropToPgm(frame, { width: 1, height: 1 })).toEqual(
    Buffer.from([...Buffer.from("P5\n2 3\n255\n"), 2, 3, 9, 10, 101, 201]),
  );
});

test.each([
  ["runs fast", 0.999, 48_000, 2],
  ["runs slow", 1.001, 48_000, 1],
  ["comes at 16 kHz", 1, 16_000, 1],
])(
  "sound that %s keeps to the clock without a gap",
  (_, pace, sampleRate, channelCount) => {
    let [writtenMs, nowMs, gaps] = [0, 0, 0];
    const soundtrack = new Soundtrack((stereo) => {
      writtenMs += stereo.length / 96;
      if (stereo.includes(0)) gaps++;
    });
    const samples = new Int16Array((sampleRate / 100) * channelCount).fill(500);
    while (nowMs < 60_000) {
      nowMs += 10 * pace;
      soundtrack.add({ samples, sampleRate, channelCount }, nowMs);
      soundtrack.fillGap(nowMs);
    }
    expect(Math.abs(writtenMs - nowMs)).toBeLessThan(15);
    expect(gaps).toBe(0);
  },
);

test("silence fills a gap, and the burst that follows is dropped", () => {
  let writtenMs = 0;
  const soundtrack = new Soundtrack(
    (stereo) => (writtenMs += stereo.length / 96),
  );
  soundtrack.fillGap(2000);
  expect(writtenMs).toBe(2000);
  const sound = {
    samples: new Int16Array(480),
    sampleRate: 48_000,
    channelCount: 1,
  };
  for (let chunk = 0; chunk < 200; chunk++) soundtrack.add(sound, 2000);
  expect(writtenMs).toBeLessThanOrEqual(2150);
});

test.each([
  ["comes all at once", true],
  ["is lost", false],
])(
  "after a stall whose sound %s, lips are in step again within two seconds",
  (_, isKept) => {
    let [writtenMs, held] = [0, 0];
    const soundtrack = new Soundtrack(
      (stereo) => (writtenMs += stereo.length / 96),
    );
    const samples = new Int16Array(480);
    for (let nowMs = 10; nowMs <= 3500; nowMs += 10) {
      held = isKept ? held + 1 : 1;
      const isStalled = nowMs > 1200 && nowMs < 1500;
      for (; held > 0 && !isStalled; held--)
        soundtrack.add({ samples, sampleRate: 48_000, channelCount: 1 }, nowMs);
      soundtrack.fillGap(nowMs);
    }
    expect(Math.abs(writtenMs - 3500)).toBeLessThan(15);
  },
);

test("an offer loses its addresses and its rotation; an answer gains the public address", () => {
  const candidate = "a=candidate:7 1 udp 99 10.0.0.5 5000 typ host";
  const sdp = `v=0\r\n${candidate}\r\na=extmap:3 urn:3gpp:video-orientation\r\na=mid:0\r\n`;
  expect(tameOffer(sdp)).toBe("v=0\r\na=mid:0\r\n");
  expect(withPublicIp(sdp, "203.0.113.9")).toContain(
    `${candidate}\r\na=candidate:p7 1 udp 99 203.0.113.9 5000 typ host\r\n`,
  );
});

test("however long the words, the overlay keeps to its corner of the picture", () => {
  const [width, height] = [720, 1280];
  const long = "W".repeat(100);
  const overlay = new Overlay(
    { width, height },
    { name: long, title: long },
    (png) => png,
  );
  overlay.chat = [
    {
      platform: "twitch",
      author: long,
      text: `a${"\u0323".repeat(400)}${long}`,
    },
  ];
  const pixels = overlay.pixels();
  let [right, bottom] = [0, 0];
  for (let index = 0; index < width * height; index++) {
    if (pixels[index * 4 + 3] === 0) continue;
    right = Math.max(right, index % width);
    bottom = Math.floor(index / width);
  }
  expect(right).toBeGreaterThan(600);
  expect(right).toBeLessThan(690);
  expect(bottom).toBeLessThan(200);
});

test("loose tracks are put in one stream, for lip sync", () => {
  expect(tameOffer("a=msid:- eye\r\na=ssrc:1 msid:- ear")).toBe(
    "a=msid:live eye\r\na=ssrc:1 msid:live ear",
  );
});
