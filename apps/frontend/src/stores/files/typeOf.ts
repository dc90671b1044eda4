import { OPAQUE_MIME } from "@bandstand/protocol";
import type { LocalFile } from "./device";
import { offline } from "./offline";

const SAMPLE_BYTES = 4100;

export interface FileType {
  mime: string;
  ext: string;
}

const UNKNOWN: FileType = { mime: OPAQUE_MIME, ext: "bin" };

/** What a file is, by its bytes and never by its name. */
export async function typeOf(file: LocalFile): Promise<FileType> {
  const { fileTypeFromBuffer } = await import("file-type/core").catch(offline);
  const sample = await file.read(0, SAMPLE_BYTES);
  // It fails on an archive that it cannot look into, which is a plain file anyway.
  return (await fileTypeFromBuffer(sample).catch(() => undefined)) ?? UNKNOWN;
}
