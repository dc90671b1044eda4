import {
  hasUsualLines,
  sourceAt,
  type Description,
  type Participant,
  type Signal,
} from "@bandstand/protocol";
import {
  action,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from "mobx";
import { isProven, prove } from "./proofs";
import type { Seating } from "./Transport";
import type { Wire } from "./Wire";

const BLOCKED_AFTER_ATTEMPTS = 2;

type Described = Extract<Signal, { kind: "description" }>;

/** The connection to one other seat. The lower seat makes every offer, so two never cross. */
export class MeshPeer {
  wire: Wire | undefined = undefined;
  /** Their last description failed its check, so nothing flows either way. */
  isUnverified = false;
  private attempt = 0;
  private lastGoodAttempt = 0;
  private readonly makesOffers: boolean;

  constructor(
    private readonly seating: Seating,
    private readonly other: Participant,
  ) {
    this.makesOffers = seating.seatId < other.seatId;
    makeObservable<this, "begin">(this, {
      wire: observableRef,
      isUnverified: observable,
      begin: action,
    });
    this.begin(0);
  }

  /** Several fresh connections have come to nothing, as between two strict networks with no relay. */
  get isBlocked(): boolean {
    return this.attempt - this.lastGoodAttempt >= BLOCKED_AFTER_ATTEMPTS;
  }

  hear(signal: Signal): void {
    const isNewOffer =
      signal.kind === "description" &&
      !this.makesOffers &&
      signal.attempt > this.attempt;
    if (isNewOffer) this.begin(signal.attempt);
    const { wire } = this;
    if (signal.kind === "redial") {
      if (this.makesOffers && signal.attempt > this.attempt)
        this.begin(signal.attempt);
    } else if (wire && signal.attempt === this.attempt) {
      wire.inTurn(async () => {
        if (signal.kind === "description") await this.accept(wire, signal);
        else if (wire.connection.remoteDescription)
          await wire.connection.addIceCandidate(signal.candidate);
      });
    }
  }

  /** If both sides notice together, they arrive at the same attempt. */
  mend(): void {
    if (this.wire?.isUp) this.lastGoodAttempt = this.attempt;
    if (!this.wire?.isStuck) return;
    const attempt = this.attempt + 1;
    this.begin(attempt);
    if (!this.makesOffers) this.signal({ kind: "redial", attempt });
  }

  close(): void {
    this.wire?.close();
  }

  private begin(attempt: number): void {
    this.close();
    const wire = this.seating.newWire();
    this.wire = wire;
    this.attempt = attempt;
    wire.connection.addEventListener("icecandidate", (event) => {
      if (!event.candidate) return;
      const { candidate: line, sdpMid, sdpMLineIndex } = event.candidate;
      const candidate = { candidate: line, sdpMid, sdpMLineIndex };
      // In turn, so that none overtakes its description.
      wire.inTurn(() => this.signal({ kind: "candidate", attempt, candidate }));
    });
    if (!this.makesOffers) return;
    wire.inTurn(async () =>
      this.present(attempt, await wire.offer("sendrecv")),
    );
  }

  private async accept(wire: Wire, signal: Described): Promise<void> {
    const { seating, other } = this;
    const { attempt, description, proof } = signal;
    const isDue = (description.type === "answer") === this.makesOffers;
    if (!isDue || wire.connection.remoteDescription) return;
    const isTrusted =
      hasUsualLines(description) &&
      (!seating.isPrivate ||
        (await isProven(seating, other, description, proof)));
    runInAction(() => (this.isUnverified = !isTrusted));
    if (!isTrusted) return;

    await wire.accept(description, (mid) => {
      const source = sourceAt(mid);
      return source && { seatId: other.seatId, source };
    });
    if (!this.makesOffers)
      await this.present(attempt, await wire.answer("sendrecv"));
    wire.send(seating.outgoing);
  }

  private async present(
    attempt: number,
    description: Description,
  ): Promise<void> {
    const { seating, other } = this;
    const proof = seating.isPrivate
      ? await prove(seating, other, description)
      : undefined;
    this.signal({ kind: "description", attempt, description, proof });
  }

  /** One that is lost leaves the wire stuck, and it is then replaced. */
  private signal(signal: Signal): void {
    const { profile, roomId } = this.seating;
    const to = this.other.seatId;
    profile.link.send({ type: "call.signal", roomId, to, signal });
  }
}
