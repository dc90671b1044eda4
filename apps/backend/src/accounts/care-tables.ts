import { belongsTo, primaryKey, required, type Migration } from "../db/migrate";

declare module "../db/database" {
  interface Tables {
    /** Who someone is to a sign-in provider. */
    identities: { issuer: string; subject: string; userId: string };
    resetLinks: { tokenHash: string; userId: string; expiresAt: number };
    /** Made by the operator, for one use. Who used one is not kept. */
    codes: {
      hash: string;
      purpose: "plan" | "signUp";
      /** Of a paid plan. */
      days: number;
      usedAt: number | null;
    };
    /** The server invite that let someone into an invite-only host. */
    admissions: { userId: string; invite: string };
  }
}

export const createCareTables: Migration = async ({ schema }) => {
  await schema
    .createTable("identities")
    .addColumn("issuer", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("userId", "text", belongsTo("users"))
    .addPrimaryKeyConstraint("identitiesKey", ["issuer", "subject"])
    .execute();
  await schema
    .createTable("resetLinks")
    .addColumn("tokenHash", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await schema
    .createTable("codes")
    .addColumn("hash", "text", primaryKey)
    .addColumn("purpose", "text", required)
    .addColumn("days", "integer", required)
    .addColumn("usedAt", "bigint")
    .execute();
  await schema
    .createTable("admissions")
    .addColumn("invite", "text", required)
    .addColumn("userId", "text", belongsTo("users"))
    .addPrimaryKeyConstraint("admissionsKey", ["invite", "userId"])
    .execute();
};
