import { FILE_LIMITS, Refusal } from "@bandstand/protocol";
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type RecordingOptions,
} from "expo-audio";
import type { Microphone } from "../stores/files/device";
import { claimAudio } from "./audioSession";
import { temporaryFile } from "./localFile";

/** AAC in MP4, on both systems. */
const VOICE: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export async function openMicrophone(): Promise<Microphone> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw new Refusal("microphone_not_allowed");

  const audio = claimAudio("recording");
  await audio.ready.catch(() => {
    audio.release();
    throw new Refusal("microphone_unavailable");
  });
  const recorder = new AudioModule.AudioRecorder(VOICE);
  const close = () => {
    recorder.release();
    audio.release();
  };
  try {
    await recorder.prepareToRecordAsync(VOICE);
    recorder.record({ forDuration: FILE_LIMITS.voiceNoteSec });
  } catch {
    close();
    throw new Refusal("microphone_unavailable");
  }

  async function finish() {
    try {
      // A call only pauses it; at its time limit it has stopped already.
      if (recorder.getStatus().canRecord) await recorder.stop();
      if (!recorder.uri) throw new Refusal("microphone_unavailable");
      return temporaryFile(recorder.uri);
    } finally {
      close();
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
