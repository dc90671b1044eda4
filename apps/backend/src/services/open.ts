import { destination } from "pino";
import { makePrivateFolder, pathsIn } from "../data-folder";
import type { Database } from "../db/database";
import { openSqlite } from "../db/sqlite";
import { loadSecret } from "../Secrets";
import type { Settings } from "../settings";
import type { Services } from ".";
import { DiskFileStore } from "./DiskFileStore";
import type { FileStore } from "./file-store";

const MAX_UNWRITTEN_LOG_BYTES = 16 * 1024 * 1024;

async function ownPaths({ DATA_DIR }: Settings) {
  await makePrivateFolder(DATA_DIR);
  return pathsIn(DATA_DIR);
}

export function openLog(): Services["logStream"] {
  const log = destination({ sync: false, maxLength: MAX_UNWRITTEN_LOG_BYTES });
  // On a full disk there is nowhere to report this. The lines wait, and go out with the next.
  return log.on("error", () => undefined);
}

export async function openSecret(settings: Settings): Promise<Uint8Array> {
  return loadSecret((await ownPaths(settings)).secret);
}

export async function openDatabase(settings: Settings): Promise<Database> {
  return openSqlite((await ownPaths(settings)).database);
}

export async function openFiles(settings: Settings): Promise<FileStore> {
  return DiskFileStore.open((await ownPaths(settings)).files);
}
