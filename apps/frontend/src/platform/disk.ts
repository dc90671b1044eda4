import { MIB, Refusal } from "@bandstand/protocol";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { Disk } from "../stores/files/device";
import { storedFile } from "./localFile";

/** Writes block the thread that answers touches, so they take turns with it. */
const TURN_MS = 12;
const NEARLY_FULL_BYTES = 16 * MIB;

function diskAt(base: () => Directory): Disk {
  const folderAt = (path: string) => new Directory(base(), "files", path);
  const fileAt = (path: string) => new File(base(), "files", path);

  return {
    async write(path, chunks) {
      const part = fileAt(`${path}.part`);
      try {
        part.create({ intermediates: true, overwrite: true });
        const handle = part.open(FileMode.WriteOnly);
        try {
          let turnStart = Date.now();
          for await (const chunk of chunks) {
            handle.writeBytes(chunk);
            if (Date.now() - turnStart < TURN_MS) continue;
            await new Promise((resolve) => setTimeout(resolve));
            turnStart = Date.now();
          }
        } finally {
          handle.close();
        }
        await part.move(fileAt(path), { overwrite: true });
        return storedFile(fileAt(path));
      } catch (error) {
        const isFull = Paths.availableDiskSpace < NEARLY_FULL_BYTES;
        if (part.exists) part.delete();
        throw isFull ? new Refusal("device_full") : error;
      }
    },

    open(path) {
      const file = fileAt(path);
      return Promise.resolve(file.exists ? storedFile(file) : undefined);
    },

    remove(path) {
      const folder = folderAt(path);
      if (folder.exists) folder.delete();
      return Promise.resolve();
    },
  };
}

export const keptDisk = diskAt(() => Paths.document);
export const scratchDisk = diskAt(() => Paths.cache);
