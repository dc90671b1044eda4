import { randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { WebSocketServer, type WebSocket } from "ws";
import { CLIENT, StandInPlatform, type Call } from "./StandInPlatform";

const USER = { user_id: "1001", login: "demo_streamer" };
const KEEPALIVE_SEC = 10;
const SENT_INBOUND_TRAFFIC = 4001;

interface Session {
  socket: WebSocket;
  subscriptions: Set<string>;
}

function failure(status: number, message: string, headers = {}): Response {
  return Response.json(
    { status, error: "Error", message },
    { status, headers },
  );
}

function send(socket: WebSocket, type: string, payload = {}, metadata = {}) {
  const all = { message_id: randomUUID(), message_type: type, ...metadata };
  socket.send(JSON.stringify({ metadata: all, payload }));
}

/** Helix and EventSub, as Twitch documents them. */
export class StandInTwitch extends StandInPlatform {
  readonly name = "Twitch";
  readonly sessions = new Map<string, Session>();
  /** Until then, Helix answers 429. */
  limitedUntil = 0;
  sendsKeepalives = true;
  private scopes: string[] = [];
  private readonly events = new WebSocketServer({ server: this.server }).on(
    "connection",
    (socket, request: IncomingMessage) =>
      this.welcome(socket, request.url?.split("?resume=")[1]),
  );

  override stop(): void {
    this.dropSockets();
    super.stop();
  }

  say(author: string, words: string, id: string = randomUUID()): string {
    this.notify("channel.chat.message", {
      message_id: id,
      chatter_user_id: `id-${author}`,
      chatter_user_name: author,
      message: { text: words, fragments: [{ type: "text", text: words }] },
    });
    return id;
  }

  notify(type: string, event: object): void {
    for (const { socket, subscriptions } of this.sessions.values()) {
      if (subscriptions.has(type))
        send(socket, "notification", { event }, { subscription_type: type });
    }
  }

  askToReconnect(): void {
    for (const [id, { socket }] of this.sessions) {
      const reconnect_url = `${this.url.replace("http", "ws")}/ws?resume=${id}`;
      const session = { id, keepalive_timeout_seconds: null, reconnect_url };
      send(socket, "session_reconnect", { session });
    }
  }

  dropSockets(): void {
    for (const socket of this.events.clients) socket.terminate();
  }

  protected grant(form: URLSearchParams, consent?: Call["query"]): object {
    this.refreshTokens.delete(form.get("refresh_token") ?? "");
    this.scopes = consent?.scope?.split(" ") ?? this.scopes;
    return { refresh_token: this.newRefreshToken(), scope: this.scopes };
  }

  protected answer(call: Call): Response {
    if (call.route === "GET /ingests") {
      const url_template_secure = `${this.sink.address}/{stream_key}`;
      return Response.json({ ingests: [{ url_template_secure }] });
    }
    if (call.route === "GET /oauth2/validate" && this.isSignedIn(call, "OAuth"))
      return Response.json({ ...USER, scopes: this.scopes });
    if (!this.isSignedIn(call) || call.headers["client-id"] !== CLIENT.id)
      return failure(401, "Invalid OAuth token");
    if (this.clock.now() < this.limitedUntil) {
      const reset = Math.ceil(this.limitedUntil / 1000);
      return failure(429, "Too many requests", { "ratelimit-reset": reset });
    }
    return this.helix(call);
  }

  private helix({ route, query, body }: Call): Response {
    const may = (scope: string, userId = query.broadcaster_id) =>
      this.scopes.includes(scope) && userId === USER.user_id;

    if (route === "GET /helix/streams" && query.user_id === USER.user_id) {
      const data = this.viewers > 0 ? [{ viewer_count: this.viewers }] : [];
      return Response.json({ data, pagination: {} });
    }
    if (route === "GET /helix/streams/key" && may("channel:read:stream_key")) {
      return this.isEnabled
        ? Response.json({ data: [{ stream_key: this.key }] })
        : failure(403, "Two-factor authentication is required");
    }
    if (route === "PATCH /helix/channels" && may("channel:manage:broadcast")) {
      this.title = (JSON.parse(body) as { title: string }).title;
      return new Response(null, { status: 204 });
    }
    if (route === "POST /helix/eventsub/subscriptions") {
      const { type, condition, transport } = JSON.parse(body) as {
        type: string;
        condition: { user_id: string };
        transport: { session_id: string };
      };
      const held = this.sessions.get(transport.session_id)?.subscriptions;
      if (!held) return failure(400, "The session does not exist");
      if (!may("user:read:chat", condition.user_id))
        return failure(403, "Missing scope");
      if (held.has(type)) return failure(409, "It already exists");
      held.add(type);
      return Response.json({ data: [{ type }] }, { status: 202 });
    }
    return failure(400, "Unknown route, broadcaster or scope");
  }

  private welcome(socket: WebSocket, id: string = randomUUID()): void {
    const subscriptions = this.sessions.get(id)?.subscriptions ?? new Set();
    this.sessions.set(id, { socket, subscriptions });
    const session = {
      id,
      keepalive_timeout_seconds: KEEPALIVE_SEC,
      reconnect_url: null,
    };
    send(socket, "session_welcome", { session });

    const pulse = setInterval(() => {
      if (this.sendsKeepalives) send(socket, "session_keepalive");
    }, KEEPALIVE_SEC * 1000);
    socket
      .on("message", () => socket.close(SENT_INBOUND_TRAFFIC))
      .on("close", () => {
        clearInterval(pulse);
        if (this.sessions.get(id)?.socket === socket) this.sessions.delete(id);
      });
  }
}
