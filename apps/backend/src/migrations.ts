import { createAccountTables } from "./accounts/tables";
import type { Migration } from "./db/migrate";
import { createJobTables } from "./jobs/tables";
import { createPictureTables } from "./pictures/tables";

/** Run in the order of their numbers. A released one is never changed. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-jobs": createJobTables,
  "002-accounts": createAccountTables,
  "003-pictures": createPictureTables,
};
