import type { Rate } from "@bandstand/protocol";
import { loadAccount, loadUsers } from "../accounts/users";
import type { Feature } from "../app";
import { toUser } from "../realtime/topics";
import {
  acceptFriend,
  removeFriend,
  requestFriend,
  requireUser,
  setBlocked,
} from "./friendships";
import { friendIdsOf, friendshipsOf, mutualServerIds } from "./queries";

const REQUEST_RATE: Rate = { count: 60, periodMs: 3_600_000, burst: 30 };

export const friends: Feature = {
  register(app) {
    app.route("listFriends", async ({ userId }) => {
      const friendships = await friendshipsOf(app, userId);
      const otherIds = friendships.map(({ otherId }) => otherId);
      return { friendships, users: await loadUsers(app, otherIds) };
    });
    app.route("requestFriend", async ({ userId, input }) => {
      await app.limit(`friend-requests:${userId}`, REQUEST_RATE);
      return app.write((tx) => requestFriend(tx, userId, input.username));
    });
    app.route("acceptFriend", ({ userId, input }) =>
      app.write((tx) => acceptFriend(tx, userId, input.userId)),
    );
    app.route("removeFriend", ({ userId, input }) =>
      app.write((tx) => removeFriend(tx, userId, input.userId)),
    );
    app.route("setBlocked", ({ userId, input }) =>
      app.write((tx) => setBlocked(tx, userId, input.userId, input.blocked)),
    );
    app.route("getProfile", async ({ userId, input }) => ({
      user: await requireUser(app, input.userId),
      bio: (await loadAccount(app, input.userId)).bio,
      mutualServerIds: await mutualServerIds(app, userId, input.userId),
    }));

    app.hooks.add("acquaintances", friendIdsOf);
    app.hooks.add("userChanged", async (tx, user) =>
      (await friendIdsOf(tx, user.id)).map(toUser),
    );
  },
};
