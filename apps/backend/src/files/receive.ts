import { KIB, OPAQUE_MIME, Refusal, type ErrorCode } from "@bandstand/protocol";
import type { FastifyRequest } from "fastify";
import { fileTypeFromBuffer } from "file-type";
import { refuse } from "../failures";

/** More than the multipart wrapping around one file ever takes. */
const WRAPPING_BYTES = 32 * KIB;
const HEAD_BYTES = 256 * KIB;
const SILENT_FOR_MS = 60_000;

/** Sizes that an upload may not pass, each with its refusal. The first that applies is given. */
export type Ceilings = [bytes: number, code: ErrorCode][];

export interface Incoming {
  name: string;
  chunks: AsyncIterable<Uint8Array>;
  /** Its first bytes, and the type that they show. Both wait for `chunks` to be read. */
  head: () => Buffer;
  mime: () => Promise<string>;
}

function check(bytes: number, ceilings: Ceilings): void {
  for (const [most, code] of ceilings) if (bytes > most) refuse(code, "file");
}

async function open(
  request: FastifyRequest,
  ceilings: Ceilings,
): Promise<Incoming> {
  check(Number(request.headers["content-length"]) - WRAPPING_BYTES, ceilings);
  const part = await request
    .file({ limits: { fileSize: Infinity } })
    .catch(() => undefined);
  if (part?.fieldname !== "file") refuse("file_missing", "file");

  const first: Buffer[] = [];
  async function* counted(source: AsyncIterable<Buffer>) {
    let bytes = 0;
    try {
      for await (const chunk of source) {
        if (bytes < HEAD_BYTES) first.push(chunk);
        check((bytes += chunk.length), ceilings);
        yield chunk;
      }
    } catch (error) {
      throw error instanceof Refusal
        ? error
        : new Refusal("upload_interrupted");
    }
  }
  const head = () => Buffer.concat(first);
  return {
    name: part.filename,
    chunks: counted(part.file),
    head,
    mime: () =>
      fileTypeFromBuffer(head()).then(
        (type) => type?.mime ?? OPAQUE_MIME,
        // A damaged file is still a file.
        () => OPAQUE_MIME,
      ),
  };
}

/** Hands the file of a multipart request to `take`, as it arrives. */
export async function receive<T>(
  request: FastifyRequest,
  ceilings: Ceilings,
  take: (incoming: Incoming) => Promise<T>,
): Promise<T> {
  request.raw.setTimeout(SILENT_FOR_MS);
  try {
    return await take(await open(request, ceilings));
  } finally {
    // A browser reads no answer until it has sent everything.
    request.raw.unpipe().resume();
  }
}
