import { defineConfig } from "@playwright/test";
import { findChromium, QUIET_FLAGS } from "./chromium";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const PC = { viewport: { width: 1280, height: 800 } };

/** What every browser suite starts from. */
export const common = defineConfig({
  testMatch: "**/*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  // Real media on a shared machine can miss a deadline. A test that needed this is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: "50%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    colorScheme: "dark",
    locale: "en-GB",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: QUIET_FLAGS },
  },
});
