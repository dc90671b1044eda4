import {
  CALL_LIMITS,
  feedKey,
  isRefusal,
  type Command,
  type EventOf,
  type Feed,
  type Source,
} from "@bandstand/protocol";
import {
  compareStructural,
  makeObservable,
  observableRef,
  reaction,
} from "mobx";
import { Lifetime } from "../Lifetime";
import type { Reach, Seating, Transport } from "./Transport";
import type { Wire } from "./Wire";

/** One connection that sends to Janus, and one that receives everyone else from it. */
export class JanusLink implements Transport {
  private readonly up: Wire;
  private down: Wire | undefined = undefined;
  private hasFailed = false;
  /** A microphone is received from its first unmuting on, so that a silent audience costs nothing. */
  private readonly heard = new Set<string>();
  private readonly lifetime: Lifetime;

  constructor(private readonly seating: Seating) {
    const { roomId, seatId, profile } = seating;
    const up = (this.up = seating.newWire());
    this.lifetime = new Lifetime(profile.services);
    makeObservable<this, "down">(this, { down: observableRef });

    const stops = [
      profile.events.on("call.published", (event) => {
        if (event.seatId !== seatId) return;
        up.inTurn(() => up.accept(event.answer));
        up.send(seating.outgoing);
      }),
      profile.events.on("call.feeds", (event) => {
        if (event.seatId === seatId) this.receive(event);
      }),
      reaction(
        () => this.wanted(),
        (feeds) =>
          this.lifetime.inBackground(
            this.ask({ type: "call.subscribe", roomId, feeds }),
          ),
        { fireImmediately: true, equals: compareStructural },
      ),
    ];
    for (const stop of stops) this.lifetime.onEnd(stop);
    up.inTurn(async () => {
      const offer = await up.offer("sendonly");
      await this.ask({ type: "call.publish", roomId, offer });
    });
  }

  get wires(): Wire[] {
    return this.down ? [this.up, this.down] : [this.up];
  }

  wiresOf(seatId: string): Wire[] {
    return seatId === this.seating.seatId ? this.wires : [];
  }

  reachOf(seatId: string): Reach {
    const other = this.seating.others().find((seat) => seat.seatId === seatId);
    const isUp = other
      ? other.publishing && this.down?.isUp !== false
      : this.up.isUp;
    return isUp ? "connected" : "connecting";
  }

  mend(): boolean {
    return !this.hasFailed && !this.wires.some(({ isStuck }) => isStuck);
  }

  close(): void {
    this.lifetime.end();
    for (const wire of this.wires) wire.close();
  }

  private wanted(): Feed[] {
    const others = this.seating.others().filter((seat) => seat.publishing);
    for (const { seatId, audio } of others) if (audio) this.heard.add(seatId);
    const feeds = (source: Source, seats: { seatId: string }[]): Feed[] =>
      seats.map(({ seatId }) => ({ seatId, source }));

    const focus = this.seating.focus();
    const rank = (feed: Feed): number =>
      focus && feedKey(focus) === feedKey(feed) ? 0 : 1;
    const sharing = others.filter(({ screen }) => screen);
    const filming = others.filter(({ video }) => video);
    const pictures = [...feeds("screen", sharing), ...feeds("camera", filming)]
      .sort((a, b) => rank(a) - rank(b))
      .slice(0, CALL_LIMITS.picturesThroughJanus);
    const speakers = others.filter(({ seatId }) => this.heard.has(seatId));
    const screens = pictures.filter(({ source }) => source === "screen");
    return [
      ...feeds("microphone", speakers),
      ...pictures,
      ...feeds("screenAudio", screens),
    ];
  }

  private receive({ offer, feeds }: EventOf<"call.feeds">): void {
    const { roomId, newWire } = this.seating;
    const down = (this.down ??= newWire());
    down.inTurn(async () => {
      await down.accept(offer, (mid) => feeds.find((feed) => feed.mid === mid));
      const answer = await down.answer("recvonly");
      await this.ask({ type: "call.receive", roomId, answer });
    });
  }

  private async ask(command: Command): Promise<void> {
    if (this.lifetime.hasEnded) return;
    try {
      await this.seating.profile.link.request(command);
    } catch (error) {
      this.hasFailed = true;
      if (!isRefusal(error, "voice_unavailable", "not_in_call")) throw error;
    }
  }
}
