import { parseIngest, type Ingest } from "@bandstand/protocol";
import { z } from "zod";
import type { App } from "../../app";
import { refuse } from "../../failures";
import { readAnswer } from "../../linked/providers";
import { toInstant } from "../../services/clock";
import type { Broadcast, BroadcastRequest } from "./platform";
import {
  accepted,
  callYouTube,
  sendToYouTube,
  UNITS,
  YouTubeRefusal,
} from "./youtube-api";
import { youTubeChatReader } from "./youtube-chat";

const WRITE = { method: "POST", units: UNITS.write } as const;

const channelsAnswer = z.object({
  items: z
    .array(
      z.object({ id: z.string(), snippet: z.object({ title: z.string() }) }),
    )
    .default([]),
});
const broadcastAnswer = z.object({
  id: z.string(),
  snippet: z.object({ liveChatId: z.string().optional() }),
});
const streamAnswer = z.object({
  id: z.string(),
  cdn: z.object({
    ingestionInfo: z.object({
      streamName: z.string(),
      rtmpsIngestionAddress: z.string(),
    }),
  }),
});
const videosAnswer = z.object({
  items: z.array(
    z.object({
      // A string, and absent when nobody is watching.
      liveStreamingDetails: z
        .object({ concurrentViewers: z.coerce.number().int().optional() })
        .optional(),
    }),
  ),
});

export function offerYouTube(app: App): void {
  const { YOUTUBE_CLIENT_ID, YOUTUBE_CLIENT_SECRET } = app.settings;
  if (!YOUTUBE_CLIENT_ID || !YOUTUBE_CLIENT_SECRET) return;
  const { authorize, token } = app.services.platformAddresses.youtube;
  app.hooks.add("oauthProvider", {
    name: "youtube",
    clientId: YOUTUBE_CLIENT_ID,
    clientSecret: YOUTUBE_CLIENT_SECRET,
    authorizeUrl: authorize,
    // Without these, linking a second time gives no refresh token.
    authorizeParams: { access_type: "offline", prompt: "consent" },
    tokenUrl: token,
    scopes: ["https://www.googleapis.com/auth/youtube"],
    async identify(accessToken) {
      const response = await sendToYouTube(app, accessToken, {
        path: "/channels",
        query: { part: "snippet", mine: "true" },
      }).then(accepted);
      const { items } = await readAnswer(response, channelsAnswer);
      const channel = items[0] ?? refuse("platform_not_ready");
      return { externalId: channel.id, name: channel.snippet.title };
    },
  });
}

async function bindIngest(
  request: BroadcastRequest,
  id: string,
): Promise<Ingest> {
  const response = await callYouTube(request, {
    ...WRITE,
    path: "/liveStreams",
    query: { part: "snippet,cdn,contentDetails" },
    body: {
      snippet: { title: "Bandstand" },
      cdn: {
        ingestionType: "rtmp",
        resolution: "variable",
        frameRate: "variable",
      },
      contentDetails: { isReusable: false },
    },
  });
  const stream = await readAnswer(response, streamAnswer);
  await callYouTube(request, {
    ...WRITE,
    path: "/liveBroadcasts/bind",
    query: { id, streamId: stream.id, part: "id" },
  });
  const { rtmpsIngestionAddress, streamName } = stream.cdn.ingestionInfo;
  return (
    parseIngest(rtmpsIngestionAddress, streamName) ??
    refuse("linked_service_failed")
  );
}

async function discard(request: BroadcastRequest, id: string): Promise<void> {
  const path = "/liveBroadcasts";
  await callYouTube(request, {
    ...WRITE,
    method: "DELETE",
    path,
    query: { id },
  });
}

async function complete(request: BroadcastRequest, id: string): Promise<void> {
  try {
    await callYouTube(request, {
      ...WRITE,
      path: "/liveBroadcasts/transition",
      query: { id, broadcastStatus: "complete", part: "status" },
    });
  } catch (error) {
    const reason = error instanceof YouTubeRefusal && error.reason;
    if (reason !== "redundantTransition") throw error;
  }
}

async function countViewers(
  request: BroadcastRequest,
  id: string,
): Promise<number> {
  const response = await callYouTube(request, {
    path: "/videos",
    query: { id, part: "liveStreamingDetails" },
    units: UNITS.list,
  });
  const { items } = await readAnswer(response, videosAnswer);
  return items[0]?.liveStreamingDetails?.concurrentViewers ?? 0;
}

export async function openYouTube(
  request: BroadcastRequest,
): Promise<Broadcast> {
  const { app, title } = request;
  const response = await callYouTube(request, {
    ...WRITE,
    path: "/liveBroadcasts",
    query: { part: "snippet,status,contentDetails" },
    body: {
      snippet: {
        // YouTube refuses a title with angle brackets.
        title: title.replaceAll("<", "‹").replaceAll(">", "›"),
        scheduledStartTime: toInstant(app.now),
      },
      status: { privacyStatus: "public", selfDeclaredMadeForKids: false },
      contentDetails: {
        enableAutoStart: true,
        // A broadcast that has stopped cannot start again, and Reconnect needs it to.
        enableAutoStop: false,
        monitorStream: { enableMonitorStream: false },
      },
    },
  });
  const { id, snippet } = await readAnswer(response, broadcastAnswer);
  const ingest = await bindIngest(request, id).catch((error: unknown) => {
    app.background(discard(request, id));
    throw error;
  });
  const { watch } = app.services.platformAddresses.youtube;
  return {
    ingest,
    watchUrl: `${watch}?v=${encodeURIComponent(id)}`,
    countViewers: () => countViewers(request, id),
    readChat: snippet.liveChatId
      ? youTubeChatReader(request, snippet.liveChatId)
      : undefined,
    // One that never began cannot be completed, and would be listed as upcoming for ever.
    end: (hasAired) => (hasAired ? complete : discard)(request, id),
  };
}
