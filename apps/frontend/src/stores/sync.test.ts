import { ManualClock, nodeTransport } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { sayMany, startChat } from "../../test/chat";
import { connected, show } from "../../test/device";

const DAY_MS = 24 * 60 * 60 * 1000;

const everythingStored = (device) => [...device.storage.values.values()].join();

test("a cold start shows the cache offline, then what changed while the app was closed", async () => {
  const { ada, device, ref, serverId } = await startChat();
  device.profile.servers.open(device.profile.servers.get(serverId));
  const m1 = await ada.say(ref.id, "blue heron");
  const m2 = await ada.say(ref.id, "M2");
  const m3 = await ada.say(ref.id, "M3", { replyToId: m1.id });
  await expect
    .poll(() => everythingStored(device))
    .toMatch(/(?=.*"M3")(?=.*"general")(?=.*memberships)/);
  device.quit();

  await ada.api.deleteMessage({ messageId: m1.id });
  await ada.request({ type: "message.edit", id: m2.id, body: "M2, edited" });
  await ada.request({ type: "reaction.add", messageId: m3.id, emoji: "👍" });

  device.network.set(false);
  await device.launch();
  const { servers } = device.profile;
  servers.open(servers.get(serverId));
  const view = await show(device.profile, ref);
  expect(view.bodies()).toEqual(["blue heron", "M2", "M3"]);
  expect(servers.get(serverId).channels[0].name).toBe("general");

  device.network.set(true);
  await expect.poll(view.bodies).toEqual(["M2, edited", "M3"]);
  expect(view.history.get(m3.id).shown.reactions).toMatchObject([{ count: 1 }]);
  expect(view.history.get(m1.id).shown).toMatchObject({
    deleted: true,
    body: "",
  });
  await expect.poll(() => everythingStored(device)).not.toContain("heron");
});

test("a socket that dies silently is noticed, and nothing sent meanwhile is missed", async () => {
  const clock = new ManualClock();
  const { ada, wire, profile, ref, view } = await startChat({ clock });
  wire.inbound = wire.outbound = () => undefined;
  const bodies = await sayMany(ada, ref.id, 120);

  clock.advance(25_000);
  expect(profile.link.isOffline).toBe(true);

  wire.mend();
  clock.advance(500);
  await expect.poll(view.bodies).toEqual(bodies);
  expect(profile.link.isOffline).toBe(false);
});

test("after more changes than a catch-up carries, history starts again from the newest page", async () => {
  const { ada, device, ref, view } = await startChat();
  await ada.say(ref.id, "long ago");
  device.network.set(false);
  const bodies = await sayMany(ada, ref.id, 1010);

  device.network.set(true);
  await expect.poll(view.bodies).toEqual(bodies.slice(-50));
  await view.loadOlder();
  expect(view.bodies()).toEqual(bodies.slice(-100));
});

test("a device whose clock is a day slow shows the host's order", async () => {
  const clock = { ...nodeTransport.clock, now: () => Date.now() - DAY_MS };
  const { ada, profile, ref, view } = await startChat({ clock });

  await ada.say(ref.id, "one");
  await profile.outbox.add(ref, { body: "two" });
  await ada.hears("message.new", ({ message }) => message.body === "two");
  await ada.say(ref.id, "three");

  await expect.poll(view.bodies).toEqual(["one", "two", "three"]);
  const heard = ada.heard("message.new").map(({ message }) => message);
  expect(heard.map(({ body }) => body)).toEqual(view.bodies());
  expect(heard[1].createdAt >= heard[0].createdAt).toBe(true);
});

test("an edit that overtakes the page holding its message is not lost", async () => {
  let whileInFlight = async () => undefined;
  const fetch = async (url, init) => {
    const response = await nodeTransport.fetch(url, init);
    if (url.includes("before=")) await whileInFlight();
    return response;
  };
  const { ada, profile, ref, view } = await startChat({ fetch });
  const oldest = await ada.say(ref.id, "before");
  await sayMany(ada, ref.id, 50);
  await view.jumpTo();

  whileInFlight = async () => {
    await ada.request({ type: "message.edit", id: oldest.id, body: "after" });
    await profile.link.request({ type: "ping" });
  };
  await view.loadOlder();

  expect(view.bodies()[0]).toBe("after");
});

test("the reader's own reaction is remembered when events no longer name them", async () => {
  const { host, ada, serverId, ref, view } = await startChat();
  const { id: messageId } = await ada.say(ref.id, "Who's in?");
  const react = (user) =>
    user.request({ type: "reaction.add", messageId, emoji: "👍" });
  await Promise.all(
    Array.from({ length: 20 }, async () => {
      const hiker = await host.person("Hiker");
      await hiker.api.joinServer({ serverId });
      await react(hiker);
    }),
  );
  const message = view.history.get(messageId);

  await message.toggleReaction("👍\uFE0F");
  await react(ada);
  await expect
    .poll(() => message.shown.reactions)
    .toMatchObject([{ count: 22 }]);
  expect(message.hasMyReaction("👍")).toBe(true);

  await message.toggleReaction("👍");
  expect(message.hasMyReaction("👍")).toBe(false);
});

test("leaving a server on another device clears its messages from this one", async () => {
  const { ada, ben, device, serverId, ref } = await startChat();
  await ada.say(ref.id, "members only");
  await expect
    .poll(() => everythingStored(device))
    .toMatch(/(?=.*members only)(?=.*Hiking Crew)/);
  device.quit();

  await ben.api.leaveServer({ serverId });
  await device.launch();
  await connected(device.profile);

  await expect
    .poll(() => everythingStored(device))
    .not.toMatch(/members only|Hiking Crew/);
});
