import { z } from "zod";
import { refuse } from "../../failures";
import { readAnswer } from "../../linked/providers";
import { wait } from "../wait";
import type { Broadcast, BroadcastRequest, ChatNews } from "./platform";
import { callYouTube, UNITS } from "./youtube-api";

/** YouTube's own suggestion can spend a day's quota within the hour. */
const SHORTEST_POLL_MS = 5000;

const itemSchema = z.object({
  id: z.string(),
  snippet: z.object({
    displayMessage: z.string().optional(),
    messageDeletedDetails: z
      .object({ deletedMessageId: z.string() })
      .optional(),
    userBannedDetails: z
      .object({ bannedUserDetails: z.object({ channelId: z.string() }) })
      .optional(),
  }),
  authorDetails: z
    .object({ channelId: z.string(), displayName: z.string() })
    .optional(),
});

const pageAnswer = z.object({
  items: z.array(itemSchema).default([]),
  nextPageToken: z.string().optional(),
  pollingIntervalMillis: z.number().default(0),
  offlineAt: z.string().optional(),
});

function newsIn(items: z.infer<typeof itemSchema>[]): ChatNews {
  const news: ChatNews = { lines: [], removed: [] };
  for (const { id, snippet, authorDetails } of items) {
    const removedId =
      snippet.messageDeletedDetails?.deletedMessageId ??
      snippet.userBannedDetails?.bannedUserDetails.channelId;
    if (removedId) {
      news.removed.push(removedId);
    } else if (snippet.displayMessage && authorDetails) {
      news.lines.push({
        id,
        platform: "youtube",
        authorId: authorDetails.channelId,
        author: authorDetails.displayName,
        text: snippet.displayMessage,
      });
    }
  }
  return news;
}

/** Keeps its place between calls, so a failure loses no line and repeats none. */
export function youTubeChatReader(
  request: BroadcastRequest,
  liveChatId: string,
): Broadcast["readChat"] {
  let pageToken: string | undefined;
  return async (listener, signal) => {
    while (!signal.aborted) {
      const response = await callYouTube(request, {
        path: "/liveChat/messages",
        query: {
          liveChatId,
          part: "snippet,authorDetails",
          ...(pageToken && { pageToken }),
        },
        units: UNITS.chat,
      });
      const page = await readAnswer(response, pageAnswer);
      pageToken = page.nextPageToken ?? pageToken;
      listener(newsIn(page.items));
      if (page.offlineAt) refuse("platform_chat_closed");
      const waitMs = Math.max(page.pollingIntervalMillis, SHORTEST_POLL_MS);
      await wait(request.app.clock, waitMs, signal);
    }
  };
}
