import type { Cancel } from "@bandstand/client";
import { isRefusal } from "@bandstand/protocol";
import { reaction } from "mobx";
import type { Services } from "./services";

const SAVE_AFTER_MS = 250;

/** The reactions and background work of something that can end, such as a profile. */
export class Lifetime {
  hasEnded = false;
  private readonly cancels = new Set<Cancel>();

  constructor(private readonly services: Services) {}

  onEnd(cancel: Cancel): void {
    if (this.hasEnded) cancel();
    else this.cancels.add(cancel);
  }

  /** Work that is repeated on reconnecting, so being offline is no failure. */
  inBackground(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
      if (this.hasEnded || isRefusal(error, "offline", "unauthorized")) return;
      this.services.reportError(error);
    });
  }

  /** Saves what `read` observes shortly after it changes, merging bursts. */
  keepSaved<T>(read: () => T, save: (value: T) => Promise<void>): void {
    this.onEnd(
      reaction(read, (value) => this.inBackground(save(value)), {
        delay: SAVE_AFTER_MS,
      }),
    );
  }

  end(): void {
    this.hasEnded = true;
    for (const cancel of this.cancels) cancel();
    this.cancels.clear();
  }
}
