import { randomBytes } from "node:crypto";
import { SEALED_CHUNK } from "@bandstand/protocol";
import { expect, test, vi } from "vitest";
import { storedBlobs, upload } from "../../../../backend/test/files";
import { cellsOf, letterF, UPRIGHT_F } from "../../../../backend/test/samples";
import { startChat } from "../../../test/chat";
import { startDm } from "../../../test/dms";
import { bytesAt, picked } from "../../../test/files";

const { plainBytes, overheadBytes } = SEALED_CHUNK;

async function sendInDm(
  compose: (profile, id: string) => Promise<object> | object,
) {
  const dm = await startDm();
  const { profile, pair, view } = dm;
  await profile.outbox.add(
    { id: pair },
    { body: "", ...(await compose(profile, pair)) },
  );
  await expect
    .poll(() => view.history.messages[0]?.shown.attachments[0]?.key)
    .toBeDefined();
  return {
    ...dm,
    sources: profile.files.sources,
    held: view.history.messages[0],
  };
}

const withFiles =
  (...files) =>
  (profile, id) => ({
    fileIds: profile.files.staging.attach({ id }, files).map((file) => file.id),
  });

test("a direct message's files open whole at any length, and the host learns only their sizes", async () => {
  const contents = [0, 1, plainBytes, 2 * plainBytes + 1].map((length) =>
    Buffer.alloc(length, "heron"),
  );
  const { host, sources, held } = await sendInDm(
    withFiles(
      picked("heron.jpg", await letterF(6)),
      ...contents.map((bytes) => picked("heron.txt", bytes)),
    ),
  );
  const [picture, ...files] = held.shown.attachments;

  expect(picture).toMatchObject({
    name: "heron.jpg",
    kind: "image",
    width: 120,
  });
  expect(
    await cellsOf(await bytesAt(await sources.uriOf(picture, "preview"))),
  ).toBe(UPRIGHT_F);
  for (const [index, file] of files.entries()) {
    expect(
      (await bytesAt(await sources.uriOf(file))).equals(contents[index]),
    ).toBe(true);
  }
  expect(JSON.stringify(held.stored.attachments)).not.toMatch(
    /heron|image|width/,
  );
  expect(storedBlobs(host).map((blob) => blob.includes("heronheron"))).toEqual(
    Array(6).fill(false),
  );
});

test("an encrypted file that was altered, reordered or cut short cannot be verified", async () => {
  const chunk = plainBytes + overheadBytes;
  const { host, sources, held } = await sendInDm(
    withFiles(picked("a.bin", randomBytes(3 * plainBytes))),
  );
  const [[key, sealed]] = host.services.files.contents;
  const forgeries = [
    Buffer.from(sealed).fill(0, 100, 120),
    Buffer.concat(
      [1, 0, 2].map((index) =>
        sealed.subarray(index * chunk, (index + 1) * chunk),
      ),
    ),
    sealed.subarray(0, 2 * chunk),
  ];

  for (const forged of forgeries) {
    host.services.files.contents.set(key, forged);
    await host.app.write(({ db }) =>
      db.updateTable("blobs").set({ bytes: forged.length }).execute(),
    );
    await expect(
      sources.uriOf(held.shown.attachments[0]),
    ).rejects.toMatchObject({ code: "file_unverified" });
  }
});

test("a screenful of pictures shares one request for passes", async () => {
  const { ben, profile } = await startChat();
  const files = await Promise.all([1, 2, 3].map(() => upload(ben)));
  const sign = vi.spyOn(profile.api, "signFiles");

  await Promise.all(
    files.map((file) => profile.files.sources.uriOf(file, "preview")),
  );
  await profile.files.sources.uriOf(files[0]);
  expect(sign).toHaveBeenCalledTimes(1);
});
