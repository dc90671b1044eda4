import Sqlite from "better-sqlite3";
import { Kysely, type QueryResult } from "kysely";
import { LRUCache } from "lru-cache";
import { codeOf } from "../failures";
import type { Database, Db } from "./database";
import { sqliteDialect } from "./sqlite-dialect";

const CACHED_STATEMENTS = 1000;
/** Enough for the pages in daily use. The system's own cache holds the rest. */
const PAGE_CACHE_KIB = 8 * 1024;
const CHECKPOINT_EVERY_PAGES = 10_000;
/** Waiting for a lock stops the thread, so it is kept short. */
const LOCK_WAIT_MS = 250;

function connect(path: string, readonly: boolean): Sqlite.Database {
  const connection = new Sqlite(path, { readonly, timeout: LOCK_WAIT_MS });
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  connection.pragma("temp_store = MEMORY");
  return connection;
}

interface Prepared {
  statement: Sqlite.Statement;
  /** Of its rows, if it gives any. */
  columns?: string[];
}

function prepare(connection: Sqlite.Database, sql: string): Prepared {
  const statement = connection.prepare(sql);
  if (!statement.reader) return { statement };
  const columns = statement.raw().columns();
  return { statement, columns: columns.map(({ name }) => name) };
}

/** Naming the values here takes half the time that the native module does. */
function toRow(columns: readonly string[], values: unknown[]): object {
  const row: Record<string, unknown> = {};
  let place = 0;
  for (const column of columns) row[column] = values[place++];
  return row;
}

function queriesOn(connection: Sqlite.Database, mayWrite: boolean): Db {
  const statements = new LRUCache<string, Prepared>({
    max: CACHED_STATEMENTS,
    memoMethod: (sql) => prepare(connection, sql),
  });
  const run = (
    sql: string,
    values: readonly unknown[],
  ): QueryResult<unknown> => {
    // A migration may change the columns of a `select *`.
    if (sql.startsWith("alter ")) statements.clear();
    const { statement, columns } = statements.memo(sql);
    if (!mayWrite && !statement.readonly) {
      throw new Error("The reader cannot write: use the transaction");
    }
    if (columns) {
      const found = statement.all(values) as unknown[][];
      return { rows: found.map((one) => toRow(columns, one)) };
    }
    return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
  };
  return new Kysely({ dialect: sqliteDialect(run) });
}

function findDamage(connection: Sqlite.Database): string[] {
  return connection
    .prepare<[], string>(
      `select integrity_check from pragma_integrity_check where integrity_check != 'ok'
       union select format('Rows of %s refer to %s that are gone.', "table", parent)
       from pragma_foreign_key_check`,
    )
    .pluck()
    .all();
}

/** Opens a database file, or with ":memory:" one that lasts until it is closed. */
export function openSqlite(path: string): Database {
  const writing = connect(path, false);
  writing.pragma("journal_mode = WAL");
  writing.pragma("synchronous = FULL");
  writing.pragma("foreign_keys = ON");
  writing.pragma("secure_delete = ON");
  writing.pragma(`wal_autocheckpoint = ${CHECKPOINT_EVERY_PAGES}`);
  // A database in memory belongs to one connection.
  const reading = writing.memory ? writing : connect(path, true);

  return {
    engine: "sqlite",
    reader: queriesOn(reading, false),
    writer: queriesOn(writing, true),
    faultOf(error) {
      const code = codeOf(error);
      if (code === "SQLITE_FULL") return "disk_full";
      return /^SQLITE_(?:BUSY|LOCKED)/.test(code) ? "busy" : undefined;
    },
    scrub: () => void writing.pragma("wal_checkpoint(truncate)"),
    findDamage: () => findDamage(reading),
    close() {
      reading.close();
      writing.close();
    },
  };
}
