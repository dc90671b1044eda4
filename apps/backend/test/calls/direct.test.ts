import { CALL_LIMITS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { LocalState } from "../../src/services/LocalState";
import { startFriends } from "../dms/helpers";
import { expectRefusal, ManualClock } from "../helpers";
import { join, partingOf, pass } from "./helpers";

async function startPair() {
  const clock = new ManualClock();
  const friends = await startFriends({ clock });
  const { host, pair: roomId } = friends;
  const [ada, ben] = [friends.ada.user, friends.ben.user];
  async function group() {
    const cleo = await friends.friendOfAda("Cleo");
    const id = await friends.ada.groups.startGroup([ben.id, cleo.id]);
    const remove = ({ id: userId }) => friends.ada.groups.remove(id, userId);
    return { roomId: id, cleo: cleo.user, remove };
  }
  /** As a real restart does, it forgets all that is not in the database. */
  async function crash() {
    await host.restart(() => (host.services.state = new LocalState(clock)));
    await Promise.all([ada.connect(), ben.connect()]);
  }
  return { host, clock, ada, ben, roomId, group, crash };
}

const outcomes = async (user, roomId) =>
  (await user.api.listPastCalls({ roomId })).calls.map((call) => call.outcome);

test("every device rings, one answers, and a late decline from another changes nothing", async () => {
  const { host, ada, ben, roomId } = await startPair();
  const tablet = await host.anotherDevice(ben);
  const { id: callId } = (await join(ada, roomId)).call;
  for (const device of [ben, tablet])
    await device.hears(
      "call.update",
      ({ call }) => call.ringingIds[0] === ben.id,
    );

  await join(ben, roomId, { callId });
  await tablet.hears("call.update", ({ call }) => call.ringingIds.length === 0);
  await tablet.request({ type: "call.decline", roomId, callId });
  const { calls } = await tablet.api.listDirectCalls();
  expect(calls[0].participants).toHaveLength(2);

  await ada.request({ type: "call.leave", roomId });
  expect((await ben.hears("call.unseated")).reason).toBe("ended");
  expect(await outcomes(ben, roomId)).toEqual(["joined"]);
});

test("a cancelled call is missed until it is seen, and answering it late rings nobody", async () => {
  const { ada, ben, roomId } = await startPair();
  const { id: callId } = (await join(ada, roomId)).call;
  await ada.request({ type: "call.leave", roomId });
  await ben.hears("call.end");
  await expectRefusal(join(ben, roomId, { callId }), "call_ended");
  expect(await ben.api.listDirectCalls()).toEqual({
    calls: [],
    missedIn: [roomId],
  });
  expect(await outcomes(ben, roomId)).toEqual(["missed"]);

  await ben.api.markCallsSeen({ roomId });
  await ben.hears("call.missed", ({ seen }) => seen);
  for (const { api } of [ada, ben])
    expect((await api.listDirectCalls()).missedIn).toEqual([]);
});

test("two who call each other at once meet in one call, which neither misses", async () => {
  const { ada, ben, roomId } = await startPair();
  const seats = await Promise.all([join(ada, roomId), join(ben, roomId)]);
  expect(seats[0].call.id).toBe(seats[1].call.id);
  expect((await ada.api.listDirectCalls()).calls).toMatchObject([
    { ringingIds: [], participants: [{}, {}] },
  ]);
  await ben.request({ type: "call.leave", roomId });
  for (const user of [ada, ben])
    expect(await outcomes(user, roomId)).toEqual(["joined"]);
});

test("a call that nobody answers ends by itself", async () => {
  const { clock, ada, ben, roomId } = await startPair();
  const seat = await join(ada, roomId);
  await pass(clock, CALL_LIMITS.ringMs - 5000, roomId, ada);
  expect(ada.heard("call.unseated")).toEqual([]);
  await pass(clock, 5000, roomId);
  expect(await partingOf(ada, seat)).toBe("unanswered");
  await ben.hears("call.missed", ({ seen }) => !seen);
});

test("a group's call survives a decline and its starter, takes latecomers, and drops whoever is removed", async () => {
  const { clock, ada, ben, group } = await startPair();
  const { roomId, cleo, remove } = await group();
  const { id: callId } = (await join(ada, roomId)).call;
  await cleo.request({ type: "call.decline", roomId, callId });
  const bens = await join(ben, roomId, { callId });
  await ada.request({ type: "call.leave", roomId });
  const cleos = await join(cleo, roomId, { callId });
  expect(cleos.call.participants).toHaveLength(2);

  await remove(cleo);
  expect(await partingOf(cleo, cleos)).toBe("shutOut");
  await pass(clock, CALL_LIMITS.reconnectMs, roomId, ben);
  expect(await partingOf(ben, bens)).toBe("ended");
});

test("a block ends the call, and neither can call again", async () => {
  const { ada, ben, roomId } = await startPair();
  const seat = await join(ada, roomId);
  await ben.api.setBlocked({ userId: ada.id, blocked: true });
  expect(await partingOf(ada, seat)).toBe("shutOut");
  await ben.hears("call.end");
  for (const user of [ada, ben])
    await expectRefusal(join(user, roomId), "unreachable");
});

test("a call goes on after a crash without ringing again, and one that nobody returns to is closed", async () => {
  const { clock, ada, ben, roomId, crash } = await startPair();
  const { call, seatId: formerSeatId } = await join(ada, roomId);
  await join(ben, roomId);
  await crash();
  const resumed = await join(ada, roomId, { callId: call.id, formerSeatId });
  expect(resumed.call).toMatchObject({ id: call.id, ringingIds: [] });

  await crash();
  await expect
    .poll(() => {
      clock.advance(10_000);
      return outcomes(ben, roomId);
    })
    .toEqual(["joined"]);
});
