import type { Feature } from "../app";
import { announceAttention, loadAttention, setAttention } from "./attention";
import { countAllUnreads } from "./count";
import { listMentions } from "./inbox";
import { readAll, recount, setRead, startUpToDate } from "./reads";

export const unreads: Feature = {
  register(app) {
    app.command("read.set", ({ userId, input }) =>
      app.write((tx) => setRead(tx, userId, input)),
    );
    app.command("read.all", ({ userId, input }) =>
      app.write((tx) => readAll(tx, userId, input)),
    );
    app.command("read.recount", async ({ peer, userId, input }) =>
      peer.send(await recount(app, userId, input.serverId)),
    );
    app.route("setAttention", ({ userId, input }) =>
      app.write((tx) => setAttention(tx, userId, input)),
    );
    app.route("listMentions", ({ userId, input }) =>
      listMentions(app, userId, input.cursor),
    );

    app.hooks.add("memberAdded", startUpToDate);
    app.hooks.add("memberRemoved", (tx, _serverId, userId) =>
      announceAttention(tx, userId),
    );
    app.hooks.add("ready", async ({ userId }) => ({
      unreads: await countAllUnreads(app, userId),
      attention: await loadAttention(app, userId),
    }));
  },
};
