import { expect, test } from "vitest";
import { listDmReports } from "../../src/dms/reports";
import { expectRefusal } from "../helpers";
import { startFriends } from "./helpers";

const fetchAgain = ({ user }, { id }) => user.api.getMessage({ messageId: id });

test("two people have one conversation, whoever starts it, and the same safety code", async () => {
  const { ada, ben, pair } = await startFriends();
  expect(await ben.groups.pairWith(ada.id)).toBe(pair);
  const code = ada.directory.safetyCodeWith(ben.id);
  expect(code.groups.join("")).toMatch(/^\d{60}$/);
  expect(ben.directory.safetyCodeWith(ada.id)).toEqual(code);
});

test("replies, edits, reactions and votes reach the other side, and none is stored readable", async () => {
  const { host, ada, ben, pair } = await startFriends();
  const question = await ada.say(pair, "blue heron?");
  const answer = await ben.say(pair, "grey heron", { replyToId: question.id });
  await ben.writer.edit(answer, "great egret");
  // Each starts from the message as it was before the others.
  await ada.writer.react(answer, "👍", true);
  await ada.writer.react(answer, "🦩", true);
  await ben.writer.react(answer, "👍\uFE0F", true);
  await ada.writer.react(answer, "🦩", false);
  await ada.writer.vote(answer, ["saturday"]);

  const now = await fetchAgain(ada, answer);
  expect((await ada.open(now)).content).toMatchObject({
    body: "great egret",
    replyToId: question.id,
  });
  expect(ada.reader.reactionsTo(now)).toEqual([
    { emoji: "👍", count: 2, userIds: [ada.id, ben.id] },
  ]);
  expect([...ada.reader.responsesTo(now, "vote")]).toEqual([
    [ada.id, ["saturday"]],
  ]);

  const rows = await host.db
    .selectFrom("messages")
    .selectAll()
    .orderBy("seq")
    .execute();
  expect(JSON.stringify(rows)).not.toMatch(/heron|egret|👍|saturday/);
  expect(JSON.stringify(rows[1])).not.toContain(question.id);
});

test("short messages and single reactions cannot be told apart by size", async () => {
  const { ada, pair } = await startFriends();
  const sent = [
    await ada.say(pair, "no"),
    await ada.say(pair, "yes, of course"),
  ];
  const [no, yes] = sent.map(({ sealed }) => sealed.envelope.ciphertext.length);
  expect(no).toBe(yes);
});

test("the longest message fits in an envelope, and a longer one never leaves the device", async () => {
  const { ada, ben, pair } = await startFriends();
  const longest = "👨‍👩‍👧‍👦".repeat(4000);
  await ada.say(pair, longest);
  await expectRefusal(ada.say(pair, `${longest}a`), "message_too_long");
  expect(await ben.read(pair)).toEqual([longest]);
});

test("sending the same id twice stores one message", async () => {
  const { ada, ben, pair } = await startFriends();
  const { id } = await ada.say(pair, "once");
  await ada.writer.send(pair, id, { body: "once", attachments: [] });
  expect(await ben.read(pair)).toEqual(["once"]);
});

test("deleting a message leaves no envelope", async () => {
  const { host, ada, ben, pair } = await startFriends();
  const message = await ada.say(pair, "oops");
  await ben.writer.react(message, "👀", true);
  await ada.user.api.deleteMessage({ messageId: message.id });
  expect(
    await host.db.selectFrom("messages").select("extra").execute(),
  ).toEqual([{ extra: null }]);
});

test("a direct conversation takes no plain text, and nothing from outsiders", async () => {
  const { ada, ben, pair, person } = await startFriends();
  const message = await ada.say(pair, "mine");
  const eve = await person("Eve");
  await expectRefusal(ada.user.say(pair, "in the clear"), "forbidden");
  await expectRefusal(ben.writer.edit(message, "now mine"), "forbidden");
  await expectRefusal(eve.read(pair), "not_found");
  await expectRefusal(
    eve.user.api.getDm({ conversationId: pair }),
    "not_found",
  );
  await expectRefusal(eve.groups.pairWith(ada.id), "not_friends");

  const { envelope } = message.sealed;
  const id = crypto.randomUUID();
  await expectRefusal(
    ada.user.request({ type: "dm.send", id, envelope }),
    "invalid_request",
  );
  await expectRefusal(
    ada.user.request({
      type: "dm.send",
      id,
      envelope: { ...envelope, messageId: id },
    }),
    "keys_invalid",
  );
});

test("people who share a server can write without being friends", async () => {
  const { ada, person } = await startFriends();
  const cleo = await person("Cleo");
  const server = await ada.user.api.createServer({
    name: "Choir",
    isPublic: true,
  });
  await cleo.user.api.joinServer({ serverId: server.id });
  const pair = await cleo.groups.pairWith(ada.id);
  await cleo.say(pair, "hello from choir");
  expect(await ada.read(pair)).toEqual(["hello from choir"]);
});

test("a report reveals the chosen message, even once deleted, and no other", async () => {
  const { host, ada, ben, pair } = await startFriends();
  await ben.say(pair, "a private one");
  const rude = await ben.say(pair, "a rude one");
  await ada.read(pair);
  await ben.user.api.deleteMessage({ messageId: rude.id });
  await ada.writer.report([rude], "Unkind");
  expect(await listDmReports(host)).toMatchObject([
    {
      reporter: ada.user.login.username,
      reason: "Unkind",
      messages: [{ author: ben.user.login.username, body: "a rude one" }],
    },
  ]);
});

test("a report cannot put words in someone's mouth", async () => {
  const { host, ada, ben, pair } = await startFriends();
  const { envelope } = (await ada.say(pair, "made up")).sealed;
  const key = ada.crypto.encode(ada.own.keyring.messageKey(envelope));
  const report = (message) =>
    ada.user.api.reportDm({ reason: "", messages: [message] });
  await expectRefusal(
    report({ key, envelope: { ...envelope, senderId: ben.id } }),
    "unverifiable",
  );
  await expectRefusal(
    report({ key, envelope: (await ben.say(pair, "kind")).sealed.envelope }),
    "unverifiable",
  );
  expect(await listDmReports(host)).toEqual([]);
});
