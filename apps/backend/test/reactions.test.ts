import { expect, test } from "vitest";
import { removeReactionsOf } from "../src/reactions/reactions";
import { expectRefusal, startCommunity } from "./helpers";

async function startReacting() {
  const community = await startCommunity();
  const { id: messageId } = await community.ada.say(
    community.general,
    "summit!",
  );
  const add = (user, emoji) =>
    user.request({ type: "reaction.add", messageId, emoji });
  const remove = (user, emoji) =>
    user.request({ type: "reaction.remove", messageId, emoji });
  const seenBy = async (user) =>
    (await user.api.getMessage({ messageId })).reactions;
  return { ...community, messageId, add, remove, seenBy };
}

test("two spellings of one emoji are one reaction, and a skin tone is another", async () => {
  const { ada, ben, add, remove, seenBy } = await startReacting();
  await add(ada, "\u{1F44D}");
  await add(ada, "👍🏽");
  await add(ben, "\u{1F44D}\uFE0F");
  await add(ben, "\u{1F44D}");
  expect(await seenBy(ada)).toEqual([
    { emoji: "👍", count: 2, userIds: [ada.id, ben.id] },
    { emoji: "👍🏽", count: 1, userIds: [ada.id] },
  ]);

  await remove(ben, "👍🏽");
  await remove(ada, "\u{1F44D}\uFE0F");
  await remove(ada, "👍🏽");
  expect(
    await ben.hears("reaction.update", ({ rev }) => rev === 6),
  ).toMatchObject({
    userId: ada.id,
    added: false,
    prevRev: 5,
    reactions: [{ emoji: "👍", count: 1, userIds: [ben.id] }],
  });
});

test("a message takes twenty different reactions", async () => {
  const { ada, ben, add } = await startReacting();
  for (let n = 0; n < 20; n++)
    await add(ada, String.fromCodePoint(0x1f600 + n));
  await expectRefusal(add(ben, "👍"), "reaction_limit");
  await expectRefusal(add(ben, "ok"), "emoji_invalid");
  await add(ben, "😀");
});

test("a popular reaction names its first twenty people, and the reader", async () => {
  const { host, ada, ben, serverId, messageId, add, seenBy } =
    await startReacting();
  const fans = await Promise.all(
    Array.from({ length: 20 }, () => host.person("Fan")),
  );
  for (const fan of [...fans, ben]) {
    await fan.api.joinServer({ serverId });
    await add(fan, "🎉");
  }
  const ids = fans.map(({ id }) => id);
  expect(await seenBy(ada)).toMatchObject([{ count: 21, userIds: ids }]);
  expect(await seenBy(ben)).toMatchObject([
    { count: 21, userIds: [...ids, ben.id] },
  ]);
  const { users } = await ada.api.listReactors({ messageId, emoji: "🎉" });
  expect(users.map(({ id }) => id)).toEqual([...ids, ben.id]);

  await host.app.write((tx) => removeReactionsOf(tx, ids[0], 100));
  expect(await seenBy(ada)).toMatchObject([
    { count: 20, userIds: [...ids.slice(1), ben.id] },
  ]);
});
