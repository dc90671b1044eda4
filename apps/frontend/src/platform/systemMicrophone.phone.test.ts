import { NativeModules, Platform } from "react-native";
import { Lifetime } from "../stores/Lifetime";
import { CameraRig } from "../stores/live/CameraRig";

jest.mock("./broadcast", () => ({}));
jest.useFakeTimers();

let isPluggedIn = true;
const opened: string[] = [];

// Only the native halves are played here, as their sources answer.
NativeModules.InCallManager = {
  getIsWiredHeadsetPluggedIn: async () => isPluggedIn,
};
NativeModules.WebRTCModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  enumerateDevices(answer) {
    const ios = isPluggedIn ? "Wireless GO" : "iPhone Microphone";
    const label = Platform.select({ ios, android: "Audio" });
    answer([{ kind: "audioinput", deviceId: "audio-1", label }]);
  },
};
const { mediaDevices } = jest.requireActual("react-native-webrtc");
const { rtc } = jest.requireActual("./rtc");
jest.spyOn(mediaDevices, "getUserMedia").mockImplementation(async (wanted) => {
  opened.push(...Object.keys(wanted));
  const track = { label: "", readyState: "live", addEventListener: jest.fn() };
  return { getTracks: () => [track] };
});

test("Go Live names the microphone that the system switches to, each time, and keeps its track", async () => {
  const [external, builtIn] = Platform.select({
    ios: ["Wireless GO", "iPhone Microphone"],
    android: ["External microphone", "Phone microphone"],
  });
  const services = { rtc, calls: {}, reportError: jest.fn() };
  const lifetime = new Lifetime(services);
  const notices = [];
  const rig = new CameraRig(
    { services, lifetime, link: {}, live: {} },
    {
      holdScreen: () => jest.fn(),
      onMicrophoneSwitched: (name) => notices.push(name),
    },
    "portrait",
  );
  async function nameWhen(pluggedIn: boolean) {
    isPluggedIn = pluggedIn;
    await jest.advanceTimersByTimeAsync(5000);
    return rig.microphoneName;
  }
  rig.watch();

  expect(await nameWhen(true)).toBe(external);
  expect(await nameWhen(false)).toBe(builtIn);
  expect(await nameWhen(true)).toBe(external);
  lifetime.end();
  await nameWhen(false);

  expect(notices).toEqual([builtIn, external]);
  expect(opened).toEqual(["video", "audio"]);
  expect(services.reportError).not.toHaveBeenCalled();
});
