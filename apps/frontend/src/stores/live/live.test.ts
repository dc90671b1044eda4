import { Refusal } from "@bandstand/protocol";
import { expect, test, vi } from "vitest";
import { ManualClock } from "../../../../backend/test/helpers";
import { startStreaming } from "../../../../backend/test/streams/helpers";
import { connected, TestDevice } from "../../../test/device";
import { CameraRig } from "./CameraRig";

const BUILT_IN = { kind: "microphone", id: "in", label: "Built-in" };
const EXTERNAL = { kind: "microphone", id: "usb", label: "USB microphone" };

/** Devices that can be unplugged, and connections whose packets can be cut. */
class Gear {
  microphones = [EXTERNAL, BUILT_IN];
  isCut = false;
  readonly tracks = new Set();
  readonly connections = new Set();
  private onChange = vi.fn();

  plug(...microphones) {
    this.microphones = microphones;
    this.onChange();
  }

  sent(kind: string) {
    return [...this.connections].at(-1)?.tracks[kind];
  }

  listDevices = async () => this.microphones;
  release = (track) => this.tracks.delete(track);
  watchDevices = (onChange) => {
    this.onChange = onChange;
    return () => (this.onChange = vi.fn());
  };
  openCamera = async ({ facing = "user" }) => this.open(facing);
  openMicrophone = async (wanted) =>
    this.open(
      (this.microphones.find(({ id }) => id === wanted) ?? this.microphones[0])
        .label,
    );

  connect = () => {
    let bytes = 0;
    const connection = {
      tracks: {},
      addTransceiver: (kind) => ({
        sender: {
          replaceTrack: async (track) => (connection.tracks[kind] = track),
          getParameters: () => ({ encodings: [] }),
          setParameters: vi.fn(),
        },
      }),
      createOffer: async () => ({ sdp: "offer" }),
      setLocalDescription: vi.fn(),
      setRemoteDescription: vi.fn(),
      getStats: async () => [
        { type: "transport", bytesReceived: this.isCut ? bytes : ++bytes },
      ],
      close: () => this.connections.delete(connection),
    };
    this.connections.add(connection);
    return connection;
  };

  private open(label: string) {
    const getSettings = () => ({ facingMode: label });
    const track = Object.assign(new EventTarget(), {
      label,
      readyState: "live",
      getSettings,
    });
    this.tracks.add(track);
    return track;
  }
}

async function openGoLive(user, gear = new Gear()) {
  const clock = new ManualClock();
  const device = new TestDevice({ rtc: gear, clock });
  const profile = await device.signIn(user);
  const held = new Set();
  const notices = [];
  const holdScreen = (orientation) => {
    held.add(orientation);
    return () => held.delete(orientation);
  };
  const rig = new CameraRig(
    profile,
    { holdScreen, onMicrophoneSwitched: (name) => notices.push(name) },
    "portrait",
  );
  const leave = rig.watch();
  await rig.refresh();

  async function pass(seconds: number) {
    for (let half = 0; half < seconds * 2; half++) {
      clock.advance(500);
      await new Promise(setImmediate);
    }
  }
  return {
    clock,
    device,
    profile,
    live: profile.live,
    gear,
    rig,
    held,
    notices,
    leave,
    pass,
  };
}

async function onAir() {
  const world = await startStreaming();
  const phone = await openGoLive(world.ada);
  const { live, rig } = phone;
  const { id } = await world.addIngest("key");
  await live.start(
    {
      accountIds: [id],
      title: "Sunrise",
      orientation: "portrait",
      announceIn: world.general,
    },
    rig,
  );
  await expect
    .poll(() => live.stream.state === "live" && phone.gear.sent("audio"))
    .toBeTruthy();
  await phone.pass(1);
  return { world, ...phone };
}

test("a denied microphone blocks the start until it is allowed", async () => {
  const gear = new Gear();
  const denial = vi
    .spyOn(gear, "openMicrophone")
    .mockRejectedValue(new Refusal("microphone_not_allowed"));
  const { rig, device } = await openGoLive((await startStreaming()).ada, gear);
  expect([rig.isReady, rig.error.code]).toEqual([
    false,
    "microphone_not_allowed",
  ]);

  device.foreground.set(false);
  denial.mockRestore();
  device.foreground.set(true);
  await expect.poll(() => [rig.isReady, rig.error]).toEqual([true, undefined]);
});

