import { befriend, ScriptedDms } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { join } from "../../../../backend/test/calls/helpers";
import { startCommunity } from "../../../../backend/test/helpers";
import { connected, TestDevice } from "../../../test/device";

/** Ben and Cleo are signed in on one device, where Cleo is active. */
async function startWithTwoProfiles() {
  const community = await startCommunity();
  const cleo = await community.host.person("Cleo");
  await cleo.api.joinServer({ serverId: community.serverId });
  const device = new TestDevice();
  const asBen = await device.signIn(community.ben);
  const asCleo = await device.signIn(cleo);
  const tray = () => [...device.push.tray.values()];
  return { ...community, cleo, device, asBen, asCleo, tray };
}

test("a push is tagged with its account, whose profile its tap starts the app with", async () => {
  const { ada, ben, general, device, asBen, tray } =
    await startWithTwoProfiles();
  const { id: messageId } = await ada.say(
    general,
    `@${ben.login.username} boots?`,
  );
  await expect
    .poll(tray)
    .toMatchObject([{ accountId: asBen.id, place: { messageId } }]);

  device.quit();
  device.push.tap(tray()[0]);
  const { active, notifications } = await device.launch();

  expect(active.userId).toBe(ben.id);
  expect(notifications.tapped.place.messageId).toBe(messageId);
});

test.each(["signed out offline", "revoked from elsewhere"])(
  "a profile that was %s shows nothing more, and the other's pushes still arrive",
  async (how) => {
    const { ada, ben, general, device, asBen, asCleo, tray } =
      await startWithTwoProfiles();
    await ada.say(general, "@everyone before");
    await expect.poll(tray).toHaveLength(2);

    if (how === "signed out offline") {
      device.network.set(false);
      await device.app.signOut(asBen);
      device.network.set(true);
      await connected(asCleo);
    } else {
      const { devices } = await ben.api.listDevices();
      await ben.api.endSession(devices.find(({ current }) => !current));
    }
    await ada.say(general, "@everyone after");

    await expect
      .poll(tray)
      .toMatchObject([{ accountId: asCleo.id, body: "@everyone after" }]);
    expect(device.push.alerts).toHaveLength(3);
    expect([...device.push.registered]).toEqual([asCleo.id]);
  },
);

test("a request, a message and a ring each notify, and go once they are dealt with", async () => {
  const { ada, ben, asBen, tray } = await startWithTwoProfiles();
  const kinds = () => tray().map(({ kind }) => kind);
  await ada.api.requestFriend({ username: ben.login.username });
  await expect.poll(kinds).toEqual(["friendRequest"]);
  await befriend(ada, ben);
  await expect.poll(() => asBen.keys.status).toBe("linked");

  const adas = await ScriptedDms.start(ada);
  const roomId = await adas.groups.pairWith(ben.id);
  const { seq } = await adas.say(roomId, "are you there?");
  await expect.poll(kinds).toEqual(["dm"]);
  await ben.request({ type: "read.set", conversationId: roomId, seq });

  await join(ada, roomId);
  await expect.poll(kinds).toEqual(["call"]);
  await ben.request({
    type: "call.decline",
    roomId,
    callId: asBen.calls.incoming.id,
  });
  await expect.poll(kinds).toEqual([]);
});

test("permission is offered once, when there is first something to tell", async () => {
  const { ada, ben, general } = await startCommunity();
  const device = new TestDevice();
  device.push.permission = "unasked";
  const { id } = await device.signIn(ben);
  const { notifications } = device.app;
  expect(notifications.isWorthOffering).toBe(false);

  await ada.say(general, "@everyone hello");
  await expect.poll(() => notifications.isWorthOffering).toBe(true);
  expect(device.push.alerts).toEqual([]);

  await notifications.askPermission();
  expect(notifications.isWorthOffering).toBe(false);
  await expect.poll(() => [...device.push.registered]).toEqual([id]);
});

test("a device without notifications chimes for a mention, until told not to", async () => {
  const { ada, ben, general } = await startCommunity();
  const device = new TestDevice();
  device.push.permission = "denied";
  const { events } = await device.signIn(ben);
  await ada.say(general, "@everyone hello");
  await expect.poll(() => [...device.calls.sounds]).toEqual(["message"]);

  device.calls.sounds.clear();
  await device.app.notifications.choose({ chimes: false });
  const pushed = new Promise((resolve) => events.on("push", resolve));
  await ada.say(general, "@everyone again");
  await pushed;
  expect([...device.calls.sounds]).toEqual([]);
});
