import { pause } from "@bandstand/client";
import {
  feedKey,
  isPicture,
  type Call,
  type EventOf,
  type Feed,
  type Participant,
  type Parting,
} from "@bandstand/protocol";
import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from "mobx";
import { Lifetime } from "../Lifetime";
import type { Profile } from "../Profile";
import { JanusLink } from "./JanusLink";
import { Mesh } from "./Mesh";
import { Meter, type Quality } from "./Meter";
import { OwnMedia, type Wishes } from "./OwnMedia";
import { playVoices } from "./playVoices";
import { screenQualityOf, sendLimits } from "./quality";
import { Seat, type Ticket } from "./Seat";
import { Surroundings } from "./Surroundings";
import type { Reach, Transport } from "./Transport";
import { Wire, type Incoming, type Outgoing } from "./Wire";

const LOOK_EVERY_MS = 200;

/** The mark that must be on for a track to be played or drawn. */
const MARKS = {
  microphone: "audio",
  camera: "video",
  screen: "screen",
  screenAudio: "screen",
} as const;

export interface Entrance extends Ticket {
  /** Absent in a direct conversation. */
  serverId?: string;
  wishes?: Partial<Pick<Wishes, "muted" | "camera">>;
}

/** This device's stay in one call, over either transport. */
export class CallSession {
  readonly roomId: string;
  readonly serverId: string | undefined;
  readonly media: OwnMedia;
  readonly seat: Seat;
  readonly surroundings: Surroundings;
  /** As it was when it last held this seat, so that a restarting host does not empty the screen. */
  call: Call | undefined = undefined;
  focus: Feed | undefined = undefined;
  /** Why it is over, once it is. */
  parting: Parting | undefined = undefined;
  private transport: Transport | undefined = undefined;
  private transportSeatId: string | undefined;
  private readonly meter: Meter;
  private readonly lifetime: Lifetime;

  constructor(
    private readonly profile: Profile,
    entrance: Entrance,
  ) {
    const { roomId, serverId, wishes = {} } = entrance;
    const lifetime = (this.lifetime = new Lifetime(profile.services));
    this.roomId = roomId;
    this.serverId = serverId;
    makeObservable<this, "transport" | "incoming" | "limits">(this, {
      call: observableRef,
      focus: observableRef,
      parting: observable,
      transport: observableRef,
      own: computed,
      others: computed,
      incoming: computed,
      limits: computedStruct,
      setFocus: action,
    });

    this.meter = new Meter(profile.services.clock);
    this.media = new OwnMedia(profile, lifetime, () => this.own, wishes);
    const shown = () => this.media.shown;
    this.seat = new Seat(profile, lifetime, entrance, shown, this.end);
    this.surroundings = new Surroundings(profile, lifetime, this);
    lifetime.onEnd(profile.events.on("call.seated", this.connect));
    lifetime.onEnd(profile.events.on("call.update", this.follow));
    lifetime.onEnd(reaction(() => profile.calls.in(roomId), this.follow));
    lifetime.onEnd(playVoices(profile, () => this.volumes()));
    lifetime.onEnd(() => this.transport?.close());
  }

  get own(): Participant | undefined {
    const { userId } = this.profile;
    return this.call?.participants.find((seat) => seat.userId === userId);
  }

  /** In a direct conversation, only its members, whoever the host says has come. */
  get others(): Participant[] {
    const { userId: ownId, dms } = this.profile;
    const memberIds = dms.get(this.roomId)?.memberIds ?? [];
    return (this.call?.participants ?? []).filter(
      ({ userId }) =>
        userId !== ownId && (!!this.serverId || memberIds.includes(userId)),
    );
  }

  get status(): "connecting" | "ringing" | "connected" | "reconnecting" {
    const { seat, call, own, others } = this;
    if (seat.state === "reconnecting") return "reconnecting";
    if (!call || !own || this.reachOf(own) !== "connected") return "connecting";
    if (!this.serverId && !call.answeredAt) return "ringing";
    const isCutOff =
      others.length > 0 &&
      others.every((other) => this.reachOf(other) !== "connected");
    return isCutOff ? "connecting" : "connected";
  }

