import { File, FileMode } from "expo-file-system";
import type { LocalFile } from "../stores/files/device";

/** Some libraries answer with a bare path. */
export function asUri(path: string): string {
  return path.replace(/^(file:)?\/+/, "file:///");
}

function readPart(file: File, start: number, length: number): Uint8Array {
  const available = Math.min(length, file.size - start);
  if (available <= 0) return new Uint8Array();

  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(available);
  } finally {
    handle.close();
  }
}

export function storedFile(file: File): LocalFile {
  return {
    uri: file.uri,
    size: file.size,
    read: (start, length) =>
      new Promise((resolve) => resolve(readPart(file, start, length))),
    release: () => undefined,
  };
}

/** A copy that a picker, a codec or the recorder left in the app's cache. */
export function temporaryFile(uri: string): LocalFile {
  const file = new File(uri);
  return {
    ...storedFile(file),
    release: () => {
      if (file.exists) file.delete();
    },
  };
}
