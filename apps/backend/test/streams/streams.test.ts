import { randomUUID } from "node:crypto";
import { FAKE_RELAY, freePort } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { postCard } from "../../src/streams/card";
import { caughtUp, expectRefusal } from "../helpers";
import { everyRow } from "../rows";
import { startStreaming } from "./helpers";

const KEY = "FAKEKEY123";

test("friends see a stream come and go, with its link, and nobody else does", async () => {
  const { host, ada, ben, ingest, addIngest, goLive, reaches } =
    await startStreaming();
  const cleo = await host.person("Cleo");
  const url = "https://video.example.test/ada";
  const { id, state } = await goLive([await addIngest(KEY, { watchUrl: url })]);
  expect(state).toBe("connecting");

  const card = { id, title: "Sunrise", links: [{ platform: "rtmp", url }] };
  expect((await ben.hears("friend.live")).stream).toMatchObject(card);
  await ben.hears("push", ({ push }) => push.body === "Is live now");
  expect((await ben.connect()).streams).toMatchObject({ friends: [card] });
  await caughtUp(cleo);
  expect(cleo.heard("friend.live")).toEqual([]);
  expect((await cleo.connect()).streams).toEqual({ friends: [] });

  await cleo.api.requestFriend({ username: ada.login.username });
  await ada.api.acceptFriend({ userId: cleo.id });
  expect((await cleo.hears("friend.live")).stream).toMatchObject(card);

  await ben.api.stopStream({ streamId: id });
  expect((await ben.connect()).streams.friends).toHaveLength(1);
  await ada.api.stopStream({ streamId: id });
  await reaches({ state: "ended" });
  await ben.hears("friend.live", ({ stream }) => stream === null);
  await expect.poll(() => ingest.keys).toEqual([]);
});

test("a user has one stream across their devices, and a host no more than its cap", async () => {
  const { host, ada, ben, addIngest } = await startStreaming({
    settings: { MAX_STREAMS: "2" },
  });
  const setupOf = async (user) => ({
    accountIds: [(await addIngest(KEY, {}, user)).id],
    title: "Sunrise",
  });
  const setup = await setupOf(ada);
  const tries = await Promise.allSettled(
    [ada, await host.anotherDevice(ada)].map(({ api }) =>
      api.startStream(setup),
    ),
  );
  expect(tries.map(({ reason }) => reason?.code).sort()).toEqual([
    "already_live",
    undefined,
  ]);

  const cleo = await host.person("Cleo");
  const { id } = await ben.api.startStream(await setupOf(ben));
  await expectRefusal(cleo.api.startStream(setup), "not_found");
  await expectRefusal(
    cleo.api.startStream(await setupOf(cleo)),
    "streams_full",
  );
  await ben.api.stopStream({ streamId: id });
  await cleo.api.startStream(await setupOf(cleo));
});

test("a short outage goes unseen; a long one waits for Reconnect, which makes one stream", async () => {
  const { ada, ben, clock, ingest, addIngest, goLive, offer, reaches, stream } =
    await startStreaming();
  const { id } = await goLive([await addIngest(KEY)]);
  const { startedAt } = stream();
  const first = ingest.socketOf(KEY);
  clock.advance(14_900);
  await offer();
  expect(stream().state).toBe("live");
  expect(ingest.socketOf(KEY)).toBe(first);

  clock.advance(15_100);
  await reaches({ state: "error", problem: "stream_lost" });
  await ben.hears("friend.live", (event) => event.stream === null);
  await ada.request({ type: "stream.offer", offerId: randomUUID(), sdp: "" });
  await expect.poll(() => ingest.keys).toEqual([]);
  expect(stream().state).toBe("error");

  await Promise.all(
    [1, 2].map(() => ada.request({ type: "stream.reconnect" })),
  );
  await offer();
  await reaches({ id, startedAt, state: "live", problem: null });
  expect(ingest.keys).toEqual([KEY]);
  await expect
    .poll(() => ben.heard("friend.live").map((event) => event.stream?.id))
    .toEqual([id, undefined, id]);
});

