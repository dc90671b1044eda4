import { LIMITS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { expectRefusal } from "../helpers";
import { startFriends } from "./helpers";

const pendingLink = async ({ user }) => (await user.api.listLinks()).links[0];

async function codeSeenBy(viewer, other) {
  await viewer.directory.refresh([other.id]);
  return viewer.directory.safetyCodeWith(other.id);
}

test("comparing a code links a device, which opens all history under the same safety code", async () => {
  const { ada, ben, pair, newDevice } = await startFriends();
  await ben.say(pair, "old news");
  const code = await codeSeenBy(ben, ada);
  const laptop = await newDevice(ada);
  expect(await laptop.read(pair)).toEqual(["(no_key)"]);
  await expectRefusal(laptop.say(pair, "too soon"), "device_unlinked");

  const offer = await laptop.linking.offer();
  await expectRefusal(
    ada.linking.approve(await pendingLink(ada)),
    "link_unknown",
  );
  await ada.linking.challenge(await pendingLink(ada));
  await offer.hear(await pendingLink(laptop));
  expect(offer.code).toMatch(/^\d{4} \d{4}$/);
  expect(ada.linking.codeFor(await pendingLink(ada))).toBe(offer.code);

  await ada.linking.approve(await pendingLink(ada));
  await laptop.catchUp();
  expect(laptop.own.status, "until its user agrees too").toBe("unlinked");
  await offer.confirm();
  expect(await laptop.read(pair)).toEqual(["old news"]);
  expect(await codeSeenBy(ben, ada)).toEqual(code);
  expect(await pendingLink(ada)).toBeUndefined();
});

test("a QR code from anywhere else links nothing", async () => {
  const { ada, ben, newDevice } = await startFriends();
  await (await newDevice(ada)).linking.offer();
  const bensOffer = await (await newDevice(ben)).linking.offer();
  await expectRefusal(
    ada.linking.approveScanned(bensOffer.qrText),
    "link_mismatch",
  );
  await expectRefusal(
    ada.linking.approveScanned("https://example.test"),
    "link_mismatch",
  );
  expect(ada.own.list.devices).toHaveLength(1);
});

test("a recovery key opens everything, also what came while no device was left", async () => {
  const { ada, ben, pair, newDevice } = await startFriends();
  await ada.say(pair, "before the key");
  const key = await ada.saveRecoveryKey();
  const code = await codeSeenBy(ben, ada);
  await ada.own.removeDevice(ada.own.linkedDevice.keys.id);
  await ada.user.api.logout();
  await ben.say(pair, "while signed out");

  const phone = await newDevice(ada);
  await expectRefusal(phone.own.recover("1234"), "recovery_key_malformed");
  await expectRefusal(
    phone.own.recover(phone.own.proposeRecoveryKey()),
    "recovery_key_wrong",
  );
  const asTyped = key
    .toLowerCase()
    .replaceAll("-", " ")
    .replaceAll("0", "o")
    .replaceAll("7", "٧");
  await phone.own.recover(` ${asTyped} `);
  expect(await phone.read(pair)).toEqual([
    "before the key",
    "while signed out",
  ]);
  expect(await codeSeenBy(ben, ada)).toEqual(code);
});

test("a replaced recovery key stops working", async () => {
  const { ada, newDevice } = await startFriends();
  const old = await ada.saveRecoveryKey();
  const { historyKey } = ada.own.list;
  await ada.saveRecoveryKey();
  expect(ada.own.list.historyKey).not.toBe(historyKey);
  await expectRefusal(
    (await newDevice(ada)).own.recover(old),
    "recovery_key_wrong",
  );
});

test("removing a device signs it out, and it cannot open what follows even if handed it", async () => {
  const { ada, ben, pair, newDevice } = await startFriends();
  const laptop = await newDevice(ada);
  await ada.link(laptop);
  await ada.own.removeDevice(laptop.own.linkedDevice.keys.id);

  await expect
    .poll(() => laptop.user.request({ type: "ping" }).catch(({ code }) => code))
    .toBe("offline");
  await expectRefusal(laptop.user.api.getAccount(), "unauthorized");
  await laptop.directory.extend(ada.id, [...ada.directory.listsOf(ada.id)]);
  const { envelope } = (await ben.say(pair, "not for the laptop")).sealed;
  expect(laptop.own.keyring.messageKey(envelope)).toBeUndefined();
});

test("reporting a device lost changes the safety code and clears the mark, but loses nothing", async () => {
  const { ada, ben, pair, newDevice } = await startFriends();
  const key = await ada.saveRecoveryKey();
  const phone = await newDevice(ada);
  await ada.link(phone);
  await phone.say(pair, "from the phone");
  const code = await codeSeenBy(ben, ada);
  await ben.directory.markVerified(ada.id, code);
  expect(ben.directory.trustIn(ada.id)).toBe("verified");

  await ada.own.removeDevice(phone.own.linkedDevice.keys.id, { lost: true });
  expect(await codeSeenBy(ben, ada)).not.toEqual(code);
  expect(ben.directory.trustIn(ada.id)).toBe("changed");
  await expectRefusal(ben.directory.markVerified(ada.id, code), "unverifiable");

  const replacement = await newDevice(ada);
  await replacement.own.recover(key);
  expect(await replacement.read(pair)).toEqual(["from the phone"]);
});

test("starting over leaves the history behind, and a device found later brings its own back", async () => {
  const { host, ada, ben, pair, newDevice } = await startFriends();
  await ben.say(pair, "old");
  const fresh = await newDevice(ada);
  await fresh.own.startOver();
  await ben.say(pair, "new");
  expect(await fresh.read(pair)).toEqual(["(no_key)", "new"]);

  ada.user.session = await host.stranger.login(ada.user.login);
  await ada.catchUp();
  expect(ada.own.status).toBe("unlinked");
  await fresh.link(ada);
  expect(await ada.read(pair)).toEqual(["old", "new"]);
});

test("an eleventh device is refused approval, but recovery makes room for it", async () => {
  const { ada, newDevice } = await startFriends();
  const key = await ada.saveRecoveryKey();
  for (let count = 1; count < LIMITS.devicesPerUser; count++) {
    const device = await newDevice(ada);
    await ada.link(device);
    await device.user.api.logout();
  }
  const eleventh = await newDevice(ada);
  await expectRefusal(ada.link(eleventh), "device_limit");
  await eleventh.own.recover(key);
  expect(eleventh.own.status).toBe("linked");
  expect(eleventh.own.list.devices).toHaveLength(LIMITS.devicesPerUser);
});

test("the backend takes only a signed next version, and gives others no sealed secrets", async () => {
  const { ada, ben } = await startFriends();
  const { list } = ada.own;
  await expectRefusal(ada.user.api.publishKeys({ list }), "keys_stale");
  await expectRefusal(
    ada.user.api.publishKeys({ list: { ...list, version: 2 } }),
    "keys_invalid",
  );
  await expectRefusal(ben.user.api.publishKeys({ list }), "forbidden");
  await ben.directory.refresh([ada.id]);
  expect(ben.directory.latest(ada.id).secrets).toBeUndefined();
});

test("a statement verifies only from a device that is linked now", async () => {
  const { ada, ben, newDevice } = await startFriends();
  const laptop = await newDevice(ada);
  await ada.link(laptop);
  const signed = laptop.sign("sha-256 AB:CD");
  expect(await ben.verify(ada.id, "sha-256 AB:CD", signed)).toBe(true);
  expect(await ben.verify(ada.id, "sha-256 00:00", signed)).toBe(false);
  await ada.own.removeDevice(signed.deviceId);
  expect(await ben.verify(ada.id, "sha-256 AB:CD", signed)).toBe(false);
});
