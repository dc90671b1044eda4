import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { systemClock } from "@bandstand/client";
import { afterEach, expect, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import sodium from "libsodium-wrappers";
import { Linking } from "react-native";
import { FakePushGateway } from "../../../../dev/app/FakePushGateway";
import { DeviceContext } from "../../src/contexts/device";
import { asyncStorage } from "../../src/platform/asyncStorage";
import { host } from "../../src/platform/host";
import { withLock } from "../../src/platform/locks";
import { Device } from "../../src/stores/Device";
import type { Services } from "../../src/stores/services";
import { memoryFiles } from "../files";

// Native modules that the screens import, and that cannot load under Node.
jest.mock(
  "@expensify/react-native-live-markdown/src/MarkdownTextInput",
  () => jest.requireActual("react-native").TextInput,
);
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-video", () => ({}));
jest.mock("react-native-compressor", () => ({}));
jest.mock("react-native-webrtc", () => ({
  RTCView: "RTCView",
  MediaStream: class {
    toURL = () => "stream";
    release = () => undefined;
  },
}));

let running: Device | undefined;
const failures: unknown[] = [];

afterEach(async () => {
  act(() => running?.stop());
  await AsyncStorage.clear();
  expect(failures.splice(0)).toEqual([]);
});

/**
 * Starts the whole phone app from a link, with no socket. `answers` has what
 * hosts reply, by "METHOD url"; anything else is out of reach, unless
 * `services` brings a network.
 * Import this before anything that loads the router, which must find its mocks in place.
 */
export async function renderApp(
  link: string,
  answers: Record<string, unknown>,
  services: Partial<Services> = {},
) {
  const requests: { call: string; body: unknown }[] = [];
  const device = new Device({
    clock: systemClock,
    async fetch(url, { method, body }) {
      const call = `${method} ${url}`;
      requests.push({ call, body: body && JSON.parse(body) });
      if (!(call in answers)) throw new TypeError("Network request failed");
      return { status: 200, text: async () => JSON.stringify(answers[call]) };
    },
    preferences: asyncStorage,
    storage: asyncStorage,
    secrets: asyncStorage,
    watchNetwork(listener) {
      listener(false);
      return () => undefined;
    },
    watchForeground: () => () => undefined,
    withLock,
    randomBytes,
    loadSodium: () => sodium.ready.then(() => sodium),
    loadMarkdown: () => import("@bandstand/protocol/markdown"),
    files: memoryFiles(),
    push: new FakePushGateway(),
    reportError: (error) => failures.push(error),
    deviceName: "Maya's phone",
    host,
    ...services,
  });
  running = device;
  await sodium.ready;
  await device.start();
  // Android and iOS each have their own way to tell an app what opened it.
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link);
  jest
    .spyOn(jest.requireMock("expo-linking"), "getLinkingURL")
    .mockReturnValue(link);
  const app = renderRouter(join(__dirname, "../../src/app"), {
    initialUrl: null,
    wrapper: ({ children }) => (
      <DeviceContext value={device}>{children}</DeviceContext>
    ),
  });
  // The language is set a moment after the first drawing.
  await act(async () => undefined);
  return { device, requests, address: () => app.getPathname() };
}
