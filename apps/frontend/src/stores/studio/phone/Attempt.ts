import { newId, type Cancel } from "@bandstand/client";
import {
  isRefusal,
  type CameraReport,
  type CameraSignal,
  type Candidate,
} from "@bandstand/protocol";
import { Mutex } from "async-mutex";
import { Lifetime } from "../../Lifetime";
import type { Profile } from "../../Profile";
import { readCameraStats } from "../cameraStats";
import { keepSharp } from "../keepSharp";
import { mayTell, mayTry, withoutCandidates, type Pin } from "./cable";

const PICTURE_WITHIN_MS = 8000;
/** A cable does not stall, so this much silence means that it was pulled. */
const STALLED_AFTER_MS = 900;
/** A camera that was just opened or flipped may give no frame for this long. */
const CAMERA_WAKES_WITHIN_MS = 2500;

export interface Tracks {
  video: MediaStreamTrack | undefined;
  audio: MediaStreamTrack | undefined;
}

interface Listener {
  /** `agreedAddress` is the desktop's address, if both ends name the same. */
  onPicture: (report: CameraReport, agreedAddress: string | null) => void;
  onStall: () => void;
  /** The link carries packets again, after a stall. */
  onRecovery: () => void;
  onFailure: () => void;
  onReplaced: () => void;
}

/** One peer connection to the desktop. Changing link takes a new one, since an ICE restart never moves back to a cable. */
export class Attempt {
  readonly ours: Candidate[] = [];
  readonly theirs: Candidate[] = [];
  hadPicture = false;
  private readonly id: string;
  private readonly lifetime: Lifetime;
  private readonly connection: RTCPeerConnection;
  private readonly senders: Record<keyof Tracks, RTCRtpSender>;
  private readonly inOrder = new Mutex();
  private cancelDeadline: Cancel | undefined;
  /** Before this, silence is the camera's doing and not the link's. */
  private framesDueAt = Infinity;
  private hasStalled = false;

  constructor(
    private readonly profile: Profile,
    private readonly linkId: string,
    readonly pin: Pin | undefined,
    private readonly listener: Listener,
  ) {
    const { services, events } = profile;
    this.id = newId(services.randomBytes);
    this.lifetime = new Lifetime(services);
    this.connection = services.rtc.connect({ bundlePolicy: "max-bundle" });
    const senderOf = (kind: string) =>
      this.connection.addTransceiver(kind, { direction: "sendonly" }).sender;
    this.senders = { video: senderOf("video"), audio: senderOf("audio") };

    this.connection.addEventListener("icecandidate", (event) => {
      if (!event.candidate?.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      const ours = { candidate, sdpMid, sdpMLineIndex };
      this.ours.push(ours);
      if (!mayTell(pin, ours)) return;
      this.next(() => this.tell({ kind: "candidate", candidate: ours }));
    });
    this.lifetime.onEnd(
      events.on("camera.signal", ({ attemptId, signal }) => {
        if (attemptId === this.id) this.next(() => this.hear(signal));
      }),
    );
    this.awaitPicture();
    this.next(() => this.offer());
  }

  send({ video, audio }: Tracks): void {
    const { clock } = this.profile.services;
    this.framesDueAt = video ? clock.now() + CAMERA_WAKES_WITHIN_MS : Infinity;
    this.next(async () => {
      await this.senders.video.replaceTrack(video ?? null);
      await this.senders.audio.replaceTrack(audio ?? null);
    });
  }

  end(): void {
    this.lifetime.end();
    this.cancelDeadline?.();
    this.lifetime.inBackground(this.tell({ kind: "stop" }));
    this.connection.close();
  }

  private next(step: () => Promise<void>): void {
    const { lifetime, inOrder } = this;
    lifetime.inBackground(
      inOrder.runExclusive(() => (lifetime.hasEnded ? undefined : step())),
    );
  }

  private async offer(): Promise<void> {
    const { connection, senders } = this;
    const { sdp = "" } = await connection.createOffer();
    const description = { type: "offer", sdp } as const;
    await connection.setLocalDescription(description);
    await this.tell({ kind: "description", description });
    await keepSharp(senders.video);
  }

  private async hear(signal: CameraSignal): Promise<void> {
    const { connection, pin } = this;
    if (signal.kind === "description") {
      const sdp = withoutCandidates(signal.description.sdp);
      await connection.setRemoteDescription({ type: "answer", sdp });
    } else if (signal.kind === "candidate") {
      const { candidate } = signal;
      this.theirs.push(candidate);
      if (mayTry(pin, candidate)) await connection.addIceCandidate(candidate);
    } else if (signal.kind === "report") await this.weigh(signal);
    else if (signal.kind === "replaced") this.listener.onReplaced();
    else this.listener.onStall();
  }

  private async weigh(report: CameraReport): Promise<void> {
    if (report.frames === 0) return;
    if (report.silentMs >= STALLED_AFTER_MS) {
      this.hasStalled = this.profile.services.clock.now() >= this.framesDueAt;
      if (this.pin && this.hasStalled) this.listener.onFailure();
      else this.listener.onStall();
      return;
    }
    if (this.hasStalled) {
      this.listener.onRecovery();
      return;
    }
    const { remoteAddress } = await readCameraStats(this.connection);
    if (this.lifetime.hasEnded) return;
    this.hadPicture = true;
    this.awaitPicture();
    const isAgreed = remoteAddress === report.address;
    this.listener.onPicture(report, isAgreed ? remoteAddress : null);
  }

  /** Gives it one more spell in which the desktop must report a picture. */
  awaitPicture(): void {
    this.cancelDeadline?.();
    this.cancelDeadline = this.profile.services.clock.after(
      PICTURE_WITHIN_MS,
      this.listener.onFailure,
    );
  }

  private async tell(signal: CameraSignal): Promise<void> {
    const { linkId, id: attemptId } = this;
    try {
      const type = "camera.signal";
      await this.profile.link.request({ type, linkId, attemptId, signal });
    } catch (error) {
      // The link's own state shows these, and the deadline tries again.
      if (!isRefusal(error, "desktop_lost", "not_paired")) throw error;
    }
  }
}
