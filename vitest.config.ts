import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,dev}/**/*.test.ts"],
    // Phone tests run under jest-expo, once for each platform.
    exclude: ["**/node_modules/**", "**/*.phone.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
  },
});
