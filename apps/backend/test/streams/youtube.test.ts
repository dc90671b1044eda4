import { expect, test } from "vitest";
import { link, startStreaming } from "./helpers";

const READ_CHAT = "GET /v3/liveChat/messages";

async function liveOnYouTube(settings = {}) {
  const world = await startStreaming({ settings });
  const { ada, youtube, goLive } = world;
  youtube.viewers = 30;
  youtube.pollingIntervalMillis = 9000;
  const { id } = await goLive([await link(ada, "youtube")], {
    title: "I <3 hills",
  });
  await expect.poll(() => youtube.callsTo(READ_CHAT)).toHaveLength(1);
  const broadcasts = () => [...youtube.broadcasts.values()];
  return {
    ...world,
    broadcasts,
    stop: () => ada.api.stopStream({ streamId: id }),
  };
}

test("one YouTube broadcast is made, kept through Reconnect and completed", async () => {
  const { ada, youtube, ingest, clock, reaches, offer, broadcasts, stop } =
    await liveOnYouTube();
  expect([youtube.title, ...ingest.keys]).toEqual(["I ‹3 hills", youtube.key]);
  await reaches({ viewers: 30 });

  youtube.viewers = 0;
  clock.advance(16_000);
  await ada.request({ type: "stream.reconnect" });
  await offer();
  await reaches({ state: "live", viewers: 0 });
  expect(broadcasts()).toEqual(["bound"]);
  await stop();
  await expect.poll(broadcasts).toEqual(["complete"]);
});

test("chat is read page by page at YouTube's pace, and keeps its place through a rate limit", async () => {
  const { ada, youtube, stream, streamUntil, chat } = await liveOnYouTube();
  const said = Array.from({ length: 45 }, (_, index) => `line ${index}`);
  for (const words of said) youtube.say("fern", words);
  expect(await streamUntil(() => chat().length > 0)).toBeGreaterThanOrEqual(
    9000,
  );

  youtube.chatFault = "rateLimitExceeded";
  await streamUntil(() => chat().length >= said.length);
  expect(chat()).toEqual(said.map((words) => `youtube fern: ${words}`));

  youtube.ban("fern");
  await streamUntil(() =>
    ada.heard("stream.chat").at(-1).removed.includes("UCfern"),
  );
  expect(stream().destinations[0].chatProblem).toBeNull();
});

test("when YouTube says the quota is spent, chat stops asking and video goes on", async () => {
  const { youtube, clock, stream, streamUntil } = await liveOnYouTube();
  youtube.quotaLeft = 0;
  await streamUntil(() => stream().destinations[0].chatProblem);
  const asked = youtube.callsTo(READ_CHAT).length;
  const later = clock.now() + 30_000;
  await streamUntil(() => clock.now() > later);
  expect(youtube.callsTo(READ_CHAT)).toHaveLength(asked);
  expect(stream()).toMatchObject({
    state: "live",
    destinations: [{ health: "good", chatProblem: "platform_quota_spent" }],
  });
});

test("chat leaves enough of the day's quota to end the broadcast", async () => {
  const { youtube, stream, streamUntil, broadcasts, stop } =
    await liveOnYouTube({ YOUTUBE_DAILY_QUOTA: "260" });
  youtube.quotaLeft -= 10_000 - 260;
  await streamUntil(
    () => stream().destinations[0].chatProblem === "platform_quota_spent",
  );
  await stop();
  await expect.poll(broadcasts).toEqual(["complete"]);
});

test("a channel without live streaming says so, and a broadcast that never aired is deleted", async () => {
  const { ada, youtube, ingest, start, offer, reaches } =
    await startStreaming();
  youtube.isEnabled = false;
  const { id } = await start([await link(ada, "youtube")]);
  await reaches({ destinations: [{ problem: "platform_not_ready" }] });

  youtube.isEnabled = true;
  ingest.refusedKeys.add(youtube.key);
  await ada.request({ type: "stream.reconnect" });
  await offer();
  await reaches({ destinations: [{ problem: "stream_refused" }] });
  expect(youtube.broadcasts.size).toBe(1);
  await ada.api.stopStream({ streamId: id });
  await expect.poll(() => youtube.broadcasts.size).toBe(0);
});
