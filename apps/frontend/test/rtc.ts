import { randomUUID } from "node:crypto";

class Track extends EventTarget {
  enabled = true;
  constructor(
    readonly source: string,
    readonly settings = {},
  ) {
    super();
  }
  getSettings = () => this.settings;
}

function newLine(kind: string, mid: number) {
  let parameters = { encodings: [{}] };
  const sender = {
    track: null,
    replaceTrack: async (track) => (sender.track = track),
    getParameters: () => structuredClone(parameters),
    setParameters: async (given) => (parameters = given),
  };
  return {
    kind,
    mid: String(mid),
    sender,
    receiver: { track: new Track(kind) },
  };
}

/** Negotiates as a peer connection does, and then counts as connected. It sends nothing. */
class Connection extends EventTarget {
  connectionState = "new";
  localDescription = null;
  remoteDescription = null;
  private readonly lines = [];

  getTransceivers = () => this.lines;
  getStats = async () => new Map();
  addTransceiver = (kind) => this.lines.push(newLine(kind, this.lines.length));
  createOffer = async () => ({
    sdp: [
      `a=fingerprint:sha-256 ${randomUUID()}`,
      ...this.lines.map(({ kind, mid }) => `m=${kind} 9\r\na=mid:${mid}`),
    ].join("\r\n"),
  });
  createAnswer = this.createOffer;
  close = () => (this.connectionState = "closed");

  async setLocalDescription(description) {
    this.localDescription = description;
    if (this.remoteDescription) this.become("connected");
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    if (this.localDescription) return this.become("connected");
    for (const [, kind] of description.sdp.matchAll(/^m=(\w+)/gm))
      this.addTransceiver(kind);
  }

  become(state: string) {
    this.connectionState = state;
    this.dispatchEvent(new Event("connectionstatechange"));
  }
}

/** WebRTC for the stores' tests. Real media is the browser tests' business. */
export function paperRtc() {
  const open = new Map<string, Track>();
  const connections: Connection[] = [];
  const volumes = new Map<Track, number>();
  async function capture(source: string, settings?: object) {
    open.set(source, new Track(source, settings));
    return open.get(source);
  }
  return {
    open,
    connected: () =>
      connections.filter((c) => c.connectionState === "connected"),
    audible: () => [...volumes.values()].filter((volume) => volume > 0),

    connect: () => connections[connections.push(new Connection()) - 1],
    openMicrophone: () => capture("microphone"),
    openCamera: (request) => capture("camera", request),
    openScreen: async () => ({
      video: await capture("screen", { width: 1080, height: 2560 }),
    }),
    release: (track) =>
      open.get(track.source) === track && open.delete(track.source),
    listDevices: async () => [],
    watchDevices: () => () => undefined,
    play: (track) => ({
      setVolume: (volume) => volumes.set(track, volume),
      setSpeaker: async () => undefined,
      stop: () => volumes.delete(track),
    }),
  };
}
