import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { act, render } from "@testing-library/react-native";
import { EventEmitter } from "expo";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { useVideoPlayer } from "expo-video";
import { AppState, NativeModules, Platform } from "react-native";
import { VideoPlayer } from "../components/Attachments/VideoPlayer";
import { VoicePlayback } from "../components/Attachments/VoicePlayback";
import { callServices } from "./callServices";
import { openMicrophone } from "./microphone";
import { rtc } from "./rtc";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  RecordingPresets: {},
  AudioModule: {
    AudioRecorder: jest.fn(() => ({
      uri: "file:///note.m4a",
      getStatus: () => ({}),
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      release: jest.fn(),
    })),
  },
}));
jest.mock("expo-video", () => ({
  useVideoPlayer: jest.fn(),
  VideoView: "VideoView",
}));
jest.mock("react-native-webrtc", () => ({
  mediaDevices: {
    getUserMedia: async () => ({
      getTracks: () => [{ stop: jest.fn(), release: jest.fn() }],
    }),
  },
}));
jest.mock("react-native-incall-manager", () => ({
  stop: jest.fn(),
  getIsWiredHeadsetPluggedIn: async () => ({}),
}));
jest.mock("@notifee/react-native", () =>
  jest.requireActual("@notifee/react-native/dist/types/NotificationAndroid"),
);
jest.mock("./foregroundService", () => ({ keepRunning: jest.fn() }));

const CHIME = { playsInSilentMode: false, interruptionMode: "mixWithOthers" };
const mode = () => setAudioModeAsync.mock.lastCall?.[0];
const lastPlayer = () => createAudioPlayer.mock.results.at(-1).value;
/** The session's mode at each moment that something began to play. */
let playedIn;

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = "active";
  NativeModules.InCallManager = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  playedIn = [];
  createAudioPlayer.mockImplementation(() => ({
    play: () => playedIn.push(mode()),
    pause: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    addListener: jest.fn(),
  }));
});
afterEach(() => jest.clearAllMocks());

async function messageArrives() {
  callServices.playSound("message");
  await jest.advanceTimersByTimeAsync(2000);
}

async function playVoiceNote() {
  const note = new VoicePlayback(async () => "file:///note.m4a", jest.fn());
  await note.play();
  return note;
}

test("a chime heeds silent mode and mixes with other apps, then puts the session back", async () => {
  await messageArrives();
  expect(playedIn).toEqual([CHIME]);
  expect(lastPlayer().release).toHaveBeenCalledTimes(1);
  expect(mode().playsInSilentMode).toBe(Platform.OS === "android");
});

test("messages that arrive together chime once, and none chimes off screen", async () => {
  await Promise.all([messageArrives(), messageArrives()]);
  AppState.currentState = "background";
  await messageArrives();
  expect(playedIn).toEqual([CHIME]);
});

test("a chime that the system refuses is dropped, and the next one plays", async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error("Insufficient priority"));
  await messageArrives();
  expect(playedIn).toEqual([]);
  await messageArrives();
  expect(playedIn).toEqual([CHIME]);
});

/** Each begins something, and gives the way to end it. */
const OTHER_SOUNDS = {
  "a ring": () => callServices.playSound("ring"),
  "a call": () => callServices.begin({ setHeadset: jest.fn() }).end,
  "a recording": async () => (await openMicrophone()).finish,
  async "a stream"() {
    const track = await rtc.openMicrophone();
    return () => rtc.release(track);
  },
  async "a voice note"() {
    await playVoiceNote();
    const [, hear] = lastPlayer().addListener.mock.lastCall;
    return () => hear({ playing: false, didJustFinish: true });
  },
  "a video"() {
    const video = Object.assign(new EventEmitter(), { play: jest.fn() });
    const say = (isPlaying) =>
      act(() => video.emit("playingChange", { isPlaying }));
    useVideoPlayer.mockReturnValue(video);
    render(<VideoPlayer uri="file:///walk.mp4" onFailure={jest.fn()} />);
    say(true);
    return () => say(false);
  },
};

test.each(Object.entries(OTHER_SOUNDS))(
  "a message leaves %s undisturbed, and chimes again afterwards",
  async (_, begin) => {
    const end = await begin();
    playedIn = [];
    setAudioModeAsync.mockClear();
    await messageArrives();
    expect(playedIn).toEqual([]);
    expect(setAudioModeAsync).not.toHaveBeenCalled();

    await end();
    await messageArrives();
    expect(playedIn).toEqual([CHIME]);
  },
);

test("a voice note is heard in silent mode, also when it resumes after a chime", async () => {
  const note = await playVoiceNote();
  note.pause();
  await messageArrives();
  await note.play();
  note.close();
  expect(playedIn.map((each) => each.playsInSilentMode)).toEqual([
    true,
    false,
    true,
  ]);
});

test("a voice note played in a call leaves the call's session alone", async () => {
  const call = callServices.begin({ setHeadset: jest.fn() });
  (await playVoiceNote()).close();
  expect(playedIn).toHaveLength(1);
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  await call.end();
});
