import { once } from "node:events";
import { expect, test } from "vitest";
import { refuse } from "../src/failures";
import { cancelJob, scheduleJob } from "../src/jobs/schedule";
import { expectRefusal, HOUR_MS, ManualClock, startHost } from "./helpers";

async function startQueue() {
  const clock = new ManualClock();
  const log = [];
  const host = await startHost({
    clock,
    logStream: { write: (line) => log.push(line) },
  });
  const ran = [];
  const listen = () =>
    host.app.jobs.handle("note", async (text) => ran.push(text));
  const schedule = (text, inMs, key?) =>
    host.app.write((tx) =>
      scheduleJob(tx, "note", text, { key, at: tx.now + inMs }),
    );
  const stored = (kind) =>
    host.db.selectFrom("jobs").selectAll().where("kind", "=", kind).execute();
  listen();
  return { clock, host, log, ran, listen, schedule, stored };
}

test("a job runs once when it is due, across a restart, unless replaced, cancelled or rolled back", async () => {
  const { clock, host, ran, listen, schedule, stored } = await startQueue();
  await schedule("replaced", 1000, "a");
  await schedule("kept", HOUR_MS, "a");
  await schedule("cancelled", 1000, "b");
  await schedule("later", 2 * HOUR_MS);
  await host.app.write((tx) => cancelJob(tx, "note", "b"));
  const undone = host.app.write((tx) =>
    scheduleJob(tx, "note", "undone").then(() => refuse("forbidden")),
  );
  await expectRefusal(undone, "forbidden");

  await host.restart();
  listen();
  clock.advance(HOUR_MS);
  await expect.poll(() => stored("note")).toHaveLength(1);
  expect(ran).toEqual(["kept"]);
});

test("a job that fails is logged and retried after longer and longer waits", async () => {
  const { clock, host, log, stored } = await startQueue();
  host.app.jobs.handle("flaky", async (_, { failures }) => {
    if (failures < 2) throw new Error("not yet");
  });
  await host.app.write((tx) => scheduleJob(tx, "flaky", {}));
  for (const [failures, waitMs] of [
    [1, 5000],
    [2, 10_000],
  ]) {
    await expect
      .poll(() => stored("flaky"))
      .toMatchObject([{ failures, runAt: clock.now() + waitMs }]);
    clock.advance(waitMs);
  }
  await expect.poll(() => stored("flaky")).toEqual([]);
  expect(log.filter((line) => line.includes("not yet"))).toHaveLength(2);
});

test("a slow job is not started twice, and delays no other", async () => {
  const { clock, host, ran, schedule } = await startQueue();
  host.app.jobs.handle("slow", (_, { signal }) => {
    ran.push("slow");
    return once(signal, "abort");
  });
  await host.app.write((tx) => scheduleJob(tx, "slow", {}));
  await expect.poll(() => ran).toEqual(["slow"]);
  await schedule("quick", HOUR_MS);
  clock.advance(HOUR_MS);
  await expect.poll(() => ran).toEqual(["slow", "quick"]);
});
