import { defineConfig } from "@playwright/test";
import { common, PC } from "../support/config";

// Each of these runs the bundler, which takes minutes from a cold cache and every core.
export default defineConfig({
  ...common,
  testIgnore: [],
  workers: 1,
  timeout: 20 * 60_000,
  projects: [{ name: "release", use: PC }],
});
