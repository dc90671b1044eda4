import { createHash } from "node:crypto";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import type { AdminCommand } from "../admin/command";
import { pathsIn } from "../data-folder";
import type { Db, Tables } from "../db/database";
import { migrate } from "../db/migrate";
import { codeOf } from "../failures";
import { MIGRATIONS } from "../migrations";
import { DiskFileStore } from "../services/DiskFileStore";
import { openDatabase, openFiles } from "../services/open";
import { withSqlite } from "./backup-folder";
import {
  copyFiles,
  failForLosses,
  filesNeededBy,
  progress,
  type Print,
} from "./stored-files";

const ROWS_PER_STEP = 500;
/** Each engine keeps these for itself. */
const NOT_MOVED = /^(?:sqlite_|kysely_|search)/;

type Row = Record<string, unknown>;

/** Equal for the same rows in any order. */
function checksumOf(rows: Row[]): bigint {
  let sum = 0n;
  for (const row of rows) {
    const values = Object.keys(row)
      .sort()
      .map((column) => row[column]);
    const hash = createHash("sha256").update(JSON.stringify(values));
    sum += hash.digest().readBigUInt64BE();
  }
  return sum;
}

/** No backend can have it open now, or open it until this is closed. */
function openAlone(path: string): Sqlite.Database {
  const source = new Sqlite(path, { timeout: 0 });
  try {
    return source.exec("pragma locking_mode = exclusive; begin exclusive");
  } catch (cause) {
    source.close();
    if (codeOf(cause) !== "SQLITE_BUSY") throw cause;
    throw new Error("The database is in use. Stop the backend.", { cause });
  }
}

async function storedChecksum(db: Db, table: string): Promise<bigint> {
  await sql`declare moved cursor for select * from ${sql.table(table)}`.execute(
    db,
  );
  const next = sql<Row>`fetch ${sql.lit(ROWS_PER_STEP)} from moved`;
  let sum = 0n;
  for (let rows; (rows = (await next.execute(db)).rows).length > 0;)
    sum += checksumOf(rows);
  await sql`close moved`.execute(db);
  return sum;
}

async function moveTable(
  source: Sqlite.Database,
  db: Db,
  table: keyof Tables,
  print: Print,
): Promise<void> {
  const total = source.prepare(`select count(*) from "${table}"`).pluck().get();
  const step = progress(print, table, Number(total));
  const batch: Row[] = [];
  let sum = 0n;
  async function flush(): Promise<void> {
    const rows = batch.splice(0);
    await db.insertInto(table).values(rows).execute();
    sum += checksumOf(rows);
    step(rows.length);
  }

  // A migration may have put rows of its own here.
  await db.deleteFrom(table).execute();
  for (const row of source
    .prepare<[], Row>(`select * from "${table}"`)
    .iterate())
    if (batch.push(row) === ROWS_PER_STEP) await flush();
  if (batch.length > 0) await flush();
  if ((await storedChecksum(db, table)) !== sum)
    throw new Error(`The copy of ${table} differs, so nothing was moved.`);
}

/** The references are lifted meanwhile. Putting them back checks each one. */
async function moveTables(source: Sqlite.Database, db: Db, print: Print) {
  const { rows: references } = await sql<
    Record<"owner" | "name" | "rule", string>
  >`
    select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as rule
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
  `.execute(db);
  for (const { owner, name } of references)
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(
      db,
    );

  const tables = source
    .prepare<[], keyof Tables>(
      "select name from sqlite_schema where type = 'table'",
    )
    .pluck()
    .all();
  for (const table of tables)
    if (!NOT_MOVED.test(table)) await moveTable(source, db, table, print);

  for (const { owner, name, rule } of references)
    await sql`alter table ${sql.raw(owner)} add constraint ${sql.id(name)} ${sql.raw(rule)}`.execute(
      db,
    );
}

export const moveToPostgres: AdminCommand = {
  takes: [],
  summary:
    "Copy a stopped SQLite host to DATABASE_URL, and its files to S3 if set",
  async run({ settings, print }) {
    if (!settings.DATABASE_URL)
      throw new Error("Set DATABASE_URL to an empty PostgreSQL database.");
    const own = pathsIn(settings.DATA_DIR);
    const needed = await withSqlite(own.database, async ({ writer }) => {
      await migrate(writer, MIGRATIONS);
      return filesNeededBy(writer);
    });

    const source = openAlone(own.database);
    const { writer, close } = await openDatabase(settings);
    try {
      await migrate(writer, MIGRATIONS);
      if (
        await writer
          .selectFrom("users")
          .select("id")
          .limit(1)
          .executeTakeFirst()
      )
        throw new Error("That PostgreSQL database already has accounts.");
      print("Copying the files");
      const from = new DiskFileStore(own.files);
      const to = await openFiles(settings);
      const lost = await copyFiles(needed, { from, to }, print);

      print("Copying the database");
      await writer.transaction().execute((db) => moveTables(source, db, print));
      print("Moved. Every row was read back, and is the same.");
      print(`For several nodes, set SECRET_KEY to the text in ${own.secret}.`);
      failForLosses(lost);
    } finally {
      source.close();
      await close();
    }
  },
};
