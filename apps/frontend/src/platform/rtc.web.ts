import { Refusal } from "@bandstand/protocol";
import type { Playback, Rtc, ScreenCapture, VideoQuality } from "../stores/rtc";
import { captureFrom } from "./mediaDevices";

async function openScreen({
  width,
  height,
  frameRate,
}: VideoQuality): Promise<ScreenCapture | undefined> {
  try {
    const stream = await navigator.mediaDevices.getDisplayMedia({
      video: {
        width: { ideal: width, max: width },
        height: { ideal: height, max: height },
        frameRate: { ideal: frameRate, max: frameRate },
      },
      // It is not a voice to be cleaned up, and others must not hear themselves in it.
      audio: {
        noiseSuppression: false,
        autoGainControl: false,
        restrictOwnAudio: true,
      } as MediaTrackConstraints,
    });
    const [video] = stream.getVideoTracks();
    return video && { video, audio: stream.getAudioTracks()[0] };
  } catch (error) {
    const { name, message } = error as Error;
    if (name !== "NotAllowedError") throw new Refusal("screen_unavailable");
    // Only its wording tells the system's refusal from a dismissed picker.
    if (message.includes("system")) throw new Refusal("screen_not_allowed");
    return undefined;
  }
}

function play(track: MediaStreamTrack): Playback {
  const audio = document.createElement("audio");
  audio.autoplay = true;
  audio.srcObject = new MediaStream([track]);
  document.body.append(audio);
  return {
    setVolume(volume) {
      audio.volume = volume;
      // Safari on phones ignores the volume.
      audio.muted = volume === 0;
    },
    async setSpeaker(deviceId = "") {
      // A browser that cannot choose lists no speakers, and has no `sinkId`.
      if (deviceId || audio.sinkId) await audio.setSinkId(deviceId);
    },
    stop() {
      audio.srcObject = null;
      audio.remove();
    },
  };
}

// Phone browsers cannot capture a screen, and a page on plain HTTP can capture nothing.
const capturesScreen =
  isSecureContext && "getDisplayMedia" in navigator.mediaDevices;

export const rtc: Rtc = {
  ...captureFrom(
    () => navigator.mediaDevices,
    (exact) => ({ exact }),
  ),
  watchDevices(onChange) {
    const { mediaDevices } = navigator;
    mediaDevices.addEventListener("devicechange", onChange);
    return () => mediaDevices.removeEventListener("devicechange", onChange);
  },
  connect: (configuration) => new RTCPeerConnection(configuration),
  openScreen: capturesScreen ? openScreen : undefined,
  release: (track) => track.stop(),
  play,
};
