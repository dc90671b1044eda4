import { LIMITS, PERMISSIONS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { storedBlobs, upload } from "./files";
import { caughtUp, expectRefusal } from "./helpers";
import { everyRow } from "./rows";
import { namesInOrder, startWithModerator } from "./staff";

test("members hear of a new or changed channel, and find it on fetching", async () => {
  const { mia, ben, server, serverId } = await startWithModerator([
    "manageChannels",
  ]);
  const { id: categoryId } = await mia.api.createCategory({
    serverId,
    name: "Trips",
  });
  const { id: channelId } = await mia.api.createChannel({
    serverId,
    categoryId,
    type: "forum",
    name: "  #trip  reports ",
  });
  await mia.api.updateChannel({ channelId, topic: "Where you went" });
  await mia.api.updateChannel({ channelId, slowModeSec: 30 });
  await mia.api.renameCategory({ categoryId, name: "Walks" });

  const seen = await ben.api.getServer({ serverId });
  expect(seen.rev).toBeGreaterThan(server.rev);
  await ben.hears("server.update", (event) => event.server.rev === seen.rev);
  expect(seen.categories).toMatchObject([{ name: "Walks" }]);
  expect(seen.channels.find(({ id }) => id === channelId)).toMatchObject({
    name: "trip reports",
    type: "forum",
    topic: "Where you went",
    slowModeSec: 30,
    categoryId,
  });
});

test("a private channel is hidden from its first instant", async () => {
  const { mia, ben, mods, serverId, expectNoEffect } = await startWithModerator(
    ["manageChannels"],
  );
  const staff = { serverId, type: "text", name: "war-room", isPrivate: true };
  await expectNoEffect(() => mia.api.createChannel(staff), "self_lockout");

  const { id } = await mia.api.createChannel({ ...staff, roleIds: [mods] });
  await mia.say(id, "blue heron");
  await caughtUp(ben);
  const known = [
    ben.events,
    await ben.api.getServer({ serverId }),
    await ben.connect(),
  ];
  expect(JSON.stringify(known)).not.toMatch(RegExp(`war-room|heron|${id}`));
});

test("a manager reorders around channels that they cannot see", async () => {
  const { ada, mia, serverId, general, addChannel, expectNoEffect } =
    await startWithModerator(["manageChannels"]);
  const { id: categoryId } = await ada.api.createCategory({
    serverId,
    name: "Trips",
  });
  const alps = await addChannel("alps", { categoryId });
  const hidden = await addChannel("hidden", { categoryId, isPrivate: true });
  await addChannel("coast", { categoryId });
  const dales = await addChannel("dales", { categoryId });

  await mia.api.moveChannel({ channelId: dales, categoryId, afterId: null });
  await mia.api.moveChannel({ channelId: general, categoryId, afterId: dales });
  const { channels } = await ada.api.getServer({ serverId });
  expect(namesInOrder(channels)).toEqual([
    "dales",
    "general",
    "alps",
    "hidden",
    "coast",
  ]);

  await expectNoEffect(
    () => mia.api.moveChannel({ channelId: hidden, categoryId, afterId: alps }),
    "not_found",
  );
  await expectNoEffect(
    () => mia.api.deleteChannel({ channelId: hidden }),
    "not_found",
  );
  await expectNoEffect(
    () => mia.api.deleteCategory({ categoryId }),
    "category_in_use",
  );
});

test("categories move, and a deleted one leaves its channels in order", async () => {
  const { ada, serverId, addChannel } = await startWithModerator([]);
  const ids = [];
  for (const name of ["A", "B", "C"]) {
    ids.push((await ada.api.createCategory({ serverId, name })).id);
  }
  for (const name of ["one", "two"])
    await addChannel(name, { categoryId: ids[1] });
  await ada.api.moveCategory({ categoryId: ids[0], afterId: ids[2] });
  await ada.api.deleteCategory({ categoryId: ids[1] });

  const { categories, channels } = await ada.api.getServer({ serverId });
  expect(namesInOrder(categories)).toEqual(["C", "A"]);
  expect(namesInOrder(channels)).toEqual(["general", "one", "two"]);
  expect(channels.every(({ categoryId }) => categoryId === null)).toBe(true);
});

test("ids from another server are refused, even to the owner of both", async () => {
  const { host, ada, ben, mods, serverId, general, expectNoEffect } =
    await startWithModerator([]);
  const { api } = ada;
  const other = await api.createServer({ name: "Chess", isPublic: true });
  const named = { serverId: other.id, name: "Openings" };
  const { id: categoryId } = await api.createCategory(named);
  const { id: roleId } = await api.createRole(named);
  const own = await api.createCategory({ serverId, name: "Trips" });
  const cleo = await host.person("Cleo");
  await cleo.api.joinServer({ serverId: other.id });

  const channel = { serverId, type: "text", name: "gear" };
  const foreigner = { serverId, userId: cleo.id };
  const afterId = other.channels[0].id;
  const overrides = [{ roleId, allow: PERMISSIONS.pin, deny: 0 }];
  for (const call of [
    () => api.createChannel({ ...channel, categoryId }),
    () => api.createChannel({ ...channel, isPrivate: true, roleIds: [roleId] }),
    () => api.moveChannel({ channelId: general, categoryId, afterId: null }),
    () => api.moveChannel({ channelId: general, categoryId: null, afterId }),
    () => api.moveCategory({ categoryId: own.id, afterId: categoryId }),
    () => api.setOverrides({ channelId: general, overrides }),
    () => api.moveRole({ roleId: mods, afterId: roleId }),
    () => api.setMemberRole({ serverId, userId: ben.id, roleId, held: true }),
    () => api.setMemberRole({ ...foreigner, roleId: mods, held: true }),
    () => api.setNickname({ ...foreigner, nickname: "Rook" }),
    () => api.timeOutMember({ ...foreigner, seconds: 60 }),
    () => api.kickMember(foreigner),
    () => api.transferServer(foreigner),
  ]) {
    await expectNoEffect(call, "not_found");
  }
});

test("deleting a channel leaves none of its messages, threads, search hits or files", async () => {
  const { host, ada, ben, serverId, addChannel } = await startWithModerator([]);
  const channelId = await addChannel("birds");
  const { id: messageId } = await ben.say(channelId, "blue heron", {
    attachmentIds: [(await upload(ben)).id],
  });
  const thread = await ben.api.openThread({ messageId, title: "That heron" });
  await ben.say(thread.id, "grey heron");
  await ada.api.reportMessage({ messageId, kind: "spam" });
  const search = () => ada.api.searchMessages({ serverId, q: "heron" });
  expect((await search()).messages).toHaveLength(2);

  await ada.api.deleteChannel({ channelId });
  expect((await search()).messages).toEqual([]);
  expect((await ben.api.getStorage()).usedBytes).toBe(0);
  await expect.poll(() => storedBlobs(host)).toEqual([]);
  await expectRefusal(ben.api.getMessage({ messageId }), "not_found");
  await expectRefusal(ben.say(thread.id, "Hello?"), "not_found");
  expect(JSON.stringify(await everyRow(host))).not.toContain("heron");
});

test("a server holds 500 channels and no more", async () => {
  const { addChannel } = await startWithModerator([]);
  for (let count = 1; count < LIMITS.channelsPerServer; count++) {
    await addChannel(`room-${count}`);
  }
  await expectRefusal(addChannel("one more"), "channel_limit");
});
