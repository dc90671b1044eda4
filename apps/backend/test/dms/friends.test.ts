import { befriend } from "@bandstand/dev-host";
import { MAX_FRIENDS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { caughtUp, expectRefusal, startCommunity, startHost } from "../helpers";
import { startFriends } from "./helpers";

const states = async ({ api }) =>
  (await api.listFriends()).friendships.map(({ state }) => state);

async function startStrangers() {
  const host = await startHost();
  return { host, ada: await host.person("Ada"), ben: await host.person("Ben") };
}

test("a request reaches the other person live, and accepting makes both friends", async () => {
  const { ada, ben } = await startStrangers();
  await ada.api.requestFriend({
    username: ` @${ben.login.username.toUpperCase()} `,
  });
  expect(await ben.hears("friendship.update")).toMatchObject({
    user: { id: ada.id },
    state: "pending_in",
  });
  await expectRefusal(ada.api.acceptFriend({ userId: ben.id }), "not_found");

  await ben.api.acceptFriend({ userId: ada.id });
  expect([await states(ada), await states(ben)]).toEqual([
    ["accepted"],
    ["accepted"],
  ]);

  await ben.api.removeFriend({ userId: ada.id });
  expect([await states(ada), await states(ben)]).toEqual([[], []]);
});

test("two people who ask each other at once become friends", async () => {
  const { ada, ben } = await startStrangers();
  await Promise.all([
    ada.api.requestFriend(ben.login),
    ben.api.requestFriend(ada.login),
  ]);
  expect([await states(ada), await states(ben)]).toEqual([
    ["accepted"],
    ["accepted"],
  ]);
});

test("a request to nobody, to oneself or to a friend is refused beside the field", async () => {
  const { ada, ben } = await startStrangers();
  await befriend(ada, ben);
  const field = { field: "username" };
  await expectRefusal(
    ada.api.requestFriend({ username: "nobody" }),
    "user_unknown",
    field,
  );
  await expectRefusal(ada.api.requestFriend(ada.login), "that_is_you", field);
  await expectRefusal(
    ada.api.requestFriend(ben.login),
    "already_friends",
    field,
  );
});

test("friends see each other's status without sharing a server", async () => {
  const { ada, ben } = await startStrangers();
  await befriend(ada, ben);
  await ada.request({ type: "presence.watch", userIds: [ben.id] });
  expect((await ada.hears("presence", (e) => e.userId === ben.id)).status).toBe(
    "online",
  );
});

test("a thousand friends is the most", async () => {
  const { host, ada, ben } = await startStrangers();
  const ids = Array.from({ length: MAX_FRIENDS }, () => crypto.randomUUID());
  await host.app.write(async ({ db }) => {
    await db
      .insertInto("users")
      .values(ids.map((id) => ({ id, createdAt: 0 })))
      .execute();
    await db
      .insertInto("friendships")
      .values(
        ids.map((otherId) => ({ userId: ada.id, otherId, state: "accepted" })),
      )
      .execute();
  });
  await expectRefusal(ada.api.requestFriend(ben.login), "friend_limit");
  await ben.api.requestFriend(ada.login);
  await expectRefusal(ada.api.acceptFriend({ userId: ben.id }), "friend_limit");
});

test("a block stops messages, reactions, typing and requests until it is lifted", async () => {
  const { ada, ben, pair } = await startFriends();
  const hello = await ada.say(pair, "hello");
  await ada.user.api.setBlocked({ userId: ben.id, blocked: true });
  expect([await states(ada.user), await states(ben.user)]).toEqual([
    ["blocked"],
    [],
  ]);

  await expectRefusal(ben.say(pair, "let me in"), "unreachable");
  await expectRefusal(ben.writer.react(hello, "👍", true), "unreachable");
  await expectRefusal(
    ben.user.api.requestFriend(ada.user.login),
    "unreachable",
  );
  await expectRefusal(ben.groups.startGroup([ada.id]), "unreachable");
  await expectRefusal(
    ben.user.request({ type: "typing", conversationId: pair }),
    "forbidden",
  );
  await expectRefusal(ada.say(pair, "one way"), "unblock_first");
  await ben.user.api.removeFriend({ userId: ada.id });
  await caughtUp(ada.user);
  expect(await states(ada.user)).toEqual(["blocked"]);

  await ada.user.api.setBlocked({ userId: ben.id, blocked: false });
  await ben.say(pair, "back");
  expect(await ada.read(pair)).toEqual(["hello", "back"]);
});

test("a profile shows the bio and only the servers that both are in", async () => {
  const { ada, ben, serverId } = await startCommunity();
  await ben.api.createServer({ name: "Ben's own", isPublic: false });
  await ben.api.updateAccount({ bio: "Walks a lot" });
  const profile = await ada.api.getProfile({ userId: ben.id });
  expect(profile).toMatchObject({
    bio: "Walks a lot",
    mutualServerIds: [serverId],
  });
});
