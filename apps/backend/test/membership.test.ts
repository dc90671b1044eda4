import { expect, test } from "vitest";
import { eraseServer } from "../src/servers/erase";
import { addHiddenChannel, changeMember, reshape } from "./arrange";
import {
  caughtUp,
  expectRefusal,
  ManualClock,
  startCommunity,
  startHost,
} from "./helpers";

test("a new server has #general, @everyone, and its maker in the Owner role", async () => {
  const { ada, server } = await startCommunity();
  expect(server).toMatchObject({
    ownerId: ada.id,
    memberCount: 1,
    channels: [{ name: "general", type: "text" }],
    roles: [{ name: "Owner" }, { name: "@everyone" }],
    me: { roleIds: [server.roles[0].id] },
  });
  expect((await ada.hears("member.update")).memberCount).toBe(2);
  expect(await ada.connect()).toMatchObject({
    servers: [{ id: server.id, memberCount: 2 }],
    memberships: [server.me],
  });
});

test("leaving ends a member's access and events, and the owner cannot", async () => {
  const { ada, ben, general, serverId } = await startCommunity();
  await expectRefusal(ada.api.leaveServer({ serverId }), "owner_cannot_leave");
  await ben.api.joinServer({ serverId });
  await ben.api.leaveServer({ serverId });
  expect(await ada.hears("member.remove")).toMatchObject({
    userId: ben.id,
    memberCount: 1,
  });

  await ada.say(general, "bye");
  await expectRefusal(ben.say(general, "wait"), "not_found");
  await expectRefusal(
    ben.api.lookUpPeople({ userIds: [ada.id], serverId }),
    "not_found",
  );
  expect(ben.heard("server.remove")).toHaveLength(1);
  expect(ben.heard("message.new")).toEqual([]);
});

