import { destination } from "pino";
import { makePrivateFolder, pathsIn } from "../data-folder";
import type { Database } from "../db/database";
import { openSqlite } from "../db/sqlite";
import { loadSecret } from "../Secrets";
import type { Settings } from "../settings";
import type { Services } from ".";
import { LocalBus, type Bus } from "./bus";
import type { Clock } from "./clock";
import { DiskFileStore } from "./DiskFileStore";
import type { FileStore } from "./file-store";
import { LocalState } from "./LocalState";
import type { SharedState } from "./shared-state";

// The adapters for several machines are imported only when they are set, so one machine never loads their libraries.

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
  if (settings.SECRET_KEY) return Buffer.from(settings.SECRET_KEY, "base64");
  return loadSecret((await ownPaths(settings)).secret);
}

export async function openDatabase(settings: Settings): Promise<Database> {
  if (settings.DATABASE_URL)
    return (await import("../db/postgres")).openPostgres(settings.DATABASE_URL);
  return openSqlite((await ownPaths(settings)).database);
}

export async function openFiles(settings: Settings): Promise<FileStore> {
  if (settings.S3_BUCKET)
    return (await import("./S3FileStore")).S3FileStore.open(settings);
  return DiskFileStore.open((await ownPaths(settings)).files);
}

export async function openBus({ REDIS_URL }: Settings): Promise<Bus> {
  if (!REDIS_URL) return new LocalBus();
  return (await import("./RedisBus")).RedisBus.open(REDIS_URL);
}

export async function openState(
  { REDIS_URL }: Settings,
  clock: Clock,
): Promise<SharedState> {
  if (!REDIS_URL) return new LocalState(clock);
  return (await import("./RedisState")).RedisState.open(REDIS_URL);
}
