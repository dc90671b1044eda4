import type { Cancel } from "@bandstand/client";

export type Facing = "user" | "environment";

/** In landscape. A portrait picture swaps its sides. */
export interface VideoQuality {
  width: number;
  height: number;
  frameRate: number;
}

export interface CameraRequest extends VideoQuality {
  /** Wins over `facing`. One that has gone gives way to any other. */
  deviceId?: string;
  facing?: Facing;
}

export interface ScreenCapture {
  video: MediaStreamTrack;
  /** Where the browser offers it, and the user ticks the box. */
  audio?: MediaStreamTrack;
}

export interface MediaDevice {
  kind: "microphone" | "camera" | "speaker";
  id: string;
  label: string;
}

export interface Playback {
  /** From 0 to 1. */
  setVolume: (volume: number) => void;
  setSpeaker: (deviceId: string | undefined) => Promise<void>;
  stop: () => void;
}

/**
 * WebRTC and capture. Opening refuses with `<source>_not_allowed` when that is
 * denied, and `<source>_unavailable` when it is absent or busy.
 */
export interface Rtc {
  connect: (configuration: RTCConfiguration) => RTCPeerConnection;
  openMicrophone: (deviceId?: string) => Promise<MediaStreamTrack>;
  /** To flip, release the open one first: many phones run one camera at a time. */
  openCamera: (request: CameraRequest) => Promise<MediaStreamTrack>;
  /** Absent where a screen cannot be captured. Gives nothing if the picker is dismissed. */
  openScreen?: (
    quality: VideoQuality,
    signal?: AbortSignal,
  ) => Promise<ScreenCapture | undefined>;
  /** Ends a capture. On phones, `track.stop()` alone would keep hold of the device. */
  release: (track: MediaStreamTrack) => void;
  listDevices: () => Promise<MediaDevice[]>;
  watchDevices: (onChange: () => void) => Cancel;
  /** Plays someone else's sound. */
  play: (track: MediaStreamTrack) => Playback;
  /** Absent in a browser, which lets no page open its settings. */
  openSettings?: () => Promise<void>;
}
