import { Directory, File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { saveFile, shareFile } from "./saveFile";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const report = {
  name: "Отчёт 報告 50% #2.pdf",
  mime: "application/pdf",
  kind: "file",
} as const;
const photo = { name: "ridge.jpg", mime: "image/jpeg", kind: "image" } as const;
const ADDRESS = "https://host.test/api/files/1/signed";
const decrypted = new File(Paths.cache, "content.pdf");

beforeAll(() => decrypted.write("the report"));
jest.useFakeTimers();

test("a file is shared under its own name, from a copy that lasts a minute", async () => {
  await shareFile(report, decrypted.uri);
  const shared = new File(shareAsync.mock.calls[0][0]);
  jest.advanceTimersByTime(59_000);
  expect([shared.name, await shared.text()]).toEqual([
    report.name,
    "the report",
  ]);
  jest.advanceTimersByTime(1000);
  expect(shared.exists).toBe(false);
});

test("a photo is saved to the gallery, asking only for leave to add to it", async () => {
  expect(await saveFile(photo, ADDRESS)).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/ridge\.jpg$/),
  );
  jest.advanceTimersByTime(0);
  expect(new File(Asset.create.mock.lastCall[0]).exists).toBe(false);

  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(saveFile(photo, ADDRESS)).rejects.toMatchObject({
    code: "photos_not_allowed",
  });
});

test("another file is saved to a folder, unless the user backs out", async () => {
  const pick = jest.spyOn(Directory, "pickDirectoryAsync");
  pick.mockRejectedValueOnce(
    Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" }),
  );
  expect(await saveFile(report, decrypted.uri)).toBe(false);

  pick.mockResolvedValueOnce(Paths.document);
  expect(await saveFile(report, decrypted.uri)).toBe(true);
  expect(Paths.document.list().map(({ name }) => name)).toEqual([report.name]);
});
