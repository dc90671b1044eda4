import { primaryKey, required, type Migration } from "../db/migrate";

/** A payload holds ids, never a user's content, and goes when its job has run. */
export interface JobRow {
  /** Its kind, then the key that it was scheduled under. */
  id: string;
  kind: string;
  payload: string;
  /** When it is due; while it runs, when its claim lapses. */
  runAt: number;
  failures: number;
  claim: string | null;
}

export const createJobTables: Migration = async ({ schema }) => {
  await schema
    .createTable("jobs")
    .addColumn("id", "text", primaryKey)
    .addColumn("kind", "text", required)
    .addColumn("payload", "text", required)
    .addColumn("runAt", "bigint", required)
    .addColumn("failures", "integer", required)
    .addColumn("claim", "text")
    .execute();
  await schema.createIndex("jobsByTime").on("jobs").column("runAt").execute();
};
