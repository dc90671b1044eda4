import { observable, runInAction } from "mobx";
import type { Clock } from "@bandstand/client";
import type { Wire } from "./Wire";

/** On WebRTC's linear scale, about −34 dB. */
const SPEAKING_LEVEL = 0.02;
/** Bridges the gaps between words. */
const SPEAKING_HOLD_MS = 600;
/** Fewer packets than this say nothing about loss. */
const PACKETS_PER_SAMPLE = 100;

type Grade = "good" | "fair" | "poor";

const GRADES = [
  { grade: "good", roundTripMs: 250, loss: 0.02 },
  { grade: "fair", roundTripMs: 500, loss: 0.08 },
] as const;

interface Reading {
  roundTripMs: number;
  /** The share of packets that did not arrive. */
  loss: number;
}

export interface Quality extends Reading {
  grade: Grade;
}

type Stats = Partial<
  RTCInboundRtpStreamStats & RTCIceCandidatePairStats & { mid: string }
>;

/** Reads from WebRTC's statistics who is speaking, and how good each connection is. */
export class Meter {
  /** Seats. */
  readonly speaking = observable.set<string>();
  private readonly readings = observable.map<Wire, Reading>([], {
    deep: false,
  });
  private readonly loudAt = new Map<string, number>();
  private readonly counts = new WeakMap<Wire, { lost: number; due: number }>();

  constructor(private readonly clock: Clock) {}

  /** On average. Nothing until one of them is up. */
  qualityOf(wires: Wire[]): Quality | undefined {
    const all = wires.flatMap((wire) => this.readings.get(wire) ?? []);
    if (all.length === 0) return undefined;
    const mean = (figure: keyof Reading): number =>
      all.reduce((sum, reading) => sum + reading[figure], 0) / all.length;
    const [roundTripMs, loss] = [mean("roundTripMs"), mean("loss")];
    const within = GRADES.find(
      (limit) => roundTripMs <= limit.roundTripMs && loss <= limit.loss,
    );
    return { grade: within?.grade ?? "poor", roundTripMs, loss };
  }

  async read(wires: Wire[], ownSeatId: string): Promise<void> {
    // A wire may close while it is asked, and then has nothing to say.
    const reports = await Promise.allSettled(
      wires
        .filter(({ isUp }) => isUp)
        .map(async (wire) => {
          const entries: Stats[] = [];
          const report = await wire.connection.getStats();
          report.forEach((entry: Stats) => entries.push(entry));
          return { wire, entries };
        }),
    );
    runInAction(() => {
      const readings = new Map<Wire, Reading>();
      for (const report of reports) {
        if (report.status === "rejected") continue;
        const { wire, entries } = report.value;
        this.listen(wire, entries, ownSeatId);
        readings.set(wire, this.measure(wire, entries));
      }
      this.readings.replace(readings);
      for (const [seatId, at] of this.loudAt) {
        if (this.clock.now() - at < SPEAKING_HOLD_MS) continue;
        this.loudAt.delete(seatId);
        this.speaking.delete(seatId);
      }
    });
  }

  private listen(wire: Wire, entries: Stats[], ownSeatId: string): void {
    const microphoneId = wire.connection.getTransceivers()[0]?.sender.track?.id;
    for (const { type, mid, trackIdentifier, audioLevel = 0 } of entries) {
      if (audioLevel < SPEAKING_LEVEL) continue;
      const isOwn = type === "media-source" && trackIdentifier === microphoneId;
      const seatId = isOwn
        ? ownSeatId
        : wire.incoming.find(
            (feed) => feed.mid === mid && feed.source === "microphone",
          )?.seatId;
      if (!seatId) continue;
      this.loudAt.set(seatId, this.clock.now());
      this.speaking.add(seatId);
    }
  }

  private measure(wire: Wire, entries: Stats[]): Reading {
    const now = { lost: 0, due: 0 };
    let roundTripMs = 0;
    for (const entry of entries) {
      const { packetsLost = 0, packetsReceived = 0 } = entry;
      if (entry.type === "inbound-rtp") {
        now.lost += packetsLost;
        now.due += packetsLost + packetsReceived;
      } else if (entry.type === "candidate-pair" && entry.nominated) {
        roundTripMs = Math.round((entry.currentRoundTripTime ?? 0) * 1000);
      }
    }

    const known = this.readings.get(wire);
    const before = this.counts.get(wire) ?? { lost: 0, due: 0 };
    let loss = known?.loss ?? 0;
    if (now.due - before.due >= PACKETS_PER_SAMPLE) {
      loss = Math.max(0, now.lost - before.lost) / (now.due - before.due);
      this.counts.set(wire, now);
    }
    const isSame = known?.loss === loss && known.roundTripMs === roundTripMs;
    return isSame ? known : { roundTripMs, loss };
  }
}
