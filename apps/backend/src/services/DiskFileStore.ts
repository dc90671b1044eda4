import { randomUUID } from "node:crypto";
import {
  mkdir,
  open,
  opendir,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Readable } from "node:stream";
import { codeOf } from "../failures";
import type { ByteRange, FileStore, StoredFile } from "./file-store";

const KEY = /^\w[\w.-]*(?:\/\w[\w.-]*)?$/;
const UNFINISHED = "unfinished";
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

async function unlessMissing<T>(work: Promise<T>): Promise<T | undefined> {
  try {
    return await work;
  } catch (error) {
    if (codeOf(error) === "ENOENT") return undefined;
    throw error;
  }
}

/** A rename lasts through a power cut only once its folder is synced, which Windows does itself. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === "win32") return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export class DiskFileStore implements FileStore {
  /** Enough for reading. To write, use `open`. */
  constructor(private readonly root: string) {}

  /** Clears what a crash left half written, but not what a running backend is writing. */
  static async open(root: string): Promise<DiskFileStore> {
    const drafts = join(root, UNFINISHED);
    await mkdir(drafts, { recursive: true });
    for await (const { name } of await opendir(drafts)) {
      const draft = await unlessMissing(stat(join(drafts, name)));
      if (draft && Date.now() - draft.mtimeMs > ABANDONED_AFTER_MS) {
        await rm(join(drafts, name), { force: true });
      }
    }
    return new DiskFileStore(root);
  }

  async put(key: string, source: AsyncIterable<Uint8Array>): Promise<number> {
    const path = this.pathOf(key);
    const draft = join(this.root, UNFINISHED, randomUUID());
    try {
      await writeFile(draft, source, { flush: true });
      const { size } = await stat(draft);
      await mkdir(dirname(path), { recursive: true });
      await rename(draft, path);
      await syncFolder(dirname(path));
      return size;
    } finally {
      await rm(draft, { force: true });
    }
  }

  async get(key: string, range?: ByteRange): Promise<Readable | undefined> {
    const file = await unlessMissing(open(this.pathOf(key)));
    return file?.createReadStream(range);
  }

  async delete(key: string): Promise<void> {
    await rm(this.pathOf(key), { force: true });
  }

  async *list(folder: string): AsyncIterable<StoredFile> {
    const entries = await unlessMissing(opendir(this.pathOf(folder)));
    if (!entries) return;
    for await (const { name } of entries) {
      const key = `${folder}/${name}`;
      const file = await unlessMissing(stat(join(this.root, key)));
      if (file) yield { key, bytes: file.size };
    }
  }

  private pathOf(key: string): string {
    if (!KEY.test(key)) throw new Error("A file key must be folder/name");
    return join(this.root, key);
  }
}
