import { Refusal, type Rate } from "@bandstand/protocol";
import type { App } from "../app";

/**
 * Short-lived facts that every node of a host sees. A key holds named fields,
 * and each field expires by itself, so a node that dies leaves nothing behind.
 */
export interface SharedState {
  get: (key: string, field: string) => Promise<string | undefined>;
  getAll: (key: string) => Promise<Map<string, string>>;
  set: (
    key: string,
    field: string,
    value: string,
    lifeMs: number,
  ) => Promise<void>;
  /** Sets a field unless it is set. Of several callers, one gets `true`. */
  claim: (
    key: string,
    field: string,
    value: string,
    lifeMs: number,
  ) => Promise<boolean>;
  /** Removes a field. Of several callers, one gets what it held. */
  take: (key: string, field: string) => Promise<string | undefined>;
  /** Spends from a token bucket. Gives 0, or else spends nothing and gives the milliseconds to wait. */
  spend: (key: string, rate: Rate, amount: number) => Promise<number>;
}

export function rateLimiter(state: SharedState, factor: number): App["limit"] {
  return async (key, { count, periodMs, burst }, amount = 1) => {
    const retryAfterMs = await state.spend(
      key,
      { count: count * factor, periodMs, burst: Math.max(1, burst * factor) },
      amount,
    );
    if (retryAfterMs > 0) throw new Refusal("rate_limited", { retryAfterMs });
  };
}