test("a stream whose video never comes fails, and ends if it is left", async () => {
  const { ada, ben, clock, addIngest, reaches } = await startStreaming();
  await ada.api.startStream({
    accountIds: [(await addIngest(KEY)).id],
    title: "Sunrise",
  });
  clock.advance(30_000);
  await reaches({ state: "error", problem: "stream_never_arrived" });
  clock.advance(10 * 60_000);
  await reaches({ state: "ended" });
  await caughtUp(ben);
  expect(ben.heard("friend.live")).toEqual([]);
});

test("a key that the ingest repeats is in no log, answer, event or row", async () => {
  const { host, ada, ben, general, ingest, log, addIngest, start, reaches } =
    await startStreaming();
  ingest.refusedKeys.add(KEY);
  const accounts = [
    await addIngest(KEY, { name: "In the field" }),
    await addIngest("", {
      name: "In the address",
      address: `${ingest.address}/${KEY}`,
    }),
    await addIngest(`good-${KEY}`),
  ];
  await start(accounts, { announceIn: general });
  await reaches({
    state: "live",
    destinations: [
      { name: "In the field", problem: "stream_refused" },
      { name: "In the address", problem: "stream_refused" },
      { health: "good" },
    ],
  });
  await ben.hears("message.new");
  const refusals = await Promise.all(
    [
      { address: `http://x.test/${KEY}` },
      { watchUrl: `https://x.test/${KEY}` },
    ].map((more) => addIngest(KEY, more).catch((error) => error)),
  );
  expect(refusals.map(({ code }) => code)).toEqual([
    "ingest_address_invalid",
    "stream_key_exposed",
  ]);

  const everything = [
    log,
    accounts,
    refusals,
    ada.events,
    ben.events,
    await ada.api.listLinkedAccounts(),
    await everyRow(host),
  ];
  expect(JSON.stringify(everything)).not.toContain(KEY);
});

test("when every destination fails each says why, and a mended key works at Reconnect", async () => {
  const { ada, ingest, addIngest, start, offer, reaches } =
    await startStreaming();
  ingest.refusedKeys.add(KEY);
  const wrong = await addIngest(KEY);
  const closed = await addIngest(KEY, {
    address: `rtmp://127.0.0.1:${await freePort()}/live`,
  });
  await start([wrong, closed]);
  await reaches({
    state: "error",
    problem: "destinations_failed",
    destinations: [
      { problem: "stream_refused" },
      { problem: "address_unreachable" },
    ],
  });

  await addIngest("right", { accountId: wrong.id });
  await ada.request({ type: "stream.reconnect" });
  await offer();
  await reaches({ state: "live" });
  expect(ingest.keys).toEqual(["right"]);
});

test("a destination that stalls is dialled again, and the other never notices", async () => {
  const { ingest, addIngest, goLive, offer, reaches, stream, streamUntil } =
    await startStreaming();
  await goLive([await addIngest("stalls"), await addIngest("steady")]);
  await reaches({ destinations: [{ health: "good" }, { health: "good" }] });
  const steady = ingest.socketOf("steady");

  ingest.socketOf("stalls").pause();
  await offer("flood");
  await expect
    .poll(() => stream().destinations[0].health, { timeout: 40_000 })
    .toBe("retrying");
  await streamUntil(() => stream().destinations[0].health === "good");
  expect(ingest.socketOf("steady")).toBe(steady);
  expect(steady.bytesRead).toBeGreaterThan(4_000_000);
});

test("a name that turns private after it was saved is not dialled", async () => {
  let address = "127.0.0.1";
  const { ingest, addIngest, goLive, start, reaches, ada } =
    await startStreaming({ services: { resolver: async () => [address] } });
  const named = { address: ingest.address.replace("127.0.0.1", "ingest.test") };
  const account = await addIngest(KEY, named);
  await ada.api.stopStream({ streamId: (await goLive([account])).id });

  address = "127.0.0.2";
  await expectRefusal(addIngest(KEY, named), "address_not_allowed", {
    field: "address",
  });
  await start([account]);
  await reaches({ destinations: [{ problem: "address_not_allowed" }] });
});

