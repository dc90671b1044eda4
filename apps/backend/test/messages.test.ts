import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { refuse } from "../src/failures";
import {
  caughtUp,
  expectRefusal,
  ManualClock,
  startCommunity,
} from "./helpers";

const bodies = ({ messages }) => messages.map((message) => message.body);

test("a message sent again is stored once and confirmed to its sender alone", async () => {
  const { host, ada, ben, general } = await startCommunity();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => ada.say(general, "hello", { id })));
  await caughtUp(ben);
  expect(ada.heard("message.new")).toHaveLength(3);
  expect(ben.heard("message.new")).toHaveLength(1);

  await ada.request({ type: "message.edit", id, body: "hello!" });
  await host.restart();
  await ada.connect();
  expect((await ada.say(general, "hello", { id })).body).toBe("hello!");
  await ada.say(general, "hello");
  expect(
    bodies(await ben.api.listMessages({ conversationId: general })),
  ).toEqual(["hello!", "hello"]);
});

test("an id cannot be taken over by another author or conversation", async () => {
  const { ada, ben, general } = await startCommunity();
  const { id } = await ada.say(general, "mine");
  const other = await ada.api.createServer({ name: "Other" });
  await expectRefusal(ben.say(general, "mine now", { id }), "message_id_taken");
  await expectRefusal(
    ada.say(other.channels[0].id, "moved", { id }),
    "message_id_taken",
  );
  expect(ben.heard("error")[0].ref).toBe(id);
});

test("commands sent without waiting take effect in order, and a refusal spares the rest", async () => {
  const { ada, ben, general } = await startCommunity();
  const id = randomUUID();
  const results = await Promise.allSettled([
    ada.say(general, "one", { id }),
    ada.say(general, " \n "),
    ada.say(general, "two", { replyToId: id }),
    ada.request({ type: "message.edit", id, body: "one, edited" }),
    ada.say(general, "three"),
  ]);
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    "message_empty",
  ]);

  await caughtUp(ben);
  const heard = ben.events.filter((event) => "prevRev" in event);
  expect(
    heard.map(({ prevRev, message }) => [prevRev, message.rev, message.body]),
  ).toEqual([
    [0, 1, "one"],
    [1, 2, "two"],
    [2, 3, "one, edited"],
    [3, 4, "three"],
  ]);
});

test("length counts what a reader sees", async () => {
  const { ada, general } = await startCommunity();
  const body = `${"a".repeat(3999)}👨‍👩‍👧‍👦`;
  expect((await ada.say(general, body)).body).toBe(body);
  await expectRefusal(ada.say(general, `a${body}`), "message_too_long");
});

test("a burst of fifty messages passes, and the next is told how long to wait", async () => {
  const clock = new ManualClock();
  const { ada, general } = await startCommunity({
    clock,
    settings: { RATE_LIMIT_FACTOR: "1" },
  });
  await Promise.all(Array.from({ length: 50 }, () => ada.say(general, "hi")));
  await expectRefusal(ada.say(general, "hi"), "rate_limited", {
    retryAfterMs: 100,
  });
  clock.advance(100);
  await ada.say(general, "hi");
});

test("history pages in every direction, past deleted messages", async () => {
  const { ada, general } = await startCommunity();
  const sent = await Promise.all(
    [..."abcdefghi"].map((body) => ada.say(general, body)),
  );
  await ada.api.deleteMessage({ messageId: sent[3].id });
  const page = async (query) => {
    const answer = await ada.api.listMessages({
      conversationId: general,
      limit: 3,
      ...query,
    });
    return `${answer.hasOlder ? "<" : ""}${bodies(answer).join("")}${answer.hasNewer ? ">" : ""}`;
  };

  expect(await page({})).toBe("<ghi");
  expect(await page({ limit: 8 })).toBe("abcefghi");
  expect(await page({ before: sent[6].id })).toBe("<cef>");
  expect(await page({ before: sent[3].id })).toBe("abc>");
  expect(await page({ after: sent[1].id })).toBe("<cef>");
  expect(await page({ after: sent[6].id })).toBe("<hi");
  expect(await page({ around: sent[4].id })).toBe("<cef>");
  expect(await page({ around: sent[4].id, limit: 1 })).toBe("<e>");
  expect(await page({ around: sent[8].id })).toBe("<ghi");
  expect(await page({ aroundSeq: 0 })).toBe("abc>");
  await expectRefusal(page({ before: randomUUID() }), "not_found");
  await expectRefusal(page({ limit: 101 }), "invalid_request", {
    field: "limit",
  });
});

test("catching up gives each changed message once, as it is now", async () => {
  const { ada, ben, general: conversationId } = await startCommunity();
  const [m1, m2, m3] = await Promise.all(
    ["1", "2", "3", "4"].map((body) => ada.say(conversationId, body)),
  );
  const { rev: sinceRev } = await ben.api.listMessages({ conversationId });

  await ada.api.deleteMessage({ messageId: m1.id });
  await ada.request({ type: "message.edit", id: m2.id, body: "two" });
  await ada.request({ type: "reaction.add", messageId: m3.id, emoji: "👍" });
  const m5 = await ada.say(conversationId, "5");
  await ada.request({ type: "message.edit", id: m5.id, body: "five" });

  expect(await ben.api.listChanges({ conversationId, sinceRev })).toMatchObject(
    {
      reset: false,
      rev: sinceRev + 5,
      messages: [
        { id: m1.id, deleted: true, body: "" },
        { body: "two", editedAt: expect.any(String) },
        { body: "3", reactions: [{ emoji: "👍", count: 1 }] },
        { body: "five" },
      ],
    },
  );
});

