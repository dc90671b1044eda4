import { createRequire } from "node:module";
import type { Frame } from "./frames";
import type { RelayPlan } from "./messages";
import type { Sound } from "./Soundtrack";

// The package's own types lean on the browser's, which Node code is checked without.

interface Description {
  type: "offer" | "answer";
  sdp: string;
}

interface Track {
  kind: "audio" | "video";
}

export interface Sink {
  stop: () => void;
}

export interface PeerConnection {
  localDescription: Description;
  iceGatheringState: string;
  onicegatheringstatechange: () => void;
  setRemoteDescription: (description: Description) => Promise<void>;
  setLocalDescription: (description: Description) => Promise<void>;
  createAnswer: () => Promise<Description>;
  getReceivers: () => { track: Track }[];
  getStats: () => Promise<
    Map<string, { type: string; packetsReceived?: number }>
  >;
  close: () => void;
}

interface Wrtc {
  RTCPeerConnection: new (
    configuration: Pick<RelayPlan, "portRange">,
  ) => PeerConnection;
  nonstandard: {
    RTCVideoSink: new (
      track: Track,
    ) => Sink & { onframe: (event: { frame: Frame }) => void };
    RTCAudioSink: new (
      track: Track,
    ) => Sink & { ondata: (sound: Sound) => void };
    rgbaToI420: (rgba: Frame, i420: Frame) => void;
  };
}

export const { RTCPeerConnection, nonstandard } = createRequire(
  import.meta.url,
)("@roamhq/wrtc") as Wrtc;
