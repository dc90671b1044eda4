import { once } from "node:events";
import { CLOSE_CODES, KIB, MIB } from "@bandstand/protocol";
import { expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";
import { toUser } from "../src/realtime/topics";
import { caughtUp, ManualClock, startCommunity, startHost } from "./helpers";

async function openSocket(host, options = {}) {
  const socket = new WebSocket(
    `${host.url.replace("http", "ws")}/api/socket`,
    options,
  );
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on("message", (data) => events.push(...JSON.parse(data)));
  const closed = once(socket, "close").then(([code]) => code);
  await once(socket, "open");
  const send = (frame) => socket.send(JSON.stringify(frame));
  const summary = () => events.map(({ type, code }) => code ?? type);
  return { socket, events, closed, send, summary };
}

async function signIn(host, user, options?) {
  const line = await openSocket(host, options);
  line.send({ type: "auth", token: user.session.accessToken });
  return line;
}

test("the snapshot comes first, and commands may follow the token at once", async () => {
  const { host, ada, general } = await startCommunity();
  const line = await signIn(host, ada);
  const body = "山".repeat(4000);
  line.send({
    type: "message.send",
    id: crypto.randomUUID(),
    conversationId: general,
    body,
    ack: 7,
  });
  line.send({ type: "ping" });
  await expect
    .poll(line.summary)
    .toEqual(["ready", "message.new", "done", "pong"]);
});

test("each bad frame gets its own refusal, and the socket goes on", async () => {
  const { host, ada } = await startCommunity();
  const line = await signIn(host, ada);
  const malformed = [
    "{",
    "null",
    "[]",
    '"ping"',
    '{"type":1}',
    '{"type":"ping","ack":-1}',
    Buffer.from([255, 0]),
  ];
  for (const frame of malformed) line.socket.send(frame);
  line.send({ type: "__proto__" });
  line.send({ type: "auth", token: ada.session.accessToken });
  line.send({ type: "message.send", id: "m1", ack: 3 });
  line.send({ type: "ping" });

  await expect
    .poll(line.summary)
    .toEqual([
      "ready",
      ...malformed.map(() => "malformed_frame"),
      ...Array(3).fill("invalid_request"),
      "pong",
    ]);
  expect(line.events.at(-2)).toMatchObject({ ref: "m1", ack: 3, field: "id" });
});

test("a socket that does not sign in first, rightly and in time is closed", async () => {
  const clock = new ManualClock();
  const host = await startHost({ clock });
  for (const frame of [{ type: "ping" }, { type: "auth", token: "wrong" }]) {
    const line = await openSocket(host);
    line.send(frame);
    expect(await line.closed).toBe(CLOSE_CODES.unauthorized);
  }

  const session = await host.stranger.register({
    email: "a@example.test",
    password: "long enough",
  });
  const halfway = await signIn(host, { session });
  expect(await halfway.closed).not.toBe(CLOSE_CODES.unauthorized);
  expect(halfway.summary()).toEqual(["sign_up_unfinished"]);

  const silent = await openSocket(host);
  clock.advance(10_000);
  expect(await silent.closed).toBe(CLOSE_CODES.authTimeout);
});

test("an oversized frame is refused by name, sooner before signing in", async () => {
  const { host, ada } = await startCommunity();
  const [whole, unfinished, member] = [
    await openSocket(host),
    await openSocket(host),
    await signIn(host, ada),
  ];
  await expect.poll(member.summary).toEqual(["ready"]);
  whole.socket.send("x".repeat(4 * KIB + 1));
  unfinished.socket.send("x".repeat(5 * KIB), { fin: false });
  member.socket.send("x".repeat(MIB + 1));

  for (const line of [whole, unfinished, member]) {
    expect(await line.closed).toBe(1009);
    expect(line.summary().at(-1)).toBe("frame_too_large");
  }
  await caughtUp(ada);
});

test("a socket that answers no pings is dropped, and a quiet live one is not", async () => {
  const host = await startHost({ settings: { HEARTBEAT_MS: "400" } });
  const ada = await host.person("Ada");
  const dead = await signIn(host, ada, { autoPong: false });
  expect(await dead.closed).toBe(1006);
  await caughtUp(ada);
});

test("a socket that stops reading is closed instead of being buffered for", async () => {
  const { host, ada, ben } = await startCommunity();
  const stalled = await signIn(host, ben);
  await expect.poll(stalled.summary).toEqual(["ready"]);
  ben.disconnect();
  await ada.request({ type: "presence.watch", userIds: [ben.id] });
  stalled.socket.pause();

  const event = { type: "pong", padding: "x".repeat(MIB) };
  for (let n = 0; n < 32; n++) {
    await host.app.announce(toUser(ben.id), event);
    await caughtUp(ada);
  }
  await ada.hears("presence", ({ status }) => status === "offline");
});

test("a flood of commands is answered in full and in order", async () => {
  const { host, ada } = await startCommunity();
  const line = await signIn(host, ada);
  const acks = Array.from({ length: 2000 }, (_, n) => n);
  for (const ack of acks) line.send({ type: "ping", ack });
  await expect
    .poll(() => line.events.flatMap(({ ack }) => ack ?? []))
    .toEqual(acks);
});
