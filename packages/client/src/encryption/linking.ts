import type { LinkRequest } from "@bandstand/protocol";
import type { Context } from "./context";
import { insist } from "./formats/insist";
import {
  commitTo,
  hashTerms,
  linkCode,
  linkQrText,
  proveScan,
  readLinkQr,
  type LinkTerms,
} from "./formats/link";
import type { OwnKeys } from "./OwnKeys";

/** A new device's side of being linked. */
export class LinkOffer {
  readonly commitment: string;
  readonly qrText: string;
  /** Appears once another device has answered. Both show it, for the user to compare. */
  code: string | undefined;
  private readonly reveal: string;
  private readonly qrSecret: string;

  constructor(
    private readonly context: Context,
    private readonly own: OwnKeys,
    private readonly terms: LinkTerms,
  ) {
    const { crypto } = context;
    this.reveal = crypto.encode(crypto.random());
    this.qrSecret = crypto.encode(crypto.random());
    this.commitment = commitTo(crypto, terms, this.reveal);
    this.qrText = linkQrText(hashTerms(crypto, terms), this.qrSecret);
  }

  /** Takes the request as the backend now has it. Only the first challenge is ever answered. */
  async hear({ challenge, proof }: LinkRequest): Promise<void> {
    const { api, crypto, onChange } = this.context;
    const { commitment, terms, reveal } = this;
    if (proof === proveScan(crypto, terms, this.qrSecret)) {
      await this.confirm();
    } else if (challenge && !this.code) {
      this.code = linkCode(crypto, terms, reveal, challenge);
      onChange?.();
      await api.advanceLink({ commitment, step: "reveal", value: reveal });
    }
  }

  /** The user saw the same code on both devices. */
  confirm(): Promise<void> {
    return this.own.trust(this.terms.identityKey);
  }
}

/** Asks to be linked, and on a linked device answers others that ask. */
export class Linking {
  /** By commitment. A code is good only if this device chose its challenge. */
  private readonly challenges = new Map<string, string>();

  constructor(
    private readonly context: Context,
    private readonly own: OwnKeys,
  ) {}

  async offer(): Promise<LinkOffer> {
    const device = await this.own.keysToLink();
    const offer = new LinkOffer(
      this.context,
      this.own,
      this.termsOf({ device }),
    );
    await this.context.api.requestLink({
      commitment: offer.commitment,
      device,
    });
    return offer;
  }

  async challenge({ commitment }: LinkRequest): Promise<void> {
    const { api, crypto } = this.context;
    const value =
      this.challenges.get(commitment) ?? crypto.encode(crypto.random());
    this.challenges.set(commitment, value);
    await api.advanceLink({ commitment, step: "challenge", value });
  }

  /** Undefined until the new device has answered this one's challenge, and truthfully. */
  codeFor(request: LinkRequest): string | undefined {
    const { crypto } = this.context;
    const { commitment, reveal } = request;
    const terms = this.termsOf(request);
    const challenge = this.challenges.get(commitment);
    return challenge && reveal && commitTo(crypto, terms, reveal) === commitment
      ? linkCode(crypto, terms, reveal, challenge)
      : undefined;
  }

  /** The user saw the same code on both devices. */
  async approve(request: LinkRequest): Promise<void> {
    insist(this.codeFor(request), "link_unknown");
    await this.own.addDevice(request.device);
  }

  async approveScanned(qrText: string): Promise<void> {
    const { api, crypto } = this.context;
    const { termsHash, secret } = readLinkQr(qrText);
    await this.own.sync();
    const { links } = await api.listLinks();
    const request = links.find(
      (link) => hashTerms(crypto, this.termsOf(link)) === termsHash,
    );
    insist(request, "link_mismatch");

    const { commitment, device } = request;
    const value = proveScan(crypto, this.termsOf(request), secret);
    await api.advanceLink({ commitment, step: "proof", value });
    await this.own.addDevice(device);
  }

  private termsOf({ device }: Pick<LinkRequest, "device">): LinkTerms {
    insist(this.own.list, "device_unlinked");
    return { device, identityKey: this.own.list.identityKey };
  }
}
