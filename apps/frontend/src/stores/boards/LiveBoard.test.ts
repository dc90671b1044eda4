import { nodeTransport } from "@bandstand/dev-host";
import { isRefusal, PERMISSIONS } from "@bandstand/protocol";
import * as fc from "fast-check";
import { when } from "mobx";
import { setTimeout as delay } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { sketch, startBoard } from "../../../../backend/test/board";
import { TestDevice } from "../../../test/device";
import { Wire } from "../../../test/wire";
import { LiveBoard } from "./LiveBoard";
import { PostDraft } from "./PostDraft";

const SOON = { timeout: 10_000, interval: 5 };

async function open(profile, { channelId, serverId }) {
  const board = new LiveBoard(profile, { id: channelId, serverId });
  onTestFinished(board.open());
  await when(() => board.isLoaded);
  return board;
}

/** Someone with the board open, whose requests and answers can be held up. */
async function sitDown(user, scene) {
  const wire = new Wire();
  const network = { loads: 0, lagMs: [0, 0] };
  const device = new TestDevice({
    openSocket: wire.openSocket,
    async fetch(url, init) {
      const [there, back] = network.lagMs;
      if (String(url).endsWith("/board")) network.loads++;
      await delay(there);
      return delay(back, await nodeTransport.fetch(url, init));
    },
  });
  const profile = await device.signIn(user);
  const board = await open(profile, scene);
  return {
    board,
    wire,
    network,
    device,
    profile,
    shown: () => sketch(board.lanes),
  };
}

test("a move shows at once, redraws no other column and fetches no board", async () => {
  const scene = await startBoard({ Todo: ["a", "b"], Doing: [], Done: ["c"] });
  const [ada, ben] = [
    await sitDown(scene.ada, scene),
    await sitDown(scene.ben, scene),
  ];
  const untouched = ada.board.lanes[2];

  const moving = ben.board.moveCard(scene.ids.a, scene.ids.Doing, 0);
  expect(ben.shown()).toBe("Todo: b | Doing: a | Done: c");
  await moving;
  await expect.poll(ada.shown, SOON).toBe(ben.shown());
  expect(ada.board.lanes[2]).toBe(untouched);
  expect([ada.network.loads, ben.network.loads]).toEqual([1, 1]);
});

test("a refused move is taken back", async () => {
  const scene = await startBoard({ Todo: ["a"], Done: [] });
  const { ada, ids, channelId, everyone } = scene;
  const ben = await sitDown(scene.ben, scene);
  await ada.api.setOverrides({
    channelId,
    overrides: [{ roleId: everyone, allow: 0, deny: PERMISSIONS.send }],
  });

  const moving = ben.board.moveCard(ids.a, ids.Done);
  expect(ben.shown()).toBe("Todo: | Done: a");
  await expect(moving).rejects.toMatchObject({ code: "forbidden" });
  expect(ben.shown()).toBe("Todo: a | Done:");
});

test("a missed change is noticed at the next one", async () => {
  const scene = await startBoard({ Todo: ["a", "b", "c"] });
  const { ada, ids, channelId } = scene;
  const ben = await sitDown(scene.ben, scene);
  ben.wire.inbound = (frame, pass) => frame.includes(ids.a) || pass(frame);
  await ada.api.deleteCard({ channelId, cardId: ids.a });
  await ada.api.deleteCard({ channelId, cardId: ids.b });
  await expect.poll(ben.shown, SOON).toBe("Todo: c");
});

test("a board is readable offline after a restart, and catches up on reconnecting", async () => {
  const scene = await startBoard({ Todo: ["a"], Done: ["b"] });
  const { ada, ids, channelId, serverId } = scene;
  await ada.api.editCard({ channelId, cardId: ids.a, assigneeId: ada.id });
  const { device, profile } = await sitDown(scene.ben, scene);
  await expect
    .poll(() => device.storage.keys(`${profile.id}/boards/`), SOON)
    .toHaveLength(1);
  device.quit();
  device.network.set(false);
  await ada.api.moveCard({ channelId, cardId: ids.a, column: ids.Done });

  await device.launch();
  const board = await open(device.profile, scene);
  expect(sketch(board.lanes)).toBe("Todo: a | Done: b");
  expect(device.profile.people.peek(ada.id, serverId).name).toBe("Ada");
  device.network.set(true);
  await expect.poll(() => sketch(board.lanes), SOON).toBe("Todo: | Done: b a");
});

const pick = (items, n) => items[n % items.length];
const cardsOf = (board) => board.lanes.flatMap(({ cards }) => cards);
const ACTS = {
  moveCard: (board, [card, lane, at]) =>
    board.moveCard(
      pick(cardsOf(board), card).id,
      pick(board.lanes, lane).id,
      at % 5,
    ),
  moveColumn: (board, [lane, at]) =>
    board.moveColumn(pick(board.lanes, lane).id, at % 4),
  replaceCard: (board, [card, lane]) => {
    const id = board.makeId();
    const old = pick(cardsOf(board), card);
    return board
      .addCard(id, pick(board.lanes, lane).id, {
        title: id,
        description: "",
        assigneeId: null,
      })
      .then(() => board.deleteCard(old.id));
  },
  replaceColumn: (board, [lane]) => {
    const id = board.makeId();
    const old = pick(board.lanes, lane);
    return board.addColumn(id, id).then(() => board.deleteColumn(old.id));
  },
  reload: (board) => board.load(),
};

test("two people changing a board at once end with the same board as the host", async () => {
  const scene = await startBoard({
    Todo: [..."abcde"],
    Doing: [..."fg"],
    Done: [],
  });
  const people = [
    await sitDown(scene.ada, scene),
    await sitDown(scene.ben, scene),
  ];
  const step = fc.record({
    who: fc.nat(1),
    act: fc.oneof(
      fc.constant("moveCard"),
      fc.constantFrom(...Object.keys(ACTS)),
    ),
    choices: fc.tuple(fc.nat(99), fc.nat(99), fc.nat(99)),
    lagMs: fc.tuple(fc.nat(12), fc.nat(12)),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 2, maxLength: 12 }),
      async (steps) => {
        await Promise.all(
          steps.map(({ who, act, choices, lagMs }) => {
            people[who].network.lagMs = lagMs;
            return ACTS[act](people[who].board, choices).catch((error) => {
              if (!isRefusal(error, "card_gone", "column_gone")) throw error;
            });
          }),
        );
        const stored = await scene.stored();
        for (const { shown } of people)
          await expect.poll(shown, SOON).toBe(stored);
      },
    ),
    { seed: 20270107, numRuns: 50, endOnFailure: true },
  );
}, 60_000);

test("a half-written post survives a restart under the same id, until it is cleared", async () => {
  const { ben, channelId } = await startBoard({});
  const device = new TestDevice();
  const typed = { title: "Boots", body: "Mine le", tags: "gear," };
  const draft = new PostDraft(await device.signIn(ben), channelId);
  draft.change(typed);

  device.quit();
  await device.launch();
  const restored = new PostDraft(device.profile, channelId);
  await restored.restore();
  expect([restored.id, restored.typed]).toEqual([draft.id, typed]);

  restored.clear();
  await restored.restore();
  expect(restored.isBlank).toBe(true);
  expect(restored.id).not.toBe(draft.id);
});
