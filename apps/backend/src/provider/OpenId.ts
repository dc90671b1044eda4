import {
  API_PREFIX,
  PROVIDER_RETURN_APP_LINK,
  PROVIDER_RETURN_PATH,
  type CheckedInput,
  type RouteAnswer,
} from "@bandstand/protocol";
import {
  allowInsecureRequests,
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
  ClientSecretBasic,
  discovery,
  None,
  type Configuration,
} from "openid-client";
import type { App } from "../app";
import { codeOf, refuse } from "../failures";
import { randomToken } from "../Secrets";
import { issueTicket } from "./tickets";

export const PROVIDER_CALLBACK_PATH = `${API_PREFIX}/auth/provider/callback`;

const TRIPS = "provider-trips";
const TRIP_LIFE_MS = 15 * 60 * 1000;
const ANSWER_WITHIN_SEC = 10;
const FRESH_FOR_SEC = 300;

/** A visit to the provider that has not come back yet. */
interface Trip {
  verifier: string;
  pkceCodeVerifier: string;
  nonce: string;
  afresh: boolean;
}

/** The authorization code flow, with PKCE, against the operator's provider. */
export class OpenId {
  private configuration: Configuration | undefined;

  constructor(private readonly app: App) {}

  async begin({
    returnTo,
    afresh,
  }: CheckedInput<"beginProviderSignIn">): Promise<
    RouteAnswer<"beginProviderSignIn">
  > {
    const configuration = await this.discover();
    const state = `${returnTo}.${randomToken()}`;
    const trip: Trip = {
      verifier: randomToken(),
      pkceCodeVerifier: randomToken(),
      nonce: randomToken(),
      afresh,
    };
    await this.app.services.state.set(
      TRIPS,
      state,
      JSON.stringify(trip),
      TRIP_LIFE_MS,
    );
    const url = buildAuthorizationUrl(configuration, {
      redirect_uri: this.onHost(PROVIDER_CALLBACK_PATH).href,
      scope: "openid",
      state,
      nonce: trip.nonce,
      code_challenge: await calculatePKCECodeChallenge(trip.pkceCodeVerifier),
      code_challenge_method: "S256",
      ...(afresh && { prompt: "login", max_age: String(FRESH_FOR_SEC) }),
    });
    return { url: url.href, verifier: trip.verifier };
  }

  /** Gives the way back into the app, which has no ticket unless all went well. */
  async finish(path: string): Promise<string> {
    const callback = this.onHost(path);
    const state = callback.searchParams.get("state") ?? "";
    const page = state.startsWith("phone.")
      ? PROVIDER_RETURN_APP_LINK
      : PROVIDER_RETURN_PATH;
    try {
      return `${page}?ticket=${await this.exchange(callback, state)}`;
    } catch (error) {
      this.warn(error, "A provider sign-in did not finish");
      return page;
    }
  }

  private async exchange(callback: URL, state: string): Promise<string> {
    const stored = await this.app.services.state.take(TRIPS, state);
    const { verifier, pkceCodeVerifier, nonce, afresh } = JSON.parse(
      stored ?? refuse("sign_in_unfinished"),
    ) as Trip;
    const tokens = await authorizationCodeGrant(
      await this.discover(),
      callback,
      {
        pkceCodeVerifier,
        expectedState: state,
        expectedNonce: nonce,
        maxAge: afresh ? FRESH_FOR_SEC : undefined,
      },
    );
    const { iss: issuer, sub: subject } =
      tokens.claims() ?? refuse("sign_in_unfinished");
    return issueTicket(this.app, verifier, {
      identity: { issuer, subject },
      afresh,
    });
  }

  /** On first use, so that a provider that is down never keeps the host from starting. */
  private async discover(): Promise<Configuration> {
    const {
      OIDC_ISSUER,
      OIDC_CLIENT_ID = "",
      OIDC_CLIENT_SECRET,
    } = this.app.settings;
    const issuer = new URL(OIDC_ISSUER ?? refuse("sign_in_provider_missing"));
    try {
      return (this.configuration ??= await discovery(
        issuer,
        OIDC_CLIENT_ID,
        undefined,
        OIDC_CLIENT_SECRET ? ClientSecretBasic(OIDC_CLIENT_SECRET) : None(),
        {
          timeout: ANSWER_WITHIN_SEC,
          // eslint-disable-next-line @typescript-eslint/no-deprecated -- marked only to stand out; the settings allow http on loopback alone
          execute: issuer.protocol === "http:" ? [allowInsecureRequests] : [],
        },
      ));
    } catch (error) {
      this.warn(error, "The sign-in provider could not be discovered");
      return refuse("sign_in_provider_down");
    }
  }

  private onHost(path: string): URL {
    return new URL(path, this.app.settings.PUBLIC_URL);
  }

  /** The library's errors carry codes and claims, so only their gist is logged. */
  private warn(error: unknown, message: string): void {
    this.app.log.warn({ reason: String(error), code: codeOf(error) }, message);
  }
}