test("an erased server leaves no rows, and its members are told", async () => {
  const { host, ada, ben, general, serverId } = await startCommunity();
  const { id: messageId } = await ada.say(general, "@everyone");
  await ada.say((await ada.api.openThread({ messageId })).id, "more");
  await host.app.write((tx) => eraseServer(tx, serverId));
  await ben.hears("server.remove");
  for (const table of [
    "members",
    "memberNames",
    "roles",
    "conversations",
    "threads",
    "messages",
    "mentions",
  ]) {
    expect(await host.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test("nobody is in more than two hundred servers", async () => {
  const ada = await (await startHost()).person("Ada");
  await Promise.all(
    Array.from({ length: 200 }, () =>
      ada.api.createServer({ name: "One more" }),
    ),
  );
  await expectRefusal(
    ada.api.createServer({ name: "Too many" }),
    "server_limit",
  );
  expect((await ada.connect()).servers).toHaveLength(200);
});

test("a private server is joined only by invite, however the invite is typed", async () => {
  const { host, ada, ben } = await startCommunity();
  const { id: serverId } = await ada.api.createServer({ name: "Private" });
  await expectRefusal(ben.api.joinServer({ serverId }), "not_found");
  await expectRefusal(ben.api.createInvite({ serverId }), "not_found");

  const { code } = await ada.api.createInvite({ serverId });
  expect(code).toMatch(/^[^01ilo\W_A-Z]{10}$/);
  expect(
    await host.stranger.previewInvite({ code: ` ${code.toUpperCase()} ` }),
  ).toMatchObject({
    server: { name: "Private" },
    inviter: { id: ada.id },
  });
  await ben.api.acceptInvite({ code: `${host.url}/invite/${code}` });
  await ben.hears("server.add", ({ server }) => server.id === serverId);
});

test("an invite stops working when it is used up, expires or is revoked", async () => {
  const clock = new ManualClock();
  const { host, ada, ben, serverId } = await startCommunity({ clock });
  const guests = await Promise.all([host.person("Cleo"), host.person("Dev")]);
  const once = await ada.api.createInvite({ serverId, maxUses: 1 });
  const brief = await ada.api.createInvite({ serverId, expiresInSec: 60 });
  const hers = await ada.api.createInvite({ serverId, expiresInSec: null });
  const his = await ben.api.createInvite({ serverId });

  await ben.api.acceptInvite(once);
  const race = await Promise.allSettled(
    guests.map(({ api }) => api.acceptInvite(once)),
  );
  expect(race.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    "invite_used_up",
  ]);
  clock.advance(60_000);
  await expectRefusal(host.stranger.previewInvite(brief), "invite_expired");

  expect((await ada.api.listInvites({ serverId })).invites).toHaveLength(2);
  expect((await ben.api.listInvites({ serverId })).invites).toEqual([his]);
  await expectRefusal(ben.api.revokeInvite(hers), "forbidden");
  await ada.api.revokeInvite(his);
  await expectRefusal(host.stranger.previewInvite(his), "invite_unknown");
});

test("a ban or paused joins keeps people out by every door, and uses up no invite", async () => {
  const community = await startCommunity();
  const { host, ada, serverId } = community;
  const [cleo, dev] = await Promise.all([
    host.person("Cleo"),
    host.person("Dev"),
  ]);
  const invite = await ada.api.createInvite({ serverId, maxUses: 1 });
  await reshape(community, async ({ db, now }) => {
    await db
      .insertInto("bans")
      .values({ serverId, userId: cleo.id, reason: "", createdAt: now })
      .execute();
    await db.updateTable("servers").set({ joinsPaused: 1 }).execute();
  });

  for (const [{ api }, code] of [
    [cleo, "banned"],
    [dev, "joins_paused"],
  ]) {
    await expectRefusal(api.joinServer({ serverId }), code);
    await expectRefusal(api.acceptInvite(invite), code);
  }
  expect((await ada.api.previewInvite(invite)).server.memberCount).toBe(2);
});

test("members are paged online first and then by name, and found by any of their names", async () => {
  const community = await startCommunity();
  const { host, ada, ben, serverId } = community;
  const { roleId } = await addHiddenChannel(community);
  for (const [name, status] of [
    ["zoe", "busy"],
    ["Émile", "offline"],
    ["aaron", "offline"],
    ["Fay", "offline"],
  ]) {
    const user = await host.person(name);
    await user.api.joinServer({ serverId });
    await user.request({ type: "presence", status });
  }
  await changeMember(community, ben, { nickname: "Zulu", roleIds: [roleId] });

  async function names(query, cursor?) {
    const page = await ada.api.listMembers({ serverId, ...query, cursor });
    expect(page.onlineCount).toBe(3);
    const rest = page.nextCursor ? await names(query, page.nextCursor) : [];
    return [...page.users.map(({ displayName }) => displayName), ...rest];
  }
  for (const limit of [1, 2, 3, 50]) {
    expect(await names({ limit })).toEqual([
      "Ada",
      "zoe",
      "Ben",
      "aaron",
      "Émile",
      "Fay",
    ]);
  }
  expect(await names({ q: "EMI" })).toEqual(["Émile"]);
  expect(await names({ q: "z" })).toEqual(["zoe", "Ben"]);
  expect(await names({ q: "@ben_" })).toEqual(["Ben"]);
  expect(await names({ q: "%" })).toEqual([]);
  expect(await names({ roleId })).toEqual(["Ben"]);
});

test("a new name reaches fellow members once, and no stranger", async () => {
  const { host, ada, ben, serverId } = await startCommunity();
  const cleo = await host.person("Cleo");
  const second = await ada.api.createServer({ name: "Second", isPublic: true });
  await ben.api.joinServer({ serverId: second.id });

  await ada.api.updateAccount({ displayName: "Countess" });
  await Promise.all([caughtUp(ben), caughtUp(cleo)]);
  expect(ben.heard("user.update")).toMatchObject([
    { user: { displayName: "Countess" } },
  ]);
  expect(cleo.heard("user.update")).toEqual([]);
  expect(
    (await ben.api.listMembers({ serverId, q: "count" })).users,
  ).toMatchObject([{ id: ada.id }]);
});
