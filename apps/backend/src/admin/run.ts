import type { App } from "../app";
import { createBackend } from "../backend";
import { closeServices, openServices } from "../configure";
import { insistOnDatabase, pathsIn } from "../data-folder";
import { scheduleJob } from "../jobs/schedule";
import type { SearchIndex } from "../search/SearchIndex";
import { LocalBus, type Notice } from "../services/bus";
import type { Settings } from "../settings";
import type { Terminal } from "./command";
import { runCommand } from "./commands";

/** The running backend keeps the search index, and two must never do so at once. */
const UNTOUCHED_INDEX: SearchIndex = {
  catchUp: () => Promise.resolve(false),
  find: () => Promise.reject(new Error("A command cannot search")),
  close: () => Promise.resolve(),
};

interface Visit {
  app: App;
  end: () => Promise<void>;
}

/**
 * A backend that never listens, so that a command takes the same actions as a
 * request would. What it announces is left as a job for the one that does.
 */
async function visit(settings: Settings): Promise<Visit> {
  if (!settings.DATABASE_URL)
    insistOnDatabase(pathsIn(settings.DATA_DIR).database);
  const bus = new LocalBus();
  const notices: Notice[] = [];
  bus.listen((published) => notices.push(...published));
  const services = await openServices(settings, {
    bus,
    searchIndex: UNTOUCHED_INDEX,
    logStream: process.stderr,
  });
  const { app, close } = await createBackend(services, settings);
  return {
    app,
    async end() {
      if (notices.length > 0)
        await app.write((tx) => scheduleJob(tx, "relay", notices));
      await close();
      await closeServices(services);
    },
  };
}

export async function runAdmin(
  words: string[],
  { settings, print }: Omit<Terminal, "open">,
): Promise<void> {
  let visiting: Promise<Visit> | undefined;
  const open = async () => (await (visiting ??= visit(settings))).app;
  try {
    await runCommand({ settings, open, print }, words);
  } finally {
    await (await visiting)?.end();
  }
}
