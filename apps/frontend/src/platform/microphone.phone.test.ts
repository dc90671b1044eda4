import {
  AudioModule,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { File, Paths } from "expo-file-system";
import { openMicrophone } from "./microphone";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: ".m4a" } },
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(),
}));

function nextRecorder() {
  const note = new File(Paths.cache, "note.m4a");
  note.write("sound");
  const state = {
    canRecord: true,
    isRecording: true,
    durationMillis: 40_000,
    metering: -12,
  };
  const recorder = {
    uri: note.uri,
    getStatus: () => state,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  return { note, state, recorder };
}

test("a recording that a call paused is finished whole, and sound returns to the speaker", async () => {
  const { note, state, recorder } = nextRecorder();
  const microphone = await openMicrophone();
  expect(recorder.record).toHaveBeenCalledWith({ forDuration: 300 });
  state.isRecording = false;

  expect(microphone.status()).toEqual({
    isRecording: false,
    seconds: 40,
    decibels: -12,
  });
  expect(await microphone.finish()).toMatchObject({ uri: note.uri, size: 5 });
  expect(recorder.stop).toHaveBeenCalled();
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([
    { allowsRecording: false },
  ]);
});

test("a discarded recording is deleted", async () => {
  const { note } = nextRecorder();
  await (await openMicrophone()).discard();
  expect(note.exists).toBe(false);
});

test("a microphone that is refused or busy says which", async () => {
  const { recorder } = nextRecorder();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(openMicrophone()).rejects.toMatchObject({
    code: "microphone_not_allowed",
  });

  recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error("In use"));
  await expect(openMicrophone()).rejects.toMatchObject({
    code: "microphone_unavailable",
  });
  expect(recorder.release).toHaveBeenCalled();
});
