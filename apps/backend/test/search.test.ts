import { rm } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { openSqlite } from "../src";
import { Fts5Index } from "../src/search/Fts5Index";
import { deleteChannels } from "../src/servers/channels";
import { addHiddenChannel, changeMember, reshape } from "./arrange";
import { expectRefusal, ManualClock, startCommunity } from "./helpers";
import { wholeSearchIndex } from "./search-index";

async function startSearching(options?) {
  const community = await startCommunity(options);
  const { ben, serverId } = community;
  async function find(q, filters = {}) {
    const { messages } = await ben.api.searchMessages({
      serverId,
      q,
      ...filters,
    });
    return messages.map((message) => message.body);
  }
  return { ...community, find };
}

test("words are found in any script, whatever their case and accents", async () => {
  const { ada, general, find } = await startSearching();
  const queriesByText = {
    明日は東京で会議です: ["東京", "会議です", "す"],
    我们周末去爬山: ["爬山", "山", "我", "周末 爬山"],
    "서울에서 만나요": ["서울"],
    พรุ่งนี้ไปเดินป่า: ["เดินป่า"],
    "Meet at the Café, 9am!": ["cafe", "CAFÉ meet", "9am"],
    "कल पहाड़ चलें": ["पहाड़"],
    "Завтра идём в ПОХОД": ["поход", "идем"],
    "新しいiPhoneを買った ⛰️": ["iphone", "⛰"],
  };
  for (const text of Object.keys(queriesByText)) await ada.say(general, text);
  for (const [text, queries] of Object.entries(queriesByText)) {
    for (const query of queries)
      expect(await find(query), query).toEqual([text]);
  }
  expect(await find("京東")).toEqual([]);
  expect(await find("cafe tea")).toEqual([]);
});

test("a query is only ever words", async () => {
  const { ada, general, serverId, find } = await startSearching();
  await ada.say(general, "tea or coffee");
  await ada.say(general, "tea");
  expect(await find("tea OR coffee")).toEqual(["tea or coffee"]);
  expect(await find('"coffee* (')).toEqual(["tea or coffee"]);
  for (const query of [
    "",
    '"',
    "*",
    "words:tea",
    "NEAR(",
    "\0",
    `$${serverId}`,
  ]) {
    expect(await find(query)).toEqual([]);
  }
});

test("results come newest first, by page, and filter by author", async () => {
  const { ada, ben, general, serverId, find } = await startSearching();
  const bodies = Array.from({ length: 30 }, (_, n) => `trail ${n}`);
  await Promise.all(bodies.map((body) => ada.say(general, body)));
  await ben.say(general, "trail mix");

  const query = { serverId, q: "trail", authorId: ada.id };
  const first = await ben.api.searchMessages(query);
  const second = await ben.api.searchMessages({
    ...query,
    cursor: first.nextCursor,
  });
  expect(
    [...first.messages, ...second.messages].map(({ body }) => body),
  ).toEqual(bodies.reverse());
  expect(second.nextCursor).toBeNull();
  expect(await find("", { authorId: ben.id })).toEqual(["trail mix"]);
  await expectRefusal(find("trail", { cursor: "nonsense" }), "invalid_request");
});

test("only channels that one can view are searched, with their threads", async () => {
  const community = await startSearching();
  const { ada, ben, general, find } = community;
  const { staff, roleId } = await addHiddenChannel(community);
  const elsewhere = await ada.api.createServer({ name: "Elsewhere" });
  await ada.say(elsewhere.channels[0].id, "plan z");
  await ada.say(general, "plan a");
  const parent = await ada.say(staff, "plan b");
  await ada.say(
    (await ada.api.openThread({ messageId: parent.id })).id,
    "plan c",
  );

  expect(await find("plan")).toEqual(["plan a"]);
  await expectRefusal(find("plan", { channelId: staff }), "not_found");
  await changeMember(community, ben, { roleIds: [roleId] });
  expect(await find("plan", { channelId: staff })).toEqual([
    "plan c",
    "plan b",
  ]);
});

test("words that are edited out or deleted leave the results and the index file", async () => {
  const community = await startSearching();
  const { host, ada, general, find } = community;
  const { staff } = await addHiddenChannel(community);
  const indexBytes = () => wholeSearchIndex(host);
  const deleted = await ada.say(general, "blue heron");
  const edited = await ada.say(general, "grey wagtail");
  await ada.say(staff, "kingfisher");
  await expect.poll(indexBytes).toContain("kingfisher");

  await ada.api.deleteMessage({ messageId: deleted.id });
  await ada.request({ type: "message.edit", id: edited.id, body: "grey owl" });
  await reshape(community, (tx) => deleteChannels(tx, [staff]));
  await ada.say(general, "barn owl");

  expect(await find("owl")).toEqual(["barn owl", "grey owl"]);
  expect(await find("heron")).toEqual([]);
  expect(await indexBytes()).not.toMatch(/eron|agtail|ingfisher/);
});

test("the index takes up where it stopped, and is built again if it is lost", async () => {
  const { host, ada, general, find } = await startSearching({
    clock: new ManualClock(),
    services: { database: openSqlite(":memory:") },
  });
  const path = join(host.app.settings.DATA_DIR, "search.db");
  const reopen = (meanwhile?) =>
    host.restart(async () => {
      await host.services.searchIndex.close();
      await meanwhile?.();
      host.services.searchIndex = new Fts5Index(path);
    });
  const { id } = await ada.say(general, "ridge one");
  await find("ridge");
  await ada.say(general, "valley two");
  await ada.request({ type: "message.edit", id, body: "valley one" });

  await reopen();
  expect(await find("valley")).toEqual(["valley two", "valley one"]);
  await reopen(() => rm(path));
  expect(await find("valley")).toEqual(["valley two", "valley one"]);
});
