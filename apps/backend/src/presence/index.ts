import type { Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { toUser } from "../realtime/topics";
import { hearNodes, tellNodes } from "../services/bus";
import { directContacts, endAcquaintance } from "./acquaintances";
import { Presence } from "./Presence";
import { showInServer, statusOf } from "./statuses";
import { announceTyping } from "./typing";

const STATUS_CHANGES: Rate = { count: 1, periodMs: 1000, burst: 20 };
const TIES_LOST = "nodes:ties-lost";

export const presence: Feature = {
  register(app) {
    const { bus, state } = app.services;
    const here = new Presence(app);

    app.command("typing", ({ userId, input }) =>
      announceTyping(app, userId, input.conversationId),
    );
    app.command("presence", async ({ peer, userId, input }) => {
      // Going invisible is never refused.
      if (input.status !== "offline")
        await app.limit(`statuses:${userId}`, STATUS_CHANGES);
      await here.choose(peer, input.status);
    });
    app.command("presence.watch", ({ peer, input }) =>
      here.watch(peer, input.userIds),
    );

    app.hooks.add("socketOpened", (peer) =>
      here.choose(peer, peer.firstStatus),
    );
    app.hooks.add("socketClosed", (peer) => here.leave(peer));
    app.hooks.add("shutdown", () => here.stop());
    // Their watchers may be on any node.
    app.hooks.add("acquaintanceEnded", (userId) =>
      tellNodes(bus, TIES_LOST, userId),
    );
    const reconsider = (userId: string): void =>
      app.background(here.reconsider(userId));
    app.hooks.add("shutdown", hearNodes(bus, TIES_LOST, reconsider));
    app.hooks.add("userChanged", async (tx, user) =>
      (await directContacts(tx, user.id)).map(toUser),
    );

    app.hooks.add("memberAdded", (tx, { serverId, userId }) =>
      tx.afterCommit(async () =>
        showInServer(state, serverId, userId, await statusOf(state, userId)),
      ),
    );
    app.hooks.add("memberRemoved", (tx, serverId, userId) => {
      tx.afterCommit(() => showInServer(state, serverId, userId, "offline"));
      endAcquaintance(tx, userId);
    });
  },
};
