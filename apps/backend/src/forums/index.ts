import { RATES } from "@bandstand/protocol";
import type { Feature } from "../app";
import { createPost, deletePost, updatePost } from "./posts";
import { listPosts, listPostTags } from "./queries";

export const forums: Feature = {
  register(app) {
    app.route("listPosts", ({ userId, input }) =>
      listPosts(app, userId, input),
    );
    app.route("listPostTags", ({ userId, input }) =>
      listPostTags(app, userId, input.channelId),
    );
    app.route("createPost", async ({ userId, input }) => {
      await app.limit(`messages:${userId}`, RATES.messages);
      return app.write((tx) => createPost(tx, userId, input));
    });
    app.route("updatePost", async ({ userId, input }) => {
      await app.limit(`edits:${userId}`, RATES.messages);
      return app.write((tx) => updatePost(tx, userId, input));
    });
    app.route("deletePost", ({ userId, input }) =>
      app.write((tx) => deletePost(tx, userId, input.threadId)),
    );
  },
};
