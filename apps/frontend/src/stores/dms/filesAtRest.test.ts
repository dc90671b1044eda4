import { ManualClock } from "@bandstand/dev-host";
import { SEALED_CHUNK } from "@bandstand/protocol";
import { expect, test, vi } from "vitest";
import { cellsOf, letterF, UPRIGHT_F } from "../../../../backend/test/samples";
import { showDm, startDm } from "../../../test/dms";
import { bytesAt, picked } from "../../../test/files";
import { LINGER_MS } from "../files/PlainCopies";

const NOTES = Buffer.alloc(2 * SEALED_CHUNK.plainBytes + 9, "heron ");
const isJpeg = (bytes) => bytes.toString("hex", 0, 3) === "ffd8ff";

async function startOffline() {
  const clock = new ManualClock();
  const { device, pair } = await startDm({ clock });
  const ref = { id: pair };
  const tray = () => device.profile.files.staging.tray(pair);
  device.network.set(false);

  /** What a copy of the device's storage would give away, once nothing is on screen. */
  async function readable() {
    clock.advance(LINGER_MS);
    const { kept, scratch } = device.files;
    const found = [...device.storage.values].filter((entry) =>
      entry.join().includes("heron"),
    );
    for (const [path, { uri }] of [...kept.files, ...scratch.files]) {
      const bytes = await bytesAt(uri);
      if (bytes.includes("heron") || isJpeg(bytes)) found.push(path);
    }
    return found;
  }
  async function send() {
    const fileIds = tray().map(({ id }) => id);
    await device.profile.outbox.add(ref, { body: "", fileIds });
    device.network.set(true);
    const view = await showDm(device.profile, pair);
    await view.shows("");
    return view.history.messages[0].shown.attachments;
  }
  return {
    device,
    tray,
    readable,
    send,
    attach: (...files) => device.profile.files.staging.attach(ref, files),
    restart: () => (device.quit(), device.launch()),
    open: async (file) =>
      bytesAt(await device.profile.files.sources.uriOf(file)),
  };
}

test("waiting files are kept encrypted, a chunk at a time, and are shown and sent after a restart", async () => {
  const { attach, tray, readable, restart, send, open } = await startOffline();
  const notes = picked("heron.txt", NOTES);
  const read = vi.spyOn(notes.file, "read");
  const release = vi.spyOn(notes.file, "release");
  attach(picked("heron.jpg", await letterF(6)), notes);
  await Promise.all(tray().map((file) => file.ready()));
  expect(await readable()).toEqual([]);
  expect(release).toHaveBeenCalled();
  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBe(
    SEALED_CHUNK.plainBytes,
  );

  await restart();
  const preview = await bytesAt(await tray()[0].uriOf("preview"));
  expect(await cellsOf(preview)).toBe(UPRIGHT_F);
  expect(await readable()).toEqual([]);

  const [picture, text] = await send();
  expect(await cellsOf(await open(picture))).toBe(UPRIGHT_F);
  expect((await open(text)).equals(NOTES)).toBe(true);
});

test("compressing starts again from the encrypted copy after a restart", async () => {
  const { device, attach, tray, readable, restart, send, open } =
    await startOffline();
  const redraw = vi.spyOn(device.files.codecs, "redrawImage");
  redraw.mockReturnValueOnce(new Promise(() => undefined));
  attach(picked("heron.jpg", await letterF(6)));
  await expect.poll(() => redraw.mock.calls).toHaveLength(1);
  expect(await readable()).toEqual([]);

  await restart();
  await tray()[0].ready();
  expect(await readable()).toEqual([]);
  expect(await cellsOf(await open((await send())[0]))).toBe(UPRIGHT_F);
});

test("a file still goes when its original is moved away after picking", async () => {
  const { device, attach, send, open } = await startOffline();
  const notes = picked("heron.txt", NOTES);
  const { write } = device.files.kept;
  vi.spyOn(device.files.kept, "write").mockImplementationOnce((...given) =>
    write(...given).finally(() => {
      notes.file.read = () => Promise.reject(new Error("It has gone"));
    }),
  );
  attach(notes);
  expect((await open((await send())[0])).equals(NOTES)).toBe(true);
});

test("an opened file is readable only while something holds it, and opens again offline", async () => {
  const { device, attach, readable, send, open } = await startOffline();
  attach(picked("heron.txt", NOTES));
  const [file] = await send();
  const { plain } = device.profile.files;
  const [first, second] = [1, 2].map(() => plain.hold(file, "content"));
  await open(file);

  first();
  expect(await readable()).toHaveLength(1);
  second();
  expect(await readable()).toEqual([]);

  device.network.set(false);
  expect((await open(file)).equals(NOTES)).toBe(true);
});

test("a file that an earlier version kept as it was is sealed on its way out", async () => {
  const { device, attach, readable, send, open } = await startOffline();
  const courier = device.profile.conversations.courierFor({});
  vi.spyOn(courier, "loadFileCipher").mockResolvedValueOnce(undefined);
  await attach(picked("heron.txt", NOTES))[0].ready();
  expect(await readable()).toHaveLength(1);

  const [file] = await send();
  expect(file.key).toBeDefined();
  expect((await open(file)).equals(NOTES)).toBe(true);
});
