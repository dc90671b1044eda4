import type { LiveStream, StreamCard } from "@bandstand/protocol";
import type { App } from "../app";

/** By user, for every node of the host. */
const STREAMS = "streams";
export const RENEW_EVERY_MS = 10_000;
/** How long the stream of a node that died keeps its user from starting another. */
const LIFE_MS = 3 * RENEW_EVERY_MS;

/** Of several devices that start at once, one gets true. */
export function claimStream(app: App, stream: LiveStream): Promise<boolean> {
  const json = JSON.stringify(stream);
  return app.services.state.claim(STREAMS, stream.userId, json, LIFE_MS);
}

export async function recordStream(
  app: App,
  stream: LiveStream,
): Promise<void> {
  const { state } = app.services;
  if (stream.state === "ended") await state.take(STREAMS, stream.userId);
  else await state.set(STREAMS, stream.userId, JSON.stringify(stream), LIFE_MS);
}

export async function streamOf(
  app: App,
  userId: string,
): Promise<LiveStream | undefined> {
  const json = await app.services.state.get(STREAMS, userId);
  return json ? (JSON.parse(json) as LiveStream) : undefined;
}

export async function allStreams(app: App): Promise<LiveStream[]> {
  const all = await app.services.state.getAll(STREAMS);
  return [...all.values()].map((json) => JSON.parse(json) as LiveStream);
}

export function cardOf(stream: LiveStream): StreamCard {
  const { id, userId, title, state, startedAt, endedAt, viewers } = stream;
  const links = stream.destinations.flatMap(({ platform, watchUrl, health }) =>
    watchUrl && state === "live" && health !== "failed"
      ? { platform, url: watchUrl }
      : [],
  );
  return { id, userId, title, state, startedAt, endedAt, viewers, links };
}
