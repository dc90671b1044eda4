import { harmlessMime, OPAQUE_MIME, Refusal } from "@bandstand/protocol";
import type { Disk } from "../stores/files/device";
import { BlobFile } from "./blobFile.web";

type Bytes = Uint8Array<ArrayBuffer>;

const isNamed = (error: unknown, name: string) =>
  error instanceof DOMException && error.name === name;

async function unlessMissing<T>(work: Promise<T>): Promise<T | undefined> {
  try {
    return await work;
  } catch (error) {
    if (isNamed(error, "NotFoundError")) return undefined;
    throw error;
  }
}

/** A blob shares the app's origin, so it never takes a type that can run a script. */
function typed(blob: Blob, mime = OPAQUE_MIME): BlobFile {
  return new BlobFile(blob.slice(0, blob.size, harmlessMime(mime)));
}

/** The folder that holds a path in the origin's private file system, and its last name. */
export async function locate(
  path: string,
  create = false,
): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split("/");
  const last = names.pop() ?? "";
  let folder = await navigator.storage.getDirectory();
  for (const name of names) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return [folder, last];
}

async function open(path: string, mime?: string) {
  const [folder, name] = await locate(path);
  return typed(await (await folder.getFileHandle(name)).getFile(), mime);
}

async function remove(path: string) {
  const [folder, name] = await locate(path);
  await folder.removeEntry(name, { recursive: true });
}

export const keptDisk: Disk = {
  async write(path, chunks, mime) {
    let sink: FileSystemWritableFileStream | undefined;
    try {
      const [folder, name] = await locate(path, true);
      const handle = await folder.getFileHandle(name, { create: true });
      sink = await handle.createWritable();
      for await (const chunk of chunks) await sink.write(chunk as Bytes);
      await sink.close();
    } catch (error) {
      await sink?.abort();
      await unlessMissing(remove(path));
      throw isNamed(error, "QuotaExceededError")
        ? new Refusal("device_full")
        : error;
    }
    return open(path, mime);
  },
  open: (path, mime) => unlessMissing(open(path, mime)),
  remove: (path) => unlessMissing(remove(path)),
};

const blobs = new Map<string, BlobFile>();

/** Blobs end with their tab, and the browser moves large ones out of memory. */
export const scratchDisk: Disk = {
  async write(path, chunks, mime) {
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk as Bytes]));
    const file = typed(new Blob(parts), mime);
    blobs.set(path, file);
    return file;
  },
  open: (path) => Promise.resolve(blobs.get(path)),
  remove(folder) {
    for (const [path, file] of blobs) {
      if (!path.startsWith(`${folder}/`)) continue;
      file.release();
      blobs.delete(path);
    }
    return Promise.resolve();
  },
};
