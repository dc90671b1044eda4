import { KIB } from "../limits";
import { Refusal } from "../refusal";
import type { FilePart } from "./files";

/** An encrypted file is a run of chunks, each sealed on its own. */
export const SEALED_CHUNK = {
  plainBytes: 256 * KIB,
  overheadBytes: 16,
} as const;

/** What a file weighs once encrypted. An empty one still has one chunk. */
export function sealedSize(bytes: number): number {
  const chunks = Math.max(1, Math.ceil(bytes / SEALED_CHUNK.plainBytes));
  return bytes + chunks * SEALED_CHUNK.overheadBytes;
}

export function unsealedSize(bytes: number): number {
  const { plainBytes, overheadBytes } = SEALED_CHUNK;
  const chunks = Math.ceil(bytes / (plainBytes + overheadBytes));
  return Math.max(0, bytes - chunks * overheadBytes);
}

/** A file on its way, in pieces of any size, so that it is never whole in memory. */
export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Where a chunk belongs. Sealing binds it, so none can be moved or dropped. */
export interface ChunkPlace {
  part: FilePart;
  index: number;
  last: boolean;
}

/** The one step that a direct message adds to sending and showing a file. */
export interface FileCipher {
  /** A key seals one upload: its content and its preview, once each. */
  newKey: () => string;
  /** The result is longer by exactly `SEALED_CHUNK.overheadBytes`. */
  seal: (key: string, place: ChunkPlace, plain: Uint8Array) => Uint8Array;
  /** Throws unless that key sealed it for that place. */
  open: (key: string, place: ChunkPlace, sealed: Uint8Array) => Uint8Array;
}

/** Pieces of one size. The last may be shorter, and is empty only if all is. */
async function* evenly(
  chunks: Chunks,
  size: number,
): AsyncGenerator<{ bytes: Uint8Array; index: number; last: boolean }> {
  let bytes = new Uint8Array(size);
  let filled = 0;
  let index = 0;
  for await (const chunk of chunks) {
    for (let taken = 0; taken < chunk.length;) {
      if (filled === size) {
        yield { bytes, index: index++, last: false };
        bytes = new Uint8Array(size);
        filled = 0;
      }
      const piece = chunk.subarray(taken, taken + size - filled);
      bytes.set(piece, filled);
      filled += piece.length;
      taken += piece.length;
    }
  }
  yield { bytes: bytes.slice(0, filled), index, last: true };
}

export async function* sealChunks(
  cipher: FileCipher,
  key: string,
  part: FilePart,
  plain: Chunks,
): AsyncGenerator<Uint8Array> {
  const pieces = evenly(plain, SEALED_CHUNK.plainBytes);
  for await (const { bytes, index, last } of pieces) {
    yield cipher.seal(key, { part, index, last }, bytes);
  }
}

/** Nothing that it gives may be shown until it has ended without an error. */
export async function* openChunks(
  cipher: FileCipher,
  key: string,
  part: FilePart,
  sealed: Chunks,
): AsyncGenerator<Uint8Array> {
  const { plainBytes, overheadBytes } = SEALED_CHUNK;
  const pieces = evenly(sealed, plainBytes + overheadBytes);
  for await (const { bytes, index, last } of pieces) {
    let plain: Uint8Array;
    try {
      plain = cipher.open(key, { part, index, last }, bytes);
    } catch {
      throw new Refusal("file_unverified");
    }
    yield plain;
  }
}
