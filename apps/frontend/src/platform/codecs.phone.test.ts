import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { createVideoThumbnail, Video } from "react-native-compressor";
import { fileServices } from "./fileServices";
import { temporaryFile } from "./localFile";
import { pickPicture } from "./pickPicture";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));
jest.mock("react-native-compressor", () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  getVideoMetaData: async () => ({ duration: 12.5 }),
  createVideoThumbnail: jest.fn(),
}));

const { codecs } = fileServices;
const HOW = { longSide: 800, keepAlpha: false, quality: 0.7 };

function cached(name: string) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return file.uri;
}

function decodeAs(size: { width: number; height: number }) {
  const context = {
    release: jest.fn(),
    resize(to) {
      size = to;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async ({ format }) => ({
        ...size,
        uri: cached(`out.${format}`),
      }),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

const original = temporaryFile(cached("original"));

test("a picture is shrunk to fit, and never enlarged", async () => {
  decodeAs({ width: 3000, height: 4000 });
  expect(await codecs.redrawImage(original, "image/heic", HOW)).toMatchObject({
    width: 600,
    height: 800,
    file: { uri: cached("out.jpeg") },
  });
  decodeAs({ width: 30, height: 40 });
  expect(await codecs.redrawImage(original, "image/heic", HOW)).toMatchObject({
    width: 30,
  });
});

test("an avatar is redrawn with its transparency, as a file that can be uploaded", async () => {
  decodeAs({ width: 2000, height: 2000 });
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [original] });
  expect(await (await pickPicture()).file.text()).toBe("out.webp");
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: null });
  expect(await pickPicture()).toBeUndefined();
});

test("compressing can be cancelled, and its bare path becomes a file", async () => {
  const work = new AbortController();
  Video.compress.mockImplementation(async (_, { getCancellationId }) => {
    getCancellationId("job");
    work.abort();
    return cached("small.mp4").replace("file://", "");
  });
  const small = await codecs.compressVideo(original, 1280, {
    signal: work.signal,
    onProgress: jest.fn(),
  });

  expect(Video.cancelCompression).toHaveBeenCalledWith("job");
  expect(small.size).toBe("small.mp4".length);
});

test("a video gives its length and a poster, and leaves no frame behind", async () => {
  const path = cached("frame.jpeg");
  createVideoThumbnail.mockResolvedValue({ path });
  decodeAs({ width: 1080, height: 1920 });

  expect(await codecs.inspectVideo(original, HOW)).toMatchObject({
    durationSec: 12.5,
    poster: { width: 450, height: 800 },
  });
  expect(new File(path).exists).toBe(false);
});
