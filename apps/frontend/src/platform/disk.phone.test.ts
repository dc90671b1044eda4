import { File, Paths, UploadType } from "expo-file-system";
import { asUpload } from "./asUpload";
import { keptDisk, scratchDisk } from "./disk";
import { temporaryFile } from "./localFile";
import { uploadFile } from "./uploadFile";

const CHUNKS = [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5)];

function* cutShort() {
  yield CHUNKS[0];
  throw new Error("Cut short");
}

afterEach(() => jest.restoreAllMocks());

test("a kept file is written in pieces, read by range, and lasts until its folder is removed", async () => {
  (await keptDisk.write("ada/one/content.jpg", CHUNKS)).release();
  await scratchDisk.remove("ada");
  const file = await keptDisk.open("ada/one/content.jpg");

  expect(file.uri.startsWith(Paths.document.uri)).toBe(true);
  expect([...(await file.read(2, 2))]).toEqual([3, 4]);
  expect([...(await file.read(4, 100))]).toEqual([5]);
  expect([...(await file.read(9, 1))]).toEqual([]);
  expect([...(await asUpload(file).bytes())]).toEqual([1, 2, 3, 4, 5]);

  await keptDisk.remove("ada/one");
  expect(await keptDisk.open("ada/one/content.jpg")).toBeUndefined();
});

test("a write that fails leaves nothing behind, and a full device is named", async () => {
  await expect(keptDisk.write("ben/content", cutShort())).rejects.toThrow(
    "Cut short",
  );
  expect(await keptDisk.open("ben/content")).toBeUndefined();
  expect(await keptDisk.open("ben/content.part")).toBeUndefined();

  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);
  await expect(keptDisk.write("ben/content", cutShort())).rejects.toMatchObject(
    { code: "device_full" },
  );
});

test("a picker's copy is deleted when it is released", () => {
  const copy = new File(Paths.cache, "copy.jpg");
  copy.write("pixels");
  temporaryFile(copy.uri).release();
  expect(copy.exists).toBe(false);
});

test("the system uploads a file from disk, and reports its progress", async () => {
  const upload = jest
    .spyOn(File.prototype, "upload")
    .mockImplementation(async (_, { onProgress }) => {
      onProgress({ bytesSent: 1, totalBytes: 4 });
      return { status: 413, body: "{}", headers: {} };
    });
  const [url, { signal }, onProgress] = [
    "https://host.test/api/files",
    new AbortController(),
    jest.fn(),
  ];
  const file = await scratchDisk.write("up/content", CHUNKS);

  expect(
    await uploadFile({ url, token: "t", file, signal, onProgress }),
  ).toMatchObject({ status: 413 });
  expect(upload.mock.calls).toMatchObject([
    [
      url,
      {
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        headers: { authorization: "Bearer t" },
        signal,
      },
    ],
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});