test("the relay gets none of the host's settings, and its crash leaves chat alone", async () => {
  const { ada, ben, general, addIngest, goLive, offer, reaches } =
    await startStreaming();
  await goLive([await addIngest(KEY)]);
  const environment = JSON.parse((await offer()).sdp);
  expect(
    Object.keys(environment).filter((name) => !name.startsWith("_")),
  ).toEqual(["PATH"]);

  await ada.request({
    type: "stream.offer",
    offerId: randomUUID(),
    sdp: "crash",
  });
  await reaches({ state: "error", problem: "relay_stopped" });
  await ada.say(general, "One moment");
  expect((await ben.hears("message.new")).message.body).toBe("One moment");
});

test("without ffmpeg, going live names it and chat works", async () => {
  const { ada, general, addIngest, start } = await startStreaming({
    services: {
      streamPrograms: { relay: FAKE_RELAY, ffmpeg: ["ffmpeg-that-is-absent"] },
    },
  });
  expect(await ada.api.getStreamSupport()).toEqual({ hasFfmpeg: false });
  await expectRefusal(start([await addIngest(KEY)]), "ffmpeg_missing");
  await ada.say(general, "Still here");
});

test("disconnecting a platform stops the stream to it, and signing out stops it all", async () => {
  const { ada, ben, ingest, addIngest, goLive } = await startStreaming();
  const accounts = [await addIngest("one"), await addIngest("two")];
  await goLive(accounts);
  await expect.poll(() => ingest.keys).toEqual(["one", "two"]);
  await ada.api.removeLinkedAccount({ accountId: accounts[0].id });
  await expect.poll(() => ingest.keys).toEqual(["two"]);
  await ada.api.logout();
  await expect.poll(() => ingest.keys).toEqual([]);
  await ben.hears("friend.live", ({ stream }) => stream === null);
});

test("a channel gets one card with a thread, which follows the stream to its end", async () => {
  const { ada, ben, general, clock, addIngest, goLive, offer, reaches } =
    await startStreaming();
  const cards = async () =>
    (await ben.api.listMessages({ conversationId: general })).messages;
  const shows = (state) =>
    expect
      .poll(cards)
      .toMatchObject([
        { stream: { title: "@everyone up", state }, mentions: [] },
      ]);
  const { id } = await goLive([await addIngest(KEY)], {
    title: "@everyone up",
    announceIn: general,
  });
  await shows("live");
  await reaches({ threadId: (await cards())[0].threadId });

  clock.advance(16_000);
  await shows("error");
  await ada.request({ type: "stream.reconnect" });
  await offer();
  await shows("live");
  await ada.api.stopStream({ streamId: id });
  await shows("ended");
});

test("a stream is not started if its channel is closed to the streamer", async () => {
  const { ben, addIngest, start, stream } = await startStreaming();
  const { channels } = await ben.api.createServer({ name: "Ben's own" });
  await expectRefusal(
    start([await addIngest(KEY)], { announceIn: channels[0].id }),
    "not_found",
  );
  expect(stream()).toBeUndefined();
});

test("the card of a stream whose node died ends by itself", async () => {
  const { host, ada, ben, general, clock } = await startStreaming();
  const startedAt = new Date(clock.now()).toISOString();
  const card = {
    id: randomUUID(),
    userId: ada.id,
    title: "Sunrise",
    state: "live",
    startedAt,
    endedAt: null,
    viewers: 3,
    links: [],
  };
  await host.app.write((tx) => postCard(tx, card, general));
  const aMinuteLater = () => {
    clock.advance(60_000);
    return ben.heard("message.update").at(-1)?.message.stream;
  };
  await expect
    .poll(aMinuteLater)
    .toMatchObject({ state: "ended", viewers: null });
});
