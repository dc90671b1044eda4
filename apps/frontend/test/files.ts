import { buffer } from "node:stream/consumers";
import { Readable } from "node:stream";
import sharp from "sharp";
import type { Disk, FileServices, LocalFile } from "../src/stores/files/device";

const opened = new Map<string, Buffer>();

export function memoryFile(bytes: Buffer): LocalFile {
  const uri = `memory:${opened.size}`;
  opened.set(uri, bytes);
  return {
    uri,
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
    release: () => undefined,
  };
}

export const picked = (name: string, bytes: Buffer) => ({
  name,
  file: memoryFile(bytes),
});

/** What a picture or a download would get from an address. */
export async function bytesAt(uri: string): Promise<Buffer> {
  return opened.get(uri) ?? Buffer.from(await (await fetch(uri)).arrayBuffer());
}

function memoryDisk() {
  const files = new Map<string, LocalFile>();
  const disk: Disk = {
    async write(path, chunks) {
      files.set(path, memoryFile(await buffer(Readable.from(chunks))));
      return files.get(path);
    },
    open: async (path) => files.get(path),
    async remove(folder) {
      for (const path of files.keys()) {
        if (path.startsWith(`${folder}/`)) files.delete(path);
      }
    },
  };
  return { ...disk, files };
}

const noVideo = () => Promise.reject(new Error("This device decodes no video"));

/** A device's file abilities in Node, with sharp for its picture codec. */
export function memoryFiles() {
  const scratch = memoryDisk();
  return {
    kept: memoryDisk(),
    scratch,
    clearLeftovers: async () => scratch.files.clear(),
    shownPicture: async () => undefined,
    codecs: {
      async redrawImage(file, _mime, { longSide, keepAlpha, quality }) {
        const { data, info } = await sharp(await bytesAt(file.uri))
          .autoOrient()
          .resize(longSide, longSide, {
            fit: "inside",
            withoutEnlargement: true,
          })
          .toFormat(keepAlpha ? "webp" : "jpeg", { quality: quality * 100 })
          .toBuffer({ resolveWithObject: true });
        return {
          file: memoryFile(data),
          width: info.width,
          height: info.height,
        };
      },
      hashImage: async () => "AAAAAAAAAAAAAAAAAAAAAAAAAAAA",
      compressVideo: noVideo,
      inspectVideo: noVideo,
    },
    async upload({ url, token, file, signal, onProgress }) {
      const body = new FormData();
      body.append("file", new Blob([await bytesAt(file.uri)]), "file");
      const headers = { authorization: `Bearer ${token}` };
      const answer = await fetch(url, {
        method: "POST",
        headers,
        body,
        signal,
      });
      onProgress(1);
      return { status: answer.status, body: await answer.text() };
    },
  } satisfies FileServices;
}
