import { nodeTransport } from "@bandstand/dev-host";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { storedBlobs } from "../../../../backend/test/files";
import { expectRefusal } from "../../../../backend/test/helpers";
import { startDm } from "../../../test/dms";
import { bytesAt, memoryFile } from "../../../test/files";

const pixelsOf = (bytes) => sharp(bytes, { animated: true }).raw().toBuffer();

test("the host cannot tell a sticker or a GIF by its id, its bytes, its size or a request for it", async () => {
  const fetch = vi.fn(nodeTransport.fetch);
  const { host, device, profile, pair, view } = await startDm({ fetch });
  const { api, files, outbox } = profile;
  const [first, second] = (await api.listStickerPacks()).packs[0].stickers;
  const pieces = [first, second, (await api.searchGifs({})).gifs[0]];
  // The picker has shown all but the first.
  device.files.shownPicture = async (url) =>
    url.includes(first.id) ? undefined : memoryFile(await bytesAt(url));
  for (const art of pieces) await outbox.add({ id: pair }, { body: "", art });
  await view.shows("", "", "");

  for (const [index, { shown, stored }] of view.history.messages.entries()) {
    const { id, kind, name, url } = pieces[index];
    const [copy] = shown.attachments;
    expect(copy).toMatchObject({ kind, name });
    const original = await bytesAt(host.url + url);
    const drawn = await pixelsOf(
      await bytesAt(await files.sources.uriOf(copy)),
    );
    expect(drawn.equals(await pixelsOf(original))).toBe(true);

    expect(JSON.stringify(stored)).not.toMatch(
      RegExp(`${id}|"${kind}"|image/`),
    );
    const middle = original.subarray(1000, 1032);
    expect(storedBlobs(host).some((blob) => blob.includes(middle))).toBe(false);
    expect(fetch.mock.calls.join().includes(id)).toBe(id === first.id);
  }
  const sizes = storedBlobs(host).map(({ length }) => length);
  expect(sizes).toEqual(Array(3).fill(sizes[0]));
});

test("either person pins, and a pin opens on the device alone", async () => {
  const { host, ada, profile, pair, view } = await startDm();
  const { id: messageId } = await ada.say(pair, "Meet at the heron pond");
  await view.shows("Meet at the heron pond");
  const [held] = view.history.messages;
  await ada.user.api.setPinned({ messageId, pinned: true });
  await expect.poll(() => held.shown.pinned).toBe(true);

  const { messages } = await profile.api.listPins({ conversationId: pair });
  expect(JSON.stringify(messages)).not.toContain("heron");
  const courier = profile.conversations.courierFor({});
  expect(messages.map((message) => courier.open(message))).toMatchObject([
    { body: "Meet at the heron pond", editedAt: undefined },
  ]);

  const { api: strangers } = await host.person("Cy");
  await expectRefusal(
    strangers.listPins({ conversationId: pair }),
    "not_found",
  );
  const unpin = { messageId, pinned: false };
  await expectRefusal(strangers.setPinned(unpin), "not_found");
  await profile.api.setPinned(unpin);
  await expect.poll(() => held.shown.pinned).toBeFalsy();
});
