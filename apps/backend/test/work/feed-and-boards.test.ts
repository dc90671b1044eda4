import { randomUUID } from "node:crypto";
import { followWork } from "@bandstand/dev-host";
import { PERMISSIONS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { expectRefusal } from "../helpers";
import { startTeam } from "./helpers";

test("the feed filters by kind, state, source and text, latest change first", async () => {
  const { ada, tool, general, clock, put, follow, feed } = await startTeam();
  const ago = (seconds: number) => clock.now() - seconds * 1000;
  put({ title: "Café stop", kind: "pr", state: "merged", updatedAt: ago(3) });
  put({ title: "100% wet", labels: ["weather"], updatedAt: ago(1) });
  tool.put(tool.addProject("crew/site"), {
    title: "Dead link",
    updatedAt: ago(2),
  });
  await follow();
  await followWork(ada, tool, "crew/site", general, "gitlab");

  const titles = async (filter) =>
    (await feed(filter)).map(({ title }) => title);
  expect(await titles({})).toEqual(["100% wet", "Dead link", "Café stop"]);
  expect(await titles({ kind: "issue", project: "crew/map" })).toEqual([
    "100% wet",
  ]);
  expect(await titles({ state: "merged" })).toEqual(["Café stop"]);
  expect(await titles({ provider: "gitlab" })).toEqual(["Dead link"]);
  expect(await titles({ q: " STOP cafe " })).toEqual(["Café stop"]);
  for (const q of ["%", "weather", "#2"])
    expect(await titles({ q })).toEqual(["100% wet"]);
});

/** A pull request in the feed, and a board with one card in the first of its two columns. */
async function startLinking() {
  const team = await startTeam();
  const { ada, ben, put, follow, feed, addChannel } = team;
  put({ kind: "pr" });
  const followed = await follow();
  const [{ id: itemId }] = await feed();
  const channelId = await addChannel("plans", { type: "board" });
  const [doing, done, cardId] = [randomUUID(), randomUUID(), randomUUID()];
  await ada.api.addColumn({ channelId, id: doing, name: "Doing" });
  await ada.api.addColumn({ channelId, id: done, name: "Done" });
  await ada.api.addCard({ channelId, id: cardId, column: doing, title: "Map" });
  return {
    ...team,
    ...followed,
    channelId,
    doing,
    done,
    cardId,
    itemId,
    link: (more = {}) =>
      ben.api.linkCard({
        channelId,
        cardId,
        itemId,
        doneColumn: done,
        ...more,
      }),
    card: async () => (await ben.api.getBoard({ channelId })).cards[0],
  };
}

test("a linked card shows its item's state, moves once on the merge, and stays where it is put", async () => {
  const { ben, channelId, cardId, doing, done, put, pass, link, card } =
    await startLinking();
  await link();
  put({ number: 1, state: "closed" });
  await pass();
  expect(await card()).toMatchObject({
    column: doing,
    work: { reference: "#1", state: "closed" },
  });

  put({ number: 1, state: "merged" });
  await pass();
  await ben.hears("board.update", ({ change }) => change.kind === "cardMoved");
  expect(await card()).toMatchObject({
    column: done,
    work: { state: "merged" },
  });

  await ben.api.moveCard({ channelId, cardId, column: doing });
  put({ number: 1, labels: ["released"] });
  await pass();
  expect(await card()).toMatchObject({ column: doing });
  expect(
    await ben.api.editCard({ channelId, cardId, title: "Maps" }),
  ).toMatchObject({ change: { card: { work: { state: "merged" } } } });
});

test("a link outlives its column, and goes with its integration", async () => {
  const {
    ada,
    ben,
    channelId,
    integrationId,
    doing,
    done,
    put,
    pass,
    link,
    card,
  } = await startLinking();
  await link();
  await ada.api.deleteColumn({ channelId, columnId: done });
  put({ number: 1, state: "merged" });
  await pass();
  expect(await card()).toMatchObject({
    column: doing,
    work: { state: "merged", doneColumn: null },
  });

  await ada.api.removeIntegration({ integrationId });
  await ben.hears(
    "board.update",
    ({ change }) => change.kind === "cardEdited" && !change.card.work,
  );
  expect((await card()).work).toBeUndefined();
});

test("work in a hidden channel cannot be listed, opened or linked", async () => {
  const { ada, ben, general, everyone, itemId, feed, link } =
    await startLinking();
  await ada.api.setOverrides({
    channelId: general,
    overrides: [{ roleId: everyone, allow: 0, deny: PERMISSIONS.view }],
  });
  expect(await feed({}, ben)).toEqual([]);
  expect(await feed({ channelId: general }, ben)).toEqual([]);
  expect((await ben.api.listIntegrations({})).integrations).toEqual([]);
  await expectRefusal(ben.api.getWorkItem({ itemId }), "not_found");
  await expectRefusal(link(), "not_found");
});

test("a card links to no other server's work, and no other board's column", async () => {
  const { ben, follow, feed, link } = await startLinking();
  const own = await ben.api.createServer({ name: "Ben's shed" });
  await follow(own.channels[0].id, ben);
  const [{ id: itemId }] = await feed({ serverId: own.id }, ben);
  await expectRefusal(link({ itemId }), "not_found");
  await expectRefusal(link({ doneColumn: randomUUID() }), "column_gone");
});
