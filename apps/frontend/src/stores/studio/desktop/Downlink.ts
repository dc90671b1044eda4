import type {
  CameraReport,
  CameraSignal,
  Description,
  EventOf,
} from "@bandstand/protocol";
import { action, makeObservable, observableRef, runInAction } from "mobx";
import { Lifetime } from "../../Lifetime";
import type { Profile } from "../../Profile";
import { readCameraStats, type CameraStats } from "../cameraStats";
import { repeat } from "../repeat";

const REPORT_EVERY_MS = 500;
/** Until then its last frame stays on air, which covers a change of link. */
const GONE_AFTER_MS = 15_000;

/** Turns a connection's running totals into what has happened since the last look. */
function reporter(): (stats: CameraStats, now: number) => CameraReport {
  let last: { stats: CameraStats; at: number; heardAt: number } | undefined;
  return (stats, now) => {
    const before = last ?? { stats, at: now, heardAt: now };
    const gained = (name: "bytes" | "frames" | "heldSec") =>
      stats[name] - before.stats[name];
    const heardAt = gained("bytes") > 0 ? now : before.heardAt;
    const heldSec = gained("heldSec") / Math.max(1, gained("frames"));
    last = { stats, at: now, heardAt };
    return {
      kind: "report",
      address: stats.localAddress,
      frames: stats.frames,
      bitsPerSec: (8000 * gained("bytes")) / Math.max(1, now - before.at),
      delayMs: 1000 * (stats.roundTripSec / 2 + heldSec),
      silentMs: now - heardAt,
    };
  };
}

interface Reception {
  linkId: string;
  attemptId: string;
  connection: RTCPeerConnection;
  lifetime: Lifetime;
}

/** Receives a phone's camera. The phone that offered last is the camera. */
export class Downlink {
  camera:
    | { linkId: string; video?: MediaStreamTrack; audio?: MediaStreamTrack }
    | undefined = undefined;
  private reception: Reception | undefined;

  constructor(
    private readonly profile: Profile,
    lifetime: Lifetime,
    private readonly chooseCodec: (connection: RTCPeerConnection) => void,
  ) {
    makeObservable<this, "end">(this, { camera: observableRef, end: action });
    const { events } = profile;
    lifetime.onEnd(events.on("camera.signal", (event) => this.hear(event)));
    lifetime.onEnd(
      events.on("desktop.phones", ({ phones }) => {
        if (!phones.some(({ id }) => id === this.reception?.linkId)) this.end();
      }),
    );
    lifetime.onEnd(() => this.end({ kind: "stop" }));
  }

  private hear({ linkId, attemptId, signal }: EventOf<"camera.signal">): void {
    const { reception, profile } = this;
    if (signal.kind === "description" && signal.description.type === "offer") {
      this.end(reception?.linkId === linkId ? undefined : { kind: "replaced" });
      const { services } = profile;
      const connection = services.rtc.connect({ bundlePolicy: "max-bundle" });
      const lifetime = new Lifetime(services);
      this.reception = { linkId, attemptId, connection, lifetime };
      lifetime.inBackground(this.accept(this.reception, signal.description));
    } else if (reception?.attemptId === attemptId) {
      const { connection, lifetime } = reception;
      if (signal.kind === "stop") this.end();
      if (signal.kind !== "candidate") return;
      lifetime.inBackground(connection.addIceCandidate(signal.candidate));
    }
  }

  private async accept(reception: Reception, offer: Description) {
    const { linkId, connection, lifetime } = reception;
    const { clock } = this.profile.services;
    // All are told. The phone knows which link is wanted, and leaves out the rest.
    connection.addEventListener("icecandidate", ({ candidate }) => {
      if (!candidate?.candidate) return;
      this.tell(reception, { kind: "candidate", candidate });
    });
    await connection.setRemoteDescription(offer);
    this.chooseCodec(connection);
    await connection.setLocalDescription();
    const sdp = connection.localDescription?.sdp ?? "";
    const description = { type: "answer", sdp } as const;
    this.tell(reception, { kind: "description", description });

    const tracks = connection.getReceivers().map(({ track }) => track);
    const video = tracks.find(({ kind }) => kind === "video");
    const audio = tracks.find(({ kind }) => kind === "audio");
    runInAction(() => (this.camera = { linkId, video, audio }));

    const reportOn = reporter();
    const report = async () => {
      const latest = reportOn(await readCameraStats(connection), clock.now());
      if (lifetime.hasEnded) return;
      if (latest.silentMs > GONE_AFTER_MS) this.end({ kind: "stop" });
      else this.tell(reception, latest);
    };
    lifetime.onEnd(repeat(clock, REPORT_EVERY_MS, report, lifetime));
  }

  private tell({ linkId, attemptId }: Reception, signal: CameraSignal): void {
    this.profile.link.send({
      type: "camera.signal",
      linkId,
      attemptId,
      signal,
    });
  }

  private end(farewell?: CameraSignal): void {
    const { reception } = this;
    if (!reception) return;
    if (farewell) this.tell(reception, farewell);
    reception.lifetime.end();
    reception.connection.close();
    this.reception = undefined;
    this.camera = undefined;
  }
}
