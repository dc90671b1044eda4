import { buffer } from "node:stream/consumers";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import {
  animation,
  cellsOf,
  FOOTAGE,
  letterF,
  PDF,
  photo,
  PLACE,
  taggedMp4,
  transparentPng,
  UPRIGHT_F,
} from "../../../../backend/test/samples";
import { bytesAt, memoryFile, memoryFiles, picked } from "../../../test/files";
import { prepare } from "./prepare";
import { edited } from "./scrub/edits";
import { survey } from "./scrub/survey";

const { codecs } = memoryFiles();

/** A codec that only ever makes a picture heavier. */
const wasteful = {
  async redrawImage(...input) {
    const picture = await codecs.redrawImage(...input);
    const padded = Buffer.concat([
      await bytesAt(picture.file.uri),
      Buffer.alloc(500_000),
    ]);
    return { ...picture, file: memoryFile(padded) };
  },
};

async function prepared(name: string, bytes: Buffer, instead = {}) {
  const result = await prepare(picked(name, bytes), {
    codecs: { ...codecs, ...instead },
    signal: new AbortController().signal,
    onProgress: () => undefined,
    made: [],
  });
  return {
    ...result,
    sent: result.content ? await buffer(result.content) : bytes,
  };
}

async function scrubbed(bytes: Buffer, mime: string) {
  const file = memoryFile(bytes);
  return buffer(edited(file, (await survey(file, mime)).edits));
}

test.each(["jpeg", "png", "webp"])(
  "a %s that compressing would enlarge keeps its pixels and loses its place",
  async (format) => {
    const original = await photo({ format });
    const { sent, name } = await prepared(`view.${format}`, original, wasteful);

    expect(original.includes(PLACE)).toBe(true);
    expect(sent.includes(PLACE)).toBe(false);
    expect((await sharp(sent).metadata()).exif).toBeUndefined();
    expect(
      (await sharp(sent).raw().toBuffer()).equals(
        await sharp(original).raw().toBuffer(),
      ),
    ).toBe(true);
    expect(name).toBe(`view.${format}`);
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "orientation %i is upright even when the original is the smaller",
  async (orientation) => {
    const { sent, width, height } = await prepared(
      "f.jpg",
      await letterF(orientation),
      wasteful,
    );
    expect([await cellsOf(sent), width, height]).toEqual([UPRIGHT_F, 120, 200]);
  },
);

test.each(["gif", "webp"] as const)(
  "an animated %s keeps its frames",
  async (format) => {
    const { sent, kind } = await prepared(
      `wave.${format}`,
      await animation(format),
    );
    expect([kind, (await sharp(sent).metadata()).pages]).toEqual(["gif", 3]);
    expect(sent.includes(PLACE)).toBe(false);
  },
);

test("a picture that changes its format changes its extension, and stays transparent", async () => {
  const { sent, name, mime } = await prepared(
    "Logo.v2.PNG",
    await transparentPng(),
  );
  expect([name, mime]).toEqual(["Logo.v2.webp", "image/webp"]);
  expect((await sharp(sent).stats()).isOpaque).toBe(false);
});

test("what cannot be decoded goes as a plain file with a reason, and without its place", async () => {
  const cut = await prepared("cut.jpg", (await photo()).subarray(0, 2000));
  const video = await prepared("clip.mp4", taggedMp4());

  expect(cut).toMatchObject({
    kind: "file",
    fallback: "image",
    name: "cut.jpg",
  });
  expect(video).toMatchObject({ kind: "file", fallback: "video" });
  expect([cut.sent.includes(PLACE), video.sent.includes(PLACE)]).toEqual([
    false,
    false,
  ]);
  expect(await prepared("x.png", Buffer.from("not a picture"))).toMatchObject({
    fallback: "image",
  });
  expect(await prepared("plan.pdf", PDF)).toMatchObject({
    kind: "file",
    fallback: undefined,
    sent: PDF,
  });
});

test("a video loses its place and its route, and its footage stays where it was", async () => {
  const original = taggedMp4(FOOTAGE.length * 50_000);
  const sent = await scrubbed(original, "video/mp4");
  const footage = FOOTAGE.repeat(50_000);

  expect(sent.includes(PLACE)).toBe(false);
  expect([sent.length, sent.indexOf(footage)]).toEqual([
    original.length,
    original.indexOf(footage),
  ]);
});

test("a damaged file never breaks the search for its metadata, or grows by it", async () => {
  const samples: [Buffer, string][] = [[taggedMp4(20), "video/mp4"]];
  for (const format of ["jpeg", "png", "webp"]) {
    samples.push([
      await photo({ width: 4, height: 4, format }),
      `image/${format}`,
    ]);
  }
  const faults = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      faults,
      fc.nat(60),
      async ([sample, mime], changes, cut) => {
        const damaged = Buffer.from(sample.subarray(0, sample.length - cut));
        for (const [at, value] of changes) damaged[at % damaged.length] = value;
        expect((await scrubbed(damaged, mime)).length).toBeLessThanOrEqual(
          damaged.length,
        );
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});
