import { BOARD_LIMITS } from "@bandstand/protocol";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { changeBoard, loadBoard } from "../src/boards/board";
import { moveCard } from "../src/boards/cards";
import { startBoard } from "./board";
import { caughtUp, expectRefusal } from "./helpers";

test("cards move within and between columns, and each change is heard once, in order", async () => {
  const { ada, ben, channelId, ids, stored } = await startBoard({
    Todo: ["a", "b", "c"],
    Done: [],
  });
  const move = (card, column, more = {}) =>
    ben.api.moveCard({
      channelId,
      cardId: ids[card],
      column: ids[column],
      ...more,
    });

  await move("c", "Todo", { position: 0 });
  await move("a", "Done", { position: 99 });
  expect(await stored()).toBe("Todo: c b | Done: a");
  // The neighbour counts while it is in that column, and the position once it has left.
  await move("b", "Done", { position: 0, afterId: ids.a });
  const last = await move("b", "Todo", { position: 0, afterId: ids.a });
  expect(await stored()).toBe("Todo: b c | Done: a");

  await caughtUp(ada);
  const heard = ada.heard("board.update");
  expect(heard.map(({ rev }) => rev)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  expect(heard.at(-2).change).toMatchObject({ position: 1 });
  expect(heard.at(-1)).toEqual({ type: "board.update", ...last });
});

test("order holds when card after card is dropped into the same gap", async () => {
  const { ben, channelId, ids, stored } = await startBoard({
    Todo: ["top", "a", "b", "end"],
  });
  for (let drop = 0; drop < 45; drop++) {
    const [moved, other] = drop % 2 ? ["a", "b"] : ["b", "a"];
    await ben.api.moveCard({
      channelId,
      cardId: ids[moved],
      column: ids.Todo,
      position: 1,
    });
    expect(await stored()).toBe(`Todo: top ${moved} ${other} end`);
  }
});

test("columns are renamed and reordered, and a deleted one hands its cards on", async () => {
  const { ben, channelId, ids, stored, expectNoEffect } = await startBoard({
    Todo: ["a"],
    Doing: ["b", "c"],
    Done: ["d"],
  });
  await ben.api.renameColumn({ channelId, columnId: ids.Todo, name: "Next" });
  await ben.api.moveColumn({ channelId, columnId: ids.Done, position: 0 });
  await ben.api.deleteColumn({ channelId, columnId: ids.Doing });
  expect(await stored()).toBe("Done: d | Next: a b c");

  await ben.api.deleteColumn({ channelId, columnId: ids.Done });
  expect(await stored()).toBe("Next: a b c d");
  await expectNoEffect(
    () => ben.api.deleteColumn({ channelId, columnId: ids.Todo }),
    "column_last",
  );
});

test("two people editing different parts of a card both keep their change", async () => {
  const { ada, ben, channelId, ids } = await startBoard({ Todo: ["a"] });
  const card = { channelId, cardId: ids.a };
  await Promise.all([
    ada.api.editCard({ ...card, description: "Four beds" }),
    ben.api.editCard({ ...card, assigneeId: ben.id }),
  ]);
  expect(await ada.api.getBoard({ channelId })).toMatchObject({
    cards: [
      { title: "a", description: "Four beds", assigneeId: ben.id, position: 0 },
    ],
    users: [{ id: ben.id }],
  });
  const { change } = await ben.api.editCard({ ...card, assigneeId: null });
  expect(change).toMatchObject({
    card: { description: "Four beds", assigneeId: null },
  });
});

test("adding again after a lost answer makes no second card or column", async () => {
  const { ada, channelId, ids, stored } = await startBoard({ Todo: ["a"] });
  await ada.api.addColumn({ channelId, id: ids.Todo, name: "Todo" });
  await ada.api.addCard({ channelId, id: ids.a, column: ids.Todo, title: "A" });
  expect(await stored()).toBe("Todo: A");
});

test("bad input and another board's ids are refused by name, and change nothing", async () => {
  const {
    host,
    ada,
    ben,
    serverId,
    general,
    channelId,
    ids,
    addChannel,
    expectNoEffect,
  } = await startBoard({ Todo: ["a"] });
  const outsider = await host.person("Oscar");
  await ada.api.setBlockedWords({ serverId, words: ["spam"] });
  const hidden = {
    channelId: await addChannel("staff", { type: "board", isPrivate: true }),
  };
  const [column, cardId] = [randomUUID(), randomUUID()];
  await ada.api.addColumn({ ...hidden, id: column, name: "Secret" });
  await ada.api.addCard({ ...hidden, id: cardId, column, title: "Secret" });

  const add = (more) => () =>
    ben.api.addCard({
      channelId,
      id: randomUUID(),
      column: ids.Todo,
      title: "b",
      ...more,
    });
  for (const [call, code] of [
    [add({ title: " " }), "title_length"],
    [add({ description: "x".repeat(2001) }), "card_description_length"],
    [add({ description: "Spam" }), "blocked_word"],
    [add({ assigneeId: outsider.id }), "assignee_unknown"],
    [add({ channelId: general }), "not_found"],
    [add({ column }), "column_gone"],
    [add({ id: cardId }), "board_id_taken"],
    [
      () => ben.api.addColumn({ channelId, id: column, name: "Mine" }),
      "board_id_taken",
    ],
    [
      () => ben.api.deleteColumn({ channelId, columnId: column }),
      "column_gone",
    ],
    [
      () => ben.api.moveCard({ channelId, cardId, column: ids.Todo }),
      "card_gone",
    ],
    [
      () => ben.api.moveCard({ channelId, cardId: ids.a, column }),
      "column_gone",
    ],
    [() => ben.api.editCard({ channelId, cardId, title: "Mine" }), "card_gone"],
    [() => ben.api.deleteCard({ channelId, cardId }), "card_gone"],
    [
      () => ada.api.editCard({ ...hidden, cardId, assigneeId: ben.id }),
      "assignee_unknown",
    ],
  ] as const) {
    await expectNoEffect(call, code);
  }
  await caughtUp(ben);
  expect(JSON.stringify(ben.events)).not.toContain("Secret");
});

test("a full board refuses another card, and a move on it is still a small event", async () => {
  const { host, ada, ben, channelId, ids } = await startBoard({ Todo: ["a"] });
  const rows = Array.from({ length: BOARD_LIMITS.cards - 1 }, (_, sortKey) => ({
    id: randomUUID(),
    channelId,
    columnId: ids.Todo,
    sortKey,
    title: `Card ${sortKey}`,
    description: "",
  }));
  await host.app.write((tx) =>
    tx.db.insertInto("boardCards").values(rows).execute(),
  );
  await expectRefusal(
    ben.api.addCard({
      channelId,
      id: randomUUID(),
      column: ids.Todo,
      title: "b",
    }),
    "card_limit",
  );

  const { rev } = await ben.api.moveCard({
    channelId,
    cardId: ids.a,
    column: ids.Todo,
    position: 1,
  });
  const event = await ada.hears("board.update", (update) => update.rev === rev);
  expect(JSON.stringify(event).length).toBeLessThan(300);
  expect((await ada.api.getBoard({ channelId })).cards[1].title).toBe("a");
});

test("the backend can move a card by itself", async () => {
  const { host, ben, serverId, channelId, ids, stored } = await startBoard({
    Todo: ["a"],
    Done: ["b"],
  });
  await host.app.write(async (tx) => {
    const board = await loadBoard(tx, serverId, channelId);
    await changeBoard(tx, board, moveCard, { cardId: ids.a, column: ids.Done });
  });
  await ben.hears("board.update", ({ change }) => change.kind === "cardMoved");
  expect(await stored()).toBe("Todo: | Done: b a");
});
