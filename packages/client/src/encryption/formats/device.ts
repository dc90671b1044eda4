import type { DeviceKeys } from "@bandstand/protocol";
import type { KeyPair, Primitives } from "../Primitives";

const DEVICE_ID_BYTES = 12;

/** A device's own keys, which all grow from one seed. */
export interface OwnDevice {
  keys: DeviceKeys;
  signing: KeyPair;
  box: KeyPair;
}

export function deviceIdOf(
  crypto: Primitives,
  { signKey, boxKey }: Omit<DeviceKeys, "id">,
): string {
  const digest = crypto.digest("device-id", [signKey, boxKey]);
  return crypto.encode(digest.subarray(0, DEVICE_ID_BYTES));
}

export function deviceFromSeed(
  crypto: Primitives,
  seed: Uint8Array,
): OwnDevice {
  const signing = crypto.signingPair(seed);
  const box = crypto.boxPair(seed);
  const keys = { signKey: signing.publicKey, boxKey: box.publicKey };
  return { keys: { id: deviceIdOf(crypto, keys), ...keys }, signing, box };
}
