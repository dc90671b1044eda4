import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base } from "../support/fixtures";
import { REPOSITORY } from "../support/host";
import { OWN_ADDRESS } from "../support/network";
import { Program } from "./Program";

const SECRET = randomUUID();

export const WITH_JANUS = {
  JANUS_URL: "ws://127.0.0.1:8188",
  JANUS_SECRET: SECRET,
};

export const WITH_TURN = {
  TURN_URLS: `turn:${OWN_ADDRESS}:3478`,
  TURN_SECRET: SECRET,
};

/** Fills in one of the configurations under deploy/, as an operator would. */
async function configure(name: string, folder: string) {
  const source = join(REPOSITORY, "deploy", name);
  for (const file of await readdir(source)) {
    const text = (await readFile(join(source, file), "utf8"))
      .replaceAll("CHANGE-ME", SECRET)
      .replaceAll("203.0.113.10", OWN_ADDRESS);
    await writeFile(join(folder, file), text);
  }
}

const COMMANDS = {
  janus: (folder: string) => ({
    port: 8188,
    program: new Program("janus", [`--configs-folder=${folder}`]),
  }),
  coturn: (folder: string) => ({
    port: 3478,
    address: OWN_ADDRESS,
    program: new Program("turnserver", [
      ...["-c", join(folder, "turnserver.conf")],
      ...["--pidfile", join(folder, "pid"), "--db", join(folder, "db")],
    ]),
  }),
};

/** `start(name)` runs Debian's program, on our own configuration, until the test ends. */
export const test = base.extend<{
  start: (name: keyof typeof COMMANDS) => Promise<Program>;
}>({
  start: async ({ host: _ }, provide) => {
    const folder = await mkdtemp(join(tmpdir(), "bandstand-"));
    const programs: Program[] = [];
    await provide(async (name) => {
      await configure(name, folder);
      const { program, port, address } = COMMANDS[name](folder);
      programs.push(program);
      return program.listening(port, address);
    });
    for (const program of programs) await program.stop();
    await rm(folder, { recursive: true });
  },
});
