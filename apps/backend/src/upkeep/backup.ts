import { readdir } from "node:fs/promises";
import { resolve } from "node:path";
import type { AdminCommand } from "../admin/command";
import { makePrivateFolder, pathsIn } from "../data-folder";
import type { Database } from "../db/database";
import { DiskFileStore } from "../services/DiskFileStore";
import type { FileStore } from "../services/file-store";
import { openFiles, openSecret } from "../services/open";
import type { Settings } from "../settings";
import { copyDatabase, sealBackup, withSqlite } from "./backup-folder";
import {
  copyFiles,
  failForLosses,
  filesHeldBy,
  filesNeededBy,
  type Print,
} from "./stored-files";

const MAX_ROUNDS = 10;

/** npm says in INIT_CWD where a command was typed. */
export const asTyped = (path: string): string =>
  resolve(process.env.INIT_CWD ?? ".", path);

export function insistOnSqlite({ DATABASE_URL }: Settings): void {
  if (!DATABASE_URL) return;
  throw new Error(
    "With DATABASE_URL set, use pg_dump and pg_restore: see docs/scaling.md.",
  );
}

/**
 * A file can be deleted after the database is copied and before its own turn.
 * Then a later copy of the database is taken, which no longer needs it.
 */
async function copyHost(
  { database, files }: { database: Database; files: FileStore },
  folder: string,
  print: Print,
): Promise<{ takenAt: number; lost: string[] }> {
  const copy = pathsIn(folder);
  const to = await DiskFileStore.open(copy.files);
  let lostBefore = new Set<string>();
  for (let round = 1; ; round++) {
    print("Copying the database");
    const takenAt = Date.now();
    await copyDatabase(database, copy.database);
    const needed = await withSqlite(copy.database, ({ reader }) =>
      filesNeededBy(reader),
    );
    print("Copying the files");
    const lost = await copyFiles(needed, { from: files, to }, print);

    if (round === MAX_ROUNDS || lost.every((key) => lostBefore.has(key))) {
      for (const key of (await filesHeldBy(to)).keys())
        if (!needed.has(key)) await to.delete(key);
      return { takenAt, lost };
    }
    lostBefore = new Set(lost);
  }
}

export const backup: AdminCommand = {
  takes: ["<folder>"],
  summary: "Copy the database, files and secret, even while the backend runs",
  async run({ settings, print }, typed) {
    insistOnSqlite(settings);
    const folder = asTyped(typed);
    await withSqlite(pathsIn(settings.DATA_DIR).database, async (database) => {
      await makePrivateFolder(folder);
      if ((await readdir(folder)).length > 0)
        throw new Error(`${folder} is not empty. Name a new folder.`);

      const host = { database, files: await openFiles(settings) };
      const { takenAt, lost } = await copyHost(host, folder, print);
      await sealBackup(folder, await openSecret(settings), takenAt);
      print(`The backup is in ${folder}.`);
      failForLosses(lost);
    });
  },
};
