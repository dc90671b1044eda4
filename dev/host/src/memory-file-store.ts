import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import type { ByteRange, FileStore, StoredFile } from "@bandstand/backend";

/** A stand-in for the disk, which forgets everything when the process ends. */
export class MemoryFileStore implements FileStore {
  readonly contents = new Map<string, Buffer>();

  async put(key: string, source: AsyncIterable<Uint8Array>): Promise<number> {
    const bytes = await buffer(source);
    this.contents.set(key, bytes);
    return bytes.length;
  }

  get(key: string, range?: ByteRange): Promise<Readable | undefined> {
    const bytes = this.contents
      .get(key)
      ?.subarray(range?.start, range && range.end + 1);
    return Promise.resolve(
      bytes && Readable.from([bytes], { objectMode: false }),
    );
  }

  delete(key: string): Promise<void> {
    this.contents.delete(key);
    return Promise.resolve();
  }

  list(folder: string): AsyncIterable<StoredFile> {
    return Readable.from(
      [...this.contents]
        .filter(([key]) => key.startsWith(`${folder}/`))
        .map(([key, { length }]) => ({ key, bytes: length })),
    );
  }
}
