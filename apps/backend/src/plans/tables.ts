import { belongsTo, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** How long a paid plan lasts. */
    planTerms: { userId: string; endsAt: number };
  }
}

export const createPlanTables: Migration = ({ schema }) =>
  schema
    .createTable("planTerms")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("endsAt", "bigint", required)
    .addPrimaryKeyConstraint("planTermsKey", ["userId"])
    .execute();
