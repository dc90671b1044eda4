import type { Cancel } from "@bandstand/client";
import type { CameraReport, LinkTransport } from "@bandstand/protocol";
import {
  action,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from "mobx";
import type { Profile } from "../../Profile";
import { Attempt, type Tracks } from "./Attempt";
import { addressesOf, findCable, type Pin } from "./cable";
import type { Remote } from "./Remote";

export interface UplinkStatus {
  transport: LinkTransport;
  bitsPerSec: number;
  delayMs: number;
}

/** Sends a phone's tracks to its desktop: on the cable if asked to and able, and otherwise on Wi-Fi. */
export class Uplink {
  /** Present while the desktop is receiving a picture. */
  status: UplinkStatus | undefined = undefined;
  notice:
    | "noCable"
    | "cableBlocked"
    | "cablePulled"
    | "unreachable"
    | "replaced"
    | undefined = undefined;
  /** For picking the cable by hand. A desktop shows none until it may use a microphone or camera. */
  desktopAddresses: string[] = [];
  private attempt: Attempt | undefined;
  private isSeekingCable: boolean;
  /** The last that carried the picture, so that one picked by hand is picked only once. */
  private knownCable: string | undefined;

  constructor(
    private readonly profile: Profile,
    private readonly remote: Remote,
    private readonly tracks: Tracks,
    private readonly wanted: LinkTransport,
  ) {
    this.isSeekingCable = wanted === "usb";
    makeObservable<this, "dial" | "hangUp" | "onPicture" | "onFailure">(this, {
      status: observableRef,
      notice: observable,
      desktopAddresses: observableRef,
      restart: action,
      pinTo: action,
      dial: action,
      hangUp: action,
      onPicture: action,
      onFailure: action,
    });
  }

  open(): Cancel {
    const { remote, tracks } = this;
    const { link } = this.profile;
    const cancels = [
      // Off screen a phone's camera stops, and its last frame must not stay on air.
      reaction(
        () => link.inForeground,
        (isInFront) => {
          if (isInFront) return;
          this.hangUp();
          this.isSeekingCable = this.wanted === "usb";
        },
      ),
      reaction(
        () =>
          remote.state === "connected" && link.inForeground && !!tracks.video,
        (canSend) => {
          if (canSend && !this.attempt && this.notice !== "replaced")
            this.dial();
        },
        { fireImmediately: true },
      ),
      reaction(
        () => ({ video: tracks.video, audio: tracks.audio }),
        (current) => this.attempt?.send(current),
      ),
    ];
    return () => {
      for (const cancel of cancels) cancel();
      this.hangUp();
    };
  }

  /** Starts afresh, and so finds a cable that was plugged in since. */
  restart(): void {
    this.notice = undefined;
    this.isSeekingCable = this.wanted === "usb";
    this.dial();
  }

  pinTo(address: string): void {
    this.notice = undefined;
    this.isSeekingCable = false;
    this.dial({ address, isMutual: false });
  }

  private dial(pin?: Pin): void {
    this.hangUp();
    const { desktop } = this.remote;
    if (!desktop) return;
    const attempt: Attempt = new Attempt(this.profile, desktop.id, pin, {
      onPicture: (report, agreed) => this.onPicture(attempt, report, agreed),
      onStall: action(() => (this.status = undefined)),
      // A fresh connection takes half a second; working off the backlog takes four.
      onRecovery: () => this.dial(pin),
      onFailure: () => this.onFailure(attempt),
      onReplaced: action(() => {
        this.hangUp();
        this.notice = "replaced";
      }),
    });
    attempt.send(this.tracks);
    this.attempt = attempt;
  }

  private hangUp(): void {
    this.attempt?.end();
    this.attempt = undefined;
    this.status = undefined;
  }

  /** The first attempt is never pinned: it is how the two learn each other's addresses. */
  private movesToCable({ ours, theirs }: Attempt): boolean {
    if (!this.isSeekingCable || theirs.length === 0) return false;
    this.isSeekingCable = false;
    this.desktopAddresses = addressesOf(theirs);
    const address =
      findCable(ours, theirs) ??
      this.desktopAddresses.find((each) => each === this.knownCable);
    if (address) this.pinTo(address);
    else this.notice = "noCable";
    return !!address;
  }

  private onPicture(
    attempt: Attempt,
    { bitsPerSec, delayMs }: CameraReport,
    agreedAddress: string | null,
  ): void {
    if (this.movesToCable(attempt)) return;
    const transport = agreedAddress === attempt.pin?.address ? "usb" : "wifi";
    if (transport === "usb") this.knownCable = attempt.pin?.address;
    if (transport === "usb" || this.notice === "unreachable")
      this.notice = undefined;
    this.status = { transport, bitsPerSec, delayMs };
  }

  private onFailure(attempt: Attempt): void {
    const { pin, hadPicture } = attempt;
    if (!this.tracks.video) this.hangUp();
    else if (this.remote.state !== "connected") {
      // Reports come through the host but the picture does not, so it may still be arriving.
      this.status = undefined;
      attempt.awaitPicture();
    } else if (pin && !hadPicture && !pin.isMutual) {
      this.dial({ ...pin, isMutual: true });
    } else if (!this.movesToCable(attempt)) {
      if (pin) this.notice = hadPicture ? "cablePulled" : "cableBlocked";
      else if (!hadPicture) this.notice = "unreachable";
      this.dial();
    }
  }
}
