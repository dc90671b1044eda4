/** One encoded frame, or one piece of sound. */
export interface Timed {
  track: "video" | "audio";
  /** Its `timestamp` is in seconds. */
  packet: { timestamp: number; type: "key" | "delta" };
}

export const isKeyframe = ({ track, packet }: Timed): boolean =>
  track === "video" && packet.type === "key";

/** The last stretch of the program. It starts at a keyframe, so it is up to one interval longer than asked. */
export class ReplayRing<Piece extends Timed> {
  /** Each run begins with a keyframe. */
  private readonly runs: { start: number; pieces: Piece[] }[] = [];

  constructor(private readonly seconds: number) {}

  get pieces(): Piece[] {
    return this.runs.flatMap(({ pieces }) => pieces);
  }

  add(piece: Piece): void {
    const { runs } = this;
    const { timestamp } = piece.packet;
    if (isKeyframe(piece)) runs.push({ start: timestamp, pieces: [] });
    runs.at(-1)?.pieces.push(piece);
    if (piece.track !== "video") return;
    while (runs[1] && runs[1].start <= timestamp - this.seconds) runs.shift();
  }
}
