import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import {
  closeServices,
  createBackend,
  openServices,
  openSqlite,
  readSettings,
  type App,
  type Backend,
  type Db,
  type Services,
} from "@bandstand/backend";
import { MemoryFileStore } from "./memory-file-store";
import { scratchDatabase } from "./scratch-database";

const DOWN_FOR_MS = 20;

export interface MemoryBackendOptions {
  clock?: Services["clock"];
  port?: number;
  /** An exported PC app to serve. */
  webDir?: string;
  /** Environment variables. Rate limits are out of reach unless `RATE_LIMIT_FACTOR` is given. */
  settings?: Record<string, string>;
  /** Gets every line. Without it, warnings and errors go to stderr. */
  logStream?: Services["logStream"];
  services?: Partial<Services>;
}

export interface MemoryBackend {
  url: string;
  /** Reads what is stored. `app.write` changes it. */
  db: Db;
  services: Services;
  readonly app: App;
  /** Comes back on the same port with the same data, after running `whileDown`. */
  restart: (whileDown?: () => unknown) => Promise<void>;
  stop: () => Promise<void>;
}

/**
 * The real backend on loopback, with its database and files in memory. With
 * `TEST_POSTGRES_URL`, it gets a database of its own on that server instead.
 */
export async function startMemoryBackend(
  options: MemoryBackendOptions = {},
): Promise<MemoryBackend> {
  const TEST_POSTGRES_URL = process.env.TEST_POSTGRES_URL;
  const scratch =
    TEST_POSTGRES_URL && !options.services?.database
      ? await scratchDatabase(TEST_POSTGRES_URL)
      : undefined;
  const settings = readSettings({
    DATABASE_URL: scratch?.url,
    PORT: String(options.port ?? 0),
    WEB_DIR: options.webDir,
    LOG_LEVEL: options.logStream ? "debug" : "warn",
    RATE_LIMIT_FACTOR: "1000",
    ...options.settings,
    DATA_DIR: await mkdtemp(join(tmpdir(), "bandstand-")),
  });
  const services = await openServices(settings, {
    clock: options.clock,
    logStream: options.logStream ?? process.stderr,
    database: scratch ? undefined : openSqlite(":memory:"),
    files: new MemoryFileStore(),
    secret: randomBytes(32),
    ...options.services,
  });

  let backend: Backend;
  async function start(): Promise<string> {
    backend = await createBackend(services, settings);
    return backend.listen();
  }
  const url = await start();
  settings.PORT = Number(new URL(url).port);

  return {
    url,
    db: services.database.reader,
    services,
    get app() {
      return backend.app;
    },
    async restart(whileDown) {
      await backend.close();
      // Lets clients in this process notice that their kept-alive connections closed.
      await sleep(DOWN_FOR_MS);
      await whileDown?.();
      await start();
    },
    async stop() {
      await backend.close();
      await closeServices(services);
      await scratch?.drop();
      await rm(settings.DATA_DIR, { recursive: true, force: true });
    },
  };
}
