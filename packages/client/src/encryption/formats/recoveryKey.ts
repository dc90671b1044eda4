import { tidyCode, type KeyList } from "@bandstand/protocol";
import type { Primitives } from "../Primitives";
import { insist } from "./insist";
import { descendsFrom, openGrant, type Seeds } from "./keyList";

/** Crockford's base 32, which leaves out letters that look like digits. */
const ALPHABET = "0123456789abcdefghjkmnpqrstvwxyz";
const LENGTH = 32;

/** 160 random bits, in eight groups of four. */
export function makeRecoveryKey(crypto: Primitives): string {
  return Array.from(crypto.random(LENGTH), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  )
    .join("")
    .toUpperCase()
    .replace(/.{4}(?!$)/g, "$&-");
}

function seedOf(crypto: Primitives, typed: string): Uint8Array {
  const key = tidyCode(typed).replace(/o/g, "0").replace(/[il]/g, "1");
  insist(key.length === LENGTH, "recovery_key_malformed");
  return crypto.digest("recovery-key", key);
}

/** What a key list holds of a recovery key. */
export function describeRecoveryKey(
  crypto: Primitives,
  recoveryKey: string,
  identityKey: string,
  madeAt: string,
): KeyList["recovery"] {
  const seed = seedOf(crypto, recoveryKey);
  return {
    boxKey: crypto.boxPair(seed).publicKey,
    vouch: crypto.hash("recovery-vouch", identityKey, seed),
    madeAt,
  };
}

/** Opens the last list's seeds, if its identity descends from the one that the key was made for. */
export function recoverSeeds(
  crypto: Primitives,
  lists: readonly KeyList[],
  typed: string,
): Seeds {
  const seed = seedOf(crypto, typed);
  const holder = crypto.boxPair(seed);
  const last = lists.at(-1);
  insist(last?.recovery?.boxKey === holder.publicKey, "recovery_key_wrong");

  const { vouch } = last.recovery;
  const vouched = lists.find(
    ({ identityKey }) =>
      crypto.hash("recovery-vouch", identityKey, seed) === vouch,
  );
  insist(
    vouched && descendsFrom(crypto, lists, vouched.identityKey),
    "keys_untrusted",
  );
  return openGrant(crypto, last, last.secrets?.recovery, holder);
}
