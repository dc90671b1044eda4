import { ManualClock } from "@bandstand/dev-host";
import { MIB, Refusal } from "@bandstand/protocol";
import { expect, test, vi } from "vitest";
import {
  bytesOf,
  leaveRoom,
  storedBlobs,
} from "../../../../backend/test/files";
import {
  letterF,
  PDF,
  photo,
  PLACE,
  taggedMp4,
} from "../../../../backend/test/samples";
import { startChat } from "../../../test/chat";
import { bytesAt, memoryFile, picked } from "../../../test/files";

async function startSharing(services = {}) {
  const chat = await startChat(services);
  const { ada, device, ref } = chat;
  const attach = (...files) => device.profile.files.staging.attach(ref, files);
  const tray = () => device.profile.files.staging.tray(ref.id);
  const send = (body = "") =>
    device.profile.outbox.add(ref, {
      body,
      fileIds: tray().map(({ id }) => id),
    });
  const messages = async () =>
    (await ada.api.listMessages({ conversationId: ref.id })).messages;
  const arrived = async () =>
    (await messages()).map(
      ({ body, attachments }) =>
        body + attachments.map(({ name }) => `[${name}]`).join(""),
    );
  const reallyUpload = device.files.upload;
  const upload = vi.spyOn(device.files, "upload");
  return {
    ...chat,
    attach,
    tray,
    send,
    messages,
    arrived,
    upload,
    reallyUpload,
  };
}

const hang = ({ signal }) =>
  new Promise<never>((_, reject) => signal.addEventListener("abort", reject));

test("a photo queued offline and a drafted file survive a restart, and the photo arrives once", async () => {
  const { ada, device, attach, tray, send, messages, arrived } =
    await startSharing();
  const original = await photo();
  device.network.set(false);
  await send("Look");
  await attach(picked("view.jpg", original))[0].ready();
  await send();
  await attach(picked("draft.pdf", PDF))[0].ready();

  device.quit();
  await device.launch();
  expect(device.profile.outbox.items).toHaveLength(2);
  expect(tray().map(({ info }) => info.name)).toEqual(["draft.pdf"]);
  device.network.set(true);

  await expect.poll(arrived).toEqual(["Look", "[view.jpg]"]);
  const [view] = (await messages())[1].attachments;
  expect(view).toMatchObject({
    kind: "image",
    width: 300,
    height: 200,
    hasPreview: true,
  });
  expect(view.bytes).toBeLessThan(original.length);
  expect(await bytesAt(await device.profile.files.sources.uriOf(view))).toEqual(
    await bytesOf(ada, view.url),
  );
  await expect.poll(() => device.files.kept.files.size).toBe(1);
});

test("a restart in the middle of compressing starts that file again", async () => {
  const { device, attach, send, arrived } = await startSharing();
  const redraw = vi.spyOn(device.files.codecs, "redrawImage");
  redraw.mockReturnValueOnce(new Promise(() => undefined));
  attach(picked("view.jpg", await photo()));
  await send();
  await expect.poll(() => redraw.mock.calls).toHaveLength(1);

  device.quit();
  await device.launch();
  await expect.poll(arrived).toEqual(["[view.jpg]"]);
});

test("a file over the limit, or past the tenth, is turned away before anything is read", async () => {
  const { profile, general, attach, tray } = await startSharing();
  const huge = { ...memoryFile(PDF), size: 25 * MIB + 1, read: vi.fn() };
  attach(
    { name: "huge.mp4", file: huge },
    ...Array.from({ length: 11 }, (_, n) => picked(`${n}.pdf`, PDF)),
  );

  expect(tray()).toHaveLength(10);
  expect(profile.files.staging.rejections.get(general)).toMatchObject([
    { name: "huge.mp4", error: { code: "file_too_large" } },
    { name: "10.pdf", error: { code: "attachment_limit" } },
  ]);
  expect(huge.read).not.toHaveBeenCalled();
});

test("when compressing enlarges a video, the original goes, without its place", async () => {
  const { ada, ben, device, attach, send } = await startSharing();
  const original = taggedMp4(20 * MIB);
  const poster = {
    file: memoryFile(await letterF(1)),
    width: 120,
    height: 200,
  };
  Object.assign(device.files.codecs, {
    inspectVideo: async () => ({ durationSec: 9, poster }),
    compressVideo: async () => memoryFile(taggedMp4(60 * MIB)),
  });
  attach(picked("clip.mp4", original));
  await send();

  const [video] = (await ada.hears("message.new")).message.attachments;
  expect(video).toMatchObject({
    kind: "video",
    bytes: original.length,
    durationSec: 9,
  });
  expect((await bytesOf(ada, video.url)).includes(PLACE)).toBe(false);
  expect((await ben.api.getStorage()).usedBytes).toBe(original.length);
});

