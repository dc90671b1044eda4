import { expect, test, vi } from "vitest";
import { storedBlobs } from "../../../../backend/test/files";
import { expectRefusal } from "../../../../backend/test/helpers";
import {
  FOOTAGE,
  PDF,
  photo,
  PLACE,
  taggedMp4,
} from "../../../../backend/test/samples";
import { show, TestDevice } from "../../../test/device";
import { linked, showDm, startDm } from "../../../test/dms";
import { bytesAt, memoryFile, picked } from "../../../test/files";
import { VoiceRecording } from "../files/VoiceRecording";

/** What Ben sends is read on a device that he links only afterwards, so it has nothing but the envelope. */
async function startSharing() {
  const scene = await startDm();
  const { ben, pair, profile } = scene;
  const ref = { id: pair };

  function send(...files) {
    const fileIds = profile.files.staging
      .attach(ref, files)
      .map(({ id }) => id);
    return profile.outbox.add(ref, { body: "", fileIds });
  }
  async function receive() {
    await expect.poll(() => profile.outbox.items).toEqual([]);
    const other = await new TestDevice().signIn(ben);
    await other.keys.links.ask();
    await profile.keys.current.linking.approveScanned(
      other.keys.links.offer.qrText,
    );
    await linked(other);
    const view = await showDm(other, pair);
    await view.shows("");
    const [held] = view.history.messages;
    const open = async (file, part?) =>
      bytesAt(await other.files.sources.uriOf(file, part));
    return { held, files: held.shown.attachments, open };
  }
  return { ...scene, ref, send, receive };
}

test("a file keeps its name and bytes, and the host learns neither", async () => {
  const { host, ben, send, receive } = await startSharing();
  const name = "Отчёт 報告 50% #2.pdf";
  await send(picked(name, PDF));
  const { held, files, open } = await receive();
  expect(files).toMatchObject([{ name, bytes: PDF.length }]);
  expect(await open(files[0])).toEqual(PDF);

  expect(JSON.stringify(await ben.api.listFiles())).not.toMatch(/報告|pdf/);
  expect(storedBlobs(host).map((blob) => blob.includes("PDF"))).toEqual([
    false,
  ]);

  await ben.api.deleteFile({ fileId: files[0].id });
  await expect.poll(() => held.shown.attachments[0].removed).toBe(true);
});

test("a photo and a video arrive without their place", async () => {
  const { send, receive } = await startSharing();
  const originals = [await photo(), taggedMp4()];
  expect(originals.map((bytes) => bytes.includes(PLACE))).toEqual([true, true]);
  await send(
    picked("view.jpg", originals[0]),
    picked("clip.mp4", originals[1]),
  );

  const { files, open } = await receive();
  expect(files[0]).toMatchObject({ kind: "image", width: 300, height: 200 });
  const copies = [
    await open(files[0]),
    await open(files[0], "preview"),
    await open(files[1]),
  ];
  expect(copies.map((bytes) => bytes.includes(PLACE))).toEqual([
    false,
    false,
    false,
  ]);
  expect(copies[2].includes(FOOTAGE)).toBe(true);
});

test("a voice note shows its length before any of it is fetched", async () => {
  const { profile, ref, receive } = await startSharing();
  const microphone = {
    status: () => ({ isRecording: true, seconds: 7, decibels: -20 }),
    finish: async () => memoryFile(taggedMp4()),
  };
  const recording = new VoiceRecording(
    profile,
    ref,
    async () => microphone,
    "Voice note.m4a",
  );
  await recording.start();
  await expect.poll(() => recording.seconds).toBe(7);
  await profile.outbox.add(ref, {
    body: "",
    fileIds: [(await recording.finish()).id],
  });

  const { held, files, open } = await receive();
  expect(files).toMatchObject([
    { kind: "voice", mime: "audio/mp4", durationSec: 7 },
  ]);
  expect(held.stored.attachments[0].durationSec).toBeUndefined();
  expect((await open(files[0])).includes(FOOTAGE)).toBe(true);
});

test("a stalled upload lands in its own conversation, whatever is open by then", async () => {
  const { ben, device, profile, view, send } = await startSharing();
  const { upload } = device.files;
  let release: () => void;
  vi.spyOn(device.files, "upload").mockImplementationOnce(async (request) => {
    await new Promise<void>((resolve) => (release = resolve));
    return upload(request);
  });
  await send(picked("view.jpg", await photo()));
  await expect.poll(() => release).toBeDefined();

  const server = await ben.api.createServer({ name: "Hiking Crew" });
  const general = await show(profile, {
    id: server.channels[0].id,
    serverId: server.id,
  });
  release();
  await view.shows("");
  expect(view.history.messages[0].shown.attachments).toMatchObject([
    { name: "view.jpg" },
  ]);
  expect(general.bodies()).toEqual([]);
});

test("a file that the host altered does not open", async () => {
  const { host, send, receive } = await startSharing();
  await send(picked("plan.pdf", PDF));
  const { files, open } = await receive();
  const { contents } = host.services.files;
  for (const [key, bytes] of contents)
    contents.set(key, Buffer.from(bytes).fill(0, bytes.length - 8));
  await expectRefusal(open(files[0]), "file_unverified");
});
