import { PERMISSIONS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { startBoard } from "../../../../backend/test/board";
import { TestDevice } from "../../../test/device";
import { LiveBoard } from "./LiveBoard";

const SOON = { timeout: 10_000 };

/** Ben has opened a board, and his device has stored it. */
async function startStored() {
  const scene = await startBoard({ Todo: ["a"] });
  const { ada, ben, channelId, serverId, everyone } = scene;
  const device = new TestDevice();
  const profile = await device.signIn(ben);
  const close = new LiveBoard(profile, { id: channelId, serverId }).open();
  const storedRows = () =>
    profile.services.storage.keys(`${profile.id}/cards/`);
  await expect.poll(storedRows, SOON).toHaveLength(1);
  close();

  const overrides = [{ roleId: everyone, allow: 0, deny: PERMISSIONS.view }];
  const hide = () => ada.api.setOverrides({ channelId, overrides });
  return { ...scene, device, profile, storedRows, hide };
}

test("a board leaves the device when it is hidden from its user", async () => {
  const { profile, serverId, storedRows, hide } = await startStored();
  profile.servers.open(profile.servers.get(serverId));
  await hide();
  await expect.poll(storedRows, SOON).toEqual([]);
});

test("a board that was hidden while the app was closed leaves at the next start", async () => {
  const { device, storedRows, hide } = await startStored();
  device.quit();
  await hide();
  await device.launch();
  await expect.poll(storedRows, SOON).toEqual([]);
});

test("a board leaves the device with its server", async () => {
  const { ben, serverId, storedRows } = await startStored();
  await ben.api.leaveServer({ serverId });
  await expect.poll(storedRows, SOON).toEqual([]);
});
