import { ManualClock } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { expectRefusal } from "../../../../backend/test/helpers";
import { everyRow } from "../../../../backend/test/rows";
import { sayMany, startChat } from "../../../test/chat";
import { connected, show, TestDevice } from "../../../test/device";
import { startDm } from "../../../test/dms";

const poll = { options: ["Heron Lake", "Osprey Ridge"], multi: false };
const totalsOf = (message) => message?.poll?.options.map(({ votes }) => votes);

test("totals are the same live, by scrolling, among the pins and on a fresh device", async () => {
  const { host, ada, ben, serverId, general, ref, view } = await startChat();
  const { id: messageId } = await ada.say(general, "Where to?", { poll });
  await ada.api.setPinned({ messageId, pinned: true });
  const voters = await Promise.all(
    Array.from({ length: 12 }, () => host.person("Voter")),
  );
  const vote = (voter, optionId: string) =>
    voter.request({ type: "poll.vote", messageId, optionIds: [optionId] });
  for (const [index, voter] of voters.entries()) {
    await voter.api.joinServer({ serverId });
    await vote(voter, index < 7 ? "0" : "1");
    await sayMany(ada, general, 25);
  }
  const live = () => totalsOf(view.history.get(messageId)?.shown);
  await expect.poll(live).toEqual([7, 5]);
  await vote(voters[0], "1");
  await expect.poll(live).toEqual([6, 6]);

  const fresh = await new TestDevice().signIn(ben);
  const pins = await fresh.api.listPins({ conversationId: general });
  expect(pins.messages.map(totalsOf)).toEqual([[6, 6]]);
  const scrolled = await show(fresh, ref);
  expect(scrolled.history.get(messageId)).toBeUndefined();
  while (scrolled.history.hasOlder) await scrolled.loadOlder();
  expect(totalsOf(scrolled.history.get(messageId).shown)).toEqual([6, 6]);
});

test("a device knows its user's vote, wherever it was cast and whatever happens to the message", async () => {
  const { ada, ben, general, view, device, profile } = await startChat();
  const { id: messageId } = await ada.say(general, "Where to?", { poll });
  const shown = () => view.history.get(messageId)?.shown;
  await ben.request({ type: "poll.vote", messageId, optionIds: ["1"] });
  await ada.request({ type: "poll.vote", messageId, optionIds: ["0"] });
  await ada.api.setPinned({ messageId, pinned: true });
  await expect
    .poll(shown)
    .toMatchObject({ pinned: true, poll: { voters: 2, mine: ["1"] } });

  device.network.set(false);
  await ben.request({ type: "poll.vote", messageId, optionIds: ["0"] });
  device.network.set(true);
  await connected(profile);
  await expect.poll(() => totalsOf(shown())).toEqual([2, 0]);
  expect(shown()).toEqual(await ben.api.getMessage({ messageId }));
});

test("a direct poll is counted on the device, ignores a spoilt ballot, and tells the host nothing", async () => {
  const { host, ada, pair, profile, view } = await startDm();
  await profile.outbox.add({ id: pair }, { body: "Which walk?", poll });
  await view.shows("Which walk?");
  const [held] = view.history.messages;
  const adaVotes = async (...optionIds: string[]) =>
    ada.writer.vote(
      await ada.user.api.getMessage({ messageId: held.id }),
      optionIds,
    );

  await profile.conversations.vote(held.shown, ["0"]);
  await adaVotes("1");
  await profile.conversations.vote(held.shown, ["1"]);
  await expect.poll(() => totalsOf(held.shown)).toEqual([0, 2]);
  await adaVotes("0", "1");
  await expect.poll(() => totalsOf(held.shown)).toEqual([0, 1]);
  expect(held.shown.poll).toMatchObject({ voters: 1, mine: ["1"] });
  expect(JSON.stringify(await everyRow(host))).not.toMatch(
    /Heron Lake|Which walk/,
  );
});

test("a direct poll takes no vote after its close time", async () => {
  const clock = new ManualClock();
  const { pair, profile, view } = await startDm({ clock });
  const closesAt = new Date(clock.now() + 1000).toISOString();
  await profile.outbox.add(
    { id: pair },
    { body: "Quick!", poll: { ...poll, closesAt } },
  );
  await view.shows("Quick!");
  clock.advance(1000);
  await expectRefusal(
    profile.conversations.vote(view.history.messages[0].shown, ["0"]),
    "poll_closed",
  );
});
