import { systemClock, type Clock } from "@bandstand/client";

const MINUTE_MS = 60_000;

/** Runs behind the real time while the demo is written, so that its history spans days. */
export class DemoClock implements Clock {
  readonly after = systemClock.after;
  private behindMs = 0;

  readonly now = (): number => Date.now() - this.behindMs;

  rewind(minutes: number): void {
    this.behindMs = minutes * MINUTE_MS;
  }

  /** Lets time pass, though never beyond the present. */
  pass(minutes: number): void {
    this.behindMs = Math.max(0, this.behindMs - minutes * MINUTE_MS);
  }
}
