import type { Cancel, Clock } from "@bandstand/client";

interface Timer {
  at: number;
  run: () => void;
}

/** A clock that moves only when a test moves it. It suits the backend and the app alike. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private time = Date.now()) {}

  readonly now = (): number => this.time;

  readonly after = (ms: number, run: () => void): Cancel => {
    const timer = { at: this.time + Math.max(0, ms), run };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Starts what falls due, in order. Their asynchronous effects come later: poll for them. */
  advance(ms: number): void {
    const until = this.time + ms;
    for (;;) {
      const [next] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > until) break;
      this.timers.delete(next);
      this.time = next.at;
      next.run();
    }
    this.time = until;
  }
}
