import { randomBytes } from "node:crypto";
import {
  openChunks,
  sealChunks,
  SEALED_CHUNK,
  sealedSize,
} from "@bandstand/protocol";
import sodium from "libsodium-wrappers";
import { expect, test } from "vitest";
import { Primitives } from "../Primitives";
import { fileCipher } from "./fileCipher";

await sodium.ready;
const cipher = fileCipher(new Primitives(sodium));
const key = cipher.newKey();
const { plainBytes } = SEALED_CHUNK;

async function gather(chunks) {
  const all = [];
  for await (const chunk of chunks) all.push(chunk);
  return all;
}
const seal = (file) => gather(sealChunks(cipher, key, "content", [file]));
const open = async (chunks, part = "content") =>
  Buffer.concat(await gather(openChunks(cipher, key, part, chunks)));

test.each([0, 1, plainBytes, 2 * plainBytes + 5])(
  "a file of %i bytes comes back whole",
  async (size) => {
    const file = randomBytes(size);
    const sealed = await seal(file);
    expect(Buffer.concat(sealed)).toHaveLength(sealedSize(size));
    expect((await open(sealed)).equals(file)).toBe(true);
  },
);

test.each([
  ["cut at a chunk's end", ([a, b]) => [a, b]],
  ["cut inside a chunk", ([a, b, c]) => [a, b, c.subarray(0, -1)]],
  ["emptied", () => []],
  ["reordered", ([a, b, c]) => [b, a, c]],
  ["lengthened", ([a, b, c]) => [a, b, c, c]],
  ["altered", ([a, b, c]) => [a, b.with(9, b[9] ^ 1), c]],
])("a file that was %s is refused", async (_, damage) => {
  const sealed = await seal(randomBytes(3 * plainBytes));
  await expect(open(damage(sealed))).rejects.toMatchObject({
    code: "file_unverified",
  });
});

test("a file cannot pass as its own preview", async () => {
  await expect(
    open(await seal(randomBytes(10)), "preview"),
  ).rejects.toMatchObject({ code: "file_unverified" });
});
