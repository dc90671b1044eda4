import {
  CALL_LIMITS,
  Refusal,
  type CallMedia,
  type ErrorCode,
  type IceServer,
  type Parting,
} from "@bandstand/protocol";
import { action, makeObservable, observable, reaction } from "mobx";
import type { Lifetime } from "../Lifetime";
import type { Profile } from "../Profile";

const RETRY_AFTER_MS = 3000;

const PARTINGS: Partial<Record<ErrorCode, Parting>> = {
  call_ended: "ended",
  call_moved: "moved",
  not_found: "shutOut",
  unreachable: "shutOut",
  direct_unconfirmed: "wentPublic",
};

export interface Ticket {
  roomId: string;
  /** Answers this very call, and never starts another. */
  callId?: string;
  allowsDirect?: boolean;
}

/** This device's place in a call. It is taken again after any break, until that has lasted too long. */
export class Seat {
  id: string | undefined = undefined;
  state: "joining" | "seated" | "reconnecting" = "joining";
  iceServers: IceServer[] = [];
  private callId: string | undefined;
  private troubledSince: number | undefined;
  private nextTryAt = 0;

  constructor(
    private readonly profile: Profile,
    private readonly lifetime: Lifetime,
    private readonly ticket: Ticket,
    private readonly media: () => CallMedia,
    private readonly onParted: (parting: Parting) => void,
  ) {
    const { events, link } = profile;
    const { roomId } = ticket;
    this.callId = ticket.callId;
    makeObservable(this, { id: observable, state: observable, lose: action });

    const report = (): void => {
      if (this.state === "seated")
        link.send({ type: "call.media", roomId, media: media() });
    };
    const stops = [
      events.on("call.seated", ({ call, seatId, iceServers }) => {
        if (call.roomId !== roomId) return;
        this.id = seatId;
        this.callId = call.id;
        this.iceServers = iceServers;
        this.state = "seated";
        report();
      }),
      events.on("call.roll", ({ iceServers }) => {
        this.iceServers = iceServers;
        report();
      }),
      events.on("call.unseated", ({ seatId, reason }) => {
        if (seatId !== this.id) return;
        if (reason === "lost") this.lose();
        else onParted(reason);
      }),
      reaction(media, report),
      reaction(
        () => link.state === "ready",
        () => {
          this.nextTryAt = 0;
          this.lose();
        },
      ),
    ];
    for (const stop of stops) lifetime.onEnd(stop);
  }

  take(): Promise<void> {
    const { roomId, allowsDirect } = this.ticket;
    return this.profile.link.request({
      type: "call.join",
      roomId,
      allowsDirect,
      callId: this.callId,
      formerSeatId: this.id,
      media: this.media(),
    });
  }

  /** Asks for the seat again, as soon as there is a socket to ask on. */
  lose(): void {
    if (this.state === "joining") return;
    const now = this.profile.services.clock.now();
    this.state = "reconnecting";
    this.troubledSince ??= now;
    // A microphone must not come back on long after its owner gave the call up for lost.
    if (now - this.troubledSince >= CALL_LIMITS.reconnectMs) {
      this.onParted("lost");
    } else if (this.profile.link.state === "ready" && now >= this.nextTryAt) {
      this.lifetime.inBackground(this.retake());
    }
  }

  /** Media flows again, so the next break gets its full time. */
  noteRecovery(): void {
    this.troubledSince = undefined;
  }

  private async retake(): Promise<void> {
    this.nextTryAt = Infinity;
    try {
      await this.take();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const isPassing = error.status >= 500 || error.code === "rate_limited";
      if (!isPassing) this.onParted(PARTINGS[error.code] ?? "lost");
    } finally {
      this.nextTryAt = this.profile.services.clock.now() + RETRY_AFTER_MS;
    }
  }
}
