import {
  PROTOCOL_VERSION,
  Refusal,
  SOCKET_PATH,
  type Command,
  type ServerEvent,
  type Status,
} from "@bandstand/protocol";
import type { Authorize } from "./api";
import type { Cancel, Clock } from "./clock";
import { Line, type SocketLike } from "./Line";

const FIRST_BACKOFF_MS = 500;
const LONGEST_BACKOFF_MS = 15_000;

export interface SocketTransport {
  openSocket: (url: string) => SocketLike;
  clock: Clock;
}

interface ConnectionOptions {
  authorize: Authorize;
  status: () => Status;
  /** A frame's events, in order. Each connection starts with `ready`. */
  onEvents: (events: ServerEvent[]) => void;
  /** The connection broke, or an attempt failed. */
  onLost: () => void;
  /** The host no longer serves this version of the app. */
  onOutdated?: () => void;
}

/** Keeps a signed-in socket open, coming back with backoff whenever it is lost. */
export class Connection {
  private line: Line | undefined;
  private state: "stopped" | "connecting" | "ready" | "waiting" = "stopped";
  private attempt = 0;
  private failures = 0;
  private cancelRetry: Cancel | undefined;

  constructor(
    private readonly host: string,
    private readonly transport: SocketTransport,
    private readonly options: ConnectionOptions,
  ) {}

  /** Connects without waiting out the backoff; if connected, checks that the line is alive. */
  wake(): void {
    if (this.state === "ready") this.line?.probe();
    else if (this.state !== "connecting") this.connect();
  }

  stop(): void {
    this.state = "stopped";
    this.attempt++;
    this.cancelRetry?.();
    this.line?.close();
  }

  /** For what is harmless to lose, such as typing. */
  send(command: Command): void {
    if (this.state === "ready") this.line?.send(command);
  }

  /** Resolves after the command's events were delivered, or fails with a `Refusal`. */
  async request(command: Command): Promise<void> {
    if (this.state !== "ready" || !this.line) throw new Refusal("offline");
    await this.line.request(command);
  }

  private connect(): void {
    this.cancelRetry?.();
    this.state = "connecting";
    const attempt = ++this.attempt;
    this.options
      .authorize((token) => this.openLine(attempt, token))
      .catch(() => this.retryLater(attempt));
  }

  /** Resolves at `ready`, so that a refused token is renewed like any other. */
  private openLine(attempt: number, token: string): Promise<void> {
    const { openSocket, clock } = this.transport;
    return new Promise((resolve, reject) => {
      if (attempt !== this.attempt) throw new Refusal("offline");
      let wasReady = false;
      this.line = new Line(
        openSocket(this.host.replace(/^http/, "ws") + SOCKET_PATH),
        clock,
        {
          type: "auth",
          token,
          protocol: PROTOCOL_VERSION,
          status: this.options.status(),
        },
        (events) => {
          const [first] = events;
          if (first?.type === "error" && first.code === "app_too_old")
            this.options.onOutdated?.();
          if (first?.type === "ready") {
            wasReady = true;
            this.state = "ready";
            this.failures = 0;
            resolve();
          }
          if (wasReady) this.options.onEvents(events);
        },
        (reason) => (wasReady ? this.retryLater(attempt) : reject(reason)),
      );
    });
  }

  private retryLater(attempt: number): void {
    if (attempt !== this.attempt) return;
    this.state = "waiting";
    const backoffMs = Math.min(
      FIRST_BACKOFF_MS * 2 ** this.failures++,
      LONGEST_BACKOFF_MS,
    );
    // The jitter spreads out a crowd that lost the same backend together.
    this.cancelRetry = this.transport.clock.after(
      backoffMs * (0.5 + Math.random() / 2),
      () => this.connect(),
    );
    this.options.onLost();
  }
}
