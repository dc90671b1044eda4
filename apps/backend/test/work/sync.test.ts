import { connectWorkTool, followWork } from "@bandstand/dev-host";
import { expect, test, vi } from "vitest";
import { caughtUp, DAY_MS, HOUR_MS } from "../helpers";
import { MINUTE_MS, startTeam, startTool } from "./helpers";

test("repeated and late events leave each of two channels with one merged item", async () => {
  const { general, clock, put, follow, deliver, feed, cards, addChannel } =
    await startTeam();
  const second = await addChannel("second");
  await follow(second);
  const { hook } = await follow();
  const opened = put({ kind: "pr" });
  clock.advance(1000);
  const older = put({ number: 1, title: "An older title" });
  clock.advance(1000);
  const merged = put({ number: 1, state: "merged", title: "The last title" });

  await Promise.all([deliver(hook, opened), deliver(hook, opened)]);
  await deliver(hook, merged);
  await deliver(hook, older);
  for (const channelId of [general, second]) {
    expect(await cards(channelId)).toEqual(["#1 merged"]);
    expect(await feed({ channelId })).toMatchObject([
      { state: "merged", title: "The last title" },
    ]);
  }
  expect(await feed()).toHaveLength(1);
});

test("within one second a webhook only moves an item forward, and a poll has the last word", async () => {
  const { put, follow, deliver, pass, cards } = await startTeam();
  const { hook } = await follow();
  await deliver(hook, put({ state: "done" }));
  await deliver(hook, put({ number: 1, state: "open" }));
  expect(await cards()).toEqual(["#1 done"]);
  await pass();
  expect(await cards()).toEqual(["#1 open"]);
});

test("a poll finds a change that was listed late, and announces nothing twice", async () => {
  const { ben, clock, put, follow, pass, cards } = await startTeam();
  await follow();
  put({ updatedAt: clock.now() - 3 * MINUTE_MS });
  put({});
  await pass();
  expect(await cards()).toEqual(["#1 open", "#2 open"]);

  await caughtUp(ben);
  ben.events = [];
  await pass();
  await caughtUp(ben);
  expect(ben.events.map(({ type }) => type)).toEqual(["pong", "done"]);
});

test("a tool whose clock is an hour behind loses nothing", async () => {
  const { ada, general, clock, pass, cards } = await startTeam();
  const slow = await startTool(() => clock.now() - HOUR_MS);
  const project = slow.addProject("crew/slow");
  await followWork(ada, slow, project.path, general);
  slow.put(project, {});
  await pass();
  expect(await cards()).toEqual(["#1 open"]);
});

test("a first sync resumes after a restart, and misses nothing that changes under it", async () => {
  const {
    host,
    ada,
    general,
    tool,
    clock,
    project,
    put,
    pass,
    feed,
    integration,
  } = await startTeam();
  for (let n = 0; n < 250; n++)
    put({ updatedAt: clock.now() - DAY_MS + n * 1000 });
  const pages = [];
  tool.intercept = ({ pathname, searchParams }) => {
    if (!pathname.endsWith("/issues")) return undefined;
    pages.push(searchParams.get("page") ?? "1");
    return pages.length === 2 ? { status: 429 } : undefined;
  };
  const accountId = await connectWorkTool(ada, tool);
  await ada.api.addIntegrations({
    accountId,
    projects: [project.path],
    targetChannelId: general,
    kinds: ["issue"],
  });
  await pass(0);
  expect(await integration()).toMatchObject({ isFilling: true });

  await host.restart(() => put({ number: 20, title: "Moved to the front" }));
  await pass();
  expect(pages).toEqual(["1", "2", "2", "3"]);
  await pass();
  expect(await feed()).toHaveLength(250);
});

test("an item from before the first sync gets a card only when its state changes", async () => {
  const { put, follow, pass, cards } = await startTeam();
  put({ kind: "pr" });
  await follow();
  put({ number: 1, labels: ["ready"] });
  await pass();
  expect(await cards()).toEqual([]);
  put({ number: 1, state: "merged" });
  await pass();
  expect(await cards()).toEqual(["#1 merged"]);
});

test("an import reaches the feed whole, without burying the channel", async () => {
  const { put, follow, pass, feed, cards } = await startTeam();
  await follow();
  for (let n = 0; n < 150; n++) put({});
  await pass();
  expect(await feed()).toHaveLength(150);
  expect(await cards()).toHaveLength(30);
});

test("a card keeps its thread as it changes, and a deleted one stays deleted", async () => {
  const { ada, ben, put, follow, pass, feed, cards } = await startTeam();
  await follow();
  put({});
  await pass();
  const [{ messageId }] = await feed();
  const thread = await ben.api.openThread({ messageId });
  await ben.say(thread.id, "On it");
  put({ number: 1, state: "done" });
  await pass();
  expect(await ben.api.getMessage({ messageId })).toMatchObject({
    threadId: thread.id,
    threadSize: 1,
    work: { state: "done" },
  });

  await ada.api.deleteMessage({ messageId });
  put({ number: 1, state: "open" });
  await pass();
  expect(await cards()).toEqual([]);
  expect(await feed()).toMatchObject([{ state: "open", messageId: null }]);
});

test("outside text mentions nobody and is cut to size, and only web links are taken", async () => {
  const { ben, tool, project, put, follow, deliver, feed } = await startTeam();
  const { hook } = await follow();
  const title = `@everyone @${ben.login.username} <b>**now**</b>`;
  await deliver(hook, put({ title, description: "\0" + "x".repeat(70_000) }));
  const { message } = await ben.hears("message.new");
  expect(message).toMatchObject({ body: "", mentions: [], work: { title } });
  expect((await ben.api.listMentions({})).messages).toEqual([]);
  expect(
    (await ben.api.getWorkItem({ itemId: message.work.id })).description,
  ).toHaveLength(8000);

  await tool.deliver(
    "github",
    hook,
    { ...project, url: "javascript:alert(1)//" },
    put({}),
  );
  expect(await feed()).toHaveLength(1);
});

test("a host that hangs delays no other connection", async () => {
  const { ada, general, clock, put, follow, cards } = await startTeam();
  const stuck = await startTool(clock.now);
  for (let n = 0; n < 20; n++)
    await followWork(ada, stuck, stuck.addProject(`crew/p${n}`).path, general);
  clock.advance(1000);
  await follow();
  let release;
  const held = new Promise<undefined>((resolve) => (release = resolve));
  stuck.intercept = () => held;

  put({});
  clock.advance(MINUTE_MS);
  await expect
    .poll(() => (clock.advance(100), cards()), { timeout: 10_000 })
    .toEqual(["#1 open"]);
  release();
});

test("a failing tool is asked less and less often, and at once when its owner says so", async () => {
  const { ada, tool, follow, pass, integration } = await startTeam();
  const { integrationId } = await follow();
  const calls = (tool.intercept = vi.fn(() => ({ status: 502 })));
  for (let minute = 0; minute < 8; minute++) await pass();
  expect(calls).toHaveBeenCalledTimes(4);
  expect((await integration()).problem).toBe("linked_service_failed");

  tool.intercept = undefined;
  await ada.api.syncIntegration({ integrationId });
  await pass(0);
  expect((await integration()).problem).toBeNull();
});
