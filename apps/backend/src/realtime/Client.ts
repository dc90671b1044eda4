import { randomUUID } from "node:crypto";
import type { Duplex } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import {
  CLOSE_CODES,
  LIMITS,
  type EventOf,
  type ServerEvent,
  type Status,
} from "@bandstand/protocol";
import type { Authenticate } from "../access/sessions";
import type { App } from "../app";
import { refuse, type Explain } from "../failures";
import type { Commands } from "./Commands";
import { commandOf, errorEvent, readFrame, type Frame } from "./frames";
import type { Bundle, Hub, Subscriber } from "./Hub";
import type { Peer } from "./Peer";
import { toDevice, toSocket, toUser } from "./topics";
import type { Turnstile } from "./Turnstile";
import { GOING_AWAY, TOO_LARGE, TRY_AGAIN_LATER, type Wire } from "./Wire";

/** Past this, the socket is not read until its commands have run. */
const MAX_WAITING_FRAMES = 32;
const FRAME_HEADER_BYTES = 14;

export interface Switchboard {
  app: App;
  hub: Hub;
  turnstile: Turnstile;
  commands: Commands;
  authenticate: Authenticate;
  explain: Explain;
}

/** One socket's life: `auth`, the snapshot, then its commands in order. */
export class Client implements Peer, Subscriber {
  readonly id = randomUUID();
  readonly topics = new Set<string>();
  due: Bundle | undefined;
  restsUntil = 0;
  userId = "";
  deviceId = "";
  firstStatus: Status = "online";

  private readonly waiting: Frame[] = [];
  private working: Promise<void> | undefined;
  /** Frames that wait behind `ready`, until it is sent. */
  private held: Buffer[] | undefined = [];
  private endProbation: (() => void) | undefined;
  private leaving = false;
  hasGoneAway = false;

  constructor(
    readonly wire: Wire,
    stream: Duplex,
    private readonly board: Switchboard,
  ) {
    this.startProbation(stream);
  }

  send(event: ServerEvent): void {
    this.board.hub.send([toSocket(this.id)], JSON.stringify(event));
  }

  subscribe(topics: Iterable<string>): void {
    if (this.isOpen) this.board.hub.subscribe(this, topics);
  }

  unsubscribe(topics: Iterable<string>): void {
    this.board.hub.unsubscribe(this, topics);
  }

  deliver(frame: Buffer): void {
    if (this.held) this.held.push(frame);
    else this.wire.write(frame);
  }

  signOut(): void {
    this.close(CLOSE_CODES.unauthorized);
  }

  receive(data: Buffer): void {
    if (!this.isOpen || this.leaving) return;
    if (this.endProbation && data.length > LIMITS.frameBytesBeforeAuth) {
      this.close(TOO_LARGE);
      return;
    }
    this.endProbation?.();
    this.wire.noteLife();
    if (this.waiting.push(readFrame(data)) > MAX_WAITING_FRAMES)
      this.wire.pause();
    this.working ??= this.work();
  }

  /** Answers the commands in hand, then says goodbye. */
  async drain(): Promise<void> {
    this.leaving = true;
    await this.working;
    this.close(GOING_AWAY);
  }

  async cleanUp(closeCode: number): Promise<void> {
    const { app } = this.board;
    this.hasGoneAway = closeCode === GOING_AWAY && !this.leaving;
    this.endProbation?.();
    await this.working;
    this.unsubscribe(this.topics);
    if (this.held) return;
    for (const hook of app.hooks.get("socketClosed"))
      app.background(hook(this));
  }

  private get isOpen(): boolean {
    return this.wire.readyState === this.wire.OPEN;
  }

  private close(code: number): void {
    this.waiting.length = 0;
    this.board.hub.settle(this);
    this.wire.close(code);
  }

  /** Until its first frame is whole, a stranger gets little time and little memory. */
  private startProbation(stream: Duplex): void {
    let allowance = LIMITS.frameBytesBeforeAuth + FRAME_HEADER_BYTES;
    const count = (chunk: Buffer): void => {
      allowance -= chunk.length;
      if (allowance < 0 && this.endProbation) this.close(TOO_LARGE);
    };
    stream.on("data", count);
    const cancel = this.board.app.clock.after(LIMITS.authWithinMs, () =>
      this.close(CLOSE_CODES.authTimeout),
    );
    this.endProbation = () => {
      this.endProbation = undefined;
      stream.off("data", count);
      cancel();
    };
  }

  private async work(): Promise<void> {
    // Lets the frames that came in the same packet join the queue.
    await Promise.resolve();
    for (let frame; (frame = this.waiting.shift());) {
      await (this.held ? this.signIn(frame) : this.runFrom(frame));
      // A flood from one socket must not keep the others waiting.
      if (this.waiting.length > 0) await nextTurn();
    }
    this.working = undefined;
    if (this.wire.isPaused) this.wire.resume();
  }

  /** Runs a command, and with it those next in line that may overlap it. */
  private runFrom(first: Frame): Promise<unknown> {
    const { type = "" } = first;
    if (
      this.waiting[0]?.type !== type ||
      !this.board.commands.overlapping.has(type)
    ) {
      return this.run(first);
    }
    const other = this.waiting.findIndex((frame) => frame.type !== type);
    const alike = this.waiting.splice(0, other < 0 ? Infinity : other);
    return Promise.all([first, ...alike].map((frame) => this.run(frame)));
  }

  private async run(frame: Frame): Promise<void> {
    try {
      await this.board.commands.run(this, commandOf(frame));
      if (frame.ack !== undefined) this.send({ type: "done", ack: frame.ack });
    } catch (error) {
      this.send(errorEvent(this.board.explain(error), frame));
    }
  }

  /** Subscribes first and takes the snapshot second, so that nothing falls between. */
  private async signIn(frame: Frame): Promise<void> {
    const { app, hub, turnstile, explain } = this.board;
    await turnstile.pass();
    try {
      await hub.admit(this, () => this.identify(frame));
      const ready = { type: "ready" } as EventOf<"ready">;
      for (const hook of app.hooks.get("ready"))
        Object.assign(ready, await hook(this));

      this.wire.writeEvent(ready);
      for (const held of this.held ?? []) this.wire.write(held);
      this.held = undefined;
      for (const hook of app.hooks.get("socketOpened")) await hook(this);
      if (frame.ack !== undefined) this.send({ type: "done", ack: frame.ack });
    } catch (error) {
      const refusal = explain(error);
      this.wire.writeEvent(errorEvent(refusal, frame));
      // Only a dead token may make a client give up its session.
      this.close(
        refusal.code === "unauthorized"
          ? CLOSE_CODES.unauthorized
          : TRY_AGAIN_LATER,
      );
    }
  }

  /** Learns who is calling, and gives their topics. */
  private async identify(frame: Frame): Promise<string[]> {
    const command = commandOf(frame);
    if (command.type !== "auth") refuse("unauthorized");
    const caller = await this.board.authenticate(command.token);
    if (!caller.signedUp) refuse("sign_up_unfinished");
    this.userId = caller.userId;
    this.deviceId = caller.deviceId;
    this.firstStatus = command.status;

    const topics = [
      toUser(this.userId),
      toDevice(this.deviceId),
      toSocket(this.id),
    ];
    for (const hook of this.board.app.hooks.get("topics")) {
      topics.push(...(await hook(this)));
    }
    return topics;
  }
}
