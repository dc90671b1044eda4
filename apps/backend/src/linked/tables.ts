import type { LinkedAccount } from "@bandstand/protocol";
import { belongsTo, primaryKey, required, type Migration } from "../db/migrate";

export interface LinkedAccountRow extends Omit<LinkedAccount, "scopes"> {
  userId: string;
  /** What the provider calls the account. Linking it again renews the same row. */
  externalId: string;
  /** Separated by spaces. */
  scopes: string;
  /** `Credentials`, encrypted. */
  credentials: string;
  createdAt: number;
}

declare module "../db/database" {
  interface Tables {
    linkedAccounts: LinkedAccountRow;
  }
}

export const createLinkedTables: Migration = ({ schema }) =>
  schema
    .createTable("linkedAccounts")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("provider", "text", required)
    .addColumn("externalId", "text", required)
    .addColumn("name", "text", required)
    .addColumn("address", "text")
    .addColumn("scopes", "text", required)
    .addColumn("credentials", "text", required)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("linkedAccountsOnce", [
      "userId",
      "provider",
      "externalId",
    ])
    .execute();
