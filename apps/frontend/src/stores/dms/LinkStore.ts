import type { Cancel } from "@bandstand/client";
import type { LinkOffer } from "@bandstand/client/encryption";
import { LINK_LIFE_MS, type LinkRequest } from "@bandstand/protocol";
import {
  action,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from "mobx";
import type { Profile } from "../Profile";
import { onEachConnection } from "./onEachConnection";

/** Linking, from both sides: this device's own request, and those of the user's other devices. */
export class LinkStore {
  requests: LinkRequest[] = [];
  offer: LinkOffer | undefined = undefined;
  /** The offer was turned down, or left too long. */
  hasLapsed = false;
  private cancelExpiry: Cancel | undefined;

  constructor(private readonly profile: Profile) {
    makeObservable<this, "hear">(this, {
      requests: observableRef,
      offer: observableRef,
      hasLapsed: observable,
      hear: action,
    });
    profile.events.on("links.update", ({ links }) => this.hear(links));
    profile.lifetime.onEnd(() => this.cancelExpiry?.());
    onEachConnection(profile, () => this.refresh());
  }

  /** The code to compare, once another device has answered the offer. */
  get code(): string | undefined {
    return this.profile.keys.current && this.offer?.code;
  }

  /** Undefined once a request was approved, turned down or left too long. */
  find({ commitment }: { commitment: string }): LinkRequest | undefined {
    return this.requests.find((request) => request.commitment === commitment);
  }

  async ask(): Promise<void> {
    const { linking } = await this.profile.keys.ready();
    const offer = await linking.offer();
    const { links } = await this.profile.api.listLinks();
    runInAction(() => {
      this.offer = offer;
      this.hasLapsed = false;
      this.hear(links);
    });
  }

  async withdraw(): Promise<void> {
    const { offer } = this;
    runInAction(() => (this.offer = undefined));
    if (offer && this.find(offer)) await this.end(offer);
  }

  /** On the new device: the codes match. */
  async confirm(): Promise<void> {
    await this.offer?.confirm();
    await this.profile.keys.sync();
  }

  end({ commitment }: { commitment: string }): Promise<void> {
    return this.profile.api.endLink({ commitment });
  }

  private async refresh(): Promise<void> {
    this.hear((await this.profile.api.listLinks()).links);
  }

  private async follow(offer: LinkOffer): Promise<void> {
    const request = this.find(offer);
    if (request) return offer.hear(request);
    // It is also gone when it was approved, which only the key list can tell.
    const { own } = await this.profile.keys.load();
    await own.sync();
    if (offer !== this.offer) return;
    runInAction(() => (this.hasLapsed = !own.keyring.wasEverListed));
  }

  private hear(requests: LinkRequest[]): void {
    const { offer, profile } = this;
    const { lifetime, services } = profile;
    this.requests = requests;
    if (offer) lifetime.inBackground(this.follow(offer));

    // The host lets a request lapse without a word.
    this.cancelExpiry?.();
    if (requests.length === 0) return;
    this.cancelExpiry = services.clock.after(LINK_LIFE_MS, () =>
      lifetime.inBackground(this.refresh()),
    );
  }
}
