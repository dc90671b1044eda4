import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { caughtUp, expectRefusal, ManualClock } from "./helpers";
import { startWithModerator } from "./staff";

async function startForum() {
  const clock = new ManualClock();
  const community = await startWithModerator(["pin"], { clock });
  const { ben, addChannel } = community;
  const channelId = await addChannel("help", { type: "forum" });
  async function post(title: string, more = {}) {
    await clock.advance(10);
    return ben.api.createPost({
      channelId,
      title,
      body: `About ${title}`,
      ...more,
    });
  }
  async function titles(filter = {}) {
    const { posts } = await ben.api.listPosts({ channelId, ...filter });
    return posts.map(({ title }) => title);
  }
  return { ...community, clock, channelId, post, titles };
}

test("a post is a thread whose first message is its body", async () => {
  const { ada, ben, channelId, post } = await startForum();
  const body = `Mine leak, @${ada.login.username}`;
  const thread = await post("Boots", {
    body,
    tags: ["#Gear", " gear", "Rain"],
  });
  expect(thread).toMatchObject({
    parentMessageId: null,
    tags: ["gear", "rain"],
    messageCount: 1,
  });

  const { message } = await ada.hears("message.new");
  expect(message).toMatchObject({
    conversationId: thread.id,
    body,
    mentions: [ada.id],
  });
  const { posts, users } = await ada.api.listPosts({ channelId });
  expect(posts).toEqual([{ ...thread, opening: message }]);
  expect(users.map(({ id }) => id)).toContain(ben.id);

  await ben.api.deleteMessage({ messageId: message.id });
  expect((await ada.api.listPosts({ channelId })).posts[0].opening).toBeNull();
});

test("posts sort by activity or by age, filter by tag, and come in pages", async () => {
  const { ada, clock, channelId, post, titles } = await startForum();
  const boots = await post("Boots", { tags: ["gear"] });
  await post("Huts", { tags: ["gearbox", "trips"] });
  await post("Tents", { tags: ["trips", "gear"] });
  await clock.advance(10);
  await ada.say(boots.id, "Try wax");

  expect(await titles()).toEqual(["Boots", "Tents", "Huts"]);
  expect(await titles({ order: "newest" })).toEqual(["Tents", "Huts", "Boots"]);
  expect(await titles({ tag: "Gear" })).toEqual(["Boots", "Tents"]);
  expect(await titles({ tag: "%" })).toEqual([]);
  expect(await ada.api.listPostTags({ channelId })).toEqual({
    tags: ["gear", "trips", "gearbox"],
  });

  const { nextCursor } = await ada.api.listPosts({ channelId, limit: 2 });
  expect(await titles({ cursor: nextCursor })).toEqual(["Huts"]);
});

test("publishing again after a lost answer leaves one post, with the later words", async () => {
  const { ada, channelId, post, titles, expectNoEffect } = await startForum();
  const id = randomUUID();
  const first = await post("Bots", { id });
  expect((await post("Boots", { id })).id).toBe(first.id);
  expect(await titles()).toEqual(["Boots"]);
  await expectNoEffect(
    () => ada.api.createPost({ channelId, id, title: "Mine", body: "Mine" }),
    "message_id_taken",
  );
});

test("an author edits all of a post, and a moderator all but its words", async () => {
  const { ada, ben, mia, channelId, post, expectNoEffect } = await startForum();
  const { id: threadId } = await post("Boots");
  await ben.api.updatePost({ threadId, body: "They leak" });
  await mia.api.updatePost({ threadId, title: "Wet boots", tags: ["solved"] });
  await expectNoEffect(
    () => mia.api.updatePost({ threadId, title: "No", body: "Forged" }),
    "forbidden",
  );

  await ada.hears(
    "thread.update",
    ({ thread }) => thread.title === "Wet boots",
  );
  expect((await ada.api.listPosts({ channelId })).posts).toMatchObject([
    { title: "Wet boots", tags: ["solved"], opening: { body: "They leak" } },
  ]);
});

test("a deleted post takes its replies, mentions and search hits with it", async () => {
  const { ada, mia, serverId, post, titles } = await startForum();
  const { id: threadId } = await post("Boots", {
    body: `heron @${ada.login.username}`,
  });
  const hits = async () =>
    (await ada.api.searchMessages({ serverId, q: "heron" })).messages;
  await expect.poll(hits, { timeout: 10_000 }).toHaveLength(1);

  await mia.api.deletePost({ threadId });
  expect(await ada.hears("post.remove")).toMatchObject({ threadId });
  expect((await ada.hears("read.update")).unreads).toMatchObject([
    { conversationId: threadId, count: 0, mentionSeqs: [] },
  ]);
  expect(await titles()).toEqual([]);
  expect(await hits()).toEqual([]);
  expect((await ada.api.listMentions({})).messages).toEqual([]);
  expect((await ada.connect()).unreads).toEqual([]);
  await expectRefusal(ada.say(threadId, "Hello?"), "not_found");
  const { entries } = await ada.api.listAuditLog({ serverId });
  expect(entries).toContainEqual(expect.objectContaining({ actorId: mia.id }));
});

test("a post that breaks a rule is refused by name, and leaves nothing", async () => {
  const { ada, serverId, general, channelId, post, expectNoEffect } =
    await startForum();
  await ada.api.setBlockedWords({ serverId, words: ["spam"] });
  for (const [more, code] of [
    [{ title: " " }, "title_length"],
    [{ body: " " }, "post_empty"],
    [{ body: "x".repeat(4001) }, "message_too_long"],
    [{ tags: [..."abcdef"] }, "tag_limit"],
    [{ tags: ["x".repeat(25)] }, "tag_length"],
    [{ title: "Spam" }, "blocked_word"],
    [{ body: "Spam" }, "blocked_word"],
    [{ tags: ["spam"] }, "blocked_word"],
    [{ channelId: general }, "not_found"],
  ] as const) {
    await expectNoEffect(() => post("Boots", more), code);
  }

  await ada.api.updateChannel({ channelId, slowModeSec: 60 });
  await post("Boots");
  await expectNoEffect(() => post("Socks"), "slow_mode");
});

test("a hidden forum tells other members nothing", async () => {
  const { ada, ben, addChannel } = await startForum();
  const channelId = await addChannel("staff", {
    type: "forum",
    isPrivate: true,
  });
  const { id: threadId } = await ada.api.createPost({
    channelId,
    title: "Secret",
    body: "Secret",
  });
  await expectRefusal(ben.api.listPosts({ channelId }), "not_found");
  await expectRefusal(ben.api.deletePost({ threadId }), "not_found");
  await ada.api.deletePost({ threadId });
  await caughtUp(ben);
  expect(JSON.stringify(ben.events)).not.toContain(threadId);
});

test("search finds a post once by its title, and follows a change of title", async () => {
  const { ada, ben, serverId, post } = await startForum();
  async function find(q) {
    const { messages } = await ada.api.searchMessages({ serverId, q });
    return messages.map((message) => message.body);
  }
  const { id: threadId } = await post("Winter boots", { body: "Mine leak" });
  await ada.say(threadId, "Try wax");

  expect(await find("boots")).toEqual(["Mine leak"]);
  expect(await find("winter leak")).toEqual(["Mine leak"]);
  await ben.api.updatePost({ threadId, title: "Gaiters" });
  expect(await find("gaiters")).toEqual(["Mine leak"]);
  expect(await find("boots")).toEqual([]);
});
