import { ManualClock } from "@bandstand/dev-host";
import { permissionBits } from "@bandstand/protocol";
import { setImmediate as settle } from "node:timers/promises";
import { expect, test } from "vitest";
import { startChat, storedBodies } from "../../test/chat";

const RETRY_MS = 5000;

const states = ({ outbox }) =>
  outbox.items.map(({ body, failure }) => [body, failure?.code ?? "pending"]);

test("a message whose confirmation is lost twice is stored, shown and pushed once", async () => {
  const clock = new ManualClock();
  const { ada, wire, profile, ref, view } = await startChat({ clock });
  const hello = `hello @${ada.login.username}`;
  let lost = 0;
  wire.inbound = (frame, pass) => {
    if (frame.includes('"done"')) lost++;
    pass("[]");
  };

  await profile.outbox.add(ref, { body: hello });
  await expect.poll(() => lost).toBe(1);
  clock.advance(RETRY_MS);
  await expect.poll(() => lost).toBe(2);
  wire.mend();
  clock.advance(RETRY_MS);

  await expect.poll(() => states(profile)).toEqual([]);
  expect(wire.count("message.send")).toBe(3);
  expect(view.bodies()).toEqual([hello]);
  await ada.request({ type: "ping" });
  expect(ada.heard("message.new")).toHaveLength(1);

  await profile.outbox.add(ref, { body: hello });
  await expect.poll(() => storedBodies(ada, ref.id)).toEqual([hello, hello]);
  const { messages } = await ada.api.listMessages({ conversationId: ref.id });
  await expect
    .poll(() => ada.heard("push").map(({ push }) => push.place.messageId))
    .toEqual(messages.map(({ id }) => id));
});

test("with no answer, a message is retried five times, fails, and can be retried by hand", async () => {
  const clock = new ManualClock();
  const { ada, wire, profile, ref } = await startChat({ clock });
  let pongs = 0;
  wire.outbound = (frame, pass) =>
    pass(frame.includes("message.send") ? '{"type":"ping"}' : frame);
  profile.events.on("pong", () => pongs++);

  await profile.outbox.add(ref, { body: "first" });
  await profile.outbox.add(ref, { body: "second" });
  for (let tries = 1; tries <= 6; tries++) {
    await expect.poll(() => pongs).toBe(tries);
    expect(states(profile)[0]).toEqual(["first", "pending"]);
    clock.advance(RETRY_MS);
  }
  await expect
    .poll(() => states(profile))
    .toEqual([
      ["first", "offline"],
      ["second", "offline"],
    ]);
  expect(wire.count("message.send")).toBe(6);

  wire.mend();
  await profile.outbox.retry(profile.outbox.items[1]);
  await expect
    .poll(() => storedBodies(ada, ref.id))
    .toEqual(["first", "second"]);
});

test("messages queued offline use no tries and arrive in order; a refused one blocks nothing", async () => {
  const clock = new ManualClock();
  const { ada, server, serverId, wire, device, profile, ref } = await startChat(
    { clock },
  );
  const rules = await ada.api.createChannel({
    serverId,
    type: "text",
    name: "rules",
  });

  device.network.set(false);
  await profile.outbox.add({ id: rules.id, serverId }, { body: "X" });
  for (const body of ["A", "B", "C"]) await profile.outbox.add(ref, { body });
  for (let elapsed = 0; elapsed < 120_000; elapsed += RETRY_MS) {
    clock.advance(RETRY_MS);
    await settle();
  }
  expect(profile.outbox.items.some(({ failure }) => failure)).toBe(false);
  await ada.api.setOverrides({
    channelId: rules.id,
    overrides: [
      {
        roleId: server.roles.find(({ kind }) => kind === "everyone").id,
        allow: 0,
        deny: permissionBits("send"),
      },
    ],
  });

  device.network.set(true);
  await expect.poll(() => states(profile)).toEqual([["X", "forbidden"]]);
  expect(await storedBodies(ada, ref.id)).toEqual(["A", "B", "C"]);
  expect(wire.count("message.send")).toBe(4);
});

test("a rate limit delays messages and fails none", async () => {
  const { ada, profile, ref } = await startChat(
    {},
    { settings: { RATE_LIMIT_FACTOR: "0.1" } },
  );
  const bodies = ["1", "2", "3", "4", "5", "6", "7"];
  let refusals = 0;
  profile.events.on("error", () => refusals++);

  await Promise.all(bodies.map((body) => profile.outbox.add(ref, { body })));

  await expect.poll(() => states(profile)).toEqual([]);
  expect(await storedBodies(ada, ref.id)).toEqual(bodies);
  expect(refusals).toBeGreaterThan(0);
});

test("the queue and drafts survive a restart, and two tabs send each message once", async () => {
  const { ada, wire, device, profile, ref } = await startChat();
  device.network.set(false);
  await profile.outbox.add(ref, { body: "one" });
  await profile.outbox.add(ref, { body: "two" });
  profile.drafts.change(ref, { text: "half a thought" });
  await settle();
  device.quit();

  const tabs = [await device.launch(), await device.launch()].map(
    (app) => app.active,
  );
  expect(tabs[1].drafts.get(ref).text).toBe("half a thought");
  expect(states(tabs[1])).toEqual([
    ["one", "pending"],
    ["two", "pending"],
  ]);

  device.network.set(true);
  await expect.poll(() => tabs.flatMap(states)).toEqual([]);
  expect(await storedBodies(ada, ref.id)).toEqual(["one", "two"]);
  expect(wire.count("message.send")).toBe(2);
});

test("an over-long message is refused before it is queued", async () => {
  const { profile, ref } = await startChat();
  await expect(
    profile.outbox.add(ref, { body: "a".repeat(4001) }),
  ).rejects.toMatchObject({
    code: "message_too_long",
  });
  expect(states(profile)).toEqual([]);
});

test("a message shows before it is stored, and is not sent unless it is", async () => {
  const { ada, profile, ref } = await startChat();
  const { outbox, services } = profile;
  const shown = () => outbox.shownIn(ref.id).map(({ body }) => body);
  const store = services.storage.set.bind(services.storage);
  services.storage.set = (key, value) =>
    value.includes("lost")
      ? Promise.reject(new Error("The disk is full"))
      : store(key, value);

  const [lost, kept] = ["lost", "kept"].map((body) =>
    outbox.add(ref, { body }),
  );
  expect(shown()).toEqual(["lost", "kept"]);
  await expect(lost).rejects.toThrow();
  expect(shown()).toEqual(["kept"]);
  await kept;
  await expect.poll(shown).toEqual([]);
  expect(await storedBodies(ada, ref.id)).toEqual(["kept"]);
});
