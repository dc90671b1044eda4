import { setImmediate as nextTurn } from "node:timers/promises";
import { befriend, nodeTransport } from "@bandstand/dev-host";
import { CALL_LIMITS, Refusal } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { startHost } from "../../../../backend/test/helpers";
import { TestDevice } from "../../../test/device";
import { linked } from "../../../test/dms";
import { paperRtc } from "../../../test/rtc";

/** A phone whose host may rewrite each frame, and whose clock can be put forward. */
async function phoneOf(user, rewrite = (frame: string) => frame) {
  const rtc = paperRtc();
  const clock = { ...nodeTransport.clock, aheadMs: 0 };
  clock.now = () => Date.now() + clock.aheadMs;
  const device = new TestDevice({
    rtc,
    clock,
    openSocket(url) {
      const socket = nodeTransport.openSocket(url);
      return {
        send: (text) => socket.send(text),
        close: () => socket.close(),
        addEventListener: (type, run) =>
          socket.addEventListener(type, (event) =>
            run(type === "message" ? { data: rewrite(event.data) } : event),
          ),
      };
    },
  });
  const profile = await device.signIn(user);
  return { user, device, profile, calls: profile.calls, rtc, clock };
}

async function startPair(rewriteForBen?) {
  const host = await startHost();
  const users = await Promise.all(["Ada", "Ben"].map(host.person));
  await befriend(...users);
  const ada = await phoneOf(users[0]);
  const ben = await phoneOf(users[1], rewriteForBen);
  await Promise.all([linked(ada.profile), linked(ben.profile)]);
  const roomId = await ada.profile.dms.start([ben.user.id]);
  await expect.poll(() => ben.profile.dms.get(roomId)).toBeDefined();
  const meet = () =>
    Promise.all([ada, ben].map((p) => p.calls.join({ roomId })));
  return { host, ada, ben, roomId, meet };
}

const sent = ({ rtc }) =>
  rtc
    .connected()
    .flatMap((c) => c.getTransceivers().map(({ sender }) => sender));
const tracksSent = (phone) => sent(phone).flatMap(({ track }) => track ?? []);

test("every device rings until one answers, or the caller gives up", async () => {
  const { ada, ben, roomId } = await startPair();
  const tablet = await phoneOf(ben.user);
  const rings = () =>
    [ben, tablet].map((p) => p.device.calls.sounds.has("ring"));

  const cancelled = await ada.calls.join({ roomId });
  await expect.poll(rings).toEqual([true, true]);
  expect(ada.device.calls.sounds).toContain("ringback");
  cancelled.leave();
  await expect.poll(rings, { timeout: 2000 }).toEqual([false, false]);
  expect(tablet.calls.open.missedIn.has(roomId)).toBe(true);

  const session = await ada.calls.join({ roomId });
  await expect.poll(rings).toEqual([true, true]);
  const call = tablet.calls.incoming;
  await ben.calls.join({ roomId, callId: call.id });
  await expect.poll(rings, { timeout: 2000 }).toEqual([false, false]);
  await tablet.calls.decline(call);
  await expect.poll(() => session.status).toBe("connected");
  expect(ada.device.calls.sounds).not.toContain("ringback");
});

test("muting and deafening each have one sound, unless sounds are off", async () => {
  const { ben, meet } = await startPair();
  const [, session] = await meet();
  await expect.poll(() => session.status).toBe("connected");
  const { media } = session;
  const heardAfter = (change) => {
    ben.device.calls.sounds.clear();
    change();
    return [...ben.device.calls.sounds];
  };

  expect(heardAfter(media.toggleMute)).toEqual(["mute"]);
  expect(heardAfter(() => media.wish({ deafened: true }))).toEqual(["deafen"]);
  expect(heardAfter(media.toggleMute)).toEqual(["undeafen"]);
  ben.calls.preferences.choose({ pushToTalk: true });
  expect(heardAfter(() => media.wish({ talking: true }))).toEqual(["unmute"]);
  ben.calls.preferences.choose({ playsCues: false });
  expect(heardAfter(media.toggleMute)).toEqual([]);
});

test("in a group, a latecomer who had declined is linked to both of the others", async () => {
  const { host, ada, ben } = await startPair();
  const cleo = await phoneOf(await host.person("Cleo"));
  await Promise.all([befriend(ada.user, cleo.user), linked(cleo.profile)]);
  const roomId = await ada.profile.dms.start([ben.user.id, cleo.user.id]);
  await ada.calls.join({ roomId });
  for (const { calls } of [ben, cleo])
    await expect.poll(() => calls.incoming).toBeDefined();
  await cleo.calls.decline(cleo.calls.incoming);
  await ben.calls.join({ roomId });
  await expect.poll(ada.rtc.audible).toEqual([1]);

  await cleo.calls.join({ roomId, callId: cleo.calls.in(roomId).id });
  for (const { rtc } of [ada, ben, cleo])
    await expect.poll(rtc.audible).toEqual([1, 1]);
});

