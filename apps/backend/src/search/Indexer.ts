import type { App } from "../app";

/** A large batch costs a tenth as much a message as single ones do. */
const INDEX_EVERY_MS = 800;
const RETRY_AFTER_MS = 10_000;

/** Keeps the search index up with the messages, one batch at a time. */
export class Indexer {
  private last: Promise<unknown> = Promise.resolve();
  private next: Promise<boolean> | undefined;
  private cancelWait: (() => void) | undefined;
  private stopped = false;

  constructor(private readonly app: App) {
    this.continueAfter(0);
  }

  /** Runs a batch that starts after this call. Callers who wait together share it. */
  catchUp(): Promise<boolean> {
    const run = (): Promise<boolean> => {
      this.next = undefined;
      return this.app.services.searchIndex.catchUp(this.app);
    };
    this.next ??= this.last.then(run, run);
    this.last = this.next;
    return this.next;
  }

  stop(): void {
    this.stopped = true;
    this.cancelWait?.();
  }

  private continueAfter(ms: number): void {
    if (this.stopped) return;
    this.cancelWait = this.app.clock.after(ms, () =>
      this.app.background(this.round()),
    );
  }

  private async round(): Promise<void> {
    let pauseMs = RETRY_AFTER_MS;
    try {
      pauseMs = (await this.catchUp()) ? 0 : INDEX_EVERY_MS;
    } finally {
      this.continueAfter(pauseMs);
    }
  }
}
