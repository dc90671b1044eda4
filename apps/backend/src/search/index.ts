import type { Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { pathsIn } from "../data-folder";
import { Fts5Index } from "./Fts5Index";
import { Indexer } from "./Indexer";
import { PostgresIndex } from "./PostgresIndex";
import { searchMessages } from "./search";

const SEARCHES: Rate = { count: 5, periodMs: 1000, burst: 50 };

export const search: Feature = {
  services: {
    searchIndex: ({ DATA_DIR, DATABASE_URL }) =>
      DATABASE_URL
        ? new PostgresIndex()
        : new Fts5Index(pathsIn(DATA_DIR).searchIndex),
  },
  register(app) {
    const indexer = new Indexer(app);
    app.route("searchMessages", async ({ userId, input }) => {
      await app.limit(`searches:${userId}`, SEARCHES);
      // Finds what was just sent. If the index cannot be written, it can still be read.
      const caughtUp = indexer.catchUp();
      app.background(caughtUp);
      await Promise.allSettled([caughtUp]);
      return searchMessages(app, userId, input);
    });
    app.hooks.add("shutdown", () => indexer.stop());
  },
};
