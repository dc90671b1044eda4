import { isRefusal, Refusal, type Session } from "@bandstand/protocol";
import type { Authorize } from "./api";

export type TokenPair = Pick<Session, "accessToken" | "refreshToken">;

interface TokenOptions {
  load: () => Promise<TokenPair | undefined>;
  save: (pair: TokenPair) => Promise<void>;
  refresh: (refreshToken: string) => Promise<TokenPair>;
  /** Keeps other tabs out, so that only one of them rotates the tokens. */
  exclusively: <T>(work: () => Promise<T>) => Promise<T>;
  /** The backend has ended the session. A network fault never causes this. */
  onEnded: () => void;
}

interface Renewal {
  accessToken: string;
  /** False when it was taken from storage, where it may have expired too. */
  justIssued: boolean;
}

/** Keeps one session's access token working. */
export class Tokens {
  private accessToken: string | undefined;
  private renewing: Promise<Renewal> | undefined;

  constructor(private readonly options: TokenOptions) {}

  readonly authorize: Authorize = async (call) => {
    try {
      return await this.callAndRenew(call);
    } catch (error) {
      if (isRefusal(error, "unauthorized")) this.options.onEnded();
      throw error;
    }
  };

  private async callAndRenew<T>(
    call: (token: string) => Promise<T>,
  ): Promise<T> {
    let { accessToken, justIssued } = this.accessToken
      ? { accessToken: this.accessToken, justIssued: false }
      : await this.renew();
    for (;;) {
      try {
        return await call(accessToken);
      } catch (error) {
        if (justIssued || !isRefusal(error, "unauthorized")) throw error;
        ({ accessToken, justIssued } = await this.renew(accessToken));
      }
    }
  }

  /** Calls that are refused together share one renewal. */
  private renew(refused?: string): Promise<Renewal> {
    const { load, save, refresh, exclusively } = this.options;
    this.renewing ??= exclusively(async () => {
      let pair = await load();
      if (!pair) throw new Refusal("unauthorized");

      const justIssued = pair.accessToken === refused;
      if (justIssued) {
        pair = await refresh(pair.refreshToken);
        await save(pair);
      }
      this.accessToken = pair.accessToken;
      return { accessToken: pair.accessToken, justIssued };
    }).finally(() => (this.renewing = undefined));
    return this.renewing;
  }
}
