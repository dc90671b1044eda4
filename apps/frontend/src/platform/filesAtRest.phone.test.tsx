import { randomBytes, randomUUID } from "node:crypto";
import { systemClock } from "@bandstand/client";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths, type Directory } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import sodium from "libsodium-wrappers";
import { Platform } from "react-native";
import { createVideoThumbnail, Video } from "react-native-compressor";
import { StagedPicture } from "../components/Attachments/StagedPicture";
import { ProfileContext } from "../contexts/profile";
import { Profile } from "../stores/Profile";
import { asyncStorage } from "./asyncStorage";
import { fileServices } from "./fileServices";
import { temporaryFile } from "./localFile";
import { withLock } from "./locks";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));
jest.mock("react-native-compressor", () => ({
  Video: { compress: jest.fn() },
  getVideoMetaData: async () => ({ duration: 3 }),
  createVideoThumbnail: jest.fn(),
}));
// Here a file's first word says what it is.
jest.mock("../stores/files/typeOf", () => ({
  async typeOf(file) {
    const [mime] = String.fromCharCode(...(await file.read(0, 20))).split(" ");
    return { mime, ext: mime.split("/")[1] };
  },
}));

const MARKER = "marker-in-the-bytes";

function leave(path: string, text = MARKER, place = Paths.cache): string {
  const file = new File(place, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

const filesIn = (folder: Directory): File[] =>
  folder
    .list()
    .flatMap((each) => (each instanceof File ? each : filesIn(each)));

const readable = () =>
  [Paths.cache, Paths.document]
    .flatMap(filesIn)
    .filter((file) => Buffer.from(file.bytesSync()).includes(MARKER))
    .map(({ uri }) => uri);

const entry = {
  id: randomUUID(),
  host: "https://host.test",
  user: { id: randomUUID() },
};
const conversation = { id: randomUUID() };

async function launch() {
  const services = {
    clock: systemClock,
    fetch: () => Promise.reject(new TypeError("No network")),
    storage: asyncStorage,
    secrets: asyncStorage,
    files: fileServices,
    withLock,
    randomBytes,
    loadSodium: () => sodium.ready.then(() => sodium),
  };
  const profile = new Profile(services, entry, jest.fn());
  await profile.files.restore();
  return profile;
}

test("a direct message's photo and video leave no readable copy, bar a preview while it is shown", async () => {
  ImageManipulator.manipulate.mockReturnValue({
    release: jest.fn(),
    renderAsync: async () => ({
      width: 8,
      height: 6,
      release: jest.fn(),
      saveAsync: async () => ({
        width: 8,
        height: 6,
        uri: leave(`ImageManipulator/${randomUUID()}`, `image/gif ${MARKER}`),
      }),
    }),
  });
  createVideoThumbnail.mockImplementation(async () => ({
    path: leave("thumbnails/frame.jpeg"),
  }));
  Video.compress.mockImplementation(async () =>
    leave("small.mp4", `video/webm ${MARKER}`),
  );
  jest.spyOn(Image, "generateThumbhashAsync").mockResolvedValue("AAAAAAAA");
  const picked = ["image/bmp", "video/avi"].map((mime) => ({
    name: "view",
    file: temporaryFile(leave(`ImagePicker/${mime}`, `${mime} ${MARKER}`)),
  }));
  expect(readable()).toHaveLength(2);

  const staged = (await launch()).files.staging.attach(conversation, picked);
  await Promise.all(staged.map((file) => file.ready()));
  expect(staged.map(({ info }) => info.kind)).toEqual(["image", "video"]);
  expect(readable()).toEqual([]);

  const restarted = await launch();
  const [photo] = restarted.files.staging.tray(conversation.id);
  await photo.ready();
  render(
    <ProfileContext value={restarted}>
      <QueryClientProvider client={new QueryClient()}>
        <StagedPicture file={photo} />
      </QueryClientProvider>
    </ProfileContext>,
  );
  const shown = () => screen.UNSAFE_getByType(Image).props.source;
  await waitFor(() => expect(readable()).toEqual([shown()]), { timeout: 5000 });
  screen.unmount();
  await waitFor(() => expect(readable()).toEqual([]), { timeout: 5000 });
});

test("what a killed app left behind goes at the next start, and nothing else does", async () => {
  const left = [
    "files/ada/opened/content.pdf",
    "ImagePicker/a.heic",
    "DocumentPicker/b.pdf",
    "ImageManipulator/c.jpg",
    "thumbnails/d.jpeg",
    Platform.select({ ios: "ExpoAudio/e.m4a", android: "Audio/e.m4a" }),
  ].map((path) => leave(path));
  const compressed =
    Platform.OS === "ios"
      ? leave("tmp/f.mp4", MARKER, Paths.document.parentDirectory)
      : leave("f.mp4");
  const others = [
    leave("ExponentAsset-1.ttf", "a font"),
    leave("files/ada/unsent/content.mp4", "a draft", Paths.document),
  ];

  await fileServices.clearLeftovers();
  expect(
    [...left, compressed, ...others].filter((uri) => new File(uri).exists),
  ).toEqual(others);
});

test("a sticker that the picker showed is read from the picture cache", async () => {
  const path = leave("pictures/1", "sticker").replace("file://", "");
  const find = jest.spyOn(Image, "getCachePathAsync");
  const address = "https://host.test/api/art/1";
  find.mockResolvedValueOnce(path).mockResolvedValueOnce(null);
  expect(await fileServices.shownPicture(address)).toMatchObject({ size: 7 });
  expect(await fileServices.shownPicture(address)).toBeUndefined();
});
