import { when } from "mobx";
import { expect, test, vi } from "vitest";
import { connected, TestDevice } from "../../../test/device";
import { linked, showDm, startDm } from "../../../test/dms";
import { Vault } from "./Vault";

const allStored = ({ storage, preferences }) =>
  JSON.stringify([...storage.values, ...preferences.values]);

test("a direct message is sent, answered, edited and reacted to as in a channel", async () => {
  const { ada, ben, pair, profile, view } = await startDm();
  const question = await ada.say(pair, "coffee?");
  await expect.poll(() => profile.unreads.in(pair)?.count).toBe(1);
  const body = `yes, @${ada.user.login.username}`;
  await profile.outbox.add({ id: pair }, { body, replyToId: question.id });
  await view.shows("coffee?", body);

  const [asked, answered] = view.history.messages;
  expect(answered.shown).toMatchObject({
    replyToId: question.id,
    mentions: [ada.id],
  });
  await answered.edit("yes please");
  await asked.toggleReaction("☕");
  expect(asked.shown.reactions).toEqual([
    { emoji: "☕", count: 1, userIds: [ben.id] },
  ]);
  expect(answered.shown).toMatchObject({
    mentions: [],
    editedAt: expect.any(String),
  });
  expect(await ada.read(pair)).toEqual(["coffee?", "yes please"]);
});

test("history, drafts, the outbox and the index work offline, and are stored only encrypted", async () => {
  const { ada, pair, device, profile, view } = await startDm();
  await ada.say(pair, "heron received");
  await view.shows("heron received");
  await profile.dms.search.catchUp();
  device.network.set(false);
  profile.drafts.change({ id: pair }, { text: "heron drafted" });
  await profile.outbox.add({ id: pair }, { body: "heron queued" });
  for (const shelf of ["history", "drafts", "dms"]) {
    await expect
      .poll(() => device.storage.keys(`${profile.id}/${shelf}/`))
      .toHaveLength(1);
  }
  await expect.poll(() => allStored(device)).toContain("ciphertext");
  expect(allStored(device)).not.toContain("heron");

  device.quit();
  await device.launch();
  const { drafts, dms } = device.profile;
  await (await showDm(device.profile, pair)).shows("heron received");
  expect(drafts.get({ id: pair }).text).toBe("heron drafted");
  await dms.search.catchUp();
  expect(dms.search.find("heron")).toHaveLength(1);

  // It is sealed only as it leaves, and so for the keys that Ada has by then.
  await ada.saveRecoveryKey();
  device.network.set(true);
  await expect
    .poll(() => ada.read(pair))
    .toEqual(["heron received", "heron queued"]);
});

test("many stored values that open at once read their key once, and a failed read is tried again", async () => {
  const { profile } = await startDm();
  const names = ["a", "b", "c"].map((name) => `${profile.id}/test/${name}`);
  for (const name of names) await profile.keys.vault.set(name, name);
  const vault = new Vault(profile);
  const readKey = vi.spyOn(profile.services.secrets, "get");
  const openAll = () => Promise.all(names.map((name) => vault.get(name)));

  readKey.mockRejectedValueOnce(new Error("Locked"));
  await expect(openAll()).rejects.toThrow("Locked");
  expect(await openAll()).toEqual(names);
  expect(readKey).toHaveBeenCalledTimes(2);
});

test("a device linked by approval, and one by recovery key, open everything without a restart", async () => {
  const { ada, ben, pair, profile } = await startDm();
  const bodies = Array.from({ length: 20 }, (_, index) => `message ${index}`);
  for (const body of bodies) await ada.say(pair, body);
  const { own, linking } = await profile.keys.ready();
  const recoveryKey = own.proposeRecoveryKey();
  await own.setRecoveryKey(recoveryKey);

  const ways = [
    async ({ links }) => {
      await links.ask();
      await linking.approveScanned(links.offer.qrText);
    },
    (keys) => keys.recover(recoveryKey),
  ];
  for (const link of ways) {
    const added = await new TestDevice().signIn(ben);
    const view = await showDm(added, pair);
    await view.shows(...bodies.map(() => "(no_key)"));
    await expect
      .poll(() => added.dms.whyCannotSend(pair))
      .toBe("device_unlinked");
    await link(added.keys);
    await linked(added);
    await view.shows(...bodies);
  }
});

test("a sign-in that expires keeps the keys, and signing out takes them off the list and the device", async () => {
  const { ada, ben, pair, device, profile } = await startDm();
  await ada.say(pair, "still here");
  const { devices } = await profile.api.listDevices();
  await ben.api.endSession(devices.find(({ current }) => current));
  await when(() => !device.app.active);

  const again = await device.signIn(ben);
  await linked(again);
  await (await showDm(again, pair)).shows("still here");

  await device.app.signOut(again);
  expect([...device.secrets.values.keys()]).toEqual([]);
  const { envelope } = (await ada.say(pair, "for later")).sealed;
  expect(envelope.perDeviceKeys).toHaveLength(1);
});

test("two tabs of a new device make one identity between them", async () => {
  const { host, device } = await startDm();
  const cleo = await host.person("Cleo");
  const first = await device.app.adopt(
    host.url,
    await host.stranger.login(cleo.login),
  );
  const second = (await device.launch()).active;
  await Promise.all([first, second].map(linked));
  expect(second.keys.current.own.list).toMatchObject({
    userId: cleo.id,
    version: 1,
  });
});

test("being removed while away takes the group, its badge and its cache off the device", async () => {
  const { ada, ben, device, profile } = await startDm();
  const group = await ada.groups.startGroup([ben.id], "Walkers");
  await ada.say(group, "welcome");
  await (await showDm(profile, group)).shows("welcome");
  await expect
    .poll(() => profile.dms.nameOf(profile.dms.get(group)))
    .toBe("Walkers");
  await profile.dms.search.catchUp();
  const traces = () =>
    [...device.storage.values.keys()].filter(
      (key) => /history|search/.test(key) && key.includes(group),
    );
  await expect.poll(traces).toHaveLength(4);

  device.quit();
  await ada.groups.remove(group, ben.id);
  await device.launch();
  const { dms, unreads } = await connected(device.profile);
  await expect
    .poll(() => [dms.get(group), unreads.in(group), traces()])
    .toEqual([undefined, undefined, []]);
});

test("search covers the whole history in any script, and follows edits and deletions", async () => {
  const { ada, pair, profile } = await startDm();
  const { search } = profile.dms;
  const found = (query) => search.find(query).map(({ text }) => text);
  const oldest = [
    "明日は東京で会議です",
    "我们周末去爬山",
    "Meet at the Café Noir",
    "Привет, МИР",
  ];
  const [tokyo, hills] = await Promise.all(
    oldest.map((body) => ada.say(pair, body)),
  );
  await Promise.all(
    Array.from({ length: 110 }, (_, index) => ada.say(pair, `filler ${index}`)),
  );

  await search.catchUp();
  expect(["東京", "爬山", "山", "noir CAFE", "мир", "京都"].map(found)).toEqual(
    [...[0, 1, 1, 2, 3].map((index) => [oldest[index]]), []],
  );
  expect(found("filler")).toHaveLength(110);

  await ada.writer.edit(tokyo, "明日は京都で会議です");
  await ada.user.api.deleteMessage({ messageId: hills.id });
  await expect
    .poll(() => ["東京", "山", "京都"].map((query) => found(query).length))
    .toEqual([0, 0, 1]);
});
