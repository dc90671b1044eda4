import type { StreamChatLine } from "@bandstand/protocol";

/** A program and its first arguments. */
export type CommandLine = [program: string, ...args: string[]];

export interface Size {
  width: number;
  height: number;
}

export interface Captions {
  title: string;
  name: string;
}

/** All that a relay is told. It never learns a key, or where the stream goes. */
export interface RelayPlan {
  ffmpeg: CommandLine;
  size: Size;
  overlay?: Captions;
  coverText: string;
  publicIp?: string;
  portRange?: { min: number; max: number };
}

export type ToRelay =
  | { kind: "plan"; plan: RelayPlan }
  | { kind: "offer"; offerId: string; sdp: string }
  | { kind: "cover"; isUp: boolean }
  | { kind: "chat"; lines: StreamChatLine[] };

export type FromRelay =
  | { kind: "answer"; offerId: string; sdp: string }
  /** Media has arrived since the last of these. */
  | { kind: "flowing" }
  | { kind: "overlay"; png: string };
