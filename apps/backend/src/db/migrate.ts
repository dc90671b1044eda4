import { Migrator, type ColumnDefinitionBuilder, type Kysely } from "kysely";
import type { Db } from "./database";

export type Migration = (db: Kysely<unknown>) => Promise<void>;

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Column = (column) => column.notNull();
export const primaryKey: Column = (column) => column.notNull().primaryKey();

export function startsAs(value: string | number): Column {
  return (column) => column.notNull().defaultTo(value);
}

/** The id of a row whose deletion takes this one with it. */
export function belongsTo(table: string): Column {
  return (column) => mayBelongTo(table)(column).notNull();
}

export function mayBelongTo(table: string): Column {
  return (column) => column.references(`${table}.id`).onDelete("cascade");
}

/** Runs the migrations that are new to a database, all in one transaction. */
export async function migrate(
  db: Db,
  migrations: Record<string, Migration>,
): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up }] as const,
  );
  const { error } = await new Migrator({
    db,
    // Each feature numbers from its own range, so a new one may sort before an old one.
    allowUnorderedMigrations: true,
    provider: {
      getMigrations: () => Promise.resolve(Object.fromEntries(steps)),
    },
  }).migrateToLatest();
  if (error) throw error as Error;
}
