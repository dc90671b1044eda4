import { expect, test } from "vitest";
import { expectRefusal, startCommunity } from "./helpers";

async function startDiscover() {
  const community = await startCommunity();
  const { ada, ben } = community;
  async function list(name: string, settings = {}) {
    const { id } = await ada.api.createServer({ name, isPublic: true });
    await ada.api.updateServer({ serverId: id, name, ...settings });
    return id;
  }
  async function found(search = {}) {
    const { servers } = await ben.api.discoverServers(search);
    return servers.map(({ name }) => name);
  }
  return { ...community, list, found };
}

test("Discover lists public servers only, largest first, with who is online", async () => {
  const { ada, ben, serverId, list, found } = await startDiscover();
  await list("Night Jam");
  await ada.api.createServer({ name: "Family", isPublic: false });
  expect(await found()).toEqual(["Hiking Crew", "Night Jam"]);

  const counts = async () => (await ada.api.discoverServers({})).servers[0];
  await expect.poll(counts).toMatchObject({ memberCount: 2, onlineCount: 2 });
  ben.disconnect();
  await expect.poll(counts).toMatchObject({ memberCount: 2, onlineCount: 1 });

  await ada.api.updateServer({ serverId, isPublic: false });
  expect(await found()).toEqual(["Night Jam"]);
});

test("a search ignores case and accents, in names and descriptions of any script", async () => {
  const { list, found } = await startDiscover();
  await list("Café Étoile", { description: "Échecs et ШАХМАТЫ" });
  await list("東京ランナーズ", { description: "100% early risers" });

  expect(await found({ q: "CAFE etoi" })).toEqual(["Café Étoile"]);
  expect(await found({ q: "шахматы echecs" })).toEqual(["Café Étoile"]);
  expect(await found({ q: "híkîng" })).toEqual(["Hiking Crew"]);
  expect(await found({ q: "東京" })).toEqual(["東京ランナーズ"]);
  expect(await found({ q: "%" })).toEqual(["東京ランナーズ"]);
  expect(await found({ q: "c_fe" })).toEqual([]);
});

test("a category narrows the list, and a renamed server is found by its new name", async () => {
  const { ada, list, found } = await startDiscover();
  const serverId = await list("Night Jam", { category: "music" });
  await list("Jam Makers", { category: "food" });
  expect(await found({ q: "jam", category: "music" })).toEqual(["Night Jam"]);

  await ada.api.updateServer({ serverId, name: "Brass Band" });
  expect(await found({ q: "jam" })).toEqual(["Jam Makers"]);
  expect(await found({ q: "brass" })).toEqual(["Brass Band"]);
});

test("pages hold every server once", async () => {
  const { ben, list, found } = await startDiscover();
  for (let n = 0; n < 5; n++) await list(`Club ${n}`);

  const names = [];
  let cursor;
  do {
    const page = await ben.api.discoverServers({ limit: 2, cursor });
    names.push(...page.servers.map(({ name }) => name));
    cursor = page.nextCursor;
  } while (cursor);
  expect(names).toHaveLength(6);
  expect(names).toEqual(await found());
  await expectRefusal(found({ cursor: "nonsense" }), "invalid_request");
});

test("the places that a member can go to leave out hidden channels and their posts", async () => {
  const { ada, ben, serverId } = await startDiscover();
  for (const [name, isPrivate] of [
    ["help", false],
    ["staff", true],
  ] as const) {
    const forum = await ada.api.createChannel({
      serverId,
      type: "forum",
      name,
      isPrivate,
    });
    await ada.api.createPost({
      channelId: forum.id,
      title: `In ${name}`,
      body: "Hello",
    });
  }
  const { channels, threads } = await ben.api.listPlaces();
  expect(channels.map(({ name }) => name)).toEqual(["general", "help"]);
  expect(threads.map(({ title }) => title)).toEqual(["In help"]);
});
