import type { Kysely } from "kysely";
import type { JobRow } from "../jobs/tables";

/** Row types by table. Each feature merges its own in, from its `tables.ts`. */
export interface Tables {
  jobs: JobRow;
}

export type Db = Kysely<Tables>;

/** SQLite binds no booleans. */
export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface Database {
  engine: "sqlite" | "postgres";
  reader: Db;
  /** Only for migrations and the queued writer. */
  writer: Db;
  /** Recognises the engine's errors that are no bug of ours. */
  faultOf: (
    error: unknown,
  ) => "disk_full" | "busy" | "invalid_request" | undefined;
  /** Erases what the engine's own log still holds of deleted rows. */
  scrub?: () => void;
  /** Reads every page and reference, where the engine leaves that to us. */
  findDamage?: () => string[];
  close: () => void | Promise<void>;
}
