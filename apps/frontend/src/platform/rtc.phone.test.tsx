import { beforeEach, expect, jest, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { Linking, NativeModules, Platform } from "react-native";
import { mediaDevices, MediaStream } from "react-native-webrtc";
import { BroadcastPicker } from "./broadcast";
import { rtc } from "./rtc";
import { VideoView } from "./VideoView";

const mockShared = new Map();

jest.mock("react-native-webrtc", () => ({
  mediaDevices: {
    getUserMedia: jest.fn(),
    getDisplayMedia: jest.fn(),
    enumerateDevices: async () => [
      { kind: "videoinput", deviceId: "1", label: "Wide" },
    ],
  },
  MediaStream: jest.fn(() => ({ toURL: () => "stream", release: jest.fn() })),
  RTCView: "RTCView",
  ScreenCapturePickerView: "Picker",
}));
jest.mock("@bacons/apple-targets", () => ({
  ExtensionStorage: jest.fn(() => ({
    get: (key) => mockShared.get(key) ?? null,
    set: (key, value) => mockShared.set(key, value),
    remove: (key) => mockShared.delete(key),
  })),
}));

const QUALITY = { width: 1280, height: 720, frameRate: 15 };
const track = { stop: jest.fn(), release: jest.fn(), _setVolume: jest.fn() };
const stream = { getTracks: () => [track], getVideoTracks: () => [track] };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

async function shareScreen(onPicker: () => unknown) {
  NativeModules.ScreenCapturePickerViewManager = { show: onPicker };
  render(<BroadcastPicker />);
  const opening = rtc.openScreen(QUALITY);
  await jest.advanceTimersByTimeAsync(30_000);
  return opening;
}

test("a denied device is told apart from one that will not open", async () => {
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: "SecurityError" });
  await expect(rtc.openCamera(QUALITY)).rejects.toMatchObject({
    code: "camera_not_allowed",
  });
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: "DOMException" });
  await expect(rtc.openMicrophone()).rejects.toMatchObject({
    code: "microphone_unavailable",
  });
});

test("a camera that has gone gives way to the side that was asked for, and is handed back on release", async () => {
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  await rtc.openCamera({ ...QUALITY, deviceId: "1" });
  rtc.release(
    await rtc.openCamera({ ...QUALITY, deviceId: "2", facing: "environment" }),
  );
  expect(mediaDevices.getUserMedia.mock.calls).toEqual([
    [{ video: { ...QUALITY, facingMode: "user", deviceId: "1" } }],
    [{ video: { ...QUALITY, facingMode: "environment" } }],
  ]);
  expect(track.release).toHaveBeenCalledTimes(1);
});

test("sharing the screen gives its track, and on iOS tells the extension the plan's limits", async () => {
  mediaDevices.getDisplayMedia.mockResolvedValue(stream);
  expect(await shareScreen(() => mockShared.set("started", "yes"))).toEqual({
    video: track,
  });
  expect(Object.fromEntries(mockShared)).toEqual(
    Platform.select({
      ios: { longSide: 1280, shortSide: 720, frameRate: 15, started: "yes" },
      android: {},
    }),
  );
});

test("a dismissed screen picker is no failure", async () => {
  mediaDevices.getDisplayMedia.mockRejectedValue({
    message: "NotAllowedError",
  });
  expect(await shareScreen(() => undefined)).toBeUndefined();
  expect(mediaDevices.getDisplayMedia).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});

test("someone's volume is set on their track, and settings are the system's", async () => {
  const playback = rtc.play(track);
  playback.setVolume(0.4);
  playback.stop();
  expect(track._setVolume.mock.calls).toEqual([[0.4], [0]]);
  await rtc.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a video view gives back its stream, but not the track that it was lent", () => {
  render(<VideoView track={track} label="Your camera" mirror />);
  expect(screen.getByLabelText("Your camera").props).toMatchObject({
    streamURL: "stream",
    mirror: true,
  });
  screen.unmount();
  expect(MediaStream.mock.results[0].value.release).toHaveBeenCalledWith(false);
});