test("a full quota is noticed in the app, and the draft is kept", async () => {
  const { host, ben, profile, attach, tray, send, upload } =
    await startSharing();
  await leaveRoom(host, ben, 10);
  await attach(picked("plan.pdf", PDF))[0].ready();
  await expect.poll(() => profile.files.storage.freeBytes).toBe(10);

  await expect(send()).rejects.toMatchObject({ code: "quota_exceeded" });
  expect(tray()).toHaveLength(1);
  expect(upload).not.toHaveBeenCalled();
});

test("a device without space says so, and keeps no part of the file", async () => {
  const { device, profile, general, attach, tray } = await startSharing();
  vi.spyOn(device.files.kept, "write").mockRejectedValueOnce(
    new Refusal("device_full"),
  );
  attach(picked("plan.pdf", PDF));

  await expect
    .poll(() => profile.files.staging.rejections.get(general))
    .toMatchObject([{ error: { code: "device_full" } }]);
  expect(tray()).toEqual([]);
  await expect
    .poll(() => device.storage.keys(`${profile.id}/staged`))
    .toEqual([]);
});

test("cancelling stops the upload, frees what had arrived, and lets the next message go", async () => {
  const {
    host,
    device,
    profile,
    attach,
    tray,
    send,
    arrived,
    upload,
    reallyUpload,
  } = await startSharing();
  upload.mockImplementationOnce(reallyUpload).mockImplementationOnce(hang);
  attach(picked("one.pdf", PDF), picked("two.pdf", PDF));
  await send();
  await send("Next");
  await expect.poll(() => upload.mock.calls).toHaveLength(2);
  expect(await arrived()).toEqual([]);

  await profile.outbox.remove(profile.outbox.items[0].id);
  await expect.poll(arrived).toEqual(["Next"]);
  await expect.poll(() => storedBlobs(host)).toEqual([]);
  expect([tray(), device.files.kept.files.size]).toEqual([[], 0]);
});

test("a message that is taken back returns its files to the tray", async () => {
  const { device, profile, attach, tray, send, arrived } = await startSharing();
  device.network.set(false);
  attach(picked("plan.pdf", PDF));
  await send("Plna");
  expect(tray()).toEqual([]);

  await profile.outbox.takeBack(profile.outbox.items[0].id);
  await send("Plan");
  device.network.set(true);
  await expect.poll(arrived).toEqual(["Plan[plan.pdf]"]);
});

test("a slow upload may take its time, and a stalled one is made again and counts once", async () => {
  const clock = new ManualClock();
  const { ben, profile, attach, send, arrived, upload, reallyUpload } =
    await startSharing({ clock });
  upload.mockImplementationOnce(async (request) => {
    await reallyUpload(request);
    return hang(request);
  });
  attach(picked("plan.pdf", PDF));
  await send();
  await expect
    .poll(
      () =>
        profile.files.staging.get(profile.outbox.items[0].fileIds[0]).progress,
    )
    .toBe(1);

  const [{ signal, onProgress }] = upload.mock.calls[0];
  for (let step = 1; step <= 5; step++) {
    clock.advance(20_000);
    onProgress(step / 10);
  }
  expect(signal.aborted).toBe(false);
  clock.advance(30_000);
  expect(signal.aborted).toBe(true);

  await expect
    .poll(() => (clock.advance(100), arrived()))
    .toEqual(["[plan.pdf]"]);
  expect((await ben.api.getStorage()).usedBytes).toBe(PDF.length);
});

test("a refused upload fails its message at once, and a retry sends it", async () => {
  const { profile, attach, send, arrived, upload } = await startSharing();
  upload.mockResolvedValueOnce({
    status: 507,
    body: JSON.stringify({ error: new Refusal("disk_full") }),
  });
  attach(picked("plan.pdf", PDF));
  await send();
  await expect
    .poll(() => profile.outbox.items[0].failure?.code)
    .toBe("disk_full");

  await profile.outbox.retry(profile.outbox.items[0]);
  await expect.poll(arrived).toEqual(["[plan.pdf]"]);
});

test("files leave the tray as Send is pressed, so a second press cannot send them again", async () => {
  const { attach, send, arrived } = await startSharing();
  attach(picked("route.pdf", PDF));
  const first = send();
  await expect(send()).rejects.toMatchObject({ code: "message_empty" });
  await first;
  await expect.poll(arrived).toEqual(["[route.pdf]"]);
});
