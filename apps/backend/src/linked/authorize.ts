import {
  API_PREFIX,
  INTEGRATIONS_APP_LINK,
  INTEGRATIONS_PATH,
  parseOrRefuse,
  type LinkedAccount,
} from "@bandstand/protocol";
import { z } from "zod";
import type { App } from "../app";
import { refuse } from "../failures";
import type { RouteCall } from "../http/Router";
import { hashToken, randomToken } from "../Secrets";
import { linkAccount } from "./accounts";
import { providerNamed, redeem } from "./providers";

export const CALLBACK_PATH = `${API_PREFIX}/linked-accounts/callback`;
const GRANT_WITHIN_MS = 15 * 60_000;
const BEGINNINGS = { count: 10, periodMs: 60_000, burst: 10 };

interface Pending {
  provider: string;
  redirectUri: string;
  verifier: string;
}

const callbackQuery = z.object({
  state: z.string(),
  code: z.string().optional(),
});

const pendingOf = (userId: string): string => `authorizing:${userId}`;

export async function beginAuthorization(
  app: App,
  { userId, input, request }: RouteCall<"beginAuthorization">,
): Promise<{ url: string }> {
  await app.limit(pendingOf(userId), BEGINNINGS);
  const provider = providerNamed(app, input.provider);
  const origin =
    app.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
  const state = `${input.returnTo}.${randomToken()}`;
  const pending: Pending = {
    provider: provider.name,
    redirectUri: origin + CALLBACK_PATH,
    verifier: randomToken(),
  };
  await app.services.state.set(
    pendingOf(userId),
    state,
    JSON.stringify(pending),
    GRANT_WITHIN_MS,
  );

  const url = new URL(provider.authorizeUrl);
  url.search = new URLSearchParams({
    ...provider.authorizeParams,
    response_type: "code",
    client_id: provider.clientId,
    redirect_uri: pending.redirectUri,
    scope: provider.scopes.join(" "),
    state,
    code_challenge: hashToken(pending.verifier),
    code_challenge_method: "S256",
  }).toString();
  return { url: url.href };
}

/**
 * The code goes back to the app, which redeems it as its user. Redeeming it
 * here would let anyone gain an account by getting its owner to open their link.
 */
export function wayBackToApp(query: unknown): string {
  const { state, code } = parseOrRefuse(callbackQuery, query);
  const page = state.startsWith("phone.")
    ? INTEGRATIONS_APP_LINK
    : INTEGRATIONS_PATH;
  const answer = new URLSearchParams({ state, ...(code && { code }) });
  return `${page}?${answer.toString()}`;
}

export async function finishAuthorization(
  app: App,
  { userId, input }: RouteCall<"finishAuthorization">,
): Promise<LinkedAccount> {
  const stored = await app.services.state.take(pendingOf(userId), input.state);
  const pending = JSON.parse(
    stored ?? refuse("authorization_failed"),
  ) as Pending;
  const provider = providerNamed(app, pending.provider);
  const credentials =
    (await redeem(app, provider, {
      grant_type: "authorization_code",
      code: input.code,
      redirect_uri: pending.redirectUri,
      code_verifier: pending.verifier,
    })) ?? refuse("authorization_failed");
  const identity = await provider.identify(credentials.secret);
  return linkAccount(
    app,
    { ...identity, userId, provider: provider.name, scopes: provider.scopes },
    credentials,
  );
}
