import { parseIngest, Refusal } from "@bandstand/protocol";
import { z } from "zod";
import type { App } from "../../app";
import { refuse } from "../../failures";
import { callAs } from "../../linked/call";
import { readAnswer } from "../../linked/providers";
import { trustedFetch } from "../../outbound/fetch";
import { wait } from "../wait";
import type { Broadcast, BroadcastRequest } from "./platform";
import { CHAT_EVENTS, readTwitchChat } from "./twitch-chat";

const VALIDATE_EVERY_MS = 60 * 60_000;
const RATE_LIMIT = { tries: 3, shortestWaitMs: 1000, longestWaitMs: 60_000 };

const identityAnswer = z.object({ user_id: z.string(), login: z.string() });
const keyAnswer = z.object({
  data: z.tuple([z.object({ stream_key: z.string() })]),
});
const streamsAnswer = z.object({
  data: z.array(z.object({ viewer_count: z.int() })),
});
const ingestsAnswer = z.object({
  ingests: z.array(z.object({ url_template_secure: z.string() })),
});

function validate({ services }: App, token: string): Promise<Response> {
  return trustedFetch(`${services.platformAddresses.twitch.oauth}/validate`, {
    headers: { authorization: `OAuth ${token}` },
  });
}

/** Twitch requires this of every app. It also finds a revoked link before its next stream. */
async function validateAll(app: App): Promise<void> {
  const accounts = await app.db
    .selectFrom("linkedAccounts")
    .select(["id", "userId"])
    .where((eb) => eb.and({ provider: "twitch", status: "ok" }))
    .execute();
  for (const account of accounts) {
    try {
      await callAs(app, account, (token) => validate(app, token));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const facts = { accountId: account.id, problem: error.code };
      app.log.info(facts, "A Twitch link could not be validated");
      if (error.code === "address_unreachable") return;
    }
  }
}

export function offerTwitch(app: App): void {
  const { TWITCH_CLIENT_ID, TWITCH_CLIENT_SECRET } = app.settings;
  if (!TWITCH_CLIENT_ID || !TWITCH_CLIENT_SECRET) return;
  const { oauth } = app.services.platformAddresses.twitch;
  app.hooks.add("oauthProvider", {
    name: "twitch",
    clientId: TWITCH_CLIENT_ID,
    clientSecret: TWITCH_CLIENT_SECRET,
    authorizeUrl: `${oauth}/authorize`,
    authorizeParams: { force_verify: "true" },
    tokenUrl: `${oauth}/token`,
    scopes: [
      "channel:read:stream_key",
      "channel:manage:broadcast",
      "user:read:chat",
    ],
    async identify(token) {
      const user = await readAnswer(await validate(app, token), identityAnswer);
      return { externalId: user.user_id, name: user.login };
    },
  });
  app.jobs.every("validate-twitch", VALIDATE_EVERY_MS, () => validateAll(app));
}

async function helix(
  { app, account, signal }: BroadcastRequest,
  method: string,
  path: string,
  body?: object,
): Promise<Response> {
  const send = (token: string): Promise<Response> =>
    trustedFetch(app.services.platformAddresses.twitch.api + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        "client-id":
          app.settings.TWITCH_CLIENT_ID ?? refuse("provider_not_set_up"),
        "content-type": "application/json",
      },
      body: body && JSON.stringify(body),
    });

  for (let tries = 1; ; tries++) {
    const response = await callAs(app, account, send);
    const { ok, status, headers } = response;
    // 409 is a subscription that exists already.
    if (ok || status === 409) return response;
    if (status === 403) refuse("platform_not_ready");
    if (status !== 429 || tries === RATE_LIMIT.tries) break;

    const resetInMs = Number(headers.get("ratelimit-reset")) * 1000 - app.now;
    const waitMs = Math.min(
      Math.max(resetInMs || 0, RATE_LIMIT.shortestWaitMs),
      RATE_LIMIT.longestWaitMs,
    );
    if (!(await wait(app.clock, waitMs, signal))) break;
  }
  return refuse("linked_service_failed");
}

export async function openTwitch(
  request: BroadcastRequest,
): Promise<Broadcast> {
  const { app, account, title } = request;
  const addresses = app.services.platformAddresses.twitch;
  const id = account.externalId;
  const read = async <T>(path: string, schema: z.ZodType<T>): Promise<T> =>
    readAnswer(await helix(request, "GET", path), schema);

  const [keys, { ingests }] = await Promise.all([
    read(`/streams/key?broadcaster_id=${id}`, keyAnswer),
    trustedFetch(addresses.ingests).then((all) =>
      readAnswer(all, ingestsAnswer),
    ),
    helix(request, "PATCH", `/channels?broadcaster_id=${id}`, { title }),
  ]);
  const nearest = ingests[0]?.url_template_secure.replace("/{stream_key}", "");

  const subscribe = (sessionId: string): Promise<unknown> =>
    Promise.all(
      Object.keys(CHAT_EVENTS).map((type) =>
        helix(request, "POST", "/eventsub/subscriptions", {
          type,
          version: "1",
          condition: { broadcaster_user_id: id, user_id: id },
          transport: { method: "websocket", session_id: sessionId },
        }),
      ),
    );

  return {
    ingest:
      parseIngest(nearest ?? "", keys.data[0].stream_key) ??
      refuse("linked_service_failed"),
    watchUrl: `${addresses.watch}/${encodeURIComponent(account.name)}`,
    async countViewers() {
      const { data } = await read(`/streams?user_id=${id}`, streamsAnswer);
      return data[0]?.viewer_count ?? 0;
    },
    readChat: (listener, signal) =>
      readTwitchChat(app, { subscribe, listener, signal }),
  };
}
