import type { Frame } from "./frames";
import type { RelayPlan } from "./messages";
import { tameOffer, withPublicIp } from "./sdp";
import type { Sound } from "./Soundtrack";
import {
  nonstandard,
  RTCPeerConnection,
  type PeerConnection,
  type Sink,
} from "./wrtc";

interface Listener {
  see: (frame: Frame) => void;
  hear: (sound: Sound) => void;
}

/** One WebRTC connection from the app, decoded. */
export class Receiver {
  private readonly connection: PeerConnection;
  private readonly sinks: Sink[] = [];
  private packets = 0;

  constructor(private readonly plan: RelayPlan) {
    this.connection = new RTCPeerConnection({ portRange: plan.portRange });
  }

  /** The answer holds all of the relay's candidates. */
  async answer(offer: string, { see, hear }: Listener): Promise<string> {
    const { connection } = this;
    const gathered = new Promise<void>((resolve) => {
      connection.onicegatheringstatechange = () => {
        if (connection.iceGatheringState === "complete") resolve();
      };
    });
    await connection.setRemoteDescription({
      type: "offer",
      sdp: tameOffer(offer),
    });

    const tracks = connection.getReceivers().map(({ track }) => track);
    const video = tracks.find(({ kind }) => kind === "video");
    const audio = tracks.find(({ kind }) => kind === "audio");
    if (!video || tracks.length > (audio ? 2 : 1))
      throw new Error("An offer has one video track, and at most one of audio");
    const eye = new nonstandard.RTCVideoSink(video);
    eye.onframe = ({ frame }) => see(frame);
    this.sinks.push(eye);
    if (audio) {
      const ear = new nonstandard.RTCAudioSink(audio);
      ear.ondata = hear;
      this.sinks.push(ear);
    }

    await connection.setLocalDescription(await connection.createAnswer());
    await gathered;
    return withPublicIp(connection.localDescription.sdp, this.plan.publicIp);
  }

  /** Counts packets, not frames: a phone in the background sends only sound. */
  async hasReceivedMore(): Promise<boolean> {
    const before = this.packets;
    this.packets = [...(await this.connection.getStats()).values()]
      .filter(({ type }) => type === "inbound-rtp")
      .reduce((sum, { packetsReceived = 0 }) => sum + packetsReceived, 0);
    return this.packets > before;
  }

  close(): void {
    for (const sink of this.sinks) sink.stop();
    this.connection.close();
  }
}
