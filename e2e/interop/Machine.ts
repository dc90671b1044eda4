import { execFileSync } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, expect, type Browser } from "@playwright/test";
import { requireOwnNetwork } from "../support/network";
import { fakeDevices } from "../support/webrtc";
import { Program } from "./Program";

function run(...[program, ...args]: string[]) {
  execFileSync(program, args);
}

/** A second machine: a network namespace that reaches the tests' own only over the links given to it. */
export class Machine {
  private readonly browsers: Browser[] = [];
  private readonly links: string[] = [];

  private constructor(
    private readonly keeper: Program,
    private readonly folder: string,
  ) {}

  static async start(): Promise<Machine> {
    requireOwnNetwork();
    // `cat` holds the namespace open, and ends when the test's process does.
    const keeper = new Program("unshare", [
      ...["--net", "sh", "-ec"],
      "ip link set lo up; echo ready; exec cat",
    ]);
    await expect.poll(() => keeper.log).toBe("ready\n");
    return new Machine(keeper, await mkdtemp(join(tmpdir(), "bandstand-")));
  }

  /** Joins the two on a subnet such as "192.168.42": this side is .1, and the machine .2. */
  link(name: string, subnet: string) {
    const [here, there] = [`${subnet}.1`, `${subnet}.2`];
    const peer = `peer name ${name} netns ${this.keeper.process.pid}`;
    run("ip", ...`link add ${name} type veth ${peer}`.split(" "));
    this.links.push(name);
    for (const [address, ...ip] of [
      [here, "ip"],
      [there, ...this.entry, "ip"],
    ]) {
      run(...ip, "link", "set", name, "addrgenmode", "none");
      run(...ip, "address", "add", `${address}/24`, "dev", name);
      run(...ip, "link", "set", name, "up");
    }
    return {
      here,
      there,
      /** Lets the machine reach the tests' other addresses this way. */
      makeDefault: () =>
        run(...this.entry, "ip", "route", "replace", "default", "via", here),
      unplug: () => run("ip", "link", "set", name, "down"),
      plugIn: () => run("ip", "link", "set", name, "up"),
    };
  }

  /** Its pages may capture from `origin`, though that is plain HTTP. */
  async launchBrowser(origin: string, flags: string[] = []): Promise<Browser> {
    const { executablePath, args } = fakeDevices({
      flags: [`--unsafely-treat-insecure-origin-as-secure=${origin}`, ...flags],
    }).launchOptions;
    const launcher = join(this.folder, "chromium");
    await writeFile(
      launcher,
      `#!/bin/sh\nexec ${this.entry.join(" ")} "$BROWSER" "$@"\n`,
      { mode: 0o755 },
    );
    const browser = await chromium.launch({
      executablePath: launcher,
      args,
      env: { ...process.env, BROWSER: executablePath },
    });
    this.browsers.push(browser);
    return browser;
  }

  async stop(): Promise<void> {
    await Promise.all(this.browsers.map((browser) => browser.close()));
    for (const name of this.links) run("ip", "link", "delete", name);
    await this.keeper.stop();
    await rm(this.folder, { recursive: true });
  }

  private get entry(): string[] {
    return ["nsenter", "--net", `--target=${this.keeper.process.pid}`];
  }
}
