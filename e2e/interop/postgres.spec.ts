import { once } from "node:events";
import { join } from "node:path";
import { expect } from "../support/fixtures";
import { Host, REPOSITORY } from "../support/host";
import { startPostgres } from "./engines";
import { test } from "./operating";
import { Program } from "./Program";

test(
  "the API tests pass on PostgreSQL too",
  { tag: "@postgres" },
  async ({ afterwards }) => {
    test.setTimeout(900_000);
    const postgres = await startPostgres(
      "-c",
      "fsync=off",
      "-c",
      "full_page_writes=off",
    );
    afterwards(postgres.stop);
    // Migrated once here. Each test's backend gets a copy.
    const TEST_POSTGRES_URL = postgres.url("template1");
    await (await Host.launch({ DATABASE_URL: TEST_POSTGRES_URL })).destroy();

    const vitest = join(REPOSITORY, "node_modules/vitest/vitest.mjs");
    const files = (process.env.TEST_FILES ?? "apps/backend").split(" ");
    const tests = new Program(
      "node",
      [vitest, "run", "--root", REPOSITORY, "--maxWorkers=2", ...files],
      {
        TEST_POSTGRES_URL,
        NO_COLOR: "1",
      },
    );
    afterwards(() => tests.stop());
    const [status] = await once(tests.process, "close");
    expect(status, tests.log).toBe(0);
  },
);
