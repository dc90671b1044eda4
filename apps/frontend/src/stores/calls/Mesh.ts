import { action, observable, reaction } from "mobx";
import { Lifetime } from "../Lifetime";
import { MeshPeer } from "./MeshPeer";
import type { Reach, Seating, Transport } from "./Transport";
import type { Wire } from "./Wire";

/** A connection to each of the others, with nothing in between that could listen. */
export class Mesh implements Transport {
  private readonly peers = observable.map<string, MeshPeer>([], {
    deep: false,
  });
  private readonly lifetime: Lifetime;

  constructor(private readonly seating: Seating) {
    const { services, events } = seating.profile;
    this.lifetime = new Lifetime(services);
    this.lifetime.onEnd(
      reaction(seating.others, this.follow, { fireImmediately: true }),
    );
    this.lifetime.onEnd(
      events.on("call.signal", ({ seatId, from, signal }) => {
        if (seatId !== seating.seatId) return;
        // A newcomer's offer can come in the same frame as the news of them.
        this.follow();
        this.peers.get(from)?.hear(signal);
      }),
    );
  }

  get wires(): Wire[] {
    return [...this.peers.values()].flatMap(({ wire }) => wire ?? []);
  }

  wiresOf(seatId: string): Wire[] {
    if (seatId === this.seating.seatId) return this.wires;
    const wire = this.peers.get(seatId)?.wire;
    return wire ? [wire] : [];
  }

  reachOf(seatId: string): Reach {
    if (seatId === this.seating.seatId) return "connected";
    const peer = this.peers.get(seatId);
    if (peer?.isUnverified) return "unverified";
    if (peer?.wire?.isUp) return "connected";
    return peer?.isBlocked ? "blocked" : "connecting";
  }

  mend(): boolean {
    for (const peer of this.peers.values()) peer.mend();
    return true;
  }

  close(): void {
    this.lifetime.end();
    for (const peer of this.peers.values()) peer.close();
  }

  private readonly follow = action((): void => {
    const others = this.seating.others();
    for (const [id, peer] of [...this.peers]) {
      if (others.some(({ seatId }) => seatId === id)) continue;
      peer.close();
      this.peers.delete(id);
    }
    for (const other of others) {
      if (!this.peers.has(other.seatId))
        this.peers.set(other.seatId, new MeshPeer(this.seating, other));
    }
  });
}
