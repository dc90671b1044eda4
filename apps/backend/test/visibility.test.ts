import { randomUUID } from "node:crypto";
import { PERMISSIONS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { accessMessage } from "../src/access";
import { refuse } from "../src/failures";
import { updateMember } from "../src/members/membership";
import { appendMessage } from "../src/messages/append";
import { deleteChannels, insertChannel } from "../src/servers/channels";
import { addHiddenChannel, changeMember, reshape } from "./arrange";
import {
  caughtUp,
  expectRefusal,
  ManualClock,
  startCommunity,
} from "./helpers";

test("a hidden channel looks like none at all, to members and outsiders alike", async () => {
  const community = await startCommunity();
  const { host, ada, ben, serverId } = community;
  const { staff: conversationId } = await addHiddenChannel(community);
  const { id: messageId } = await ada.say(
    conversationId,
    `secret @everyone @${ben.login.username}`,
  );
  const { id: threadId } = await ada.api.openThread({
    messageId,
    title: "secret",
  });
  await ada.request({ type: "typing", conversationId });

  await caughtUp(ben);
  const seen = [
    ben.events,
    await ben.connect(),
    await ben.api.getServer({ serverId }),
    await ben.api.listMentions(),
  ];
  expect(JSON.stringify(seen)).not.toMatch(
    new RegExp(`staff|secret|${conversationId}`),
  );

  for (const user of [ben, await host.person("Outsider")]) {
    const attempts = [
      user.api.listMessages({ conversationId }),
      user.api.listMessages({ conversationId: randomUUID() }),
      user.api.listChanges({ conversationId, sinceRev: 0 }),
      user.api.listPins({ conversationId }),
      user.api.getMessage({ messageId }),
      user.api.deleteMessage({ messageId }),
      user.api.setPinned({ messageId, pinned: true }),
      user.api.listReactors({ messageId, emoji: "👍" }),
      user.api.openThread({ messageId }),
      user.api.getThread({ threadId }),
      user.api.setAttention({
        serverId,
        channelId: conversationId,
        level: "all",
      }),
      user.say(conversationId, "hi"),
      user.say(threadId, "hi"),
      user.request({ type: "message.edit", id: messageId, body: "hi" }),
      user.request({ type: "reaction.add", messageId, emoji: "👍" }),
      user.request({ type: "typing", conversationId }),
      user.request({ type: "read.set", conversationId, seq: 1 }),
      user.request({ type: "read.all", serverId, channelId: conversationId }),
    ];
    await Promise.all(
      attempts.map((attempt) => expectRefusal(attempt, "not_found")),
    );
  }
});

test("gaining and losing a role starts and stops a channel's events at once", async () => {
  const community = await startCommunity();
  const { ada, ben } = community;
  const { staff, roleId } = await addHiddenChannel(community);

  await ada.say(staff, "before");
  await changeMember(community, ben, { roleIds: [roleId] });
  await ada.say(staff, "during");
  await reshape(community, () => undefined);
  await ada.say(staff, "still");
  await changeMember(community, ben, { roleIds: [] });
  await ada.say(staff, "after");

  await caughtUp(ben);
  expect(ben.heard("message.new").map(({ message }) => message.body)).toEqual([
    "during",
    "still",
  ]);
  expect(ben.heard("server.update").map(({ server }) => server.rev)).toEqual([
    2, 3, 4, 5,
  ]);
});

test("denying view to one role hides an open channel from its holders only", async () => {
  const community = await startCommunity();
  const { host, ada, ben, general, serverId } = community;
  const cleo = await host.person("Cleo");
  await cleo.api.joinServer({ serverId });
  const { roleId } = await addHiddenChannel(community);
  await changeMember(community, ben, { roleIds: [roleId] });
  await reshape(community, ({ db }) =>
    db
      .insertInto("overrides")
      .values({ channelId: general, roleId, allow: 0, deny: PERMISSIONS.view })
      .execute(),
  );

  await ada.say(general, "surprise party");
  await cleo.hears("message.new");
  await caughtUp(ben);
  expect(ben.heard("message.new")).toEqual([]);
});

test("a grant that is rolled back leaves no trace in the caches", async () => {
  const community = await startCommunity();
  const { host, ada, ben, serverId } = community;
  const { staff, roleId } = await addHiddenChannel(community);
  const undone = host.app.write(async (tx) => {
    await updateMember(tx, serverId, ben.id, { roleIds: [roleId] });
    await updateMember(tx, serverId, ben.id, {});
    refuse("forbidden");
  });
  await expectRefusal(undone, "forbidden");
  await changeMember(community, ada, { roleIds: [] });
  await expectRefusal(ben.say(staff, "am I in?"), "not_found");
});

test("a timeout silences a member until it ends", async () => {
  const clock = new ManualClock();
  const community = await startCommunity({ clock });
  const { ben, general } = community;
  const { id } = await ben.say(general, "hi");
  await changeMember(community, ben, { timeoutUntil: clock.now() + 60_000 });

  await expectRefusal(ben.say(general, "hi"), "timed_out");
  await expectRefusal(
    ben.request({ type: "message.edit", id, body: "ha" }),
    "timed_out",
  );
  await expectRefusal(
    ben.request({ type: "reaction.add", messageId: id, emoji: "👍" }),
    "timed_out",
  );
  await expectRefusal(ben.api.openThread({ messageId: id }), "timed_out");
  await ben.say(general, "hi", { id });
  clock.advance(60_000);
  await ben.say(general, "back");
});

test("slow mode spaces a member's messages, even deleted ones, and spares moderators", async () => {
  const clock = new ManualClock();
  const community = await startCommunity({ clock });
  const { ada, ben, general } = community;
  await reshape(community, ({ db }) =>
    db.updateTable("channels").set({ slowModeSec: 30 }).execute(),
  );

  const [first, second] = await Promise.allSettled([
    ben.say(general, "1"),
    ben.say(general, "2"),
  ]);
  expect(second.reason.code).toBe("slow_mode");
  await ben.api.deleteMessage({ messageId: first.value.id });
  clock.advance(10_000);
  await expectRefusal(ben.say(general, "2"), "slow_mode", {
    retryAfterMs: 20_000,
  });
  await Promise.all([ada.say(general, "1"), ada.say(general, "2")]);
  clock.advance(20_000);
  await ben.say(general, "2");
});

test("blocked words are matched whole, in any case and script, in edits too", async () => {
  const community = await startCommunity();
  const { ben, general, serverId } = community;
  const rows = ["ass", "free coins", "赌博", "c++"].map((word) => ({
    serverId,
    word,
  }));
  await reshape(community, ({ db }) =>
    db.insertInto("blockedWords").values(rows).execute(),
  );

  for (const body of [
    "**ÁSS**",
    "Free\n coins!",
    "a\u200bss",
    "来赌博吧",
    "I like C++",
  ]) {
    await expectRefusal(ben.say(general, body), "blocked_word");
  }
  const { id } = await ben.say(general, "the class is free, c you");
  await expectRefusal(
    ben.request({ type: "message.edit", id, body: "ass" }),
    "blocked_word",
  );
});

test("forums and boards take no messages of their own", async () => {
  const community = await startCommunity();
  const { ada, serverId } = community;
  for (const type of ["forum", "board"]) {
    const id = await reshape(community, (tx) =>
      insertChannel(tx, { serverId, type, name: type, position: 1 }),
    );
    await expectRefusal(ada.say(id, "hi"), "forbidden");
  }
});

test("a direct conversation shows members only their part, and takes no plain text", async () => {
  const { host, ada, ben } = await startCommunity();
  const conversationId = randomUUID();
  const [early, late] = await host.app.write(async (tx) => {
    await tx.db
      .insertInto("conversations")
      .values({ id: conversationId, kind: "direct", activeAt: tx.now })
      .execute();
    await tx.db
      .insertInto("conversationMembers")
      .values(
        [ada, ben].map(({ id }, sinceSeq) => ({
          conversationId,
          userId: id,
          sinceSeq,
        })),
      )
      .execute();
    const message = { conversationId, authorId: ada.id, body: "" };
    return [await appendMessage(tx, message), await appendMessage(tx, message)];
  });

  expect((await ben.api.listMessages({ conversationId })).messages).toEqual([
    late,
  ]);
  expect(
    (await ben.api.listChanges({ conversationId, sinceRev: 0 })).messages,
  ).toEqual([late]);
  await ben.request({ type: "read.set", conversationId, seq: 0 });
  expect((await ben.hears("read.update")).unreads).toMatchObject([
    { conversationId, count: 1 },
  ]);
  await expectRefusal(ben.api.getMessage({ messageId: early.id }), "not_found");
  await expectRefusal(
    (await host.person("Cleo")).api.listMessages({ conversationId }),
    "not_found",
  );

  await expectRefusal(
    ben.api.deleteMessage({ messageId: late.id }),
    "forbidden",
  );
  await expectRefusal(ada.say(conversationId, "in the clear"), "forbidden");
  await expectRefusal(
    ada.request({ type: "message.edit", id: late.id, body: "clear" }),
    "forbidden",
  );
  await expectRefusal(
    ada.request({ type: "reaction.add", messageId: late.id, emoji: "👍" }),
    "forbidden",
  );
  await expectRefusal(ada.api.openThread({ messageId: late.id }), "forbidden");

  await ada.request({ type: "typing", conversationId });
  await ben.hears("typing");
  await ada.api.deleteMessage({ messageId: late.id });
  expect((await ben.hears("message.update")).message.deleted).toBe(true);
});

test("a long channel is out of reach as soon as it is deleted, and erased in steps", async () => {
  const community = await startCommunity();
  const { host, ada, ben, general, serverId } = community;
  const sent = await Promise.all(
    Array.from({ length: 1200 }, () => ada.say(general, "@everyone hi")),
  );
  const left = () =>
    host.db.selectFrom("conversations").select("kind").execute();
  await reshape(community, async (tx) => {
    await deleteChannels(tx, [general]);
    await expectRefusal(accessMessage(tx, ada.id, sent[0].id), "not_found");
  });

  expect(
    (await ben.api.searchMessages({ serverId, q: "hi" })).messages,
  ).toEqual([]);
  expect((await ben.api.listMentions()).messages).toEqual([]);
  await expect.poll(left).toEqual([]);
  expect(await host.db.selectFrom("messages").select("id").execute()).toEqual(
    [],
  );
});
