import type { Sodium } from "@bandstand/client/encryption";

/**
 * Native on phones and WebAssembly on PC, where it stays out of the first
 * screen's script. `Sodium` names only what both have.
 */
export async function loadSodium(): Promise<Sodium> {
  const { default: sodium } = await import("react-native-libsodium");
  await sodium.ready;
  return sodium;
}
