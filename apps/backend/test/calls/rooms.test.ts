import { createHmac } from "node:crypto";
import { freePort } from "@bandstand/dev-host";
import { permissionBits } from "@bandstand/protocol";
import { describe, expect, test } from "vitest";
import { readSettings } from "../../src/configure";
import { caughtUp, expectRefusal } from "../helpers";
import { join, partingOf, pass, startRoom, TALKING } from "./helpers";

const EVERYTHING = { ...TALKING, video: true, screen: true };
const TURN = { TURN_URLS: "turn:relay.example.test", TURN_SECRET: "shared" };
const REDIAL = { kind: "redial", attempt: 1 } as const;

test("members see who comes, mutes and goes, unless the room is hidden from them", async () => {
  const { ada, ben, roomId, serverId, deny } = await startRoom();
  await join(ada, roomId);
  await ben.hears("call.update", ({ changed }) => changed[0].audio);
  const media = { ...TALKING, audio: false };
  await ada.request({ type: "call.media", roomId, media });
  await ben.hears("call.update", ({ changed }) => !changed[0].audio);
  await ada.request({ type: "call.leave", roomId });
  await ben.hears("call.end");

  await deny(permissionBits("view"));
  ben.events = [];
  await join(ada, roomId);
  await caughtUp(ben);
  expect(ben.heard("call.update")).toEqual([]);
  expect((await ben.api.listServerCalls({ serverId })).calls).toEqual([]);
  await expectRefusal(join(ben, roomId), "not_found");
});

test("a text channel is no room, and a mesh holds ten even when all come at once", async () => {
  const { ada, general, roomId, member, occupants } = await startRoom();
  await expectRefusal(join(ada, general), "not_a_room");
  const crowd = await Promise.all([..."ABCDEFGHIJKL"].map(member));
  const tries = await Promise.allSettled(crowd.map((one) => join(one, roomId)));
  expect(tries.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    "room_full",
    "room_full",
  ]);
  expect(await occupants()).toHaveLength(10);
});

test("signals pass only between the sockets that hold seats in one call", async () => {
  const { host, ada, ben, roomId, serverId, member } = await startRoom();
  const [adas, bens] = [await join(ada, roomId), await join(ben, roomId)];
  const signal = (user, inRoom = roomId) =>
    user.request({
      type: "call.signal",
      roomId: inRoom,
      to: adas.seatId,
      signal: REDIAL,
    });

  const cleo = await member("Cleo");
  await expectRefusal(signal(cleo), "not_in_call");
  await expectRefusal(signal(await host.anotherDevice(ben)), "not_in_call");
  const den = await ada.api.createChannel({
    serverId,
    type: "voice",
    name: "Den",
  });
  await join(cleo, den.id);
  await expectRefusal(signal(cleo, den.id), "not_in_call");

  await signal(ben);
  await ben.request({ type: "call.leave", roomId });
  await expectRefusal(signal(ben), "not_in_call");
  await caughtUp(ada);
  expect(ada.heard("call.signal")).toMatchObject([{ from: bens.seatId }]);
});

test("someone has one seat on the host, and a device that reconnects does not take it back", async () => {
  const { host, ada, ben, roomId, serverId, occupants } = await startRoom();
  const first = await join(ben, roomId);
  const laptop = await host.anotherDevice(ben);
  const second = await join(laptop, roomId);
  expect(await partingOf(ben, first)).toBe("moved");
  const formerSeatId = first.seatId;
  await expectRefusal(join(ben, roomId, { formerSeatId }), "call_moved");

  const den = await ada.api.createChannel({
    serverId,
    type: "voice",
    name: "Den",
  });
  const third = await join(ben, den.id);
  expect(await partingOf(laptop, second)).toBe("moved");
  expect(await occupants()).toMatchObject([{ seatId: third.seatId }]);
});

test("speak and stream are followed as they change, and a timeout suspends both", async () => {
  const { ada, ben, clock, roomId, serverId, deny, occupants } =
    await startRoom();
  await deny(permissionBits("speak"));
  await join(ben, roomId, { media: EVERYTHING });
  expect(await occupants()).toMatchObject([{ audio: false, video: true }]);

  await deny(permissionBits("stream"));
  await expect
    .poll(occupants)
    .toMatchObject([{ maySpeak: true, video: false, screen: false }]);

  await ada.api.timeOutMember({ serverId, userId: ben.id, seconds: 60 });
  await expect.poll(occupants).toMatchObject([{ maySpeak: false }]);
  await pass(clock, 65_000, roomId, ben);
  await expect.poll(occupants).toMatchObject([{ maySpeak: true }]);
});

