import { harmlessMime, OPAQUE_MIME, Refusal } from "@bandstand/protocol";
import type { Disk } from "../stores/files/device";
import { BlobFile } from "./blobFile.web";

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

async function open(path: string, mime = OPAQUE_MIME) {
  const [folder, name] = await locate(path);
  const file = await (await folder.getFileHandle(name)).getFile();
  // A blob shares the app's origin, so it never takes a type that can run a script.
  return new BlobFile(file.slice(0, file.size, harmlessMime(mime)));
}

async function list(path: string) {
  const [folder] = await locate(`${path}/`);
  const names: string[] = [];
  for await (const name of folder.keys()) names.push(name);
  return names;
}

async function remove(path: string) {
  const [folder, name] = await locate(path);
  await folder.removeEntry(name, { recursive: true });
}

function diskAt(base: string): Disk {
  return {
    async write(path, chunks, mime) {
      let sink: FileSystemWritableFileStream | undefined;
      try {
        const [folder, name] = await locate(`${base}/${path}`, true);
        const handle = await folder.getFileHandle(name, { create: true });
        sink = await handle.createWritable();
        for await (const chunk of chunks) {
          await sink.write(chunk as Uint8Array<ArrayBuffer>);
        }
        await sink.close();
      } catch (error) {
        await sink?.abort();
        await unlessMissing(remove(`${base}/${path}`));
        throw isNamed(error, "QuotaExceededError")
          ? new Refusal("device_full")
          : error;
      }
      return open(`${base}/${path}`, mime);
    },
    open: (path, mime) => unlessMissing(open(`${base}/${path}`, mime)),
    list: async (path) => (await unlessMissing(list(`${base}/${path}`))) ?? [],
    remove: (path) => unlessMissing(remove(`${base}/${path}`)),
  };
}

export const keptDisk = diskAt("kept");
export const cacheDisk = diskAt("cache");
