import type { Readable } from "node:stream";
import {
  Refusal,
  type ErrorCode,
  type StreamDestination,
} from "@bandstand/protocol";
import type { App } from "../app";
import { PLATFORMS } from "./platforms";
import {
  isLasting,
  type Broadcast,
  type ChatListener,
  type StreamAccount,
} from "./platforms/platform";
import { push } from "./push";
import { wait } from "./wait";

const RETRY_AFTER_MS = [1000, 2000, 4000, 8000, 15_000];
/** A connection that lasted this long starts the retries afresh. */
const STEADY_AFTER_MS = 60_000;
const COUNT_VIEWERS_EVERY_MS = 20_000;
const REJOIN_CHAT_AFTER_MS = 5000;

interface Owner {
  title: string;
  chat: ChatListener;
  onChange: () => void;
}

/** One platform of a stream: its broadcast, its copy of the video, its viewers and its chat. */
export class Destination {
  view: StreamDestination;
  private hasAired = false;
  private power: AbortController | undefined;
  private opening: Promise<Broadcast | undefined> = Promise.resolve(undefined);

  constructor(
    private readonly app: App,
    private readonly account: StreamAccount,
    private readonly owner: Owner,
  ) {
    this.view = {
      accountId: account.id,
      platform: account.provider,
      name: account.name,
      health: "off",
      problem: null,
      chatProblem: null,
      kbps: 0,
      viewers: null,
      watchUrl: null,
    };
  }

  /** Sends the feed until it is stopped, or has failed. */
  start(feed: Readable): void {
    const power = (this.power = new AbortController());
    const { signal } = power;
    this.view = { ...this.view, health: "connecting", problem: null };
    this.app.background(
      this.send(feed, signal)
        .catch(this.explain)
        .then((problem) => {
          if (signal.aborted) return;
          const { accountId, platform } = this.view;
          this.app.log.info(
            { accountId, platform, problem },
            "A destination failed",
          );
          this.change(signal, {
            health: "failed",
            problem,
            kbps: 0,
            viewers: null,
          });
          power.abort();
        }),
    );
  }

  /** A failure stays on show, since it may be the reason for stopping. */
  stop(): void {
    this.power?.abort();
    const health = this.view.health === "failed" ? "failed" : "off";
    this.view = {
      ...this.view,
      health,
      kbps: 0,
      viewers: null,
      chatProblem: null,
    };
  }

  async end(): Promise<void> {
    await (await this.opening)?.end?.(this.hasAired);
  }

  private change(
    signal: AbortSignal,
    change: Partial<StreamDestination>,
  ): void {
    if (signal.aborted) return;
    this.view = { ...this.view, ...change };
    this.owner.onChange();
  }

  private readonly explain = (err: unknown): ErrorCode => {
    if (err instanceof Refusal) return err.code;
    this.app.log.error({ err }, "A destination broke");
    return "internal";
  };

  /** A broadcast that must be ended is opened only once. Any other is read again, for a mended key. */
  private open(signal: AbortSignal): Promise<Broadcast> {
    const { app, account, owner } = this;
    const opened = this.opening.then((before) =>
      before?.end
        ? before
        : PLATFORMS[account.provider]({
            app,
            account,
            title: owner.title,
            signal,
          }),
    );
    // The caller hears of a failure. Whoever comes next only needs to know that nothing is open.
    this.opening = opened.catch(() => undefined);
    return opened;
  }

  private async send(feed: Readable, signal: AbortSignal): Promise<ErrorCode> {
    const { app } = this;
    const broadcast = await this.open(signal);
    this.change(signal, { watchUrl: broadcast.watchUrl });
    const onHealth = (health: Partial<StreamDestination>): void => {
      if (this.view.health === "connecting") {
        this.hasAired = true;
        app.background(this.countViewers(broadcast, signal));
        app.background(this.followChat(broadcast, signal));
      }
      this.change(signal, health);
    };

    for (let tries = 0; ; tries++) {
      const began = app.now;
      const problem = await push(app, broadcast.ingest, {
        feed,
        signal,
        onHealth,
      }).catch(this.explain);
      if (app.now - began > STEADY_AFTER_MS) tries = 0;
      const delayMs = RETRY_AFTER_MS[tries];
      const wasNeverAccepted = this.view.health === "connecting";
      if (wasNeverAccepted || delayMs === undefined) return problem;
      this.change(signal, { health: "retrying", kbps: 0 });
      if (!(await wait(app.clock, delayMs, signal))) return problem;
    }
  }

  private async countViewers(
    { countViewers }: Broadcast,
    signal: AbortSignal,
  ): Promise<void> {
    while (countViewers && !signal.aborted) {
      try {
        this.change(signal, { viewers: await countViewers() });
      } catch (error) {
        this.change(signal, { viewers: null });
        if (isLasting(this.explain(error))) return;
      }
      await wait(this.app.clock, COUNT_VIEWERS_EVERY_MS, signal);
    }
  }

  private async followChat(
    { readChat }: Broadcast,
    signal: AbortSignal,
  ): Promise<void> {
    const listener: ChatListener = (news) => {
      if (this.view.chatProblem) this.change(signal, { chatProblem: null });
      if (!signal.aborted) this.owner.chat(news);
    };
    while (readChat && !signal.aborted) {
      try {
        await readChat(listener, signal);
      } catch (error) {
        const chatProblem = this.explain(error);
        this.change(signal, { chatProblem });
        if (isLasting(chatProblem)) return;
      }
      await wait(this.app.clock, REJOIN_CHAT_AFTER_MS, signal);
    }
  }
}
