import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { API_PREFIX } from "@bandstand/protocol";
import type { App } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { scheduleJob } from "../jobs/schedule";

const URL_PREFIX = `${API_PREFIX}/pictures/`;
/** How long a picture may wait for the form that it was picked in. */
export const UNUSED_LIFE_MS = 24 * 60 * 60 * 1000;
const PICTURES_PER_SWEEP_STEP = 500;

declare module "../hooks" {
  interface HookTypes {
    /** Which of these picture addresses a feature still shows. The rest are swept. */
    picturesInUse: (
      scope: Scope,
      urls: string[],
    ) => Promise<{ url: string | null }[]>;
  }
}

declare module "../jobs/schedule" {
  interface Jobs {
    "pictures.erase": { ids: string[] };
  }
}

export const pictureKey = (id: string): string => `pictures/${id}`;

/** Gives the picture's address, which is public but cannot be guessed. */
export async function storePicture(app: App, webp: Buffer): Promise<string> {
  const id = randomUUID();
  // The row comes first, so that no crash leaves a file that the sweep cannot find.
  await app.write(({ db, now }) =>
    db.insertInto("pictures").values({ id, createdAt: now }).execute(),
  );
  await app.services.files.put(pictureKey(id), Readable.from([webp]));
  return URL_PREFIX + id;
}

/** Refuses an address that no stored picture has. */
export async function requirePicture(
  { db }: Scope,
  url: string | null | undefined,
  field: string,
): Promise<void> {
  if (!url) return;
  const picture = await db
    .selectFrom("pictures")
    .select("id")
    .where("id", "=", url.slice(URL_PREFIX.length))
    .executeTakeFirst();
  if (!picture) refuse("not_found", field);
}

/** Gives the last id that it looked at, or nothing when none was left. */
async function sweepAfter(
  tx: Tx,
  afterId: string,
): Promise<string | undefined> {
  const page = await tx.db
    .selectFrom("pictures")
    .select("id")
    .where("id", ">", afterId)
    .where("createdAt", "<=", tx.now - UNUSED_LIFE_MS)
    .orderBy("id")
    .limit(PICTURES_PER_SWEEP_STEP)
    .execute();
  if (page.length === 0) return undefined;

  const urls = page.map(({ id }) => URL_PREFIX + id);
  const shown = new Set<string | null>();
  for (const hook of tx.hooks.get("picturesInUse")) {
    for (const { url } of await hook(tx, urls)) shown.add(url);
  }
  const ids = page
    .map(({ id }) => id)
    .filter((id) => !shown.has(URL_PREFIX + id));
  if (ids.length > 0) {
    await tx.db.deleteFrom("pictures").where("id", "in", ids).execute();
    await scheduleJob(tx, "pictures.erase", { ids });
  }
  return page.at(-1)?.id;
}

export async function sweepPictures(app: App, afterId = ""): Promise<void> {
  const lastId = await app.write((tx) => sweepAfter(tx, afterId));
  if (lastId) await sweepPictures(app, lastId);
}
