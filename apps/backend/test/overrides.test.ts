import { ALL_PERMISSIONS, PERMISSIONS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { caughtUp, expectRefusal } from "./helpers";
import { startWithModerator } from "./staff";

const { view, send, pin } = PERMISSIONS;
const allow = (roleId, bits) => ({ roleId, allow: bits, deny: 0 });
const deny = (roleId, bits) => ({ roleId, allow: 0, deny: bits });

test("a hidden channel comes with a role, and all of it goes with the role", async () => {
  const { ada, ben, mods, everyone, serverId, addChannel, setRole } =
    await startWithModerator([]);
  const channelId = await addChannel("war-room");
  const overrides = [deny(everyone, view), allow(mods, view)];
  await ada.api.setOverrides({ channelId, overrides });
  const { id: messageId } = await ada.say(channelId, "blue heron");
  const { id: threadId } = await ada.api.openThread({ messageId });

  await setRole(ben, mods);
  await ada.say(threadId, "grey heron");
  await ben.hears(
    "message.new",
    ({ message }) => message.body === "grey heron",
  );
  expect((await ben.api.getServer({ serverId })).threads).toHaveLength(1);
  const hits = async () =>
    (await ben.api.searchMessages({ serverId, q: "heron" })).messages;
  await expect.poll(hits).toHaveLength(2);

  await caughtUp(ben);
  ben.events = [];
  await setRole(ben, mods, false);
  await ben.hears("server.update");
  await ada.say(channelId, `night heron @${ben.login.username}`);
  await ada.say(threadId, "purple heron");
  await caughtUp(ben);
  const known = [
    ben.events,
    await ben.api.getServer({ serverId }),
    await ben.api.listMentions(),
    await hits(),
  ];
  expect(JSON.stringify(known)).not.toMatch(
    RegExp(`war-room|heron|${channelId}|${threadId}`),
  );
  await expectRefusal(ben.api.getThread({ threadId }), "not_found");
});

test("the owner cannot be locked out of a channel", async () => {
  const { ada, ben, everyone, serverId, general } = await startWithModerator(
    [],
  );
  const denyEveryone = (bits) =>
    ada.api.setOverrides({
      channelId: general,
      overrides: [deny(everyone, bits)],
    });

  await denyEveryone(ALL_PERMISSIONS);
  expect((await ben.api.getServer({ serverId })).channels).toEqual([]);
  expect((await ada.api.getServer({ serverId })).channels).toHaveLength(1);
  await ada.say(general, "Still here");

  await denyEveryone(0);
  const { channels } = await ben.api.getServer({ serverId });
  expect(channels).toMatchObject([{ overrides: [] }]);
  await ben.say(general, "Back again");
});

test("an override stays below one's rank and within one's permissions", async () => {
  const {
    ada,
    mia,
    mods,
    everyone,
    ownerRole,
    general,
    addRole,
    expectNoEffect,
  } = await startWithModerator(["manageRoles"]);
  const guides = await addRole("Guides");
  const set =
    ({ api }, ...overrides) =>
    () =>
      api.setOverrides({ channelId: general, overrides });

  await expectNoEffect(set(mia, allow(mods, send)), "outranked");
  await expectNoEffect(
    set(mia, deny(everyone, send), allow(guides, pin)),
    "permission_not_held",
  );
  await expectNoEffect(set(mia, deny(everyone, view)), "self_lockout");
  await expectNoEffect(
    set(mia, { roleId: guides, allow: send, deny: send }),
    "override_conflict",
  );
  await expectNoEffect(set(ada, deny(ownerRole, send)), "role_fixed");

  // What is denied to her here, she cannot give back to herself.
  await set(ada, deny(everyone, send))();
  await expectNoEffect(set(mia, deny(everyone, 0)), "permission_not_held");
});

test("a manager makes a channel private, and keeps her own role in", async () => {
  const { mia, ben, mods, everyone, general } = await startWithModerator([
    "manageRoles",
  ]);
  const overrides = [deny(everyone, view), allow(mods, view)];
  await mia.api.setOverrides({ channelId: general, overrides });
  await mia.say(general, "Just us");
  await expectRefusal(ben.say(general, "And me?"), "not_found");
});
