import { defineConfig } from "@playwright/test";
import { findChromium, QUIET_FLAGS } from "./support/chromium";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const PC = { viewport: { width: 1280, height: 800 } };

export default defineConfig({
  testMatch: "**/*.spec.ts",
  testIgnore: ["interop/**", "release/**"],
  fullyParallel: true,
  forbidOnly: true,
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
  // A test about one width only says so with a tag.
  projects: [
    { name: "phone", use: PHONE, grepInvert: /@pc-only/ },
    { name: "pc", use: PC, grepInvert: /@phone-only/ },
  ],
});
