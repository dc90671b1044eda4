type Stats = Record<string, unknown> & { id: string; type: string };

/** Running totals of a camera's connection, and the path that it takes. */
export interface CameraStats {
  localAddress: string | null;
  remoteAddress: string | null;
  roundTripSec: number;
  bytes: number;
  frames: number;
  /** Summed over all frames: the wait in the jitter buffer, and decoding. */
  heldSec: number;
}

export async function readCameraStats(
  connection: RTCPeerConnection,
): Promise<CameraStats> {
  const all: Stats[] = [];
  (await connection.getStats()).forEach((entry: Stats) => all.push(entry));
  const byId = (wanted: unknown) => all.find(({ id }) => id === wanted);
  const number = (from: Stats | undefined, name: string) =>
    Number(from?.[name] ?? 0);
  const addressOf = (id: unknown) => {
    const address = byId(id)?.address;
    return typeof address === "string" && address !== "" ? address : null;
  };

  const transport = all.find((each) => each.selectedCandidatePairId);
  const pair = byId(transport?.selectedCandidatePairId);
  const video = all.find(
    ({ type, kind }) => type === "inbound-rtp" && kind === "video",
  );
  return {
    localAddress: addressOf(pair?.localCandidateId),
    remoteAddress: addressOf(pair?.remoteCandidateId),
    roundTripSec: number(pair, "currentRoundTripTime"),
    bytes: number(transport, "bytesReceived"),
    frames: number(video, "framesDecoded"),
    heldSec:
      number(video, "jitterBufferDelay") + number(video, "totalDecodeTime"),
  };
}
