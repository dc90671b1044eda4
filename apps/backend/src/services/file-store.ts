import type { Readable } from "node:stream";

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredFile {
  key: string;
  bytes: number;
}

/** Keeps files under keys of the form `folder/name`, which are ours and never a user's text. */
export interface FileStore {
  /** Gives the size. If the source fails, nothing is kept. */
  put: (key: string, source: AsyncIterable<Uint8Array>) => Promise<number>;
  /** Gives nothing if there is no such file. */
  get: (key: string, range?: ByteRange) => Promise<Readable | undefined>;
  /** Deleting what is not there is no error. */
  delete: (key: string) => Promise<void>;
  list: (folder: string) => AsyncIterable<StoredFile>;
}
