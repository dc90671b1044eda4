import { expect, test } from "vitest";
import { HOUR_MS } from "../helpers";
import { link, startStreaming } from "./helpers";

async function liveOnTwitch() {
  const world = await startStreaming();
  const { ada, twitch, goLive } = world;
  twitch.viewers = 12;
  await goLive([await link(ada, "twitch")]);
  const session = () =>
    [...twitch.sessions.values()].find(
      ({ subscriptions }) => subscriptions.size === 3,
    );
  await expect.poll(session).toBeDefined();
  return { ...world, session };
}

test("Twitch supplies the key, takes the title, and gives viewers and chat", async () => {
  const { ada, twitch, ingest, reaches, stream, streamUntil, chat } =
    await liveOnTwitch();
  expect([twitch.title, ...ingest.keys]).toEqual(["Sunrise", twitch.key]);
  await reaches({
    viewers: 12,
    destinations: [{ watchUrl: `${twitch.url}/watch/demo_streamer` }],
  });

  const id = twitch.say("fern", "what a\nview");
  twitch.say("fern", "what a\nview", id);
  twitch.say("moss", "morning");
  await streamUntil(() => chat().length > 1);
  expect(chat()).toEqual(["twitch fern: what a view", "twitch moss: morning"]);

  twitch.notify("channel.chat.message_delete", { message_id: id });
  await streamUntil(() => ada.heard("stream.chat").at(-1).removed.includes(id));
  await ada.connect();
  await expect.poll(chat).toEqual(["twitch moss: morning"]);

  twitch.viewers = 0;
  await streamUntil(() => stream()?.viewers === 0);
});

test("chat moves to another socket when asked, without subscribing again", async () => {
  const { twitch, session, streamUntil, chat } = await liveOnTwitch();
  const { socket } = session();
  twitch.askToReconnect();
  twitch.say("fern", "during");
  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  twitch.say("fern", "after");
  await streamUntil(() => chat().length === 2);
  expect(twitch.callsTo("POST /helix/eventsub/subscriptions")).toHaveLength(3);
});

test.each([
  ["is dropped", (twitch) => twitch.dropSockets()],
  ["falls silent", (twitch) => (twitch.sendsKeepalives = false)],
])("chat subscribes again when its socket %s", async (_, fault) => {
  const { twitch, session, streamUntil, chat } = await liveOnTwitch();
  const first = session();
  fault(twitch);
  await streamUntil(() => {
    if (session() !== first) twitch.say("fern", "back", "one-id");
    return chat().length > 0;
  });
  expect(chat()).toEqual(["twitch fern: back"]);
});

test("a rate limit is waited out until the time that Twitch names", async () => {
  const { ada, twitch, clock, start, stream, streamUntil } =
    await startStreaming();
  twitch.limitedUntil = clock.now() + 9000;
  await start([await link(ada, "twitch")]);
  const asks = () => twitch.callsTo("GET /helix/streams/key").length;
  await expect.poll(asks).toBe(1);
  await streamUntil(() => stream().state === "live");
  expect(asks()).toBe(2);
});

test("an account that may not stream says so", async () => {
  const { ada, twitch, start, reaches } = await startStreaming();
  twitch.isEnabled = false;
  await start([await link(ada, "twitch")]);
  await reaches({
    state: "error",
    destinations: [{ problem: "platform_not_ready" }],
  });
});

test("the hourly validation finds a revoked link", async () => {
  const { ada, twitch, clock } = await startStreaming();
  await link(ada, "twitch");
  twitch.revoke();
  clock.advance(HOUR_MS);
  await expect
    .poll(() => ada.api.listLinkedAccounts())
    .toMatchObject({ accounts: [{ status: "expired" }] });
});
