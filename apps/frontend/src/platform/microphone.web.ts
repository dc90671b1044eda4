import { Refusal } from "@bandstand/protocol";
import type { Microphone } from "../stores/files/device";
import { offline } from "../stores/files/offline";

function refused(error: unknown): never {
  const isDenied =
    error instanceof DOMException && error.name === "NotAllowedError";
  throw new Refusal(
    isDenied ? "microphone_not_allowed" : "microphone_unavailable",
  );
}

function decibelsOf(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / samples.length);
}

/** In a browser, expo-audio's recorder loses everything if the microphone is unplugged. */
export async function openMicrophone(): Promise<Microphone> {
  // Loaded first, so that nobody speaks a note that could not be kept.
  const { toVoiceNote } = await import("./transcode.web").catch(offline);
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: true })
    .catch(refused);
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream);
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  const startedAt = performance.now();

  async function stop() {
    recorder.stop();
    for (const track of stream.getTracks()) track.stop();
    await context.close();
  }

  return {
    status: () => ({
      isRecording: recorder.state === "recording",
      seconds: (performance.now() - startedAt) / 1000,
      decibels: decibelsOf(analyser),
    }),
    finish: () => stop().then(async () => toVoiceNote(await recorded)),
    discard: stop,
  };
}
