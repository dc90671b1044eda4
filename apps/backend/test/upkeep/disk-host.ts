import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createApi } from "@bandstand/client";
import {
  nodeTransport,
  ScriptedUser,
  uniqueLogin,
  type Login,
} from "@bandstand/dev-host";
import { onTestFinished } from "vitest";
import {
  closeServices,
  createBackend,
  openServices,
  readSettings,
} from "../../src";
import { runAdmin } from "../../src/admin/run";

export async function makeFolder() {
  const folder = await mkdtemp(join(tmpdir(), "bandstand-disk-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** Runs an operator's command on a data folder, and gives what it printed. */
export async function admin(DATA_DIR: string, ...words: string[]) {
  const lines = [];
  await runAdmin(words, {
    settings: readSettings({ DATA_DIR, LOG_LEVEL: "warn" }),
    print: (line) => lines.push(line),
  });
  return lines.join("\n");
}

/** The backend with its real adapters, on a data folder. */
export async function startOnDisk(DATA_DIR: string, PORT = "0") {
  const settings = readSettings({
    DATA_DIR,
    PORT,
    LOG_LEVEL: "warn",
    RATE_LIMIT_FACTOR: "1000",
  });
  const services = await openServices(settings);
  const backend = await createBackend(services, settings).catch(
    async (error) => {
      await closeServices(services);
      throw error;
    },
  );
  const url = await backend.listen();
  let stopping;
  const stop = () =>
    (stopping ??= backend.close().then(() => closeServices(services)));
  onTestFinished(stop);

  const connected = (user: ScriptedUser) => user.connect().then(() => user);
  return {
    url,
    stop,
    app: backend.app,
    person: (name: string) =>
      ScriptedUser.signUp(url, uniqueLogin(name)).then(connected),
    async signIn(login: Login) {
      const session = await createApi(url, nodeTransport).login(login);
      return connected(new ScriptedUser(url, login, session));
    },
  };
}
