import { createReadStream, existsSync } from "node:fs";
import { rename, rm, writeFile } from "node:fs/promises";
import { z } from "zod";
import type { AdminCommand } from "../admin/command";
import { makePrivateFolder, pathsIn } from "../data-folder";
import type { Database } from "../db/database";
import { migrate } from "../db/migrate";
import { MIGRATIONS } from "../migrations";
import { loadSecret } from "../Secrets";
import { toInstant } from "../services/clock";
import { DiskFileStore } from "../services/DiskFileStore";
import { openFiles } from "../services/open";
import { asTyped, insistOnSqlite } from "./backup";
import { dateOfBackup, saveSecret, withSqlite } from "./backup-folder";
import { copyFiles, failForLosses, filesNeededBy } from "./stored-files";

/**
 * Devices learn from the record that what they hold may be ahead of the host.
 * The sessions go, since the backup would bring revoked ones back to life.
 */
async function noteRestore(
  { writer }: Database,
  backupAt: number,
): Promise<void> {
  await writer.transaction().execute(async (db) => {
    await db.deleteFrom("sessions").execute();
    await db
      .insertInto("restores")
      .values({ restoredAt: Date.now(), backupAt })
      .execute();
  });
}

async function removeSqlite(path: string): Promise<void> {
  for (const suffix of ["", "-wal", "-shm", "-journal"])
    await rm(path + suffix, { force: true });
}

export const restore: AdminCommand = {
  takes: ["<folder>"],
  summary: "Bring a backup back, into a data folder that holds no database",
  async run({ settings, print }, typed) {
    insistOnSqlite(settings);
    const folder = asTyped(typed);
    const backupAt = await dateOfBackup(folder);
    const [saved, own] = [pathsIn(folder), pathsIn(settings.DATA_DIR)];
    if (existsSync(own.database)) {
      throw new Error(
        `${own.database} exists, and a restore overwrites no database. Stop the backend, then move the data folder aside.`,
      );
    }

    // It takes its real name last, so that a restore which is cut short can be run again.
    const draft = `${own.database}.restoring`;
    await makePrivateFolder(settings.DATA_DIR);
    await removeSqlite(draft);
    print("Copying and checking the database");
    await writeFile(draft, createReadStream(saved.database), { flush: true });
    const needed = await withSqlite(draft, async (database) => {
      const [damage] = database.findDamage?.() ?? [];
      if (damage) throw new Error(`The backup is damaged. ${damage}`);
      await migrate(database.writer, MIGRATIONS);
      await noteRestore(database, backupAt);
      return filesNeededBy(database.reader);
    });

    print("Copying the files");
    const from = new DiskFileStore(saved.files);
    const to = await openFiles(settings);
    const lost = await copyFiles(needed, { from, to }, print);
    await saveSecret(settings.DATA_DIR, await loadSecret(saved.secret));
    // Both are another database's. The index is built again.
    await removeSqlite(own.searchIndex);
    await removeSqlite(own.database);
    await rename(draft, own.database);
    print(`Restored to ${toInstant(backupAt)}. Everyone must sign in again.`);
    failForLosses(lost);
  },
};

export const markRestored: AdminCommand = {
  takes: ["<time of the backup>"],
  summary: "After restoring with other tools, and before starting the backend",
  async run({ settings, open, print }, time) {
    if (!z.iso.datetime({ offset: true }).safeParse(time).success)
      throw new Error("Write the time like 2027-01-31T04:00:00Z.");
    await noteRestore((await open()).services.database, Date.parse(time));
    // It holds the words of a later database, and is built again.
    await removeSqlite(pathsIn(settings.DATA_DIR).searchIndex);
    print("Noted. Everyone must sign in again.");
  },
};
