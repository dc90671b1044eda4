import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { GIB, MIB, sealedSize } from "@bandstand/protocol";
import { expect, test, vi } from "vitest";
import {
  bytesOf,
  leaveRoom,
  setPlan,
  storedBlobs,
  upload,
} from "../../test/files";
import {
  DAY_MS,
  expectRefusal,
  HOUR_MS,
  ManualClock,
  startCommunity,
} from "../../test/helpers";
import { animation, asFile, letterF, PDF, taggedMp4 } from "../../test/samples";

/** Starts an upload that declares no length, and leaves it open. */
function startUpload({ host, session }) {
  const sending = request(`${host}/api/files`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${session.accessToken}`,
      "content-type": "multipart/form-data; boundary=edge",
    },
  });
  sending.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n',
  );
  return sending;
}

test("the kind and type come from the bytes, not the name", async () => {
  const { ada } = await startCommunity();
  expect(await upload(ada, await letterF(6), "notes.txt")).toMatchObject({
    kind: "image",
    mime: "image/jpeg",
    width: 120,
    height: 200,
  });
  expect(await upload(ada, await animation(), "a.png")).toMatchObject({
    kind: "gif",
  });
  expect(await upload(ada, taggedMp4(), "a")).toMatchObject({ kind: "video" });
  expect(
    await upload(ada, taggedMp4(), "a", { as: "voice", durationSec: 7 }),
  ).toMatchObject({ kind: "voice", mime: "audio/mp4", durationSec: 7 });
  expect(await upload(ada, PDF, "a.jpg", { as: "voice" })).toMatchObject({
    kind: "file",
    mime: "application/pdf",
  });
  expect(await upload(ada, Buffer.alloc(0), "empty.txt")).toMatchObject({
    kind: "file",
    bytes: 0,
  });
});

test("a free file may be 25 MB and not a byte more, encrypted or not", async () => {
  const { host, ada } = await startCommunity();
  const tooLarge = ["file_too_large", { status: 413 }] as const;
  const sealed = (bytes: number) =>
    upload(ada, Buffer.alloc(sealedSize(bytes)), "x", { as: "sealed" });

  await expectRefusal(upload(ada, Buffer.alloc(25 * MIB + 1)), ...tooLarge);
  await expectRefusal(upload(ada, Buffer.alloc(40 * MIB)), ...tooLarge);
  await expectRefusal(sealed(25 * MIB + 1), ...tooLarge);
  expect(storedBlobs(host)).toHaveLength(0);

  await upload(ada, Buffer.alloc(25 * MIB));
  await sealed(25 * MIB);
  expect(await ada.api.getStorage()).toEqual({
    usedBytes: 50 * MIB,
    quotaBytes: 2 * GIB,
  });
});

test("an upload that hides its length is refused as soon as it passes the limit", async () => {
  const { host, ada } = await startCommunity();
  const sending = startUpload(ada);
  sending.write(Buffer.alloc(26 * MIB));
  const [answer] = await once(sending, "response");
  sending.destroy();

  expect(answer.statusCode).toBe(413);
  expect(storedBlobs(host)).toHaveLength(0);
});

test("a paid plan takes larger files, within the quota that the operator set", async () => {
  const { host, ada } = await startCommunity({
    settings: { PAID_QUOTA_GB: "7" },
  });
  await setPlan(host, ada, "paid");
  await upload(ada, Buffer.alloc(40 * MIB));
  expect(await ada.api.getStorage()).toEqual({
    usedBytes: 40 * MIB,
    quotaBytes: 7 * GIB,
  });
});

test("uploads that race cannot pass the quota together", async () => {
  const { host, ada } = await startCommunity();
  await leaveRoom(host, ada, 3 * MIB);
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () => upload(ada, Buffer.alloc(MIB))),
  );

  const refusals = results.flatMap((result) => result.reason ?? []);
  expect(refusals.map(({ code, status }) => `${status} ${code}`)).toEqual(
    Array(5).fill("413 quota_exceeded"),
  );
  expect((await ada.api.getStorage()).usedBytes).toBe(2 * GIB);
  expect(storedBlobs(host)).toHaveLength(4);
});

test("a dropped connection leaves no file and takes no quota", async () => {
  const { host, ada } = await startCommunity();
  const put = vi.spyOn(host.services.files, "put");
  const sending = startUpload(ada);
  sending.write(Buffer.alloc(MIB));
  await expect.poll(() => put.mock.calls).toHaveLength(1);
  await once(sending.destroy(), "error");

  await expectRefusal(put.mock.results[0].value, "upload_interrupted");
  expect(storedBlobs(host)).toHaveLength(0);
  expect((await ada.api.getStorage()).usedBytes).toBe(0);
});

test("a full disk is named, and takes no quota", async () => {
  const { host, ada } = await startCommunity({
    settings: { LOG_LEVEL: "silent" },
  });
  const full = Object.assign(new Error("No space"), { code: "ENOSPC" });
  vi.spyOn(host.services.files, "put").mockRejectedValueOnce(full);

  await expectRefusal(upload(ada, Buffer.alloc(5 * MIB)), "disk_full");
  expect((await ada.api.getStorage()).usedBytes).toBe(0);
  await upload(ada);
});

test("an upload that is made again counts once, and cannot replace a sent file or another's", async () => {
  const { host, ada, ben, general } = await startCommunity();
  const id = randomUUID();
  await upload(ada, Buffer.from("first try"), "a", { id });
  const { url } = await upload(ada, PDF, "a", { id });
  await expectRefusal(upload(ben, PDF, "a", { id }), "file_already_sent");
  await ada.say(general, "", { attachmentIds: [id] });
  await expectRefusal(
    upload(ada, Buffer.from("swap"), "a", { id }),
    "file_already_sent",
  );

  expect(await bytesOf(ben, url)).toEqual(PDF);
  expect((await ada.api.getStorage()).usedBytes).toBe(PDF.length);
  await expect.poll(() => storedBlobs(host)).toEqual([PDF]);
});

test("a preview is a small picture, and takes no quota", async () => {
  const { ada } = await startCommunity();
  const { id: fileId, url, bytes } = await upload(ada, taggedMp4());
  const preview = (picture: Buffer) =>
    ada.api.uploadPreview({ fileId }, asFile(picture));
  const poster = await letterF(1);

  await expectRefusal(preview(Buffer.from("<svg/>")), "preview_invalid");
  await expectRefusal(
    preview(Buffer.concat([poster, Buffer.alloc(MIB)])),
    "preview_invalid",
  );
  expect(await preview(poster)).toMatchObject({ hasPreview: true });
  expect(await bytesOf(ada, `${url}?part=preview`)).toEqual(poster);
  expect((await ada.api.getStorage()).usedBytes).toBe(bytes);
});

test("a request without a file says what is missing", async () => {
  const { ada } = await startCommunity();
  await expectRefusal(ada.api.uploadFile(), "file_missing", { field: "file" });
});

test("an upload that is never sent is swept after a day", async () => {
  const clock = new ManualClock();
  const { host, ada, general } = await startCommunity({ clock });
  await upload(ada, Buffer.from("abandoned"));
  await ada.say(general, "", { attachmentIds: [(await upload(ada)).id] });

  clock.advance(DAY_MS + HOUR_MS);
  await expect.poll(() => storedBlobs(host)).toEqual([PDF]);
  expect((await ada.api.getStorage()).usedBytes).toBe(PDF.length);
});
