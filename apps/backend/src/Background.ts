import type { FastifyBaseLogger } from "fastify";

/** Keeps track of work that nobody awaits, so that no failure goes unseen. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly log: FastifyBaseLogger) {}

  readonly add = (work: Promise<unknown>): void => {
    const tracked = work
      .catch((err: unknown) =>
        this.log.error({ err }, "Background work failed"),
      )
      .finally(() => this.running.delete(tracked));
    this.running.add(tracked);
  };

  async finished(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
