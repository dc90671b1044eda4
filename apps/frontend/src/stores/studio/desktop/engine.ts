import type { LocalFile, Size } from "../../files/device";
import type { Rect } from "./scenes";

export const PROGRAM_FRAME_RATE = 30;
export const CLIP_SEC = 30;

/** A picture, by its key, and where it goes. */
export interface Layer {
  key: string;
  rect: Rect;
  isCropped: boolean;
}

export interface ChatLine {
  author: string;
  text: string;
}

/** A picture that changes only when it is told to. */
export type Still =
  | { kind: "image"; file: LocalFile }
  | { kind: "text"; text: string; hasPlate: boolean; size: Size }
  | { kind: "chat"; lines: ChatLine[]; size: Size; programHeight: number };

/** A clip or a recording. */
export interface Take {
  name: string;
  kind: "clip" | "recording";
  madeAt: number;
  bytes: number;
  /** Null for one that was cut off before anything playable was written. */
  seconds: number | null;
}

/** What the studio asks of the PC: drawing, mixing, encoding and a disk. Failures are Refusals. */
export interface Engine {
  readonly program: { video: MediaStreamTrack; audio: MediaStreamTrack };
  /** Empties the replay buffer. Not while recording. */
  resize: (size: Size) => Promise<void>;
  /** From back to front. With `fadeMs`, what was shown fades into them. */
  show: (layers: Layer[], fadeMs: number) => Promise<void>;
  setTrack: (key: string, track: MediaStreamTrack) => Promise<void>;
  setStill: (key: string, still: Still) => Promise<void>;
  clear: (key: string) => Promise<void>;

  setSound: (input: string, track: MediaStreamTrack | undefined) => void;
  setVolume: (input: string, volume: number) => void;
  /** The recent peak after the fader, from 0 to 1. */
  peakOf: (input: string) => number;

  setBuffering: (on: boolean) => Promise<void>;
  setRecording: (on: boolean) => Promise<void>;
  saveClip: () => Promise<void>;
  /** Newest first. */
  listTakes: () => Promise<Take[]>;
  close: () => Promise<void>;
}

export interface EngineOptions {
  /** Where takes are kept on the device's `kept` disk. */
  folder: string;
  /** Recording has stopped by itself, and perhaps the replay buffer too. */
  onFault: (error: unknown, isBuffering: boolean) => void;
}