  get hasPictures(): boolean {
    return !!this.call?.participants.some((seat) => seat.video || seat.screen);
  }

  qualityOf({ seatId }: Participant): Quality | undefined {
    return this.meter.qualityOf(this.transport?.wiresOf(seatId) ?? []);
  }

  reachOf({ seatId }: Participant): Reach {
    return this.transport?.reachOf(seatId) ?? "connecting";
  }

  isSpeaking({ seatId, audio }: Participant): boolean {
    const isOn = seatId === this.seat.id ? this.media.isTransmitting : audio;
    return isOn && this.meter.speaking.has(seatId);
  }

  pictureOf(feed: Feed): MediaStreamTrack | undefined {
    if (feed.seatId === this.seat.id) return this.media.tracks.get(feed.source);
    return this.senderOf(feed) && this.incoming.get(feedKey(feed))?.track;
  }

  setFocus(feed: Feed | undefined): void {
    this.focus = feed;
  }

  async start(): Promise<void> {
    try {
      await this.seat.take();
    } catch (error) {
      this.leave();
      throw error;
    }
    this.lifetime.inBackground(this.keepWatch());
  }

  readonly leave = (): void => this.end("left");

  private readonly end = action((parting: Parting): void => {
    if (this.parting) return;
    this.parting = parting;
    this.lifetime.end();
    this.profile.link.send({ type: "call.leave", roomId: this.roomId });
  });

  private get incoming(): Map<string, Incoming> {
    const all = this.transport?.wires.flatMap((wire) => wire.incoming) ?? [];
    return new Map(all.map((feed) => [feedKey(feed), feed]));
  }

  private get limits(): Outgoing["limits"] {
    return this.call
      ? sendLimits(this.call, screenQualityOf(this.profile))
      : {};
  }

  /** Whoever is sending a track, if it is marked as on and they have the right to it. */
  private senderOf({ seatId, source }: Feed): Participant | undefined {
    return this.others.find(
      (other) =>
        other.seatId === seatId &&
        other[MARKS[source]] &&
        (isPicture(source) || other.maySpeak),
    );
  }

  private volumes(): Map<MediaStreamTrack, number> {
    const { preferences } = this.profile.calls;
    const volumes = new Map<MediaStreamTrack, number>();
    for (const feed of this.incoming.values()) {
      if (isPicture(feed.source)) continue;
      const sender = !this.media.wishes.deafened && this.senderOf(feed);
      volumes.set(feed.track, sender ? preferences.volumeOf(sender.userId) : 0);
    }
    return volumes;
  }

  private readonly follow = (): void => {
    const call = this.profile.calls.in(this.roomId);
    if (call?.participants.some(({ seatId }) => seatId === this.seat.id))
      this.call = call;
  };

  private readonly connect = ({ call, seatId }: EventOf<"call.seated">) => {
    const { profile, roomId, serverId } = this;
    if (call.roomId !== roomId) return;
    this.call = call;
    if (seatId === this.transportSeatId) return;
    this.transportSeatId = seatId;
    this.transport?.close();
    // A host cannot talk a direct call into passing through anything that decrypts it.
    const Kind = serverId && call.path === "janus" ? JanusLink : Mesh;
    this.transport = new Kind({
      profile,
      roomId,
      seatId,
      isPrivate: !serverId,
      others: () => this.others,
      focus: () => this.focus,
      outgoing: () => ({
        tracks: new Map(this.media.tracks),
        limits: this.limits,
      }),
      newWire: () =>
        new Wire(profile.services, {
          bundlePolicy: "max-bundle",
          iceServers: this.seat.iceServers,
          iceTransportPolicy: call.path === "relay" ? "relay" : "all",
        }),
    });
  };

  private async keepWatch(): Promise<void> {
    const { seat, lifetime, meter } = this;
    while (!lifetime.hasEnded) {
      const { transport } = this;
      if (seat.state !== "seated" || !transport?.mend()) seat.lose();
      else if (this.own && this.reachOf(this.own) === "connected")
        seat.noteRecovery();
      lifetime.inBackground(meter.read(transport?.wires ?? [], seat.id ?? ""));
      await pause(this.profile.services.clock, LOOK_EVERY_MS);
    }
  }
}
