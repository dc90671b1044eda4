import { fileURLToPath } from "node:url";
import { closeServices, createBackend, openServices, readSettings } from ".";
import { hasUnnamedProxy, insistOnEncryption } from "./http/encryption";

const STOP_WITHIN_MS = 25_000;
const PC_APP_DIR = fileURLToPath(
  new URL("../../frontend/dist", import.meta.url),
);

async function serve(): Promise<void> {
  const stopAsked = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  const settings = readSettings({ WEB_DIR: PC_APP_DIR, ...process.env });
  insistOnEncryption(settings);
  const services = await openServices(settings);
  const backend = await createBackend(services, settings);
  await backend.listen();
  const { log } = backend.app;
  if (hasUnnamedProxy(settings))
    log.warn("Set TRUST_PROXY, or all callers share their proxy's rate limits");

  await stopAsked;
  log.info("Finishing the work in hand, then stopping");
  // All that was confirmed is on disk, and an unfinished job runs again.
  setTimeout(() => {
    log.error("Some work did not finish in time");
    process.exit(1);
  }, STOP_WITHIN_MS).unref();
  await backend.close();
  await closeServices(services);
}

try {
  await serve();
} catch (error) {
  process.stderr.write(`Bandstand cannot run. ${String(error)}\n`);
  process.exit(1);
}
