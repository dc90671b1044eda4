import { befriend } from "@bandstand/dev-host";
import { when } from "mobx";
import { expect, test } from "vitest";
import { WebSocket } from "ws";
import {
  admin,
  makeFolder,
  startOnDisk,
} from "../../../backend/test/upkeep/disk-host";
import { startChat } from "../../test/chat";
import { connected, TestDevice } from "../../test/device";
import { linked, showDm } from "../../test/dms";

test("an app that is too old for its host learns so, and stays signed in", async () => {
  let isOld = false;
  class AgeingSocket extends WebSocket {
    override send(text) {
      super.send(isOld ? text.replace(/"protocol":\d+/, '"protocol":0') : text);
    }
  }
  const { host, device, profile } = await startChat({
    openSocket: (url) => new AgeingSocket(url),
  });
  isOld = true;
  await host.restart();
  await when(() => profile.link.isOutdated);
  expect(device.app.active).toBe(profile);
});

test("devices that saw newer keys, rosters and messages than a backup work after its restore", async () => {
  const [dataDir, saved, elsewhere] = await Promise.all(
    [1, 2, 3].map(makeFolder),
  );
  const host = await startOnDisk(dataDir);
  const people = await Promise.all(["Ada", "Ben"].map(host.person));
  await befriend(people[0], people[1]);
  const devices = people.map(() => new TestDevice());
  const signIn = () =>
    Promise.all(devices.map((device, at) => device.signIn(people[at])));
  await Promise.all((await signIn()).map(linked));

  const [ada, ben] = devices;
  const { groups } = await ada.profile.keys.ready();
  const id = await groups.startGroup([people[1].id]);
  async function say({ profile }: TestDevice, ...history: string[]) {
    await profile.outbox.add({ id }, { body: history.at(-1) });
    for (const device of devices)
      await (await showDm(device.profile, id)).shows(...history);
  }
  await say(ada, "kept");
  await admin(dataDir, "backup", saved);

  for (const { profile } of devices) {
    const { own } = await profile.keys.ready();
    await own.setRecoveryKey(own.proposeRecoveryKey());
  }
  await groups.rename(id, "Walkers");
  await say(ben, "kept", "lost");
  const { directory } = await ada.profile.keys.ready();
  const benId = people[1].id;
  await directory.markVerified(benId, directory.safetyCodeWith(benId));
  const { message } = people[0].heard("message.new").at(-1);
  for (const { storage, profile } of devices) {
    const stored = () => storage.get(`${profile.id}/history/${id}`);
    await expect.poll(stored).toContain(message.id);
  }

  for (const device of devices) device.quit();
  await host.stop();
  await admin(elsewhere, "restore", saved);
  await startOnDisk(elsewhere, new URL(host.url).port);
  for (const device of devices) {
    const app = await device.launch();
    await when(() => !app.active);
  }
  await signIn();
  for (const device of devices) {
    const { rollback } = device.profile;
    await when(() => rollback.pending !== undefined);
    await rollback.accept();
    device.quit();
    await device.launch();
    await linked(await connected(device.profile));
  }

  await say(ben, "kept", "again");
  await say(ada, "kept", "again", "and back");
  expect(ada.profile.keys.trustIn([benId])).toBe("verified");
  expect(ada.profile.rollback.pending).toBeUndefined();
});
