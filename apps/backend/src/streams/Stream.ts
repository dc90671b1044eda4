import { randomUUID } from "node:crypto";
import {
  STREAM_LIMITS,
  type ErrorCode,
  type LiveStream,
  type ServerEvent,
  type StreamSetup,
} from "@bandstand/protocol";
import type { App } from "../app";
import { toDevice, toUser } from "../realtime/topics";
import { toInstant } from "../services/clock";
import { Destination } from "./Destination";
import { MergedChat } from "./MergedChat";
import { hearOrders, type Order } from "./orders";
import type { StreamAccount } from "./platforms/platform";
import { Publicity } from "./Publicity";
import { cardOf, recordStream, RENEW_EVERY_MS } from "./registry";
import type { FromRelay } from "./relay/messages";
import { RelayProcess } from "./RelayProcess";

const RECONNECT_WITHIN_MS = 10 * 60_000;
const OVERLAY_CHAT_LINES = 4;

interface Streamer {
  userId: string;
  deviceId: string;
  name: string;
}

/** One stream from `connecting` to `ended`, on the node that carries it. */
export class Stream {
  private readonly facts: Omit<LiveStream, "destinations" | "viewers">;
  private readonly chat: MergedChat;
  private readonly publicity: Publicity;
  private destinations: Destination[];
  /** Absent in `error`, so that nothing can go public again until the user asks. */
  private onAir?: { relay: RelayProcess; power: AbortController; png?: string };
  private isCovered = false;
  private cancelDeadline?: () => void;
  private cancelRenewal?: () => void;
  private release?: () => void;

  constructor(
    private readonly app: App,
    private readonly streamer: Streamer,
    private readonly setup: StreamSetup,
    accounts: StreamAccount[],
  ) {
    const { title, orientation, announceIn } = setup;
    this.facts = {
      id: randomUUID(),
      userId: streamer.userId,
      title,
      orientation,
      state: "connecting",
      problem: null,
      startedAt: null,
      endedAt: null,
      threadId: null,
      announceProblem: null,
    };
    this.chat = new MergedChat(app.clock, (news) => {
      this.tell(toUser(streamer.userId), { type: "stream.chat", ...news });
      this.dressRelay();
    });
    this.publicity = new Publicity(app, announceIn, (outcome) =>
      this.change(outcome),
    );
    const owner = { title, chat: this.chat.add, onChange: () => this.review() };
    this.destinations = accounts.map((one) => new Destination(app, one, owner));
  }

  get view(): LiveStream {
    const destinations = this.destinations.map(({ view }) => view);
    const counts = destinations.flatMap(({ viewers }) => viewers ?? []);
    const viewers = counts.length > 0 ? counts.reduce((a, b) => a + b) : null;
    return { ...this.facts, destinations, viewers };
  }

  start(onEnded: () => void): void {
    const deafen = hearOrders(this.app, this.streamer.userId, (order) =>
      this.obey(order),
    );
    this.release = () => {
      deafen();
      onEnded();
    };
    this.goOnAir();
  }

  end(): void {
    this.goOffAir();
    this.change({ state: "ended", endedAt: toInstant(this.app.now) });
    this.cancelRenewal?.();
    this.release?.();
    for (const one of this.destinations) this.app.background(one.end());
  }

  private obey(order: Order): void {
    const { deviceId, userId } = this.streamer;
    switch (order.kind) {
      case "offer":
        if (order.deviceId === deviceId) this.onAir?.relay.tell(order);
        break;
      case "cover":
        if (order.deviceId === deviceId) this.isCovered = order.isUp;
        this.dressRelay();
        break;
      case "reconnect":
        this.reconnect(order.deviceId);
        break;
      case "stop":
        if (order.streamId === this.facts.id) this.end();
        break;
      case "signed-out":
        if (order.deviceIds.includes(deviceId)) this.end();
        break;
      case "unlinked":
        this.drop(order.accountId);
        break;
      case "recap":
        this.tell(toUser(userId), {
          type: "stream.chat",
          lines: this.chat.recent,
          removed: [],
        });
        this.showOverlay();
    }
  }

