import { accessConversation } from "../access";
import type { Feature } from "../app";
import { loadThread } from "./queries";
import { openThread, recountThreads } from "./threads";

export const threads: Feature = {
  register(app) {
    app.route("openThread", ({ userId, input }) =>
      app.write((tx) => openThread(tx, userId, input)),
    );
    app.route("getThread", async ({ userId, input }) => {
      await accessConversation(app, userId, input.threadId);
      return loadThread(app, input.threadId);
    });

    app.hooks.add("messagesAdded", recountThreads);
    app.hooks.add("messagesDeleted", recountThreads);
  },
};
