import type { Cancel } from "@bandstand/client";
import type { LinkOffer } from "@bandstand/client/encryption";
import { LINK_LIFE_MS, type LinkRequest } from "@bandstand/protocol";
import { action, makeObservable, observableRef, runInAction } from "mobx";
import type { Profile } from "../Profile";
import { onEachConnection } from "./onEachConnection";

/** Linking, from both sides: this device's own request, and those of the user's other devices. */
export class LinkStore {
  requests: LinkRequest[] = [];
  offer: LinkOffer | undefined = undefined;
  private cancelExpiry: Cancel | undefined;

  constructor(private readonly profile: Profile) {
    makeObservable<this, "hear">(this, {
      requests: observableRef,
      offer: observableRef,
      hear: action,
    });
    profile.events.on("links.update", ({ links }) => this.hear(links));
    profile.lifetime.onEnd(() => this.cancelExpiry?.());
    onEachConnection(profile, () => this.refresh());
  }

  /** False once a request was approved, turned down or left too long. */
  isOpen({ commitment }: { commitment: string }): boolean {
    return this.requests.some((request) => request.commitment === commitment);
  }

  async ask(): Promise<void> {
    const { linking } = await this.profile.keys.ready();
    const offer = await linking.offer();
    const { links } = await this.profile.api.listLinks();
    runInAction(() => {
      this.offer = offer;
      this.hear(links);
    });
  }

  async withdraw(): Promise<void> {
    const { offer } = this;
    runInAction(() => (this.offer = undefined));
    if (offer && this.isOpen(offer)) await this.end(offer);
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

  private hear(requests: LinkRequest[]): void {
    const { offer, profile } = this;
    const { lifetime, services } = profile;
    this.requests = requests;
    const own = requests.find((each) => each.commitment === offer?.commitment);
    if (offer && own) lifetime.inBackground(offer.hear(own));

    // The host lets a request lapse without a word.
    this.cancelExpiry?.();
    if (requests.length === 0) return;
    this.cancelExpiry = services.clock.after(LINK_LIFE_MS, () =>
      lifetime.inBackground(this.refresh()),
    );
  }
}
