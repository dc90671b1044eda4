import { createECDH, randomBytes, randomUUID } from "node:crypto";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { listenOnLoopback } from "@bandstand/dev-host";
import { decrypt } from "http_ece";
import { expect, test } from "vitest";
import { createUser } from "../../src/accounts/users";
import { addMember } from "../../src/members/membership";
import { TIME_TO_READ_MS } from "../../src/push/MessagePushes";
import { addHiddenChannel, changeMember } from "../arrange";
import { startFriends } from "../dms/helpers";
import { expectRefusal, ManualClock, startCommunity } from "../helpers";
import { forThisTest, pushesOf, settledPushes } from "./helpers";

const WEB_PUSH_CONTACT = "mailto:operator@example.test";

const start = (settings = {}) =>
  startCommunity({ clock: new ManualClock(), settings });

/** A browser maker's relay, with the keys of the one browser behind it. */
async function startRelay() {
  const privateKey = createECDH("prime256v1");
  const keys = {
    p256dh: privateKey.generateKeys("base64url"),
    auth: randomBytes(16).toString("base64url"),
  };
  const relay = { status: 201, received: [] };
  const server = createServer(async (request, response) => {
    const params = { version: "aes128gcm", privateKey, authSecret: keys.auth };
    const push = JSON.parse(decrypt(await buffer(request), params));
    relay.received.push({
      ...push,
      authorization: request.headers.authorization,
    });
    response.writeHead(relay.status).end();
  });
  const { url: endpoint } = await forThisTest(listenOnLoopback(server));
  return Object.assign(relay, { address: { endpoint, keys } });
}

test("someone mentioned in several ways is notified once, with the place and the words", async () => {
  const community = await start();
  const { ada, ben, general, serverId } = community;
  const { roleId } = await addHiddenChannel(community);
  await changeMember(community, ben, { roleIds: [roleId] });
  await ada.say(general, "no mention");
  const twice = await ada.say(
    general,
    `@trail-leads @${ben.login.username} {{name}}`,
  );
  await ada.say(general, "@trail-leads boots");
  await ada.say(general, "@everyone maps");

  await settledPushes(community, ben);
  expect((await settledPushes(community, ben)).sort()).toEqual(
    ["@everyone maps", twice.body, "@trail-leads boots"].sort(),
  );
  const { push } = ben
    .heard("push")
    .find(({ push }) => push.body === twice.body);
  expect(push).toMatchObject({
    title: "Ada in #general · Hiking Crew",
    place: { serverId, conversationId: general, messageId: twice.id },
  });
  expect(pushesOf(ada)).toEqual([]);
});

test("nothing notifies that is read, deleted, hidden, muted or from someone blocked", async () => {
  const community = await start();
  const { host, ada, ben, general, serverId } = community;
  const read = await ada.say(general, "@everyone read");
  await ben.request({
    type: "read.set",
    conversationId: general,
    seq: read.seq,
  });
  const { id: messageId } = await ada.say(general, "@everyone deleted");
  await ada.api.deleteMessage({ messageId });
  await ada.say((await addHiddenChannel(community)).staff, "@everyone hidden");
  const { id: noisy } = await ada.api.createChannel({
    serverId,
    type: "text",
    name: "noisy",
  });
  await ben.api.setAttention({ serverId, level: "nothing" });
  await ben.api.setAttention({
    serverId,
    channelId: general,
    level: "mentions",
  });
  await ada.say(noisy, "@everyone muted");
  const cleo = await host.person("Cleo");
  await cleo.api.joinServer({ serverId });
  await ben.api.setBlocked({ userId: cleo.id, blocked: true });
  await cleo.say(general, `@${ben.login.username} blocked`);

  expect(await settledPushes(community, ben)).toEqual([]);
});

test("switches and the busy status decide what notifies, and whether it quotes", async () => {
  const community = await start();
  const { host, ada, ben, general, serverId } = community;
  const [discreet, muted, busy] = await Promise.all(
    ["Abe", "Al", "Amy"].map(host.person),
  );
  for (const { api } of [discreet, muted, busy])
    await api.joinServer({ serverId });
  await discreet.api.setPushSwitch({ name: "preview", on: false });
  await muted.api.setPushSwitch({ name: "mention", on: false });
  busy.status = "busy";
  await busy.connect();

  await ada.say(general, "@everyone boots");
  await settledPushes(community, ben);

  for (const user of [discreet, muted, busy])
    await user.request({ type: "ping" });
  expect([discreet, muted, busy].map(pushesOf)).toEqual([
    ["Mentioned you"],
    [],
    [],
  ]);
  expect((await muted.api.getPushSettings()).switches).toMatchObject({
    mention: false,
    dm: true,
  });
});

test("@everyone reaches members past the first page", async () => {
  const community = await start();
  const { host, ada, ben, general, serverId } = community;
  await host.app.write(async (tx) => {
    for (let index = 0; index < 250; index++)
      await addMember(
        tx,
        serverId,
        await createUser(tx, { email: null, passwordHash: null }),
      );
  });
  await ada.say(general, "@everyone boots");
  host.services.clock.advance(TIME_TO_READ_MS);
  expect((await ben.hears("push")).push.body).toBe("@everyone boots");
});

test("a direct message notifies with no text, and asking to be friends again is no news", async () => {
  const clock = new ManualClock();
  const { ada, ben, pair } = await startFriends({ clock });
  await ada.say(pair, "blue heron");
  await ada.user.api.removeFriend({ userId: ben.id });
  await ada.user.api.requestFriend({ username: ben.user.login.username });
  clock.advance(TIME_TO_READ_MS);

  const { push } = await ben.user.hears(
    "push",
    (event) => event.push.kind === "dm",
  );
  expect(push).toMatchObject({ title: "Ada", place: { conversationId: pair } });
  expect(pushesOf(ben.user)).toEqual([
    "Wants to be your friend",
    "Sent you a message",
  ]);
});

test("Web Push is encrypted and tagged, and ends with its session or its subscription", async () => {
  const community = await start({
    WEB_PUSH_CONTACT,
    OUTBOUND_ALLOW: "127.0.0.1",
  });
  const { host, ben } = community;
  const relay = await startRelay();
  const revoked = await host.anotherDevice(ben);
  const accountId = randomUUID();
  await revoked.api.subscribeToPush({
    ...relay.address,
    accountId: randomUUID(),
  });
  await ben.api.subscribeToPush({ ...relay.address, accountId });
  await ben.api.endSession({ sessionId: revoked.session.deviceId });
  relay.status = 410;

  await settledPushes(community, ben);

  await expect
    .poll(() => host.db.selectFrom("pushSubscriptions").selectAll().execute())
    .toEqual([]);
  expect(relay.received).toEqual([
    {
      ...ben.heard("push")[0].push,
      accountId,
      authorization: expect.stringMatching(/^vapid t=/),
    },
  ]);
});

test("Web Push is off until the operator turns it on, and then refuses a private address", async () => {
  const subscription = {
    ...(await startRelay()).address,
    accountId: randomUUID(),
  };
  const off = await start();
  expect((await off.ben.api.getPushSettings()).relayKey).toBeNull();
  await expectRefusal(
    off.ben.api.subscribeToPush(subscription),
    "provider_not_set_up",
  );

  const { ben } = await start({ WEB_PUSH_CONTACT });
  await expectRefusal(
    ben.api.subscribeToPush(subscription),
    "address_not_allowed",
  );
});
