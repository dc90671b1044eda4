import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const FRONTEND = fileURLToPath(
  new URL("../apps/frontend", import.meta.url),
);

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs an Expo command, with no call to Expo's services. */
export async function expoIn(cwd: string, ...args: string[]): Promise<void> {
  const child = spawn(process.execPath, [CLI, ...args], {
    cwd,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  await once(child, "exit");
  if (child.exitCode !== 0) throw new Error(`expo ${args.join(" ")} failed`);
}

export const expo = expoIn.bind(null, FRONTEND);
