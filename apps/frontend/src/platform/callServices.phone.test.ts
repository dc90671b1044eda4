import { expect, jest, test } from "@jest/globals";
import notifee, { EventType } from "@notifee/react-native";
import { createAudioPlayer } from "expo-audio";
import {
  DeviceEventEmitter,
  NativeModules,
  Platform,
  Vibration,
} from "react-native";
import InCallManager from "react-native-incall-manager";
import { callServices } from "./callServices";
import { keepRunning } from "./foregroundService";

jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  ...jest.requireActual("@notifee/react-native/dist/types/Notification"),
  ...jest.requireActual("@notifee/react-native/dist/types/NotificationAndroid"),
  default: {
    registerForegroundService: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    createChannel: async ({ id }) => id,
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));
jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  getIsWiredHeadsetPluggedIn: async () => ({ isWiredHeadsetPluggedIn: false }),
}));
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
  })),
}));

const [PLAYBACK, MICROPHONE, MESSAGING] = [2, 128, 512];
const TALKING = { hasMicrophone: true, muted: false, loudspeaker: false };
const onAndroid = (value) =>
  Platform.select({ android: value, ios: undefined });
const shown = () => notifee.displayNotification.mock.lastCall?.[0];

function begin() {
  NativeModules.InCallManager = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const requests = {
    toggleMute: jest.fn(),
    leave: jest.fn(),
    resume: jest.fn(),
    setHeadset: jest.fn(),
  };
  return { requests, call: callServices.begin(requests) };
}

test("a call takes the sound's route, hears of a headset, and gives the route back", async () => {
  const { call, requests } = begin();
  await call.update({ ...TALKING, loudspeaker: true });
  await call.update(TALKING);
  expect(InCallManager.start).toHaveBeenCalledTimes(1);
  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([
    [true],
    [null],
  ]);

  DeviceEventEmitter.emit("WiredHeadset", { isPlugged: true });
  DeviceEventEmitter.emit("onAudioDeviceChanged", {
    availableAudioDeviceList: '["SPEAKER_PHONE","BLUETOOTH"]',
  });
  expect(requests.setHeadset).toHaveBeenLastCalledWith(true);
  DeviceEventEmitter.emit("onAudioFocusChange", {
    eventText: "AUDIOFOCUS_GAIN",
  });
  expect(requests.resume.mock.lastCall).toEqual(onAndroid([]));

  await call.end();
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
  expect(notifee.stopForegroundService.mock.lastCall).toEqual(onAndroid([]));
});

test("only Android runs a service, which claims the microphone once it is allowed and outlives the call if needed", async () => {
  notifee.stopForegroundService.mockClear();
  await keepRunning("other", { title: "Other work", types: [MESSAGING] });
  const { call, requests } = begin();
  const types = () => shown()?.android.foregroundServiceTypes;
  await call.update({ ...TALKING, hasMicrophone: false });
  expect(types()).toEqual(onAndroid([MESSAGING, PLAYBACK]));
  await call.update({ ...TALKING, muted: true });
  expect(types()).toEqual(onAndroid([MESSAGING, PLAYBACK, MICROPHONE]));
  const titles = shown()?.android.actions.map(({ title }) => title);
  expect(titles).toEqual(onAndroid(["Unmute", "Leave call"]));

  const [hearOffScreen] = notifee.onBackgroundEvent.mock.lastCall;
  await hearOffScreen({
    type: EventType.ACTION_PRESS,
    detail: { notification: shown(), pressAction: { id: "mute" } },
  });
  expect(requests.toggleMute.mock.lastCall).toEqual(onAndroid([]));

  await call.end();
  expect(shown()?.title).toBe(onAndroid("Other work"));
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  await keepRunning("other");
});

test("a ring loops and vibrates until it is stopped, and a chime frees itself", () => {
  const stop = callServices.playSound("ring");
  callServices.playSound("join");
  const [ring, chime] = createAudioPlayer.mock.results.map(
    ({ value }) => value,
  );
  for (const { addListener } of [ring, chime])
    addListener.mock.lastCall[1]({ didJustFinish: true });
  expect([ring.loop, chime.loop]).toEqual([true, false]);
  expect(chime.release).toHaveBeenCalledTimes(1);
  expect(ring.release).not.toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);

  stop();
  expect(ring.release).toHaveBeenCalledTimes(1);
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});
