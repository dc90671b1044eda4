import { MIB } from "@bandstand/protocol";
import sharp from "sharp";
import { expect, test } from "vitest";
import { DAY_MS, expectRefusal, ManualClock, startHost } from "./helpers";

const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "black" } });
const upload = (user, bytes) =>
  user.api.uploadPicture({}, { file: new Blob([bytes]) });

test("a picture is stored upright, square and without its metadata", async () => {
  const host = await startHost();
  // White on the left, stored on its side: upright, the white is on top.
  const photo = await plain(600, 800)
    .extend({ left: 600, background: "white" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "1/1 2/1 3/1" },
    })
    .jpeg()
    .toBuffer();
  const { url } = await upload(await host.person("Ada"), photo);

  const stored = sharp(await (await fetch(host.url + url)).arrayBuffer());
  const { format, width, height, exif } = await stored.metadata();
  expect([format, width, height, exif]).toEqual(["webp", 512, 512, undefined]);
  const pixels = await stored.greyscale().raw().toBuffer();
  expect(pixels[511]).toBeGreaterThan(200);
  expect(pixels[511 * 512]).toBeLessThan(50);
});

test("what is not a picture, or is too large, is refused by name", async () => {
  const ada = await (await startHost()).person("Ada");
  const jpeg = await plain(64, 64).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ["", "hello", svg, jpeg.subarray(0, 100)]) {
    await expectRefusal(upload(ada, bytes), "picture_unreadable");
  }

  const size = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt16BE(11_000, size);
  jpeg.writeUInt16BE(11_000, size + 2);
  await expectRefusal(upload(ada, jpeg), "picture_too_large");
  await expectRefusal(
    upload(ada, Buffer.alloc(25 * MIB + 1)),
    "picture_too_large",
  );
  await expectRefusal(upload(ada, Buffer.alloc(40 * MIB)), "picture_too_large");
});

test("pictures that nothing shows are swept after a day", async () => {
  const clock = new ManualClock();
  const host = await startHost({ clock });
  const ada = await host.person("Ada");
  const png = await plain(8, 8).png().toBuffer();
  const [avatar, icon, unused] = await Promise.all(
    [1, 2, 3].map(() => upload(ada, png)),
  );
  await ada.api.updateAccount({ avatarUrl: avatar.url });
  await ada.api.createServer({ name: "Crew", iconUrl: icon.url });

  clock.advance(DAY_MS);
  const statuses = () =>
    Promise.all(
      [avatar, icon, unused].map(
        async ({ url }) => (await fetch(host.url + url)).status,
      ),
    );
  await expect.poll(statuses).toEqual([200, 200, 404]);
  await expectRefusal(
    ada.api.updateAccount({ avatarUrl: unused.url }),
    "not_found",
    { field: "avatarUrl" },
  );
});
