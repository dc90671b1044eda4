import { expect, test } from "vitest";
import { caughtUp, HOUR_MS, ManualClock, startCommunity } from "./helpers";

const statusesHeard = (user) =>
  user.heard("presence").map(({ status }) => status);

test("a status goes only to those who watch, and lasts until the last device leaves", async () => {
  const { host, ada, ben } = await startCommunity();
  await ben.request({ type: "presence", status: "idle" });
  await ada.request({ type: "presence.watch", userIds: [ben.id] });
  const laptop = await host.anotherDevice(ben);
  await caughtUp(laptop);
  laptop.disconnect();
  await expect
    .poll(() => statusesHeard(ada))
    .toEqual(["idle", "online", "idle"]);
  ben.disconnect();
  await ada.hears("presence", ({ status }) => status === "offline");

  await ada.request({ type: "presence.watch", userIds: [] });
  await ben.connect();
  await caughtUp(ada);
  expect(statusesHeard(ada)).toHaveLength(4);
});

test("someone invisible never shows, not even as they connect", async () => {
  const { ada, ben, serverId } = await startCommunity();
  await ben.request({ type: "presence", status: "offline" });
  await ada.request({ type: "presence.watch", userIds: [ben.id] });
  ben.status = "offline";
  await ben.connect();
  await caughtUp(ada);
  expect(statusesHeard(ada)).toEqual(["offline"]);
  expect((await ada.api.listMembers({ serverId })).onlineCount).toBe(1);
});

test("strangers hear nothing of one another, also once they become strangers", async () => {
  const { host, ada, ben, serverId } = await startCommunity();
  const cleo = await host.person("Cleo");
  for (const user of [ben, cleo])
    await user.request({ type: "presence.watch", userIds: [ada.id] });
  await ben.api.leaveServer({ serverId });
  await ben.hears("presence", ({ status }) => status === "offline");
  await ada.request({ type: "presence", status: "busy" });
  await Promise.all([caughtUp(ben), caughtUp(cleo)]);
  expect(statusesHeard(ben)).toEqual(["online", "offline"]);
  expect(statusesHeard(cleo)).toEqual([]);
});

test("people who stay connected stay online", async () => {
  const clock = new ManualClock();
  const { ada, serverId } = await startCommunity({ clock });
  clock.advance(HOUR_MS / 2);
  await expect
    .poll(() => ada.api.listMembers({ serverId }))
    .toMatchObject({ onlineCount: 2 });
});

test("a flood of typing is thinned out", async () => {
  const {
    ada,
    ben,
    general: conversationId,
  } = await startCommunity({ clock: new ManualClock() });
  await Promise.all(
    Array.from({ length: 50 }, () =>
      ada.request({ type: "typing", conversationId }),
    ),
  );
  await caughtUp(ben);
  expect(ben.heard("typing")).toEqual(
    Array(5).fill({ type: "typing", conversationId, userId: ada.id }),
  );
});
