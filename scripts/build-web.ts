import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { expo, FRONTEND } from "./expo";

const OUTPUT = join(FRONTEND, "dist");
const COMPRESSIBLE = /\.(?:js|css|html|json|wasm|ttf|svg)$/;

await expo("export", "--platform", "web", "--output-dir", OUTPUT);

// Compressed once here, so that the backend spends nothing on it per request.
const names = await readdir(OUTPUT, { recursive: true });
await Promise.all(
  names
    .filter((name) => COMPRESSIBLE.test(name))
    .map(async (name) => {
      const file = join(OUTPUT, name);
      await writeFile(
        `${file}.gz`,
        await promisify(gzip)(await readFile(file)),
      );
    }),
);
