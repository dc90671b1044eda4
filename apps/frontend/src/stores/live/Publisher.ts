import { newId, pause } from "@bandstand/client";
import { isRefusal, STREAM_LIMITS, type IceServer } from "@bandstand/protocol";
import { reaction } from "mobx";
import { Lifetime } from "../Lifetime";
import type { Profile } from "../Profile";

const CHECK_EVERY_MS = 500;
/** The relay acknowledges packets many times a second, so this much silence is an outage. */
const QUIET_AFTER_MS = 3000;
const REDIAL_AFTER_MS = 6000;
const VIDEO_BITS_PER_SEC = 2_500_000;

/** What a stream sends. If it is observable, a track that is swapped goes out at once. */
export interface StreamSource {
  readonly video: MediaStreamTrack | undefined;
  readonly audio?: MediaStreamTrack;
}

interface Attempt {
  offerId: string;
  connection: RTCPeerConnection;
  senders: Record<"video" | "audio", RTCRtpSender>;
  bytesHeard: number;
}

/** Sends a source to the stream's relay, dialling again through short outages. */
export class Publisher {
  private readonly lifetime: Lifetime;
  /** It is kept while another is offered, since it may yet heal by itself. */
  private answered: Attempt | undefined;
  private offered: Attempt | undefined;
  private dialledAt = -Infinity;
  private heardAt = -Infinity;

  constructor(
    private readonly profile: Profile,
    private readonly source: StreamSource,
    private readonly iceServers: IceServer[],
  ) {
    const lifetime = (this.lifetime = new Lifetime(profile.services));
    const { events } = profile;
    for (const stop of [
      events.on("ready", () => (this.dialledAt = -Infinity)),
      events.on("stream.answer", ({ offerId, sdp }) =>
        lifetime.inBackground(this.accept(offerId, sdp)),
      ),
      reaction(
        () => [source.video, source.audio],
        () => lifetime.inBackground(this.supply()),
      ),
    ]) {
      lifetime.onEnd(stop);
    }
  }

  start(onLost: () => void): void {
    this.lifetime.inBackground(this.watch(onLost));
  }

  close(): void {
    this.lifetime.end();
    this.offered?.connection.close();
    this.answered?.connection.close();
  }

  private async watch(onLost: () => void): Promise<void> {
    const { link, services } = this.profile;
    const { clock } = services;
    const connectBy = clock.now() + STREAM_LIMITS.connectMs;
    // Silence counts only up to the last check, since a phone stops timers in the background.
    let checkedAt = clock.now();
    while (!this.lifetime.hasEnded) {
      const now = clock.now();
      const deadline = Number.isFinite(this.heardAt)
        ? this.heardAt + STREAM_LIMITS.outageMs
        : connectBy;
      if (checkedAt >= deadline) {
        onLost();
        return;
      }

      // The socket's own backoff could outlast the stream.
      if (link.isOffline) link.retry();
      const isQuiet = checkedAt - this.heardAt > QUIET_AFTER_MS;
      if (
        isQuiet &&
        !link.isOffline &&
        now - this.dialledAt > REDIAL_AFTER_MS
      ) {
        this.dialledAt = now;
        this.lifetime.inBackground(this.dial());
      }
      checkedAt = now;
      this.lifetime.inBackground(this.listen());
      await pause(clock, CHECK_EVERY_MS);
    }
  }

  private async listen(): Promise<void> {
    const attempt = this.answered;
    if (!attempt) return;
    const report = await attempt.connection.getStats();
    report.forEach(({ type, bytesReceived = 0 }: RTCTransportStats) => {
      if (type !== "transport" || bytesReceived <= attempt.bytesHeard) return;
      attempt.bytesHeard = bytesReceived;
      this.heardAt = this.profile.services.clock.now();
    });
  }

  private async dial(): Promise<void> {
    const { link, services } = this.profile;
    // Whatever cut the video may have cut the socket too, without closing it.
    if (this.answered) link.retry();
    const offerId = newId(services.randomBytes);
    const connection = services.rtc.connect({
      iceServers: this.iceServers,
      bundlePolicy: "max-bundle",
    });
    const senderOf = (kind: string): RTCRtpSender =>
      connection.addTransceiver(kind, { direction: "sendonly" }).sender;
    const senders = { video: senderOf("video"), audio: senderOf("audio") };
    this.offered?.connection.close();
    this.offered = { offerId, connection, senders, bytesHeard: 0 };

    const { sdp = "" } = await connection.createOffer();
    await connection.setLocalDescription({ type: "offer", sdp });
    try {
      await link.request({ type: "stream.offer", offerId, sdp });
    } catch (error) {
      // The stream has just ended, and the event that says so is on its way.
      if (!isRefusal(error, "not_found")) throw error;
    }
  }

  private async accept(offerId: string, sdp: string): Promise<void> {
    const attempt = this.offered;
    if (attempt?.offerId !== offerId) return;
    this.answered?.connection.close();
    this.answered = attempt;
    this.offered = undefined;
    await this.supply();
    await attempt.connection.setRemoteDescription({ type: "answer", sdp });

    const { video } = attempt.senders;
    const parameters = video.getParameters();
    // Left to itself, a sender starts small and takes long to reach 720p.
    parameters.degradationPreference = "maintain-resolution";
    for (const encoding of parameters.encodings)
      encoding.maxBitrate = VIDEO_BITS_PER_SEC;
    await video.setParameters(parameters);
  }

  private async supply(): Promise<void> {
    const { answered, source } = this;
    await answered?.senders.video.replaceTrack(source.video ?? null);
    await answered?.senders.audio.replaceTrack(source.audio ?? null);
  }
}
