import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const DEV_APP = fileURLToPath(new URL("../../app", import.meta.url));
const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");
const ASK_EVERY_MS = 250;
/** The address of a part of our code that the app fetches later. Languages bundle in a moment. */
const LATER_PART =
  /(?<=")\/(?:apps|packages)\/(?![^"]*\/locales\/)[^"]+\.bundle\?[^"]+/g;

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

async function bundle(path: string, bundlerUrl: string): Promise<string> {
  const response = await fetch(new URL(path, bundlerUrl));
  const text = await response.text();
  if (!response.ok) throw new Error(`The app did not bundle: ${text}`);
  return text;
}

/** Bundles the PC app ahead of the first visit and the first sign-in, which would otherwise be blank pages for minutes. */
export async function warmUp(bundlerUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(bundlerUrl).catch(() => undefined))) {
    await sleep(ASK_EVERY_MS);
  }
  const [, script = ""] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const entry = await bundle(script, bundlerUrl);
  for (const part of new Set(entry.match(LATER_PART)))
    await bundle(part, bundlerUrl);
}
