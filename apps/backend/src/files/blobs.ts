import { randomUUID } from "node:crypto";
import type { FilePart } from "@bandstand/protocol";
import type { App } from "../app";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { scheduleJob } from "../jobs/schedule";

const LONGEST_UPLOAD_MS = 24 * 60 * 60 * 1000;
const BLOBS_PER_STEP = 200;

declare module "../jobs/schedule" {
  interface Jobs {
    "blobs.erase": Record<string, never>;
  }
}

type Owner = ({ fileId: string; part: FilePart } | { artId: string }) & {
  mime: string;
};

export interface ArrivedBlob {
  bytes: number;
  /** Keeps it for as long as its owner's row exists. */
  giveTo: (tx: Tx, owner: Owner) => Promise<void>;
}

export const blobKey = (id: string): string => `uploads/${id}`;

/** For after deleting files or art. Without it, the next sweep frees their bytes. */
export function eraseLooseBlobsSoon(tx: Tx): Promise<void> {
  return scheduleJob(tx, "blobs.erase", {}, { key: "loose" });
}

/** Streams bytes to the file store for `record` to claim. If either fails, none stay. */
export async function storeBlob<T>(
  app: App,
  source: AsyncIterable<Uint8Array>,
  record: (blob: ArrivedBlob) => Promise<T>,
): Promise<T> {
  const id = randomUUID();
  // The row comes first, so that no crash leaves bytes that the sweep cannot find.
  await app.write(({ db, now }) =>
    db
      .insertInto("blobs")
      .values({ id, heldUntil: now + LONGEST_UPLOAD_MS })
      .execute(),
  );
  try {
    const bytes = await app.services.files.put(blobKey(id), source);
    return await record({
      bytes,
      async giveTo({ db }, owner) {
        const given = await db
          .updateTable("blobs")
          .set({ ...owner, bytes, heldUntil: 0 })
          .where("id", "=", id)
          .returning("id")
          .executeTakeFirst();
        if (!given) refuse("upload_interrupted");
      },
    });
  } catch (error) {
    await app.services.files.delete(blobKey(id));
    throw error;
  }
}

export async function eraseLooseBlobs(app: App): Promise<void> {
  const loose = await app.db
    .selectFrom("blobs")
    .select("id")
    .where("fileId", "is", null)
    .where("artId", "is", null)
    .where("heldUntil", "<=", app.clock.now())
    .limit(BLOBS_PER_STEP)
    .execute();
  if (loose.length === 0) return;

  const ids = loose.map(({ id }) => id);
  for (const id of ids) await app.services.files.delete(blobKey(id));
  await app.write(({ db }) =>
    db.deleteFrom("blobs").where("id", "in", ids).execute(),
  );
  await eraseLooseBlobs(app);
}
