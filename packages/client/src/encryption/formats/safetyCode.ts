import type { KeyList } from "@bandstand/protocol";
import type { Primitives } from "../Primitives";
import { digitGroups } from "./digits";

export interface SafetyCode {
  /** Twelve groups of five digits, the same for both people. */
  groups: string[];
  qrText: string;
}

type Identity = Pick<KeyList, "userId" | "identityKey">;

/** Each half hashes one identity, so a forger must match a given hash, not merely collide. */
export function safetyCode(
  crypto: Primitives,
  one: Identity,
  other: Identity,
): SafetyCode {
  const ordered = one.userId < other.userId ? [one, other] : [other, one];
  const groups = ordered.flatMap(({ userId, identityKey }) =>
    digitGroups(crypto.digest("safety-code", [userId, identityKey]), 6, 5),
  );
  return { groups, qrText: `bandstand-safety:${groups.join("")}` };
}
