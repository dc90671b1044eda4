import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { freePort } from "@bandstand/dev-host";
import { expect } from "@playwright/test";

export const REPOSITORY = fileURLToPath(new URL("../..", import.meta.url));

/** The production backend as `npm start` runs it, on a data folder of its own. */
export class Host {
  log = "";
  private process?: ChildProcess;

  private constructor(
    readonly url: string,
    readonly dataDir: string,
    readonly env: Record<string, string | undefined>,
  ) {}

  static async launch(settings: Record<string, string> = {}): Promise<Host> {
    const port = settings.PORT ?? String(await freePort());
    const dataDir = await mkdtemp(join(tmpdir(), "bandstand-"));
    const host = new Host(`http://127.0.0.1:${port}`, dataDir, {
      PATH: process.env.PATH,
      PORT: port,
      DATA_DIR: dataDir,
      RATE_LIMIT_FACTOR: "1000",
      ...settings,
    });
    await host.start();
    return host;
  }

  async start(): Promise<void> {
    const child = spawn(process.execPath, ["apps/backend/dist/main.js"], {
      cwd: REPOSITORY,
      env: this.env,
    });
    this.process = child;
    child.stdout.on("data", (text) => (this.log += text));
    child.stderr.on("data", (text) => (this.log += text));
    const health = () =>
      fetch(`${this.url}/api/health`).then(
        ({ status }) => status,
        () => this.log,
      );
    await expect.poll(health, { timeout: 30_000, intervals: [100] }).toBe(200);
  }

  async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    const child = this.process;
    if (!child || child.exitCode !== null || child.signalCode) return;
    child.kill(signal);
    await once(child, "exit");
  }

  async destroy(): Promise<void> {
    await this.stop();
    await rm(this.dataDir, { recursive: true });
  }
}
