import { existsSync } from "node:fs";
import { open, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { z } from "zod";
import { insistOnDatabase, pathsIn } from "../data-folder";
import type { Database } from "../db/database";
import { openSqlite } from "../db/sqlite";
import { toInstant } from "../services/clock";

const labelSchema = z.object({ takenAt: z.iso.datetime() });
const labelIn = (folder: string): string => join(folder, "backup.json");

/** Opens a database file as it is: it is neither made nor migrated. */
export async function withSqlite<T>(
  path: string,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  insistOnDatabase(path);
  const database = openSqlite(path);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Copies one moment of an SQLite database, while others go on writing to it. */
export async function copyDatabase(
  { writer }: Database,
  path: string,
): Promise<void> {
  await rm(path, { force: true });
  await sql`vacuum into ${path}`.execute(writer);
  const copy = await open(path, "r+");
  await copy.sync().finally(() => copy.close());
}

export function saveSecret(folder: string, secret: Uint8Array): Promise<void> {
  const text = Buffer.from(secret).toString("base64url");
  return writeFile(pathsIn(folder).secret, text, { mode: 0o600, flush: true });
}

/** The label is written last, so a backup that was cut short has none. */
export async function sealBackup(
  folder: string,
  secret: Uint8Array,
  takenAt: number,
): Promise<void> {
  await saveSecret(folder, secret);
  const label = JSON.stringify({ takenAt: toInstant(takenAt) });
  await writeFile(labelIn(folder), `${label}\n`, { flush: true });
}

/** When a backup was taken. Throws for a folder that holds no whole one. */
export async function dateOfBackup(folder: string): Promise<number> {
  const { database, secret } = pathsIn(folder);
  const lacking = [database, secret, labelIn(folder)].find(
    (path) => !existsSync(path),
  );
  if (lacking) throw new Error(`That is no whole backup: it lacks ${lacking}.`);
  const label: unknown = JSON.parse(await readFile(labelIn(folder), "utf8"));
  return Date.parse(labelSchema.parse(label).takenAt);
}
