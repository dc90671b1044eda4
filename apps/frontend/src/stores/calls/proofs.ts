import type { DeviceSignature } from "@bandstand/client/encryption";
import {
  isRefusal,
  type Description,
  type Participant,
} from "@bandstand/protocol";
import type { Seating } from "./Transport";

/** The description holds the DTLS fingerprint. The rest keeps it from being used anywhere else. */
function statement(
  roomId: string,
  from: string,
  to: string,
  { type, sdp }: Description,
): string {
  return ["call", roomId, from, to, type, sdp].join("\n");
}

export async function prove(
  { profile, roomId, seatId }: Seating,
  to: Participant,
  description: Description,
): Promise<DeviceSignature> {
  const encryption = await profile.keys.ready();
  return encryption.sign(statement(roomId, seatId, to.seatId, description));
}

/** Whether a linked device of someone on the conversation's signed roster made this description. */
export async function isProven(
  { profile, roomId, seatId }: Seating,
  from: Participant,
  description: Description,
  proof: DeviceSignature | undefined,
): Promise<boolean> {
  const dm = profile.dms.get(roomId);
  if (!proof || !dm?.memberIds.includes(from.userId)) return false;
  const encryption = await profile.keys.ready();
  try {
    await encryption.rosters.check(dm);
    const signed = statement(roomId, from.seatId, seatId, description);
    return await encryption.verify(from.userId, signed, proof);
  } catch (error) {
    if (isRefusal(error, "keys_untrusted", "unverifiable")) return false;
    throw error;
  }
}
