import type { Cancel, Clock } from "@bandstand/client";
import {
  action,
  compareShallow,
  computed,
  makeObservable,
  observableRef,
  reaction,
} from "mobx";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import type { Run } from "./rows";

/** More than ten messages a second cannot be read, so they may as well be drawn together. */
const REST_PER_MESSAGE_MS = 100;
const LONGEST_REST_MS = 500;

const copyOf = ({ messages, hasOlder, hasNewer }: Run): Run => ({
  messages,
  hasOlder,
  hasNewer,
});

/** How many messages other people added at the present end. Undefined for any other change but a trim. */
function countArrivals(run: Run, before: Run): number | undefined {
  const last = before.messages.at(-1);
  if (!last || run.hasNewer || before.hasNewer) return undefined;
  const kept = run.messages.lastIndexOf(last) + 1;
  const arrivals = run.messages.slice(kept);
  const isContinued = kept > 0 && before.messages.at(-kept) === run.messages[0];
  return isContinued && !arrivals.some(({ isMine }) => isMine)
    ? arrivals.length
    : undefined;
}

/**
 * Gives the timeline a rest after each arrival, during which further ones
 * wait. Everything else, such as the reader's own message, shows at once.
 */
export class Pace {
  /** Messages come too fast to follow one by one. */
  isFlooded = false;
  private resting: Run | undefined = undefined;
  private latest: HeldMessage[] = [];
  private waiting = 0;
  private cancelRest: Cancel | undefined;

  constructor(
    private readonly history: Run,
    private readonly clock: Clock,
  ) {
    makeObservable<this, "resting" | "show">(this, {
      resting: observableRef,
      shown: computed({ equals: compareShallow }),
      show: action,
    });
  }

  get shown(): Run {
    return this.resting ?? copyOf(this.history);
  }

  /** Whether a row is news that fades in. In a flood none is, or nothing would be solid enough to read. */
  hasJustShown(message: HeldMessage): boolean {
    return !this.isFlooded && this.latest.includes(message);
  }

  /** Follows the history until the returned function is called. */
  follow(): Cancel {
    const stop = reaction(
      () => copyOf(this.history),
      (run, before) => {
        const arrivals = countArrivals(run, before);
        if (this.resting && arrivals !== undefined) this.waiting += arrivals;
        else this.show(arrivals);
      },
    );
    return () => {
      stop();
      this.show();
    };
  }

  private show(arrivals = 0): void {
    const restMs = arrivals * REST_PER_MESSAGE_MS;
    this.cancelRest?.();
    this.waiting = 0;
    this.isFlooded = restMs > LONGEST_REST_MS;
    this.resting = arrivals > 0 ? copyOf(this.history) : undefined;
    this.latest = this.resting?.messages.slice(-arrivals) ?? [];
    if (arrivals === 0) return;
    // The rest begins once they are drawn, however long that takes.
    this.cancelRest = this.clock.after(0, () => {
      this.cancelRest = this.clock.after(
        Math.min(restMs, LONGEST_REST_MS),
        () => this.show(this.waiting),
      );
    });
  }
}
