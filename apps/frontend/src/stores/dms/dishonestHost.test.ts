import { befriend, ScriptedDms } from "@bandstand/dev-host";
import { when } from "mobx";
import { expect, test } from "vitest";
import { deviceFromSeed } from "../../../../../packages/client/src/encryption/formats/device";
import { signKeyList } from "../../../../../packages/client/src/encryption/formats/keyList";
import { signChange } from "../../../../../packages/client/src/encryption/formats/roster";
import { appendKeyList } from "../../../../backend/src/keys/lists";
import { appendMessage } from "../../../../backend/src/messages/append";
import { changeMessage } from "../../../../backend/src/messages/change";
import { expectRefusal } from "../../../../backend/test/helpers";
import { connected, TestDevice } from "../../../test/device";
import { DishonestHost } from "../../../test/DishonestHost";
import { showDm, startDm } from "../../../test/dms";

async function startWithOperator() {
  const liar = new DishonestHost();
  const scene = await startDm(liar.services);
  const { host, ada, profile } = scene;
  const { crypto } = ada;
  const spy = deviceFromSeed(crypto, crypto.random());

  /** Stores a message, past every check of the backend's. */
  const plant = (envelope, fields = {}) =>
    host.app.write((tx) =>
      appendMessage(tx, {
        id: envelope.messageId,
        conversationId: envelope.conversationId,
        authorId: envelope.senderId,
        body: "planted in the clear",
        extra: { sealed: { envelope, responses: [] } },
        ...fields,
      }),
    );
  /** Continues someone's chain under an identity that the operator holds. */
  const swapIdentity = (before, devices = before.devices) => {
    const { userId, madeAt, recovery } = before;
    const seeds = { identity: crypto.random(), history: crypto.random() };
    const list = signKeyList(crypto, {
      userId,
      madeAt,
      recovery,
      before,
      seeds,
      devices,
    });
    return host.app.write((tx) => appendKeyList(tx, userId, list));
  };
  async function expectNothingSent(id: string) {
    await expect
      .poll(() => profile.dms.whyCannotSend(id))
      .toBe("keys_untrusted");
    await profile.outbox.add({ id }, { body: "a secret" });
    await expect
      .poll(() => profile.outbox.in(id)[0]?.failure?.code)
      .toBe("keys_untrusted");
    expect(liar.wire.count("dm.send")).toBe(0);
  }
  return { ...scene, liar, spy, plant, swapIdentity, expectNothingSent };
}

/** An envelope that its sender never sent. */
async function sealed(
  sender: ScriptedDms,
  conversationId: string,
  body: string,
) {
  const { current } = await sender.rosters.get(conversationId);
  const address = { kind: "message", messageId: crypto.randomUUID(), edit: 0 };
  return sender.writer.seal(current, address, { body, attachments: [] });
}

test("a device slipped into a friend's list stops sending", async () => {
  const { ada, pair, liar, spy, expectNothingSent } = await startWithOperator();
  liar.lie = (list) =>
    list.identityKey && { ...list, devices: [...list.devices, spy.keys] };
  await ada.saveRecoveryKey();
  await expectNothingSent(pair);
});

test("an older list cannot bring a removed device back", async () => {
  const { host, ada, pair, profile, view, liar } = await startWithOperator();
  const stolen = await ScriptedDms.start(await host.anotherDevice(ada.user));
  await ada.link(stolen);
  const stolenId = stolen.own.linkedDevice.keys.id;
  await ada.own.removeDevice(stolenId);
  await when(() => profile.keys.current.directory.latest(ada.id).version === 3);

  liar.lie = (dm) =>
    dm.keyVersions && {
      ...dm,
      keyVersions: { ...dm.keyVersions, [ada.id]: 2 },
    };
  await profile.dms.list.refresh();
  await profile.outbox.add({ id: pair }, { body: "a secret" });
  await view.shows("a secret");
  expect(JSON.stringify(liar.wire.sent)).not.toContain(stolenId);
});

test.each([
  "no change",
  "a change that they signed themselves",
  "a change in a member's name",
])("a member added with %s stops sending", async (how) => {
  const { host, ada, ben, profile, liar, expectNothingSent } =
    await startWithOperator();
  const mole = await ScriptedDms.start(await host.person("Mole"));
  const group = await ada.groups.startGroup([ben.id]);
  const change = signChange(
    mole.crypto,
    {
      conversationId: group,
      previous: ada.rosters.peek(group).current.head,
      action: "add",
      userIds: [mole.id],
      afterSeq: 0,
      authorId: how.includes("themselves") ? mole.id : ada.id,
      keysVersion: 1,
    },
    mole.own.linkedDevice,
  );
  liar.lie = (dm) =>
    dm.id === group && {
      ...dm,
      memberIds: [...dm.memberIds, mole.id],
      keyVersions: { ...dm.keyVersions, [mole.id]: 1 },
      roster: how === "no change" ? dm.roster : [...dm.roster, change],
    };
  await profile.dms.list.refresh();
  await expectNothingSent(group);
});

