import { expect, onTestFinished, test, vi } from "vitest";
import { Hub } from "./Hub";

const tick = () => new Promise((resolve) => process.nextTick(resolve));

function listener(hub, ...topics) {
  const frames = [];
  const subscriber = {
    topics: new Set(),
    frames,
    deliver: (frame) => frames.push(frame),
  };
  hub.subscribe(subscriber, topics);
  return subscriber;
}

test("a turn's events reach a socket in one frame, in order and once, in bytes that are shared", async () => {
  const hub = new Hub(Buffer.from);
  const [both, one, other] = [
    listener(hub, "a", "b"),
    listener(hub, "a"),
    listener(hub, "a"),
  ];
  hub.send(["a"], "1");
  hub.send(["b"], "2");
  hub.send(["a", "b"], "3");
  await tick();
  expect([both, one].map(({ frames }) => frames.join())).toEqual([
    "[1,2,3]",
    "[1,3]",
  ]);
  expect(other.frames[0]).toBe(one.frames[0]);
});

test("a crowd is served in slices, which take in later events and hold up nobody else", async () => {
  const hub = new Hub(Buffer.from);
  const crowd = Array.from({ length: 300 }, () => listener(hub, "hall"));
  const leaver = listener(hub, "hall", "leaver");
  const aside = listener(hub, "aside");
  hub.send(["hall"], "1");
  await tick();
  hub.receive([{ kind: "move", to: ["leaver"], leave: ["hall"], join: [] }]);
  hub.send(["hall"], "2");
  hub.send(["aside"], "3");
  await tick();
  expect([aside.frames.join(), crowd[299].frames.join()]).toEqual(["[3]", ""]);

  await expect
    .poll(() =>
      [crowd[0], crowd[299], leaver].map(({ frames }) => frames.join()),
    )
    .toEqual(["[1],[2]", "[1,2]", "[1]"]);
});

function stopTheClock() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  return vi.advanceTimersByTimeAsync;
}

test("a crowd gets about 25 writes a second each, however fast it talks", async () => {
  const pass = stopTheClock();
  const hub = new Hub(Buffer.from);
  const crowd = Array.from({ length: 300 }, () => listener(hub, "hall"));
  const said = Array.from({ length: 500 }, (_, index) => index);
  for (const number of said) {
    hub.send(["hall"], String(number));
    await pass(2);
  }
  await pass(50);
  for (const { frames } of [crowd[0], crowd[150], crowd[299]]) {
    expect(frames.flatMap((frame) => JSON.parse(frame))).toEqual(said);
    // The first five are on credit.
    expect(frames.slice(0, 5).join()).toBe("[0],[1],[2],[3],[4]");
    expect(frames.slice(5).length).toBeLessThanOrEqual(27);
  }
});

test("in a crowd, what can wait shares the next write, or goes within a second", async () => {
  const pass = stopTheClock();
  const hub = new Hub(Buffer.from);
  const [inCrowd] = Array.from({ length: 300 }, () => listener(hub, "hall"));
  const aside = listener(hub, "aside");
  const heard = () => [inCrowd, aside].map(({ frames }) => frames.join());
  hub.send(["hall", "aside"], "1", true);
  await pass(100);
  expect(heard()).toEqual(["", "[1]"]);

  hub.send(["hall"], "2");
  await pass(100);
  expect(heard()).toEqual(["[1,2]", "[1]"]);
  hub.send(["hall"], "3", true);
  await pass(100);
  hub.send(["hall"], "4", true);
  await pass(900);
  expect(heard()).toEqual(["[1,2],[3,4]", "[1]"]);
});

test("someone removed while their socket is connecting does not keep the topic", async () => {
  const hub = new Hub(Buffer.from);
  const newcomer = listener(hub);
  await hub.admit(newcomer, async () => {
    hub.receive([{ kind: "move", to: ["ada"], leave: ["hall"], join: [] }]);
    return ["ada", "hall", "hall/staff"];
  });
  expect([...newcomer.topics]).toEqual(["ada"]);
});
