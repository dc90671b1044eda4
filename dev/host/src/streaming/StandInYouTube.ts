import { randomUUID } from "node:crypto";
import { StandInPlatform, type Call } from "./StandInPlatform";

const CHAT_PAGE = 20;

function failure(code: number, reason: string): Response {
  const errors = [{ domain: "youtube", reason }];
  return Response.json(
    { error: { code, message: reason, errors } },
    { status: code },
  );
}

function costOf(route: string): number {
  if (route === "GET /v3/liveChat/messages") return 5;
  return route.startsWith("GET") ? 1 : 50;
}

/** The Live Streaming API, as YouTube documents it. */
export class StandInYouTube extends StandInPlatform {
  readonly name = "YouTube";
  readonly broadcasts = new Map<string, "created" | "bound" | "complete">();
  quotaLeft = 10_000;
  pollingIntervalMillis = 2000;
  /** The reason with which the next read of the chat fails. */
  chatFault: string | undefined;
  private chat: object[] = [];

  say(author: string, words: string): string {
    return this.post(author, {
      type: "textMessageEvent",
      displayMessage: words,
    });
  }

  ban(author: string): void {
    this.post("moderator", {
      type: "userBannedEvent",
      userBannedDetails: { bannedUserDetails: { channelId: `UC${author}` } },
    });
  }

  protected grant(_form: URLSearchParams, consent?: Call["query"]): object {
    return consent?.access_type === "offline" && consent.prompt === "consent"
      ? { refresh_token: this.newRefreshToken() }
      : {};
  }

  protected answer(call: Call): Response {
    const { route, query, body } = call;
    const { id = "" } = query;
    if (!this.isSignedIn(call)) return failure(401, "authError");
    this.quotaLeft -= costOf(route);
    if (this.quotaLeft < 0) return failure(403, "quotaExceeded");

    switch (route) {
      case "GET /v3/channels":
        return Response.json({
          items: [{ id: "UCdemo", snippet: { title: "Demo Channel" } }],
        });
      case "POST /v3/liveBroadcasts":
        return this.createBroadcast(body);
      case "POST /v3/liveStreams": {
        const ingestionInfo = {
          streamName: this.key,
          rtmpsIngestionAddress: this.sink.address,
        };
        return Response.json({ id: randomUUID(), cdn: { ingestionInfo } });
      }
      case "POST /v3/liveBroadcasts/bind":
        return this.move(id, "created", "bound");
      case "POST /v3/liveBroadcasts/transition":
        return this.move(id, "bound", "complete");
      case "DELETE /v3/liveBroadcasts":
        this.broadcasts.delete(id);
        return new Response(null, { status: 204 });
      case "GET /v3/videos": {
        const concurrentViewers =
          this.viewers > 0 ? String(this.viewers) : undefined;
        return Response.json({
          items: [{ liveStreamingDetails: { concurrentViewers } }],
        });
      }
      case "GET /v3/liveChat/messages":
        return this.chatPage(Number(query.pageToken ?? 0));
      default:
        return failure(404, "notFound");
    }
  }

  private post(author: string, snippet: object): string {
    const id = randomUUID();
    const authorDetails = { channelId: `UC${author}`, displayName: author };
    this.chat.push({ id, snippet, authorDetails });
    return id;
  }

  private createBroadcast(body: string): Response {
    const { title } = (JSON.parse(body) as { snippet: { title: string } })
      .snippet;
    if (!this.isEnabled) return failure(403, "liveStreamingNotEnabled");
    if (/[<>]/.test(title)) return failure(400, "invalidTitle");
    const id = randomUUID();
    this.title = title;
    this.chat = [];
    this.broadcasts.set(id, "created");
    return Response.json({ id, snippet: { title, liveChatId: `chat-${id}` } });
  }

  private move(id: string, from: string, to: "bound" | "complete"): Response {
    const status = this.broadcasts.get(id);
    if (status === to) return failure(403, "redundantTransition");
    if (status !== from) return failure(403, "invalidTransition");
    this.broadcasts.set(id, to);
    return Response.json({ id });
  }

  private chatPage(from: number): Response {
    const { chatFault, pollingIntervalMillis } = this;
    this.chatFault = undefined;
    if (chatFault) return failure(403, chatFault);
    const items = this.chat.slice(from, from + CHAT_PAGE);
    const nextPageToken = String(from + items.length);
    return Response.json({ items, nextPageToken, pollingIntervalMillis });
  }
}
