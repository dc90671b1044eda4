import { FILE_LIMITS, Refusal } from "@bandstand/protocol";
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from "expo-audio";
import type { Microphone } from "../stores/files/device";
import { temporaryFile } from "./localFile";

/** AAC in MP4, on both systems. */
const VOICE: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

// While recording is allowed, iOS plays everything through the earpiece.
const allowRecording = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

export async function openMicrophone(): Promise<Microphone> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw new Refusal("microphone_not_allowed");

  await allowRecording(true);
  const recorder = new AudioModule.AudioRecorder(VOICE);
  const close = () => {
    recorder.release();
    return allowRecording(false);
  };
  try {
    await recorder.prepareToRecordAsync(VOICE);
    recorder.record({ forDuration: FILE_LIMITS.voiceNoteSec });
  } catch {
    await close();
    throw new Refusal("microphone_unavailable");
  }

  async function finish() {
    try {
      // A call only pauses it; at its time limit it has stopped already.
      if (recorder.getStatus().canRecord) await recorder.stop();
      if (!recorder.uri) throw new Refusal("microphone_unavailable");
      return temporaryFile(recorder.uri);
    } finally {
      await close();
    }
  }

  return {
    status() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      const decibels = metering ?? -Infinity;
      return { isRecording, seconds: durationMillis / 1000, decibels };
    },
    finish,
    discard: async () => (await finish()).release(),
  };
}
