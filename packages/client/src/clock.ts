export type Cancel = () => void;

/** Time is handed in, so that tests can pass a deadline without waiting for it. */
export interface Clock {
  now: () => number;
  after: (ms: number, run: () => void) => Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export function pause(clock: Clock, ms: number): Promise<void> {
  return new Promise((resolve) => clock.after(ms, resolve));
}
