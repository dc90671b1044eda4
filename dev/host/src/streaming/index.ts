import { createRequire } from "node:module";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { Services } from "@bandstand/backend";
import { systemClock, type Clock } from "@bandstand/client";
import { CLIENT, type Sink } from "./StandInPlatform";
import { StandInTwitch } from "./StandInTwitch";
import { StandInYouTube } from "./StandInYouTube";

export { FakeIngest } from "./FakeIngest";
export { RtmpSink } from "./RtmpSink";

type Programs = Services["streamPrograms"];

function node(script: string, ...flags: string[]): Programs["relay"] {
  return [
    process.execPath,
    ...flags,
    fileURLToPath(new URL(script, import.meta.url)),
  ];
}

/** The real relay, for a backend that has not been built. */
const RELAY_FROM_SOURCE = node(
  "../../../../apps/backend/src/streams/relay/relay.ts",
  "--import",
  pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href,
);
export const FAKE_RELAY = node("./fake-relay.js");
export const FAKE_FFMPEG = node("./fake-ffmpeg.js");

interface Options extends Partial<Programs> {
  openSink: () => Sink | Promise<Sink>;
  clock?: Clock;
}

/** Starts stand-ins for Twitch and YouTube, and gives what points a backend at them. */
export async function startPlatforms({
  openSink,
  clock = systemClock,
  relay = RELAY_FROM_SOURCE,
  ffmpeg = ["ffmpeg"],
}: Options) {
  const twitch = await new StandInTwitch(await openSink(), clock).start();
  const youtube = await new StandInYouTube(await openSink(), clock).start();
  return {
    twitch,
    youtube,
    settings: {
      OUTBOUND_ALLOW: "127.0.0.1,::1",
      TWITCH_CLIENT_ID: CLIENT.id,
      TWITCH_CLIENT_SECRET: CLIENT.secret,
      YOUTUBE_CLIENT_ID: CLIENT.id,
      YOUTUBE_CLIENT_SECRET: CLIENT.secret,
    },
    services: {
      streamPrograms: { relay, ffmpeg },
      platformAddresses: {
        twitch: {
          oauth: `${twitch.url}/oauth2`,
          api: `${twitch.url}/helix`,
          ingests: `${twitch.url}/ingests`,
          events: `${twitch.url.replace("http", "ws")}/ws`,
          watch: `${twitch.url}/watch`,
        },
        youtube: {
          authorize: `${youtube.url}/oauth2/authorize`,
          token: `${youtube.url}/oauth2/token`,
          api: `${youtube.url}/v3`,
          watch: `${youtube.url}/watch`,
        },
      },
    } satisfies Partial<Services>,
    stop: () => {
      twitch.stop();
      youtube.stop();
    },
  };
}
