import { expect, test } from "vitest";
import { caughtUp, expectRefusal, HOUR_MS } from "../helpers";
import { startPlanning } from "./helpers";

const OPTIONS = ["Friday", "Saturday", "Sunday"];

async function startPoll(asked = {}) {
  const scene = await startPlanning();
  const { ada, general, clock } = scene;
  const { id: messageId } = await ada.say(general, "When?", {
    poll: { options: OPTIONS, ...asked },
  });
  const read = async (user = ada) =>
    (await user.api.getMessage({ messageId })).poll;
  return {
    ...scene,
    messageId,
    read,
    vote: (user, ...optionIds: string[]) =>
      user.request({ type: "poll.vote", messageId, optionIds }),
    settlesAt: (...totals: number[]) =>
      expect
        .poll(async () => {
          clock.advance(500);
          return (await read()).options.map(({ votes }) => votes);
        })
        .toEqual(totals),
  };
}

test("a vote is announced at once, can be moved and taken back, and is told to its voter alone", async () => {
  const { ada, ben, vote, read, settlesAt } = await startPoll();
  await vote(ben, "0");
  expect((await ada.hears("poll.update")).poll).toMatchObject({
    voters: 1,
    options: [{ votes: 1 }, { votes: 0 }, { votes: 0 }],
  });
  await vote(ben, "1");
  await settlesAt(0, 1, 0);
  await ben.hears("poll.update", ({ poll }) => poll.mine?.[0] === "1");
  expect([(await read(ben)).mine, (await read(ada)).mine]).toEqual([["1"], []]);
  expect(JSON.stringify(ada.heard("poll.update"))).not.toMatch(
    new RegExp(`mine|${ben.id}`),
  );

  await vote(ben);
  await settlesAt(0, 0, 0);
  expect((await read()).voters).toBe(0);
  await expectRefusal(vote(ben, "0", "1"), "poll_single_choice");
  await expectRefusal(vote(ben, "3"), "poll_option_unknown");
});

test("in a poll of several choices, each option counts a person once", async () => {
  const { ada, ben, vote, read, settlesAt } = await startPoll({ multi: true });
  await vote(ben, "2", "0", "2");
  await vote(ada, "0");
  await settlesAt(2, 0, 1);
  expect((await read()).voters).toBe(2);
});

test("a burst of votes is merged into one update, which a restart does not lose", async () => {
  const { host, ada, ben, vote, settlesAt } = await startPoll();
  await Promise.all(
    Array.from({ length: 99 }, (_, turn) => vote(ben, String(turn % 3))),
  );
  await caughtUp(ada);
  expect(ada.heard("poll.update")).toHaveLength(1);
  await host.restart();
  await ada.connect();
  await settlesAt(0, 0, 1);
  await caughtUp(ada);
  expect(ada.heard("poll.update")).toHaveLength(1);
});

test("bad polls are refused, and leave no message", async () => {
  const { ada, general } = await startPlanning();
  for (const [poll, code] of [
    [{ options: ["Friday"] }, "poll_option_count"],
    [{ options: "a b c d e f g h i j k".split(" ") }, "poll_option_count"],
    [{ options: ["Friday", " "] }, "poll_option_length"],
    [{ options: ["Friday", "friday "] }, "poll_option_repeated"],
    [
      { options: OPTIONS, closesAt: "2027-03-27T17:59:00Z" },
      "poll_closes_in_past",
    ],
  ]) {
    await expectRefusal(ada.say(general, "When?", { poll }), code);
  }
  expect(
    (await ada.api.listMessages({ conversationId: general })).messages,
  ).toEqual([]);
});

test("a poll closes on the instant, and says so with its last vote counted", async () => {
  const { ada, ben, clock, vote, settlesAt } = await startPoll({
    closesAt: "2027-03-27T18:00:05Z",
  });
  clock.advance(4999);
  await vote(ada, "0");
  await vote(ben, "1");
  clock.advance(1);
  await expectRefusal(vote(ben, "0"), "poll_closed");
  await settlesAt(1, 1, 0);
  expect(
    (await ada.hears("poll.update", ({ poll }) => poll.closed)).poll.voters,
  ).toBe(2);
});

test("a poll whose time came while the host was down is closed when it returns", async () => {
  const { host, ben, clock, vote, read, general, messageId } = await startPoll({
    closesAt: "2027-03-27T18:30:00Z",
  });
  await vote(ben, "1");
  const { rev: sinceRev } = await ben.api.getMessage({ messageId });
  await host.restart(() => clock.advance(HOUR_MS));
  expect(await read(ben)).toMatchObject({
    closed: true,
    voters: 1,
    mine: ["1"],
  });
  await ben.connect();
  await expectRefusal(vote(ben), "poll_closed");
  await expect
    .poll(() => ben.api.listChanges({ conversationId: general, sinceRev }))
    .toMatchObject({ messages: [{ poll: { closed: true } }] });
});

test("deleting a poll's message erases the poll and its votes", async () => {
  const { host, ada, ben, vote, messageId } = await startPoll();
  await vote(ben, "0");
  await ada.api.deleteMessage({ messageId });
  await expectRefusal(vote(ben, "1"), "message_deleted");
  for (const table of ["polls", "pollVotes"]) {
    expect(await host.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
