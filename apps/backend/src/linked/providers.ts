import { z } from "zod";
import type { App } from "../app";
import { refuse } from "../failures";
import { trustedFetch } from "../outbound/fetch";
import type { Credentials, Identity } from "./accounts";

/** How providers turn down a code or a refresh token for good. */
const DEAD_GRANT = [400, 401, 403];

export interface OAuthProvider {
  name: string;
  clientId: string;
  clientSecret: string;
  authorizeUrl: string;
  /** Added to the standard ones. */
  authorizeParams?: Record<string, string>;
  tokenUrl: string;
  /** Its token endpoint takes JSON instead of a form. */
  takesJson?: boolean;
  scopes: string[];
  identify: (accessToken: string) => Promise<Identity>;
}

declare module "../hooks" {
  interface HookTypes {
    /** A provider for which the operator has given client credentials. */
    oauthProvider: OAuthProvider;
  }
}

const tokenAnswer = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_in: z.number().optional(),
});

export function providerNamed({ hooks }: App, name: string): OAuthProvider {
  return (
    hooks.get("oauthProvider").find((provider) => provider.name === name) ??
    refuse("provider_not_set_up")
  );
}

/** A service's successful answer, in the shape that we rely on. */
export async function readAnswer<T>(
  response: Response,
  schema: z.ZodType<T>,
): Promise<T> {
  const failed = (): never => refuse("linked_service_failed");
  if (!response.ok) failed();
  return schema.safeParse(await response.json().catch(failed)).data ?? failed();
}

/** Trades a code or a refresh token. Gives nothing if the provider no longer honours it. */
export async function redeem(
  app: App,
  provider: OAuthProvider,
  grant: Record<string, string>,
): Promise<Credentials | undefined> {
  const fields = {
    ...grant,
    client_id: provider.clientId,
    client_secret: provider.clientSecret,
  };
  const response = await trustedFetch(provider.tokenUrl, {
    method: "POST",
    ...(provider.takesJson
      ? {
          headers: { "content-type": "application/json" },
          body: JSON.stringify(fields),
        }
      : { body: new URLSearchParams(fields) }),
  });
  if (DEAD_GRANT.includes(response.status)) return undefined;

  const answer = await readAnswer(response, tokenAnswer);
  return {
    secret: answer.access_token,
    // Some providers rotate it, and some leave it out of a refresh's answer.
    refreshToken: answer.refresh_token ?? grant.refresh_token,
    expiresAt: answer.expires_in
      ? app.now + answer.expires_in * 1000
      : undefined,
  };
}
