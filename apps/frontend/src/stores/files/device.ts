import type { Chunks } from "@bandstand/protocol";

/** Bytes on this device, read a piece at a time. */
export interface LocalFile {
  /** What a picture, a player or the share sheet opens. */
  readonly uri: string;
  readonly size: number;
  /** Gives fewer bytes where the file ends. */
  read: (start: number, length: number) => Promise<Uint8Array>;
  /** Frees what a picker or a codec made. A file on a `Disk` stays there. */
  release: () => void;
}

export interface PickedFile {
  name: string;
  file: LocalFile;
}

/** Files by path. Writing fails with `device_full`, and leaves no part behind. */
export interface Disk {
  write: (path: string, chunks: Chunks, mime?: string) => Promise<LocalFile>;
  open: (path: string, mime?: string) => Promise<LocalFile | undefined>;
  /** Removes a folder with all that it holds, if it is there. */
  remove: (folder: string) => Promise<void>;
}

export interface Progress {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface Size {
  width: number;
  height: number;
}

export interface Redraw {
  longSide: number;
  /** Chooses a format with an alpha channel; otherwise it is JPEG. */
  keepAlpha: boolean;
  /** From 0 to 1. */
  quality: number;
}

export type Picture = Size & { file: LocalFile };

/** Each fails when the file is damaged, or this device cannot decode it. */
export interface Codecs {
  /** An upright copy without metadata, no larger than it was. */
  redrawImage: (file: LocalFile, mime: string, how: Redraw) => Promise<Picture>;
  /** A ThumbHash, in base64. */
  hashImage: (file: LocalFile) => Promise<string>;
  /** An MP4 that every platform plays. It may well be larger. */
  compressVideo: (
    file: LocalFile,
    longSide: number,
    progress: Progress,
  ) => Promise<LocalFile>;
  inspectVideo: (
    file: LocalFile,
    poster: Redraw,
  ) => Promise<{ durationSec: number; poster: Picture }>;
}

interface UploadRequest extends Progress {
  url: string;
  token: string;
  file: LocalFile;
}

/** One recording, from the moment that the microphone opened. */
export interface Microphone {
  /** It stops by itself when the system takes the microphone away. */
  status: () => { isRecording: boolean; seconds: number; decibels: number };
  /** Gives what was recorded, as AAC in MP4. */
  finish: () => Promise<LocalFile>;
  discard: () => Promise<void>;
}

/** What the file stores ask of the device. */
export interface FileServices {
  /** Holds what is not sent yet. The system never clears it. */
  kept: Disk;
  /** Holds what is needed only while the app runs, such as decrypted files. */
  scratch: Disk;
  /** For the app's start: removes the temporary copies that an earlier run left. */
  clearLeftovers: () => Promise<void>;
  /** A picture that has been on screen, where `fetch` would ask the host for it again. */
  shownPicture: (url: string) => Promise<LocalFile | undefined>;
  codecs: Codecs;
  /** Posts a file from disk as multipart. Fails only when no answer comes. */
  upload: (request: UploadRequest) => Promise<{ status: number; body: string }>;
}

/** The largest size of the same shape that fits in a box, without enlarging. */
export function fitWithin({ width, height }: Size, box: Size): Size {
  const scale = Math.min(1, box.width / width, box.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function square(side: number): Size {
  return { width: side, height: side };
}
