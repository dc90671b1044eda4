import { Refusal } from "@bandstand/protocol";
import { Linking, Platform } from "react-native";
import * as native from "react-native-webrtc";
import type { Rtc, ScreenCapture, VideoQuality } from "../stores/rtc";
import { claimAudio, type AudioClaim } from "./audioSession";
import { startBroadcast } from "./broadcast";
import { captureFrom } from "./mediaDevices";
import { followSystemMicrophone } from "./systemMicrophone";

// The library follows the web's API under types of its own. Stores use the web's.
const asNative = (track: MediaStreamTrack) =>
  track as unknown as native.MediaStreamTrack;

const microphones = new WeakMap<MediaStreamTrack, AudioClaim>();

function release(track: MediaStreamTrack): void {
  track.stop();
  asNative(track).release();
  microphones.get(track)?.release();
}

async function openScreen(
  quality: VideoQuality,
  signal?: AbortSignal,
): Promise<ScreenCapture | undefined> {
  if (Platform.OS === "ios" && !(await startBroadcast(quality, signal)))
    return undefined;
  try {
    const stream = await native.mediaDevices.getDisplayMedia({});
    const [video] = (stream as unknown as MediaStream).getVideoTracks();
    return video && { video };
  } catch (error) {
    if ((error as Error).message === "NotAllowedError") return undefined;
    throw new Refusal("screen_unavailable");
  }
}

const capture = captureFrom(
  () => native.mediaDevices as unknown as MediaDevices,
  (deviceId) => deviceId,
);

async function openMicrophone(deviceId?: string): Promise<MediaStreamTrack> {
  const track = await capture.openMicrophone(deviceId);
  microphones.set(track, claimAudio("selfManaged"));
  return track;
}

export const rtc: Rtc = {
  ...capture,
  ...followSystemMicrophone(capture.listDevices),
  connect: (configuration) =>
    new (native.RTCPeerConnection as unknown as typeof RTCPeerConnection)(
      configuration,
    ),
  openMicrophone,
  openScreen,
  release,
  // A phone plays what it receives by itself, wherever its sound is routed.
  play: (track) => ({
    setVolume: (volume) => asNative(track)._setVolume(volume),
    setSpeaker: () => Promise.resolve(),
    stop: () => asNative(track)._setVolume(0),
  }),
  openSettings: () => Linking.openSettings(),
};
