export interface Clock {
  now: () => number;
  /** Gives a function that cancels the wait. */
  after: (ms: number, run: () => void) => () => void;
}

export const systemClock: Clock = {
  now: Date.now,
  after(ms, run) {
    // The listening socket keeps the process alive; a wait never should.
    const timer = setTimeout(run, ms).unref();
    return () => clearTimeout(timer);
  },
};

/** The database keeps milliseconds; the protocol speaks ISO 8601. */
export function toInstant(ms: number): string;
export function toInstant(ms: number | null): string | null;
export function toInstant(ms: number | null): string | null {
  return ms === null ? null : new Date(ms).toISOString();
}
