import { LIMITS, PERMISSIONS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { expectRefusal } from "./helpers";
import { everyRow } from "./rows";
import { namesInOrder, startWithModerator } from "./staff";

test("a role's permissions follow it on and off a member", async () => {
  const { ada, ben, serverId, general, addRole, setRole } =
    await startWithModerator([]);
  const { id: messageId } = await ada.say(general, "Meet at nine");
  const pin = () => ben.api.setPinned({ messageId, pinned: true });
  const roleId = await addRole("Guides");
  await setRole(ben, roleId);
  await ben.hears("member.update", ({ member }) =>
    member.roleIds.includes(roleId),
  );
  await expectRefusal(pin(), "forbidden");

  await ada.api.updateRole({
    roleId,
    color: " 3B82F6",
    permissions: PERMISSIONS.pin,
  });
  await pin();
  const { roles } = await ben.api.getServer({ serverId });
  expect(roles.find(({ id }) => id === roleId).color).toBe("#3b82f6");
  expect((await ada.api.countRoleMembers({ serverId })).counts[roleId]).toBe(1);

  await ada.api.deleteRole({ roleId });
  await expectRefusal(pin(), "forbidden");
  expect((await ben.api.getServer({ serverId })).me.roleIds).toEqual([]);
});

test("nobody acts on a role or a member of equal or higher rank", async () => {
  const {
    ada,
    ben,
    mia,
    mods,
    ownerRole,
    serverId,
    addRole,
    setRole,
    expectNoEffect,
  } = await startWithModerator(["manageRoles", "kick"]);
  const guides = await addRole("Guides");
  const { api } = mia;
  const toBen = { serverId, userId: ben.id, held: true };
  for (const roleId of [mods, ownerRole]) {
    for (const call of [
      () => api.updateRole({ roleId, name: "Mine" }),
      () => api.moveRole({ roleId, afterId: guides }),
      () => api.deleteRole({ roleId }),
      () => api.setMemberRole({ ...toBen, roleId }),
    ]) {
      await expectNoEffect(call, "outranked");
    }
  }
  await expectNoEffect(
    () => api.moveRole({ roleId: guides, afterId: null }),
    "outranked",
  );

  await setRole(ben, mods);
  for (const { id: userId } of [ben, ada]) {
    const member = { serverId, userId };
    for (const call of [
      () => api.setMemberRole({ ...member, roleId: guides, held: true }),
      () => api.setNickname({ ...member, nickname: "Nobody" }),
      () => api.timeOutMember({ ...member, seconds: 60 }),
      () => api.kickMember(member),
      () => api.banMember(member),
    ]) {
      await expectNoEffect(call, "outranked");
    }
  }
});

test("nobody grants a permission that they lack, by any road", async () => {
  const {
    ada,
    ben,
    mia,
    serverId,
    general,
    addRole,
    addChannel,
    setRole,
    expectNoEffect,
  } = await startWithModerator(["manageRoles"]);
  const bouncers = await addRole("Bouncers", "kick");
  const insiders = await addRole("Insiders");
  await addChannel("secret", { isPrivate: true, roleIds: [insiders] });
  const quiet = await addRole("Quiet");
  const overrides = [{ roleId: quiet, allow: 0, deny: PERMISSIONS.send }];
  await ada.api.setOverrides({ channelId: general, overrides });
  await setRole(mia, quiet);

  const { api } = mia;
  const permissions = PERMISSIONS.kick;
  const set =
    ({ id: userId }, roleId, held) =>
    () =>
      api.setMemberRole({ serverId, userId, roleId, held });
  for (const call of [
    () => api.createRole({ serverId, name: "Mine", permissions }),
    () => api.updateRole({ roleId: quiet, permissions }),
    set(ben, bouncers, true),
    set(mia, insiders, true),
    set(mia, quiet, false),
    () => api.deleteRole({ roleId: quiet }),
  ]) {
    await expectNoEffect(call, "permission_not_held");
  }
});

test("roles are ranked between the Owner and @everyone, which stay put", async () => {
  const {
    ada,
    mia,
    mods,
    everyone,
    ownerRole,
    ben,
    serverId,
    addRole,
    setRole,
    expectNoEffect,
  } = await startWithModerator(["manageRoles"]);
  const guides = await addRole("Guides");
  const cooks = await addRole("Cooks");
  await mia.api.moveRole({ roleId: cooks, afterId: mods });
  await ada.api.moveRole({ roleId: guides, afterId: null });
  const { roles } = await ada.api.getServer({ serverId });
  expect(namesInOrder(roles)).toEqual([
    "@everyone",
    "Cooks",
    "Mods",
    "Guides",
    "Owner",
  ]);

  for (const roleId of [everyone, ownerRole]) {
    for (const call of [
      () => ada.api.deleteRole({ roleId }),
      () => ada.api.moveRole({ roleId, afterId: mods }),
      () => ada.api.updateRole({ roleId, name: "All", permissions: 0 }),
      () => setRole(ben, roleId),
    ]) {
      await expectNoEffect(call, "role_fixed");
    }
  }
});

test("a server holds 250 roles, no two of which are mentioned alike", async () => {
  const { addRole } = await startWithModerator([]);
  await expectRefusal(addRole("MODS!"), "role_name_taken", { field: "name" });
  await expectRefusal(addRole("Everyone"), "role_name_taken");
  for (let count = 3; count < LIMITS.rolesPerServer; count++) {
    await addRole(`Team ${count}`);
  }
  await expectRefusal(addRole("One more"), "role_limit");
});

test("members choose a nickname, and a moderator can clear it", async () => {
  const { ada, ben, mia, serverId } = await startWithModerator(["kick"]);
  const member = { serverId, userId: ben.id };
  await ben.api.setNickname({ ...member, nickname: " Marmot " });
  await ada.hears(
    "member.update",
    (event) => event.member.nickname === "Marmot",
  );
  await mia.api.setNickname({ ...member, nickname: "" });
  expect((await ben.api.getServer({ serverId })).me.nickname).toBeNull();
});

test("a manager's changes to the server reach its members", async () => {
  const { host, ben, mia, serverId } = await startWithModerator([
    "manageChannels",
  ]);
  await mia.api.updateServer({
    serverId,
    name: "Ramblers",
    description: "Walks",
  });
  await mia.api.updateServer({ serverId, isPublic: false });
  const { server } = await ben.hears(
    "server.update",
    (e) => !e.server.isPublic,
  );
  expect(server).toMatchObject({ name: "Ramblers", description: "Walks" });
  const cleo = await host.person("Cleo");
  await expectRefusal(cleo.api.joinServer({ serverId }), "not_found");
});

test("the Owner role, and all that an owner sees, moves with ownership", async () => {
  const { ada, ben, ownerRole, serverId, addChannel } =
    await startWithModerator([]);
  const vault = await addChannel("vault", { isPrivate: true });
  await ada.api.timeOutMember({ serverId, userId: ben.id, seconds: 600 });
  await ada.api.transferServer({ serverId, userId: ben.id });

  expect(await ben.api.getServer({ serverId })).toMatchObject({
    ownerId: ben.id,
    me: { roleIds: [ownerRole] },
  });
  await ben.say(vault, "Mine now");
  expect((await ada.api.getServer({ serverId })).me.roleIds).toEqual([]);
  await expectRefusal(ada.say(vault, "Hello?"), "not_found");
  expect(ada.heard("message.new")).toEqual([]);
  await expectRefusal(ada.api.deleteServer({ serverId }), "forbidden");
  await ada.api.leaveServer({ serverId });
});

test("a deleted server leaves nothing behind", async () => {
  const { host, ada, ben, mia, serverId, general } = await startWithModerator(
    [],
  );
  const { id: messageId } = await ben.say(general, "blue heron");
  await mia.api.reportMessage({ messageId, kind: "spam" });
  await ada.api.timeOutMember({ serverId, userId: ben.id, seconds: 60 });
  await ada.api.banMember({ serverId, userId: mia.id });

  await ada.api.deleteServer({ serverId });
  await ben.hears("server.remove");
  expect(JSON.stringify(await everyRow(host))).not.toMatch(
    RegExp(`heron|${serverId}|${general}`),
  );
});
