import {
  DEFAULT_MIGRATION_TABLE,
  Migrator,
  sql,
  type ColumnDefinitionBuilder,
  type Kysely,
} from "kysely";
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

function migratorOf(db: Db, migrations: Record<string, Migration>): Migrator {
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up }] as const,
  );
  return new Migrator({
    db,
    provider: {
      getMigrations: () => Promise.resolve(Object.fromEntries(steps)),
    },
  });
}

async function migrationsRunOn(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}
  `.execute(db);
  return rows.map(({ name }) => name);
}

/** Only reads. Throws for a database from a newer release. */
export async function pendingMigrations(
  db: Db,
  migrations: Record<string, Migration>,
): Promise<string[]> {
  const done = await migrationsRunOn(db);
  const unknown = done.filter((name) => !(name in migrations));
  if (unknown.length > 0) {
    throw new Error(
      `The database is from a newer release of Bandstand (it has ${unknown.join(", ")}), and was left untouched. Run that release, or restore an older backup.`,
    );
  }
  return Object.keys(migrations).filter((name) => !done.includes(name));
}

/** Runs the migrations that are new to a database, all in one transaction. */
export async function migrate(
  db: Db,
  migrations: Record<string, Migration>,
): Promise<void> {
  if ((await pendingMigrations(db, migrations)).length === 0) return;
  const { error } = await migratorOf(db, migrations).migrateToLatest();
  if (error) throw error as Error;
}
