import { setImmediate as nextTurn } from "node:timers/promises";
import type { Status } from "@bandstand/protocol";
import type { App } from "../app";
import { unique } from "../collections";
import type { Peer } from "../realtime/Peer";
import { acquaintancesAmong } from "./acquaintances";
import { presenceOf, recordStatus, RENEW_EVERY_MS, statusOf } from "./statuses";

/** The statuses of this node's sockets, and whom each of them watches. */
export class Presence {
  private readonly chosen = new Map<Peer, Status>();
  private readonly watched = new Map<Peer, string[]>();
  private cancelRenewal: (() => void) | undefined;
  private renewing = false;

  constructor(private readonly app: App) {
    this.renewLater();
  }

  choose(peer: Peer, status: Status): Promise<void> {
    this.chosen.set(peer, status);
    return recordStatus(this.app, peer, status);
  }

  leave(peer: Peer): Promise<void> {
    this.chosen.delete(peer);
    this.watched.delete(peer);
    return recordStatus(this.app, peer, undefined);
  }

  async watch(peer: Peer, userIds: string[]): Promise<void> {
    for (const userId of await this.follow(peer, unique(userIds))) {
      const status = await statusOf(this.app.services.state, userId);
      peer.send({ type: "presence", userId, status });
    }
  }

  /** Checks again every watch by or of someone. A stranger shows as offline from then on. */
  async reconsider(userId: string): Promise<void> {
    for (const [peer, before] of [...this.watched]) {
      if (peer.userId !== userId && !before.includes(userId)) continue;
      const after = await this.follow(peer, before);
      for (const lost of before.filter((id) => !after.includes(id))) {
        peer.send({ type: "presence", userId: lost, status: "offline" });
      }
    }
  }

  stop(): void {
    this.cancelRenewal?.();
  }

  private async follow(peer: Peer, userIds: string[]): Promise<string[]> {
    const allowed = await acquaintancesAmong(this.app, peer.userId, userIds);
    peer.unsubscribe((this.watched.get(peer) ?? []).map(presenceOf));
    peer.subscribe(allowed.map(presenceOf));
    if (this.chosen.has(peer)) this.watched.set(peer, allowed);
    return allowed;
  }

  private renewLater(): void {
    this.cancelRenewal = this.app.clock.after(RENEW_EVERY_MS, () => {
      this.renewLater();
      if (this.renewing) return;
      this.renewing = true;
      this.app.background(this.renew().finally(() => (this.renewing = false)));
    });
  }

  /** One socket a turn, so that thousands of them never hold up a message. */
  private async renew(): Promise<void> {
    for (const peer of [...this.chosen.keys()]) {
      await nextTurn();
      await recordStatus(this.app, peer, this.chosen.get(peer));
    }
  }
}
