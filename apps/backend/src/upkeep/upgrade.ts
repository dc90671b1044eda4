import { rm } from "node:fs/promises";
import type { App } from "../app";
import { makePrivateFolder, pathsIn } from "../data-folder";
import { migrate, pendingMigrations, type Migration } from "../db/migrate";
import { scheduleJob } from "../jobs/schedule";
import { copyDatabase, sealBackup } from "./backup-folder";

/** The copy holds what people delete afterwards, so it must not stay for good. */
const KEEP_COPY_MS = 7 * 24 * 60 * 60 * 1000;

declare module "../jobs/schedule" {
  interface Jobs {
    "upgrade.settle": Record<string, never>;
  }
}

/** Migrates the database, after a backup. That leaves out the files, which no migration touches. */
export async function upgrade(
  app: App,
  migrations: Record<string, Migration>,
): Promise<void> {
  const { database, secret } = app.services;
  const pending = await pendingMigrations(database.writer, migrations);
  if (pending.length === 0) return;
  const isNew = pending.length === Object.keys(migrations).length;
  // PostgreSQL is backed up with its own tools.
  if (isNew || database.engine !== "sqlite")
    return migrate(database.writer, migrations);

  const folder = pathsIn(app.settings.DATA_DIR).beforeUpgrade;
  app.log.info({ folder, pending }, "Backing up, then upgrading the database");
  await rm(folder, { recursive: true, force: true });
  await makePrivateFolder(folder);
  await copyDatabase(database, pathsIn(folder).database);
  await sealBackup(folder, secret, app.now);

  await migrate(database.writer, migrations);
  const when = { key: "last", at: app.now + KEEP_COPY_MS };
  await app.write((tx) => scheduleJob(tx, "upgrade.settle", {}, when));
}
