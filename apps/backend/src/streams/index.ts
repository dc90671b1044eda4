import {
  isForStreaming,
  type EventOf,
  type LiveStream,
} from "@bandstand/protocol";
import type { App, Feature } from "../app";
import { unique } from "../collections";
import { refuse } from "../failures";
import { friendIdsOf } from "../friends/queries";
import type { RouteCall } from "../http/Router";
import { ownLinkedAccount } from "../linked/accounts";
import { toUser } from "../realtime/topics";
import { accessForCard, checkCard } from "./card";
import { sendOrder, type Order } from "./orders";
import { PLATFORM_ADDRESSES } from "./platforms/platform";
import { saveIngest } from "./platforms/rtmp";
import { offerTwitch } from "./platforms/twitch";
import { offerYouTube } from "./platforms/youtube";
import { ffmpegCheck, STREAM_PROGRAMS } from "./programs";
import { allStreams, cardOf, claimStream, streamOf } from "./registry";
import { streamSettings } from "./settings";
import { Stream } from "./Stream";

/** Each of these starts processes. */
const STARTS = { count: 10, periodMs: 60_000, burst: 10 };
const ORDERS = { count: 2, periodMs: 1000, burst: 30 };

async function prepare(
  app: App,
  { userId, deviceId, input }: RouteCall<"startStream">,
): Promise<Stream> {
  const accounts = await Promise.all(
    unique(input.accountIds).map((id) => ownLinkedAccount(app, userId, id)),
  );
  if (!accounts.every(isForStreaming)) refuse("not_found");
  if (input.announceIn)
    await accessForCard(app, { userId, title: input.title }, input.announceIn);
  const { displayName: name } = await app.db
    .selectFrom("users")
    .select("displayName")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return new Stream(app, { userId, deviceId, name }, input, accounts);
}

function carryStreams(app: App): void {
  const carried = new Set<Stream>();
  const hasFfmpeg = ffmpegCheck(app);

  app.route("getStreamSupport", async () => ({ hasFfmpeg: await hasFfmpeg() }));
  app.route("startStream", async (call): Promise<LiveStream> => {
    await app.limit(`stream-starts:${call.userId}`, STARTS);
    if (!(await hasFfmpeg())) refuse("ffmpeg_missing");
    if (await streamOf(app, call.userId)) refuse("already_live");
    const stream = await prepare(app, call);
    if (carried.size >= app.settings.MAX_STREAMS) refuse("streams_full");
    carried.add(stream);
    try {
      if (!(await claimStream(app, stream.view))) refuse("already_live");
      stream.start(() => carried.delete(stream));
    } catch (error) {
      carried.delete(stream);
      throw error;
    }
    return stream.view;
  });
  app.hooks.add("shutdown", () => carried.forEach((stream) => stream.end()));
}

function passOrders(app: App): void {
  async function command(userId: string, order: Order): Promise<void> {
    await app.limit(`stream-orders:${userId}`, ORDERS);
    if (!(await streamOf(app, userId))) refuse("not_found");
    await sendOrder(app, userId, order);
  }

  app.command("stream.offer", ({ userId, deviceId, input: { offerId, sdp } }) =>
    command(userId, { kind: "offer", deviceId, offerId, sdp }),
  );
  app.command("stream.cover", ({ userId, deviceId, input: { isUp } }) =>
    command(userId, { kind: "cover", deviceId, isUp }),
  );
  app.command("stream.reconnect", async ({ userId, deviceId }) => {
    await app.limit(`stream-starts:${userId}`, STARTS);
    await command(userId, { kind: "reconnect", deviceId });
  });
  app.route("stopStream", ({ userId, input: { streamId } }) =>
    sendOrder(app, userId, { kind: "stop", streamId }),
  );
  app.hooks.add("sessionsEnding", (tx, userId, deviceIds) => {
    tx.afterCommit(() =>
      sendOrder(app, userId, { kind: "signed-out", deviceIds }),
    );
    return Promise.resolve();
  });
  app.hooks.add("unlinking", (tx, { userId, id: accountId }) =>
    tx.afterCommit(() =>
      sendOrder(app, userId, { kind: "unlinked", accountId }),
    ),
  );
}

async function snapshotFor(
  app: App,
  userId: string,
): Promise<Partial<EventOf<"ready">>> {
  const all = await allStreams(app);
  if (all.length === 0) return {};
  const friendIds = await friendIdsOf(app, userId);
  const friends = all
    .filter((one) => one.state === "live" && friendIds.includes(one.userId))
    .map(cardOf);
  const own = all.find((one) => one.userId === userId);
  if (own) await sendOrder(app, userId, { kind: "recap" });
  return { streams: { own, friends } };
}

async function introduce(
  app: App,
  userId: string,
  friendId: string,
): Promise<void> {
  const stream = await streamOf(app, friendId);
  if (stream?.state !== "live") return;
  await app.announce(toUser(userId), {
    type: "friend.live",
    userId: friendId,
    stream: cardOf(stream),
  });
}

export const streams: Feature = {
  settings: streamSettings,
  services: {
    streamPrograms: () => STREAM_PROGRAMS,
    platformAddresses: () => PLATFORM_ADDRESSES,
  },
  register(app) {
    offerTwitch(app);
    offerYouTube(app);
    app.route("saveIngest", (call) => saveIngest(app, call));
    carryStreams(app);
    passOrders(app);
    app.jobs.handle("checkStreamCard", (check) => checkCard(app, check));
    app.hooks.add("ready", ({ userId }) => snapshotFor(app, userId));
    app.hooks.add("friendshipChanged", (tx, userId, otherId, state) => {
      if (state === "accepted")
        tx.afterCommit(() => introduce(app, userId, otherId));
      return Promise.resolve();
    });
  },
};