test("camera and screen are held for as long as the stream, not its screen", async () => {
  const { live, gear, rig, held, leave } = await onAir();
  leave();
  await rig.flip();
  await expect.poll(() => gear.sent("video")?.label).toBe("environment");
  expect([gear.tracks.size, ...held]).toEqual([2, "portrait"]);
  await live.stop();
  await expect
    .poll(() => [...gear.tracks, ...gear.connections, ...held])
    .toEqual([]);
});

test("sound goes on when a microphone is pulled out and put back, and each change is told", async () => {
  const { gear, rig, notices } = await onAir();
  const inUse = () => [gear.sent("audio")?.label, rig.microphoneName];
  expect(inUse()).toEqual([EXTERNAL.label, EXTERNAL.label]);
  gear.plug(BUILT_IN);
  await expect.poll(inUse).toEqual([BUILT_IN.label, BUILT_IN.label]);
  expect(gear.sent("audio").enabled).toBe(true);

  rig.toggleMute();
  gear.plug(BUILT_IN, EXTERNAL);
  await expect.poll(inUse).toEqual([EXTERNAL.label, EXTERNAL.label]);
  expect(gear.sent("audio").enabled).toBe(false);
  expect(notices).toEqual([BUILT_IN.label, EXTERNAL.label]);
});

test("leaving the app puts the cover up, and only a tap takes it down", async () => {
  const { device, live, gear } = await onAir();
  const enabled = () =>
    ["video", "audio"].map((kind) => gear.sent(kind).enabled);
  device.foreground.set(false);
  device.foreground.set(true);
  expect([live.isCovered, ...enabled()]).toEqual([true, false, false]);
  live.setCovered(false);
  expect(enabled()).toEqual([true, true]);
});

test("past 15 seconds offline the device stops sending by itself, and starts again only when asked", async () => {
  const { world, device, profile, live, gear, pass } = await onAir();
  gear.isCut = true;
  device.network.set(false);
  await pass(14);
  expect(live.stream.state).toBe("live");
  await pass(2);
  expect(live.stream).toMatchObject({ state: "error", problem: "stream_lost" });

  world.clock.advance(16_000);
  gear.isCut = false;
  device.network.set(true);
  await connected(profile);
  await pass(1);
  expect(gear.connections.size).toBe(0);

  await live.reconnect();
  await expect.poll(() => live.stream.state).toBe("live");
  expect([gear.connections.size, ...world.ingest.keys]).toEqual([1, "key"]);
});

test("timers that were stopped in the background are not taken for an outage", async () => {
  const { live, clock, pass } = await onAir();
  clock.advance(60_000);
  await pass(1);
  expect(live.stream.state).toBe("live");
});

test("Stop works offline, and the host is told afterwards", async () => {
  const { world, device, live } = await onAir();
  device.network.set(false);
  await live.stop();
  device.network.set(true);
  await world.reaches({ state: "ended" });
  expect(live.stream).toBeUndefined();
});

test("another device can take up a stream in error, and the first lets go", async () => {
  const { world, live } = await onAir();
  world.clock.advance(16_000);
  const other = await openGoLive(world.ada);
  await other.live.reconnect(other.rig);
  await expect.poll(() => live.stream.state).toBe("live");
  expect([live.isSending, other.live.isSending]).toEqual([false, true]);
});

test("the card's thread joins the chat, and a deleted reply leaves it", async () => {
  const { world, live } = await onAir();
  const bodies = () => live.chat.entries.map(({ body }) => body);
  await expect.poll(() => live.stream.threadId).toBeTruthy();
  await world.ben.say(world.general, "Elsewhere");
  const { id } = await world.ben.say(live.stream.threadId, "Lovely");
  await expect.poll(bodies).toEqual(["Lovely"]);
  await world.ben.api.deleteMessage({ messageId: id });
  await expect.poll(bodies).toEqual([]);
});
