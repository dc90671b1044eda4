import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import {
  FAKE_FFMPEG,
  FAKE_RELAY,
  FakeIngest,
  startPlatforms,
  type MemoryBackendOptions,
  type ScriptedUser,
} from "@bandstand/dev-host";
import { expect, onTestFinished } from "vitest";
import { ManualClock, startCommunity } from "../helpers";

const UNHURRIED_MS = 30_000;

/** Goes through a platform's consent page, and gives the address at which the app is opened again. */
export async function consent(
  user: ScriptedUser,
  provider: string,
  returnTo: "pc" | "phone" = "pc",
) {
  const { url } = await user.api.beginAuthorization({ provider, returnTo });
  const page = await (await fetch(url)).text();
  const allow = /href="([^"]+)">Allow/.exec(page)[1].replaceAll("&#38;", "&");
  const { headers } = await fetch(allow, { redirect: "manual" });
  const back = new URL(headers.get("location"), user.host);
  return { back, answer: Object.fromEntries(back.searchParams) };
}

export async function link(user: ScriptedUser, provider: string) {
  return user.api.finishAuthorization((await consent(user, provider)).answer);
}

/** Ada can stream, and Ben is her friend. Only a test moves the clock. */
export async function startStreaming({
  settings,
  services,
}: MemoryBackendOptions = {}) {
  // Noon in California, so that no test meets the turn of YouTube's day.
  const clock = new ManualClock(new Date().setUTCHours(20));
  const ingest = await FakeIngest.start();
  const platforms = await startPlatforms({
    openSink: () => ingest,
    clock,
    relay: FAKE_RELAY,
    ffmpeg: FAKE_FFMPEG,
  });
  onTestFinished(platforms.stop);
  const log: string[] = [];
  const community = await startCommunity({
    clock,
    logStream: { write: (line) => log.push(line) },
    settings: {
      HEARTBEAT_MS: "1000000000",
      ...platforms.settings,
      ...settings,
    },
    services: { ...platforms.services, ...services },
  });
  const { ada, ben } = community;
  await ada.api.requestFriend({ username: ben.login.username });
  await ben.api.acceptFriend({ userId: ada.id });

  const stream = () => ada.heard("stream.update").at(-1)?.stream;
  const reaches = (facts: object) => expect.poll(stream).toMatchObject(facts);

  const addIngest = (key: string, more = {}, user = ada) =>
    user.api.saveIngest({
      name: "Backyard",
      address: ingest.address,
      key,
      watchUrl: "",
      ...more,
    });

  /** To the fake relay, this is also media arriving. */
  async function offer(sdp = "offer", user = ada) {
    const offerId = randomUUID();
    await user.request({ type: "stream.offer", offerId, sdp });
    return user.hears("stream.answer", (answer) => answer.offerId === offerId);
  }

  async function start(accounts: { id: string }[], setup = {}) {
    const started = await ada.api.startStream({
      accountIds: accounts.map(({ id }) => id),
      title: "Sunrise",
      ...setup,
    });
    await reaches({ id: started.id });
    await ada.request({
      type: "stream.offer",
      offerId: randomUUID(),
      sdp: "offer",
    });
    return started;
  }

  async function goLive(accounts: { id: string }[], setup = {}) {
    const started = await start(accounts, setup);
    await reaches({ state: "live" });
    return started;
  }

  /** Lets time pass, a second at a time and with media arriving, until something holds. Gives how long it took. */
  async function streamUntil(holds: () => unknown) {
    const began = clock.now();
    const step = async () => {
      if (holds()) return true;
      await offer();
      clock.advance(1000);
      // Real processes and requests must not be outrun by their deadlines and retries.
      if (clock.now() - began < UNHURRIED_MS) await sleep(150);
    };
    await expect.poll(step, { timeout: 40_000 }).toBe(true);
    return clock.now() - began;
  }

  const chat = () =>
    ada
      .heard("stream.chat")
      .flatMap(({ lines }) => lines)
      .map(({ platform, author, text }) => `${platform} ${author}: ${text}`);

  const { twitch, youtube } = platforms;
  return {
    ...community,
    twitch,
    youtube,
    clock,
    ingest,
    log,
    stream,
    reaches,
    addIngest,
    offer,
    start,
    goLive,
    streamUntil,
    chat,
  };
}
