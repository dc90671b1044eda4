import { loadStructure, toServer } from "../access";
import type { Tx } from "../db/Tx";
import { scheduleJob } from "../jobs/schedule";
import { deleteChannels } from "./channels";

declare module "../jobs/schedule" {
  interface Jobs {
    "server.erase": { serverId: string };
  }
}

const PEOPLE_AT_ONCE = 100;
/** These can be reached without asking for access to their server. */
const SHOWN_OUTSIDE = [
  "listings",
  "invites",
  "events",
  "art",
  "stickerPacks",
] as const;

/**
 * Removes a server and all that is in it. The caller has authorised this.
 * What is too much to erase at once is put out of reach now, and left to a job.
 */
export async function eraseServer(tx: Tx, serverId: string): Promise<void> {
  const { db } = tx;
  const { channels } = await loadStructure(tx, serverId);
  await deleteChannels(tx, [...channels.keys()]);
  for (const table of SHOWN_OUTSIDE)
    await db.deleteFrom(table).where("serverId", "=", serverId).execute();
  await db
    .updateTable("servers")
    .set({ isDeleted: 1 })
    .where("id", "=", serverId)
    .execute();
  if (await eraseSomeOfServer(tx, serverId))
    await scheduleJob(tx, "server.erase", { serverId });

  tx.announce(toServer(serverId), { type: "server.remove", serverId });
  tx.unsubscribe(toServer(serverId), toServer(serverId));
}

/** Gives whether any is left. */
export async function eraseSomeOfServer(
  { db }: Tx,
  serverId: string,
): Promise<boolean> {
  for (const table of ["members", "bans"] as const) {
    const some = db
      .selectFrom(table)
      .select("userId")
      .where("serverId", "=", serverId)
      .limit(PEOPLE_AT_ONCE);
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where("serverId", "=", serverId)
      .where("userId", "in", some)
      .executeTakeFirst();
    if (numDeletedRows >= PEOPLE_AT_ONCE) return true;
  }
  await db.deleteFrom("servers").where("id", "=", serverId).execute();
  return false;
}
