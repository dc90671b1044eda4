import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import type { MemoryBackend } from "@bandstand/dev-host";

/** All that the search index holds, as text: its files' bytes, or on PostgreSQL its rows. */
export async function wholeSearchIndex({ app, db }: MemoryBackend) {
  const { DATA_DIR, DATABASE_URL } = app.settings;
  if (DATABASE_URL)
    return JSON.stringify(
      await db.selectFrom("searchEntries").selectAll().execute(),
    );
  const names = (await readdir(DATA_DIR)).filter((name) =>
    name.startsWith("search"),
  );
  const read = (name) => readFile(join(DATA_DIR, name), "latin1");
  return (await Promise.all(names.map(read))).join();
}
