import type { Readable } from "node:stream";
import { harmlessMime, type CheckedInput } from "@bandstand/protocol";
import { create as contentDisposition } from "content-disposition";
import type { FastifyReply } from "fastify";
import parseRange from "range-parser";
import { accessMessage } from "../access";
import type { App } from "../app";
import { refuse } from "../failures";
import type { ByteRange } from "../services/file-store";
import { blobKey } from "./blobs";

const UNSATISFIABLE = -1;
/** Should a browser open a file as a page after all, it can do nothing there. */
const INERT = "default-src 'none'; sandbox";

/** A header that is malformed, or asks for several ranges, gets the whole file. */
function rangeOf(reply: FastifyReply, bytes: number): ByteRange | undefined {
  const ranges = parseRange(bytes, reply.request.headers.range ?? "");
  if (ranges === UNSATISFIABLE) {
    reply.header("content-range", `bytes */${bytes}`);
    refuse("range_invalid");
  }
  const isOne =
    typeof ranges === "object" &&
    ranges.type === "bytes" &&
    ranges.length === 1;
  return isOne ? ranges[0] : undefined;
}

/** Gives a file to its owner, and to whoever can view its message at this moment. */
export async function serveFile(
  app: App,
  userId: string,
  { fileId, part }: CheckedInput<"getFile">,
  reply: FastifyReply,
): Promise<Readable> {
  const found = await app.db
    .selectFrom("files")
    .innerJoin("blobs", "blobs.fileId", "files.id")
    .select([
      "ownerId",
      "messageId",
      "kind",
      "name",
      "blobs.id",
      "blobs.mime",
      "blobs.bytes",
    ])
    .where("files.id", "=", fileId)
    .where("part", "=", part)
    .executeTakeFirst();
  if (!found) refuse("not_found");
  if (found.ownerId !== userId) {
    await accessMessage(app, userId, found.messageId ?? refuse("not_found"));
  }

  const range = rangeOf(reply, found.bytes);
  const stream = await app.services.files.get(blobKey(found.id), range);
  if (!stream) refuse("not_found");

  if (range) {
    reply
      .code(206)
      .header(
        "content-range",
        `bytes ${range.start}-${range.end}/${found.bytes}`,
      );
  }
  reply.headers({
    "content-type": harmlessMime(found.mime),
    "content-length": range ? range.end - range.start + 1 : found.bytes,
    "content-disposition": contentDisposition(found.name, {
      type: found.kind === "file" ? "attachment" : "inline",
    }),
    "content-security-policy": INERT,
    "accept-ranges": "bytes",
  });
  return stream;
}
