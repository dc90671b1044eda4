import type { MemoryBackend } from "@bandstand/dev-host";

/** All that is stored, by table. Jobs and the search index's notes come and go by themselves, so they are left out. */
export async function everyRow({ db }: MemoryBackend) {
  const rows: Record<string, unknown[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name === "jobs" || name.startsWith("search")) continue;
    rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
}
