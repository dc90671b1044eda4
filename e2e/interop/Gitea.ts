import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { freePort } from "@bandstand/dev-host";
import { expect } from "@playwright/test";
import { findProgram } from "../support/chromium";
import { Program } from "./Program";

const USER = "mona";

const settings = (folder: string, port: number) => `
RUN_USER = nobody
[server]
HTTP_ADDR = 127.0.0.1
HTTP_PORT = ${port}
ROOT_URL = http://127.0.0.1:${port}/
OFFLINE_MODE = true
DISABLE_SSH = true
[database]
DB_TYPE = sqlite3
PATH = ${join(folder, "gitea.db")}
[security]
INSTALL_LOCK = true
[cron.update_checker]
ENABLED = false
[webhook]
ALLOWED_HOST_LIST = loopback
[api]
; So that a few issues take several pages.
MAX_RESPONSE_ITEMS = 2
`;

/** A real Gitea on loopback, with one user. */
export class Gitea {
  private server: Program;
  private writeToken: string;

  private constructor(
    readonly url: string,
    private readonly folder: string,
  ) {}

  static async start() {
    const port = await freePort();
    const folder = await mkdtemp(join(tmpdir(), "bandstand-gitea-"));
    await writeFile(join(folder, "app.ini"), settings(folder, port));
    const gitea = new Gitea(`http://127.0.0.1:${port}`, folder);
    await gitea.command("migrate");
    await gitea.command(
      `admin user create --username ${USER} --email ${USER}@example.test --random-password --must-change-password=false`,
    );
    gitea.writeToken = await gitea.token(
      "write:repository,write:issue,write:user",
    );
    gitea.server = await gitea.launch("web").listening(port);
    return gitea;
  }

  async token(scopes: string) {
    const output = await this.command(
      `admin user generate-access-token --username ${USER} --token-name ${scopes} --scopes ${scopes} --raw`,
    );
    return /\b[\da-f]{40}\b/.exec(output)[0];
  }

  async send(method: string, path: string, body?: object) {
    const response = await fetch(`${this.url}/api/v1${path}`, {
      method,
      headers: {
        authorization: `token ${this.writeToken}`,
        "content-type": "application/json",
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, `${path}: ${text}`).toBe(true);
    return text && JSON.parse(text);
  }

  async stop() {
    await this.server.stop();
    await rm(this.folder, { recursive: true, maxRetries: 5 });
  }

  /** Gitea will not run as root, which is who we are inside the tests' namespace. */
  private launch(words: string) {
    const { folder } = this;
    return new Program(
      "unshare",
      [
        "--map-user=nobody",
        findProgram("gitea"),
        ...words.split(" "),
        "-c",
        join(folder, "app.ini"),
      ],
      { USER: "nobody", HOME: folder, GITEA_WORK_DIR: folder },
    );
  }

  private async command(words: string) {
    const program = this.launch(words);
    const [status] = await once(program.process, "close");
    expect(status, program.log).toBe(0);
    return program.log;
  }
}
