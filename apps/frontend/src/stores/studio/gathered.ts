import type { Description } from "@bandstand/protocol";

/** An offer or answer with all of its candidates, for signalling in one exchange. */
export async function gathered(
  connection: RTCPeerConnection,
  type: Description["type"],
): Promise<Description> {
  const complete = new Promise<void>((resolve) =>
    connection.addEventListener("icecandidate", ({ candidate }) => {
      if (!candidate) resolve();
    }),
  );
  await connection.setLocalDescription();
  await complete;
  return { type, sdp: connection.localDescription?.sdp ?? "" };
}
