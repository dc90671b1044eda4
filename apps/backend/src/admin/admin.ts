import { readSettings } from "../configure";
import { runAdmin } from "./run";

try {
  await runAdmin(process.argv.slice(2), {
    settings: readSettings({ ...process.env, LOG_LEVEL: "warn" }),
    print: (line) => process.stdout.write(`${line}\n`),
  });
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  process.stderr.write(`${message}\n`);
  process.exit(1);
}
