import { defineConfig } from "vitest/config";

// Stores this release's sample:
//   npx vitest run --config apps/frontend/test/formats/make.config.mjs
export default defineConfig({
  test: {
    include: ["apps/frontend/test/formats/make.ts"],
    testTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
