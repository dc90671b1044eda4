import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import { expect } from "@playwright/test";
import { findProgram } from "../support/chromium";

/** Another program, run for a test. One that is missing fails by name. */
export class Program {
  log = "";
  readonly process: ChildProcess;

  constructor(name: string, args: string[], env: Record<string, string> = {}) {
    this.process = spawn(findProgram(name), args, {
      env: { PATH: process.env.PATH, ...env },
    });
    this.process.stdout.on("data", (text) => (this.log += text));
    this.process.stderr.on("data", (text) => (this.log += text));
  }

  /** Waits until it accepts TCP connections. */
  async listening(port: number, address = "127.0.0.1"): Promise<this> {
    const knock = () => {
      const socket = connect(port, address);
      return once(socket, "connect")
        .then(
          () => "listening",
          () => this.log,
        )
        .finally(() => socket.destroy());
    };
    await expect
      .poll(knock, { timeout: 60_000, intervals: [100] })
      .toBe("listening");
    return this;
  }

  async stop(signal: NodeJS.Signals = "SIGKILL"): Promise<void> {
    if (this.process.exitCode !== null || this.process.signalCode) return;
    this.process.kill(signal);
    await once(this.process, "exit");
  }
}
