import { fileURLToPath } from "node:url";
import { closeServices, createBackend, openServices, readSettings } from ".";

const PC_APP_DIR = fileURLToPath(
  new URL("../../frontend/dist", import.meta.url),
);

async function serve(): Promise<void> {
  const stopAsked = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  const settings = readSettings({ WEB_DIR: PC_APP_DIR, ...process.env });
  const services = await openServices(settings);
  const backend = await createBackend(services, settings);
  await backend.listen();

  await stopAsked;
  await backend.close();
  await closeServices(services);
}

try {
  await serve();
} catch (error) {
  process.stderr.write(`Bandstand cannot run. ${String(error)}\n`);
  process.exit(1);
}
