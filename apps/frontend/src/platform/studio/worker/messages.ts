import type { ErrorCode } from "@bandstand/protocol";
import type { Size } from "../../../stores/files/device";
import type { Layer, Take } from "../../../stores/studio/desktop/engine";

export const SAMPLE_RATE = 48_000;

/** What the page asks of the worker. */
export interface WorkerCalls {
  start: (
    picture: WritableStream<VideoFrame>,
    sound: ReadableStream<AudioData>,
    takes: FileSystemDirectoryHandle,
  ) => void;
  resize: (size: Size) => Promise<void>;
  show: (layers: Layer[], fadeMs: number) => void;
  setPicture: (
    key: string,
    picture: ImageBitmap | ReadableStream<VideoFrame> | undefined,
  ) => void;
  setBuffering: (on: boolean) => Promise<void>;
  setRecording: (on: boolean) => Promise<void>;
  saveClip: () => Promise<void>;
  listTakes: () => Promise<Take[]>;
}

export interface Call {
  id: number;
  name: keyof WorkerCalls;
  args: unknown[];
}

/** An error crosses to the page as its message, which is a code if it is one of ours. */
export type Reply =
  | { id: number; value?: unknown; failure?: string }
  | { fault: string; isBuffering: boolean };

export const failure = (code: ErrorCode, cause?: unknown): Error =>
  new Error(code, { cause });
