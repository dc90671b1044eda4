import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const DEV_APP = fileURLToPath(new URL("../../app", import.meta.url));
const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");
const ASK_EVERY_MS = 250;

interface Options {
  port: number;
  backendPort: number;
  onLan: boolean;
}

/** Runs Expo's dev server on the dev entry. */
export function startBundler({
  port,
  backendPort,
  onLan,
}: Options): ChildProcess {
  const reach = onLan ? "--lan" : "--localhost";
  return spawn(
    process.execPath,
    [EXPO, "start", "--dev-client", reach, "--port", String(port)],
    {
      cwd: DEV_APP,
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_PUBLIC_DEV_PORT: String(backendPort),
      },
    },
  );
}

/** Builds the web bundle ahead of the first visit, which would otherwise be a blank page for minutes. */
export async function warmUp(bundlerUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(bundlerUrl).catch(() => undefined))) {
    await sleep(ASK_EVERY_MS);
  }
  const [, script = ""] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const bundle = await fetch(new URL(script, bundlerUrl));
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`The app did not bundle: ${text}`);
}
