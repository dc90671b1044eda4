import { randomUUID } from "node:crypto";

const HOSTS = { phone: 129, desktop: 7 };

/**
 * The links between phones and a desktop, with peer connections that find a
 * route over them as ICE would: the first link that the candidates allow.
 */
export class Lan {
  /** Subnets on which the desktop hears only addresses that it has written to. */
  readonly firewalled = new Set<string>();
  /** Subnets that have addresses, and carry nothing. */
  readonly dead = new Set<string>();
  private readonly sessions = new Map<string, Record<string, Connection>>();

  constructor(readonly subnets: string[]) {}

  /** The subnets that carry a picture now. */
  get inUse(): string[] {
    return [...this.sessions.keys()].flatMap((id) => this.routeOf(id) ?? []);
  }

  connectAs(side: keyof typeof HOSTS) {
    return () => new Connection(this, side);
  }

  join(id: string, end: Connection) {
    this.sessions.set(id, { ...this.sessions.get(id), [end.side]: end });
  }

  routeOf(id: string): string | undefined {
    const { phone, desktop } = this.sessions.get(id);
    if (!desktop || desktop.isClosed || phone.isClosed) return undefined;
    return this.subnets.find(
      (subnet) =>
        !this.dead.has(subnet) &&
        (desktop.knows(subnet) ||
          (phone.knows(subnet) && !this.firewalled.has(subnet))),
    );
  }
}

class Connection extends EventTarget {
  isClosed = false;
  localDescription = { sdp: randomUUID() };
  private readonly candidates: string[] = [];
  private frames = 0;

  constructor(
    private readonly lan: Lan,
    readonly side: keyof typeof HOSTS,
  ) {
    super();
  }

  knows = (subnet) =>
    this.candidates.some((each) => each.includes(` ${subnet}.`));
  addIceCandidate = async ({ candidate }) => this.candidates.push(candidate);
  createOffer = async () => this.localDescription;
  setRemoteDescription = async ({ sdp }) => (this.localDescription = { sdp });
  getReceivers = () => [];
  close = () => (this.isClosed = true);
  addTransceiver = () => ({
    sender: {
      replaceTrack: async () => undefined,
      getParameters: () => ({ encodings: [] }),
      setParameters: async () => undefined,
    },
  });

  async setLocalDescription() {
    const { lan, side } = this;
    lan.join(this.localDescription.sdp, this);
    for (const subnet of lan.subnets) {
      const candidate = {
        candidate: `candidate:1 1 udp 99 ${subnet}.${HOSTS[side]} 5000 typ host`,
        sdpMid: "0",
        sdpMLineIndex: 0,
      };
      const event = Object.assign(new Event("icecandidate"), { candidate });
      setImmediate(() => this.dispatchEvent(event));
    }
  }

  async getStats() {
    const subnet = this.lan.routeOf(this.localDescription.sdp);
    const frames = subnet ? ++this.frames : this.frames;
    const other = this.side === "phone" ? "desktop" : "phone";
    return [
      {
        id: "video",
        type: "inbound-rtp",
        kind: "video",
        framesDecoded: frames,
      },
      { id: "link", selectedCandidatePairId: "pair", bytesReceived: frames },
      { id: "pair", localCandidateId: this.side, remoteCandidateId: other },
      ...Object.entries(HOSTS).map(([id, host]) => ({
        id,
        address: subnet && `${subnet}.${host}`,
      })),
    ];
  }
}
