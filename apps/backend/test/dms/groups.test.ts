import { expect, test } from "vitest";
import { expectRefusal } from "../helpers";
import { startFriends } from "./helpers";

async function nameSeenBy(device, group) {
  await device.rosters.refresh(group);
  return device.reader.nameOf(group);
}

test("a newcomer reads the group's name and what follows, but nothing from before", async () => {
  const { host, ada, ben, friendOfAda } = await startFriends();
  const cleo = await friendOfAda("Cleo");
  const group = await ada.groups.startGroup([ben.id], "Surprise party");
  await ben.say(group, "before");
  await ben.groups.rename(group, "Quiet dinner");
  await ada.groups.add(group, [cleo.id]);
  await ben.say(group, "after");

  expect(await nameSeenBy(cleo, group)).toBe("Quiet dinner");
  expect(await cleo.read(group)).toEqual(["after"]);
  expect(await ada.read(group)).toEqual(["before", "after"]);
  expect(
    JSON.stringify(await host.db.selectFrom("dms").selectAll().execute()),
  ).not.toContain("dinner");
});

test("a message stays readable after its sender leaves and removes the device", async () => {
  const { ada, ben, friendOfAda } = await startFriends();
  const cleo = await friendOfAda("Cleo");
  const group = await ada.groups.startGroup([ben.id, cleo.id]);
  cleo.user.disconnect();

  const adasDevice = ada.own.linkedDevice.keys.id;
  await ada.say(group, "goodbye");
  await ada.groups.leave(group);
  await ada.own.removeDevice(adasDevice);
  const { envelope } = (await ben.say(group, "she left")).sealed;

  expect(await cleo.read(group)).toEqual(["goodbye", "she left"]);
  expect(envelope.readers.map(({ userId }) => userId)).toEqual([
    ben.id,
    cleo.id,
  ]);
  expect(envelope.perDeviceKeys.map(({ deviceId }) => deviceId)).not.toContain(
    adasDevice,
  );
  await expectRefusal(ada.read(group), "not_found");
});

test("only the owner removes others, and the longest member takes over from them", async () => {
  const { host, ada, ben, friendOfAda } = await startFriends();
  const cleo = await friendOfAda("Cleo");
  const group = await ada.groups.startGroup([ben.id, cleo.id]);
  await expectRefusal(ben.groups.remove(group, cleo.id), "forbidden");

  await ada.groups.leave(group);
  await ben.groups.remove(group, cleo.id);
  expect((await cleo.user.hears("dm.remove")).conversationId).toBe(group);

  await ben.groups.leave(group);
  const left = host.db
    .selectFrom("conversations")
    .select("id")
    .where("id", "=", group);
  expect(await left.execute()).toEqual([]);
});

test("a group holds ten people, all brought in by their friends, and a pair stays two", async () => {
  const { ada, ben, pair, person, friendOfAda } = await startFriends();
  const [eleventh, ...eight] = await Promise.all(
    [..."cdefghijk"].map((letter) => friendOfAda(`Friend ${letter}`)),
  );
  const group = await ada.groups.startGroup(eight.map(({ id }) => id));
  await expectRefusal(
    ada.groups.add(group, [(await person("Stranger")).id]),
    "not_friends",
  );
  await ada.groups.add(group, [ben.id]);
  await expectRefusal(ada.groups.add(group, [eleventh.id]), "group_full");
  await expectRefusal(ada.groups.add(pair, [eleventh.id]), "forbidden");
});

test("changes made at the same moment all take effect", async () => {
  const { ada, ben, friendOfAda } = await startFriends();
  const cleo = await friendOfAda("Cleo");
  const group = await ada.groups.startGroup([ben.id]);
  await Promise.all([
    ada.groups.add(group, [cleo.id]),
    ben.groups.rename(group, "Trio"),
    ben.say(group, "meanwhile"),
  ]);
  expect(await nameSeenBy(cleo, group)).toBe("Trio");
  expect(await ada.read(group)).toEqual(["meanwhile"]);
});
