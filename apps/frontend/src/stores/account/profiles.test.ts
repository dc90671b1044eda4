import { befriend, nodeTransport, ScriptedDms } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { startHost } from "../../../../backend/test/helpers";
import { startChat } from "../../../test/chat";
import { TestDevice } from "../../../test/device";

const everythingOn = ({ storage, secrets, preferences }: TestDevice) =>
  JSON.stringify(
    [storage, secrets, preferences].map(({ values }) => [...values]),
  );

test("a draft, a pending message and a late answer stay with their profile through a switch", async () => {
  const held = { isHolding: false, answers: [] };
  const fetch = async (url, init) => {
    const response = await nodeTransport.fetch(url, init);
    if (held.isHolding && url.endsWith("/dms"))
      await new Promise((release) => held.answers.push(release));
    return response;
  };
  const { host, ada, ben, serverId, device, wire, profile, ref } =
    await startChat({ fetch });
  const cleo = await host.person("Cleo");
  await cleo.api.joinServer({ serverId });
  await befriend(ada, ben);
  await expect.poll(() => profile.keys.status).toBe("linked");
  const pair = await (await ScriptedDms.start(ada)).groups.pairWith(ben.id);

  held.isHolding = true;
  wire.cut();
  await expect.poll(() => held.answers.length).toBeGreaterThan(0);
  held.isHolding = false;
  wire.outbound = (frame, pass) =>
    frame.includes("message.send") || pass(frame);
  profile.drafts.change(ref, { text: "half a thought" });
  await profile.outbox.add(ref, { body: "from Ben" });

  const other = await device.signIn(cleo);
  for (const release of held.answers) release();
  expect(other.outbox.items).toEqual([]);
  wire.mend();

  await expect.poll(() => profile.outbox.items).toEqual([]);
  const { messages } = await ada.api.listMessages({ conversationId: ref.id });
  expect(messages).toMatchObject([{ body: "from Ben", authorId: ben.id }]);
  expect(device.app.active).toBe(other);
  expect([profile, other].map(({ dms }) => !!dms.get(pair))).toEqual([
    true,
    false,
  ]);
  expect([profile, other].map(({ drafts }) => drafts.get(ref).text)).toEqual([
    "half a thought",
    "",
  ]);
});

test("five profiles on two hosts outlast a restart, and a sixth is refused", async () => {
  const [club, work] = await Promise.all([startHost(), startHost()]);
  const device = new TestDevice();
  for (const host of [club, work, club, work, club])
    await device.signIn(await host.person("Maya"));
  const second = device.app.profiles[1];
  await device.app.activate(second);

  await expect(device.signIn(await work.person("Maya"))).rejects.toMatchObject({
    code: "account_limit",
  });

  device.quit();
  const { profiles, active } = await device.launch();
  expect(active.id).toBe(second.id);
  const accounts = await Promise.all(
    profiles.map(({ api }) => api.getAccount()),
  );
  expect(new Set(accounts.map(({ id }) => id)).size).toBe(5);
  expect([...device.preferences.values.values()].join()).not.toContain("Token");
});

test("deleting an account clears it from each device, also one that is away until later, and spares others", async () => {
  const { ada, ben, device, profile, ref } = await startChat();
  const away = new TestDevice();
  const there = await away.signIn(ben);
  await there.outbox.add(ref, { body: "hello" });
  away.quit();
  const other = await device.signIn(ada);

  await device.app.deleteAccount(profile, { password: ben.login.password });
  await away.launch();

  await expect.poll(() => everythingOn(device)).not.toContain(profile.id);
  await expect.poll(() => everythingOn(away)).not.toContain(ben.id);
  expect([...away.storage.values, ...away.secrets.values]).toEqual([]);
  expect(device.app.profiles).toEqual([other]);
});
