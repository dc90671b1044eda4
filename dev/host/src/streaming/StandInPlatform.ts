import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import type { Clock } from "@bandstand/client";
import { consentPage, watchPage } from "./pages";

export const CLIENT = { id: "stand-in-client", secret: "stand-in-secret" };
const TOKEN_LIFE_SEC = 3600;

export interface Call {
  /** Such as `GET /helix/streams`. */
  route: string;
  query: Record<string, string | undefined>;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Sink {
  address: string;
  /** Plays what is arriving, for as long as the response is open. */
  play?: (response: ServerResponse) => void;
}

/** What the stand-ins for Twitch and YouTube share: OAuth for one account, and a page to watch and chat on. */
export abstract class StandInPlatform {
  url = "";
  title = "";
  viewers = 0;
  isEnabled = true;
  readonly key = `live_${randomUUID()}`;
  readonly calls: Call[] = [];
  /** By access token, when it expires. */
  readonly tokens = new Map<string, number>();
  readonly refreshTokens = new Set<string>();
  protected readonly server = createServer(
    (request, response) => void this.serve(request, response),
  );
  private readonly codes = new Map<string, Call["query"]>();

  abstract readonly name: string;
  abstract say(author: string, words: string): string;
  protected abstract answer(call: Call): Response;
  /** The fields of a token answer in which platforms differ. There is no consent at a refresh. */
  protected abstract grant(
    form: URLSearchParams,
    consent?: Call["query"],
  ): object;

  constructor(
    protected readonly sink: Sink,
    protected readonly clock: Clock,
  ) {}

  async start(): Promise<this> {
    await once(this.server.listen(0, "127.0.0.1"), "listening");
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  /** As when the user withdraws their consent on the platform. */
  revoke(): void {
    this.tokens.clear();
    this.refreshTokens.clear();
  }

  callsTo(route: string): Call[] {
    return this.calls.filter((call) => call.route === route);
  }

  protected isSignedIn({ headers }: Call, scheme = "Bearer"): boolean {
    const [given, token = ""] = headers.authorization?.split(" ") ?? [];
    return given === scheme && this.clock.now() < (this.tokens.get(token) ?? 0);
  }

  protected newRefreshToken(): string {
    const token = randomUUID();
    this.refreshTokens.add(token);
    return token;
  }

  private async serve(request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(request.url ?? "", this.url);
    const call = {
      route: `${request.method ?? ""} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body: await text(request),
    };
    if (call.route === "GET /video" && this.sink.play) {
      this.viewers++;
      this.sink.play(response.on("close", () => this.viewers--));
      return;
    }
    this.calls.push(call);
    const answer = this.route(call);
    response
      .writeHead(answer.status, Object.fromEntries(answer.headers))
      .end(await answer.text());
  }

  private route(call: Call): Response {
    const form = new URLSearchParams(call.body);
    if (call.route.startsWith("GET /watch")) return watchPage(this);
    switch (call.route) {
      case "GET /oauth2/authorize":
        return this.askConsent(call.query);
      case "POST /oauth2/token":
        return this.issueToken(form);
      case "POST /say":
        this.say("demo_viewer", form.get("words") ?? "");
        return new Response(null, { status: 204 });
      default:
        return this.answer(call);
    }
  }

  private askConsent(query: Call["query"]): Response {
    const { client_id, redirect_uri = "", state = "" } = query;
    if (client_id !== CLIENT.id)
      return new Response("Unknown client", { status: 400 });
    const code = randomUUID();
    this.codes.set(code, query);
    const back = `${redirect_uri}?state=${encodeURIComponent(state)}`;
    return consentPage(
      this.name,
      `${back}&code=${code}`,
      `${back}&error=access_denied`,
    );
  }

  private issueToken(form: URLSearchParams): Response {
    const field = (name: string) => form.get(name) ?? "";
    const consent = this.codes.get(field("code"));
    this.codes.delete(field("code"));
    const challenge = createHash("sha256")
      .update(field("code_verifier"))
      .digest("base64url");
    const isHonoured =
      field("grant_type") === "refresh_token"
        ? this.refreshTokens.has(field("refresh_token"))
        : consent?.redirect_uri === field("redirect_uri") &&
          consent.code_challenge === challenge;
    if (!isHonoured || field("client_secret") !== CLIENT.secret)
      return Response.json({ error: "invalid_grant" }, { status: 400 });

    const token = randomUUID();
    this.tokens.set(token, this.clock.now() + TOKEN_LIFE_SEC * 1000);
    return Response.json({
      access_token: token,
      expires_in: TOKEN_LIFE_SEC,
      ...this.grant(form, consent),
    });
  }
}