test("catching up starts over past a thousand changes, or from a rev that never was", async () => {
  const { ada, general: conversationId } = await startCommunity();
  await Promise.all(
    Array.from({ length: 1001 }, (_, n) => ada.say(conversationId, `${n}`)),
  );
  const since = (sinceRev) => ada.api.listChanges({ conversationId, sinceRev });
  expect(bodies(await since(1))).toEqual(
    Array.from({ length: 1000 }, (_, n) => `${n + 1}`),
  );
  expect(await since(0)).toMatchObject({ reset: true, messages: [] });
  expect(await since(1002)).toMatchObject({ reset: true, rev: 1001 });
});

test("only its author edits a message, and only they or a moderator delete it", async () => {
  const { ada, ben, general } = await startCommunity();
  const hers = await ada.say(general, "hers");
  const his = await ben.say(general, "his");
  await expectRefusal(
    ada.request({ type: "message.edit", id: his.id, body: "x" }),
    "forbidden",
  );
  await expectRefusal(
    ben.request({ type: "message.edit", id: his.id, body: "" }),
    "message_empty",
  );
  await expectRefusal(
    ben.api.deleteMessage({ messageId: hers.id }),
    "forbidden",
  );

  await ada.api.deleteMessage({ messageId: his.id });
  await ada.api.deleteMessage({ messageId: his.id });
  await expectRefusal(
    ben.request({ type: "message.edit", id: his.id, body: "back" }),
    "message_deleted",
  );
  expect(ben.heard("message.update")).toHaveLength(1);
});

test("a deleted message's words survive in no quote, pin or row", async () => {
  const { host, ada, ben, general: conversationId } = await startCommunity();
  const { id: messageId } = await ada.say(conversationId, "blue heron");
  await ben.say(conversationId, "where?", { replyToId: messageId });
  await ada.api.setPinned({ messageId, pinned: true });
  expect((await ben.api.listMessages({ conversationId })).quoted[0].body).toBe(
    "blue heron",
  );

  await ada.api.deleteMessage({ messageId });
  const page = await ben.api.listMessages({ conversationId });
  expect(page.quoted).toMatchObject([{ id: messageId, deleted: true }]);
  expect(bodies(await ben.api.listPins({ conversationId }))).toEqual([]);
  const everything = [
    page,
    await ben.api.getMessage({ messageId }),
    await ben.api.listChanges({ conversationId, sinceRev: 0 }),
    await host.db.selectFrom("messages").selectAll().execute(),
  ];
  expect(JSON.stringify(everything)).not.toContain("heron");
});

test("a reply cannot quote another conversation", async () => {
  const { ada, general } = await startCommunity();
  const other = await ada.api.createServer({ name: "Private" });
  const { id: replyToId } = await ada.say(other.channels[0].id, "secret");
  await expectRefusal(ada.say(general, "look", { replyToId }), "not_found", {
    field: "replyToId",
  });
});

test("pinning needs the permission, and stops at fifty", async () => {
  const { ada, ben, general: conversationId } = await startCommunity();
  const sent = await Promise.all(
    Array.from({ length: 51 }, (_, n) => ada.say(conversationId, `${n}`)),
  );
  const pin = (user, n, pinned = true) =>
    user.api.setPinned({ messageId: sent[n].id, pinned });
  await expectRefusal(pin(ben, 0), "forbidden");

  for (let n = 0; n < 50; n++) await pin(ada, n);
  await pin(ada, 0);
  await expectRefusal(pin(ada, 50), "pin_limit", {
    message: "Pin limit reached",
  });
  await caughtUp(ben);
  expect(ben.heard("message.update")).toHaveLength(50);

  await pin(ada, 0, false);
  await pin(ada, 50);
  const pins = bodies(await ben.api.listPins({ conversationId }));
  expect([pins.length, pins[0], pins.at(-1)]).toEqual([50, "50", "1"]);
});

test("a feature's part is stored, served and removed with its message, and its refusal spares the others", async () => {
  const { host, ada, general: conversationId } = await startCommunity();
  const removed = [];
  host.app.hooks.add("messagePart", {
    name: "shout",
    carriedBy: ({ body }) => body.endsWith("!"),
    attach: async (_tx, { body }) => body === "no!" && refuse("forbidden"),
    load: async (_scope, messages) =>
      new Map(
        messages.map(({ id, body }) => [id, { body: body.toUpperCase() }]),
      ),
    remove: async (_tx, ids) => removed.push(...ids),
  });

  const [, , { value: shout }] = await Promise.allSettled(
    ["a", "no!", "b!"].map((body) => ada.say(conversationId, body)),
  );
  expect(shout).toMatchObject({ body: "B!", seq: 2 });
  expect(ada.heard("message.new")).toHaveLength(2);
  expect(bodies(await ada.api.listMessages({ conversationId }))).toEqual([
    "a",
    "B!",
  ]);
  await ada.api.deleteMessage({ messageId: shout.id });
  expect(removed).toEqual([shout.id]);
});
