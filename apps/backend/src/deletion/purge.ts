import { NIL as NOBODY } from "uuid";
import type { App } from "../app";
import type { Tx } from "../db/Tx";
import { eraseLooseBlobsSoon } from "../files/blobs";
import { scheduleJob } from "../jobs/schedule";
import { writeInSteps } from "../jobs/steps";
import { messageIdsBy } from "../messages/authored";
import { changeMessage } from "../messages/change";
import { deleteMessages } from "../messages/delete";
import { loadMessageRows } from "../messages/describe";
import { extraOf } from "../messages/parts";
import { sweepPictures } from "../pictures/pictures";
import { removeReactionsOf } from "../reactions/reactions";
import { leaveDirectConversations, signedARoster } from "./direct";

const ROWS_PER_STEP = 100;
/** By then, the jobs that a purge leaves behind have run. */
const SCRUB_AFTER_MS = 60 * 60 * 1000;

declare module "../hooks" {
  interface HookTypes {
    /** Runs just before a user's row is deleted, for what its cascade does not do. */
    purging: (tx: Tx, userId: string) => unknown;
  }
}

declare module "../jobs/schedule" {
  interface Jobs {
    "account.purge": { userId: string };
    "database.scrub": Record<string, never>;
  }
}

/** Tombstones stay, so that other people's devices learn to drop their copies. */
async function eraseMessages(tx: Tx, ids: string[]): Promise<void> {
  await deleteMessages(tx, ids);
  await tx.db
    .updateTable("messages")
    .set({ authorId: NOBODY })
    .where("id", "in", ids)
    .execute();
}

async function removeMentionsOf(
  tx: Tx,
  userId: string,
  limit: number,
): Promise<number> {
  const some = tx.db
    .selectFrom("mentions")
    .select("messageId")
    .where("targetId", "=", userId)
    .limit(limit);
  const removed = await tx.db
    .deleteFrom("mentions")
    .where("targetId", "=", userId)
    .where("messageId", "in", some)
    .returning("messageId")
    .execute();
  const ids = removed.map(({ messageId }) => messageId);
  for (const row of await loadMessageRows(tx, ids)) {
    const mentions = extraOf(row).mentions?.filter((id) => id !== userId);
    await changeMessage(tx, row.id, { extra: { mentions } });
  }
  return ids.length;
}

/**
 * Deletes the user's row, and with it all that belongs to it. While a group
 * needs their public keys, a row with nothing but the id stays to hold those.
 */
async function forget(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  const keyLists = await db
    .selectFrom("keyLists")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
  await db.deleteFrom("users").where("id", "=", userId).execute();
  if (!(await signedARoster(tx, userId))) return;

  await db.insertInto("users").values({ id: userId, createdAt: 0 }).execute();
  await db.insertInto("formerSigners").values({ userId }).execute();
  for (const row of keyLists) {
    const list = JSON.stringify({
      ...JSON.parse(row.list),
      secrets: undefined,
    });
    await db
      .insertInto("keyLists")
      .values({ ...row, list })
      .execute();
  }
}

/** Deletes the last of those whose groups have all ended. */
export async function forgetFormerSigners(app: App): Promise<void> {
  for (const { userId } of await app.db
    .selectFrom("formerSigners")
    .selectAll()
    .execute()) {
    await app.write(async (tx) => {
      if (!(await signedARoster(tx, userId)))
        await tx.db.deleteFrom("users").where("id", "=", userId).execute();
    });
  }
}

/** Goes in small writes, so that chat carries on. Run again, it takes up where it stopped. */
export async function purge(
  app: App,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  for await (const ids of messageIdsBy(app, userId)) {
    signal.throwIfAborted();
    await app.write((tx) => eraseMessages(tx, ids));
  }
  for (const removeSome of [removeReactionsOf, removeMentionsOf]) {
    await writeInSteps(app, signal, (tx) =>
      removeSome(tx, userId, ROWS_PER_STEP),
    );
  }
  await leaveDirectConversations(app, userId);

  await app.write(async (tx) => {
    for (const hook of tx.hooks.get("purging")) await hook(tx, userId);
    await tx.db
      .updateTable("threads")
      .set({ authorId: NOBODY, title: "", tags: "[]" })
      .where("authorId", "=", userId)
      .execute();
    await tx.db.deleteFrom("reports").where("authorId", "=", userId).execute();
    await forget(tx, userId);
    await eraseLooseBlobsSoon(tx);
    await scheduleJob(
      tx,
      "database.scrub",
      {},
      { at: tx.now + SCRUB_AFTER_MS },
    );
  });
  await sweepPictures(app);
  await forgetFormerSigners(app);
}
