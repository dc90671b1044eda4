import {
  sourceAt,
  SOURCES,
  trackKindOf,
  type Description,
  type Feed,
  type Source,
} from "@bandstand/protocol";
import { Mutex } from "async-mutex";
import {
  action,
  autorun,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from "mobx";
import { Lifetime } from "../Lifetime";
import type { Services } from "../services";
import { encodingFor, type SendLimit } from "./quality";

/** How long a connection may take to come up, and how long one that dropped may take to heal. */
const CONNECT_WITHIN_MS = 12_000;
const HEAL_WITHIN_MS = 2000;

export interface Outgoing {
  tracks: ReadonlyMap<Source, MediaStreamTrack>;
  limits: Partial<Record<Source, SendLimit>>;
}

export interface Incoming extends Feed {
  mid: string;
  track: MediaStreamTrack;
}

/** One peer connection. It is never repaired: one that is stuck is replaced. */
export class Wire {
  readonly connection: RTCPeerConnection;
  state: RTCPeerConnectionState = "new";
  incoming: Incoming[] = [];
  private changedAt: number;
  private readonly lifetime: Lifetime;
  private readonly turns = new Mutex();

  constructor(
    private readonly services: Services,
    configuration: RTCConfiguration,
  ) {
    this.lifetime = new Lifetime(services);
    this.connection = services.rtc.connect(configuration);
    this.changedAt = services.clock.now();
    makeObservable(this, { state: observable, incoming: observableRef });
    this.connection.addEventListener(
      "connectionstatechange",
      action(() => {
        this.state = this.connection.connectionState;
        this.changedAt = services.clock.now();
      }),
    );
  }

  get isUp(): boolean {
    return this.state === "connected";
  }

  get isStuck(): boolean {
    const isStarting = this.state === "new" || this.state === "connecting";
    const waitedMs = this.services.clock.now() - this.changedAt;
    return (
      !this.isUp &&
      waitedMs >= (isStarting ? CONNECT_WITHIN_MS : HEAL_WITHIN_MS)
    );
  }

  /** Runs steps one at a time. Once it is closed, neither they nor their failures matter. */
  inTurn(step: () => unknown): void {
    const { lifetime } = this;
    lifetime.inBackground(
      this.turns.runExclusive(() => (lifetime.hasEnded ? undefined : step())),
    );
  }

  /** With a line for every source from the start, a camera or screen needs no new negotiation. */
  async offer(direction: "sendrecv" | "sendonly"): Promise<Description> {
    for (const source of SOURCES)
      this.connection.addTransceiver(trackKindOf(source), { direction });
    const { sdp = "" } = await this.connection.createOffer();
    return this.describe({ type: "offer", sdp });
  }

  async answer(direction: "sendrecv" | "recvonly"): Promise<Description> {
    if (direction === "sendrecv") {
      for (const line of this.connection.getTransceivers())
        line.direction = direction;
    }
    const { sdp = "" } = await this.connection.createAnswer();
    return this.describe({ type: "answer", sdp });
  }

  /** `feedAt` says whose track each of the other side's lines carries. */
  async accept(
    description: Description,
    feedAt: (mid: string) => Feed | undefined = () => undefined,
  ): Promise<void> {
    await this.connection.setRemoteDescription(description);
    const incoming = this.connection
      .getTransceivers()
      .flatMap(({ mid, receiver: { track } }) => {
        const feed = mid === null ? undefined : feedAt(mid);
        return mid !== null && feed ? { ...feed, mid, track } : [];
      });
    runInAction(() => (this.incoming = incoming));
  }

  /** Keeps each line supplied with its source's track, within its limit. */
  send(read: () => Outgoing): void {
    this.lifetime.onEnd(
      autorun(() => {
        read();
        // Read again when its turn comes, so that no track is sent after its release.
        this.inTurn(() => this.supply(read));
      }),
    );
  }

  close(): void {
    this.lifetime.end();
    this.connection.close();
  }

  private async describe(description: Description): Promise<Description> {
    await this.connection.setLocalDescription(description);
    return description;
  }

  private async supply(read: () => Outgoing): Promise<void> {
    for (const { mid, sender } of this.connection.getTransceivers()) {
      const source = sourceAt(mid);
      if (!source) continue;
      const { tracks, limits } = read();
      const track = tracks.get(source) ?? null;
      const limit = limits[source];
      if (track && limit) {
        const parameters = sender.getParameters();
        for (const encoding of parameters.encodings)
          Object.assign(encoding, encodingFor(track.getSettings(), limit));
        parameters.degradationPreference =
          source === "screen" ? "maintain-resolution" : "balanced";
        await sender.setParameters(parameters);
      }
      if (sender.track !== track) await sender.replaceTrack(track);
    }
  }
}
