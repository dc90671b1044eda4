import { SEALED_CHUNK } from "@bandstand/protocol";
import type { LocalFile } from "./device";

const CHUNK_BYTES = SEALED_CHUNK.plainBytes;

export async function* chunksOf(
  file: LocalFile,
  start = 0,
  end = file.size,
): AsyncGenerator<Uint8Array> {
  for (let at = start; at < end; at += CHUNK_BYTES) {
    yield await file.read(at, Math.min(CHUNK_BYTES, end - at));
  }
}

export function* zeros(length: number): Generator<Uint8Array> {
  for (let left = length; left > 0; left -= CHUNK_BYTES) {
    yield new Uint8Array(Math.min(CHUNK_BYTES, left));
  }
}

/** Always of the length asked for: past the end of the file, it reads as zeros. */
export async function viewAt(
  file: LocalFile,
  start: number,
  length: number,
): Promise<DataView> {
  const bytes = new Uint8Array(length);
  bytes.set(await file.read(start, length));
  return new DataView(bytes.buffer);
}

/** The four letters that name a chunk or a box. */
export function tagAt(view: DataView, at: number): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, at, 4));
}
