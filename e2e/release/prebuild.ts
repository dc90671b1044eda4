import { cp, mkdtemp, readFile, rm } from "node:fs/promises";
import { join, relative } from "node:path";
import { test as base } from "@playwright/test";
import { expoIn, FRONTEND } from "../../scripts/expo";

const GENERATED = /^(?:dist|ios|android|\.expo)$/;

/** `generated(path)` reads a file of the native projects, made in a copy so that a developer's own are left alone. */
export const test = base.extend<
  object,
  { generated: (path: string) => Promise<string> }
>({
  generated: [
    async ({ playwright: _ }, provide) => {
      // Beside the app, where it finds the same node_modules.
      const copy = await mkdtemp(join(FRONTEND, "../.prebuild-"));
      try {
        await cp(FRONTEND, copy, {
          recursive: true,
          filter: (path) => !GENERATED.test(relative(FRONTEND, path)),
        });
        await expoIn(copy, "prebuild", "--no-install");
        await provide((path) => readFile(join(copy, path), "utf8"));
      } finally {
        await rm(copy, { recursive: true });
      }
    },
    { scope: "worker" },
  ],
});
