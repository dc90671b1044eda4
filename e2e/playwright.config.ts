import { defineConfig } from "@playwright/test";
import { common, PC, PHONE } from "./support/config";
import { isolateNetwork } from "./support/network";

export { PC, PHONE };

isolateNetwork();

export default defineConfig({
  ...common,
  testIgnore: ["interop/**", "release/**"],
  // A test about one width only says so with a tag.
  projects: [
    { name: "phone", use: PHONE, grepInvert: /@pc-only/ },
    { name: "pc", use: PC, grepInvert: /@phone-only/ },
  ],
});
