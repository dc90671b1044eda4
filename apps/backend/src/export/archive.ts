import { basename } from "node:path/posix";
import { PassThrough, Readable } from "node:stream";
import { ZipFile } from "yazl";
import { loadAccount } from "../accounts/users";
import type { App } from "../app";
import { blobKey } from "../files/blobs";
import { pictureKey } from "../pictures/pictures";
import { ownRows } from "./rows";

/** What would lead out of its folder, or that Windows cannot unpack. */
const UNSAFE_IN_NAME = /[\\/:*?"<>|\p{Cc}]|^\.|[. ]$/gu;

const safe = (name: string): string =>
  name.replace(UNSAFE_IN_NAME, "_") || "file";

/** The keys in the file store of what someone uploaded, by their paths in the archive. */
async function ownFiles(
  app: App,
  userId: string,
): Promise<Map<string, string>> {
  const blobs = app.db.selectFrom("blobs").where("part", "=", "content");
  const uploads = await blobs
    .innerJoin("files", "files.id", "fileId")
    .select(["blobs.id as blobId", "files.id", "name", "sealed"])
    .where("ownerId", "=", userId)
    .execute();
  const art = await blobs
    .innerJoin("art", "art.id", "artId")
    .select(["blobs.id as blobId", "art.id", "art.mime"])
    .where("ownerId", "=", userId)
    .execute();
  const { avatarUrl } = await loadAccount(app, userId);

  const keys = new Map<string, string>();
  if (avatarUrl) keys.set("avatar.webp", pictureKey(basename(avatarUrl)));
  for (const { id, blobId, name, sealed } of uploads)
    keys.set(
      `files/${id}/${sealed ? "encrypted" : safe(name)}`,
      blobKey(blobId),
    );
  for (const { id, blobId, mime } of art)
    keys.set(`art/${id}.${basename(mime)}`, blobKey(blobId));
  return keys;
}

/** A ZIP that is written as it is read, so it takes no disk and little memory. */
export async function archiveOf(app: App, userId: string): Promise<Readable> {
  const zip = new ZipFile();
  const archive = zip.outputStream.pipe(new PassThrough());
  let current: Readable | undefined;
  const fail = (err: Error): void => {
    app.log.error({ err }, "An export failed");
    archive.destroy(err);
  };
  zip.on("error", fail);
  archive.on("close", () => current?.destroy());

  const add = (
    path: string,
    content: AsyncIterable<unknown>,
    compress: boolean,
  ) =>
    zip.addReadStreamLazy(path, { compress }, (provide) => {
      current = Readable.from(content, { objectMode: false }).on("error", fail);
      provide(null, current);
    });
  // A file that was deleted since the list was made comes out empty.
  async function* stored(key: string) {
    yield* (await app.services.files.get(key)) ?? [];
  }

  for (const [table, json] of await ownRows(app, userId))
    add(`data/${table}.json`, json, true);
  for (const [path, key] of await ownFiles(app, userId))
    add(path, stored(key), false);
  zip.end();
  return archive;
}
