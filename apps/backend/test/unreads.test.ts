import { expect, test } from "vitest";
import { addHiddenChannel, changeMember } from "./arrange";
import { settledPushes } from "./care/helpers";
import { DAY_MS, expectRefusal, ManualClock, startCommunity } from "./helpers";

const unreadsOf = async (user) => (await user.connect()).unreads;
const inboxOf = async (user) =>
  (await user.api.listMentions()).messages.map(({ body }) => body);

test("unread counts others' messages up to a hundred, from when one joined", async () => {
  const { host, ada, ben, general, serverId } = await startCommunity();
  await Promise.all(
    Array.from({ length: 120 }, () => ada.say(general, "@everyone hi")),
  );
  const newest = Array.from({ length: 100 }, (_, n) => n + 21);
  expect(await unreadsOf(ben)).toMatchObject([
    { count: 100, rev: 120, mentionSeqs: newest },
  ]);
  expect(await unreadsOf(ada)).toEqual([]);

  const cleo = await host.person("Cleo");
  await cleo.api.joinServer({ serverId });
  expect(await unreadsOf(cleo)).toEqual([]);
  expect(await inboxOf(cleo)).toEqual([]);
});

test("a read position moves only forward and never past the end, unless marked unread", async () => {
  const { ada, ben, general: conversationId } = await startCommunity();
  for (const body of "abc") await ada.say(conversationId, body);
  const read = async (position) => {
    await ben.request({ type: "read.set", conversationId, ...position });
    return (await ben.hears("read.update")).unreads[0];
  };
  expect(await read({ seq: 2 })).toMatchObject({ readSeq: 2, count: 1 });
  expect(await read({ seq: 1 })).toMatchObject({ readSeq: 2, count: 1 });
  expect(await read({ seq: 99 })).toMatchObject({ readSeq: 3, count: 0 });
  expect(await read({ seq: 1, back: true })).toMatchObject({
    readSeq: 1,
    count: 2,
  });
});

test("a deleted mention leaves no badge, also after a restart", async () => {
  const { host, ada, ben, general } = await startCommunity();
  const { id, seq } = await ada.say(general, `hey @${ben.login.username}`);
  expect(await unreadsOf(ben)).toMatchObject([
    { count: 1, mentionSeqs: [seq] },
  ]);
  await ada.api.deleteMessage({ messageId: id });
  await host.restart();
  expect(await unreadsOf(ben)).toEqual([]);
  expect(await inboxOf(ben)).toEqual([]);
});

test("marking a channel read clears its threads, on every device and for good", async () => {
  const { host, ada, ben, general, serverId } = await startCommunity();
  const parent = await ada.say(general, "plans?");
  const thread = await ada.api.openThread({ messageId: parent.id });
  await ada.say(thread.id, "one");
  await ada.say(thread.id, "two");
  const laptop = await host.anotherDevice(ben);
  expect(await unreadsOf(laptop)).toContainEqual(
    expect.objectContaining({
      conversationId: thread.id,
      channelId: general,
      count: 2,
    }),
  );

  await ben.request({ type: "read.all", serverId, channelId: general });
  expect((await laptop.hears("read.update")).unreads).toMatchObject([
    { count: 0 },
    { count: 0 },
  ]);
  expect(await unreadsOf(laptop)).toEqual([]);
  await ben.request({ type: "read.recount", serverId });
  expect(await ben.hears("read.update")).toMatchObject({
    unreads: [],
    wholeServerId: serverId,
  });
});

test("a thread keeps its parent's count, and is listed only while it is active", async () => {
  const clock = new ManualClock();
  const { ada, ben, general, serverId } = await startCommunity({ clock });
  const { id: messageId } = await ada.say(general, "plans?");
  const [thread, same] = await Promise.all(
    [ada, ben].map(({ api }) => api.openThread({ messageId })),
  );
  expect(same.id).toBe(thread.id);

  const reply = await ben.say(thread.id, "one");
  await expectRefusal(ben.api.openThread({ messageId: reply.id }), "forbidden");
  await ben.say(thread.id, "two");
  await ben.api.deleteMessage({ messageId: reply.id });
  expect(await ada.api.getMessage({ messageId })).toMatchObject({
    threadId: thread.id,
    threadSize: 1,
  });
  expect((await ada.api.getServer({ serverId })).threads).toMatchObject([
    { messageCount: 1 },
  ]);

  clock.advance(7 * DAY_MS);
  expect((await ada.api.getServer({ serverId })).threads).toEqual([]);
  expect(await unreadsOf(ada)).toEqual([]);
});

test("@everyone notifies nobody from inside code, or without the permission", async () => {
  const community = await startCommunity({ clock: new ManualClock() });
  const { ada, ben, general } = community;
  const sent = [await ben.say(general, "@everyone")];
  for (const user of [ada, ben]) {
    sent.push(
      await user.say(general, "`@everyone`"),
      await user.say(general, "```\n@everyone\n```"),
    );
  }
  expect(sent.flatMap(({ mentions }) => mentions)).toEqual([]);
  expect(await unreadsOf(ada)).toMatchObject([{ count: 3, mentionSeqs: [] }]);
  expect(await unreadsOf(ben)).toMatchObject([{ count: 2, mentionSeqs: [] }]);
  expect(await settledPushes(community, ben)).toEqual([]);
  await ada.request({ type: "ping" });
  expect(ada.heard("push")).toEqual([]);
});

test("the inbox holds each message that means one once, newest first, and follows edits", async () => {
  const community = await startCommunity();
  const { ada, ben, general } = community;
  const { roleId } = await addHiddenChannel(community);
  await changeMember(community, ben, { roleIds: [roleId] });
  const thrice = `@everyone @trail-leads @${ben.login.username}`;
  const added = await ada.say(general, "nobody yet");
  const dropped = await ada.say(general, "@everyone oops");
  expect((await ada.say(general, thrice)).mentions).toEqual([
    ben.id,
    roleId,
    "everyone",
  ]);
  await ada.request({
    type: "message.edit",
    id: added.id,
    body: "@Trail-Leads",
  });
  await ada.request({ type: "message.edit", id: dropped.id, body: "oops" });
  expect(await inboxOf(ben)).toEqual([thrice, "@Trail-Leads"]);
  expect(await unreadsOf(ben)).toMatchObject([{ mentionSeqs: [1, 3] }]);

  await Promise.all(
    Array.from({ length: 29 }, () => ada.say(general, "@everyone")),
  );
  const { nextCursor: cursor } = await ben.api.listMentions();
  expect(await ben.api.listMentions({ cursor })).toMatchObject({
    messages: [{ id: added.id }],
    nextCursor: null,
  });
});

test("attention is kept for servers and channels, and goes on leaving", async () => {
  const { ben, general, serverId } = await startCommunity();
  await ben.api.setAttention({ serverId, level: "nothing" });
  await ben.api.setAttention({
    serverId,
    channelId: general,
    level: "mentions",
  });
  expect((await ben.connect()).attention).toEqual({
    [serverId]: "nothing",
    [general]: "mentions",
  });
  await ben.api.setAttention({ serverId, level: null });
  expect((await ben.hears("attention.update")).attention).toEqual({
    [general]: "mentions",
  });
  await ben.api.leaveServer({ serverId });
  expect((await ben.connect()).attention).toEqual({});
});
