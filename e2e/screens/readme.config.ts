import { defineConfig } from "@playwright/test";
import config from "../playwright.config";

// Photographs the demo for the README:
//   npm run build && npx playwright test --config e2e/screens/readme.config.ts
export default defineConfig({ ...config, testMatch: "readme.ts" });