  private hear(message: FromRelay): void {
    if (message.kind === "flowing") {
      this.allow(STREAM_LIMITS.outageMs, () => this.fail("stream_lost"));
    } else if (message.kind === "answer") {
      const { offerId, sdp } = message;
      this.tell(toDevice(this.streamer.deviceId), {
        type: "stream.answer",
        offerId,
        sdp,
      });
    } else if (this.onAir) {
      this.onAir.png = message.png;
      this.showOverlay();
    }
  }

  private goOnAir(): void {
    const power = new AbortController();
    const relay = new RelayProcess(this.app, {
      setup: this.setup,
      streamerName: this.streamer.name,
      signal: power.signal,
      onMessage: (message) => this.hear(message),
      onCrash: () => this.fail("relay_stopped"),
    });
    this.onAir = { relay, power };
    this.dressRelay();
    for (const one of this.destinations) one.start(relay.feed);
    this.allow(STREAM_LIMITS.connectMs, () =>
      this.fail("stream_never_arrived"),
    );
    this.change({ state: "connecting", problem: null });
  }

  private goOffAir(): void {
    this.cancelDeadline?.();
    this.onAir?.power.abort();
    this.onAir = undefined;
    for (const one of this.destinations) one.stop();
  }

  private fail(problem: ErrorCode): void {
    this.goOffAir();
    this.allow(RECONNECT_WITHIN_MS, () => this.end());
    this.change({ state: "error", problem });
  }

  private reconnect(deviceId: string): void {
    if (!this.onAir) {
      this.streamer.deviceId = deviceId;
      this.goOnAir();
      return;
    }
    for (const one of this.destinations) {
      if (one.view.health === "failed") one.start(this.onAir.relay.feed);
    }
    this.change();
  }

  private drop(accountId: string): void {
    const gone = this.destinations.find(
      (one) => one.view.accountId === accountId,
    );
    if (!gone) return;
    gone.stop();
    this.destinations = this.destinations.filter((one) => one !== gone);
    if (this.destinations.length === 0) this.end();
    else this.review();
  }

  /** A stream is live once any destination takes it, and fails only when they all have. */
  private review(): void {
    const healths = this.destinations.map(({ view }) => view.health);
    if (healths.every((health) => health === "failed")) {
      this.fail("destinations_failed");
    } else if (healths.includes("good")) {
      const startedAt = this.facts.startedAt ?? toInstant(this.app.now);
      this.change({ state: "live", startedAt });
    } else {
      this.change();
    }
  }

  private change(facts?: Partial<LiveStream>): void {
    if (this.facts.state === "ended") return;
    Object.assign(this.facts, facts);
    const stream = this.view;
    this.keepRecorded();
    this.tell(toUser(stream.userId), { type: "stream.update", stream });
    this.publicity.show(cardOf(stream));
  }

  private keepRecorded(): void {
    const { app } = this;
    app.background(recordStream(app, this.view));
    this.cancelRenewal?.();
    this.cancelRenewal = app.clock.after(RENEW_EVERY_MS, () =>
      this.keepRecorded(),
    );
  }

  /** Replaces the stream's one deadline. */
  private allow(ms: number, orElse: () => void): void {
    this.cancelDeadline?.();
    this.cancelDeadline = this.app.clock.after(ms, orElse);
  }

  private dressRelay(): void {
    const relay = this.onAir?.relay;
    const lines = this.chat.recent.slice(-OVERLAY_CHAT_LINES);
    relay?.tell({ kind: "cover", isUp: this.isCovered });
    if (this.setup.overlayChat) relay?.tell({ kind: "chat", lines });
  }

  private showOverlay(): void {
    const png = this.onAir?.png;
    if (png)
      this.tell(toDevice(this.streamer.deviceId), {
        type: "stream.overlay",
        png,
      });
  }

  private tell(topic: string, event: ServerEvent): void {
    this.app.background(this.app.announce(topic, event));
  }
}
