import {
  DESKTOP_LOST_AFTER_MS,
  type CheckedCommand,
  type DesktopLink,
  type RouteAnswer,
  type ServerEvent,
} from "@bandstand/protocol";
import type { App } from "../app";
import { refuse } from "../failures";
import type { Peer } from "../realtime/Peer";
import { toDevice, toSocket } from "../realtime/topics";
import { accessPairing, pairingsOf, type Pairing } from "./pairings";

/** Under this key: the socket that runs the studio, and by link id each phone's that follows it. */
const presenceAt = (desktopId: string): string => `desktop:${desktopId}`;
const STUDIO = "studio";

const toFollowers = (linkId: string): string => `desktop-link:${linkId}`;

/**
 * Carries words between paired devices, which may be on different nodes. It
 * queues nothing: what cannot be delivered now is refused.
 */
export class Exchange {
  private readonly studios = new WeakSet<Peer>();
  private readonly followers = new WeakMap<Peer, Pairing>();

  constructor(private readonly app: App) {}

  /** As one of its ends sees it. */
  async describe(pairing: Pairing, viewerId: string): Promise<DesktopLink> {
    const { id, desktopId, desktopName, phoneName, transport } = pairing;
    const present = await this.state.getAll(presenceAt(desktopId));
    const whileFollowed = present.has(STUDIO) ? "connected" : "lost";
    return {
      id,
      deviceName: viewerId === desktopId ? phoneName : desktopName,
      transport,
      state: present.has(id) ? whileFollowed : "paired",
      createdAt: new Date(pairing.createdAt).toISOString(),
    };
  }

  async list(deviceId: string): Promise<RouteAnswer<"listDesktopLinks">> {
    const desktops: DesktopLink[] = [];
    const phones: DesktopLink[] = [];
    for (const pairing of await pairingsOf(this.app, deviceId)) {
      const others = pairing.phoneId === deviceId ? desktops : phones;
      others.push(await this.describe(pairing, deviceId));
    }
    return { desktops, phones };
  }

  async beat(peer: Peer, beat: CheckedCommand<"desktop.beat">): Promise<void> {
    this.studios.add(peer);
    await this.arrive(peer.deviceId, STUDIO, peer);
    // Read each time, so that a phone hears nothing once it is unpaired.
    const { phones } = await this.list(peer.deviceId);
    for (const { id: linkId } of phones) {
      await this.app.announce(toFollowers(linkId), { ...beat, linkId });
    }
    peer.send({ type: "desktop.phones", phones });
  }

  async closeStudio(peer: Peer): Promise<void> {
    if (!this.studios.delete(peer)) return;
    if (!(await this.depart(peer.deviceId, STUDIO, peer))) return;
    const { phones } = await this.list(peer.deviceId);
    for (const { id: linkId } of phones) {
      const lost = { type: "desktop.lost", linkId } as const;
      await this.app.announce(toFollowers(linkId), lost);
    }
  }

  /** A socket follows one desktop at a time. */
  async follow(peer: Peer, linkId: string): Promise<void> {
    const { app } = this;
    const pairing = await accessPairing(app, peer.deviceId, linkId, "phoneId");
    await this.arrive(pairing.desktopId, linkId, peer);
    if (this.followers.get(peer)?.id === linkId) return;

    await this.unfollow(peer);
    this.followers.set(peer, pairing);
    peer.subscribe([toFollowers(linkId)]);
    await app.announce(toDevice(pairing.desktopId), {
      type: "desktop.followed",
    });
  }

  async unfollow(peer: Peer, onlyLinkId?: string): Promise<void> {
    const pairing = this.followers.get(peer);
    if (!pairing || (onlyLinkId && onlyLinkId !== pairing.id)) return;
    this.followers.delete(peer);
    peer.unsubscribe([toFollowers(pairing.id)]);
    await this.depart(pairing.desktopId, pairing.id, peer);
  }

  /** Hands an event to the other end of its link. With `from`, only that end may send it. */
  async pass(
    { deviceId }: Peer,
    event: ServerEvent & { linkId: string },
    from?: "desktopId" | "phoneId",
  ): Promise<void> {
    const pairing = await accessPairing(this.app, deviceId, event.linkId, from);
    await (deviceId === pairing.phoneId
      ? this.tellStudio(pairing.desktopId, event)
      : this.app.announce(toDevice(pairing.phoneId), event));
  }

  async tellStudio(desktopId: string, event: ServerEvent): Promise<void> {
    const socketId = await this.state.get(presenceAt(desktopId), STUDIO);
    await this.app.announce(
      toSocket(socketId ?? refuse("desktop_lost")),
      event,
    );
  }

  private get state() {
    return this.app.services.state;
  }

  private arrive(desktopId: string, field: string, peer: Peer): Promise<void> {
    const key = presenceAt(desktopId);
    return this.state.set(key, field, peer.id, DESKTOP_LOST_AFTER_MS);
  }

  /** False if the device has come back on a newer socket, which then keeps the place. */
  private async depart(desktopId: string, field: string, peer: Peer) {
    const key = presenceAt(desktopId);
    const holder = await this.state.get(key, field);
    if (holder && holder !== peer.id) return false;
    await this.state.take(key, field);
    return true;
  }
}
