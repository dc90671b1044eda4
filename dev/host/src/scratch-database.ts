import { randomBytes } from "node:crypto";
import { Client } from "pg";

/** Makes a new PostgreSQL database, as a copy of the one at an address. */
export async function scratchDatabase(
  templateUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const beside = (database: string): string =>
    new URL(database, templateUrl).href;
  async function run(statement: string): Promise<void> {
    const client = new Client(beside("postgres"));
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  const name = `test_${randomBytes(8).toString("hex")}`;
  const template = new URL(templateUrl).pathname.slice(1);
  await run(`create database ${name} template "${template}"`);
  return {
    url: beside(name),
    drop: () => run(`drop database ${name} (force)`),
  };
}
