import {
  Connection,
  createApi,
  EventHub,
  Tokens,
  type Api,
  type Authorize,
  type TokenPair,
} from "@bandstand/client";
import { sessionSchema, type Command, type Status } from "@bandstand/protocol";
import { action, computed, makeObservable, observable } from "mobx";
import type { Lifetime } from "./Lifetime";
import type { Services } from "./services";
import { parseStored } from "./storage/Shelf";

const tokenPairSchema = sessionSchema.pick({
  accessToken: true,
  refreshToken: true,
});

export function tokensKey(profileId: string): string {
  return `tokens.${profileId}`;
}

export function saveTokens(
  { secrets }: Services,
  profileId: string,
  { accessToken, refreshToken }: TokenPair,
): Promise<void> {
  const pair = JSON.stringify({ accessToken, refreshToken });
  return secrets.set(tokensKey(profileId), pair);
}

interface LinkOptions {
  profileId: string;
  host: string;
  status: () => Status;
  onSessionEnded: () => void;
}

/** One profile's way to its host: the API, the socket, and whether they work just now. */
export class Link {
  readonly api: Api;
  readonly events = new EventHub();
  /** For transfers that the typed client does not make itself. */
  readonly authorize: Authorize;
  hasNetwork = true;
  inForeground = true;
  state: "starting" | "ready" | "lost" = "starting";
  /** The host has refused this version of the app. */
  isOutdated = false;
  private readonly connection: Connection;

  constructor(
    private readonly services: Services,
    { profileId, host, status, onSessionEnded }: LinkOptions,
  ) {
    const key = tokensKey(profileId);
    this.authorize = new Tokens({
      load: async () =>
        parseStored(tokenPairSchema, await services.secrets.get(key)),
      save: (pair) => saveTokens(services, profileId, pair),
      refresh: (refreshToken) => this.api.refresh({ refreshToken }),
      exclusively: (work) => services.withLock(key, work),
      onEnded: onSessionEnded,
    }).authorize;
    this.api = createApi(host, services, this.authorize);
    this.connection = new Connection(host, services, {
      authorize: this.authorize,
      status,
      // One action for the frame, so that a burst of events is drawn once.
      onEvents: action((events) => {
        this.state = "ready";
        this.isOutdated = false;
        this.events.emit(events);
      }),
      onLost: action(() => (this.state = "lost")),
      onOutdated: action(() => (this.isOutdated = true)),
    });
    makeObservable(this, {
      hasNetwork: observable,
      inForeground: observable,
      state: observable,
      isOutdated: observable,
      isOffline: computed,
    });
  }

  /** False during the first attempt, so that a normal start shows no banner. */
  get isOffline(): boolean {
    return this.state === "lost";
  }

  open(lifetime: Lifetime): void {
    const { watchNetwork, watchForeground } = this.services;
    lifetime.onEnd(
      watchNetwork(
        action((hasNetwork) => {
          this.hasNetwork = hasNetwork;
          this.retry();
        }),
      ),
    );
    lifetime.onEnd(
      watchForeground(
        action((inForeground) => {
          this.inForeground = inForeground;
          if (inForeground) this.retry();
        }),
      ),
    );
    lifetime.onEnd(() => this.connection.stop());
  }

  readonly retry = action(() => {
    if (this.hasNetwork) {
      this.connection.wake();
    } else {
      this.state = "lost";
      this.connection.stop();
    }
  });

  /** For what is harmless to lose, such as typing. */
  send(command: Command): void {
    this.connection.send(command);
  }

  /** Resolves after the command's events were applied, or fails with a `Refusal`. */
  request(command: Command): Promise<void> {
    return this.connection.request(command);
  }
}
