import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { capture, pickDocuments, pickMedia } from "./pickFiles";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const { uri } = new File(Paths.cache, "4F2A.heic");
beforeAll(() => new File(uri).write("12345"));

test("the gallery gives originals, no more than there is room for", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri, fileName: "IMG_1.HEIC" }],
  });
  expect(await pickMedia(3)).toMatchObject([
    { name: "IMG_1.HEIC", file: { size: 5 } },
  ]);
  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
    {
      selectionLimit: 3,
      quality: 1,
      preferredAssetRepresentationMode: "current",
    },
  ]);
});

test("documents keep their names, and backing out gives none", async () => {
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri, name: "plan.pdf" }],
  });
  expect(await pickDocuments()).toMatchObject([
    { name: "plan.pdf", file: { uri } },
  ]);
  getDocumentAsync.mockResolvedValueOnce({ assets: null });
  expect(await pickDocuments()).toEqual([]);
});

test("the camera opens only with permission", async () => {
  launchCameraAsync.mockResolvedValue({ assets: [{ uri, fileName: null }] });
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(capture("images")).rejects.toMatchObject({
    code: "camera_not_allowed",
  });
  expect(launchCameraAsync).not.toHaveBeenCalled();

  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  expect(await capture("images")).toMatchObject([{ name: "4F2A.heic" }]);
});