test("a swapped identity key shows a notice, clears the mark and changes the safety code", async () => {
  const { ada, ben, pair, device, profile, view, swapIdentity } =
    await startWithOperator();
  const { seq } = await ada.say(pair, "hello");
  const { directory } = profile.keys.current;
  await directory.markVerified(ada.id, ada.directory.safetyCodeWith(ben.id));
  expect(view.notices()).toEqual([]);

  await swapIdentity(ada.own.list);
  const notice = { kind: "key_changed", userId: ada.id, afterSeq: seq };
  await expect.poll(view.notices).toMatchObject([notice]);
  expect(profile.keys.trustIn([ada.id])).toBe("changed");
  expect(directory.safetyCodeWith(ada.id)).not.toEqual(
    ada.directory.safetyCodeWith(ben.id),
  );

  device.quit();
  await device.launch();
  await expect
    .poll((await showDm(device.profile, pair)).notices)
    .toMatchObject([notice]);
});

test("a device does not take up an identity that the host made for its own user", async () => {
  const { ben, profile, swapIdentity } = await startWithOperator();
  const { own } = profile.keys.current;
  const recoveryKey = own.proposeRecoveryKey();
  await own.setRecoveryKey(recoveryKey);
  const laptop = await new TestDevice().signIn(ben);
  await laptop.keys.links.ask();

  await swapIdentity(own.list, [
    ...own.list.devices,
    laptop.keys.links.requests[0].device,
  ]);
  await Promise.all([profile.keys.sync(), laptop.keys.sync()]);
  expect([profile.keys.status, laptop.keys.status]).toEqual([
    "unlinked",
    "unlinked",
  ]);
  await expectRefusal(laptop.keys.recover(recoveryKey), "keys_untrusted");
});

test("keys swapped into a request to link give no code and match no QR code", async () => {
  const { ben, profile, liar, spy } = await startWithOperator();
  liar.lie = (request) =>
    request.commitment && { ...request, device: spy.keys };
  const laptop = await new TestDevice().signIn(ben);
  await laptop.keys.links.ask();

  const { links, current } = profile.keys;
  await when(() => links.requests.length > 0);
  await current.linking.challenge(links.requests[0]);
  await when(() => !!links.requests[0].reveal);
  expect(current.linking.codeFor(links.requests[0])).toBeUndefined();
  await expectRefusal(
    current.linking.approveScanned(laptop.keys.links.offer.qrText),
    "link_mismatch",
  );
});

const flip = (text: string) =>
  (text.startsWith("A") ? "B" : "A") + text.slice(1);

const FORGERIES = {
  altered: (envelope) => [
    { ...envelope, ciphertext: flip(envelope.ciphertext) },
  ],
  truncated: (envelope) => [
    { ...envelope, ciphertext: envelope.ciphertext.slice(0, 40) },
  ],
  malformed: (envelope) => [{ ...envelope, signature: 7, readers: "none" }],
  "left out for plain text": (envelope) => [envelope, { extra: {} }],
  "replayed under a new id": (envelope) => [
    envelope,
    { id: crypto.randomUUID() },
  ],
  "shown as another's": (envelope, { ben }) => [envelope, { authorId: ben.id }],
  "given another sender": (envelope, { ben }) => [
    { ...envelope, senderId: ben.id },
  ],
  "moved from another conversation": async (_, { ada, ben, pair }) => [
    await sealed(ada, await ada.groups.startGroup([ben.id]), "yes"),
    { conversationId: pair },
  ],
};

test.each(Object.keys(FORGERIES))(
  "an envelope that is %s spoils one row, and no other",
  async (how) => {
    const scene = await startWithOperator();
    const { ada, pair, view, plant } = scene;
    await ada.say(pair, "before");
    await plant(
      ...(await FORGERIES[how](await sealed(ada, pair, "yes"), scene)),
    );
    await plant(await sealed(ada, pair, "untouched"));
    await view.shows("before", "(unverifiable)", "untouched");
    expect(view.bodies()[1]).toBe("");
  },
);

test("an edit cannot be rolled back, even after a restart", async () => {
  const { host, ada, pair, device, view } = await startWithOperator();
  const first = await ada.say(pair, "meet at six");
  await ada.writer.edit(first, "meet at seven");
  await view.shows("meet at seven");
  await expect
    .poll(() => [...device.storage.values.values()].join())
    .toContain(`["${first.id}",[1,`);

  device.quit();
  await host.app.write((tx) =>
    changeMessage(tx, first.id, { extra: { sealed: first.sealed } }),
  );
  await device.launch();
  await (
    await showDm(await connected(device.profile), pair)
  ).shows("(unverifiable)");
});

test("someone removed from a group cannot go on writing in it with the host's help", async () => {
  const { host, ada, ben, profile, plant } = await startWithOperator();
  const cleo = await ScriptedDms.start(await host.person("Cleo"));
  await befriend(ada.user, cleo.user);
  const group = await ada.groups.startGroup([ben.id, cleo.id]);
  await cleo.say(group, "while in");
  await ada.groups.remove(group, cleo.id);
  await when(
    () => profile.keys.current.rosters.peek(group)?.steps.length === 2,
  );

  await plant(await sealed(cleo, group, "from outside"));
  await (await showDm(profile, group)).shows("while in", "(unverifiable)");
});
