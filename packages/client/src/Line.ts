import {
  CLOSE_CODES,
  EVENTS,
  Refusal,
  type Command,
  type ServerEvent,
} from "@bandstand/protocol";
import { z } from "zod";
import type { Cancel, Clock } from "./clock";

const QUIET_BEFORE_PING_MS = 15_000;
const ANSWER_WITHIN_MS = 10_000;

/** The part of a WebSocket that browsers, phones and `ws` share. */
export interface SocketLike {
  send: (text: string) => void;
  close: () => void;
  addEventListener: ((type: "open" | "error", run: () => void) => void) &
    ((type: "close", run: (event: { code?: number }) => void) => void) &
    ((type: "message", run: (event: { data?: unknown }) => void) => void);
}

interface Waiter {
  resolve: () => void;
  reject: (refusal: Refusal) => void;
}

const frameSchema = z.array(z.looseObject({ type: z.string() }));

/** Passes over kinds of event that only a newer backend knows. */
function readFrame(data: unknown): ServerEvent[] {
  return frameSchema
    .parse(JSON.parse(String(data)))
    .flatMap((event) => EVENTS.get(event.type)?.parse(event) ?? []);
}

/** One socket, from its `auth` until it closes or falls silent. */
export class Line {
  private readonly waiters = new Map<number, Waiter>();
  private nextAck = 0;
  private cancelWatch: Cancel | undefined;
  private awaitingAnswer = false;
  private closed = false;

  constructor(
    private readonly socket: SocketLike,
    private readonly clock: Clock,
    auth: Command,
    private readonly onEvents: (events: ServerEvent[]) => void,
    private readonly onClose: (reason: Refusal) => void,
  ) {
    socket.addEventListener("open", () => this.send(auth));
    socket.addEventListener("message", ({ data }) => this.receive(data));
    socket.addEventListener("error", () => this.close());
    socket.addEventListener("close", ({ code }) =>
      this.close(
        code === CLOSE_CODES.unauthorized ? "unauthorized" : "offline",
      ),
    );
    this.expectAnswer();
  }

  send(command: Command & { ack?: number }): void {
    if (!this.closed) this.socket.send(JSON.stringify(command));
  }

  request(command: Command): Promise<void> {
    return new Promise((resolve, reject) => {
      const ack = this.nextAck++;
      this.waiters.set(ack, { resolve, reject });
      this.send({ ...command, ack });
      this.expectAnswer();
    });
  }

  probe(): void {
    this.send({ type: "ping" });
    this.expectAnswer();
  }

  /** Reports at once: a dead socket may never finish its closing handshake. */
  close(code: Refusal["code"] = "offline"): void {
    if (this.closed) return;
    this.closed = true;
    this.cancelWatch?.();
    this.socket.close();

    this.onClose(new Refusal(code));
    // Whatever closed the line, these commands went unanswered rather than refused.
    for (const { reject } of this.waiters.values())
      reject(new Refusal("offline"));
  }

  private receive(data: unknown): void {
    if (this.closed) return;
    this.awaitingAnswer = false;
    this.watch(QUIET_BEFORE_PING_MS, () => this.probe());

    let events: ServerEvent[];
    try {
      events = readFrame(data);
    } catch {
      // What was in the frame is lost, and reconnecting is how a client catches up.
      this.close("unexpected_answer");
      return;
    }
    this.onEvents(events);
    for (const event of events) this.settle(event);
  }

  private settle(event: ServerEvent): void {
    if (event.type !== "done" && event.type !== "error") return;
    if (event.ack === undefined) return;
    const waiter = this.waiters.get(event.ack);
    this.waiters.delete(event.ack);
    if (event.type === "done") waiter?.resolve();
    else waiter?.reject(Refusal.from(event));
  }

  private expectAnswer(): void {
    if (this.awaitingAnswer) return;
    this.awaitingAnswer = true;
    this.watch(ANSWER_WITHIN_MS, () => this.close());
  }

  private watch(ms: number, onSilence: () => void): void {
    this.cancelWatch?.();
    this.cancelWatch = this.clock.after(ms, onSilence);
  }
}
