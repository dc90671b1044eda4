import { ManualClock } from "@bandstand/dev-host";
import { observable, reaction, runInAction } from "mobx";
import { expect, it } from "vitest";
import { Pace } from "./Pace";

function watchedRoom() {
  const clock = new ManualClock();
  const history = observable(
    { messages: [{ seq: 0 }], hasOlder: false, hasNewer: false },
    {},
    { deep: false },
  );
  const pace = new Pace(history, clock);
  pace.follow();
  const drawings = [];
  reaction(
    () => pace.shown,
    ({ messages }) => drawings.push(messages.map(({ seq }) => seq)),
  );
  const change = (changes) =>
    runInAction(() => Object.assign(history, changes));
  const add = (seq, isMine = false) =>
    change({ messages: [...history.messages, { seq, isMine }] });
  return { clock, history, pace, drawings, change, add };
}

it("messages at a readable pace are each drawn at once", () => {
  const { clock, pace, drawings, add } = watchedRoom();
  for (let seq = 1; seq <= 20; seq++) {
    add(seq);
    expect(drawings).toHaveLength(seq);
    clock.advance(110);
  }
  expect(pace.isFlooded).toBe(false);
});

it("fifty a second are drawn twice a second, however it is trimmed, down to the last", () => {
  const { clock, history, pace, drawings, change, add } = watchedRoom();
  for (let seq = 1; seq <= 500; seq++) {
    add(seq);
    change({ messages: history.messages.slice(-30), hasOlder: true });
    clock.advance(20);
  }
  expect(pace.isFlooded).toBe(true);
  clock.advance(1000);
  expect(pace.isFlooded).toBe(false);
  expect(drawings.length).toBeLessThanOrEqual(23);
  expect(drawings.at(-1).at(-1)).toBe(500);
});

it("the reader's own message, a deletion and a page never wait", () => {
  const { history, drawings, change, add } = watchedRoom();
  add(1);
  add(2);
  add(3, true);
  expect(drawings).toEqual([
    [0, 1],
    [0, 1, 2, 3],
  ]);

  add(4);
  change({ messages: history.messages.filter(({ seq }) => seq !== 2) });
  expect(drawings.at(-1)).toEqual([0, 1, 3, 4]);

  add(5);
  change({ messages: [{ seq: -1 }, ...history.messages] });
  expect(drawings.at(-1)).toEqual([-1, 0, 1, 3, 4, 5]);
});

it("only what has just arrived counts as news, and nothing in a flood", () => {
  const { clock, history, pace, add } = watchedRoom();
  const news = () =>
    history.messages.filter((each) => pace.hasJustShown(each)).length;
  expect(news()).toBe(0);
  add(1);
  expect(news()).toBe(1);
  clock.advance(110);
  expect(news()).toBe(0);

  for (let seq = 2; seq <= 20; seq++) add(seq);
  clock.advance(110);
  expect(pace.shown.messages).toHaveLength(21);
  expect(news()).toBe(0);
});
