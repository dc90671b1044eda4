import { rm } from "node:fs/promises";
import type { Feature } from "../app";
import { pathsIn } from "../data-folder";
import { toInstant } from "../services/clock";

/** The running backend's side of restores and upgrades. */
export const upkeep: Feature = {
  async register(app) {
    // Nothing is restored while a backend runs.
    const last = await app.db
      .selectFrom("restores")
      .selectAll()
      .orderBy("restoredAt", "desc")
      .executeTakeFirst();
    const lastRestore = last && {
      restoredAt: toInstant(last.restoredAt),
      backupAt: toInstant(last.backupAt),
    };
    app.hooks.add("ready", () => Promise.resolve({ lastRestore }));

    const { beforeUpgrade } = pathsIn(app.settings.DATA_DIR);
    app.jobs.handle("upgrade.settle", () =>
      rm(beforeUpgrade, { recursive: true, force: true }),
    );
  },
};