test("a moderator's mute outlasts leaving, and nobody moderates upwards", async () => {
  const { ada, ben, roomId, serverId, occupants } = await startRoom();
  const seat = await join(ben, roomId);
  await ada.api.setSilenced({ serverId, userId: ben.id, silenced: true });
  expect(await occupants()).toMatchObject([{ audio: false, silenced: true }]);
  await ada.api.disconnectParticipant({ roomId, userId: ben.id });
  expect(await partingOf(ben, seat)).toBe("disconnected");

  await ben.api.leaveServer({ serverId });
  await ben.api.joinServer({ serverId });
  await join(ben, roomId);
  expect(await occupants()).toMatchObject([{ audio: false, silenced: true }]);
  const { entries } = await ada.api.listAuditLog({ serverId });
  expect(entries.slice(0, 2)).toMatchObject([
    { action: "voiceDisconnected", details: { name: "Campfire" } },
    { action: "voiceMuted", targetId: ben.id },
  ]);

  const { id: roleId } = await ada.api.createRole({ serverId, name: "Mods" });
  await ada.api.updateRole({ roleId, permissions: permissionBits("kick") });
  await ada.api.setMemberRole({ serverId, userId: ben.id, roleId, held: true });
  for (const { id: userId } of [ada, ben]) {
    await expectRefusal(
      ben.api.setSilenced({ serverId, userId, silenced: false }),
      "outranked",
    );
  }
});

describe("no ghost stays in a room", () => {
  test("after falling silent with no goodbye", async () => {
    const { ada, ben, clock, roomId, occupants } = await startRoom();
    await join(ada, roomId);
    const { seatId } = await join(ben, roomId);
    await pass(clock, 25_000, roomId, ada);
    await ada.hears("call.update", ({ leftIds }) => leftIds.includes(seatId));

    await ben.connect();
    await join(ben, roomId, { formerSeatId: seatId });
    expect(await occupants()).toMatchObject([
      { userId: ada.id },
      { userId: ben.id },
    ]);
  });

  test("while a short break keeps the same seat", async () => {
    const { ben, roomId, occupants } = await startRoom();
    const { seatId } = await join(ben, roomId);
    ben.disconnect();
    await expect.poll(occupants).toMatchObject([{ seatId, away: true }]);
    await ben.connect();
    await join(ben, roomId, { formerSeatId: seatId });
    expect(await occupants()).toMatchObject([{ seatId, away: false }]);
  });

  test("after a kick, a deleted channel or a deleted server", async () => {
    const { ada, ben, clock, roomId, serverId, occupants } = await startRoom();
    const [adas, bens] = [await join(ada, roomId), await join(ben, roomId)];
    await ada.api.kickMember({ serverId, userId: ben.id });
    expect(await partingOf(ben, bens)).toBe("shutOut");
    expect(await occupants()).toMatchObject([{ userId: ada.id }]);

    await ada.api.deleteChannel({ channelId: roomId });
    expect(await partingOf(ada, adas)).toBe("shutOut");

    const den = await ada.api.createChannel({
      serverId,
      type: "voice",
      name: "Den",
    });
    const last = await join(ada, den.id);
    await ada.api.deleteServer({ serverId });
    await pass(clock, 5000, den.id);
    expect(await partingOf(ada, last)).toBe("shutOut");
  });

  test("after a restart to which they never return", async () => {
    const { host, ada, ben, clock, roomId, occupants } = await startRoom();
    const { seatId } = await join(ada, roomId);
    await join(ben, roomId);
    await host.restart();
    await ada.connect();
    await join(ada, roomId, { formerSeatId: seatId });
    await pass(clock, 25_000, roomId, ada);
    expect(await occupants()).toMatchObject([{ userId: ada.id }]);
  });
});

describe("strangers learn no addresses unasked", () => {
  const unasked = { allowsDirect: false };

  test("with no relay, a public room needs consent, also from those inside when it turns public", async () => {
    const { ada, ben, roomId, serverId } = await startRoom();
    await expectRefusal(join(ben, roomId, unasked), "direct_unconfirmed");
    await ada.api.updateServer({ serverId, isPublic: false });
    const seat = await join(ben, roomId, unasked);
    await ada.api.updateServer({ serverId, isPublic: true });
    expect(await partingOf(ben, seat)).toBe("wentPublic");
  });

  test("with a relay, it is used, by credentials that last an hour", async () => {
    const { ben, clock, roomId } = await startRoom({ settings: TURN });
    const { call, iceServers } = await join(ben, roomId, unasked);
    expect(call.path).toBe("relay");
    const username = `${Math.floor(clock.now() / 1000) + 3600}:${ben.id}`;
    const credential = createHmac("sha1", "shared")
      .update(username)
      .digest("base64");
    expect(iceServers).toEqual([
      { urls: [TURN.TURN_URLS], username, credential },
    ]);
  });

  test("when Janus is down, the room does not fall back to a mesh", async () => {
    const JANUS_URL = `ws://127.0.0.1:${await freePort()}`;
    const { ben, roomId, occupants } = await startRoom({
      settings: { JANUS_URL, JANUS_SECRET: "shared", LOG_LEVEL: "silent" },
    });
    await expectRefusal(join(ben, roomId), "voice_unavailable");
    expect(await occupants()).toEqual([]);
  });
});

test("no ICE server is given unless one is set, and half a setting stops the start", async () => {
  const { ben } = await startRoom();
  expect(await ben.api.getIceServers()).toEqual({ iceServers: [] });
  expect(() => readSettings({ TURN_URLS: "turn:a.test" })).toThrow(
    "TURN_SECRET",
  );
  expect(() => readSettings({ JANUS_URL: "ws://a.test" })).toThrow(
    "JANUS_SECRET",
  );
  expect(() => readSettings({ STUN_URLS: "a.test" })).toThrow("stun:");
});
