import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,dev}/**/*.test.ts"],
    // Phone tests run under jest-expo, once for each platform.
    exclude: ["**/node_modules/**", "**/*.phone.test.ts"],
    // Tests are handed their services and mock no module, so files can share one load of the backend.
    isolate: false,
    experimental: { fsModuleCache: true },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
  },
});