test("a permission prompt that takes the app off screen is shown once", async () => {
  const { ada, meet } = await startPair();
  const prompts = [];
  const deny = (device) => async () => {
    prompts.push(device);
    for (const isOnScreen of [false, true]) {
      await nextTurn();
      ada.device.foreground.set(isOnScreen);
    }
    throw new Refusal(`${device}_not_allowed`);
  };
  ada.rtc.openMicrophone = deny("microphone");
  ada.rtc.openCamera = deny("camera");
  const [{ media }] = await meet();
  await expect.poll(() => media.failures.size).toBe(1);
  media.wish({ camera: true });
  await expect.poll(() => media.failures.size).toBe(2);
  expect(prompts).toEqual(["microphone", "camera"]);
  await expect.poll(ada.rtc.audible).toEqual([1]);
});

test("a locked phone keeps its microphone, and has it again after a cellular call", async () => {
  const { ada, meet } = await startPair();
  const [session] = await meet();
  session.media.wish({ camera: true });
  const sources = () => tracksSent(ada).map(({ source }) => source);
  await expect.poll(sources).toEqual(["microphone", "camera"]);

  ada.device.foreground.set(false);
  ada.clock.aheadMs += 120_000;
  await expect.poll(sources).toEqual(["microphone"]);
  expect(ada.device.calls.system).toMatchObject({ hasMicrophone: true });

  const [interrupted] = tracksSent(ada);
  ada.device.calls.system.resume();
  await expect
    .poll(() => tracksSent(ada)[0] ?? interrupted)
    .not.toBe(interrupted);
  expect(tracksSent(ada)[0].enabled).toBe(true);
  await expect.poll(ada.rtc.audible).toEqual([1]);

  ada.device.foreground.set(true);
  await expect.poll(sources).toEqual(["microphone", "camera"]);
  ada.device.calls.system.leave();
  expect(ada.rtc.open.size).toBe(0);
  await expect.poll(() => ada.device.calls.system).toBeUndefined();
});

test("a phone's screen is held to the plan by its sender, and a share that ends or starts too late leaves nothing open", async () => {
  const { ada, meet } = await startPair();
  const [session] = await meet();
  session.media.wish({ screen: true });
  await expect
    .poll(() => sent(ada)[2]?.getParameters().encodings)
    .toMatchObject([{ maxFramerate: 15, scaleResolutionDownBy: 2 }]);

  ada.rtc.open.get("screen").dispatchEvent(new Event("ended"));
  expect(session.media.wishes.screen).toBe(false);
  session.media.wish({ screen: true });
  session.leave();
  await expect.poll(() => ada.rtc.open.size).toBe(0);
});

test.each(["ada", "ben"])(
  "a connection that fails at %s's end is replaced",
  async (name) => {
    const pair = await startPair();
    await pair.meet();
    const { rtc } = pair[name];
    await expect.poll(rtc.audible).toEqual([1]);
    rtc.connected()[0].become("failed");
    await expect.poll(() => tracksSent(pair[name])).toHaveLength(1);
    for (const phone of [pair.ada, pair.ben])
      await expect.poll(phone.rtc.audible).toEqual([1]);
  },
);

test("someone who cannot be reached, try after try, is shown as such", async () => {
  const { ben, meet } = await startPair((frame) =>
    frame.replaceAll("call.signal", "call.lost"),
  );
  const [, session] = await meet();
  await expect
    .poll(() => {
      ben.clock.aheadMs += 1000;
      return session.others.map((other) => session.reachOf(other));
    })
    .toEqual(["blocked"]);
});

test("a call that has been cut off for too long lets go of the microphone, and none starts offline", async () => {
  const { ada, meet, roomId } = await startPair();
  const [session] = await meet();
  ada.device.network.set(false);
  expect(session.status).toBe("reconnecting");
  ada.clock.aheadMs += CALL_LIMITS.reconnectMs;
  await expect.poll(() => session.parting).toBe("lost");
  expect(ada.rtc.open.size).toBe(0);
  await expect(ada.calls.join({ roomId })).rejects.toThrow("You're offline");
});

test.each([
  [
    "swaps the fingerprint",
    (frame) => frame.replace(/sha-256 \w+/, "sha-256 0"),
  ],
  ["strips the signature", (frame) => frame.replace(/,"proof":\{.*?\}/, "")],
  [
    "calls it a Janus room, and strips the signature",
    (frame) =>
      frame
        .replaceAll('"path":"direct"', '"path":"janus"')
        .replace(/,"proof":\{.*?\}/, ""),
  ],
])("a host that %s gets no sound, and the user is told", async (_, rewrite) => {
  const { ben, meet } = await startPair(rewrite);
  const [, session] = await meet();
  await expect
    .poll(() => session.others.map((other) => session.reachOf(other)))
    .toEqual(["unverified"]);
  expect(ben.rtc.connected()).toEqual([]);
  expect(ben.rtc.audible()).toEqual([]);
});
