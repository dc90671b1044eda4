import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";

/** Where things are in a data folder. A backup is laid out the same way. */
export function pathsIn(
  folder: string,
): Record<
  "database" | "searchIndex" | "secret" | "files" | "beforeUpgrade",
  string
> {
  return {
    database: join(folder, "bandstand.db"),
    searchIndex: join(folder, "search.db"),
    secret: join(folder, "secret"),
    files: join(folder, "files"),
    beforeUpgrade: join(folder, "before-upgrade"),
  };
}

/** Opening a database that is not there would make an empty one. */
export function insistOnDatabase(path: string): void {
  if (!existsSync(path)) throw new Error(`There is no database at ${path}.`);
}

export async function makePrivateFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
}
